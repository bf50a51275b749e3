from sqlalchemy import func, select

from crewmark.orm import Base
from dev import factories
from dev.demo.business import OWNER
from dev.demo.seed import seed_demo
from tests.members.factories import get_roles_by_location_id
from tests.support.server import Person, read_error, read_json

ACCOUNT_TABLE_NAMES = {"users", "auth_sessions", "rate_limit_attempts"}


def count_business_rows(context):
    return {
        name: context.session.scalar(select(func.count()).select_from(table))
        for name, table in Base.metadata.tables.items()
        if name not in ACCOUNT_TABLE_NAMES
    }


def delete_business(person, business_id, name="Linden Coffee"):
    return person.delete(f"/businesses/{business_id}", params={"name": name})


def test_deletion_removes_every_record_and_file_of_that_business_only(server, other_site):
    settings = server.runtime.settings
    expected_row_counts = server.write(count_business_rows)
    seed_demo(server.runtime)
    account = server.write(factories.create_account, settings.secret_key, OWNER.email, OWNER.name)
    owner = Person(server.client, account)
    business_id = read_json(owner.get("/me"))["memberships"][0]["businessId"]

    assert delete_business(owner, business_id, " linden  coffee ").status_code == 204
    server.run_jobs()

    assert server.write(count_business_rows) == expected_row_counts
    assert not [path for path in settings.media_directory.rglob("*") if path.is_file()]


def test_deletion_needs_the_name_of_the_business(site, owner):
    response = delete_business(owner, site.business_id, "Linden")

    assert read_error(response) == (422, "business_name_mismatch")
    assert get_roles_by_location_id(owner) == {site.location_id: "owner"}


def test_only_an_owner_deletes_the_business(site, other_site, manager):
    assert read_error(delete_business(manager, site.business_id)) == (403, "forbidden")
    assert read_error(delete_business(other_site.owner, site.business_id)) == (404, "not_found")
