"""Starts servers as child processes on loopback, for benchmarks and tests."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path

import httpx
from tenacity import retry, stop_after_delay, wait_fixed

from crewmark.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@retry(stop=stop_after_delay(120), wait=wait_fixed(0.1), reraise=True)
def wait_until_serving(port: int) -> None:
    httpx.get(f"http://127.0.0.1:{port}/health", timeout=60)


@contextmanager
def run_python_server(
    arguments: Sequence[str],
    port: int,
    environment: Mapping[str, str] | None = None,
    working_directory: Path = SERVER_DIRECTORY,
) -> Iterator[subprocess.Popen[bytes]]:
    command = [sys.executable, "-m", *arguments, "--host", "127.0.0.1", "--port", str(port)]
    inherited = {key: value for key, value in os.environ.items() if not key.startswith("CREWMARK_")}
    with subprocess.Popen(
        command,
        cwd=working_directory,
        env={**inherited, **(environment or {})},
        stdout=subprocess.DEVNULL,
        # Its own process group, so that a test can kill the workers with their parent.
        start_new_session=True,
    ) as process:
        try:
            wait_until_serving(port)
            yield process
        finally:
            process.terminate()


def run_production_server(
    settings: Settings, port: int, worker_count: int = 1, working_directory: Path = SERVER_DIRECTORY
) -> AbstractContextManager[subprocess.Popen[bytes]]:
    """Run `python -m crewmark serve` with `settings` as its environment."""
    environment = {f"CREWMARK_{name.upper()}": str(value) for name, value in settings if value}
    environment["CREWMARK_SECRET_KEY"] = settings.secret_key.get_secret_value()
    arguments = ["crewmark", "serve", "--workers", str(worker_count)]
    return run_python_server(arguments, port, environment, working_directory)
