import pytest

from crewmark.members.models import Membership
from tests.comments.factories import (
    clock_in,
    create_comment,
    get_thread,
    list_notifications,
    update_row,
)
from tests.food_safety.factories import add_fridge, log_reading


@pytest.fixture
def list_pushed(push_sender, task_id):
    """Returns those of the given people who were pushed about a comment, once for each push."""

    def list_pushed_people(*people):
        user_ids = [push.user_id for push in push_sender.sent if "targetId" in push.data]
        return [person for person in people for _ in range(user_ids.count(person.user_id))]

    return list_pushed_people


def mute_thread(person, task_id, is_muted=True):
    assert person.put(f"/tasks/{task_id}/mute", json={"muted": is_muted}).status_code == 204


def test_a_comment_reaches_the_assignees_and_the_creator_only(
    owner, manager, staff, barista, baker, task_id
):
    create_comment(staff, task_id)
    assert list_notifications(barista) == list_notifications(manager) == [("comment", "Hello")]
    assert list_notifications(staff) == list_notifications(owner) == list_notifications(baker) == []


def test_a_comment_reaches_earlier_commenters(owner, staff, task_id):
    create_comment(owner, task_id)
    create_comment(staff, task_id, "Later")
    assert list_notifications(owner) == [("comment", "Later")]


def test_an_earlier_commenter_who_lost_access_is_not_notified(server, staff, barista, task_id):
    original = create_comment(barista, task_id)
    update_row(server, Membership, barista.membership_id, role_tags=[])
    create_comment(staff, task_id, replyToId=original["id"])
    assert list_notifications(barista) == []


def test_several_reasons_and_a_replay_notify_once(staff, barista, task_id, list_pushed):
    fields = {
        "replyToId": create_comment(barista, task_id)["id"],
        "mentionedMembershipIds": [barista.membership_id] * 2,
        "mentionedRoleTags": ["Barista"],
    }
    create_comment(staff, task_id, id=create_comment(staff, task_id, **fields)["id"], **fields)
    assert list_notifications(barista) == [("mention", "Hello")]
    assert list_pushed(barista) == [barista]


def test_the_author_is_not_notified_of_their_own_mention(staff, task_id):
    create_comment(staff, task_id, mentionedMembershipIds=[staff.membership_id])
    assert list_notifications(staff) == []


def test_a_plain_comment_pushes_only_to_those_on_shift(
    site, manager, staff, barista, task_id, list_pushed
):
    clock_in(barista, site)
    create_comment(staff, task_id)
    assert list_pushed(manager, barista) == [barista]


def test_a_direct_mention_pushes_off_shift(owner, staff, task_id, list_pushed):
    create_comment(staff, task_id, mentionedMembershipIds=[owner.membership_id])
    assert list_pushed(owner) == [owner]


def test_a_reply_pushes_off_shift(staff, barista, task_id, list_pushed):
    create_comment(staff, task_id, replyToId=create_comment(barista, task_id)["id"])
    assert list_notifications(barista) == [("reply", "Hello")]
    assert list_pushed(barista) == [barista]


def test_a_role_mention_pushes_to_its_holders_on_shift(
    site, manager, staff, barista, task_id, list_pushed
):
    clock_in(barista, site)
    create_comment(manager, task_id, mentionedRoleTags=[" BARISTA "])
    assert list_notifications(staff) == [("mention", "Hello")]
    assert list_pushed(staff, barista) == [barista]


def test_a_role_mention_with_no_holder_on_shift_pushes_to_all(
    manager, staff, barista, task_id, list_pushed
):
    create_comment(manager, task_id, mentionedRoleTags=["Barista"])
    assert list_pushed(staff, barista) == [staff, barista]


def test_a_managers_mention_reaches_owners_too(owner, manager, staff, task_id, list_pushed):
    create_comment(staff, task_id, mentionsManagers=True)
    assert list_pushed(owner, manager) == [owner, manager]


def test_a_mention_reveals_nothing_to_someone_who_cannot_see_the_task(
    staff, baker, task_id, list_pushed
):
    create_comment(
        staff, task_id, mentionedMembershipIds=[baker.membership_id], mentionedRoleTags=["Baker"]
    )
    assert list_notifications(baker) == list_pushed(baker) == []


def test_muting_silences_everything_but_a_direct_mention(
    site, staff, barista, task_id, list_pushed
):
    clock_in(barista, site)
    original = create_comment(barista, task_id)
    mute_thread(barista, task_id)
    create_comment(staff, task_id, "Plain")
    create_comment(staff, task_id, "Reply", replyToId=original["id"])
    create_comment(staff, task_id, "Role", mentionedRoleTags=["Barista"])
    create_comment(staff, task_id, "Direct", mentionedMembershipIds=[barista.membership_id])
    assert list_notifications(barista) == [("mention", "Direct")]
    assert list_pushed(barista) == [barista]


def test_muting_is_per_member_and_can_be_undone(staff, barista, task_id):
    mute_thread(staff, task_id)
    assert [get_thread(person, task_id)["muted"] for person in (staff, barista)] == [True, False]
    mute_thread(staff, task_id, False)
    create_comment(barista, task_id)
    assert list_notifications(staff) == [("comment", "Hello")]


def test_an_edit_notifies_only_the_people_that_it_adds(owner, manager, staff, task_id):
    comment = create_comment(staff, task_id, mentionedMembershipIds=[manager.membership_id])
    body = {"text": "Both", "mentionedMembershipIds": [manager.membership_id, owner.membership_id]}
    staff.patch(f"/comments/{comment['id']}", json=body)
    assert list_notifications(owner) == list_notifications(manager) == [("mention", "Both")]


def test_a_comment_with_a_fridges_id_cannot_change_its_alerts(site, staff, manager, task_id):
    fridge_id = add_fridge(site)
    log_reading(staff, fridge_id, 8)
    expected_notifications = list_notifications(manager)
    create_comment(staff, task_id, id=fridge_id)
    assert staff.patch(f"/comments/{fridge_id}", json={"text": "All fine"}).is_success
    assert staff.delete(f"/comments/{fridge_id}").is_success
    assert list_notifications(manager) == expected_notifications
