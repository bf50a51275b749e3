import pytest

from crewmark.orm import generate_id
from tests.media.factories import upload_photo
from tests.support.server import read_error, read_json
from tests.tasks.factories import (
    check_item,
    complete_task,
    create_checklist,
    create_task,
    get_task,
    list_event_kinds,
    list_events,
    put_photo,
)


@pytest.fixture
def task_id(site):
    return create_task(site, checklistId=create_checklist(site, required=())["id"])


def test_check_shows_who_and_when_to_a_colleague(site, staff, task_id):
    check_item(staff, task_id, occurredAt="2027-01-11T05:41:00Z")

    task = get_task(site.add_person(role_tags=["Barista"]), task_id)

    [item] = task["checklistItems"]
    assert (item["checkedByName"], item["checkedAt"]) == (staff.name, "2027-01-11T05:41:00Z")
    assert item["receivedAt"] == "2027-01-11T06:00:00Z"
    assert task["itemChecks"] == [
        {"itemId": item["id"], "checkedBy": staff.membership_id, "checkedAt": item["checkedAt"]}
    ]


def test_second_check_keeps_the_first_sign_off(site, staff, manager, task_id):
    check_item(staff, task_id)

    task = read_json(check_item(manager, task_id))

    assert task["checklistItems"][0]["checkedBy"] == staff.membership_id
    assert list_event_kinds(site, task_id) == ["checked"]


def test_unchecking_is_recorded(site, staff, task_id):
    check_item(staff, task_id)

    task = read_json(check_item(staff, task_id, checked=False))

    assert task["checklistItems"][0]["checkedBy"] is None
    events = [(event.kind, event.text) for event in list_events(site, task_id)]
    assert events == [("checked", "Top up"), ("unchecked", "Top up")]


def test_unknown_item_is_refused(staff, task_id):
    response = staff.put(f"/tasks/{task_id}/items/{generate_id()}", json={"checked": True})

    assert read_error(response) == (404, "task_item_not_found")


def test_checks_of_a_done_task_are_frozen(staff, task_id):
    complete_task(staff, task_id)

    assert read_error(check_item(staff, task_id)) == (409, "task_already_completed")


def test_retake_replaces_the_photo_and_a_replay_does_not_bring_it_back(site, staff, task_id):
    first_path, second_path = upload_photo(staff, site), upload_photo(staff, site)

    for path in (first_path, second_path, first_path):
        task = read_json(put_photo(staff, task_id, path))

    assert (task["photoPath"], task["photoAddedByName"]) == (second_path, staff.name)
    assert list_event_kinds(site, task_id) == ["photoAdded", "photoAdded"]


def test_photo_of_another_uploader_is_refused(site, staff, manager, task_id):
    response = put_photo(staff, task_id, upload_photo(manager, site))

    assert read_error(response) == (422, "media_not_found")


def test_late_photo_is_refused_as_proof_and_kept_once_in_the_history(site, staff, manager, task_id):
    complete_task(manager, task_id)
    path = upload_photo(staff, site)

    for _ in range(2):
        assert read_error(put_photo(staff, task_id, path)) == (409, "task_already_completed")

    assert get_task(staff, task_id)["photoPath"] is None
    assert list_event_kinds(site, task_id) == ["completed", "photoKept"]
    assert manager.get(f"/media/{path}").status_code == 200


def test_a_photo_refused_as_late_becomes_the_proof_after_an_undo(site, staff, manager, task_id):
    read_json(complete_task(manager, task_id))
    path = upload_photo(staff, site)
    assert put_photo(staff, task_id, path).status_code == 409
    read_json(manager.post(f"/tasks/{task_id}/undo", json={"id": generate_id()}))
    assert read_json(put_photo(staff, task_id, path))["photoPath"] == path
