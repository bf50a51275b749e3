"""The dev server: fake mail and push, demo data and test logins. Never deploy it."""

import logging
from datetime import UTC, datetime
from pathlib import Path

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from crewmark.application import create_app
from crewmark.logs import configure_logging
from crewmark.migrations import migrate_database
from dev.demo.seed import seed_demo
from dev.fakes import FakeMailer, FakePushSender, SettableClock
from dev.router import LOGINS, create_dev_router
from dev.runtime import create_dev_runtime, create_dev_settings
from dev.snapshot import DataSnapshot


def serve(
    host: str = "127.0.0.1",
    port: int = 8000,
    data_directory: Path = Path("data/dev"),
    demo: bool = True,
    now: str | None = None,
) -> None:
    """Serve the API. A new data directory gets the demo business; --now sets the clock."""
    configure_logging(logging.WARNING)
    is_new = not (data_directory / "crewmark.db").exists()
    settings = create_dev_settings(data_directory)
    migrate_database(settings.database_url)
    started_at = datetime.fromisoformat(now).astimezone(UTC) if now else datetime.now(UTC)
    clock = SettableClock(started_at, is_running=True)
    mailer, push_sender = FakeMailer(should_print=True), FakePushSender()
    runtime = create_dev_runtime(settings, clock, mailer, push_sender)
    if demo:
        if is_new:
            seed_demo(runtime)
        print("Test logins (the sign-in code is printed here):")
        for login in LOGINS:
            print(f"  {login.email:22}{login.name:20}{login.description}", flush=True)

    app = create_app(runtime)
    app.include_router(create_dev_router(clock, mailer, push_sender, DataSnapshot(data_directory)))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    uvicorn.run(app, host=host, port=port, access_log=False, log_level="warning")


if __name__ == "__main__":
    typer.run(serve)
