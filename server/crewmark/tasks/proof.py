"""Checks and the proof photo."""

from datetime import datetime

from sqlalchemy import select

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ConflictError, NotFoundError
from crewmark.idempotency import clamp_occurred_at
from crewmark.media.attachments import attach_media
from crewmark.media.models import MediaKind, RecordType
from crewmark.tasks.conflicts import find_conflict, require_unfinished
from crewmark.tasks.events import record_event
from crewmark.tasks.models import TaskEvent, TaskEventKind, TaskInstance, TaskItem
from crewmark.tasks.queries import build_task_response
from crewmark.tasks.schemas import ItemCheckRequest, TaskPhotoRequest, TaskResponse
from crewmark.tasks.visibility import require_task


def get_work_time(
    context: RequestContext, member: CurrentMember, task: TaskInstance, occurred_at: datetime | None
) -> datetime:
    day_start = member.calendar.get_day_start(task.business_day)
    return clamp_occurred_at(occurred_at, day_start, context.now)


def toggle_item(
    context: RequestContext,
    member: CurrentMember,
    task: TaskInstance,
    item: TaskItem,
    occurred_at: datetime,
) -> None:
    new_item = TaskItem(id=item.id, text=item.text, required=item.required)
    if not item.checked_by:
        new_item.checked_by, new_item.checked_by_name = member.id, member.display_name
        new_item.checked_at, new_item.received_at = occurred_at, context.now
    task.checklist_items = [new_item if old is item else old for old in task.checklist_items]
    kind = TaskEventKind.CHECKED if new_item.checked_by else TaskEventKind.UNCHECKED
    record_event(context, task, kind, member.id, text=item.text, occurred_at=occurred_at)


def set_item_check(
    context: RequestContext, task_id: str, item_id: str, request: ItemCheckRequest
) -> TaskResponse:
    """Checking a checked item changes nothing, so its first sign-off stays."""
    task, member = require_task(context, task_id)
    require_unfinished(context, task)
    item = next((item for item in task.checklist_items if item.id == item_id), None)
    if not item:
        raise NotFoundError("Checklist item", "task_item_not_found")
    if request.checked != bool(item.checked_by):
        occurred_at = get_work_time(context, member, task, request.occurred_at)
        toggle_item(context, member, task, item, occurred_at)
    return build_task_response(context, member, task)


def set_photo(
    context: RequestContext, task_id: str, request: TaskPhotoRequest
) -> TaskResponse | ConflictError:
    """A finished task keeps the photo in its history and refuses it as proof.

    That refusal is returned instead of raised, because raising would roll the history back.
    """
    task, member = require_task(context, task_id)
    path = request.photo_path
    conflict = find_conflict(context, task)
    earlier_kinds = context.session.scalars(
        select(TaskEvent.kind).filter_by(task_id=task.id, photo_path=path)
    ).all()
    # A photo that was only kept in the history becomes the proof once the task is open again.
    kind = TaskEventKind.PHOTO_KEPT if conflict else TaskEventKind.PHOTO_ADDED
    is_replay = TaskEventKind.PHOTO_ADDED in earlier_kinds or kind in earlier_kinds
    if not is_replay:
        attach_media(context, member, path, MediaKind.PHOTO, RecordType.TASK, task.id, task.id)
        occurred_at = get_work_time(context, member, task, request.occurred_at)
        record_event(context, task, kind, member.id, photo_path=path, occurred_at=occurred_at)
        if not conflict:
            task.photo_path, task.photo_added_by, task.photo_added_at = path, member.id, occurred_at
    return conflict or build_task_response(context, member, task)
