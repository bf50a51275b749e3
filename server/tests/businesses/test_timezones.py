from tests.support.server import read_json


def test_the_picker_lists_current_names_only(server):
    names = read_json(server.client.get("/timezones"))["items"]
    assert ("Europe/Kyiv" in names, "Europe/Kiev" in names) == (True, False)


def test_a_former_name_is_accepted(site, owner):
    response = owner.patch(f"/locations/{site.location_id}", json={"timezone": "Europe/Kiev"})
    assert read_json(response)["timezone"] == "Europe/Kiev"
