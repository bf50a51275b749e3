from tests.support.server import read_json
from tests.tasks.factories import (
    DAILY,
    complete_task,
    create_task,
    create_template,
    get_task,
    list_tasks,
)


def list_titles(person, site):
    return [task["title"] for task in list_tasks(person, site)]


def test_day_is_ordered_by_due_time_with_after_midnight_last(site, staff):
    for due_time in ("01:30", "23:00", "09:00"):
        create_task(site, title=due_time, dueTime=due_time)

    assert list_titles(staff, site) == ["09:00", "23:00", "01:30"]


def test_default_day_follows_the_business_day_past_midnight(site, staff, clock):
    clock.advance(hours=17, minutes=30)

    response = read_json(staff.get("/tasks", params={"locationId": site.location_id}))

    assert response["businessDay"] == "2027-01-11"


def test_open_task_past_its_due_time_is_overdue(site, staff):
    assert get_task(staff, create_task(site, dueTime="07:59"))["status"] == "overdue"


def test_staff_see_their_own_their_roles_and_their_machines_tasks(site, staff, manager):
    create_task(site, title="Own", assigneeId=staff.membership_id)
    create_task(site, title="Role", assigneeRoleTag="  BARISTA ")
    create_task(site, title="Robot", assigneeId=site.add_machine(role_tags=["barista"]))
    create_task(site, title="Other person", assigneeId=manager.membership_id)
    create_task(site, title="Other role", assigneeRoleTag="Baker")
    create_task(site, title="Other robot", assigneeId=site.add_machine(role_tags=["Baker"]))

    assert list_titles(staff, site) == ["Own", "Robot", "Role"]


def test_manager_sees_every_task_and_owns_theirs_and_the_machines(site, manager):
    create_task(site, title="Own", assigneeId=manager.membership_id)
    create_task(site, title="Robot", assigneeId=site.add_machine())
    create_task(site, title="Role")

    ownership = {task["title"]: task["isOwn"] for task in list_tasks(manager, site)}

    assert ownership == {"Own": True, "Robot": True, "Role": False}


def test_task_of_another_role_does_not_exist_for_staff(site, staff):
    task_id = create_task(site, assigneeRoleTag="Baker")

    assert staff.get(f"/tasks/{task_id}").status_code == 404
    assert complete_task(staff, task_id).status_code == 404


def test_earlier_overdue_tasks_are_grouped_by_template(site, staff, clock):
    create_template(site, title="Daily", recurrence=DAILY)
    create_template(site, title="Once")
    create_template(site, title="Hidden", assigneeRoleTag="Baker")
    complete_task(staff, create_task(site, title="Done"))
    clock.advance(days=3, hours=12)

    body = read_json(staff.get("/tasks/overdue-groups", params={"locationId": site.location_id}))

    assert body["taskCount"] == 4
    assert [
        (group["latestTask"]["title"], group["taskCount"], group["latestTask"]["businessDay"])
        for group in body["items"]
    ] == [("Daily", 3, "2027-01-13"), ("Once", 1, "2027-01-11")]


def test_overdue_tasks_of_a_template_are_paged_latest_first(site, staff, clock):
    template = create_template(site, recurrence=DAILY)
    create_template(site, recurrence=DAILY)
    clock.advance(days=3)
    params = {"locationId": site.location_id, "templateId": template["id"], "limit": 2}

    first = read_json(staff.get("/tasks/overdue", params=params))
    second = read_json(staff.get("/tasks/overdue", params=params | {"cursor": first["nextCursor"]}))

    days = [task["businessDay"] for task in first["items"] + second["items"]]
    assert days == ["2027-01-13", "2027-01-12", "2027-01-11"]
