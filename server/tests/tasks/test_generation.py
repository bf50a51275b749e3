from datetime import date, timedelta

import pytest

from crewmark.tasks.models import RecurrenceType, TaskTemplate
from crewmark.tasks.recurrence import list_scheduled_days
from tests.support.cases import load_cases
from tests.support.server import read_json
from tests.tasks.factories import (
    DAILY,
    check_item,
    complete_task,
    create_checklist,
    create_task,
    create_template,
    edit_template,
    get_task,
    list_event_kinds,
    list_instance_ids,
    list_tasks,
)

MONDAYS = {"type": "weekly", "weekdays": [1]}
TUESDAYS = {"type": "weekly", "weekdays": [2]}


def list_instance_fields(site, template, field):
    task_ids = list_instance_ids(site, template["id"])
    return [get_task(site.owner, task_id)[field] for task_id in task_ids]


@pytest.mark.parametrize("case", load_cases("business-day.json")["monthlyRecurrence"])
def test_monthly_day_falls_on_the_last_day_of_a_shorter_month(case):
    first_day = date.fromisoformat(f"{case['month']}-01")
    template = TaskTemplate(
        active=True,
        start_date=first_day,
        recurrence_type=RecurrenceType.MONTHLY,
        month_day=case["monthDay"],
    )

    days = list_scheduled_days(template, first_day, first_day + timedelta(days=40))

    assert days == [date.fromisoformat(case["expectedDay"])]


def test_daily_template_covers_today_and_seven_more_days(site):
    template = create_template(site, recurrence=DAILY, startDate="2026-12-01")

    expected_days = [f"2027-01-{day}" for day in range(11, 19)]
    assert list_instance_fields(site, template, "businessDay") == expected_days


def test_monday_template_appears_on_mondays_only(site):
    template = create_template(site, recurrence=MONDAYS)

    assert list_instance_fields(site, template, "businessDay") == ["2027-01-11", "2027-01-18"]


def test_one_off_task_exists_at_once_however_far_ahead(site, owner):
    task = get_task(owner, create_task(site, startDate="2027-06-01", dueTime="01:30"))

    assert (task["businessDay"], task["dueAt"]) == ("2027-06-01", "2027-06-01T22:30:00Z")


def test_job_catches_up_after_downtime_and_is_idempotent(server, site, clock):
    template = create_template(site, recurrence=DAILY)
    clock.advance(days=20)

    server.run_jobs()
    server.run_jobs()

    assert list_instance_fields(site, template, "status") == ["overdue"] * 20 + ["open"] * 8


def test_days_missed_before_an_edit_keep_the_old_content(site, clock):
    template = create_template(site, title="Old", recurrence=DAILY)
    clock.advance(days=10)

    edit_template(site, template, title="New")

    assert list_instance_fields(site, template, "title") == ["Old"] * 10 + ["New"] * 8


def test_edit_leaves_an_overdue_instance_alone(site, clock):
    template = create_template(site, title="Old", recurrence=MONDAYS)
    clock.advance(hours=8)

    edit_template(site, template, title="New", dueTime="23:00")

    assert list_instance_fields(site, template, "title") == ["Old", "New"]


def test_edit_leaves_a_done_instance_alone(site, owner):
    template = create_template(site, title="Old", recurrence=MONDAYS)
    complete_task(owner, list_instance_ids(site, template["id"])[0])

    edit_template(site, template, title="New")

    assert list_instance_fields(site, template, "title") == ["Old", "New"]


def test_edit_keeps_ids_and_checks(site, staff):
    template = create_template(site, checklistId=create_checklist(site)["id"])
    [task_id] = list_instance_ids(site, template["id"])
    check_item(staff, task_id)

    edit_template(site, template, dueTime="16:00", photoRequired=True)

    task = get_task(staff, task_id)
    assert (task["dueAt"], task["photoRequired"]) == ("2027-01-11T14:00:00Z", True)
    assert task["checklistItems"][0]["checkedBy"] == staff.membership_id


def test_dropped_untouched_instance_is_skipped_and_unlisted(site, owner):
    template = create_template(site, recurrence=MONDAYS)
    task_id = list_instance_ids(site, template["id"])[0]

    edit_template(site, template, recurrence=TUESDAYS)

    task = get_task(owner, task_id)
    assert (task["status"], task["skipSource"]) == ("skipped", "schedule")
    assert list_tasks(owner, site) == []


def test_dropped_instance_with_work_stays_listed(site, staff):
    template = create_template(site, recurrence=MONDAYS, checklistId=create_checklist(site)["id"])
    task_id = list_instance_ids(site, template["id"])[0]
    check_item(staff, task_id)

    edit_template(site, template, recurrence=TUESDAYS)

    assert [task["status"] for task in list_tasks(staff, site)] == ["skipped"]
    assert list_event_kinds(site, task_id) == ["checked", "skipped"]


def test_dropped_instance_accepts_a_queued_completion(site, staff):
    template = create_template(site)
    [task_id] = list_instance_ids(site, template["id"])
    edit_template(site, template, archived=True)

    task = read_json(complete_task(staff, task_id))

    assert (task["status"], task["skipSource"]) == ("done", None)


def test_dropped_instance_reopens_when_the_schedule_returns(site, owner):
    template = create_template(site, recurrence=MONDAYS)
    task_id = list_instance_ids(site, template["id"])[0]
    edit_template(site, template, recurrence=TUESDAYS)

    edit_template(site, template, recurrence=MONDAYS, title="Back")

    [task] = list_tasks(owner, site)
    assert (task["id"], task["status"], task["title"]) == (task_id, "open", "Back")


def test_paused_days_are_not_filled_in_on_resuming(server, site, owner, clock):
    template = create_template(site, recurrence=DAILY)
    edit_template(site, template, active=False)
    clock.advance(days=12)
    server.run_jobs()

    edit_template(site, template, active=True)

    assert list_instance_fields(site, template, "status") == ["skipped"] * 8 + ["open"] * 8


@pytest.mark.parametrize(
    ("change", "expected_due_at"),
    [
        ({"dayStartHour": 2}, "2027-01-12T01:00:00Z"),
        ({"timezone": "Europe/London"}, "2027-01-13T03:00:00Z"),
    ],
)
def test_changed_calendar_moves_due_times(site, owner, change, expected_due_at):
    create_template(site, recurrence=TUESDAYS, dueTime="03:00")

    read_json(owner.patch(f"/locations/{site.location_id}", json=change))

    assert list_tasks(owner, site, "2027-01-12")[0]["dueAt"] == expected_due_at
