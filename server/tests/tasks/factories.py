"""Creates tasks through the API. Keyword arguments are the request's camelCase fields."""

from sqlalchemy import select

from crewmark.orm import generate_id
from crewmark.tasks.models import TaskInstance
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
