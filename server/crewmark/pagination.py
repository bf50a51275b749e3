"""Lists: `{items, nextCursor}`, paged by a keyset cursor."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Generic, TypeVar

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from crewmark.orm import Record
from crewmark.schemas import ApiModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

ItemT = TypeVar("ItemT")
RecordT = TypeVar("RecordT", bound=Record)

PageLimit = Annotated[int, Field(ge=1, le=200)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class PageQuery(ApiModel):
    """Subclass it to add filters, and declare it as `Annotated[..., Query()]`."""

    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,17}_[0-9a-f-]{36}$")] | None = None
    limit: PageLimit = 50


def fetch_newest_page(
    session: Session,
    statement: Select[RecordT],
    instant_column: InstrumentedAttribute[datetime],
    query: PageQuery,
) -> tuple[Sequence[RecordT], str | None]:
    """Return one page of `statement`, newest `instant_column` first, and the next cursor."""
    id_column = instant_column.class_.id
    if query.cursor:
        microseconds, last_id = query.cursor.split("_")
        last_instant = EPOCH + int(microseconds) * MICROSECOND
        statement = statement.where(tuple_(instant_column, id_column) < (last_instant, last_id))
    statement = statement.order_by(instant_column.desc(), id_column.desc())
    records = session.scalars(statement.limit(query.limit + 1)).all()
    if len(records) <= query.limit:
        return records, None
    last = records[query.limit - 1]
    last_microseconds = (getattr(last, instant_column.key) - EPOCH) // MICROSECOND
    return records[: query.limit], f"{last_microseconds}_{last.id}"
