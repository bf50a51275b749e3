"""Reads the tasks that were left open on earlier business days."""

from sqlalchemy import ColumnElement, and_, func, select

from crewmark.context import CurrentMember, RequestContext
from crewmark.members.access import require_member
from crewmark.pagination import Page, fetch_newest_page
from crewmark.tasks.models import TaskInstance, TaskStatus
from crewmark.tasks.queries import TASKS_BY_ID_QUERY, fetch_tasks
from crewmark.tasks.schemas import (
    OverdueGroup,
    OverdueGroupsResponse,
    OverdueTaskQuery,
    TaskResponse,
)
from crewmark.tasks.visibility import build_task_filter

MAX_GROUP_COUNT = 100


def build_earlier_overdue_filter(
    context: RequestContext, member: CurrentMember
) -> ColumnElement[bool]:
    return and_(
        build_task_filter(context, member),
        TaskInstance.status == TaskStatus.OPEN,
        TaskInstance.business_day < member.calendar.get_business_day(context.now),
    )


def list_overdue_groups(context: RequestContext, location_id: str) -> OverdueGroupsResponse:
    """Return a group for each template, the most recently due first."""
    member = require_member(context, location_id)
    groups = (
        select(
            TaskInstance.template_id,
            func.count().label("task_count"),
            func.min(TaskInstance.business_day).label("first_day"),
            func.max(TaskInstance.business_day).label("last_day"),
        )
        .where(build_earlier_overdue_filter(context, member))
        .group_by(TaskInstance.template_id)
        .subquery()
    )
    is_latest_task = and_(
        TaskInstance.template_id == groups.c.template_id,
        TaskInstance.business_day == groups.c.last_day,
    )
    rows = context.session.execute(
        select(TaskInstance.id, groups.c.task_count, groups.c.first_day)
        .join(groups, is_latest_task)
        .order_by(TaskInstance.due_at.desc())
    ).all()
    rows_by_task_id = {row.id: row for row in rows[:MAX_GROUP_COUNT]}
    tasks = fetch_tasks(context, member, TASKS_BY_ID_QUERY, {"task_ids": list(rows_by_task_id)})
    return OverdueGroupsResponse(
        task_count=sum(row.task_count for row in rows),
        items=[
            OverdueGroup(
                task_count=rows_by_task_id[task.id].task_count,
                first_day=rows_by_task_id[task.id].first_day,
                latest_task=task,
            )
            for task in tasks
        ],
    )


def list_overdue_tasks(context: RequestContext, query: OverdueTaskQuery) -> Page[TaskResponse]:
    member = require_member(context, query.location_id)
    statement = select(TaskInstance).where(build_earlier_overdue_filter(context, member))
    if query.template_id:
        statement = statement.where(TaskInstance.template_id == query.template_id)
    tasks, next_cursor = fetch_newest_page(context.session, statement, TaskInstance.due_at, query)
    parameters = {"task_ids": [task.id for task in tasks]}
    items = fetch_tasks(context, member, TASKS_BY_ID_QUERY, parameters)
    return Page(items=items, next_cursor=next_cursor)
