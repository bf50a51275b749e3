import pytest

from crewmark.members import machines
from crewmark.orm import generate_id
from tests.members.factories import get_members_by_id, patch_member, post_machine
from tests.support.server import read_error, read_json


def test_equipment_is_listed_with_its_limits(site, manager):
    unit = read_json(post_machine(manager, site, minC=0, maxC=5))

    assert get_members_by_id(manager, site)[unit["id"]] == unit
    assert (unit["kind"], unit["userId"], unit["minC"], unit["maxC"]) == ("equipment", None, 0, 5)


def test_repeated_request_creates_one_member(site, owner):
    member_id = generate_id()

    for _ in range(2):
        read_json(post_machine(owner, site, id=member_id))

    assert get_members_by_id(owner, site).keys() == {owner.membership_id, member_id}


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "person"},
        {"displayName": "  "},
        {"minC": 0},
        {"minC": 5, "maxC": 0},
        {"minC": 0, "maxC": 201},
        {"kind": "robot", "minC": 0, "maxC": 5},
        {"roleTags": [f"Tag {index}" for index in range(21)]},
    ],
)
def test_invalid_member_is_refused(site, owner, fields):
    assert read_error(post_machine(owner, site, **fields)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("fields", "expected_limits"),
    [
        ({"displayName": "Cake fridge"}, (0, 5)),
        ({"maxC": 8}, (0, 8)),
        ({"minC": None, "maxC": None}, (None, None)),
    ],
)
def test_update_changes_only_the_given_limits(site, manager, fields, expected_limits):
    unit_id = site.add_machine(kind="equipment", limits_c=(0, 5))

    unit = read_json(manager.patch(f"/members/{unit_id}", json=fields))

    assert (unit["minC"], unit["maxC"]) == expected_limits


def test_machine_cannot_become_a_manager(site, owner):
    response = owner.patch(f"/members/{site.add_machine()}", json={"role": "manager"})

    assert read_error(response) == (422, "validation_failed")


def test_person_cannot_be_renamed(owner, staff):
    response = patch_member(owner, staff, displayName="Someone else")

    assert read_error(response) == (422, "validation_failed")


def test_machines_are_limited(site, owner, monkeypatch):
    monkeypatch.setattr(machines, "MAX_MACHINE_COUNT", 1)
    site.add_machine()

    assert read_error(post_machine(owner, site)) == (422, "too_many_machines")
