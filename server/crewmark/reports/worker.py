"""Builds reports in a worker process, so that a long export delays no other request."""

from collections.abc import Callable
from functools import cache
from typing import TypeVar

from anyio import CapacityLimiter, to_process
from sqlalchemy.orm import Session

from crewmark.database import Database
from crewmark.reports.scope import ReportScope

ResultT = TypeVar("ResultT")
ReportBuilder = Callable[[Session, ReportScope], ResultT]

# Separate from anyio's default limiter, so that exports never hold up a photo upload.
REPORT_LIMITER = CapacityLimiter(2)


@cache
def get_worker_database(database_url: str) -> Database:
    return Database(database_url)


def run_builder(database_url: str, builder: ReportBuilder[ResultT], scope: ReportScope) -> ResultT:
    return get_worker_database(database_url).read_sync(lambda session: builder(session, scope))


async def build_report(
    database_url: str, builder: ReportBuilder[ResultT], scope: ReportScope
) -> ResultT:
    """Run `builder`, which must be picklable, in one read transaction of a worker process."""
    return await to_process.run_sync(
        run_builder, database_url, builder, scope, limiter=REPORT_LIMITER
    )
