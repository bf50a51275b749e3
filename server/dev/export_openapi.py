"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from crewmark.application import create_app
from crewmark.clock import SystemClock
from dev.fakes import FakeMailer, FakePushSender
from dev.runtime import create_dev_runtime, create_dev_settings

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    with TemporaryDirectory() as directory:
        settings = create_dev_settings(Path(directory))
        runtime = create_dev_runtime(settings, SystemClock(), FakeMailer(), FakePushSender())
        document = create_app(runtime).openapi()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
