import pytest
from fastapi.testclient import TestClient

from crewmark.application import create_app
from tests.shifts.factories import clock_in, clock_out, get_shift
from tests.support.server import read_json

LIMIT_INSTANT = "2027-01-11T22:00:00Z"


@pytest.fixture
def shift(site, staff):
    return clock_in(staff, site)


def test_shift_stays_open_until_sixteen_hours(server, staff, shift, clock):
    clock.advance(hours=16, seconds=-1)
    server.run_jobs()

    assert get_shift(staff, shift)["status"] == "open"


def test_job_closes_and_flags_the_shift_at_sixteen_hours(server, staff, shift, clock):
    clock.advance(hours=16)
    server.run_jobs()

    stored = get_shift(staff, shift)
    assert (stored["status"], stored["clockOutAt"]) == ("autoClosed", LIMIT_INSTANT)
    assert (stored["flags"], stored["needsReview"]) == (["autoClosed"], True)


def test_start_up_after_downtime_closes_the_shift_at_its_limit(runtime, staff, shift, clock):
    clock.advance(days=3)

    with TestClient(create_app(runtime)) as client:
        staff.client = client
        assert get_shift(staff, shift)["clockOutAt"] == LIMIT_INSTANT


def test_member_and_managers_are_notified_once(server, site, staff, manager, shift, clock):
    colleague = site.add_person()
    clock.advance(hours=17)
    server.run_jobs()
    server.run_jobs()

    def list_notified_shift_ids(person):
        return [item["targetId"] for item in read_json(person.get("/notifications"))["items"]]

    for person in (staff, manager, site.owner):
        assert list_notified_shift_ids(person) == [shift["id"]]
    assert list_notified_shift_ids(colleague) == []


def test_member_can_clock_in_before_the_job_has_run(site, staff, shift, clock):
    clock.advance(hours=16)

    assert clock_in(staff, site)["status"] == "open"
    assert get_shift(staff, shift)["status"] == "autoClosed"


def test_late_clock_out_does_not_extend_the_shift(staff, shift, clock):
    clock.advance(hours=20)

    closed = clock_out(staff, shift)

    assert (closed["status"], closed["clockOutAt"]) == ("autoClosed", LIMIT_INSTANT)


def test_expired_shift_is_not_current_before_the_job_has_run(site, staff, shift, clock):
    clock.advance(hours=16)

    assert read_json(staff.get(f"/shifts/current?locationId={site.location_id}"))["shift"] is None
