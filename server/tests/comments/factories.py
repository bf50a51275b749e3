from datetime import time, timedelta

from sqlalchemy import select

from crewmark.businesses.models import Location
from crewmark.members.roster import get_role_tag_key
from crewmark.orm import generate_id
from crewmark.tasks.models import RecurrenceType, TaskInstance, TaskTemplate
from dev.factories import PIN_LAT, PIN_LNG
from tests.support.server import START_TIME, read_json


def create_daily_tasks(site, creator, role_tag="Barista"):
    """Return the ids of a daily task's instances, starting with today's."""

    def insert_tasks(context):
        calendar = context.session.get_one(Location, site.location_id).calendar
        content = {
            "location_id": site.location_id,
            "title": "Open the espresso bar",
            "assignee_role_tag": role_tag,
            "assignee_role_key": get_role_tag_key(role_tag),
            "creator_id": creator.membership_id,
        }
        template = TaskTemplate(
            **content,
            created_by_user_id=creator.user_id,
            created_at=context.now,
            start_date=START_TIME.date(),
            due_time=time(9, 30),
            recurrence_type=RecurrenceType.DAILY,
        )
        context.insert(template)
        for offset in range(4):
            day = template.start_date + timedelta(days=offset)
            due_at = calendar.get_instant(day, template.due_time)
            context.insert(
                TaskInstance(**content, template_id=template.id, business_day=day, due_at=due_at)
            )
        return context.session.scalars(
            select(TaskInstance.id)
            .where(TaskInstance.template_id == template.id)
            .order_by(TaskInstance.business_day)
        ).all()

    return site.server.write(insert_tasks)


def update_row(server, model, row_id, **values):
    def set_values(context):
        row = context.session.get_one(model, row_id)
        for name, value in values.items():
            setattr(row, name, value)

    server.write(set_values)


def post_comment(person, task_id, text="Hello", **fields):
    body = {"id": generate_id(), "text": text, **fields}
    return person.post(f"/tasks/{task_id}/comments", json=body)


def create_comment(person, task_id, text="Hello", **fields):
    return read_json(post_comment(person, task_id, text, **fields))


def get_thread(person, task_id, **params):
    return read_json(person.get(f"/tasks/{task_id}/comments", params=params))


def get_changes(person, task_id, since):
    return person.get(f"/tasks/{task_id}/comments/changes", params={"since": since})


def list_texts(comments):
    return [comment["text"] for comment in comments]


def put_read_marker(person, task_id, comment):
    return person.put(f"/tasks/{task_id}/read-marker", json={"commentId": comment["id"]})


def list_notifications(person):
    """Return the kind and body of each notification about a comment, newest first."""
    items = read_json(person.get("/notifications"))["items"]
    return [(item["kind"], item["body"]) for item in items if item["kind"] != "taskAssigned"]


def clock_in(person, site):
    position = {"lat": PIN_LAT, "lng": PIN_LNG, "accuracyM": 10, "ageMs": 0, "mocked": False}
    body = {"id": generate_id(), "locationId": site.location_id, "position": position}
    read_json(person.post("/shifts/clock-in", json=body))
