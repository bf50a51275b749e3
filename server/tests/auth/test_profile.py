from tests.support.server import read_error, read_json


def test_the_profile_lists_memberships_with_their_roles(site, other_site, staff):
    other_site.add_member(staff, role="manager")
    memberships = read_json(staff.get("/me"))["memberships"]
    assert {(item["locationId"], item["role"]) for item in memberships} == {
        (site.location_id, "staff"),
        (other_site.location_id, "manager"),
    }


def test_a_new_name_reaches_the_active_memberships(staff):
    profile = read_json(staff.patch("/me", json={"name": "  Rūta   Petraitė "}))
    assert profile["name"] == profile["memberships"][0]["displayName"] == "Rūta Petraitė"


def test_a_blank_name_is_refused(staff):
    assert read_error(staff.patch("/me", json={"name": "  "})) == (422, "validation_failed")


def test_changing_the_locale_keeps_the_name(staff):
    profile = read_json(staff.patch("/me", json={"locale": "lt"}))
    assert (profile["locale"], profile["name"]) == ("lt", staff.name)
