import pytest

from crewmark.orm import generate_id
from tests.questions.factories import (
    TILL_STEPS,
    ask,
    create_procedure,
    list_questions,
    post_question,
    update_procedure,
)
from tests.support.server import read_error, run_concurrently

TILL_QUESTION = "How do I close the till?"


def test_the_answer_quotes_and_cites_the_procedure(site, staff):
    procedure_id = create_procedure(site)
    question = ask(staff, site, TILL_QUESTION)
    assert question["status"] == "answered"
    assert (question["answer"], question["citedProcedureIds"]) == (TILL_STEPS, [procedure_id])


def test_the_matching_step_is_highlighted(site, staff):
    create_procedure(site)
    blocks = ask(staff, site, "what float stays in the till")["quotation"]["blocks"]
    assert [(b["stepNumber"], b["isHighlighted"]) for b in blocks] == [(1, False), (2, True)]


def test_a_draft_is_neither_quoted_nor_related(site, staff):
    create_procedure(site, status="draft")
    question = ask(staff, site, TILL_QUESTION)
    assert (question["status"], question["relatedProcedures"]) == ("escalated", [])


def test_another_locations_procedure_is_not_quoted(site, staff):
    create_procedure(site.add_sibling())
    assert ask(staff, site, TILL_QUESTION)["status"] == "escalated"


def test_an_edit_is_quoted_by_the_next_question(site, staff):
    procedure_id = create_procedure(site)
    ask(staff, site, TILL_QUESTION)
    update_procedure(site, procedure_id, body_markdown="Leave €150.")
    assert ask(staff, site, TILL_QUESTION)["answer"] == "Leave €150."


def test_an_unpublished_procedure_stops_answering(site, staff):
    procedure_id = create_procedure(site)
    ask(staff, site, TILL_QUESTION)
    update_procedure(site, procedure_id, status="draft")
    assert ask(staff, site, TILL_QUESTION)["status"] == "escalated"


def test_an_earlier_answer_is_marked_after_an_edit(site, staff):
    procedure_id = create_procedure(site)
    ask(staff, site, TILL_QUESTION)
    update_procedure(site, procedure_id, body_markdown="Leave €150.")
    assert list_questions(staff, site)[0]["quotationState"] == "changed"


def test_an_earlier_answer_is_withdrawn_with_its_procedure(site, staff):
    procedure_id = create_procedure(site)
    ask(staff, site, TILL_QUESTION)
    update_procedure(site, procedure_id, status="draft")
    (question,) = list_questions(staff, site)
    assert (question["quotationState"], question["answer"]) == ("withdrawn", None)


def test_related_procedures_are_not_cited(site, staff):
    procedure_id = create_procedure(site, "Cleaning the espresso machine", "Wipe the wand.")
    question = ask(staff, site, "How do I descale the espresso machine?")
    assert (question["answer"], question["citedProcedureIds"]) == (None, [])
    assert [procedure["id"] for procedure in question["relatedProcedures"]] == [procedure_id]


def test_concurrent_repeats_create_one_question_and_one_push(site, staff, push_sender):
    question_id = generate_id()
    run_concurrently(lambda _: ask(staff, site, question_id=question_id), 5)
    assert (len(list_questions(staff, site)), len(push_sender.sent)) == (1, 1)


def test_another_members_question_id_is_refused(site, staff, manager):
    question_id = ask(staff, site)["id"]
    assert read_error(post_question(manager, site, "Hello", question_id)) == (409, "id_conflict")


@pytest.mark.parametrize("text", ["", "  \n", "a" * 501])
def test_an_empty_or_overlong_question_is_refused(site, staff, text):
    assert post_question(staff, site, text).status_code == 422


def test_an_outsider_cannot_ask(site, other_site):
    assert post_question(other_site.owner, site, TILL_QUESTION).status_code == 404
