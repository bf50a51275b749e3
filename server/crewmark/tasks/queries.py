"""Reads tasks."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from crewmark.comments.counts import COMMENT_COUNT, UNREAD_COMMENT_COUNT
from crewmark.context import CurrentMember, RequestContext
from crewmark.members.access import require_member
from crewmark.members.models import MemberKind, Membership
from crewmark.members.roster import list_roster
from crewmark.tasks.events import IS_LISTED
from crewmark.tasks.models import ClosedDay, TaskInstance, TaskStatus
from crewmark.tasks.schemas import (
    TaskDayQuery,
    TaskDayResponse,
    TaskResponse,
)
from crewmark.tasks.visibility import get_assignee_scope, require_task


def select_member_column(
    column: InstrumentedAttribute[Any], member_id: InstrumentedAttribute[str | None], label: str
) -> ColumnElement[Any]:
    return select(column).where(Membership.id == member_id).scalar_subquery().label(label)


TASK_QUERY = select(
    *(
        column
        for column in TaskInstance.__table__.columns
        if column.key in (*TaskResponse.model_fields, "assignee_role_key")
    ),
    select_member_column(Membership.kind, TaskInstance.assignee_id, "assignee_kind"),
    select_member_column(Membership.display_name, TaskInstance.assignee_id, "assignee_name"),
    select_member_column(Membership.display_name, TaskInstance.completed_by, "completed_by_name"),
    select_member_column(Membership.display_name, TaskInstance.skipped_by, "skipped_by_name"),
    select_member_column(
        Membership.display_name, TaskInstance.photo_added_by, "photo_added_by_name"
    ),
    COMMENT_COUNT,
    UNREAD_COMMENT_COUNT,
)
TASKS_BY_ID_QUERY = TASK_QUERY.where(
    TaskInstance.id.in_(bindparam("task_ids", expanding=True))
).order_by(TaskInstance.due_at.desc(), TaskInstance.id.desc())
ONE_TASK_QUERY = TASK_QUERY.where(TaskInstance.id == bindparam("task_id"))
DAY_QUERY = TASK_QUERY.where(
    TaskInstance.location_id == bindparam("location_id"),
    TaskInstance.business_day == bindparam("day"),
    IS_LISTED,
).order_by(TaskInstance.due_at, TaskInstance.title, TaskInstance.id)
CLOSED_REASON_QUERY = select(ClosedDay.reason).where(
    ClosedDay.location_id == bindparam("location_id"), ClosedDay.business_day == bindparam("day")
)


def fetch_tasks(
    context: RequestContext,
    member: CurrentMember,
    statement: Select[Any],
    parameters: Mapping[str, object],
) -> list[TaskResponse]:
    """Run a statement derived from TASK_QUERY, and keep the tasks that `member` may see."""
    tasks = context.fetch_dicts(statement, {"reader_id": member.id, **parameters})
    machine_ids = {
        task["assignee_id"]
        for task in tasks
        if task["assignee_kind"] not in (None, MemberKind.PERSON)
    }
    # The roster matters only for the role tags of machines.
    roster = list_roster(context, member.location_id) if machine_ids else []
    scope = get_assignee_scope(member, roster)
    for task in tasks:
        task["is_own"] = scope.covers(task["assignee_id"], task["assignee_role_key"]) or (
            member.is_manager and task["assignee_id"] in machine_ids
        )
        if task["status"] == TaskStatus.OPEN and task["due_at"] < context.now:
            task["status"] = TaskStatus.OVERDUE
        task["item_checks"] = [
            {"item_id": item.id, "checked_by": item.checked_by, "checked_at": item.checked_at}
            for item in task["checklist_items"]
            if item.checked_by
        ]
    return [
        TaskResponse.model_validate(task) for task in tasks if member.is_manager or task["is_own"]
    ]


def build_task_response(
    context: RequestContext, member: CurrentMember, task: TaskInstance
) -> TaskResponse:
    return fetch_tasks(context, member, ONE_TASK_QUERY, {"task_id": task.id})[0]


def get_task(context: RequestContext, task_id: str) -> TaskResponse:
    task, member = require_task(context, task_id)
    return build_task_response(context, member, task)


def list_day_tasks(context: RequestContext, query: TaskDayQuery) -> TaskDayResponse:
    member = require_member(context, query.location_id)
    day = query.day or member.calendar.get_business_day(context.now)
    parameters = {"location_id": query.location_id, "day": day}
    return TaskDayResponse(
        business_day=day,
        closed_reason=context.execute(CLOSED_REASON_QUERY, parameters).scalar(),
        items=fetch_tasks(context, member, DAY_QUERY, parameters),
    )
