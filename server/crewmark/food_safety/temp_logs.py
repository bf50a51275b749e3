"""Logging a reading, marking it as a mistake, and a unit's history."""

from collections.abc import Mapping, Sequence
from datetime import timedelta

from sqlalchemy import select

from crewmark.businesses.models import Module
from crewmark.businesses.modules import require_module
from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import UnprocessableError
from crewmark.food_safety.alerts import notify_temperature_failed
from crewmark.food_safety.models import TempLog
from crewmark.food_safety.schemas import (
    TempLogCreate,
    TempLogMistake,
    TempLogMistakeRequest,
    TempLogQuery,
    TempLogResponse,
)
from crewmark.idempotency import clamp_occurred_at, find_replayed_record
from crewmark.members.access import require_manager, require_member
from crewmark.members.models import MemberKind, Membership
from crewmark.members.names import get_display_names
from crewmark.pagination import Page, fetch_newest_page

MAX_READING_AGE = timedelta(days=7)


def build_temp_log_response(log: TempLog, names: Mapping[str, str]) -> TempLogResponse:
    mistake = None
    if log.mistake_reason and log.mistake_marked_by and log.mistake_marked_at:
        mistake = TempLogMistake(
            reason=log.mistake_reason,
            marked_by_name=names[log.mistake_marked_by],
            marked_at=log.mistake_marked_at,
        )
    return TempLogResponse(
        id=log.id,
        location_id=log.location_id,
        equipment_id=log.equipment_id,
        business_day=log.business_day,
        value_c=log.value_c,
        min_c=log.min_c,
        max_c=log.max_c,
        passed=log.passed,
        note=log.note,
        logged_by=log.logged_by,
        logged_by_name=names[log.logged_by],
        logged_at=log.logged_at,
        received_at=log.created_at,
        mistake=mistake,
    )


def build_temp_log_responses(
    context: RequestContext, logs: Sequence[TempLog]
) -> list[TempLogResponse]:
    member_ids = [id_ for log in logs for id_ in (log.logged_by, log.mistake_marked_by)]
    names = get_display_names(context, member_ids)
    return [build_temp_log_response(log, names) for log in logs]


def require_equipment(
    context: RequestContext, equipment_id: str
) -> tuple[Membership, CurrentMember]:
    """Return a piece of equipment, and the caller's membership at its location."""
    equipment = context.require_record(Membership, equipment_id)
    member = require_member(context, equipment.location_id)
    require_module(context, member.business_id, Module.TEMPERATURE_LOG)
    return equipment, member


def create_temp_log(context: RequestContext, request: TempLogCreate) -> TempLogResponse:
    if log := find_replayed_record(context, TempLog, request.id):
        require_member(context, log.location_id)
        return build_temp_log_responses(context, [log])[0]
    unit, member = require_equipment(context, request.equipment_id)
    is_active_equipment = unit.active and unit.kind == MemberKind.EQUIPMENT
    if not is_active_equipment or unit.min_c is None or unit.max_c is None:
        raise UnprocessableError(
            "not_a_temperature_unit", "equipmentId must be active equipment with minC and maxC."
        )
    logged_at = clamp_occurred_at(request.occurred_at, context.now - MAX_READING_AGE, context.now)
    log = TempLog(
        id=request.id,
        location_id=unit.location_id,
        equipment_id=unit.id,
        business_day=member.calendar.get_business_day(logged_at),
        value_c=request.value_c,
        min_c=unit.min_c,
        max_c=unit.max_c,
        passed=unit.min_c <= request.value_c <= unit.max_c,
        note=request.note or "",
        logged_by=member.id,
        logged_at=logged_at,
        **context.creation_fields,
    )
    context.insert(log)
    if not log.passed:
        notify_temperature_failed(context, log, unit.display_name, member)
    return build_temp_log_response(log, {member.id: member.display_name})


def mark_mistake(
    context: RequestContext, log_id: str, request: TempLogMistakeRequest
) -> TempLogResponse:
    """A repeat changes nothing: the first reason stays on record."""
    log = context.require_record(TempLog, log_id)
    manager = require_manager(context, log.location_id)
    if not log.mistake_reason:
        log.mistake_reason = request.reason
        log.mistake_marked_by = manager.id
        log.mistake_marked_at = context.now
    return build_temp_log_responses(context, [log])[0]


def list_temp_logs(context: RequestContext, query: TempLogQuery) -> Page[TempLogResponse]:
    require_equipment(context, query.equipment_id)
    statement = select(TempLog).where(TempLog.equipment_id == query.equipment_id)
    logs, cursor = fetch_newest_page(context.session, statement, TempLog.logged_at, query)
    return Page(items=build_temp_log_responses(context, logs), next_cursor=cursor)
