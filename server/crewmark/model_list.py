"""A column that stores a short list of Pydantic models as JSON text."""

from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, Text, TypeDecorator


class ModelList(TypeDecorator[list[Any]]):
    """Changes in place are not tracked: assign a new list."""

    impl = Text
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[list[Any]]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_bind_param(self, value: list[Any] | None, dialect: Dialect) -> str:
        return self.adapter.dump_json(value or [], exclude_none=True).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> list[Any]:
        return self.adapter.validate_json(value) if value else []
