"""The history of cleaning and safety checks."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import select

from crewmark.businesses.modules import require_module
from crewmark.context import RequestContext
from crewmark.food_safety.check_outcomes import get_outcome
from crewmark.food_safety.schemas import CheckQuery, CheckResponse, CheckSignOff
from crewmark.members.access import require_member
from crewmark.members.names import get_display_names
from crewmark.pagination import Page, fetch_newest_page
from crewmark.tasks.events import IS_LISTED
from crewmark.tasks.models import CHECK_MODULES, TaskInstance
from crewmark.tasks.visibility import build_task_filter


def build_check_response(
    task: TaskInstance, names: Mapping[str, str], now: datetime
) -> CheckResponse:
    return CheckResponse(
        task_id=task.id,
        title=task.title,
        business_day=task.business_day,
        due_at=task.due_at,
        outcome=get_outcome(task, now),
        signed_by_name=task.completed_by and names[task.completed_by],
        signed_at=task.completed_at,
        received_at=task.received_at,
        skip_reason=task.skip_reason,
        photo_path=task.photo_path,
        sign_offs=[CheckSignOff.model_validate(item) for item in task.checklist_items],
    )


def list_checks(context: RequestContext, query: CheckQuery) -> Page[CheckResponse]:
    """Return the checks up to the end of the current business day, latest due time first."""
    member = require_member(context, query.location_id)
    require_module(context, member.business_id, CHECK_MODULES[query.kind])
    tomorrow = member.calendar.get_business_day(context.now) + timedelta(days=1)
    statement = select(TaskInstance).where(
        build_task_filter(context, member),
        TaskInstance.check_kind == query.kind,
        TaskInstance.due_at < member.calendar.get_day_start(tomorrow),
        IS_LISTED,
    )
    tasks, cursor = fetch_newest_page(context.session, statement, TaskInstance.due_at, query)
    names = get_display_names(context, [task.completed_by for task in tasks])
    items = [build_check_response(task, names, context.now) for task in tasks]
    return Page(items=items, next_cursor=cursor)
