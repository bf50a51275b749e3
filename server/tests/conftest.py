import shutil

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from crewmark.application import create_app
from crewmark.migrations import migrate_database
from dev.fakes import FakeMailer, FakePushSender, SettableClock
from dev.runtime import create_dev_runtime, create_dev_settings
from tests.support.postgresql import POSTGRESQL_URL, create_postgresql_database
from tests.support.server import START_TIME, Server

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "crewmark.db"
    migrate_database(f"sqlite:///{path}")
    return path


@pytest.fixture(scope="session")
def postgresql_database():
    with create_postgresql_database(POSTGRESQL_URL) as database:
        yield database


@pytest.fixture
def sqlite_url(migrated_database_path, tmp_path):
    return f"sqlite:///{shutil.copy(migrated_database_path, tmp_path)}"


@pytest.fixture
def database_url(request):
    """An empty, migrated database: PostgreSQL if CREWMARK_TEST_POSTGRESQL_URL is set."""
    if not POSTGRESQL_URL:
        return request.getfixturevalue("sqlite_url")
    database = request.getfixturevalue("postgresql_database")
    database.delete_rows()
    return database.url


@pytest.fixture
def clock():
    return SettableClock(START_TIME)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def runtime(tmp_path, database_url, clock, mailer, push_sender):
    """Override this fixture with `dataclasses.replace` to swap an integration."""
    settings = create_dev_settings(tmp_path, database_url)
    runtime = create_dev_runtime(settings, clock, mailer, push_sender)
    yield runtime
    runtime.database.close()


@pytest.fixture
def server(runtime):
    with TestClient(create_app(runtime)) as client:
        yield Server(runtime, client)


@pytest.fixture
def other_site(server):
    return server.create_site("Other business")


@pytest.fixture
def site(server, other_site):
    """A location with its owner. A second business always exists beside it."""
    return server.create_site("Linden Coffee")


@pytest.fixture
def owner(site):
    return site.owner


@pytest.fixture
def manager(site):
    return site.add_person("Marta Balčiūnė", role="manager")


@pytest.fixture
def staff(site):
    return site.add_person("Rūta Kazlauskaitė", role_tags=["Barista"])
