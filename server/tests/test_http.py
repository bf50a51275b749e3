"""Behavior that every route shares."""

from sqlalchemy import event

from crewmark.orm import generate_id
from tests.support.server import read_error, read_json


def build_business_body(**fields):
    return {
        "id": generate_id(),
        "name": "Birch Bakery",
        "locationName": "Bakery",
        "timezone": "Europe/Vilnius",
        "language": "lt",
        **fields,
    }


def test_a_response_carries_the_servers_time(server):
    assert server.client.get("/health").headers["X-Server-Time"] == "2027-01-11T06:00:00.000+00:00"


def test_a_response_is_not_cacheable_by_default(server):
    assert server.client.get("/health").headers["Cache-Control"] == "no-store"


def test_an_unknown_path_has_the_error_body(server):
    assert read_error(server.client.get("/missing")) == (404, "not_found")


def test_a_validation_error_names_the_field(staff):
    response = staff.post("/businesses", json=build_business_body(timezone="Mars/Olympus"))
    assert list(response.json()["details"]["fields"]) == ["timezone"]


def test_malformed_json_is_a_validation_error(staff):
    response = staff.patch("/me", content=b"{", headers={"Content-Type": "application/json"})
    assert read_error(response) == (422, "validation_failed")


def test_a_nul_character_is_refused(staff):
    assert read_error(staff.patch("/me", json={"name": "a\0b"})) == (422, "validation_failed")


def test_a_declared_oversized_body_is_refused_unread(staff):
    response = staff.patch("/me", content=b"{}", headers={"Content-Length": str(2**30)})
    assert read_error(response) == (413, "payload_too_large")


def test_an_undeclared_oversized_body_is_refused(staff):
    response = staff.patch("/me", content=iter([b" " * 2**20, b"{}"]))
    assert read_error(response) == (413, "payload_too_large")


def test_repeating_a_create_returns_the_first_result(staff):
    body = build_business_body()
    first = read_json(staff.post("/businesses", json=body))
    assert read_json(staff.post("/businesses", json={**body, "name": "Other"})) == first


def test_another_users_id_is_refused(staff, manager):
    body = build_business_body()
    staff.post("/businesses", json=body)
    assert read_error(manager.post("/businesses", json=body)) == (409, "id_conflict")


def test_a_failed_commit_is_a_server_error(runtime, staff):
    def fail_commit(_):
        raise OSError("The disk is full.")

    event.listen(runtime.database.write_engine, "commit", fail_commit)
    assert read_error(staff.patch("/me", json={"name": "Nida"})) == (500, "server_error")


def test_a_name_of_separator_control_characters_is_refused(staff):
    assert read_error(staff.patch("/me", json={"name": "\x1c"})) == (422, "validation_failed")
