import shutil
import subprocess
import sys
from zipfile import ZipFile

import httpx
import pytest

from dev.processes import SERVER_DIRECTORY, run_production_server
from dev.runtime import create_dev_settings


@pytest.fixture(scope="module")
def wheel(tmp_path_factory):
    """Build from a copy, because the build writes into its source directory."""
    directory = tmp_path_factory.mktemp("wheel") / "server"
    for name in ("crewmark", "dev"):
        shutil.copytree(SERVER_DIRECTORY / name, directory / name)
    shutil.copy(SERVER_DIRECTORY / "pyproject.toml", directory)
    command = [sys.executable, "-m", "build", "--wheel", "--no-isolation", directory]
    subprocess.run(command, check=True, capture_output=True)
    with ZipFile(next(directory.glob("dist/*.whl"))) as archive:
        yield archive


def test_the_wheel_holds_every_file_of_the_package_and_nothing_else(wheel):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "crewmark").rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }
    assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_names


def test_the_wheel_migrates_and_serves_outside_the_checkout(wheel, port, tmp_path):
    wheel.extractall(tmp_path / "installed")
    settings = create_dev_settings(tmp_path / "data")
    with run_production_server(settings, port, working_directory=tmp_path / "installed"):
        response = httpx.post(
            f"http://127.0.0.1:{port}/auth/verify", json={"email": "a@example.com", "code": "1"}
        )
    assert response.json()["code"] == "invalid_code"
