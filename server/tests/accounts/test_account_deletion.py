from sqlalchemy import select

from crewmark.orm import Base
from tests.members.factories import (
    accept_invite,
    create_invite,
    get_members_by_id,
    get_roles_by_location_id,
    patch_member,
)
from tests.support.server import read_error, read_json


def dump_database(context):
    tables = Base.metadata.tables.values()
    return str([context.session.execute(select(table)).all() for table in tables])


def test_deletion_removes_the_email_sessions_and_devices(server, site, owner, clock):
    person = server.create_person()
    read_json(accept_invite(person, create_invite(owner, site, email=person.email)["code"]))
    device = {"token": "device-token", "platform": "ios"}
    assert person.put("/me/device", json=device).is_success
    server.client.post("/auth/code", json={"email": person.email})

    assert person.delete("/me").status_code == 204

    assert person.get("/me").status_code == 401
    # Rate limit counters hold the address until their window ends.
    clock.advance(hours=1, seconds=1)
    server.run_jobs()
    dump = server.write(dump_database)
    assert person.email not in dump
    assert device["token"] not in dump


def test_membership_stays_under_the_display_name(site, owner, staff):
    staff.delete("/me")

    member = get_members_by_id(owner, site)[staff.membership_id]
    assert (member["displayName"], member["active"], member["userId"]) == (staff.name, False, None)


def test_deleted_account_cannot_be_reactivated(owner, staff):
    staff.delete("/me")

    assert read_error(patch_member(owner, staff, active=True)) == (409, "account_deleted")


def test_same_address_starts_a_new_account(server, staff):
    staff.delete("/me")

    assert get_roles_by_location_id(server.create_person(email=staff.email)) == {}


def test_sole_owner_is_refused_and_loses_nothing(site, other_site, owner):
    other_site.add_member(owner)

    assert read_error(owner.delete("/me")) == (409, "last_owner")

    assert len(get_roles_by_location_id(owner)) == 2
    assert read_json(owner.get("/me/sole-ownerships"))["items"] == [
        {"businessId": site.business_id, "businessName": "Linden Coffee"}
    ]


def test_owner_deletes_the_account_after_handing_over(site, owner, manager):
    site.add_sibling()
    read_json(patch_member(owner, manager, role="owner"))
    assert read_json(owner.get("/me/sole-ownerships"))["items"] == []

    assert owner.delete("/me").status_code == 204

    business = read_json(manager.get("/me"))["memberships"][0]["business"]
    assert business["ownerId"] == manager.user_id


def test_owner_deletes_the_account_after_deleting_the_business(site, owner):
    owner.delete(f"/businesses/{site.business_id}", params={"name": "Linden Coffee"})

    assert owner.delete("/me").status_code == 204
