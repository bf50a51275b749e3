import pytest

from tests.comments.factories import create_comment, get_thread, list_notifications
from tests.support.server import read_error, read_json


@pytest.fixture
def comment(staff, task_id):
    return create_comment(staff, task_id, "The door code is 4821")


@pytest.fixture
def path(comment):
    return f"/comments/{comment['id']}"


def list_reactions(comment):
    return {
        reaction["kind"]: [person["name"] for person in reaction["people"]]
        for reaction in comment["reactions"]
    }


def test_an_edit_is_marked(staff, path):
    edited = read_json(staff.patch(path, json={"text": "Ask Marta"}))
    assert (edited["text"], edited["editedAt"]) == ("Ask Marta", "2027-01-11T06:00:00Z")


def test_saving_the_same_text_is_not_an_edit(staff, comment, path):
    assert read_json(staff.patch(path, json={"text": comment["text"]}))["editedAt"] is None


def test_an_edit_keeps_the_mentions_that_it_omits(staff, manager, task_id):
    comment = create_comment(staff, task_id, mentionedMembershipIds=[manager.membership_id])
    edited = read_json(staff.patch(f"/comments/{comment['id']}", json={"text": "Changed"}))
    assert edited["mentionedMembershipIds"] == [manager.membership_id]


def test_an_edit_updates_notifications(staff, manager, path):
    staff.patch(path, json={"text": "Ask Marta"})
    assert list_notifications(manager) == [("comment", "Ask Marta")]


def test_a_manager_cannot_edit_another_authors_comment(manager, path):
    assert read_error(manager.patch(path, json={"text": "No"})) == (403, "forbidden")


def test_staff_cannot_delete_another_authors_comment(barista, path):
    assert read_error(barista.delete(path)) == (403, "forbidden")


@pytest.mark.parametrize("deleter", ["staff", "manager"])
def test_deleting_leaves_an_empty_placeholder(request, deleter, staff, task_id, path):
    assert request.getfixturevalue(deleter).delete(path).status_code == 204
    [deleted] = get_thread(staff, task_id)["items"]
    assert (deleted["text"], deleted["deletedAt"]) == ("", "2027-01-11T06:00:00Z")


def test_deleting_twice_counts_once(staff, task_id, path):
    assert [staff.delete(path).status_code for _ in range(2)] == [204, 204]
    assert get_thread(staff, task_id)["commentCount"] == 0


def test_deleted_text_leaves_quotes_and_notifications(staff, manager, task_id, comment, path):
    create_comment(manager, task_id, "Do not post that", replyToId=comment["id"])
    staff.delete(path)
    assert get_thread(manager, task_id)["items"][1]["replyTo"]["deleted"]
    assert "4821" not in manager.get(f"/tasks/{task_id}/comments").text
    assert list_notifications(manager) == []


def test_a_deleted_comment_takes_no_edit_or_reaction(staff, path):
    staff.delete(path)
    responses = [staff.patch(path, json={"text": "Back"}), staff.put(f"{path}/reactions/like")]
    assert {read_error(response) for response in responses} == {(409, "comment_deleted")}


def test_reactions_list_each_person_once(staff, manager, path):
    for person, kind in ((staff, "like"), (manager, "like"), (staff, "like"), (staff, "done")):
        reacted = read_json(person.put(f"{path}/reactions/{kind}"))
    assert list_reactions(reacted) == {"like": [staff.name, manager.name], "done": [staff.name]}


def test_removing_a_reaction_keeps_those_of_others(staff, manager, path):
    for person, kind in ((staff, "like"), (manager, "like"), (staff, "done")):
        person.put(f"{path}/reactions/{kind}")
    staff.delete(f"{path}/reactions/like")
    reacted = read_json(staff.delete(f"{path}/reactions/done"))
    assert list_reactions(reacted) == {"like": [manager.name]}


def test_refuses_a_reaction_outside_the_set(staff, path):
    assert read_error(staff.put(f"{path}/reactions/party")) == (422, "validation_failed")
