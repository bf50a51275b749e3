"""State changes that several services share, each recorded in the task's history."""

from datetime import datetime

from sqlalchemy import or_

from crewmark.context import TransactionContext
from crewmark.orm import generate_id
from crewmark.tasks.models import SkipSource, TaskEvent, TaskEventKind, TaskInstance, TaskStatus

# Lists and reports leave out an instance that a schedule change dropped before anyone touched it.
IS_LISTED = or_(
    TaskInstance.status != TaskStatus.SKIPPED,
    TaskInstance.skip_source != SkipSource.SCHEDULE,
    TaskInstance.revision > 0,
)


def record_event(
    context: TransactionContext,
    task: TaskInstance,
    kind: TaskEventKind,
    actor_id: str | None,
    *,
    text: str = "",
    photo_path: str | None = None,
    occurred_at: datetime | None = None,
    event_id: str | None = None,
) -> None:
    # An event would mark the task as touched, so the schedule records none on an untouched one.
    if actor_id is None and task.revision == 0:
        return
    context.session.add(
        TaskEvent(
            id=event_id or generate_id(),
            task_id=task.id,
            revision=task.advance_revision(),
            kind=kind,
            actor_id=actor_id,
            text=text,
            photo_path=photo_path,
            occurred_at=occurred_at or context.now,
            received_at=context.now,
        )
    )


def mark_skipped(
    context: TransactionContext,
    task: TaskInstance,
    source: SkipSource,
    actor_id: str | None = None,
    reason: str | None = None,
) -> None:
    task.status = TaskStatus.SKIPPED
    task.skip_source, task.skipped_by, task.skip_reason = source, actor_id, reason
    record_event(context, task, TaskEventKind.SKIPPED, actor_id, text=reason or "")


def clear_outcome(task: TaskInstance) -> None:
    """Make a done or skipped task open. Its checks and photo stay."""
    task.status = TaskStatus.OPEN
    task.completed_by = task.completed_on_behalf_of = None
    task.completed_at = task.received_at = None
    task.skip_source = task.skipped_by = task.skip_reason = None


def mark_reopened(
    context: TransactionContext, task: TaskInstance, actor_id: str | None = None, reason: str = ""
) -> None:
    clear_outcome(task)
    record_event(context, task, TaskEventKind.REOPENED, actor_id, text=reason)
