"""Creates and edits task templates."""

from datetime import time

from sqlalchemy import func, select

from crewmark.businesses.modules import require_module
from crewmark.checklists.models import Checklist
from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import UnprocessableError
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_manager
from crewmark.members.roster import get_role_tag_key, list_roster
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members
from crewmark.tasks.generation import apply_template, catch_up_template
from crewmark.tasks.models import CHECK_MODULES, CheckKind, TaskInstance, TaskStatus, TaskTemplate
from crewmark.tasks.template_queries import build_current_filter, get_template, require_template
from crewmark.tasks.template_schemas import (
    TaskTemplateCreate,
    TaskTemplateResponse,
    TaskTemplateUpdate,
)
from crewmark.tasks.visibility import list_task_assignees

MAX_TEMPLATE_COUNT = 1000
ASSIGNEE_FIELDS = {"assignee_id", "assignee_role_tag"}
PLAIN_FIELDS = {"title", "photo_required", "start_date", "active", "archived"}

TemplateFields = TaskTemplateCreate | TaskTemplateUpdate


def require_template_capacity(context: RequestContext, location_id: str) -> None:
    statement = select(func.count()).where(build_current_filter(context, location_id))
    if context.session.execute(statement).scalar_one() >= MAX_TEMPLATE_COUNT:
        raise UnprocessableError(
            "task_limit_reached",
            f"A location can have at most {MAX_TEMPLATE_COUNT} current task templates.",
            {"limit": MAX_TEMPLATE_COUNT},
        )


def set_assignee(context: RequestContext, template: TaskTemplate, request: TemplateFields) -> None:
    member_id, role_tag = request.assignee_id, request.assignee_role_tag
    if (member_id is None) == (role_tag is None):
        raise UnprocessableError(
            "task_assignee_invalid", "Exactly one of assigneeId and assigneeRoleTag is required."
        )
    if member_id and member_id != template.assignee_id:
        roster = list_roster(context, template.location_id)
        if all(entry.id != member_id for entry in roster):
            raise UnprocessableError(
                "task_assignee_invalid", "assigneeId is not an active member of the location."
            )
    template.assignee_id, template.assignee_role_tag = member_id, role_tag
    template.assignee_role_key = role_tag and get_role_tag_key(role_tag)


def set_checklist(
    context: RequestContext, template: TaskTemplate, checklist_id: str | None
) -> None:
    if checklist_id:
        checklist = context.session.get(Checklist, checklist_id)
        if not checklist or checklist.location_id != template.location_id:
            raise UnprocessableError(
                "task_checklist_invalid", "checklistId is not a checklist of the location."
            )
    template.checklist_id = checklist_id


def set_check_kind(
    context: RequestContext, manager: CurrentMember, template: TaskTemplate, kind: CheckKind | None
) -> None:
    if kind and kind != template.check_kind:
        require_module(context, manager.business_id, CHECK_MODULES[kind])
    template.check_kind = kind


def set_fields(
    context: RequestContext, manager: CurrentMember, template: TaskTemplate, request: TemplateFields
) -> None:
    """Validate and copy the fields that `request` contains."""
    sent_fields = request.model_fields_set
    if isinstance(request, TaskTemplateCreate) or sent_fields & ASSIGNEE_FIELDS:
        set_assignee(context, template, request)
    if "checklist_id" in sent_fields:
        set_checklist(context, template, request.checklist_id)
    if "check_kind" in sent_fields:
        set_check_kind(context, manager, template, request.check_kind)
    if "description" in sent_fields:
        template.description = request.description or ""
    if request.due_time:
        template.due_time = time.fromisoformat(request.due_time)
    if recurrence := request.recurrence:
        template.recurrence_type = recurrence.type
        template.weekdays, template.month_day = recurrence.weekdays or [], recurrence.month_day
    for field, value in request.model_dump(include=PLAIN_FIELDS, exclude_none=True).items():
        setattr(template, field, value)


def notify_assignees(
    context: RequestContext, manager: CurrentMember, template: TaskTemplate
) -> None:
    assignees = list_task_assignees(template, list_roster(context, template.location_id))
    next_task_id = context.session.scalar(
        select(TaskInstance.id)
        .where(
            TaskInstance.template_id == template.id,
            TaskInstance.status == TaskStatus.OPEN,
            TaskInstance.assignee_id == template.assignee_id,
            TaskInstance.assignee_role_key == template.assignee_role_key,
        )
        .order_by(TaskInstance.business_day)
        .limit(1)
    )
    # A one-off task that is already due or finished stays with its earlier assignee.
    if not next_task_id and not template.is_recurring:
        return
    content = NotificationContent(
        kind=NotificationKind.TASK_ASSIGNED,
        location_id=template.location_id,
        actor_name=manager.display_name,
        subject=template.title,
        body=template.description,
        task_id=next_task_id,
    )
    notify_members(context, {entry.id for entry in assignees} - {manager.id}, content)


def create_template(context: RequestContext, request: TaskTemplateCreate) -> TaskTemplateResponse:
    manager = require_manager(context, request.location_id)
    if not find_replayed_record(context, TaskTemplate, request.id):
        require_template_capacity(context, request.location_id)
        template = TaskTemplate(
            id=request.id,
            location_id=request.location_id,
            creator_id=manager.id,
            **context.creation_fields,
        )
        set_fields(context, manager, template, request)
        context.insert(template)
        apply_template(context, template, manager.calendar)
        notify_assignees(context, manager, template)
    return get_template(context, request.id)


def update_template(
    context: RequestContext, template_id: str, request: TaskTemplateUpdate
) -> TaskTemplateResponse:
    template, manager = require_template(context, template_id)
    if template.archived and request.archived is False:
        require_template_capacity(context, template.location_id)
    # Days that the job has yet to generate belong to the schedule before this edit.
    catch_up_template(context, template, manager.calendar)
    previous_assignee = (template.assignee_id, template.assignee_role_key)
    previous_due_time = template.due_time
    set_fields(context, manager, template, request)
    is_due_time_changed = template.due_time != previous_due_time
    apply_template(context, template, manager.calendar, is_due_time_changed=is_due_time_changed)
    is_reassigned = (template.assignee_id, template.assignee_role_key) != previous_assignee
    if is_reassigned and not template.archived:
        notify_assignees(context, manager, template)
    return get_template(context, template_id)
