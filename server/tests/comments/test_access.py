import pytest

from crewmark.members.models import Membership
from crewmark.orm import generate_id
from tests.comments.factories import clock_in, create_comment, get_thread, update_row
from tests.support.server import read_error, read_json


@pytest.fixture(params=["other role", "other business", "deactivated"])
def outsider(request, server, baker, barista, other_site):
    update_row(server, Membership, barista.membership_id, active=False)
    people = {"other role": baker, "other business": other_site.owner, "deactivated": barista}
    return people[request.param]


def test_every_call_is_not_found_for_a_caller_who_cannot_see_the_task(staff, outsider, task_id):
    comment = create_comment(staff, task_id)
    task_path, comment_path = f"/tasks/{task_id}", f"/comments/{comment['id']}"
    responses = [
        outsider.get(f"{task_path}/comments"),
        outsider.get(f"{task_path}/comments/changes?since=0"),
        outsider.get(f"{task_path}/audience"),
        outsider.post(f"{task_path}/comments", json={"id": generate_id(), "text": "Hi"}),
        outsider.put(f"{task_path}/read-marker", json={"commentId": comment["id"]}),
        outsider.put(f"{task_path}/mute", json={"muted": True}),
        outsider.patch(comment_path, json={"text": "Hi"}),
        outsider.delete(comment_path),
        outsider.put(f"{comment_path}/reactions/like"),
    ]
    assert {read_error(response) for response in responses} == {(404, "not_found")}


def test_a_deactivated_authors_comment_keeps_their_name(server, staff, barista, task_id):
    create_comment(barista, task_id)
    update_row(server, Membership, barista.membership_id, active=False)
    assert get_thread(staff, task_id)["items"][0]["authorName"] == barista.name


def test_the_audience_is_the_people_who_can_see_the_task(
    site, owner, manager, staff, baker, task_id
):
    site.add_machine(role_tags=["Barista"])
    clock_in(manager, site)
    audience = read_json(staff.get(f"/tasks/{task_id}/audience"))
    assert (audience["assigneeName"], audience["recurring"]) == ("Barista", True)
    assert {person["name"]: person["onShift"] for person in audience["people"]} == {
        owner.name: False,
        manager.name: True,
        staff.name: False,
    }
