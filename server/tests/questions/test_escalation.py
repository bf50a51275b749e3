import pytest

from crewmark.questions.counts import count_open_questions
from tests.comments.factories import clock_in
from tests.members.factories import patch_member
from tests.questions.factories import (
    UNCOVERED_QUESTION,
    ask,
    create_procedure,
    list_pushes,
    list_questions,
    post_reply,
)
from tests.support.server import read_error, read_json


def test_an_uncovered_question_reaches_the_inbox_with_a_push(site, staff, manager, push_sender):
    question = ask(staff, site)
    assert (question["status"], question["assignedManagerName"]) == ("escalated", manager.name)
    assert [q["id"] for q in list_questions(manager, site, status="escalated")] == [question["id"]]
    (push,) = push_sender.sent
    assert (push.user_id, push.body) == (manager.user_id, UNCOVERED_QUESTION)


def test_the_manager_on_shift_comes_first(site, staff, manager):
    on_shift_manager = site.add_person("Lina", role="manager")
    clock_in(on_shift_manager, site)
    assert ask(staff, site)["assignedManagerId"] == on_shift_manager.membership_id


def test_with_nobody_on_shift_the_first_manager_gets_it(site, staff, manager, clock):
    clock.advance(minutes=1)
    site.add_person("Lina", role="manager")
    assert ask(staff, site)["assignedManagerId"] == manager.membership_id


def test_a_manager_off_shift_comes_before_an_owner_on_shift(site, staff, manager, owner):
    clock_in(owner, site)
    assert ask(staff, site)["assignedManagerId"] == manager.membership_id


def test_without_a_manager_the_owner_gets_it(site, staff, owner):
    assert ask(staff, site)["assignedManagerId"] == owner.membership_id


def test_a_managers_own_question_goes_to_someone_else(site, manager, owner):
    assert ask(manager, site)["assignedManagerId"] == owner.membership_id


def test_an_unhelpful_answer_is_sent_to_the_manager_once(site, staff, manager, push_sender):
    procedure_id = create_procedure(site)
    path = f"/questions/{ask(staff, site, 'How do I close the till?')['id']}/escalate"
    staff.post(path)
    question = read_json(staff.post(path))
    assert (question["status"], question["citedProcedureIds"]) == ("escalated", [])
    assert question["relatedProcedures"][0]["id"] == procedure_id
    assert list_pushes(push_sender) == [(manager.user_id, "questionEscalated")]


def test_staff_see_only_their_own_questions(site, staff):
    question = ask(site.add_person(), site)
    assert list_questions(staff, site) == []
    assert staff.get(f"/questions/{question['id']}").status_code == 404


def test_managers_do_not_see_questions_that_the_handbook_answered(site, staff, manager):
    create_procedure(site)
    question = ask(staff, site, "How do I close the till?")
    assert list_questions(manager, site) == []
    assert manager.get(f"/questions/{question['id']}").status_code == 404


def test_a_managers_history_has_only_their_own_questions(site, staff, manager):
    ask(staff, site)
    assert list_questions(manager, site, ownOnly=True) == []


def test_a_reply_resolves_the_question_and_notifies_the_asker(site, staff, manager, push_sender):
    post_reply(manager, ask(staff, site), "Yes.")
    (question,) = list_questions(staff, site)
    assert (question["status"], question["reply"]) == ("resolved", "Yes.")
    assert list_pushes(push_sender)[-1] == (staff.user_id, "questionReplied")


def test_a_repeated_reply_notifies_once(site, staff, manager, push_sender):
    question = ask(staff, site)
    assert [post_reply(manager, question).status_code for _ in range(2)] == [200, 200]
    assert list_pushes(push_sender).count((staff.user_id, "questionReplied")) == 1


def test_the_first_reply_stands(site, staff, manager, owner):
    question = ask(staff, site)
    post_reply(manager, question)
    assert read_error(post_reply(owner, question, "No.")) == (409, "question_not_open")


def test_only_the_locations_managers_reply(site, staff, other_site):
    question = ask(staff, site)
    assert post_reply(staff, question).status_code == 403
    assert post_reply(other_site.owner, question).status_code == 404


def test_open_questions_are_counted_by_location(server, site, other_site, staff, manager):
    ask(staff, site)
    post_reply(manager, ask(staff, site))
    counts = server.write(count_open_questions, [site.location_id, other_site.location_id])
    assert counts == {site.location_id: 1}


@pytest.mark.parametrize("change", [{"active": False}, {"role": "staff"}])
def test_an_open_question_moves_on_when_its_manager_steps_down(
    site, staff, manager, push_sender, change
):
    ask(staff, site)
    read_json(patch_member(site.owner, manager, **change))
    [question] = list_questions(staff, site)
    assert question["assignedManagerId"] == site.owner.membership_id
    assert list_pushes(push_sender)[-1] == (site.owner.user_id, "questionEscalated")
