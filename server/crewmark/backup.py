"""A consistent copy of a live SQLite database and its media."""

import shutil
import sqlite3
from contextlib import closing, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import make_url

from crewmark.settings import StorageSettings


def copy_new_media(media_directory: Path, output_directory: Path) -> None:
    """Copy the files that `output_directory` lacks, or holds only the start of."""
    for source in media_directory.rglob("*"):
        target = output_directory / source.relative_to(media_directory)
        # The server may delete the file in the meantime.
        with suppress(FileNotFoundError):
            is_copied = target.exists() and target.stat().st_size == source.stat().st_size
            if source.is_file() and not is_copied:
                target.parent.mkdir(parents=True, exist_ok=True)
                shutil.copy2(source, target)


def copy_database(database_path: Path, output_path: Path) -> None:
    with closing(sqlite3.connect(database_path)) as database:
        database.execute("VACUUM INTO ?", [str(output_path)])


def write_backup(settings: StorageSettings, output_directory: Path) -> None:
    """Write `crewmark.db` and `media/`. The directory appears only when it is complete."""
    url = make_url(settings.database_url)
    if url.get_backend_name() != "sqlite":
        raise SystemExit("backup supports SQLite only. Back PostgreSQL up with pg_dump.")
    database_path = Path(str(url.database))
    if not database_path.is_file():
        raise SystemExit(f"CREWMARK_DATABASE_URL names no existing database: {database_path}")
    if output_directory.exists():
        raise SystemExit(f"output_directory already exists: {output_directory}")

    output_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=output_directory.parent) as temporary_directory:
        staging_directory = Path(temporary_directory) / "backup"
        media_output_directory = staging_directory / "media"
        media_output_directory.mkdir(parents=True)
        # The first pass keeps files deleted just after the snapshot, the second adds new uploads.
        copy_new_media(settings.media_directory, media_output_directory)
        copy_database(database_path, staging_directory / "crewmark.db")
        copy_new_media(settings.media_directory, media_output_directory)
        staging_directory.rename(output_directory)
