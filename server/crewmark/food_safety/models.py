from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import ClientRecord, LocationId, MembershipId, Record, TaskInstanceId
from crewmark.tasks.models import CheckKind, TaskInstance

# The check history pages through this index.
Index(None, TaskInstance.location_id, TaskInstance.check_kind, TaskInstance.due_at)


class TempLog(ClientRecord):
    """One reading. It is never deleted, and only the mistake columns are ever updated."""

    __tablename__ = "temp_logs"
    __table_args__ = (
        Index(None, "equipment_id", "logged_at"),
        Index(None, "location_id", "business_day"),
    )

    location_id: Mapped[LocationId]
    equipment_id: Mapped[MembershipId] = mapped_column(index=False)
    business_day: Mapped[date]
    value_c: Mapped[float]
    # The unit's limits when the server received the reading.
    min_c: Mapped[float]
    max_c: Mapped[float]
    passed: Mapped[bool]
    note: Mapped[str]
    logged_by: Mapped[MembershipId]
    # The time of the reading. `created_at` is when the server received it.
    logged_at: Mapped[datetime]
    mistake_reason: Mapped[str | None]
    mistake_marked_by: Mapped[MembershipId | None]
    mistake_marked_at: Mapped[datetime | None]


class CheckLog(Record):
    """One sign-off of a check. Undoing or reopening the task revokes it and keeps the row."""

    __tablename__ = "check_logs"

    location_id: Mapped[LocationId] = mapped_column(index=True)
    kind: Mapped[CheckKind]
    task_instance_id: Mapped[TaskInstanceId] = mapped_column(index=True)
    signed_by: Mapped[MembershipId]
    signed_at: Mapped[datetime]
    received_at: Mapped[datetime]
    revoked_by: Mapped[MembershipId | None]
    revoked_at: Mapped[datetime | None]
