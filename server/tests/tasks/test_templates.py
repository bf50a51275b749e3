import pytest

from crewmark.businesses.models import Business
from crewmark.members.models import Membership
from crewmark.tasks import templates
from crewmark.tasks.template_queries import list_unassigned_templates
from tests.support.server import read_error, read_json
from tests.tasks.factories import (
    DAILY,
    build_template_body,
    create_checklist,
    create_template,
    edit_template,
    list_instance_ids,
    list_notifications,
    list_tasks,
)


def post_template(site, **fields):
    return site.owner.post("/task-templates", json=build_template_body(site, **fields))


def list_titles(site, **params):
    response = site.owner.get("/task-templates", params={"locationId": site.location_id, **params})
    return [template["title"] for template in read_json(response)["items"]]


def test_template_is_returned_as_it_was_saved(site):
    recurrence = {"type": "weekly", "weekdays": [4, 1, 4]}
    created = create_template(site, title="  Clean   up ", dueTime="01:30", recurrence=recurrence)

    template = read_json(site.owner.get(f"/task-templates/{created['id']}"))

    assert (template["title"], template["dueTime"]) == ("Clean up", "01:30")
    assert template["recurrence"] == {"type": "weekly", "weekdays": [1, 4], "monthDay": None}


def test_replayed_creation_has_no_second_effect(site, staff):
    body = build_template_body(site)
    first, second = (read_json(site.owner.post("/task-templates", json=body)) for _ in range(2))

    assert first == second
    assert (len(list_tasks(staff, site)), len(list_notifications(staff))) == (1, 1)


def test_staff_cannot_create_a_template(site, staff):
    assert staff.post("/task-templates", json=build_template_body(site)).status_code == 403


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": "x" * 201},
        {"description": "x" * 2001},
        {"dueTime": "24:00"},
        {"recurrence": {"type": "weekly", "weekdays": []}},
        {"recurrence": {"type": "weekly", "weekdays": [0]}},
        {"recurrence": {"type": "monthly"}},
        {"recurrence": {"type": "monthly", "monthDay": 32}},
    ],
)
def test_invalid_field_is_refused(site, fields):
    assert read_error(post_template(site, **fields)) == (422, "validation_failed")


def test_exactly_one_assignee_is_required(site, staff):
    neither = post_template(site, assigneeRoleTag=None)
    both = post_template(site, assigneeId=staff.membership_id, assigneeRoleTag="Barista")

    assert read_error(neither) == read_error(both) == (422, "task_assignee_invalid")


def test_member_of_another_location_cannot_be_assigned(site, other_site):
    response = post_template(site, assigneeId=other_site.owner.membership_id)

    assert read_error(response) == (422, "task_assignee_invalid")


def test_checklist_of_another_location_cannot_be_attached(site, other_site):
    response = post_template(site, checklistId=create_checklist(other_site)["id"])

    assert read_error(response) == (422, "task_checklist_invalid")


def test_check_kind_needs_its_module(server, site):
    def keep_cleaning_module(context):
        context.session.get(Business, site.business_id).enabled_modules = ["cleaningSchedule"]

    server.write(keep_cleaning_module)

    assert post_template(site, checkKind="cleaning").status_code == 201
    assert read_error(post_template(site, checkKind="safety")) == (403, "module_disabled")


def test_template_count_is_limited(site, monkeypatch):
    monkeypatch.setattr(templates, "MAX_TEMPLATE_COUNT", 1)
    create_template(site)

    assert read_error(post_template(site)) == (422, "task_limit_reached")


def test_assignee_is_notified_once_and_not_for_later_occurrences(server, site, staff, clock):
    template = create_template(site, recurrence=DAILY)
    edit_template(site, template, title="Renamed", assigneeRoleTag="barista")
    clock.advance(days=3)
    server.run_jobs()

    [notification] = list_notifications(staff)
    assert notification["kind"] == "taskAssigned"
    assert notification["taskId"] == list_instance_ids(site, template["id"])[0]


def test_reassigning_replaces_the_role_and_notifies_the_new_assignee(site):
    baker = site.add_person("Eglė Vaitkutė")

    template = edit_template(site, create_template(site), assigneeId=baker.membership_id)

    assert (template["assigneeName"], template["assigneeRoleTag"]) == ("Eglė Vaitkutė", None)
    assert len(list_notifications(baker)) == 1


def test_null_clears_the_checklist(site):
    template = create_template(site, checklistId=create_checklist(site)["id"])

    assert edit_template(site, template, checklistId=None)["checklistId"] is None


def test_list_leaves_out_archived_templates_and_past_one_offs(site, clock):
    create_template(site, title="Past")
    create_template(site, title="Running", recurrence=DAILY)
    edit_template(site, create_template(site, title="Archived", recurrence=DAILY), archived=True)
    clock.advance(days=1)

    assert list_titles(site) == ["Running"]
    assert list_titles(site, archived=True) == ["Archived"]


def test_machine_whose_tags_nobody_shares_has_no_assignees(site, staff):
    shared = create_template(site, assigneeId=site.add_machine(role_tags=["barista"]))
    unshared = create_template(site, assigneeId=site.add_machine(role_tags=["Cleaner"]))

    assert (shared["hasAssignees"], unshared["hasAssignees"]) == (True, False)


def test_deactivated_member_leaves_their_templates_unassigned(server, site, staff, manager):
    create_template(site, title="By role")
    create_template(site, title="By name", assigneeId=staff.membership_id)
    create_template(site, title="Covered", assigneeId=manager.membership_id)

    def deactivate_and_list(context):
        context.session.get(Membership, staff.membership_id).active = False
        return [template.title for template in list_unassigned_templates(context, site.location_id)]

    assert server.write(deactivate_and_list) == ["By name", "By role"]


def test_list_tells_a_new_location_from_one_with_only_past_tasks(site, owner, clock):
    path = f"/task-templates?locationId={site.location_id}"
    assert read_json(owner.get(path))["hasAnyTemplate"] is False

    create_template(site)
    clock.advance(days=1)

    assert read_json(owner.get(path))["hasAnyTemplate"] is True


def test_reassigning_an_overdue_one_off_announces_no_task(site, staff, clock):
    template = create_template(site, assigneeRoleTag="Baker")
    clock.advance(hours=8)
    edit_template(site, template, assigneeId=staff.membership_id)
    assert (list_tasks(staff, site), list_notifications(staff)) == ([], [])


def test_an_earlier_day_start_makes_no_pending_task_overdue(site, staff):
    template = create_template(site, dueTime="03:30", recurrence=DAILY)
    read_json(site.owner.patch(f"/locations/{site.location_id}", json={"dayStartHour": 0}))
    edit_template(site, template, title="Bake the bread", dueTime="03:30")
    assert [task["status"] for task in list_tasks(staff, site)] == ["open"]


def test_a_due_time_that_has_passed_makes_todays_task_overdue(site, staff):
    edit_template(site, create_template(site), dueTime="07:00")
    assert [task["status"] for task in list_tasks(staff, site)] == ["overdue"]
