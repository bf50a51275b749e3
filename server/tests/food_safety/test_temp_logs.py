from datetime import datetime, timedelta

import pytest

from crewmark.orm import generate_id
from tests.food_safety.factories import (
    list_logs,
    log_reading,
    send_mistake,
    send_reading,
    set_modules,
)
from tests.support.server import START_TIME, read_error, read_json


@pytest.mark.parametrize(
    ("value_c", "expected"), [(-0.1, False), (0, True), (5, True), (5.01, False), (8, False)]
)
def test_a_reading_passes_within_and_at_the_limits(staff, fridge, value_c, expected):
    assert log_reading(staff, fridge, value_c)["pass"] is expected


@pytest.mark.parametrize("value_c", [None, "", True, -100.1, 200.1])
def test_a_blank_or_impossible_value_is_refused(staff, fridge, value_c):
    assert read_error(send_reading(staff, fridge, value_c)) == (422, "validation_failed")


def test_a_note_over_2000_characters_is_refused(staff, fridge):
    assert send_reading(staff, fridge, 3, note="x" * 2001).status_code == 422


def test_a_replay_returns_the_first_entry(staff, fridge):
    first = log_reading(staff, fridge, 3)
    assert log_reading(staff, fridge, 9, id=first["id"]) == first
    assert list_logs(staff, fridge) == [first]


def test_another_member_cannot_reuse_an_id(staff, manager, fridge):
    log = log_reading(staff, fridge, 3)
    assert read_error(send_reading(manager, fridge, 3, id=log["id"])) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("offset", "expected_offset"),
    [
        (timedelta(hours=-3), timedelta(hours=-3)),
        (timedelta(days=-30), timedelta(days=-7)),
        (timedelta(hours=1), timedelta()),
    ],
)
def test_a_queued_reading_keeps_its_time_within_seven_days(staff, fridge, offset, expected_offset):
    log = log_reading(staff, fridge, 3, occurredAt=(START_TIME + offset).isoformat())
    assert datetime.fromisoformat(log["loggedAt"]) == START_TIME + expected_offset
    assert datetime.fromisoformat(log["receivedAt"]) == START_TIME


def test_a_reading_after_midnight_belongs_to_the_previous_business_day(staff, fridge):
    log = log_reading(staff, fridge, 3, occurredAt="2027-01-11T01:30:00+02:00")
    assert log["businessDay"] == "2027-01-10"


def test_an_entry_keeps_the_limits_in_force(staff, manager, fridge):
    log_reading(staff, fridge, 8)
    read_json(manager.patch(f"/members/{fridge}", json={"minC": 2, "maxC": 10}))
    [log] = list_logs(staff, fridge)
    assert (log["minC"], log["maxC"], log["pass"]) == (0, 5, False)


def test_only_active_equipment_with_limits_takes_readings(site, staff, manager, fridge):
    read_json(manager.patch(f"/members/{fridge}", json={"active": False}))
    for member_id in (fridge, site.add_machine("Oven", "equipment"), staff.membership_id):
        assert read_error(send_reading(staff, member_id, 3)) == (422, "not_a_temperature_unit")


def test_another_business_and_an_unknown_unit_get_the_same_refusal(other_site, fridge):
    unknown = send_reading(other_site.owner, generate_id(), 3)
    assert unknown.status_code == 404
    assert send_reading(other_site.owner, fridge, 3).json() == unknown.json()


def test_logging_needs_the_module(site, staff, fridge):
    set_modules(site, ["safetyChecks"])
    assert read_error(send_reading(staff, fridge, 3)) == (403, "module_disabled")


def test_a_mistake_keeps_the_reading_and_adds_the_reason(staff, manager, fridge):
    read_json(send_mistake(manager, log_reading(staff, fridge, 32), "Meant 3.2"))
    [log] = list_logs(staff, fridge)
    assert (log["valueC"], log["mistake"]["reason"]) == (32, "Meant 3.2")
    assert log["mistake"]["markedByName"] == manager.name


def test_the_first_mistake_reason_is_never_overwritten(staff, manager, owner, fridge):
    log = log_reading(staff, fridge, 32)
    first = read_json(send_mistake(manager, log, "Meant 3.2"))
    assert read_json(send_mistake(owner, log, "Something else")) == first


def test_a_mistake_needs_a_reason(staff, manager, fridge):
    assert send_mistake(manager, log_reading(staff, fridge, 32), " ").status_code == 422


def test_staff_cannot_mark_a_mistake(staff, fridge):
    assert send_mistake(staff, log_reading(staff, fridge, 8)).status_code == 403


def test_the_history_pages_from_the_newest_reading(staff, fridge, clock):
    for value_c in (1, 2, 3):
        log_reading(staff, fridge, value_c)
        clock.advance(minutes=1)
    params = {"equipmentId": fridge, "limit": 2}
    first = read_json(staff.get("/temp-logs", params=params))
    second = read_json(staff.get("/temp-logs", params={**params, "cursor": first["nextCursor"]}))
    assert [log["valueC"] for log in first["items"] + second["items"]] == [3, 2, 1]
