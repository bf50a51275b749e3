"""Drives the API as signed-in people."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from functools import partialmethod

from crewmark.businesses.models import Business
from crewmark.context import TransactionContext
from crewmark.members.models import MemberKind, Role
from crewmark.orm import generate_id
from crewmark.scheduler import run_jobs
from dev import factories

# Monday, 08:00 in Vilnius.
START_TIME = datetime(2027, 1, 11, 6, tzinfo=UTC)


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status and code of a refusal."""
    return response.status_code, response.json()["code"]


def run_concurrently(function, count):
    """Call `function(index)` from `count` threads and return the results."""
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(function, range(count)))


class Person:
    """An HTTP client signed in as one account. `membership_id` is set by Site."""

    def __init__(self, client, account, membership_id=None):
        self.client = client
        self.account = account
        self.user_id = account.user_id
        self.email = account.email
        self.name = account.name
        self.membership_id = membership_id

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.account.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


class Site:
    """A location in Vilnius with a 100 m geofence, in a paid business with every module on."""

    def __init__(self, server, business_id, owner, name):
        self.server = server
        self.business_id = business_id
        self.location_id = server.write(
            lambda context: factories.create_location(
                context, context.session.get_one(Business, business_id), name
            )
        ).id
        self.owner = self.add_member(owner, role="owner")

    def add_person(self, name="Jonas Petraitis", role="staff", role_tags=(), locale="en"):
        return self.add_member(self.server.create_person(name, locale), role, role_tags)

    def add_member(self, person, role="staff", role_tags=()):
        """Return `person` as a member of this location."""
        membership = self.server.write(
            factories.create_membership, self.location_id, person.account, Role(role), role_tags
        )
        return Person(person.client, person.account, membership.id)

    def add_machine(self, name="Scrubber 1", kind="robot", role_tags=(), limits_c=None):
        """Return the membership id of a new robot or piece of equipment."""
        return self.server.write(
            factories.create_machine, self.location_id, name, MemberKind(kind), role_tags, limits_c
        ).id

    def add_sibling(self, name="Riverside kiosk"):
        """Return another location of the same business."""
        return Site(self.server, self.business_id, self.owner, name)


class Server:
    def __init__(self, runtime, client):
        self.runtime = runtime
        self.client = client

    def write(self, function, *args):
        """Run `function(context, *args)` in a transaction, to arrange or inspect rows."""
        now = self.runtime.clock.get_now()
        return self.runtime.database.write_sync(
            lambda session: function(TransactionContext(session, now), *args)
        )

    def run_jobs(self):
        deferred_tasks = self.client.portal.call(run_jobs, self.runtime)
        self.client.portal.call(deferred_tasks)

    def create_person(self, name="Tomas Stankus", locale="en", email=None):
        """Return a signed-in user with no membership."""
        email = email or f"{generate_id()}@example.com"
        secret_key = self.runtime.settings.secret_key
        account = self.write(factories.create_account, secret_key, email, name, locale)
        return Person(self.client, account)

    def create_site(self, business_name):
        owner = self.create_person("Andrius Norkus")
        business = self.write(factories.create_business, owner.account, business_name)
        return Site(self, business.id, owner, "Old Town café")
