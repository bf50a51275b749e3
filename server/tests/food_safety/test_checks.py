import pytest
from sqlalchemy import select

from crewmark.food_safety.models import CheckLog
from tests.food_safety.factories import create_check, send_task_action, set_modules
from tests.support.server import read_error, read_json
from tests.tasks.factories import DAILY, check_item, complete_task, create_checklist, create_task


def request_checks(person, site, kind="cleaning"):
    return person.get("/checks", params={"locationId": site.location_id, "kind": kind})


def list_check_fields(person, site, field):
    return [check[field] for check in read_json(request_checks(person, site))["items"]]


def list_check_logs(server):
    return server.write(lambda context: context.session.scalars(select(CheckLog)).all())


def test_completing_a_check_writes_its_log(server, site, staff):
    task_id = create_check(site)
    read_json(complete_task(staff, task_id))
    [log] = list_check_logs(server)
    assert (log.task_instance_id, log.kind) == (task_id, "cleaning")
    assert (log.signed_by, log.revoked_at) == (staff.membership_id, None)


def test_completing_an_ordinary_task_writes_no_log(server, site, staff):
    read_json(complete_task(staff, create_task(site)))
    assert list_check_logs(server) == []


@pytest.mark.parametrize("action", ["undo", "reopen"])
def test_undoing_or_reopening_revokes_the_log(server, site, manager, action):
    task_id = create_check(site)
    read_json(complete_task(manager, task_id))
    read_json(send_task_action(manager, task_id, action))
    assert [log.revoked_by for log in list_check_logs(server)] == [manager.membership_id]
    assert list_check_fields(manager, site, "outcome") == ["due"]


def test_the_history_tells_each_outcome_apart(site, staff, manager, clock):
    signed, late, skipped, _missed, _due = (
        create_check(site, dueTime=f"{hour:02}:00") for hour in (9, 10, 11, 12, 20)
    )
    complete_task(staff, signed)
    send_task_action(manager, skipped, "skip")
    clock.advance(hours=6)
    complete_task(staff, late)
    outcomes = list_check_fields(manager, site, "outcome")
    assert outcomes == ["due", "missed", "skipped", "late", "signed"]


def test_the_history_names_who_signed_each_item(site, staff):
    task_id = create_check(site, checklistId=create_checklist(site, ["Rinse"], ["Polish"])["id"])
    check_item(staff, task_id)
    [sign_offs] = list_check_fields(staff, site, "signOffs")
    names = [(item["text"], item["checkedByName"]) for item in sign_offs]
    assert names == [("Rinse", staff.name), ("Polish", None)]


def test_the_history_has_one_kind_and_no_future_days(site, manager):
    create_check(site, recurrence=DAILY)
    create_check(site, checkKind="safety")
    create_task(site)
    assert list_check_fields(manager, site, "businessDay") == ["2027-01-11"]


def test_staff_see_only_their_own_checks(site, staff):
    create_check(site, title="Mine")
    create_check(site, title="The baker's", assigneeRoleTag="Baker")
    assert list_check_fields(staff, site, "title") == ["Mine"]


def test_each_kind_needs_its_own_module(site, staff):
    set_modules(site, ["cleaningSchedule"])
    assert request_checks(staff, site).status_code == 200
    assert read_error(request_checks(staff, site, "safety")) == (403, "module_disabled")
