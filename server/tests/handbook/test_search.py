import pytest

from tests.handbook.factories import create_procedure, list_titles, patch_procedure, put_version
from tests.support.server import read_json


@pytest.mark.parametrize(
    "search", ["uzdarymas", "UŽDARYMAS", "uz\u030cdarymas", " kasos  uzd ", "seifa kasos", "seifą?"]
)
def test_search_ignores_case_diacritics_and_word_order(site, staff, search):
    create_procedure(site, title="Kasos uždarymas", bodyMarkdown="Įdėkite į seifą.", language="lt")
    create_procedure(site, title="Refunds")
    assert list_titles(staff, site, search=search) == ["Kasos uždarymas"]


@pytest.mark.parametrize("search", ["%", "_"])
def test_sql_wildcards_are_literal(site, staff, search):
    create_procedure(site)
    create_procedure(site, title="Discounts", bodyMarkdown="Use STAFF\\_20 for 20% off.")
    assert list_titles(staff, site, search=search) == ["Discounts"]


def test_search_follows_an_edit(site, owner):
    read_json(patch_procedure(owner, create_procedure(site), bodyMarkdown="Lock the safe."))
    assert list_titles(owner, site, search="safe") == ["Closing the till"]
    assert list_titles(owner, site, search="cash") == []


def test_search_covers_current_versions_only(site, owner, staff):
    procedure = read_json(put_version(owner, create_procedure(site)))
    assert list_titles(staff, site, search="grynuosius") == ["Closing the till"]
    read_json(patch_procedure(owner, procedure, bodyMarkdown="New steps"))
    assert list_titles(staff, site, search="grynuosius") == []


def test_search_excludes_drafts_and_other_locations(site, staff):
    create_procedure(site, status="draft")
    create_procedure(site.add_sibling())
    assert list_titles(staff, site, search="till") == []


def test_the_list_is_paged(site, staff):
    for title in "ABC":
        create_procedure(site, title=title)
    first = read_json(staff.get("/procedures", params={"locationId": site.location_id, "limit": 2}))
    remaining_titles = list_titles(staff, site, cursor=first["nextCursor"])
    assert sorted([item["title"] for item in first["items"]] + remaining_titles) == ["A", "B", "C"]
