"""Where a "Show next time" comment appears: on the next instance that is not skipped.

It also appears on the skipped instances before that one, since a manager can reopen them.
"""

from datetime import date

from sqlalchemy import bindparam, func, select

from crewmark.comments.models import Comment
from crewmark.context import TransactionContext
from crewmark.tasks.models import TaskInstance, TaskStatus

OF_TEMPLATE = TaskInstance.template_id == bindparam("template_id")
IS_EARLIER = TaskInstance.business_day < bindparam("business_day")
IS_LATER = TaskInstance.business_day > bindparam("business_day")

UNSKIPPED_DAYS = (
    select(TaskInstance.business_day)
    .where(OF_TEMPLATE, TaskInstance.status != TaskStatus.SKIPPED)
    .correlate(None)
    .limit(1)
)
PREVIOUS_DAY = UNSKIPPED_DAYS.where(IS_EARLIER).order_by(TaskInstance.business_day.desc())
NEXT_DAY = UNSKIPPED_DAYS.where(IS_LATER).order_by(TaskInstance.business_day)

# The condition on Comment for those pinned to the instance of `template_id` on `business_day`.
IS_HANDED_OVER = Comment.pin_to_next_instance & Comment.task_id.in_(
    select(TaskInstance.id).where(
        OF_TEMPLATE,
        IS_EARLIER,
        TaskInstance.business_day >= func.coalesce(PREVIOUS_DAY.scalar_subquery(), date.min),
    )
)

TARGET_QUERY = select(TaskInstance).where(
    OF_TEMPLATE,
    IS_LATER,
    TaskInstance.business_day <= func.coalesce(NEXT_DAY.scalar_subquery(), date.max),
)


def get_handover_parameters(task: TaskInstance) -> dict[str, object]:
    return {"template_id": task.template_id, "business_day": task.business_day}


def list_handover_targets(context: TransactionContext, task: TaskInstance) -> list[TaskInstance]:
    """Return the instances that show the pinned comments of `task`."""
    return list(context.session.scalars(TARGET_QUERY, get_handover_parameters(task)))
