import pytest

from crewmark.shifts.closing import close_deactivated_member_shifts
from tests.shifts.factories import build_position, clock_in, clock_out, get_shift, send_clock_out
from tests.support.server import read_error, read_json

POSITION_FIELDS = ("clockOutLat", "clockOutLng", "clockOutAccuracyM", "clockOutDistanceM")


@pytest.fixture
def shift(site, staff, clock):
    shift = clock_in(staff, site)
    clock.advance(hours=8)
    return shift


def send_note(person, shift, text="I left at 15:30"):
    return person.put(f"/shifts/{shift['id']}/note", json={"text": text})


def test_clock_out_on_site_needs_no_review(staff, shift):
    closed = clock_out(staff, shift, distance_m=30)

    assert (closed["status"], closed["clockOutAt"]) == ("closed", "2027-01-11T14:00:00Z")
    assert (closed["needsReview"], closed["flags"]) == (False, [])
    assert closed["clockOutDistanceM"] == pytest.approx(30)


@pytest.mark.parametrize(
    ("position", "expected_flag"),
    [
        (build_position(2000), "offSite"),
        (None, "noPosition"),
        (build_position(mocked=True), "noPosition"),
        (build_position(ageMs=30_001), "noPosition"),
        (build_position(2000, accuracyM=900), "noPosition"),
    ],
)
def test_unconfirmed_clock_out_is_flagged_and_stores_no_position(
    staff, manager, shift, position, expected_flag
):
    read_json(send_clock_out(staff, shift, position))

    stored = get_shift(manager, shift)
    assert (stored["status"], stored["needsReview"]) == ("closed", True)
    assert stored["flags"] == [expected_flag]
    assert [stored[field] for field in POSITION_FIELDS] == [None] * 4


def test_repeated_clock_out_returns_the_first_result(staff, shift, clock):
    closed = clock_out(staff, shift)
    clock.advance(minutes=5)

    assert clock_out(staff, shift, distance_m=2000) == closed


def test_repeated_clock_out_leaves_the_next_shift_open(site, staff, shift):
    clock_out(staff, shift)
    next_shift = clock_in(staff, site)

    clock_out(staff, shift)

    assert get_shift(staff, next_shift)["status"] == "open"


@pytest.mark.parametrize(("extra_seconds", "expected_flags"), [(0, []), (1, ["long"])])
def test_shift_over_twelve_hours_is_flagged(staff, shift, clock, extra_seconds, expected_flags):
    clock.advance(hours=4, seconds=extra_seconds)

    closed = clock_out(staff, shift)

    assert (closed["flags"], closed["needsReview"]) == (expected_flags, bool(expected_flags))


def test_clock_out_never_precedes_clock_in(staff, shift, clock):
    clock.advance(hours=-9)

    assert clock_out(staff, shift)["clockOutAt"] == shift["clockInAt"]


def test_only_the_member_can_use_clock_out(manager, shift):
    assert send_clock_out(manager, shift, None).status_code == 404


def test_deactivation_closes_the_open_shift_with_a_flag(server, staff, manager, shift):
    server.write(close_deactivated_member_shifts, [staff.membership_id])

    stored = get_shift(manager, shift)
    assert stored["clockOutAt"] == "2027-01-11T14:00:00Z"
    assert (stored["flags"], stored["needsReview"]) == (["memberDeactivated"], True)


def test_manager_sees_the_note_on_a_flagged_shift(staff, manager, shift):
    clock_out(staff, shift, distance_m=2000)

    read_json(send_note(staff, shift, "  I left at 15:30 "))

    assert get_shift(manager, shift)["memberNote"] == "I left at 15:30"


def test_unflagged_shift_takes_no_note(staff, shift):
    clock_out(staff, shift)

    assert read_error(send_note(staff, shift)) == (409, "shift_not_flagged")


def test_manager_cannot_write_the_members_note(staff, manager, shift):
    clock_out(staff, shift, distance_m=2000)

    assert send_note(manager, shift).status_code == 404
