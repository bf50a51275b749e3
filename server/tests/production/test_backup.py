import pytest

from crewmark import backup
from crewmark.backup import write_backup
from tests.media.factories import upload_photo
from tests.support.server import read_json


@pytest.fixture
def database_url(sqlite_url):
    return sqlite_url


def test_a_backup_of_a_running_server_restores_its_rows_and_media(
    runtime, site, staff, start_server, tmp_path
):
    process = start_server()
    staff.patch("/me", json={"name": "Before the backup"})
    photo_url = f"/media/{upload_photo(staff, site)}"
    expected_photo = staff.get(photo_url).content
    backup_directory = tmp_path / "backups" / "monday"
    write_backup(runtime.settings, backup_directory)
    staff.patch("/me", json={"name": "After the backup"})
    process.terminate()
    process.wait()

    start_server(
        database_url=f"sqlite:///{backup_directory / 'crewmark.db'}",
        media_directory=backup_directory / "media",
    )
    assert read_json(staff.get("/me"))["name"] == "Before the backup"
    assert staff.get(photo_url).raise_for_status().content == expected_photo


def test_an_existing_directory_is_never_overwritten(runtime, tmp_path):
    with pytest.raises(SystemExit, match="already exists"):
        write_backup(runtime.settings, tmp_path)


def test_a_missing_database_is_an_error_instead_of_an_empty_backup(runtime, tmp_path):
    settings = runtime.settings.model_copy(update={"database_url": f"sqlite:///{tmp_path}/no.db"})
    with pytest.raises(SystemExit, match="no existing database"):
        write_backup(settings, tmp_path / "backup")


def test_a_file_that_is_still_being_written_is_copied_whole(runtime, tmp_path, monkeypatch):
    upload_path = runtime.settings.media_directory / "ab" / "photo.jpg"
    upload_path.parent.mkdir(parents=True)
    upload_path.write_bytes(b"first half")
    monkeypatch.setattr(backup, "copy_database", lambda *_: upload_path.write_bytes(b"both halves"))
    write_backup(runtime.settings, tmp_path / "backup")
    assert (tmp_path / "backup/media/ab/photo.jpg").read_bytes() == b"both halves"
