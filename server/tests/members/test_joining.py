import pytest

from tests.members.factories import (
    accept_invite,
    create_invite,
    get_roles_by_location_id,
    patch_member,
)
from tests.support.server import read_error, read_json, run_concurrently


@pytest.fixture
def newcomer(server):
    return server.create_person("Ieva Jankauskaitė")


def preview_invite(person, code):
    return person.post("/invites/preview", json={"code": code})


def test_accepting_grants_the_role_and_tags_of_the_invite(site, owner, newcomer):
    invite = create_invite(owner, site, role="manager", roleTags=["Barista"])

    member = read_json(accept_invite(newcomer, invite["code"]))

    assert (member["displayName"], member["roleTags"]) == ("Ieva Jankauskaitė", ["Barista"])
    assert get_roles_by_location_id(newcomer) == {site.location_id: "manager"}


def test_preview_names_the_business_without_joining(site, manager, newcomer):
    preview = read_json(preview_invite(newcomer, create_invite(manager, site)["code"]))

    assert preview == {
        "businessName": "Linden Coffee",
        "locationName": "Old Town café",
        "inviterName": manager.name,
        "role": "staff",
        "roleTags": [],
    }
    assert get_roles_by_location_id(newcomer) == {}


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", " – "])
def test_code_ignores_case_and_separators(site, owner, newcomer, separator):
    code = create_invite(owner, site)["code"].lower()

    assert accept_invite(newcomer, f" {code[:4]}{separator}{code[4:]}\n").is_success


def test_wrong_code_is_not_found(newcomer):
    assert read_error(accept_invite(newcomer, "ABCD2345")) == (404, "invite_not_found")


def test_one_of_several_concurrent_callers_uses_the_code(server, site, owner):
    code = create_invite(owner, site)["code"]
    people = [server.create_person() for _ in range(6)]

    responses = run_concurrently(lambda index: accept_invite(people[index], code), len(people))

    refusals = [read_error(response) for response in responses if not response.is_success]
    assert refusals == [(409, "invite_used")] * 5


def test_repeated_acceptance_returns_the_same_membership(site, owner, newcomer):
    code = create_invite(owner, site)["code"]

    assert read_json(accept_invite(newcomer, code)) == read_json(accept_invite(newcomer, code))


def test_code_expires_after_seven_days(site, owner, newcomer, clock):
    code = create_invite(owner, site)["code"]
    clock.advance(days=7, seconds=-1)
    assert preview_invite(newcomer, code).is_success

    clock.advance(seconds=1)

    assert read_error(accept_invite(newcomer, code)) == (409, "invite_expired")


@pytest.mark.parametrize("send_code", [preview_invite, accept_invite])
def test_emailed_invite_is_refused_for_another_address(site, owner, newcomer, send_code):
    code = create_invite(owner, site, email="someone@example.com")["code"]

    assert read_error(send_code(newcomer, code)) == (403, "invite_email_mismatch")


def test_member_cannot_raise_their_role_with_an_invite(site, owner, staff, newcomer):
    code = create_invite(owner, site, role="manager")["code"]

    assert read_error(accept_invite(staff, code)) == (409, "already_member")
    assert accept_invite(newcomer, code).is_success


@pytest.mark.parametrize("send_code", [preview_invite, accept_invite])
def test_ten_wrong_codes_block_the_account_for_15_minutes(site, owner, newcomer, clock, send_code):
    code = create_invite(owner, site)["code"]

    statuses = run_concurrently(lambda _: send_code(newcomer, "WRONG").status_code, 12)

    assert sorted(statuses) == [404] * 10 + [429] * 2
    assert read_error(accept_invite(newcomer, code)) == (429, "rate_limited")
    clock.advance(minutes=15)
    assert accept_invite(newcomer, code).is_success


def test_wrong_codes_are_limited_across_the_accounts_of_one_address(server, newcomer):
    for _ in range(10):
        person = server.create_person()
        for _ in range(10):
            accept_invite(person, "WRONG")

    assert read_error(accept_invite(newcomer, "WRONG")) == (429, "rate_limited")


def test_joining_as_owner_gives_every_location(site, owner, newcomer):
    sibling = site.add_sibling()

    read_json(accept_invite(newcomer, create_invite(owner, site, role="owner")["code"]))

    expected = {site.location_id: "owner", sibling.location_id: "owner"}
    assert get_roles_by_location_id(newcomer) == expected


def test_account_holds_a_different_role_in_each_business(site, other_site, owner):
    code = create_invite(other_site.owner, other_site)["code"]

    read_json(accept_invite(owner, code))

    expected = {site.location_id: "owner", other_site.location_id: "staff"}
    assert get_roles_by_location_id(owner) == expected


def test_deactivated_member_returns_to_their_membership_with_the_new_role(site, owner, manager):
    read_json(patch_member(owner, manager, active=False))

    member = read_json(accept_invite(manager, create_invite(owner, site)["code"]))

    assert (member["id"], member["role"]) == (manager.membership_id, "staff")


def test_deactivated_member_cannot_return_with_an_older_code(site, owner, manager, clock):
    code = create_invite(owner, site)["code"]
    clock.advance(minutes=1)
    read_json(patch_member(owner, manager, active=False))

    assert read_error(accept_invite(manager, code)) == (409, "invite_revoked")
