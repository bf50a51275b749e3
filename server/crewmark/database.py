"""Runs each transaction whole, commit included, on a bounded set of threads."""

import sqlite3
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from pydantic_core import from_json
from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session
from tenacity import retry, retry_if_exception, stop_after_delay, wait_random_exponential

ResultT = TypeVar("ResultT")

# SQLite has one writer, and more reader threads only contend for the GIL.
THREAD_COUNTS = {"sqlite": 1, "postgresql": 4}
LOCK_TIMEOUT_SECONDS = 10
# With a small page cache, a large transaction writes the same pages many times.
READ_CACHE_KIB, WRITE_CACHE_KIB = 2 * 1024, 32 * 1024
# PostgreSQL reports a lost race as serialization_failure, deadlock_detected or unique_violation.
RETRYABLE_SQL_STATES = ("40001", "40P01", "23505")


def create_sqlite_engine(url: URL, begin_statement: str, page_cache_kib: int) -> Engine:
    Path(str(url.database)).parent.mkdir(parents=True, exist_ok=True)
    engine = create_engine(
        url,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={"timeout": LOCK_TIMEOUT_SECONDS},
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _: object) -> None:
        connection.isolation_level = None
        connection.execute("PRAGMA journal_mode=WAL")
        connection.execute("PRAGMA synchronous=FULL")
        connection.execute("PRAGMA foreign_keys=ON")
        connection.execute(f"PRAGMA cache_size=-{page_cache_kib}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine


def create_postgresql_engine(url: URL, isolation_level: str) -> Engine:
    return create_engine(
        url, hide_parameters=True, isolation_level=isolation_level, pool_pre_ping=True
    )


def is_write_conflict(error: BaseException) -> bool:
    return (
        isinstance(error, DBAPIError)
        and getattr(error.orig, "sqlstate", None) in RETRYABLE_SQL_STATES
    )


class Database:
    """Writes are serializable, also across processes, so a service may check and then write.

    PostgreSQL achieves that by failing one of two conflicting transactions, which is then run
    again. A transaction function must therefore have no effect outside its session.
    """

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url)
        backend_name = url.get_backend_name()
        if backend_name == "sqlite":
            self.read_engine = create_sqlite_engine(url, "BEGIN", READ_CACHE_KIB)
            self.write_engine = create_sqlite_engine(url, "BEGIN IMMEDIATE", WRITE_CACHE_KIB)
        else:
            self.read_engine = create_postgresql_engine(url, "REPEATABLE READ")
            self.write_engine = create_postgresql_engine(url, "SERIALIZABLE")
        self._read_limiter = CapacityLimiter(THREAD_COUNTS[backend_name])
        self._write_limiter = CapacityLimiter(THREAD_COUNTS[backend_name])

    async def read(self, function: Callable[[Session], ResultT]) -> ResultT:
        return await to_thread.run_sync(self.read_sync, function, limiter=self._read_limiter)

    async def write(self, function: Callable[[Session], ResultT]) -> ResultT:
        return await to_thread.run_sync(self.write_sync, function, limiter=self._write_limiter)

    def read_sync(self, function: Callable[[Session], ResultT]) -> ResultT:
        with Session(self.read_engine, autoflush=False) as session:
            return function(session)

    @retry(
        retry=retry_if_exception(is_write_conflict),
        wait=wait_random_exponential(multiplier=0.005, max=0.2),
        stop=stop_after_delay(LOCK_TIMEOUT_SECONDS),
        reraise=True,
    )
    def write_sync(self, function: Callable[[Session], ResultT]) -> ResultT:
        with Session(self.write_engine, expire_on_commit=False) as session, session.begin():
            return function(session)

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()
