from collections.abc import Sequence

from sqlalchemy import select

from crewmark.checklists.models import Checklist, ChecklistItem
from crewmark.checklists.schemas import (
    ChecklistCreate,
    ChecklistItemInput,
    ChecklistQuery,
    ChecklistResponse,
    ChecklistUpdate,
)
from crewmark.context import RequestContext
from crewmark.errors import ConflictError, UnprocessableError
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_manager
from crewmark.orm import generate_id
from crewmark.pagination import Page, fetch_newest_page
from crewmark.tasks.generation import reapply_templates
from crewmark.tasks.models import TaskTemplate
from crewmark.tasks.template_queries import build_current_filter


def build_checklist_responses(
    context: RequestContext, location_id: str, checklists: Sequence[Checklist]
) -> list[ChecklistResponse]:
    uses = context.session.execute(
        select(TaskTemplate.checklist_id, TaskTemplate.title)
        .where(
            build_current_filter(context, location_id),
            TaskTemplate.checklist_id.in_([checklist.id for checklist in checklists]),
        )
        .order_by(TaskTemplate.title)
    ).all()
    return [
        ChecklistResponse(
            id=checklist.id,
            location_id=location_id,
            name=checklist.name,
            items=checklist.items,
            task_titles=[use.title for use in uses if use.checklist_id == checklist.id],
        )
        for checklist in checklists
    ]


def build_items(
    inputs: Sequence[ChecklistItemInput], previous_items: Sequence[ChecklistItem] = ()
) -> list[ChecklistItem]:
    """An input without an id takes that of a previous item with its text, and so its checks."""
    sent_ids = {item.id for item in inputs}
    unused_ids_by_text = {item.text: item.id for item in previous_items if item.id not in sent_ids}
    items = [
        ChecklistItem(
            id=item.id or unused_ids_by_text.pop(item.text, None) or generate_id(),
            text=item.text,
            required=item.required,
            order=index,
        )
        for index, item in enumerate(inputs)
    ]
    if len({item.id for item in items}) < len(items):
        raise UnprocessableError("validation_failed", "items contains the same id twice.")
    return items


def require_checklist(context: RequestContext, checklist_id: str) -> Checklist:
    checklist = context.require_record(Checklist, checklist_id)
    require_manager(context, checklist.location_id)
    return checklist


def get_checklist(context: RequestContext, checklist_id: str) -> ChecklistResponse:
    checklist = require_checklist(context, checklist_id)
    return build_checklist_responses(context, checklist.location_id, [checklist])[0]


def list_checklists(context: RequestContext, query: ChecklistQuery) -> Page[ChecklistResponse]:
    require_manager(context, query.location_id)
    statement = select(Checklist).where(Checklist.location_id == query.location_id)
    checklists, cursor = fetch_newest_page(context.session, statement, Checklist.created_at, query)
    items = build_checklist_responses(context, query.location_id, checklists)
    return Page(items=items, next_cursor=cursor)


def create_checklist(context: RequestContext, request: ChecklistCreate) -> ChecklistResponse:
    require_manager(context, request.location_id)
    if not find_replayed_record(context, Checklist, request.id):
        context.insert(
            Checklist(
                id=request.id,
                location_id=request.location_id,
                name=request.name,
                items=build_items(request.items),
                **context.creation_fields,
            )
        )
    return get_checklist(context, request.id)


def update_checklist(
    context: RequestContext, checklist_id: str, request: ChecklistUpdate
) -> ChecklistResponse:
    checklist = require_checklist(context, checklist_id)
    checklist.name = request.name or checklist.name
    if request.items:
        checklist.items = build_items(request.items, checklist.items)
        reapply_templates(context, checklist.location_id, checklist_id)
    return get_checklist(context, checklist_id)


def delete_checklist(context: RequestContext, checklist_id: str) -> None:
    """Instances keep their own copy, so only a template that can still occur blocks this."""
    checklist = require_checklist(context, checklist_id)
    if task_titles := get_checklist(context, checklist_id).task_titles:
        raise ConflictError(
            "checklist_in_use",
            f"The checklist is used by {len(task_titles)} task templates.",
            {"taskTitles": task_titles},
        )
    context.session.delete(checklist)
