import pytest

from tests.routes.records import Records
from tests.routes.table import ROUTES


@pytest.fixture
def records(site, staff, manager):
    return Records(site, staff, manager)


@pytest.fixture(params=ROUTES, ids=lambda route: route.name)
def route(request):
    return request.param
