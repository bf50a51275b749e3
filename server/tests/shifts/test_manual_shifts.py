from datetime import timedelta
from types import SimpleNamespace

import pytest

from crewmark.orm import generate_id
from tests.shifts.factories import (
    clock_in,
    create_manual_shift,
    get_shift,
    send_change,
    send_manual_shift,
)
from tests.support.server import START_TIME, read_error, read_json, run_concurrently

YESTERDAY = START_TIME - timedelta(days=1)


def test_manual_shift_is_marked_and_shows_the_member_its_editor(manager, staff):
    shift = get_shift(staff, create_manual_shift(manager, staff))

    assert (shift["manual"], shift["needsReview"], shift["status"]) == (True, False, "closed")
    assert [(e["kind"], e["editorName"], e["reason"]) for e in shift["events"]] == [
        ("added", manager.name, "Phone battery was flat")
    ]


def test_manual_shift_may_predate_the_membership(manager, staff):
    shift = create_manual_shift(manager, staff, START_TIME - timedelta(days=365))

    assert shift["businessDay"] == "2026-01-11"


def test_retry_adds_and_notifies_once(manager, staff):
    shift_id = generate_id()
    shift = create_manual_shift(manager, staff, id=shift_id)

    assert create_manual_shift(manager, staff, id=shift_id) == shift
    notifications = read_json(staff.get("/notifications"))["items"]
    assert [(item["kind"], item["targetId"]) for item in notifications] == [
        ("shiftChanged", shift_id)
    ]


@pytest.mark.parametrize(
    ("hours_ago", "hours", "expected_code"),
    [
        (24, -1, "shift_reversed"),
        (24, 0, "shift_reversed"),
        (1, 1.01, "shift_in_future"),
        (48, 24.01, "shift_too_long"),
    ],
)
def test_impossible_times_are_refused(manager, staff, hours_ago, hours, expected_code):
    response = send_manual_shift(manager, staff, START_TIME - timedelta(hours=hours_ago), hours)

    assert read_error(response) == (422, expected_code)


def test_twenty_four_hour_shift_is_accepted_and_flagged(manager, staff):
    shift = create_manual_shift(manager, staff, hours=24)

    assert (shift["flags"], shift["needsReview"]) == (["long"], True)


def test_blank_reason_is_refused(manager, staff):
    assert send_manual_shift(manager, staff, reason="  ").status_code == 422


@pytest.mark.parametrize(("offset_hours", "hours"), [(-1, 2), (7, 2), (2, 1), (-1, 10)])
def test_overlapping_shift_is_refused(manager, staff, offset_hours, hours):
    create_manual_shift(manager, staff, YESTERDAY, 8)

    response = send_manual_shift(manager, staff, YESTERDAY + timedelta(hours=offset_hours), hours)

    assert read_error(response) == (409, "shift_overlap")


@pytest.mark.parametrize("offset_hours", [-8, 8])
def test_adjacent_shift_is_accepted(manager, staff, offset_hours):
    create_manual_shift(manager, staff, YESTERDAY, 8)

    assert send_manual_shift(manager, staff, YESTERDAY + timedelta(hours=offset_hours)).is_success


def test_overlap_with_another_location_is_refused(site, owner, manager, staff):
    create_manual_shift(owner, site.add_sibling().add_member(staff))

    assert read_error(send_manual_shift(manager, staff)) == (409, "shift_overlap")


def test_overlap_with_the_open_shift_is_refused(site, manager, staff, clock):
    clock_in(staff, site)
    clock.advance(hours=3)

    response = send_manual_shift(manager, staff, START_TIME + timedelta(hours=1), 1)

    assert read_error(response) == (409, "shift_overlap")


def test_expired_shift_ends_at_its_limit_for_overlaps(site, manager, staff, clock):
    clock_in(staff, site)
    clock.advance(hours=20)

    assert send_manual_shift(manager, staff, START_TIME + timedelta(hours=17), 2).is_success


def test_voided_shift_and_colleagues_shift_do_not_overlap(site, manager, staff):
    read_json(send_change(manager, create_manual_shift(manager, staff), "void"))
    create_manual_shift(manager, site.add_person())

    assert send_manual_shift(manager, staff).is_success


def test_concurrent_overlapping_shifts_make_one(manager, staff):
    statuses = run_concurrently(lambda _: send_manual_shift(manager, staff).status_code, 8)

    assert sorted(statuses) == [201] + [409] * 7


def test_robot_has_no_shifts(site, manager):
    robot = SimpleNamespace(membership_id=site.add_machine())

    assert read_error(send_manual_shift(manager, robot)) == (422, "shift_member_not_person")


def test_staff_cannot_add_a_shift(staff):
    assert send_manual_shift(staff, staff).status_code == 403


def test_another_business_cannot_add_a_shift(other_site, staff):
    assert send_manual_shift(other_site.owner, staff).status_code == 404
