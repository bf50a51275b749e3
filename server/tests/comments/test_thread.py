import pytest

from crewmark.tasks.models import TaskInstance
from tests.comments.factories import create_comment, get_changes, get_thread, list_texts, update_row
from tests.support.server import read_error, read_json
from tests.tasks.factories import complete_task


def test_pages_run_from_the_newest_and_are_stable_for_equal_timestamps(staff, task_id):
    for index in range(5):
        create_comment(staff, task_id, str(index))
    newest = get_thread(staff, task_id, limit=2)
    create_comment(staff, task_id, "Arrives between two pages")
    middle = get_thread(staff, task_id, limit=2, cursor=newest["nextCursor"])
    oldest = get_thread(staff, task_id, limit=2, cursor=middle["nextCursor"])
    pages = [list_texts(page["items"]) for page in (newest, middle, oldest)]
    assert pages == [["3", "4"], ["1", "2"], ["0"]]
    assert oldest["nextCursor"] is None


def test_the_order_is_that_of_arrival(staff, task_id):
    create_comment(staff, task_id, "First", occurredAt="2027-01-11T05:59:00Z")
    create_comment(staff, task_id, "Second", occurredAt="2027-01-11T05:00:00Z")
    assert list_texts(get_thread(staff, task_id)["items"]) == ["First", "Second"]


@pytest.mark.parametrize("query", ["cursor=abc", "cursor=" + "9" * 30, "limit=0", "limit=201"])
def test_refuses_an_invalid_page(staff, task_id, query):
    assert read_error(staff.get(f"/tasks/{task_id}/comments?{query}")) == (422, "validation_failed")


def test_a_poll_is_empty_while_nothing_changes(staff, task_id):
    create_comment(staff, task_id)
    revision = get_thread(staff, task_id)["revision"]
    assert read_json(get_changes(staff, task_id, revision))["items"] == []


def test_a_poll_returns_only_what_changed(staff, barista, task_id):
    _, liked, edited, deleted = (
        create_comment(barista, task_id, text) for text in ("Same", "Liked", "Old", "Wrong")
    )
    revision = get_thread(staff, task_id)["revision"]
    create_comment(barista, task_id, "New")
    barista.delete(f"/comments/{deleted['id']}")
    barista.patch(f"/comments/{edited['id']}", json={"text": "Edited"})
    barista.put(f"/comments/{liked['id']}/reactions/like")
    changes = read_json(get_changes(staff, task_id, revision))
    assert list_texts(changes["items"]) == ["Liked", "Edited", "", "New"]
    assert changes["commentCount"] == 4


def test_each_event_is_on_one_page_and_never_in_items(staff, task_id):
    create_comment(staff, task_id, "Before")
    complete_task(staff, task_id)
    create_comment(staff, task_id, "After")
    newest = get_thread(staff, task_id, limit=1)
    oldest = get_thread(staff, task_id, limit=1, cursor=newest["nextCursor"])
    [event] = oldest["events"] + newest["events"]
    assert (event["kind"], event["actorName"]) == ("completed", staff.name)
    assert oldest["items"][0]["sequence"] < event["sequence"] < newest["items"][0]["sequence"]


def test_a_poll_returns_new_events(staff, barista, task_id):
    revision = get_thread(staff, task_id)["revision"]
    complete_task(barista, task_id)
    changes = read_json(get_changes(staff, task_id, revision))
    assert ([event["kind"] for event in changes["events"]], changes["items"]) == (["completed"], [])


@pytest.mark.parametrize("since", [99, 601, 10**30])
def test_a_poll_far_from_the_current_revision_must_reload(server, staff, task_id, since):
    update_row(server, TaskInstance, task_id, revision=600)
    assert read_error(get_changes(staff, task_id, since)) == (409, "revision_expired")
