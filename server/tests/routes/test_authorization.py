import pytest

from tests.members.factories import patch_member
from tests.routes.request import OPENAPI, Access
from tests.routes.table import ROUTES
from tests.support.server import read_error

INSIDERS = {"staff", "manager", "owner"}
OUTSIDERS = {"other location's manager", "deactivated manager", "other business's owner"}

ALLOWED_CALLERS = {
    Access.PUBLIC: {"anonymous", *INSIDERS, *OUTSIDERS},
    Access.ANY_ACCOUNT: INSIDERS | OUTSIDERS,
    Access.MEMBER: INSIDERS,
    Access.AUTHOR: {"staff"},
    Access.MANAGER: {"manager", "owner"},
    Access.BUSINESS_MANAGER: {"manager", "owner", "other location's manager"},
    Access.OWNER: {"owner"},
}


@pytest.fixture
def callers(server, site, other_site, staff, manager):
    former_manager = site.add_person(role="manager")
    patch_member(site.owner, former_manager, active=False).raise_for_status()
    # With a second owner, the first may delete their account.
    site.add_person(role="owner")
    other_site.add_person(role="owner")
    return {
        "anonymous": server.client,
        "staff": staff,
        "manager": manager,
        "owner": site.owner,
        "other location's manager": site.add_sibling().add_person(role="manager"),
        "deactivated manager": former_manager,
        "other business's owner": other_site.owner,
    }


def get_refusal_statuses(caller_name):
    """Another business must not learn that the record exists."""
    if caller_name == "anonymous":
        return {401}
    return {404} if caller_name == "other business's owner" else {403, 404}


def test_every_route_has_a_row():
    documented_routes = [
        f"{method.upper()} {path}" for path, item in OPENAPI["paths"].items() for method in item
    ]
    assert sorted(route.name for route in ROUTES) == sorted(documented_routes)


def test_everyone_without_access_is_refused(route, records, callers):
    unexpected_statuses = {}
    for name in callers.keys() - ALLOWED_CALLERS[route.access]:
        status, code = read_error(route.send(callers[name], route.build_parts(records)))
        if status not in get_refusal_statuses(name) and code != route.refusal_code:
            unexpected_statuses[name] = status, code
    assert unexpected_statuses == {}


@pytest.mark.parametrize(
    ("route", "caller_name"),
    [
        pytest.param(route, name, id=f"{route.name} as {name}")
        for route in ROUTES
        for name in sorted(ALLOWED_CALLERS[route.access])
    ],
)
def test_a_caller_with_access_succeeds(route, caller_name, records, callers):
    response = route.send(callers[caller_name], route.build_parts(records))
    assert response.is_success, response.text
