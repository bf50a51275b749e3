"""Keeps the CheckLog in step with the completion of a cleaning or safety task."""

from sqlalchemy import update

from crewmark.context import TransactionContext
from crewmark.food_safety.models import CheckLog
from crewmark.tasks.models import TaskInstance


def record_check_log(context: TransactionContext, task: TaskInstance) -> None:
    """Copy `completed_by` and `completed_at` into a CheckLog. Other tasks are ignored."""
    if task.check_kind:
        context.insert(
            CheckLog(
                location_id=task.location_id,
                kind=task.check_kind,
                task_instance_id=task.id,
                signed_by=task.completed_by,
                signed_at=task.completed_at,
                received_at=context.now,
            )
        )


def revoke_check_log(context: TransactionContext, task: TaskInstance, member_id: str) -> None:
    """Record that `member_id` undid or reopened `task`. Other tasks are ignored."""
    if task.check_kind:
        context.session.execute(
            update(CheckLog)
            .where(CheckLog.task_instance_id == task.id, CheckLog.revoked_at.is_(None))
            .values(revoked_by=member_id, revoked_at=context.now)
        )
