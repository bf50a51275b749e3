from datetime import date, datetime

from crewmark.media.schemas import MediaPath
from crewmark.members.models import MemberKind
from crewmark.pagination import Page, PageQuery
from crewmark.schemas import ApiModel, Day, Id, Instant, Reason
from crewmark.tasks.models import CheckKind, RecurrenceType, SkipSource, TaskItem, TaskStatus


class ItemCheck(ApiModel):
    item_id: str
    checked_by: str
    checked_at: datetime


class TaskResponse(ApiModel):
    """Lists carry whole tasks, so that one request prepares a phone for a day offline."""

    id: str
    template_id: str
    location_id: str
    business_day: date
    due_at: datetime
    status: TaskStatus
    title: str
    description: str
    recurrence_type: RecurrenceType
    check_kind: CheckKind | None
    assignee_id: str | None
    assignee_name: str | None
    assignee_kind: MemberKind | None
    assignee_role_tag: str | None
    # False for a task that the caller sees only to supervise it.
    is_own: bool
    checklist_items: list[TaskItem]
    item_checks: list[ItemCheck]
    photo_required: bool
    photo_path: str | None
    photo_added_by: str | None
    photo_added_by_name: str | None
    photo_added_at: datetime | None
    completed_by: str | None
    completed_by_name: str | None
    completed_on_behalf_of: str | None
    completed_at: datetime | None
    received_at: datetime | None
    skip_source: SkipSource | None
    skip_reason: str | None
    skipped_by_name: str | None
    comment_count: int
    unread_comment_count: int
    # Never decreases, so a client can tell which of two copies is newer.
    revision: int


class TaskDayQuery(ApiModel):
    location_id: Id
    day: Day | None = None


class TaskDayResponse(Page[TaskResponse]):
    business_day: date
    # Set when a manager has skipped the whole day.
    closed_reason: str | None


class OverdueTaskQuery(PageQuery):
    location_id: Id
    template_id: Id | None = None


class OverdueGroup(ApiModel):
    """The overdue tasks that one template has left on earlier business days."""

    task_count: int
    first_day: date
    latest_task: TaskResponse


class OverdueGroupsResponse(Page[OverdueGroup]):
    # Across all groups, including those past the limit of `items`.
    task_count: int


class ItemCheckRequest(ApiModel):
    checked: bool
    occurred_at: Instant | None = None


class TaskPhotoRequest(ApiModel):
    photo_path: MediaPath
    occurred_at: Instant | None = None


class TaskActionRequest(ApiModel):
    """A completion or its undo. `id` becomes the id of the task event."""

    id: Id
    occurred_at: Instant | None = None


class TaskReasonRequest(ApiModel):
    reason: Reason


class ReopenDayRequest(ApiModel):
    location_id: Id
    day: Day


class SkipDayRequest(ReopenDayRequest):
    reason: Reason
