from crewmark.orm import generate_id
from tests.shifts.factories import create_manual_shift
from tests.support.server import read_json
from tests.tasks.factories import create_task


def get_summary(site):
    return read_json(site.owner.get(f"/locations/{site.location_id}/summary"))


def test_a_new_location_has_no_team_and_no_task(site):
    site.add_machine()
    assert not any(get_summary(site).values())


def test_a_pending_invite_counts_as_a_team(site):
    invite = {"id": generate_id(), "locationId": site.location_id, "role": "staff"}
    read_json(site.owner.post("/invites", json=invite))
    assert get_summary(site)["hasTeam"]


def test_summary_counts_only_its_own_location(site, owner, staff):
    sibling = site.add_sibling()
    create_task(site)
    create_manual_shift(owner, staff, hours=13)
    fridge_id = site.add_machine(kind="equipment", limits_c=(0, 5))
    reading = {"id": generate_id(), "equipmentId": fridge_id, "valueC": 8}
    read_json(staff.post("/temp-logs", json=reading))
    question = {"id": generate_id(), "locationId": site.location_id, "text": "Where do I park?"}
    read_json(staff.post("/questions", json=question))

    assert get_summary(site) == {
        "hasTeam": True,
        "hasAnyTemplate": True,
        "reviewShiftCount": 1,
        "temperatureFailCount": 1,
        "openQuestionCount": 1,
    }
    assert not any(get_summary(sibling).values())
