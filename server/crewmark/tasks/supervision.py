"""What a manager does to tasks: reopen and skip, one task or a whole day."""

from sqlalchemy import ColumnElement, delete, select

from crewmark.context import CurrentMember, RequestContext
from crewmark.food_safety.check_logs import revoke_check_log
from crewmark.members.access import require_manager
from crewmark.members.roster import list_roster
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members
from crewmark.tasks.conflicts import require_unfinished
from crewmark.tasks.events import mark_reopened, mark_skipped
from crewmark.tasks.generation import reapply_templates
from crewmark.tasks.models import ClosedDay, SkipSource, TaskInstance, TaskStatus
from crewmark.tasks.overdue import build_earlier_overdue_filter
from crewmark.tasks.queries import build_task_response, list_day_tasks
from crewmark.tasks.schemas import (
    ReopenDayRequest,
    SkipDayRequest,
    TaskDayQuery,
    TaskDayResponse,
    TaskResponse,
)
from crewmark.tasks.template_queries import require_template
from crewmark.tasks.visibility import list_task_viewers, require_task


def require_managed_task(
    context: RequestContext, task_id: str
) -> tuple[TaskInstance, CurrentMember]:
    task, _ = require_task(context, task_id)
    return task, require_manager(context, task.location_id)


def list_instances(context: RequestContext, *conditions: ColumnElement[bool]) -> list[TaskInstance]:
    return list(context.session.scalars(select(TaskInstance).where(*conditions)))


def reopen_task(context: RequestContext, task_id: str, reason: str) -> TaskResponse:
    task, manager = require_managed_task(context, task_id)
    viewers = list_task_viewers(task, list_roster(context, task.location_id))
    if task.completed_by in {viewer.id for viewer in viewers} - {manager.id}:
        content = NotificationContent(
            kind=NotificationKind.TASK_REOPENED,
            location_id=task.location_id,
            actor_name=manager.display_name,
            subject=task.title,
            body=reason,
            task_id=task.id,
        )
        notify_members(context, [task.completed_by], content)
    if task.status != TaskStatus.OPEN:
        mark_reopened(context, task, manager.id, reason)
        revoke_check_log(context, task, manager.id)
    return build_task_response(context, manager, task)


def skip_task(context: RequestContext, task_id: str, reason: str) -> TaskResponse:
    task, manager = require_managed_task(context, task_id)
    if task.status != TaskStatus.SKIPPED:
        require_unfinished(context, task)
        mark_skipped(context, task, SkipSource.MANAGER, manager.id, reason)
    return build_task_response(context, manager, task)


def skip_overdue_tasks(context: RequestContext, template_id: str, reason: str) -> None:
    """Skip what the template has left open on earlier business days."""
    _, manager = require_template(context, template_id)
    is_overdue = build_earlier_overdue_filter(context, manager)
    for task in list_instances(context, is_overdue, TaskInstance.template_id == template_id):
        mark_skipped(context, task, SkipSource.MANAGER, manager.id, reason)


def build_day_filter(request: ReopenDayRequest) -> ColumnElement[bool]:
    return (TaskInstance.location_id == request.location_id) & (
        TaskInstance.business_day == request.day
    )


def build_day_response(context: RequestContext, request: ReopenDayRequest) -> TaskDayResponse:
    context.session.flush()
    return list_day_tasks(context, TaskDayQuery(location_id=request.location_id, day=request.day))


def skip_day(context: RequestContext, request: SkipDayRequest) -> TaskDayResponse:
    manager = require_manager(context, request.location_id)
    context.session.merge(
        ClosedDay(
            location_id=request.location_id,
            business_day=request.day,
            reason=request.reason,
            closed_by=manager.id,
        )
    )
    is_open = TaskInstance.status == TaskStatus.OPEN
    for task in list_instances(context, build_day_filter(request), is_open):
        mark_skipped(context, task, SkipSource.CLOSED_DAY, manager.id, request.reason)
    return build_day_response(context, request)


def reopen_day(context: RequestContext, request: ReopenDayRequest) -> TaskDayResponse:
    manager = require_manager(context, request.location_id)
    context.session.execute(
        delete(ClosedDay).where(
            ClosedDay.location_id == request.location_id, ClosedDay.business_day == request.day
        )
    )
    is_closed = TaskInstance.skip_source == SkipSource.CLOSED_DAY
    for task in list_instances(context, build_day_filter(request), is_closed):
        mark_reopened(context, task, manager.id)
    # These instances missed the template edits that were made while they were skipped.
    reapply_templates(context, request.location_id)
    return build_day_response(context, request)
