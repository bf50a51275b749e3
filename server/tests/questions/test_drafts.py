import pytest

from crewmark.handbook.models import Procedure
from crewmark.questions.drafts import remove_name
from tests.questions.factories import ask, list_questions, post_reply, update_procedure
from tests.support.server import read_error, read_json


def save_reply(manager, question):
    return manager.post(f"/questions/{question['id']}/procedure")


def create_draft(site, staff, manager, text, reply):
    question = ask(staff, site, text)
    post_reply(manager, question, reply)
    procedure_id = read_json(save_reply(manager, question))["savedProcedureId"]
    return site.server.write(lambda context: context.session.get_one(Procedure, procedure_id))


def test_a_saved_reply_is_a_draft_without_the_askers_name(site, staff, manager):
    draft = create_draft(
        site, staff, manager, "Hi, it's Rūta. Are dogs allowed?", "Rūta, they are."
    )
    assert (draft.status, draft.title) == ("draft", "Are dogs allowed?")
    assert draft.body_markdown == "They are."


@pytest.mark.parametrize("text", ["Can I bring my dog?", "Can I bring my dog " + "today " * 60])
def test_the_question_is_answered_once_the_draft_is_published(site, staff, manager, text):
    draft = create_draft(site, staff, manager, text, "Only on the terrace.")
    update_procedure(site, draft.id, status="published")
    assert ask(staff, site, text)["citedProcedureIds"] == [draft.id]


def test_saving_twice_keeps_one_draft(site, staff, manager):
    draft = create_draft(site, staff, manager, "Can I bring my dog?", "No.")
    (question,) = list_questions(manager, site)
    assert read_json(save_reply(manager, question))["savedProcedureId"] == draft.id


def test_an_open_question_cannot_be_saved(site, staff, manager):
    assert read_error(save_reply(manager, ask(staff, site))) == (409, "question_not_resolved")


def test_staff_cannot_save_a_reply(site, staff, manager):
    question = ask(staff, site)
    post_reply(manager, question)
    assert save_reply(staff, question).status_code == 403


@pytest.mark.parametrize(
    ("text", "name", "expected"),
    [
        ("Labas, Jonai, raktas kabo prie durų.", "Jonas Petraitis", "Raktas kabo prie durų."),
        ("Yes, Mark. Use the back door.", "Mark Lee", "Yes. Use the back door."),
        ("Where do I park? Mark Lee", "Mark Lee", "Where do I park?"),
        ("Mark the box with a date.", "Mark Lee", "Mark the box with a date."),
    ],
)
def test_a_name_is_removed_only_where_it_names_the_asker(text, name, expected):
    assert remove_name(text, name) == expected
