from datetime import UTC, datetime, timedelta

import pytest

from crewmark.shifts.presence import ShiftCounts, get_shift_counts
from tests.shifts.factories import clock_in, clock_out, create_manual_shift, send_change
from tests.support.cases import load_cases
from tests.support.server import START_TIME, read_json

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}


def send_query(person, site, path, parameters=()):
    return person.get(f"/shifts{path}", params={"locationId": site.location_id, **dict(parameters)})


def list_ids(shifts):
    return [shift["id"] for shift in shifts]


def create_past_shift(editor, person, days_ago, hours=8):
    return create_manual_shift(editor, person, START_TIME - timedelta(days=days_ago), hours)


def test_staff_receive_only_their_own_shifts(site, manager, staff):
    own_shift = create_manual_shift(manager, staff)
    colleague_shift = clock_in(site.add_person(), site)

    page = read_json(send_query(staff, site, "", JANUARY))

    assert list_ids(page["items"]) == [own_shift["id"]]
    assert staff.get(f"/shifts/{colleague_shift['id']}").status_code == 404


@pytest.mark.parametrize("path", ["/attendance", "/review-queue"])
def test_staff_cannot_read_manager_views(site, staff, path):
    assert send_query(staff, site, path).status_code == 403


def test_manager_of_another_location_cannot_read_a_shift(site, staff):
    other_manager = site.add_sibling().add_person(role="manager")

    assert other_manager.get(f"/shifts/{clock_in(staff, site)['id']}").status_code == 404


def test_list_pages_an_inclusive_range_newest_first(site, manager, staff):
    shifts = [create_past_shift(manager, staff, days_ago) for days_ago in range(1, 6)]
    query = {"from": "2027-01-07", "to": "2027-01-09", "limit": 2}

    first_page = read_json(send_query(manager, site, "", query))
    query["cursor"] = first_page["nextCursor"]
    last_page = read_json(send_query(manager, site, "", query))

    assert list_ids(first_page["items"] + last_page["items"]) == list_ids(shifts[1:4])
    assert last_page["nextCursor"] is None


def test_reversed_range_is_refused(site, manager):
    query = {"from": "2027-01-02", "to": "2027-01-01"}

    assert send_query(manager, site, "", query).status_code == 422


def test_attendance_separates_open_and_finished_shifts(site, manager, staff):
    create_manual_shift(manager, staff)
    finished_shift = clock_out(manager, clock_in(manager, site))
    open_shift = clock_in(staff, site)

    attendance = read_json(send_query(manager, site, "/attendance"))

    assert attendance["openShifts"] == [open_shift]
    assert attendance["finishedShifts"] == [finished_shift]


def test_attendance_keeps_a_night_worker_past_the_day_start(site, manager, staff, clock):
    clock.set_now(datetime(2027, 1, 11, 20, tzinfo=UTC))
    shift = clock_in(staff, site)
    clock.advance(hours=7)

    attendance = read_json(send_query(manager, site, "/attendance"))

    assert (attendance["businessDay"], attendance["openShifts"]) == ("2027-01-12", [shift])


def test_attendance_of_a_past_day_omits_todays_open_shifts(site, manager, staff):
    past_shift = create_manual_shift(manager, staff)
    clock_in(staff, site)

    attendance = read_json(send_query(manager, site, "/attendance", {"day": "2027-01-10"}))

    assert (attendance["openShifts"], attendance["finishedShifts"]) == ([], [past_shift])


def test_review_queue_holds_flagged_shifts_of_any_day(site, manager, staff):
    flagged_shifts = [create_past_shift(manager, staff, days_ago, 13) for days_ago in (2, 90)]
    create_past_shift(manager, staff, 1)

    assert read_json(send_query(manager, site, "/review-queue"))["items"] == flagged_shifts
    attendance = read_json(send_query(manager, site, "/attendance"))
    assert (attendance["reviewCount"], attendance["latestReviewShift"]) == (2, flagged_shifts[0])


def test_counts_are_grouped_by_location(server, site, manager, staff):
    kiosk = site.add_sibling()
    create_manual_shift(manager, staff, hours=13)
    clock_in(staff, site)
    clock_in(manager, site)

    counts = server.write(get_shift_counts, [site.location_id, kiosk.location_id])

    assert counts == {site.location_id: ShiftCounts(2, 1), kiosk.location_id: ShiftCounts(0, 0)}


def test_week_totals_separate_review_and_omit_voided_shifts(site, manager, staff):
    for days_ago, hours in ((1, 8), (7, 4.5), (3, 13), (8, 6)):
        create_past_shift(manager, staff, days_ago, hours)
    read_json(send_change(manager, create_past_shift(manager, staff, 5), "void"))
    create_past_shift(manager, site.add_person(), 2)

    week = read_json(send_query(staff, site, "/my-week", {"day": "2027-01-06"}))

    assert (week["firstDay"], len(week["shifts"])) == ("2027-01-04", 4)
    assert (week["countedSeconds"], week["awaitingReviewSeconds"]) == (12.5 * 3600, 13 * 3600)


def test_open_shift_is_in_no_week_total(site, staff, clock):
    clock_in(staff, site)
    clock.advance(hours=3)

    week = read_json(send_query(staff, site, "/my-week"))

    assert (len(week["shifts"]), week["countedSeconds"], week["awaitingReviewSeconds"]) == (1, 0, 0)


@pytest.mark.parametrize(
    "case", load_cases("business-day.json")["shiftHours"], ids=lambda case: case["name"]
)
def test_shared_shift_hours_case(site, clock, case):
    clock.set_now(datetime.fromisoformat(case["clockInAt"]))
    person = site.add_person()
    shift = clock_in(person, site)
    clock.set_now(datetime.fromisoformat(case["clockOutAt"]))
    clock_out(person, shift)

    week = read_json(send_query(person, site, "/my-week", {"day": shift["businessDay"]}))

    assert week["countedSeconds"] == case["expectedHours"] * 3600
