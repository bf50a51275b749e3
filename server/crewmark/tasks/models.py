from datetime import date, datetime, time
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import ClientRecord, LocationId, MembershipId, Record


class RecurrenceType(StrEnum):
    NONE = "none"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class TaskStatus(StrEnum):
    OPEN = "open"
    DONE = "done"
    # Never stored: derived for an open task that is past its due time.
    OVERDUE = "overdue"
    SKIPPED = "skipped"


class CheckKind(StrEnum):
    CLEANING = "cleaning"
    SAFETY = "safety"


class TaskContent:
    """The fields that an instance copies from its template."""

    location_id: Mapped[LocationId]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    assignee_id: Mapped[MembershipId | None]
    assignee_role_tag: Mapped[str | None]
    # `get_role_tag_key(assignee_role_tag)`.
    assignee_role_key: Mapped[str | None]
    photo_required: Mapped[bool] = mapped_column(default=False)
    check_kind: Mapped[CheckKind | None]
    creator_id: Mapped[MembershipId]


class TaskTemplate(TaskContent, ClientRecord):
    __tablename__ = "task_templates"

    start_date: Mapped[date]
    due_time: Mapped[time]
    recurrence_type: Mapped[RecurrenceType] = mapped_column(default=RecurrenceType.NONE)
    active: Mapped[bool] = mapped_column(default=True)


class TaskInstance(TaskContent, Record):
    __tablename__ = "task_instances"
    __table_args__ = (
        UniqueConstraint("template_id", "business_day"),
        Index(None, "location_id", "business_day"),
    )

    template_id: Mapped[str] = mapped_column(ForeignKey("task_templates.id", ondelete="CASCADE"))
    business_day: Mapped[date]
    due_at: Mapped[datetime]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    completed_by: Mapped[MembershipId | None]
    completed_at: Mapped[datetime | None]
    photo_path: Mapped[str | None]
    revision: Mapped[int] = mapped_column(default=0)

    def advance_revision(self) -> int:
        """Number the next change to the timeline. Comments and task events share the sequence."""
        self.revision += 1
        return self.revision
