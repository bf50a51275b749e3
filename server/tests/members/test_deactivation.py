import pytest

from tests.members.factories import (
    accept_invite,
    create_invite,
    get_members_by_id,
    get_roles_by_location_id,
    list_invites,
    patch_member,
)
from tests.shifts.factories import clock_in, get_shift
from tests.support.server import read_error, read_json
from tests.tasks.factories import DAILY, create_template


def delete_member(person, member):
    return person.delete(f"/members/{member.membership_id}")


def test_deactivation_ends_access_on_the_next_request(site, manager, staff):
    read_json(patch_member(manager, staff, active=False))

    response = staff.get("/members", params={"locationId": site.location_id})

    assert read_error(response) == (404, "not_found")


def test_reactivation_restores_access(site, manager, staff):
    read_json(patch_member(manager, staff, active=False))

    read_json(patch_member(manager, staff, active=True))

    assert get_roles_by_location_id(staff) == {site.location_id: "staff"}


@pytest.mark.parametrize(
    "remove_member",
    [
        lambda manager, staff: patch_member(manager, staff, active=False),
        delete_member,
        lambda _, staff: staff.delete("/me"),
    ],
    ids=["deactivation", "deletion", "account deletion"],
)
def test_open_shift_is_closed_flagged_and_keeps_the_name(site, manager, staff, remove_member):
    shift = clock_in(staff, site)

    assert remove_member(manager, staff).is_success

    shift = get_shift(manager, shift)
    assert (shift["status"], shift["needsReview"]) == ("closed", True)
    assert shift["memberName"] == staff.name


def test_deactivated_member_gets_no_notifications(site, manager, staff, push_sender):
    colleague = site.add_person(role_tags=["Barista"])
    read_json(patch_member(manager, staff, active=False))

    create_template(site, assigneeRoleTag="Barista")

    assert [push.user_id for push in push_sender.sent] == [colleague.user_id]


def test_deactivation_revokes_the_invites_that_the_member_sent(site, owner, manager):
    create_invite(manager, site)
    owner_invite = create_invite(owner, site)

    read_json(patch_member(owner, manager, active=False))

    assert list_invites(owner, site) == [owner_invite]


def test_deactivation_revokes_the_invites_sent_to_the_member(site, owner, staff):
    sibling = site.add_sibling()
    code = create_invite(owner, sibling, email=staff.email)["code"]

    read_json(patch_member(owner, staff, active=False, allLocations=True))

    assert read_error(accept_invite(staff, code)) == (409, "invite_revoked")


def test_detail_lists_the_tasks_that_need_a_new_assignee(site, manager):
    baker = site.add_person(role_tags=["Baker", "Barista"])
    site.add_person(role_tags=["Barista"])
    create_template(site, title="Bake", assigneeRoleTag="baker", recurrence=DAILY)
    create_template(site, title="Order flour", assigneeId=baker.membership_id)
    create_template(site, title="Still covered", assigneeRoleTag="Barista")

    read_json(patch_member(manager, baker, active=False))

    detail = read_json(manager.get(f"/members/{baker.membership_id}"))
    assert [task["title"] for task in detail["unassignedTasks"]] == ["Bake", "Order flour"]


def test_deactivation_affects_one_location_by_default(site, manager, staff):
    sibling = site.add_sibling()
    sibling.add_member(staff)

    read_json(patch_member(manager, staff, active=False))

    assert get_roles_by_location_id(staff) == {sibling.location_id: "staff"}


def test_owner_deactivates_at_all_locations_of_their_business(site, other_site, owner, staff):
    site.add_sibling().add_member(staff)
    other_site.add_member(staff)

    read_json(patch_member(owner, staff, active=False, allLocations=True))

    assert get_roles_by_location_id(staff) == {other_site.location_id: "staff"}


def test_manager_cannot_deactivate_at_all_locations(manager, staff):
    response = patch_member(manager, staff, active=False, allLocations=True)

    assert read_error(response) == (403, "forbidden")


def test_owner_is_deactivated_and_reactivated_at_every_location(site, owner, manager):
    site.add_sibling()
    read_json(patch_member(owner, manager, role="owner"))

    read_json(patch_member(owner, manager, active=False))
    assert get_roles_by_location_id(manager) == {}
    site.add_sibling("Airport stand")
    read_json(patch_member(owner, manager, active=True))

    assert list(get_roles_by_location_id(manager).values()) == ["owner"] * 3


def test_deleted_member_leaves_the_list_for_good(site, manager, staff):
    assert delete_member(manager, staff).status_code == 204

    assert staff.membership_id not in get_members_by_id(manager, site)
    assert get_roles_by_location_id(staff) == {}
    assert read_error(patch_member(manager, staff, active=True)) == (404, "not_found")


def test_deleted_member_can_join_as_a_new_member(site, manager, staff):
    delete_member(manager, staff)

    member = read_json(accept_invite(staff, create_invite(manager, site)["code"]))

    assert member["id"] != staff.membership_id


def test_last_owner_cannot_be_deleted(owner, manager):
    assert read_error(delete_member(manager, owner)) == (403, "forbidden")
    assert read_error(delete_member(owner, owner)) == (409, "last_owner")
