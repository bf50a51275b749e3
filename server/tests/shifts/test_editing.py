from datetime import timedelta

import pytest

from crewmark.orm import generate_id
from crewmark.shifts import editing
from tests.shifts.factories import (
    clock_in,
    clock_out,
    create_manual_shift,
    get_shift,
    send_change,
    send_correction,
    send_manual_shift,
)
from tests.support.server import START_TIME, read_error, read_json


def get_instant(hours):
    return START_TIME + timedelta(hours=hours)


def send_approval(person, shift):
    return person.post(f"/shifts/{shift['id']}/approve")


@pytest.fixture
def open_shift(site, staff, clock):
    shift = clock_in(staff, site)
    clock.advance(hours=4)
    return shift


@pytest.fixture
def auto_closed_shift(server, open_shift, clock):
    clock.advance(hours=20)
    server.run_jobs()
    return open_shift


def test_correction_settles_the_review(manager, auto_closed_shift):
    shift = read_json(send_correction(manager, auto_closed_shift, clockOutAt=get_instant(8)))

    assert shift["clockOutAt"] == "2027-01-11T14:00:00Z"
    assert (shift["corrected"], shift["needsReview"]) == (True, False)
    assert shift["flags"] == ["autoClosed"]


def test_member_sees_every_earlier_value_and_editor(owner, manager, staff, auto_closed_shift):
    read_json(send_correction(manager, auto_closed_shift, clockOutAt=get_instant(8)))
    read_json(send_correction(owner, auto_closed_shift, clockOutAt=get_instant(9)))

    events = get_shift(staff, auto_closed_shift)["events"]

    assert [(e["editorName"], e["previousClockOutAt"], e["clockOutAt"]) for e in events] == [
        (manager.name, "2027-01-11T22:00:00Z", "2027-01-11T14:00:00Z"),
        (owner.name, "2027-01-11T14:00:00Z", "2027-01-11T15:00:00Z"),
    ]


def test_correction_to_over_twelve_hours_stays_flagged(manager, auto_closed_shift):
    shift = read_json(send_correction(manager, auto_closed_shift, clockOutAt=get_instant(13)))

    assert shift["needsReview"]


def test_corrected_clock_in_moves_the_business_day_and_keeps_the_shift_open(manager, open_shift):
    shift = read_json(send_correction(manager, open_shift, clockInAt=get_instant(-5)))

    assert (shift["businessDay"], shift["status"]) == ("2027-01-10", "open")


def test_new_day_start_and_pin_rewrite_no_shift(site, owner, staff, open_shift):
    closed = clock_out(staff, open_shift)
    settings = {"dayStartHour": 10, "lat": 10, "lng": 10}
    read_json(owner.patch(f"/locations/{site.location_id}", json=settings))

    shift = read_json(send_correction(owner, open_shift, clockOutAt=get_instant(3)))

    for field in ("businessDay", "clockInDistanceM", "clockOutDistanceM"):
        assert shift[field] == closed[field]


@pytest.mark.parametrize(
    ("times", "expected_error"),
    [
        ({"clockInAt": get_instant(5)}, (422, "shift_in_future")),
        ({"clockOutAt": get_instant(-1)}, (422, "shift_reversed")),
        ({"clockInAt": get_instant(-21)}, (422, "shift_too_long")),
        ({"clockInAt": get_instant(-17)}, (409, "shift_overlap")),
        ({"clockInAt": START_TIME}, (422, "shift_unchanged")),
    ],
)
def test_invalid_correction_changes_nothing(manager, staff, open_shift, times, expected_error):
    create_manual_shift(manager, staff)
    expected_shift = get_shift(manager, open_shift)

    assert read_error(send_correction(manager, open_shift, **times)) == expected_error
    assert get_shift(manager, open_shift) == expected_shift


def test_corrections_are_limited(manager, open_shift, monkeypatch):
    monkeypatch.setattr(editing, "MAX_EVENT_COUNT", 1)
    read_json(send_correction(manager, open_shift, clockInAt=get_instant(1)))

    response = send_correction(manager, open_shift, clockInAt=get_instant(2))

    assert read_error(response) == (422, "shift_change_limit_reached")


