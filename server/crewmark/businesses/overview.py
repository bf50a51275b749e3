"""The owner's view of every location, in a fixed number of queries."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from datetime import date

from sqlalchemy import bindparam, func, select

from crewmark.businesses.models import Location
from crewmark.businesses.schemas import LocationOverview
from crewmark.context import RequestContext, TransactionContext
from crewmark.food_safety.fail_counts import count_temperature_fails
from crewmark.members.access import require_business_member, require_business_owner
from crewmark.members.models import Membership
from crewmark.pagination import Page
from crewmark.questions.counts import count_open_questions
from crewmark.shifts.models import Shift
from crewmark.shifts.presence import (
    AUTO_CLOSE_AFTER,
    IS_AT_LOCATIONS,
    IS_ON_SHIFT,
    get_shift_counts,
)
from crewmark.tasks.models import TaskInstance, TaskStatus

LOCATIONS_QUERY = (
    select(Location.id, Location.name)
    .where(Location.business_id == bindparam("business_id"))
    .order_by(Location.created_at, Location.name)
)
ON_SHIFT_NAMES_QUERY = (
    select(Shift.location_id, Membership.display_name)
    .join(Membership, Membership.id == Shift.membership_id)
    .where(IS_AT_LOCATIONS, IS_ON_SHIFT)
    .order_by(Shift.clock_in_at)
)
TASK_COUNTS_QUERY = (
    select(
        TaskInstance.location_id,
        TaskInstance.business_day,
        TaskInstance.status,
        func.count(),
        func.count().filter(TaskInstance.due_at < bindparam("now")),
    )
    .where(
        TaskInstance.location_id.in_(bindparam("location_ids", expanding=True)),
        TaskInstance.business_day.in_(bindparam("business_days", expanding=True)),
    )
    .group_by(TaskInstance.location_id, TaskInstance.business_day, TaskInstance.status)
)


def list_on_shift_names(
    context: TransactionContext, location_ids: list[str]
) -> defaultdict[str, list[str]]:
    parameters = {
        "location_ids": location_ids,
        "earliest_clock_in_at": context.now - AUTO_CLOSE_AFTER,
    }
    names: defaultdict[str, list[str]] = defaultdict(list)
    for location_id, name in context.session.execute(ON_SHIFT_NAMES_QUERY, parameters):
        names[location_id].append(name)
    return names


def count_tasks(
    context: TransactionContext, business_days: Mapping[str, date]
) -> defaultdict[str, Counter[TaskStatus]]:
    """Count by status the tasks of each location's day in `business_days`."""
    parameters = {
        "location_ids": list(business_days),
        "business_days": list(set(business_days.values())),
        "now": context.now,
    }
    counts: defaultdict[str, Counter[TaskStatus]] = defaultdict(Counter)
    rows = context.session.execute(TASK_COUNTS_QUERY, parameters)
    for location_id, business_day, status, task_count, past_due_count in rows:
        if business_day == business_days[location_id]:
            overdue_count = past_due_count if status == TaskStatus.OPEN else 0
            counts[location_id][TaskStatus.OVERDUE] += overdue_count
            counts[location_id][status] += task_count - overdue_count
    return counts


def get_overview(context: RequestContext, business_id: str) -> Page[LocationOverview]:
    require_business_owner(context, business_id)
    business_days = {
        member.location_id: member.calendar.get_business_day(context.now)
        for member in require_business_member(context, business_id)
    }
    location_ids = list(business_days)
    on_shift_names = list_on_shift_names(context, location_ids)
    shift_counts = get_shift_counts(context, location_ids)
    task_counts = count_tasks(context, business_days)
    fail_counts = count_temperature_fails(context, business_days)
    question_counts = count_open_questions(context, location_ids)
    locations = context.session.execute(LOCATIONS_QUERY, {"business_id": business_id})
    return Page(
        items=[
            LocationOverview(
                location_id=id_,
                name=name,
                business_day=business_days[id_],
                on_shift_names=on_shift_names[id_],
                task_count=task_counts[id_].total() - task_counts[id_][TaskStatus.SKIPPED],
                done_task_count=task_counts[id_][TaskStatus.DONE],
                overdue_task_count=task_counts[id_][TaskStatus.OVERDUE],
                review_shift_count=shift_counts[id_].review_count,
                temperature_fail_count=fail_counts[id_],
                open_question_count=question_counts.get(id_, 0),
            )
            for id_, name in locations
        ]
    )
