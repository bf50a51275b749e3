import pytest

from crewmark.tasks.models import TaskInstance, TaskStatus
from tests.comments.factories import create_comment, get_changes, get_thread, list_texts, update_row
from tests.media.factories import upload_photo
from tests.support.server import read_json


@pytest.fixture
def next_assignee(server, baker, task_ids):
    """Can see the second instance only."""
    update_row(server, TaskInstance, task_ids[1], assignee_role_key="baker")
    return baker


def list_pinned_texts(person, task_ids):
    return [list_texts(get_thread(person, task_id)["pinned"]) for task_id in task_ids[:4]]


def test_a_pinned_comment_appears_on_the_next_instance_only(staff, task_ids):
    create_comment(staff, task_ids[0], "Plain")
    create_comment(staff, task_ids[0], "Pinned", pinToNextInstance=True)
    assert list_pinned_texts(staff, task_ids) == [[], ["Pinned"], [], []]


def test_a_pinned_comment_carries_past_a_skipped_instance(server, manager, task_ids):
    update_row(server, TaskInstance, task_ids[1], status=TaskStatus.SKIPPED)
    create_comment(manager, task_ids[0], "Pinned", pinToNextInstance=True)
    assert list_pinned_texts(manager, task_ids) == [[], ["Pinned"], ["Pinned"], []]


def test_an_open_next_instance_polls_the_pinned_comment(staff, task_ids):
    revision = get_thread(staff, task_ids[1])["revision"]
    create_comment(staff, task_ids[0], "Pinned", pinToNextInstance=True)
    assert list_texts(read_json(get_changes(staff, task_ids[1], revision))["pinned"]) == ["Pinned"]


@pytest.mark.parametrize(
    ("method", "body"), [("DELETE", None), ("PATCH", {"text": "Hello", "pinToNextInstance": False})]
)
def test_deleting_or_unpinning_removes_it_from_the_next_instance(staff, task_ids, method, body):
    comment = create_comment(staff, task_ids[0], pinToNextInstance=True)
    revision = get_thread(staff, task_ids[1])["revision"]
    staff.request(method, f"/comments/{comment['id']}", json=body)
    assert read_json(get_changes(staff, task_ids[1], revision))["pinned"] == []


def test_the_next_assignee_sees_only_the_pinned_photos(site, staff, next_assignee, task_ids):
    pinned_path, plain_path = upload_photo(staff, site), upload_photo(staff, site)
    create_comment(staff, task_ids[0], photoPaths=[pinned_path], pinToNextInstance=True)
    create_comment(staff, task_ids[0], photoPaths=[plain_path])
    assert get_thread(next_assignee, task_ids[1])["pinned"][0]["photoPaths"] == [pinned_path]
    assert next_assignee.get(f"/media/{pinned_path}").status_code == 200
    assert next_assignee.get(f"/media/{plain_path}").status_code == 404


def test_a_pinned_reply_does_not_reveal_its_quote(staff, next_assignee, task_ids):
    original = create_comment(staff, task_ids[0], "Private")
    create_comment(staff, task_ids[0], replyToId=original["id"], pinToNextInstance=True)
    assert get_thread(next_assignee, task_ids[1])["pinned"][0]["replyTo"] is None
