from sqlalchemy import event

from crewmark.orm import generate_id
from tests.shifts.factories import clock_in, create_manual_shift
from tests.support.server import read_error, read_json
from tests.tasks.factories import complete_task, create_task


def get_overview(site):
    items = read_json(site.owner.get(f"/businesses/{site.business_id}/overview"))["items"]
    return {item["locationId"]: item for item in items}


def test_overview_reports_each_location_separately(site, owner, staff, clock):
    sibling = site.add_sibling()
    clock_in(staff, site)
    create_manual_shift(owner, staff, hours=13)
    read_json(complete_task(staff, create_task(site, dueTime="08:30")))
    create_task(site, dueTime="08:30")
    create_task(site, dueTime="15:00")
    fridge_id = site.add_machine(kind="equipment", limits_c=(0, 5))
    reading = {"id": generate_id(), "equipmentId": fridge_id, "valueC": 8}
    read_json(staff.post("/temp-logs", json=reading))
    question = {"id": generate_id(), "locationId": site.location_id, "text": "Where do I park?"}
    read_json(staff.post("/questions", json=question))
    clock.advance(hours=1)

    overview = get_overview(site)

    assert overview[site.location_id] == {
        "locationId": site.location_id,
        "name": "Old Town café",
        "businessDay": "2027-01-11",
        "onShiftNames": [staff.name],
        "taskCount": 3,
        "doneTaskCount": 1,
        "overdueTaskCount": 1,
        "reviewShiftCount": 1,
        "temperatureFailCount": 1,
        "openQuestionCount": 1,
    }
    sibling_values = overview[sibling.location_id].items()
    assert {field for field, value in sibling_values if value} == {
        "locationId",
        "name",
        "businessDay",
    }


def test_each_location_is_on_its_own_business_day(site, owner):
    sibling = site.add_sibling()
    body = {"timezone": "America/New_York"}
    read_json(owner.patch(f"/locations/{sibling.location_id}", json=body))
    for location in (site, sibling):
        create_task(location, assigneeId=location.owner.membership_id, startDate="2027-01-11")

    overview = get_overview(site)

    assert {id_: (item["businessDay"], item["taskCount"]) for id_, item in overview.items()} == {
        site.location_id: ("2027-01-11", 1),
        sibling.location_id: ("2027-01-10", 0),
    }


def test_query_count_is_independent_of_the_number_of_locations(server, site):
    statements = []
    engine = server.runtime.database.read_engine
    event.listen(
        engine, "before_cursor_execute", lambda *arguments: statements.append(arguments[2])
    )
    get_overview(site)
    query_count = len(statements)
    for index in range(5):
        site.add_sibling(f"Kiosk {index}")
    statements.clear()

    assert len(get_overview(site)) == 6
    assert len(statements) == query_count


def test_overview_is_for_owners(site, manager):
    response = manager.get(f"/businesses/{site.business_id}/overview")

    assert read_error(response) == (403, "forbidden")
