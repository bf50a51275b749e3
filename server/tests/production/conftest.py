"""These tests run `python -m crewmark serve` as a child process."""

from contextlib import ExitStack

import httpx
import pytest
from pydantic import AnyUrl, HttpUrl

from crewmark.clock import SystemClock
from dev.processes import find_free_port, run_production_server
from tests.support.listeners import run_json_listener, run_smtp_listener
from tests.support.postgresql import POSTGRESQL_URL
from tests.support.server import Server

WORKER_COUNT = 2 if POSTGRESQL_URL else 1


@pytest.fixture
def smtp():
    with run_smtp_listener() as listener:
        yield listener


@pytest.fixture
def gateway():
    with run_json_listener((200, {"success": "ok", "counts": 1, "logs": []})) as listener:
        yield listener


@pytest.fixture
def clock(clock):
    """Rows are arranged at the real time, which the child process uses."""
    clock.set_now(SystemClock().get_now())
    return clock


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def server(runtime, port):
    """Arranges rows directly, and sends requests to the process that `start_server` runs."""
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=0)
    with httpx.Client(base_url=f"http://127.0.0.1:{port}", limits=limits, timeout=60) as client:
        yield Server(runtime, client)


@pytest.fixture
def start_server(runtime, port, smtp, gateway):
    """Return a function that starts the server and returns its process."""
    settings = runtime.settings.model_copy(
        update={
            "smtp_url": AnyUrl(f"smtp://127.0.0.1:{smtp.port}"),
            "push_gateway_url": HttpUrl(f"http://127.0.0.1:{gateway.port}"),
        }
    )
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(
            run_production_server(settings.model_copy(update=overrides), port, WORKER_COUNT)
        )
        # A server waits for its open connections before it exits.
        smtp.is_responsive.set()
        gateway.is_responsive.set()
