import pytest
from hypothesis import given, strategies

from crewmark.questions.retrieval.documents import analyze_document
from crewmark.questions.retrieval.index import HandbookIndex
from crewmark.questions.retrieval.language import detect_language

PROCEDURES = {
    "till": ("Closing the till", "1. Print the Z report.\n2. Count the cash.", "en"),
    "machine": ("Cleaning the espresso machine", "Wipe the steam wand after each drink.", "en"),
    "waste": ("Atliekų rūšiavimas", "Stiklą meskite į žalią konteinerį.", "lt"),
}


def search(text, procedures=PROCEDURES):
    index = HandbookIndex([analyze_document(key, *entry) for key, entry in procedures.items()])
    return index.search(text, detect_language(text, "en"))


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("how do I shut the register", "till"),
        ("Kaip uždaryti kasą?", "till"),
        ("kaip uzdaryti kasa", "till"),
        ("which bin does glass go in", "waste"),
        ("cleening expresso machene", "machine"),
        ("Hey, sorry, new here! Quick question: how do I close the till? Thanks", "till"),
        ("Labas, atsiprašau, gal galite pasakyti, kaip uždaryti kasą? Ačiū", "till"),
    ],
)
def test_a_question_in_other_words_finds_its_procedure(text, expected_id):
    assert search(text).cited_procedure_id == expected_id


@pytest.mark.parametrize("text", ["what's the wifi password", "how do I open the till", "hi", "?!"])
def test_an_uncovered_question_has_no_citation(text):
    assert search(text).cited_procedure_id is None


def test_another_action_on_the_same_subject_is_only_related():
    result = search("How do I descale the espresso machine?")
    assert (result.cited_procedure_id, result.related_procedure_ids) == (None, ["machine"])


@pytest.mark.parametrize(
    ("text", "title", "answering_body", "mentioning_body"),
    [
        (
            "the dishwasher is leaking",
            "Using the dishwasher",
            "If it drips, turn off the water.",
            "Scrape the plates first.",
        ),
        (
            "how much is a helmet",
            "Helmets",
            "A helmet costs €30.",
            "Offer a helmet with each bike.",
        ),
        (
            "where is the extinguisher",
            "Fire",
            "The extinguisher hangs by the door.",
            "Never fight it with an extinguisher.",
        ),
        ("when is payday", "Timesheets", "Wages come on Friday.", "Errors delay your wages."),
    ],
)
def test_a_procedure_that_only_mentions_the_subject_is_not_cited(
    text, title, answering_body, mentioning_body
):
    cited_ids = [
        search(text, {"procedure": (title, body, "en")}).cited_procedure_id
        for body in (answering_body, mentioning_body)
    ]
    assert cited_ids == ["procedure", None]


def test_two_equally_good_procedures_are_related_and_neither_is_cited():
    result = search("close the till", {"a": PROCEDURES["till"], "b": PROCEDURES["till"]})
    assert (result.cited_procedure_id, result.related_procedure_ids) == (None, ["a", "b"])


def test_a_question_equal_to_a_title_cites_that_procedure():
    procedures = {**PROCEDURES, "reply": ("Who do I ask?", "Marta.", "en")}
    assert search("who do i ask", procedures).cited_procedure_id == "reply"


def test_a_procedure_declared_in_the_wrong_language_is_still_found():
    procedures = {"waste": (*PROCEDURES["waste"][:2], "en")}
    assert search("how do we recycle glass", procedures).cited_procedure_id == "waste"


@given(strategies.text(max_size=100))
def test_an_empty_handbook_cites_nothing_for_any_text(text):
    assert search(text, {}).cited_procedure_id is None
