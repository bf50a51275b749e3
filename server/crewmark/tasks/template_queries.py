"""Reads task templates."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, exists, or_, select

from crewmark.businesses.models import Location
from crewmark.context import CurrentMember, RequestContext, TransactionContext
from crewmark.members.access import require_manager
from crewmark.members.models import Membership
from crewmark.members.roster import list_roster
from crewmark.pagination import fetch_newest_page
from crewmark.tasks.models import RecurrenceType, TaskTemplate
from crewmark.tasks.template_schemas import (
    Recurrence,
    TaskTemplatePage,
    TaskTemplateQuery,
    TaskTemplateResponse,
)
from crewmark.tasks.visibility import list_task_assignees

COPIED_FIELDS = TaskTemplateResponse.model_fields.keys() & TaskTemplate.__table__.columns.keys()


def build_current_filter(context: TransactionContext, location_id: str) -> ColumnElement[bool]:
    """Match the location's templates that can still occur: no archived one, no past one-off."""
    calendar = context.session.get_one(Location, location_id).calendar
    return and_(
        TaskTemplate.location_id == location_id,
        ~TaskTemplate.archived,
        or_(
            TaskTemplate.recurrence_type != RecurrenceType.NONE,
            TaskTemplate.start_date >= calendar.get_business_day(context.now),
        ),
    )


def build_template_responses(
    context: TransactionContext, location_id: str, templates: Sequence[TaskTemplate]
) -> list[TaskTemplateResponse]:
    roster = list_roster(context, location_id)
    assignee_ids = {template.assignee_id for template in templates}
    members = context.session.scalars(select(Membership).where(Membership.id.in_(assignee_ids)))
    members_by_id: dict[str | None, Membership] = {member.id: member for member in members}

    def build_response(template: TaskTemplate) -> TaskTemplateResponse:
        assignee = members_by_id.get(template.assignee_id)
        return TaskTemplateResponse.model_validate(
            {field: getattr(template, field) for field in COPIED_FIELDS}
            | {
                "assignee_name": assignee and assignee.display_name,
                "assignee_kind": assignee and assignee.kind,
                "has_assignees": bool(list_task_assignees(template, roster)),
                "due_time": template.due_time.isoformat("minutes"),
                "recurrence": Recurrence(
                    type=template.recurrence_type,
                    weekdays=template.weekdays,
                    month_day=template.month_day,
                ),
            }
        )

    return [build_response(template) for template in templates]


def require_template(
    context: RequestContext, template_id: str
) -> tuple[TaskTemplate, CurrentMember]:
    """Return a template that the caller manages, and the caller's membership at its location."""
    template = context.require_record(TaskTemplate, template_id)
    return template, require_manager(context, template.location_id)


def get_template(context: RequestContext, template_id: str) -> TaskTemplateResponse:
    template, _ = require_template(context, template_id)
    return build_template_responses(context, template.location_id, [template])[0]


def list_templates(context: RequestContext, query: TaskTemplateQuery) -> TaskTemplatePage:
    require_manager(context, query.location_id)
    condition = (
        and_(TaskTemplate.location_id == query.location_id, TaskTemplate.archived)
        if query.archived
        else build_current_filter(context, query.location_id)
    )
    templates, next_cursor = fetch_newest_page(
        context.session, select(TaskTemplate).where(condition), TaskTemplate.created_at, query
    )
    items = build_template_responses(context, query.location_id, templates)
    has_any_template = context.session.execute(
        select(exists().where(TaskTemplate.location_id == query.location_id))
    ).scalar_one()
    return TaskTemplatePage(items=items, next_cursor=next_cursor, has_any_template=has_any_template)


def list_unassigned_templates(context: TransactionContext, location_id: str) -> list[TaskTemplate]:
    """Return the running templates that no active person is expected to do."""
    roster = list_roster(context, location_id)
    templates = context.session.scalars(
        select(TaskTemplate)
        .where(build_current_filter(context, location_id), TaskTemplate.active)
        .order_by(TaskTemplate.title)
    )
    return [template for template in templates if not list_task_assignees(template, roster)]
