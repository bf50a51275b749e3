from collections import Counter

import pytest

from crewmark.questions.retrieval.glossary import load_glossary


def find_concept_names(word, language):
    return {concept.name for concept in load_glossary().find_word_concepts(word, language)}


def test_concept_names_are_unique():
    name_counts = Counter(concept.name for concept in load_glossary().concepts)
    assert [name for name, count in name_counts.items() if count > 1] == []


def test_every_broader_concept_exists():
    concepts = load_glossary().concepts
    broader_names = {name for concept in concepts for name in concept.broader_names}
    assert broader_names - {concept.name for concept in concepts} == set()


@pytest.mark.parametrize("word", ["valyti", "isvalykite", "nuvaliau", "nevalomas", "issivalyti"])
def test_lithuanian_forms_share_a_concept_whatever_the_prefix(word):
    assert find_concept_names(word, "lt") == {"clean"}


@pytest.mark.parametrize(
    ("word", "expected_name"),
    [("uzsidaro", "close"), ("atidarymas", "open"), ("valanda", "hour"), ("isjunkite", "turn off")],
)
def test_the_longest_lithuanian_root_wins(word, expected_name):
    assert find_concept_names(word, "lt") == {expected_name}


@pytest.mark.parametrize("word", ["paskambinkite", "skambinsiu", "skambindami"])
def test_forms_of_a_lithuanian_verb_in_inti_share_its_root(word):
    assert find_concept_names(word, "lt") == {"call"}


def test_a_function_word_is_not_read_as_a_root():
    assert (find_concept_names("kas", "lt"), find_concept_names("kasa", "lt")) == (set(), {"till"})


def test_english_words_with_one_stem_keep_their_own_concepts():
    assert find_concept_names("taking", "en") == {"take"}
    assert find_concept_names("takings", "en") == {"money"}
