"""Alembic's environment. It migrates the database named by CREWMARK_DATABASE_URL."""

from typing import Literal

from alembic import context
from sqlalchemy import TypeDecorator, event

# The routers import every model, which registers every table.
import crewmark.application  # noqa: F401
from crewmark.database import Database
from crewmark.orm import Base
from crewmark.settings import StorageSettings, load_settings


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Keep application types out of migration files, which must never change."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def run_migrations(database: Database) -> None:
    engine = database.write_engine
    if engine.dialect.name == "sqlite":
        # A batch migration drops and recreates its table, which would cascade to child rows.
        event.listen(
            engine, "connect", lambda connection, _: connection.execute("PRAGMA foreign_keys=OFF")
        )
    with engine.begin() as connection:
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
        )
        context.run_migrations()
    database.close()


database_url = context.config.attributes.get("database_url")
run_migrations(Database(database_url or load_settings(StorageSettings).database_url))
