import os
from contextlib import contextmanager
from secrets import token_hex

from sqlalchemy import create_engine, make_url

from crewmark.migrations import migrate_database
from crewmark.orm import Base

# The URL of a role that may create databases. Without it the tests run on SQLite.
POSTGRESQL_URL = os.environ.get("CREWMARK_TEST_POSTGRESQL_URL")


class PostgresqlDatabase:
    def __init__(self, url):
        self.url = url.render_as_string(hide_password=False)
        self.engine = create_engine(url)

    def delete_rows(self):
        with self.engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())


@contextmanager
def create_postgresql_database(server_url):
    """Create a migrated database for one test process, and drop it afterwards."""
    name = f"crewmark_test_{token_hex(6)}"
    with create_engine(server_url, isolation_level="AUTOCOMMIT").connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        database = PostgresqlDatabase(make_url(server_url).set(database=name))
        try:
            migrate_database(database.url)
            yield database
        finally:
            database.engine.dispose()
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
