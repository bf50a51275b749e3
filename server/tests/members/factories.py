from crewmark.businesses.models import Plan
from crewmark.businesses.plans import set_plan
from crewmark.orm import generate_id
from tests.support.server import read_json


def post_invite(inviter, site, **fields):
    body = {"id": generate_id(), "locationId": site.location_id, "role": "staff", "roleTags": []}
    return inviter.post("/invites", json=body | fields)


def create_invite(inviter, site, **fields):
    return read_json(post_invite(inviter, site, **fields))


def accept_invite(person, code):
    return person.post("/invites/accept", json={"code": code})


def list_invites(person, site):
    return read_json(person.get("/invites", params={"locationId": site.location_id}))["items"]


def post_machine(person, site, **fields):
    body = {
        "id": generate_id(),
        "locationId": site.location_id,
        "kind": "equipment",
        "displayName": "Milk fridge",
        "roleTags": [],
    }
    return person.post("/members", json=body | fields)


def patch_member(person, member, **fields):
    return person.patch(f"/members/{member.membership_id}", json=fields)


def get_members_by_id(person, site):
    page = read_json(person.get("/members", params={"locationId": site.location_id}))
    return {member["id"]: member for member in page["items"]}


def get_roles_by_location_id(person):
    memberships = read_json(person.get("/me"))["memberships"]
    return {membership["locationId"]: membership["role"] for membership in memberships}


def set_free_plan(site, staff_limit=10):
    site.server.write(set_plan, site.business_id, Plan.FREE, staff_limit)
