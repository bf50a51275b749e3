from crewmark.questions.retrieval.blocks import split_blocks
from crewmark.questions.retrieval.documents import analyze_document
from crewmark.questions.retrieval.excerpts import select_excerpt
from crewmark.questions.retrieval.index import HandbookIndex

STEPS = "1. Print the report.\n2. Leave a float of €100.\n\n**Never** count by the window.\n"
PADDING = "Lorem ipsum dolor amet consectetur. " * 90
MANUAL = (
    f"## Welcome\n\n{PADDING}\n\n"
    "## Fryer\n\n1. Drain the oil.\n\n### Warning\n\nHot oil burns.\n\n"
    "## Holidays\n\nAsk two weeks ahead.\n"
)


def select(title, body, question):
    document = analyze_document("id", title, body, "en")
    return select_excerpt(HandbookIndex([document]).search(question, "en").query, document)


def join_blocks(blocks):
    return "".join(block.markdown for block in blocks).strip()


def test_a_short_procedure_is_quoted_whole_and_word_for_word():
    excerpt = select("Closing the till", STEPS, "how much float")
    assert (join_blocks(excerpt.blocks), excerpt.is_whole_procedure) == (STEPS.strip(), True)


def test_the_matching_step_is_highlighted():
    assert select("Closing the till", STEPS, "how much float").highlighted_indexes == {1}


def test_a_question_about_the_whole_procedure_highlights_nothing():
    assert select("Closing the till", STEPS, "how do I close the till").highlighted_indexes == set()


def test_a_long_procedure_is_quoted_by_section_with_its_subsections():
    excerpt = select("Kitchen manual", MANUAL, "how do I drain the fryer")
    assert (
        join_blocks(excerpt.blocks) == MANUAL[MANUAL.index("## Fryer") : MANUAL.index("\n\n## H")]
    )
    assert not excerpt.is_whole_procedure


def test_a_match_in_a_subsection_is_quoted_with_the_steps_above_it():
    excerpt = select("Kitchen manual", MANUAL, "can hot oil burn")
    assert "1. Drain the oil." in join_blocks(excerpt.blocks)


def test_a_long_procedure_without_headings_is_quoted_whole():
    assert select("Manual", f"{PADDING}\n\n{STEPS}", "how much float").is_whole_procedure


def test_an_oversized_section_is_quoted_around_the_match():
    padding = f"{PADDING}\n\n" * 10
    excerpt = select("Manual", f"{padding}{STEPS}\n{padding}", "how much float")
    assert STEPS in join_blocks(excerpt.blocks)
    assert len(join_blocks(excerpt.blocks)) < len(padding)


def test_steps_are_numbered_as_markdown_renders_them():
    blocks = split_blocks("3. One\n3. Two\n   - nested\n\n- bullet\n")
    assert [block.step_number for block in blocks] == [3, 4, None]
