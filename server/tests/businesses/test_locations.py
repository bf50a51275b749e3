import pytest

from crewmark.businesses import service
from crewmark.orm import generate_id
from dev.factories import PIN_LNG
from tests.members.factories import get_roles_by_location_id, patch_member
from tests.support.server import read_error, read_json
from tests.tasks.factories import create_task


def post_location(person, site, **fields):
    body = {
        "id": generate_id(),
        "businessId": site.business_id,
        "name": "Airport stand",
        "timezone": "Europe/Vilnius",
        "language": "lt",
    }
    return person.post("/locations", json=body | fields)


def test_new_business_is_free_and_owned_by_its_creator(server):
    person = server.create_person()
    body = {
        "id": generate_id(),
        "name": "Linden Coffee",
        "locationName": "Old Town café",
        "timezone": "Europe/Vilnius",
        "language": "en",
    }

    business = read_json(person.post("/businesses", json=body))

    assert read_json(person.post("/businesses", json=body)) == business
    assert (business["plan"], business["staffLimit"], business["moduleLimit"]) == ("free", 10, 1)
    assert get_roles_by_location_id(person) == {business["locations"][0]["id"]: "owner"}


def test_owner_renames_the_business(site, owner):
    business = read_json(owner.patch(f"/businesses/{site.business_id}", json={"name": " Linden "}))

    assert (business["name"], len(business["enabledModules"])) == ("Linden", 3)


def test_only_the_owners_join_a_new_location(site, owner, manager):
    second_owner = site.add_person(role="owner")

    location_id = read_json(post_location(owner, site))["id"]

    assert get_roles_by_location_id(owner)[location_id] == "owner"
    assert get_roles_by_location_id(second_owner)[location_id] == "owner"
    assert location_id not in get_roles_by_location_id(manager)


def test_repeated_request_creates_one_location(site, owner):
    location_id = generate_id()

    for _ in range(2):
        read_json(post_location(owner, site, id=location_id))

    assert get_roles_by_location_id(owner).keys() == {site.location_id, location_id}


def test_only_an_owner_of_the_business_adds_locations(site, other_site, manager):
    assert read_error(post_location(manager, site)) == (403, "forbidden")
    assert read_error(post_location(other_site.owner, site)) == (404, "not_found")


def test_locations_are_limited(site, owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_LOCATION_COUNT", 1)

    assert read_error(post_location(owner, site)) == (422, "too_many_locations")


def test_owner_moves_the_geofence(site, owner):
    fields = {"lat": 0, "lng": -3.5, "radiusM": 25, "dayStartHour": 0}

    location = read_json(owner.patch(f"/locations/{site.location_id}", json=fields))

    assert location.items() >= fields.items()


@pytest.mark.parametrize(
    "fields",
    [{"radiusM": 24}, {"radiusM": 1001}, {"dayStartHour": 24}, {"timezone": "Mars"}],
)
def test_invalid_location_settings_are_refused(site, owner, fields):
    response = owner.patch(f"/locations/{site.location_id}", json=fields)

    assert read_error(response) == (422, "validation_failed")


def test_new_time_zone_moves_the_due_time_of_future_tasks(site, owner):
    task_id = create_task(site, startDate="2027-01-12", dueTime="15:00")

    read_json(owner.patch(f"/locations/{site.location_id}", json={"timezone": "Europe/London"}))

    assert read_json(owner.get(f"/tasks/{task_id}"))["dueAt"] == "2027-01-12T15:00:00Z"


def test_one_coordinate_moves_an_existing_pin(site, owner):
    location = read_json(owner.patch(f"/locations/{site.location_id}", json={"lat": 54.7}))
    assert (location["lat"], location["lng"]) == (54.7, PIN_LNG)


def test_a_former_owner_cannot_read_the_business_by_repeating_its_creation(site, owner):
    successor = site.add_person(role="owner")
    read_json(patch_member(successor, owner, active=False))
    body = {"name": "Any", "locationName": "Any", "timezone": "UTC", "language": "en"}
    response = owner.post("/businesses", json={"id": site.business_id, **body})
    assert read_error(response) == (404, "not_found")


def test_the_first_pin_needs_both_coordinates(site, owner):
    location = read_json(post_location(owner, site))
    response = owner.patch(f"/locations/{location['id']}", json={"lat": 54.7})
    assert read_error(response) == (422, "validation_failed")
