"""The refusals for work on a task that is already finished."""

from crewmark.context import TransactionContext
from crewmark.errors import ConflictError
from crewmark.members.models import Membership
from crewmark.tasks.models import SkipSource, TaskInstance, TaskStatus


def find_conflict(context: TransactionContext, task: TaskInstance) -> ConflictError | None:
    """A task that the schedule dropped still takes work, which a phone may have done offline."""
    if task.completed_by and task.completed_at:
        completer = context.session.get_one(Membership, task.completed_by)
        details: dict[str, object] = {
            "completedBy": completer.id,
            "completedByName": completer.display_name,
            "completedAt": task.completed_at.isoformat().replace("+00:00", "Z"),
        }
        return ConflictError("task_already_completed", "The task is already done.", details)
    if task.status == TaskStatus.SKIPPED and task.skip_source != SkipSource.SCHEDULE:
        return ConflictError("task_skipped", "The task is skipped.", {"reason": task.skip_reason})
    return None


def require_unfinished(context: TransactionContext, task: TaskInstance) -> None:
    if conflict := find_conflict(context, task):
        raise conflict
