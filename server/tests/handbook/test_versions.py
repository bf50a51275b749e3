from dataclasses import replace

import pytest

from crewmark.handbook import service
from tests.handbook.factories import (
    create_procedure,
    get_procedure,
    list_procedures,
    patch_procedure,
    put_version,
)
from tests.questions.factories import ask, list_translation_requests
from tests.support.server import read_error, read_json


@pytest.fixture
def runtime(runtime):
    return replace(runtime, translator=None)


@pytest.fixture
def procedure(site, owner):
    """An English procedure with a current Lithuanian version."""
    return read_json(put_version(owner, create_procedure(site)))


def list_version_states(procedure):
    return [(version["language"], version["outOfDate"]) for version in procedure["versions"]]


def test_staff_get_a_current_version(procedure, staff):
    [version] = read_json(get_procedure(staff, procedure))["versions"]
    assert (version["title"], version["languageName"]) == ("Kasos uždarymas", "Lietuvių")


def test_editing_the_original_marks_the_version_out_of_date(site, procedure, owner):
    edited = read_json(patch_procedure(owner, procedure, bodyMarkdown="New steps"))
    assert list_version_states(edited) == [("lt", True)]
    assert list_version_states(list_procedures(owner, site)[0]) == [("lt", True)]


def test_staff_get_no_out_of_date_version(site, procedure, owner, staff):
    read_json(patch_procedure(owner, procedure, bodyMarkdown="New steps"))
    assert read_json(get_procedure(staff, procedure))["versions"] == []
    assert list_procedures(staff, site)[0]["versions"] == []


def test_saving_the_same_original_keeps_the_version_current(procedure, owner):
    saved = read_json(patch_procedure(owner, procedure, bodyMarkdown=procedure["bodyMarkdown"]))
    assert list_version_states(saved) == [("lt", False)]


def test_a_review_without_changes_makes_the_version_current(procedure, owner):
    edited = read_json(patch_procedure(owner, procedure, bodyMarkdown="New steps"))
    reviewed = read_json(put_version(owner, edited, baseRevision=1))
    assert list_version_states(reviewed) == [("lt", False)]


def test_a_version_of_a_superseded_original_is_stored_out_of_date(site, owner, manager):
    original = create_procedure(site)
    read_json(patch_procedure(manager, original, bodyMarkdown="New steps"))
    assert list_version_states(read_json(put_version(owner, original))) == [("lt", True)]


def test_a_future_source_revision_is_refused(site, owner):
    response = put_version(owner, create_procedure(site), sourceRevision=2)
    assert read_error(response) == (422, "validation_failed")


def test_a_new_version_does_not_overwrite_an_existing_one(procedure, manager):
    response = put_version(manager, procedure, title="Kasa")
    assert read_error(response) == (409, "procedure_edit_conflict")
    assert response.json()["details"]["title"] == "Kasos uždarymas"


def test_a_language_has_one_text(procedure, owner):
    responses = [
        put_version(owner, procedure, "en"),
        patch_procedure(owner, procedure, language="lt"),
    ]
    assert {read_error(response) for response in responses} == {(409, "procedure_language_taken")}


def test_missing_languages_are_the_teams_languages_without_a_text(site, procedure, owner):
    site.add_person("Eglė", locale="lt")
    site.add_person("Oleh", locale="uk")
    result = read_json(get_procedure(owner, procedure))
    assert result["missingLanguages"] == [{"code": "uk", "name": "Українська"}]


def test_the_editor_offers_built_in_and_team_languages(site, owner):
    site.add_person("Oleh", locale="uk")
    page = read_json(owner.get("/procedure-languages", params={"locationId": site.location_id}))
    assert [language["code"] for language in page["items"]] == ["en", "lt", "uk"]


def test_a_version_can_be_deleted(procedure, owner):
    assert read_json(owner.delete(f"/procedures/{procedure['id']}/versions/lt"))["versions"] == []


def test_the_version_count_is_limited(procedure, owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_VERSION_COUNT", 1)
    assert read_error(put_version(owner, procedure, "pl")) == (422, "too_many_versions")


def test_saving_a_version_resolves_its_translation_request(site, owner, staff):
    procedure = create_procedure(site)
    ask(staff, site, "Kaip uždaryti kasą?")
    assert len(list_translation_requests(owner, site)) == 1
    read_json(put_version(owner, procedure))
    assert list_translation_requests(owner, site) == []
