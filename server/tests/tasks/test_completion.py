import pytest
from sqlalchemy import select

from crewmark.food_safety.models import CheckLog
from crewmark.orm import generate_id
from tests.media.factories import upload_photo
from tests.support.server import read_error, read_json, run_concurrently
from tests.tasks.factories import (
    DAILY,
    check_item,
    complete_task,
    create_checklist,
    create_task,
    get_task,
    list_event_kinds,
    put_photo,
)


@pytest.fixture
def task_id(site):
    return create_task(site)


def undo_completion(person, task_id, **fields):
    return person.post(f"/tasks/{task_id}/undo", json={"id": generate_id(), **fields})


def test_completion_needs_the_required_items_and_the_photo(site, staff):
    task_id = create_task(site, photoRequired=True, checklistId=create_checklist(site)["id"])
    second_item = read_json(check_item(staff, task_id, 0))["checklistItems"][1]

    blocked = complete_task(staff, task_id)
    check_item(staff, task_id, 1)
    blocked_by_photo = complete_task(staff, task_id)
    put_photo(staff, task_id, upload_photo(staff, site))

    assert read_error(blocked) == read_error(blocked_by_photo) == (422, "task_requirements_unmet")
    expected_details = {"missingItemIds": [second_item["id"]], "photoMissing": True}
    assert blocked.json()["details"] == expected_details
    assert read_json(complete_task(staff, task_id))["status"] == "done"


def test_offline_completion_keeps_its_time_and_business_day(site, staff, clock):
    task_id = create_task(site, dueTime="02:00")
    clock.advance(hours=25)

    task = read_json(complete_task(staff, task_id, occurredAt="2027-01-12T01:30:00+02:00"))

    assert (task["businessDay"], task["completedAt"]) == ("2027-01-11", "2027-01-11T23:30:00Z")
    assert task["receivedAt"] == "2027-01-12T07:00:00Z"


@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [
        ("2020-01-01T00:00:00Z", "2027-01-11T02:00:00Z"),
        ("2030-01-01T00:00:00Z", "2027-01-11T06:00:00Z"),
    ],
)
def test_work_time_is_clamped_between_the_day_start_and_now(staff, task_id, occurred_at, expected):
    task = read_json(complete_task(staff, task_id, occurredAt=occurred_at))

    assert task["completedAt"] == expected


def test_only_a_one_off_task_can_be_completed_before_its_day(site, staff):
    recurring_id = create_task(site, startDate="2027-01-12", recurrence=DAILY)
    one_off_id = create_task(site, startDate="2027-01-12")

    assert read_error(complete_task(staff, recurring_id)) == (422, "task_not_started")
    assert read_json(complete_task(staff, one_off_id))["businessDay"] == "2027-01-12"


def test_second_completion_learns_who_was_first(staff, manager, task_id):
    complete_task(manager, task_id)

    response = complete_task(staff, task_id)

    assert read_error(response) == (409, "task_already_completed")
    assert response.json()["details"] == {
        "completedBy": manager.membership_id,
        "completedByName": manager.name,
        "completedAt": "2027-01-11T06:00:00Z",
    }


def test_twenty_concurrent_completions_have_one_winner(site, task_id):
    people = [site.add_person(f"Person {index}", role_tags=["Barista"]) for index in range(20)]

    statuses = run_concurrently(lambda index: complete_task(people[index], task_id).status_code, 20)

    assert sorted(statuses) == [200] + [409] * 19
    assert get_task(site.owner, task_id)["completedBy"] == people[statuses.index(200)].membership_id
    assert list_event_kinds(site, task_id) == ["completed"]


def test_replayed_completion_succeeds_without_a_second_effect(site, staff, task_id, clock):
    completion_id = generate_id()
    first = read_json(complete_task(staff, task_id, id=completion_id))
    clock.advance(minutes=1)

    assert read_json(complete_task(staff, task_id, id=completion_id)) == first


def test_replayed_completion_does_not_complete_an_undone_task_again(staff, task_id):
    completion_id = generate_id()
    complete_task(staff, task_id, id=completion_id)
    undo_completion(staff, task_id)

    assert read_json(complete_task(staff, task_id, id=completion_id))["status"] == "open"


def test_completion_id_cannot_be_reused_for_another_task(site, staff, task_id):
    completion_id = generate_id()
    complete_task(staff, task_id, id=completion_id)

    response = complete_task(staff, create_task(site), id=completion_id)

    assert read_error(response) == (409, "id_conflict")


def test_machine_task_is_done_on_its_behalf(site, staff):
    robot_id = site.add_machine(role_tags=["Barista"])

    task = read_json(complete_task(staff, create_task(site, assigneeId=robot_id)))

    assert (task["completedBy"], task["completedOnBehalfOf"]) == (staff.membership_id, robot_id)


def test_completer_can_undo_for_five_minutes(site, staff, task_id, clock):
    complete_task(staff, task_id)
    clock.advance(minutes=5)

    task = read_json(undo_completion(staff, task_id))

    assert (task["status"], task["completedBy"]) == ("open", None)
    assert list_event_kinds(site, task_id) == ["completed", "undone"]


def test_undo_expires(staff, task_id, clock):
    complete_task(staff, task_id)
    clock.advance(minutes=5, seconds=1)

    assert read_error(undo_completion(staff, task_id)) == (409, "task_undo_expired")


def test_undo_queued_in_time_is_accepted_later(staff, task_id, clock):
    complete_task(staff, task_id)
    clock.advance(hours=2)

    response = undo_completion(staff, task_id, occurredAt="2027-01-11T06:01:00Z")

    assert read_json(response)["status"] == "open"


def test_only_the_completer_can_undo(staff, manager, task_id):
    complete_task(staff, task_id)

    assert read_error(undo_completion(manager, task_id)) == (409, "task_already_completed")


def test_replayed_undo_leaves_a_later_completion_alone(staff, task_id):
    undo_id = generate_id()
    complete_task(staff, task_id)
    undo_completion(staff, task_id, id=undo_id)
    complete_task(staff, task_id)

    assert read_json(undo_completion(staff, task_id, id=undo_id))["status"] == "done"


def test_check_log_follows_completion_undo_and_reopening(server, site, staff, manager, clock):
    task_id = create_task(site, checkKind="cleaning")
    complete_task(staff, task_id)
    undo_completion(staff, task_id)
    clock.advance(minutes=1)
    complete_task(staff, task_id)
    manager.post(f"/tasks/{task_id}/reopen", json={"reason": "Still dirty"})
    clock.advance(minutes=1)
    complete_task(staff, task_id)

    statement = select(CheckLog.revoked_by).order_by(CheckLog.signed_at)
    revokers = server.write(lambda context: context.session.scalars(statement).all())
    assert revokers == [staff.membership_id, manager.membership_id, None]
