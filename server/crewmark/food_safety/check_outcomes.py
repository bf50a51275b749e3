from datetime import datetime
from enum import StrEnum

from crewmark.tasks.models import TaskInstance, TaskStatus


class CheckOutcome(StrEnum):
    DUE = "due"
    SIGNED = "signed"
    LATE = "late"
    SKIPPED = "skipped"
    MISSED = "missed"


def get_outcome(task: TaskInstance, now: datetime) -> CheckOutcome:
    """A missed task stays open, so it can still become late."""
    if task.status == TaskStatus.SKIPPED:
        return CheckOutcome.SKIPPED
    if task.completed_at:
        return CheckOutcome.LATE if task.completed_at > task.due_at else CheckOutcome.SIGNED
    return CheckOutcome.MISSED if now > task.due_at else CheckOutcome.DUE
