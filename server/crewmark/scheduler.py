"""Periodic jobs. Each is idempotent, so every server process may run them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import BackgroundTasks

from crewmark.auth.jobs import delete_expired_credentials
from crewmark.handbook.imports.jobs import close_abandoned_imports
from crewmark.media.jobs import delete_unattached_media
from crewmark.members.jobs import delete_expired_invites
from crewmark.runtime import Runtime
from crewmark.shifts.jobs import close_expired_shifts
from crewmark.tasks.jobs import generate_task_instances
from crewmark.transactions import create_system_runner
from crewmark.translations.jobs import delete_expired_translations

JOBS = (
    close_expired_shifts,
    generate_task_instances,
    delete_expired_credentials,
    delete_expired_invites,
    delete_expired_translations,
    close_abandoned_imports,
    delete_unattached_media,
)
JOB_INTERVAL_SECONDS = 60

logger = structlog.get_logger()


async def run_jobs(runtime: Runtime) -> BackgroundTasks:
    """Run every job, and return the work that they deferred, such as pushes."""
    deferred_tasks = BackgroundTasks()
    runner = create_system_runner(runtime, deferred_tasks)
    for job in JOBS:
        try:
            await job(runner)
        except Exception:
            logger.exception("job_failed", job=job.__name__)
    return deferred_tasks


@asynccontextmanager
async def run_scheduler(runtime: Runtime) -> AsyncIterator[None]:
    """Catch up on missed work before the first request, then repeat the jobs until exit."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})

    async def run_cycle() -> None:
        deferred_tasks = await run_jobs(runtime)
        # A job of its own, so a slow push gateway delays neither start-up nor the next cycle.
        scheduler.add_job(deferred_tasks.__call__)

    await run_cycle()
    scheduler.add_job(run_cycle, "interval", seconds=JOB_INTERVAL_SECONDS)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
