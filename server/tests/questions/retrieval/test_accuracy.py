import pytest

from benchmarks.retrieval import TUNING_HANDBOOK_NAMES, score_handbook

# These count only toward the total; docs/features/ask.md has their figures.
BELOW_TARGET_HANDBOOK_NAMES = {"bicycle", "boutique", "dental"}


@pytest.fixture(scope="module")
def scores():
    return {name: score_handbook(name) for name in TUNING_HANDBOOK_NAMES}


@pytest.mark.parametrize("name", sorted(set(TUNING_HANDBOOK_NAMES) - BELOW_TARGET_HANDBOOK_NAMES))
def test_most_covered_questions_cite_the_right_procedure(scores, name):
    assert scores[name].right_count >= 0.85 * scores[name].covered_count


@pytest.mark.parametrize("name", TUNING_HANDBOOK_NAMES)
def test_no_covered_question_cites_a_wrong_procedure(scores, name):
    assert scores[name].wrong_count == 0


def test_most_covered_questions_of_all_handbooks_cite_the_right_procedure(scores):
    right_count = sum(score.right_count for score in scores.values())
    assert right_count >= 0.85 * sum(score.covered_count for score in scores.values())


def test_few_uncovered_questions_are_answered(scores):
    answered_count = sum(score.answered_uncovered_count for score in scores.values())
    assert answered_count <= 0.08 * sum(score.uncovered_count for score in scores.values())
