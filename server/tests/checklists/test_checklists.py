import pytest

from crewmark.orm import generate_id
from tests.support.server import read_error, read_json
from tests.tasks.factories import (
    DAILY,
    check_item,
    create_checklist,
    create_task,
    create_template,
    edit_template,
    get_task,
)


@pytest.fixture
def checklist(site):
    return create_checklist(site)


def patch_items(site, checklist, items):
    return site.owner.patch(f"/checklists/{checklist['id']}", json={"items": items})


def test_library_lists_ordered_items_and_the_tasks_that_use_them(site, manager, checklist):
    create_template(site, title="Open up", checklistId=checklist["id"])

    [listed] = read_json(manager.get(f"/checklists?locationId={site.location_id}"))["items"]

    assert listed["taskTitles"] == ["Open up"]
    items = [(item["order"], item["text"], item["required"]) for item in listed["items"]]
    assert items == [(0, "Flush", True), (1, "Dial in", True), (2, "Top up", False)]


@pytest.mark.parametrize(("item_count", "expected_status"), [(0, 422), (100, 201), (101, 422)])
def test_checklist_has_one_to_a_hundred_items(site, owner, item_count, expected_status):
    items = [{"text": "Step", "required": True}] * item_count
    body = {"id": generate_id(), "locationId": site.location_id, "name": "Long", "items": items}

    assert owner.post("/checklists", json=body).status_code == expected_status


def test_repeated_item_id_is_refused(site, checklist):
    assert patch_items(site, checklist, [checklist["items"][0]] * 2).status_code == 422


def test_edit_reaches_an_open_task_and_keeps_its_checks(site, staff, checklist):
    task_id = create_task(site, checklistId=checklist["id"])
    check_item(staff, task_id)

    patch_items(site, checklist, [{"text": "New", "required": True}, checklist["items"][0]])

    items = get_task(staff, task_id)["checklistItems"]
    assert [(item["text"], item["checkedBy"]) for item in items] == [
        ("New", None),
        ("Flush", staff.membership_id),
    ]


def test_edit_leaves_an_overdue_task_alone(site, staff, checklist):
    task_id = create_task(site, checklistId=checklist["id"], dueTime="07:00", recurrence=DAILY)

    patch_items(site, checklist, [{"text": "New", "required": True}])

    assert len(get_task(staff, task_id)["checklistItems"]) == 3


def test_checklist_in_use_cannot_be_deleted(site, owner, checklist):
    create_template(site, title="Open up", checklistId=checklist["id"])

    response = owner.delete(f"/checklists/{checklist['id']}")

    assert read_error(response) == (409, "checklist_in_use")
    assert response.json()["details"] == {"taskTitles": ["Open up"]}


def test_checklist_of_an_archived_template_can_be_deleted(site, owner, checklist):
    template = create_template(site, checklistId=checklist["id"])
    edit_template(site, template, archived=True)

    assert owner.delete(f"/checklists/{checklist['id']}").status_code == 204
    assert edit_template(site, template, archived=False)["checklistId"] is None


def test_staff_cannot_read_the_library(site, staff):
    assert staff.get(f"/checklists?locationId={site.location_id}").status_code == 403


def test_an_item_sent_without_its_id_keeps_its_check(site, staff, checklist):
    task_id = create_task(site, checklistId=checklist["id"])
    read_json(check_item(staff, task_id))
    items = [{"text": text, "required": True} for text in ("Wipe", "Flush", "Flush")]
    read_json(patch_items(site, checklist, items))
    signers = [item["checkedBy"] for item in get_task(staff, task_id)["checklistItems"]]
    assert signers == [None, staff.membership_id, None]
