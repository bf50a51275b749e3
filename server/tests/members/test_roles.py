import pytest

from tests.members.factories import (
    create_invite,
    get_roles_by_location_id,
    list_invites,
    patch_member,
)
from tests.support.server import read_error, read_json, run_concurrently


def test_role_tags_are_trimmed_and_deduplicated(manager, staff):
    response = patch_member(manager, staff, roleTags=[" Head  chef ", "head chef", "Baker"])

    assert read_json(response)["roleTags"] == ["Head chef", "Baker"]


def test_manager_changes_their_own_tags(manager):
    assert read_json(patch_member(manager, manager, roleTags=["Baker"]))["roleTags"] == ["Baker"]


@pytest.mark.parametrize("role", ["manager", "owner"])
def test_manager_cannot_promote_staff(manager, staff, role):
    assert read_error(patch_member(manager, staff, role=role)) == (403, "forbidden")


@pytest.mark.parametrize("role", ["manager", "owner"])
@pytest.mark.parametrize("fields", [{"role": "staff"}, {"active": False}, {"roleTags": ["Baker"]}])
def test_manager_cannot_change_a_manager_or_an_owner(site, manager, role, fields):
    member = site.add_person(role=role)

    assert read_error(patch_member(manager, member, **fields)) == (403, "forbidden")


def test_nobody_raises_their_own_role(manager, staff):
    assert read_error(patch_member(manager, manager, role="owner")) == (403, "forbidden")
    assert read_error(patch_member(staff, staff, role="manager")) == (403, "forbidden")


def test_manager_of_another_location_finds_no_member(site, staff):
    other_manager = site.add_sibling().add_person(role="manager")

    assert read_error(patch_member(other_manager, staff, active=False)) == (404, "not_found")


def test_new_owner_gets_every_location(site, owner, staff):
    sibling = site.add_sibling()

    read_json(patch_member(owner, staff, role="owner"))

    expected = {site.location_id: "owner", sibling.location_id: "owner"}
    assert get_roles_by_location_id(staff) == expected


def test_owner_who_steps_down_loses_ownership_everywhere(site, owner, manager):
    sibling = site.add_sibling()
    read_json(patch_member(owner, manager, role="owner"))

    read_json(patch_member(owner, owner, role="manager"))

    expected = {site.location_id: "manager", sibling.location_id: "manager"}
    assert get_roles_by_location_id(owner) == expected
    business = read_json(owner.get("/me"))["memberships"][0]["business"]
    assert business["ownerId"] == manager.user_id


@pytest.mark.parametrize("fields", [{"role": "manager"}, {"active": False}])
def test_business_keeps_its_last_owner(site, owner, fields):
    site.add_sibling()

    assert read_error(patch_member(owner, owner, **fields)) == (409, "last_owner")


def test_two_owners_cannot_step_down_at_once(site, owner):
    owners = [owner, site.add_person(role="owner")]

    statuses = run_concurrently(
        lambda index: patch_member(owners[index], owners[index], role="staff").status_code, 2
    )

    assert sorted(statuses) == [200, 409]


def test_demotion_revokes_the_members_invites(site, owner, manager):
    create_invite(manager, site)

    read_json(patch_member(owner, manager, role="staff"))

    assert list_invites(owner, site) == []
