import pytest

from crewmark.handbook import service
from crewmark.handbook.models import MAX_BODY_LENGTH
from tests.handbook.factories import (
    STEPS,
    create_procedure,
    get_procedure,
    list_titles,
    patch_procedure,
    post_procedure,
    put_version,
)
from tests.support.server import read_error, read_json, run_concurrently


def test_staff_read_a_published_procedure(site, manager, staff):
    procedure = read_json(post_procedure(manager, site))
    result = read_json(get_procedure(staff, procedure))
    assert (result["bodyMarkdown"], result["source"]) == (STEPS, "text")
    assert (result["updatedBy"], result["updatedByName"]) == (manager.membership_id, manager.name)


def test_a_draft_is_visible_to_managers_only(site, manager, staff):
    draft = create_procedure(site, status="draft")
    assert list_titles(manager, site) == ["Closing the till"]
    assert list_titles(staff, site) == []
    assert get_procedure(staff, draft).status_code == 404


def test_unpublishing_hides_a_procedure_and_keeps_its_revision(site, manager, staff):
    procedure = create_procedure(site)
    assert read_json(patch_procedure(manager, procedure, status="draft"))["revision"] == 1
    assert get_procedure(staff, procedure).status_code == 404


def test_staff_cannot_write(site, staff):
    procedure = create_procedure(site)
    path = f"/procedures/{procedure['id']}"
    responses = [
        post_procedure(staff, site),
        patch_procedure(staff, procedure, title="Changed"),
        put_version(staff, procedure),
        staff.delete(f"{path}/versions/lt"),
        staff.delete(path),
    ]
    assert {response.status_code for response in responses} == {403}


def test_another_business_gets_not_found(site, other_site):
    procedure, outsider = create_procedure(site), other_site.owner
    responses = [
        outsider.get("/procedures", params={"locationId": site.location_id}),
        get_procedure(outsider, procedure),
        post_procedure(outsider, site),
        patch_procedure(outsider, procedure, title="Changed"),
        put_version(outsider, procedure),
        outsider.delete(f"/procedures/{procedure['id']}"),
    ]
    assert {response.status_code for response in responses} == {404}


def test_a_repeated_create_returns_the_first_result(site, owner):
    procedure = create_procedure(site)
    assert create_procedure(site, id=procedure["id"], title="Changed") == procedure
    assert list_titles(owner, site) == ["Closing the till"]


def test_saving_over_a_newer_edit_returns_the_stored_text(site, owner, manager):
    procedure = create_procedure(site)
    read_json(patch_procedure(manager, procedure, bodyMarkdown="First edit"))
    response = patch_procedure(owner, procedure, bodyMarkdown="Second edit")
    assert read_error(response) == (409, "procedure_edit_conflict")
    details = response.json()["details"]
    assert (details["bodyMarkdown"], details["updatedByName"]) == ("First edit", manager.name)
    assert read_json(get_procedure(owner, procedure))["bodyMarkdown"] == "First edit"


def test_one_of_several_concurrent_edits_succeeds(site, owner):
    procedure = create_procedure(site)
    responses = run_concurrently(lambda i: patch_procedure(owner, procedure, title=f"Edit {i}"), 5)
    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


def test_a_retried_save_is_no_conflict(site, owner):
    procedure = create_procedure(site)
    results = [read_json(patch_procedure(owner, procedure, title="Changed")) for _ in range(2)]
    assert [result["revision"] for result in results] == [2, 2]


def test_a_text_edit_requires_base_revision(site, owner):
    response = patch_procedure(owner, create_procedure(site), title="Changed", baseRevision=None)
    assert read_error(response) == (422, "validation_failed")


def test_an_empty_draft_cannot_be_published(site, owner):
    draft = create_procedure(site, bodyMarkdown=" \n", status="draft")
    assert read_error(patch_procedure(owner, draft, status="published")) == (422, "procedure_empty")


@pytest.mark.parametrize(
    "fields",
    [{"title": " "}, {"language": "English"}, {"bodyMarkdown": "x" * (MAX_BODY_LENGTH + 1)}],
    ids=["title", "language", "body"],
)
def test_invalid_fields_are_refused(site, owner, fields):
    assert read_error(post_procedure(owner, site, **fields)) == (422, "validation_failed")


def test_the_procedure_count_is_limited(site, owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_PROCEDURE_COUNT", 1)
    create_procedure(site)
    assert read_error(post_procedure(owner, site)) == (422, "handbook_full")


def test_a_procedure_with_versions_can_be_deleted(site, owner):
    procedure = create_procedure(site)
    read_json(put_version(owner, procedure))
    assert owner.delete(f"/procedures/{procedure['id']}").status_code == 204
    assert list_titles(owner, site) == []
