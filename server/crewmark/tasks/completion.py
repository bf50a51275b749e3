"""Completing a task, and undoing that."""

from datetime import timedelta

from sqlalchemy import bindparam, update

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ConflictError, UnprocessableError
from crewmark.food_safety.check_logs import record_check_log, revoke_check_log
from crewmark.idempotency import IdConflictError
from crewmark.members.models import MemberKind, Membership
from crewmark.tasks.conflicts import require_unfinished
from crewmark.tasks.events import clear_outcome, record_event
from crewmark.tasks.models import TaskEvent, TaskEventKind, TaskInstance, TaskStatus
from crewmark.tasks.proof import get_work_time
from crewmark.tasks.queries import build_task_response
from crewmark.tasks.schemas import TaskActionRequest, TaskResponse
from crewmark.tasks.visibility import require_task

UNDO_WINDOW = timedelta(minutes=5)

CLAIM_COMPLETION = (
    update(TaskInstance)
    .where(TaskInstance.id == bindparam("task_id"), TaskInstance.status != TaskStatus.DONE)
    .values(status=TaskStatus.DONE)
)


def is_replayed_action(
    context: RequestContext,
    member: CurrentMember,
    task: TaskInstance,
    kind: TaskEventKind,
    event_id: str,
) -> bool:
    event = context.find_record(TaskEvent, event_id)
    if event and (event.task_id, event.actor_id, event.kind) != (task.id, member.id, kind):
        require_unfinished(context, task)
        raise IdConflictError(event_id)
    return event is not None


def require_completable(context: RequestContext, member: CurrentMember, task: TaskInstance) -> None:
    require_unfinished(context, task)
    if task.is_recurring and task.business_day > member.calendar.get_business_day(context.now):
        raise UnprocessableError(
            "task_not_started", f"A recurring task cannot be completed before {task.business_day}."
        )
    missing_item_ids = [
        item.id for item in task.checklist_items if item.required and not item.checked_by
    ]
    is_photo_missing = task.photo_required and not task.photo_path
    if missing_item_ids or is_photo_missing:
        raise UnprocessableError(
            "task_requirements_unmet",
            "A required checklist item or the required photo is missing.",
            {"missingItemIds": missing_item_ids, "photoMissing": is_photo_missing},
        )


def claim_completion(context: RequestContext, task: TaskInstance) -> None:
    """A conditional update, so that the database itself allows one winner."""
    result = context.execute(CLAIM_COMPLETION, {"task_id": task.id})
    if result.rowcount == 0:
        context.session.refresh(task)
        require_unfinished(context, task)


def find_assigned_machine(context: RequestContext, task: TaskInstance) -> Membership | None:
    assignee = context.session.get(Membership, task.assignee_id) if task.assignee_id else None
    return assignee if assignee and assignee.kind != MemberKind.PERSON else None


def mark_done(
    context: RequestContext, member: CurrentMember, task: TaskInstance, request: TaskActionRequest
) -> None:
    machine = find_assigned_machine(context, task)
    clear_outcome(task)
    task.status = TaskStatus.DONE
    task.completed_by, task.received_at = member.id, context.now
    task.completed_on_behalf_of = machine.id if machine else None
    task.completed_at = get_work_time(context, member, task, request.occurred_at)
    record_event(
        context,
        task,
        TaskEventKind.COMPLETED,
        member.id,
        text=machine.display_name if machine else "",
        occurred_at=task.completed_at,
        event_id=request.id,
    )
    record_check_log(context, task)


def complete_task(
    context: RequestContext, task_id: str, request: TaskActionRequest
) -> TaskResponse:
    task, member = require_task(context, task_id)
    if not is_replayed_action(context, member, task, TaskEventKind.COMPLETED, request.id):
        require_completable(context, member, task)
        claim_completion(context, task)
        mark_done(context, member, task, request)
    return build_task_response(context, member, task)


def undo_completion(
    context: RequestContext, task_id: str, request: TaskActionRequest
) -> TaskResponse:
    """The window counts in the time of the work, so an undo that was queued offline is valid."""
    task, member = require_task(context, task_id)
    is_replay = is_replayed_action(context, member, task, TaskEventKind.UNDONE, request.id)
    if task.completed_at and not is_replay:
        if task.completed_by != member.id:
            require_unfinished(context, task)
        occurred_at = get_work_time(context, member, task, request.occurred_at)
        if occurred_at - task.completed_at > UNDO_WINDOW:
            raise ConflictError("task_undo_expired", f"The undo window is {UNDO_WINDOW}.")
        clear_outcome(task)
        record_event(
            context,
            task,
            TaskEventKind.UNDONE,
            member.id,
            occurred_at=occurred_at,
            event_id=request.id,
        )
        revoke_check_log(context, task, member.id)
    return build_task_response(context, member, task)
