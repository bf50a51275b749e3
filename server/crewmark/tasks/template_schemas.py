from datetime import date, datetime
from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from crewmark.members.models import MemberKind
from crewmark.pagination import Page, PageQuery
from crewmark.schemas import ApiModel, Day, Id, RoleTag, Text, Title
from crewmark.tasks.models import CheckKind, RecurrenceType

Description = Annotated[Text, Field(max_length=2000)]
DueTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekday = Annotated[int, Field(ge=1, le=7)]


class Recurrence(ApiModel):
    type: RecurrenceType
    weekdays: Annotated[list[Weekday], Field(max_length=7)] | None = None
    month_day: Annotated[int, Field(ge=1, le=31)] | None = None

    @model_validator(mode="after")
    def normalize_fields(self) -> Self:
        """Require the field that `type` needs, and clear the other."""
        is_weekly = self.type == RecurrenceType.WEEKLY
        is_monthly = self.type == RecurrenceType.MONTHLY
        if is_weekly and not self.weekdays:
            raise ValueError("weekdays is required when type is weekly.")
        if is_monthly and not self.month_day:
            raise ValueError("monthDay is required when type is monthly.")
        self.weekdays = sorted(set(self.weekdays or [])) if is_weekly else []
        self.month_day = self.month_day if is_monthly else None
        return self


class TaskTemplateCreate(ApiModel):
    id: Id
    location_id: Id
    title: Title
    description: Description | None = None
    assignee_id: Id | None = None
    assignee_role_tag: RoleTag | None = None
    checklist_id: Id | None = None
    check_kind: CheckKind | None = None
    photo_required: bool = False
    start_date: Day
    due_time: DueTime
    recurrence: Recurrence


class TaskTemplateUpdate(ApiModel):
    """Null clears `description`, `checklistId` and `checkKind`. One assignee replaces the other."""

    title: Title | None = None
    description: Description | None = None
    assignee_id: Id | None = None
    assignee_role_tag: RoleTag | None = None
    checklist_id: Id | None = None
    check_kind: CheckKind | None = None
    photo_required: bool | None = None
    start_date: Day | None = None
    due_time: DueTime | None = None
    recurrence: Recurrence | None = None
    active: bool | None = None
    archived: bool | None = None


class TaskTemplateQuery(PageQuery):
    location_id: Id
    archived: bool = False


class TaskTemplateResponse(ApiModel):
    id: str
    location_id: str
    title: str
    description: str
    assignee_id: str | None
    assignee_role_tag: str | None
    assignee_name: str | None
    assignee_kind: MemberKind | None
    # False when no active person holds the role tag, or shares one with the assigned machine.
    has_assignees: bool
    checklist_id: str | None
    check_kind: CheckKind | None
    photo_required: bool
    start_date: date
    due_time: str
    recurrence: Recurrence
    active: bool
    archived: bool
    created_at: datetime


class TaskTemplatePage(Page[TaskTemplateResponse]):
    # False only at a location that has never had a task, archived and past ones included.
    has_any_template: bool
