"""Support for writes that a phone replays: client-generated ids and client times."""

from datetime import datetime
from typing import TypeVar

from crewmark.context import RequestContext
from crewmark.errors import ConflictError
from crewmark.orm import ClientRecord

RecordT = TypeVar("RecordT", bound=ClientRecord)


class IdConflictError(ConflictError):
    def __init__(self, record_id: str) -> None:
        super().__init__("id_conflict", f"id {record_id} belongs to another record.")


def find_replayed_record(
    context: RequestContext, model: type[RecordT], record_id: str
) -> RecordT | None:
    """Return the record if the caller has already created it, and refuse anyone else's id.

    The caller must still check that the user may see the returned record.
    """
    record = context.find_record(model, record_id)
    if record and record.created_by_user_id != context.user.id:
        raise IdConflictError(record_id)
    return record


def clamp_occurred_at(occurred_at: datetime | None, earliest: datetime, now: datetime) -> datetime:
    """Return when a queued write happened: not before `earliest`, and never in the future."""
    return min(max(occurred_at or now, earliest), now)
