from crewmark.orm import generate_id
from tests.support.server import read_json
from tests.tasks.factories import create_task


def add_fridge(site, name="Milk fridge", limits_c=(0, 5)):
    return site.add_machine(name, "equipment", limits_c=limits_c)


def send_reading(person, equipment_id, value_c, **fields):
    body = {"id": generate_id(), "equipmentId": equipment_id, "valueC": value_c, **fields}
    return person.post("/temp-logs", json=body)


def log_reading(person, equipment_id, value_c, **fields):
    return read_json(send_reading(person, equipment_id, value_c, **fields))


def send_mistake(person, log, reason="Wrong fridge"):
    return person.put(f"/temp-logs/{log['id']}/mistake", json={"reason": reason})


def list_logs(person, equipment_id):
    return read_json(person.get("/temp-logs", params={"equipmentId": equipment_id}))["items"]


def create_check(site, **fields):
    """Return the task id of a cleaning check for the role "Barista", due at 15:00 today."""
    return create_task(site, **{"title": "Clean the grinder", "checkKind": "cleaning", **fields})


def send_task_action(person, task_id, action, reason="Not done properly"):
    """`action` is "reopen" or "skip"."""
    return person.post(f"/tasks/{task_id}/{action}", json={"id": generate_id(), "reason": reason})


def set_modules(site, modules):
    read_json(site.owner.patch(f"/businesses/{site.business_id}", json={"enabledModules": modules}))
