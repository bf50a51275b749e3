from tests.members.factories import get_members_by_id, get_roles_by_location_id, patch_member
from tests.shifts.factories import clock_in
from tests.support.server import read_error, read_json


def list_on_shift_ids(person, site):
    return [id_ for id_, member in get_members_by_id(person, site).items() if member["onShift"]]


def add_to_location(person, member, site):
    body = {"locationId": site.location_id}
    return person.post(f"/members/{member.membership_id}/locations", json=body)


def test_list_holds_the_people_and_machines_of_one_location(site, owner, staff):
    robot_id = site.add_machine()
    site.add_sibling().add_person()

    expected = {owner.membership_id, staff.membership_id, robot_id}
    assert get_members_by_id(owner, site).keys() == expected


def test_only_managers_see_who_else_is_on_shift(site, manager, staff):
    clock_in(staff, site)

    assert list_on_shift_ids(manager, site) == [staff.membership_id]
    assert list_on_shift_ids(site.add_person(), site) == []


def test_only_managers_see_deactivated_members(site, manager, staff):
    former = site.add_person()
    read_json(patch_member(manager, former, active=False))

    assert former.membership_id in get_members_by_id(manager, site)
    assert former.membership_id not in get_members_by_id(staff, site)


def test_staff_cannot_read_a_members_detail(manager, staff):
    assert read_error(staff.get(f"/members/{manager.membership_id}")) == (403, "forbidden")


def test_detail_names_only_the_locations_that_the_caller_manages(site, owner, manager, staff):
    sibling = site.add_sibling()
    sibling.add_member(staff)
    path = f"/members/{staff.membership_id}"

    assert read_json(manager.get(path))["activeLocationIds"] == [site.location_id]
    assert len(read_json(owner.get(path))["activeLocationIds"]) == 2


def test_person_added_to_another_location_keeps_their_role_and_tags(site, owner, staff):
    sibling = site.add_sibling()

    member = read_json(add_to_location(owner, staff, sibling))

    assert read_json(add_to_location(owner, staff, sibling)) == member
    assert member["roleTags"] == ["Barista"]
    assert get_roles_by_location_id(staff)[sibling.location_id] == "staff"


def test_manager_adds_staff_only_between_their_own_locations(site, manager, staff):
    sibling = site.add_sibling()
    assert read_error(add_to_location(manager, staff, sibling)) == (404, "not_found")

    sibling.add_member(manager, role="manager")

    assert add_to_location(manager, staff, sibling).is_success


def test_person_cannot_be_added_to_another_business(other_site, owner, staff):
    other_site.add_member(owner, role="owner")

    assert read_error(add_to_location(owner, staff, other_site)) == (404, "not_found")


def test_deactivated_person_cannot_be_added_to_another_location(site, owner, staff):
    read_json(patch_member(owner, staff, active=False))

    response = add_to_location(owner, staff, site.add_sibling())

    assert read_error(response) == (409, "member_inactive")
