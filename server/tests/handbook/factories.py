from crewmark.orm import generate_id
from tests.support.server import read_json

STEPS = "1. Print the Z report.\n2. Count the cash."
LITHUANIAN_STEPS = "1. Atspausdinkite Z ataskaitą.\n2. Suskaičiuokite grynuosius."


def post_procedure(person, site, **fields):
    body = {
        "id": generate_id(),
        "locationId": site.location_id,
        "title": "Closing the till",
        "bodyMarkdown": STEPS,
        "language": "en",
        "status": "published",
    }
    return person.post("/procedures", json={**body, **fields})


def create_procedure(site, **fields):
    return read_json(post_procedure(site.owner, site, **fields))


def get_procedure(person, procedure):
    return person.get(f"/procedures/{procedure['id']}")


def patch_procedure(person, procedure, **fields):
    body = {"baseRevision": procedure["revision"], **fields}
    return person.patch(f"/procedures/{procedure['id']}", json=body)


def put_version(person, procedure, language="lt", **fields):
    body = {
        "title": "Kasos uždarymas",
        "bodyMarkdown": LITHUANIAN_STEPS,
        "sourceRevision": procedure["revision"],
    }
    return person.put(f"/procedures/{procedure['id']}/versions/{language}", json={**body, **fields})


def list_procedures(person, site, **params):
    response = person.get("/procedures", params={"locationId": site.location_id, **params})
    return read_json(response)["items"]


def list_titles(person, site, **params):
    return [item["title"] for item in list_procedures(person, site, **params)]
