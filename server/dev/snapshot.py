import sqlite3
from contextlib import closing
from pathlib import Path
from shutil import copytree


class DataSnapshot:
    """A copy of the dev server's SQLite database and media, for resetting between scenarios."""

    def __init__(self, data_directory: Path) -> None:
        self._database_path = data_directory / "crewmark.db"
        self._media_directory = data_directory / "media"
        self._media_copy_directory = data_directory / "media-snapshot"
        self._database_copy = sqlite3.connect(":memory:")
        with closing(sqlite3.connect(self._database_path)) as database:
            database.backup(self._database_copy)
        self._media_directory.mkdir(exist_ok=True)
        copytree(self._media_directory, self._media_copy_directory, dirs_exist_ok=True)

    def restore(self) -> None:
        with closing(sqlite3.connect(self._database_path)) as database:
            self._database_copy.backup(database)
        copytree(self._media_copy_directory, self._media_directory, dirs_exist_ok=True)
