import pytest

from crewmark.members.models import Membership
from tests.comments.factories import create_comment, post_comment, update_row
from tests.members.factories import patch_member
from tests.shifts.factories import clock_in
from tests.support.server import read_error, read_json
from tests.tasks.factories import create_task


@pytest.fixture
def task_id(site, staff, push_sender):
    task_id = create_task(site)
    staff.put("/notifications/read")
    push_sender.sent.clear()
    return task_id


@pytest.fixture
def mention_staff(owner, staff, task_id, clock):
    def create_mention(text="Hello"):
        clock.advance(seconds=1)
        return create_comment(owner, task_id, text, mentionedMembershipIds=[staff.membership_id])

    return create_mention


def list_activity(person, **params):
    return read_json(person.get("/notifications", params=params))


def get_unread_count(person):
    return read_json(person.get("/notifications/unread-count"))["unreadCount"]


def test_activity_is_paged_newest_first(staff, mention_staff):
    for text in "abcd":
        mention_staff(text)
    first_page = list_activity(staff, limit=2)
    second_page = list_activity(staff, limit=2, cursor=first_page["nextCursor"])
    assert [item["body"] for item in first_page["items"] + second_page["items"]] == list("dcba")


def test_reading_one_notification_lowers_the_unread_count(staff, mention_staff):
    mention_staff()
    mention_staff()
    staff.put(f"/notifications/{list_activity(staff)['items'][0]['id']}/read")
    assert get_unread_count(staff) == 1


def test_marking_all_read_clears_the_unread_count(staff, mention_staff):
    mention_staff()
    staff.put("/notifications/read")
    assert get_unread_count(staff) == 0


def test_marking_a_task_read_leaves_its_comments_and_other_tasks_unread(site, owner, staff):
    task_id = create_task(site, title="Opened")
    create_task(site, title="Other")
    create_comment(owner, task_id, "Hello")

    staff.put("/notifications/read", params={"recordId": task_id})

    items = list_activity(staff)["items"]
    assert len(items) == 3
    assert [(item["kind"], item["subject"]) for item in items if item["readAt"]] == [
        ("taskAssigned", "Opened")
    ]


def test_another_users_notification_cannot_be_marked(owner, staff, mention_staff):
    mention_staff()
    response = owner.put(f"/notifications/{list_activity(staff)['items'][0]['id']}/read")
    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("change", [{"role_tags": []}, {"active": False}])
def test_losing_sight_of_a_task_hides_its_notifications(server, staff, mention_staff, change):
    mention_staff()
    update_row(server, Membership, staff.membership_id, **change)
    assert (list_activity(staff)["items"], get_unread_count(staff)) == ([], 0)


def test_a_push_is_in_the_recipients_language(staff, mention_staff, push_sender):
    staff.patch("/me", json={"locale": "lt"})
    mention_staff()
    [push] = push_sender.sent
    assert push.title == "Andrius Norkus paminėjo jus užduotyje „Open the espresso bar“"


def test_a_muted_kind_reaches_activity_without_a_push(staff, mention_staff, push_sender):
    staff.patch("/me", json={"mutedNotificationKinds": ["mention"]})
    mention_staff()
    assert (push_sender.sent, get_unread_count(staff)) == ([], 1)


def test_a_failed_push_is_retried_twice(mention_staff, push_sender):
    push_sender.remaining_failure_count = 2
    mention_staff()
    assert len(push_sender.sent) == 1


def test_after_three_failures_the_item_is_still_in_activity(staff, mention_staff, push_sender):
    push_sender.remaining_failure_count = 3
    mention_staff()
    assert (push_sender.sent, get_unread_count(staff)) == ([], 1)


def test_a_refused_write_sends_no_push(owner, staff, task_id, push_sender):
    mention = {"mentionedMembershipIds": [staff.membership_id]}
    response = post_comment(owner, task_id, photoPaths=["missing.jpg"], **mention)
    assert (response.is_client_error, push_sender.sent) == (True, [])


def test_a_demoted_manager_keeps_only_the_notifications_of_their_own_shifts(
    server, site, staff, manager, clock
):
    clock_in(staff, site)
    own_shift = clock_in(manager, site)
    clock.advance(hours=17)
    server.run_jobs()
    read_json(patch_member(site.owner, manager, role="staff"))
    assert [item["targetId"] for item in list_activity(manager)["items"]] == [own_shift["id"]]
