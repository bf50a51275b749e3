from datetime import date, datetime, time
from enum import StrEnum

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.businesses.models import Module
from crewmark.checklists.models import Checklist
from crewmark.model_list import ModelList
from crewmark.orm import Base, ClientRecord, LocationId, MembershipId, Record, TaskInstanceId
from crewmark.schemas import ApiModel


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


class SkipSource(StrEnum):
    MANAGER = "manager"
    CLOSED_DAY = "closedDay"
    SCHEDULE = "schedule"


class CheckKind(StrEnum):
    CLEANING = "cleaning"
    SAFETY = "safety"


CHECK_MODULES = {
    CheckKind.CLEANING: Module.CLEANING_SCHEDULE,
    CheckKind.SAFETY: Module.SAFETY_CHECKS,
}


class TaskEventKind(StrEnum):
    CHECKED = "checked"
    UNCHECKED = "unchecked"
    PHOTO_ADDED = "photoAdded"
    # A photo that arrived after the task was finished. It is history, not the proof.
    PHOTO_KEPT = "photoKept"
    COMPLETED = "completed"
    UNDONE = "undone"
    REOPENED = "reopened"
    SKIPPED = "skipped"


class TaskItem(ApiModel):
    """An instance's copy of a checklist item, with its sign-off."""

    id: str
    text: str
    required: bool
    checked_by: str | None = None
    checked_by_name: str | None = None
    checked_at: datetime | None = None
    received_at: datetime | None = None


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
    recurrence_type: Mapped[RecurrenceType] = mapped_column(default=RecurrenceType.NONE)
    creator_id: Mapped[MembershipId]

    @property
    def is_recurring(self) -> bool:
        return self.recurrence_type != RecurrenceType.NONE


class TaskTemplate(TaskContent, ClientRecord):
    __tablename__ = "task_templates"
    __table_args__ = (Index(None, "location_id", "created_at"),)

    checklist_id: Mapped[str | None] = mapped_column(
        ForeignKey(Checklist.id, ondelete="SET NULL"), index=True
    )
    start_date: Mapped[date]
    due_time: Mapped[time]
    weekdays: Mapped[list[int]] = mapped_column(default=list)
    month_day: Mapped[int | None]
    # False while paused.
    active: Mapped[bool] = mapped_column(default=True)
    archived: Mapped[bool] = mapped_column(default=False)
    # The last business day that generation has covered.
    generated_through: Mapped[date | None]
    # Null when the template needs no further instances.
    next_generation_at: Mapped[datetime | None] = mapped_column(index=True)


class TaskInstance(TaskContent, Record):
    __tablename__ = "task_instances"
    __table_args__ = (
        UniqueConstraint("template_id", "business_day"),
        Index(None, "location_id", "business_day", "status"),
        Index(None, "location_id", "status", "business_day"),
    )

    template_id: Mapped[str] = mapped_column(ForeignKey("task_templates.id", ondelete="CASCADE"))
    business_day: Mapped[date]
    due_at: Mapped[datetime]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    checklist_items: Mapped[list[TaskItem]] = mapped_column(
        ModelList(TypeAdapter(list[TaskItem])), default=list
    )
    photo_path: Mapped[str | None]
    photo_added_by: Mapped[MembershipId | None]
    photo_added_at: Mapped[datetime | None]
    completed_by: Mapped[MembershipId | None]
    # The robot or equipment that the task is assigned to.
    completed_on_behalf_of: Mapped[MembershipId | None]
    completed_at: Mapped[datetime | None]
    # When the completion reached the server.
    received_at: Mapped[datetime | None]
    skip_source: Mapped[SkipSource | None]
    skip_reason: Mapped[str | None]
    skipped_by: Mapped[MembershipId | None]
    revision: Mapped[int] = mapped_column(default=0)

    def advance_revision(self) -> int:
        """Number the next change to the timeline. Comments and task events share the sequence."""
        self.revision += 1
        return self.revision


class TaskEvent(Record):
    """An entry of a task's history. It is never edited or deleted."""

    __tablename__ = "task_events"
    __table_args__ = (UniqueConstraint("task_id", "revision"),)

    task_id: Mapped[TaskInstanceId]
    revision: Mapped[int]
    kind: Mapped[TaskEventKind]
    # Null when a schedule change skipped or reopened the task.
    actor_id: Mapped[MembershipId | None]
    # The item's text, the reason, or for a completion the machine that it was done for.
    text: Mapped[str]
    photo_path: Mapped[str | None]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]


class ClosedDay(Base):
    """A skipped business day. Recurring instances that are generated later start as skipped."""

    __tablename__ = "closed_days"

    location_id: Mapped[LocationId] = mapped_column(primary_key=True)
    business_day: Mapped[date] = mapped_column(primary_key=True)
    reason: Mapped[str]
    closed_by: Mapped[MembershipId]
