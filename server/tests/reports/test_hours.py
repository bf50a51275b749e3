from datetime import datetime

import pytest

from tests.reports.factories import add_shift, read_csv, read_pdf_pages, request_report
from tests.shifts.factories import clock_in, clock_out, send_change, send_correction
from tests.support.server import read_error, read_json

HOUR = 3600


@pytest.fixture
def shift_of_each_status(site, staff, manager):
    add_shift(site, staff, "2027-01-04 08:00", 7.5)
    add_shift(site, staff, "2027-01-05 06:00", 16)
    read_json(send_change(manager, add_shift(site, staff, "2027-01-07 08:00"), "void"))
    clock_in(staff, site)


def test_the_csv_has_one_row_a_shift_in_local_time(site, staff, manager, clock):
    shift = clock_in(staff, site)
    clock.advance(hours=7.5)
    clock_out(staff, shift)
    response = request_report(manager, site, file_format="csv")
    assert response.content.decode().splitlines() == [
        "\ufeffMember,Business day,Clock-in,Clock-out,Hours,Hours awaiting review,Status,"
        "Manual,Corrected,Seconds,Person ID,Location,Time zone",
        "Rūta Kazlauskaitė,2027-01-11,2027-01-11 08:00,2027-01-11 15:30,7.50,0.00,Counted,"
        f",,27000,{staff.user_id},Old Town café,Europe/Vilnius",
    ]
    assert response.headers["Content-Disposition"] == (
        'attachment; filename="hours-report-old-town-cafe-2027-01-04-2027-01-11.csv"'
    )


def test_a_lithuanian_user_gets_semicolons_and_decimal_commas(site, staff):
    add_shift(site, staff, "2027-01-04 08:00", 7.5)
    manager = site.add_person("Lina", role="manager", locale="lt")
    [row] = read_csv(request_report(manager, site, file_format="csv"), delimiter=";")
    assert (row["Darbuotojas"], row["Valandos"]) == (staff.name, "7,50")


@pytest.mark.usefixtures("shift_of_each_status")
def test_only_counted_shifts_fill_the_hours_column(site, manager):
    rows = read_csv(request_report(manager, site, file_format="csv"))
    assert [(row["Status"], row["Hours"], row["Hours awaiting review"]) for row in rows] == [
        ("Counted", "7.50", "0.00"),
        ("Awaiting review", "0.00", "16.00"),
        ("Voided", "0.00", "0.00"),
        ("Open", "0.00", "0.00"),
    ]


@pytest.mark.usefixtures("shift_of_each_status")
def test_hours_awaiting_review_are_totaled_separately(site, manager):
    assert read_json(request_report(manager, site))["totals"] == {
        "countedSeconds": 7.5 * HOUR,
        "countedShiftCount": 1,
        "reviewSeconds": 16 * HOUR,
        "reviewShiftCount": 1,
        "openShiftCount": 1,
    }


def test_manual_and_corrected_shifts_are_marked(site, staff, manager):
    shift = add_shift(site, staff, "2027-01-04 08:00")
    clock_out_at = datetime.fromisoformat("2027-01-04 12:00+02:00")
    read_json(send_correction(manager, shift, clockOutAt=clock_out_at))
    [row] = read_csv(request_report(manager, site, file_format="csv"))
    assert (row["Hours"], row["Manual"], row["Corrected"]) == ("4.00", "Yes", "Yes")


def test_a_shift_belongs_whole_to_its_clock_in_business_day(site, staff, manager):
    add_shift(site, staff, "2027-01-04 02:00", 5)
    add_shift(site, staff, "2027-01-05 02:00", 6)
    report = read_json(request_report(manager, site, to="2027-01-04"))
    assert report["totals"]["countedSeconds"] == 6 * HOUR


def test_the_pdf_sums_before_rounding(site, staff, manager):
    for day in (4, 5, 6):
        add_shift(site, staff, f"2027-01-0{day} 08:00", 1 / 3)
    [page] = read_pdf_pages(request_report(manager, site, file_format="pdf").content)
    assert page.count("0.33") == 3
    assert "Total 3 1.00" in page


def test_a_member_filter_returns_that_members_shifts(site, staff, manager):
    shift = add_shift(site, staff, "2027-01-04 08:00")
    add_shift(site, manager, "2027-01-04 08:00")
    report = read_json(request_report(manager, site, membershipId=staff.membership_id))
    assert [member["displayName"] for member in report["members"]] == [staff.name]
    assert [item["id"] for item in report["shifts"]] == [shift["id"]]


@pytest.mark.parametrize(("all_locations", "expected_hours"), [(False, 8), (True, 11)])
def test_all_locations_adds_up_one_persons_memberships(
    site, other_site, staff, owner, all_locations, expected_hours
):
    sibling = site.add_sibling()
    add_shift(site, staff, "2027-01-04 08:00", 8)
    add_shift(sibling, sibling.add_member(staff), "2027-01-05 08:00", 3)
    add_shift(other_site, other_site.add_member(staff), "2027-01-06 08:00", 5)
    params = {"allLocations": all_locations, "membershipId": staff.membership_id}
    [member] = read_json(request_report(owner, site, **params))["members"]
    assert member["countedSeconds"] == expected_hours * HOUR


def test_namesakes_have_separate_totals(site, manager):
    for _ in range(2):
        add_shift(site, site.add_person("Jonas"), "2027-01-04 08:00")
    assert len(read_json(request_report(manager, site))["members"]) == 2


def test_a_member_of_another_location_is_not_found(site, manager):
    outsider = site.add_sibling().add_person()
    response = request_report(manager, site, membershipId=outsider.membership_id)
    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("is_filtered", [False, True])
def test_a_deleted_accounts_hours_at_two_locations_stay_one_total(site, staff, is_filtered):
    sibling = site.add_sibling()
    add_shift(site, staff, "2027-01-04 08:00")
    add_shift(sibling, sibling.add_member(staff), "2027-01-05 08:00")
    assert staff.delete("/me").status_code == 204
    member_filter = {"membershipId": staff.membership_id} if is_filtered else {}
    report = read_json(request_report(site.owner, site, allLocations=True, **member_filter))
    assert [member["countedSeconds"] for member in report["members"]] == [16 * HOUR]


def test_the_csv_tells_two_people_of_the_same_name_apart(site, staff):
    people = [staff, site.add_person(staff.name)]
    for person in people:
        add_shift(site, person, "2027-01-04 08:00")
    rows = read_csv(request_report(site.owner, site, file_format="csv"))
    assert {row["Person ID"] for row in rows} == {person.user_id for person in people}
