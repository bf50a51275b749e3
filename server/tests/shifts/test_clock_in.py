import json
from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError

from crewmark.businesses.models import Location
from crewmark.orm import generate_id
from crewmark.shifts.models import Shift, ShiftStatus
from tests.shifts.factories import build_position, clock_in, clock_out, send_clock_in
from tests.support.server import read_error, read_json, run_concurrently


def count_shifts(server):
    return server.write(lambda context: context.session.scalar(select(func.count(Shift.id))))


def get_current_shift(person, site):
    return read_json(person.get(f"/shifts/current?locationId={site.location_id}"))["shift"]


def test_clock_in_opens_a_shift_at_server_time(site, staff):
    shift = clock_in(staff, site)

    assert (shift["status"], shift["clockInAt"]) == ("open", "2027-01-11T06:00:00Z")
    assert (shift["clockInDistanceM"], shift["clockInAccuracyM"]) == (pytest.approx(60), 10)
    assert get_current_shift(staff, site) == shift


def test_clock_in_after_midnight_belongs_to_the_previous_business_day(site, staff, clock):
    clock.set_now(datetime(2027, 1, 11, 23, 30, tzinfo=UTC))

    assert clock_in(staff, site)["businessDay"] == "2027-01-11"


def test_clock_in_outside_the_geofence_reports_the_distance(server, site, staff):
    response = send_clock_in(staff, site, build_position(400))

    assert read_error(response) == (422, "outside_geofence")
    assert response.json()["details"]["distanceM"] == pytest.approx(400)
    assert count_shifts(server) == 0


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"mocked": True, "ageMs": 30_001, "accuracyM": 101}, "position_mocked"),
        ({"ageMs": 30_001, "accuracyM": 101}, "position_stale"),
        ({"ageMs": 30_000, "accuracyM": 101}, "position_imprecise"),
        ({"accuracyM": None}, "position_imprecise"),
    ],
)
def test_refusals_apply_in_order(site, staff, overrides, expected_code):
    response = send_clock_in(staff, site, build_position(400, **overrides))

    assert read_error(response) == (422, expected_code)


def test_missing_pin_is_the_first_refusal(server, site, staff):
    statement = update(Location).values(lat=None, lng=None)
    server.write(lambda context: context.session.execute(statement))

    response = send_clock_in(staff, site, build_position(mocked=True))

    assert read_error(response) == (422, "geofence_not_set")


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": 90.1},
        {"lng": -180.1},
        {"lat": float("nan")},
        {"lng": float("inf")},
        {"accuracyM": float("nan")},
        {"ageMs": -1},
    ],
)
def test_invalid_position_is_refused(server, site, staff, overrides):
    position = build_position(**overrides)
    body = {"id": generate_id(), "locationId": site.location_id, "position": position}

    response = staff.post(
        "/shifts/clock-in", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert count_shifts(server) == 0


def test_retry_returns_the_same_shift_even_with_a_stale_position(site, staff):
    shift = clock_in(staff, site)

    retry = send_clock_in(staff, site, build_position(ageMs=45_000), shift["id"])

    assert read_json(retry) == shift


def test_another_member_cannot_reuse_a_shift_id(site, staff, manager):
    shift = clock_in(staff, site)

    assert read_error(send_clock_in(manager, site, shift_id=shift["id"])) == (409, "id_conflict")


def test_open_shift_blocks_clock_in_at_another_location(site, staff):
    kiosk = site.add_sibling()
    kiosk.add_member(staff)
    shift = clock_in(staff, site)

    response = send_clock_in(staff, kiosk)

    assert read_error(response) == (409, "shift_already_open")
    assert response.json()["details"] == {"shiftId": shift["id"], "locationId": site.location_id}
    assert get_current_shift(staff, kiosk) == shift


def test_open_shift_does_not_block_clock_in_at_another_business(site, other_site, staff):
    other_site.add_member(staff)
    clock_in(staff, site)

    assert clock_in(staff, other_site)["status"] == "open"


def test_twenty_concurrent_clock_ins_make_one_shift(server, site, staff):
    statuses = run_concurrently(lambda _: send_clock_in(staff, site).status_code, 20)

    assert sorted(statuses) == [201] + [409] * 19
    assert count_shifts(server) == 1


def test_database_refuses_a_second_open_shift(server, site, staff):
    clock_out(staff, clock_in(staff, site))
    clock_in(staff, site)
    statement = update(Shift).values(status=ShiftStatus.OPEN)

    with pytest.raises(IntegrityError):
        server.write(lambda context: context.session.execute(statement))


def test_clock_in_at_another_business_is_not_found(other_site, staff):
    assert send_clock_in(staff, other_site).status_code == 404
