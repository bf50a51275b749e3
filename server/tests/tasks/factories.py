"""Creates tasks through the API. Keyword arguments are the request's camelCase fields."""

from sqlalchemy import select

from crewmark.orm import generate_id
from crewmark.tasks.models import TaskEvent, TaskInstance
from tests.support.server import read_json

TODAY = "2027-01-11"
DAILY = {"type": "daily"}


def build_template_body(site, **fields):
    """Describe a one-off task for the role "Barista", due at 15:00 on the first test day."""
    assignee = {} if "assigneeId" in fields else {"assigneeRoleTag": "Barista"}
    return {
        "id": generate_id(),
        "locationId": site.location_id,
        "title": "Open the espresso bar",
        "photoRequired": False,
        "startDate": TODAY,
        "dueTime": "15:00",
        "recurrence": {"type": "none"},
        **assignee,
        **fields,
    }


def create_template(site, creator=None, **fields):
    body = build_template_body(site, **fields)
    return read_json((creator or site.owner).post("/task-templates", json=body))


def list_instance_ids(site, template_id):
    """Return the ids of all of a template's instances, earliest first."""
    statement = (
        select(TaskInstance.id)
        .where(TaskInstance.template_id == template_id)
        .order_by(TaskInstance.business_day)
    )
    return site.server.write(lambda context: context.session.scalars(statement).all())


def create_task(site, creator=None, **fields):
    """Create a template and return the id of its first instance."""
    return list_instance_ids(site, create_template(site, creator, **fields)["id"])[0]


def create_checklist(site, required=("Flush", "Dial in"), optional=("Top up",)):
    items = [{"text": text, "required": text in required} for text in (*required, *optional)]
    body = {"id": generate_id(), "locationId": site.location_id, "name": "Opening", "items": items}
    return read_json(site.owner.post("/checklists", json=body))


def complete_task(person, task_id, **fields):
    return person.post(f"/tasks/{task_id}/complete", json={"id": generate_id(), **fields})


def get_task(person, task_id):
    return read_json(person.get(f"/tasks/{task_id}"))


def list_tasks(person, site, day=None):
    params = {"locationId": site.location_id} | ({"day": day} if day else {})
    return read_json(person.get("/tasks", params=params))["items"]


def check_item(person, task_id, index=0, checked=True, **fields):
    item_id = get_task(person, task_id)["checklistItems"][index]["id"]
    return person.put(f"/tasks/{task_id}/items/{item_id}", json={"checked": checked, **fields})


def edit_template(site, template, **fields):
    return read_json(site.owner.patch(f"/task-templates/{template['id']}", json=fields))


def list_events(site, task_id):
    statement = select(TaskEvent).where(TaskEvent.task_id == task_id).order_by(TaskEvent.revision)
    return site.server.write(lambda context: context.session.scalars(statement).all())


def list_event_kinds(site, task_id):
    return [event.kind for event in list_events(site, task_id)]


def list_notifications(person):
    return read_json(person.get("/notifications"))["items"]


def put_photo(person, task_id, path):
    return person.put(f"/tasks/{task_id}/photo", json={"photoPath": path})
