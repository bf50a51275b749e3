from crewmark.orm import generate_id
from dev.factories import PIN_LAT, PIN_LNG
from tests.support.server import read_json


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
