from anyio import to_process, to_thread
from sqlalchemy import Engine, event

from benchmarks.seeding.business import get_caller, seed_business, seed_location
from tests.comments.factories import create_comment
from tests.members.factories import create_invite
from tests.routes.table import ROUTES
from tests.shifts.factories import clock_in


def add_rows(records):
    """Add people, locations, a week of history and some of every other listed record."""
    site = records.site
    colleague = seed_location(site, people_count=3, day_count=7).staff
    seed_location(site.add_sibling(), people_count=3, day_count=7)
    create_invite(site.owner, site)
    clock_in(colleague, site)
    comment = create_comment(colleague, records.task_id)
    create_comment(records.manager, records.task_id, replyToId=comment["id"])


def count_queries(route, records):
    parts = route.build_parts(records)
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        route.send(get_caller(route, records), parts).raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def count_read_queries(records):
    return {route.name: count_queries(route, records) for route in ROUTES if route.method == "GET"}


def test_no_read_makes_more_queries_with_more_rows(server, monkeypatch):
    # Reports are built in a worker process, where their queries could not be counted.
    monkeypatch.setattr(to_process, "run_sync", to_thread.run_sync)
    records = seed_business(server, location_count=1, people_per_location=3, day_count=7)
    add_rows(records)
    # The first requests create the records that they read.
    count_read_queries(records)
    expected_counts = count_read_queries(records)

    add_rows(records)
    add_rows(records)

    assert count_read_queries(records) == expected_counts
