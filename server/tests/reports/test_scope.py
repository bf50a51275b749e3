import pytest

from tests.reports.factories import read_csv, request_report
from tests.support.server import read_error


@pytest.mark.parametrize(
    ("first_day", "expected_code"),
    [("2026-01-10", "report_range_too_long"), ("2027-01-12", "report_range_reversed")],
)
def test_an_invalid_range_is_refused(site, manager, first_day, expected_code):
    response = request_report(manager, site, file_format="csv", **{"from": first_day})
    assert read_error(response) == (422, expected_code)


def test_366_days_are_accepted(site, manager):
    assert read_csv(request_report(manager, site, "tasks", "csv", **{"from": "2026-01-11"})) == []


@pytest.mark.parametrize("name", ["hours", "tasks", "compliance"])
def test_only_the_locations_managers_get_a_report(site, other_site, staff, name):
    assert request_report(staff, site, name, "csv").status_code == 403
    assert request_report(other_site.owner, site, name, "csv").status_code == 404


def test_only_an_owner_gets_all_locations(site, manager):
    assert request_report(manager, site, allLocations=True).status_code == 403
