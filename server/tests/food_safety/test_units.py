from tests.food_safety.factories import add_fridge, log_reading, send_mistake, set_modules
from tests.support.server import read_error, read_json


def request_units(person, site):
    return person.get("/temperature-units", params={"locationId": site.location_id})


def get_trends(person, site):
    units = read_json(request_units(person, site))["items"]
    return {unit["name"]: [log["valueC"] for log in unit["recentLogs"]] for unit in units}


def test_units_are_the_locations_active_equipment_with_limits(site, staff, owner, fridge):
    site.add_machine("Oven", "equipment")
    add_fridge(site.add_sibling(), "Kiosk fridge")
    owner.patch(f"/members/{add_fridge(site, 'Old fridge')}", json={"active": False})
    assert get_trends(staff, site) == {"Milk fridge": []}


def test_each_unit_has_its_seven_newest_readings(site, staff, fridge, clock):
    log_reading(staff, add_fridge(site, "Freezer", (-25, -18)), -20)
    for value_c in range(9):
        clock.advance(minutes=1)
        log_reading(staff, fridge, value_c)
    assert get_trends(staff, site) == {"Milk fridge": [8, 7, 6, 5, 4, 3, 2], "Freezer": [-20]}


def test_a_late_arrival_does_not_become_the_last_reading(site, staff, fridge):
    log_reading(staff, fridge, 3)
    log_reading(staff, fridge, 8, occurredAt="2027-01-10T12:00:00Z")
    assert get_trends(staff, site) == {"Milk fridge": [3, 8]}


def test_a_mistake_is_left_out_of_the_trend(site, manager, fridge):
    log_reading(manager, fridge, 3)
    send_mistake(manager, log_reading(manager, fridge, 32))
    assert get_trends(manager, site) == {"Milk fridge": [3]}


def test_units_are_hidden_while_the_module_is_off(site, staff):
    set_modules(site, [])
    assert read_error(request_units(staff, site)) == (403, "module_disabled")
