import pytest

from tests.members.factories import patch_member
from tests.support.server import read_error, read_json
from tests.tasks.factories import (
    DAILY,
    TODAY,
    complete_task,
    create_task,
    create_template,
    edit_template,
    list_events,
    list_notifications,
    list_tasks,
)


@pytest.fixture
def task_id(site):
    return create_task(site)


def post_reason(person, path, reason="Closed"):
    return person.post(path, json={"reason": reason})


def post_day(site, action, day=TODAY):
    body = {"locationId": site.location_id, "day": day, "reason": "Public holiday"}
    return read_json(site.owner.post(f"/tasks/{action}", json=body))


def list_statuses(site, day=TODAY):
    return [task["status"] for task in list_tasks(site.owner, site, day)]


def test_reopening_records_the_reason_and_notifies_the_completer(site, task_id, staff, manager):
    complete_task(staff, task_id)

    task = read_json(post_reason(manager, f"/tasks/{task_id}/reopen", "Still dirty"))

    assert (task["status"], task["completedAt"]) == ("open", None)
    assert list_events(site, task_id)[-1].text == "Still dirty"
    [notification] = list_notifications(staff)
    assert (notification["kind"], notification["body"]) == ("taskReopened", "Still dirty")


def test_skipped_task_shows_who_and_why_and_cannot_be_completed(task_id, staff, manager):
    task = read_json(post_reason(manager, f"/tasks/{task_id}/skip"))

    assert (task["skippedByName"], task["skipReason"]) == (manager.name, "Closed")
    assert read_error(complete_task(staff, task_id)) == (409, "task_skipped")


def test_done_task_cannot_be_skipped(task_id, manager):
    complete_task(manager, task_id)

    response = post_reason(manager, f"/tasks/{task_id}/skip")

    assert read_error(response) == (409, "task_already_completed")


@pytest.mark.parametrize("action", ["reopen", "skip"])
def test_action_needs_a_manager_and_a_reason(task_id, staff, manager, action):
    assert post_reason(staff, f"/tasks/{task_id}/{action}").status_code == 403
    assert post_reason(manager, f"/tasks/{task_id}/{action}", " ").status_code == 422


def test_skipping_a_day_skips_its_open_tasks_only(site, owner):
    complete_task(owner, create_task(site, title="A"))
    create_template(site, title="B", recurrence=DAILY)

    day = post_day(site, "skip-day")

    assert day["closedReason"] == "Public holiday"
    assert (list_statuses(site), list_statuses(site, "2027-01-12")) == (
        ["done", "skipped"],
        ["open"],
    )


def test_instances_generated_later_for_a_closed_day_start_as_skipped(server, site, clock):
    create_template(site, recurrence=DAILY)
    post_day(site, "skip-day", "2027-01-25")
    clock.advance(days=8)

    server.run_jobs()

    assert list_statuses(site, "2027-01-25") == ["skipped"]


def test_reopened_day_restores_its_tasks_with_later_edits(site, owner):
    post_reason(owner, f"/tasks/{create_task(site, title='A')}/skip")
    template = create_template(site, title="B")
    post_day(site, "skip-day")
    edit_template(site, template, title="Edited")

    day = post_day(site, "reopen-day")

    assert day["closedReason"] is None
    tasks = [(task["title"], task["status"]) for task in day["items"]]
    assert tasks == [("A", "skipped"), ("Edited", "open")]


def test_skipping_a_templates_overdue_tasks_leaves_today_alone(site, manager, clock):
    template = create_template(site, recurrence=DAILY)
    clock.advance(days=1, hours=10)

    post_reason(manager, f"/task-templates/{template['id']}/skip-overdue")

    assert (list_statuses(site), list_statuses(site, "2027-01-12")) == (["skipped"], ["overdue"])


def test_reopening_sends_no_push_to_a_completer_who_lost_access(site, task_id, staff, push_sender):
    read_json(complete_task(staff, task_id))
    read_json(patch_member(site.owner, staff, roleTags=[]))
    read_json(post_reason(site.owner, f"/tasks/{task_id}/reopen"))
    assert "taskReopened" not in [push.data["kind"] for push in push_sender.sent]