def test_manager_clocks_a_member_out_once(manager, staff, open_shift, clock):
    change_id = generate_id()
    read_json(send_change(manager, open_shift, "clock-out", id=change_id))
    clock.advance(minutes=1)

    read_json(send_change(manager, open_shift, "clock-out", id=change_id))

    shift = get_shift(staff, open_shift)
    assert (shift["clockOutAt"], shift["corrected"]) == ("2027-01-11T10:00:00Z", True)
    assert [event["kind"] for event in shift["events"]] == ["clockedOut"]


def test_manager_clock_out_does_not_replace_the_members_own(manager, staff, open_shift):
    clock_out(staff, open_shift)

    response = send_change(manager, open_shift, "clock-out")

    assert read_error(response) == (409, "shift_already_closed")


def test_voiding_an_open_shift_allows_a_new_clock_in(site, manager, staff, open_shift):
    assert read_json(send_change(manager, open_shift, "void"))["voided"]
    assert clock_in(staff, site)["status"] == "open"


def test_voided_shift_leaves_review_and_cannot_be_corrected(manager, auto_closed_shift):
    assert not read_json(send_change(manager, auto_closed_shift, "void"))["needsReview"]

    response = send_correction(manager, auto_closed_shift, clockOutAt=get_instant(8))

    assert read_error(response) == (409, "shift_voided")


def test_approval_is_recorded_once(manager, auto_closed_shift):
    read_json(send_approval(manager, auto_closed_shift))
    read_json(send_approval(manager, auto_closed_shift))

    shift = get_shift(manager, auto_closed_shift)
    assert not shift["needsReview"]
    assert [event["kind"] for event in shift["events"]] == ["approved"]


def test_approval_of_times_that_have_changed_is_refused(owner, manager):
    seen_shift = create_manual_shift(manager, manager)
    latest_shift = read_json(send_correction(manager, seen_shift, clockOutAt=get_instant(-13)))
    path = f"/shifts/{seen_shift['id']}/approve"

    assert read_error(owner.post(path, json=seen_shift)) == (409, "shift_changed")
    assert not read_json(owner.post(path, json=latest_shift))["needsReview"]


def test_staff_cannot_change_their_own_shift(staff, auto_closed_shift):
    responses = [
        send_correction(staff, auto_closed_shift, clockOutAt=get_instant(8)),
        send_change(staff, auto_closed_shift, "void"),
        send_change(staff, auto_closed_shift, "clock-out"),
        send_approval(staff, auto_closed_shift),
    ]

    assert [response.status_code for response in responses] == [403] * 4


def test_managers_own_change_waits_for_another_manager(site, manager):
    shift = create_manual_shift(manager, manager)
    assert (shift["flags"], shift["needsReview"]) == (["selfEdited"], True)
    assert not get_shift(manager, shift)["canApprove"]

    assert read_error(send_approval(manager, shift)) == (403, "shift_self_approval")
    assert not read_json(send_approval(site.add_person(role="manager"), shift))["needsReview"]


def test_managers_own_correction_flags_an_approved_shift_again(owner, manager):
    shift = create_manual_shift(manager, manager)
    read_json(send_approval(owner, shift))

    assert read_json(send_correction(manager, shift, clockOutAt=get_instant(-15)))["needsReview"]


def test_managers_own_correction_stays_flagged_after_any_clock_out(site, owner, manager, clock):
    shift = clock_in(manager, site)
    clock.advance(hours=1)
    read_json(send_correction(manager, shift, clockInAt=get_instant(-2)))

    assert read_json(send_change(owner, shift, "clock-out"))["needsReview"]


def test_owners_own_change_needs_no_approval(owner):
    assert not create_manual_shift(owner, owner)["needsReview"]


def test_a_manager_who_rejoined_cannot_approve_their_earlier_shift(site, manager):
    shift = create_manual_shift(manager, manager)
    assert site.owner.delete(f"/members/{manager.membership_id}").status_code == 204
    response = send_approval(site.add_member(manager, role="manager"), shift)
    assert read_error(response) == (403, "shift_self_approval")


def test_a_deleted_members_shift_cannot_overlap_theirs_at_another_location(site, staff):
    create_manual_shift(site.owner, site.add_sibling().add_member(staff))
    assert site.owner.delete(f"/members/{staff.membership_id}").status_code == 204
    assert read_error(send_manual_shift(site.owner, staff)) == (409, "shift_overlap")
