"""A location's temperature units with their latest readings."""

from collections import defaultdict

from sqlalchemy import and_, bindparam, func, literal, select
from sqlalchemy.orm import aliased

from crewmark.businesses.models import Module
from crewmark.businesses.modules import require_module
from crewmark.context import RequestContext
from crewmark.food_safety.models import TempLog
from crewmark.food_safety.schemas import TemperatureUnitResponse, TempLogResponse
from crewmark.food_safety.temp_logs import build_temp_log_responses
from crewmark.members.access import require_member
from crewmark.members.models import MemberKind, Membership
from crewmark.orm import UtcDateTime
from crewmark.pagination import EPOCH, Page

TREND_LENGTH = 7

IS_UNIT = and_(
    Membership.location_id == bindparam("location_id"),
    Membership.kind == MemberKind.EQUIPMENT,
    Membership.active,
    Membership.min_c.is_not(None),
    Membership.max_c.is_not(None),
)

UNITS_QUERY = (
    select(Membership.id, Membership.display_name, Membership.min_c, Membership.max_c)
    .where(IS_UNIT)
    .order_by(Membership.created_at, Membership.id)
)

# A lower bound for each unit, unlike a window function, reads only the end of the index.
TrendLog = aliased(TempLog)
TREND_START = (
    select(TrendLog.logged_at)
    .where(TrendLog.equipment_id == Membership.id, TrendLog.mistake_reason.is_(None))
    .order_by(TrendLog.logged_at.desc())
    .offset(TREND_LENGTH - 1)
    .limit(1)
    .scalar_subquery()
)
RECENT_LOGS_QUERY = (
    select(TempLog)
    .join(Membership, Membership.id == TempLog.equipment_id)
    .where(
        IS_UNIT,
        TempLog.mistake_reason.is_(None),
        TempLog.logged_at >= func.coalesce(TREND_START, literal(EPOCH, UtcDateTime)),
    )
    .order_by(TempLog.logged_at.desc(), TempLog.id.desc())
)


def list_units(context: RequestContext, location_id: str) -> Page[TemperatureUnitResponse]:
    member = require_member(context, location_id)
    require_module(context, member.business_id, Module.TEMPERATURE_LOG)
    parameters = {"location_id": location_id}
    logs = context.session.scalars(RECENT_LOGS_QUERY, parameters).all()
    logs_by_unit_id: defaultdict[str, list[TempLogResponse]] = defaultdict(list)
    for log in build_temp_log_responses(context, logs):
        logs_by_unit_id[log.equipment_id].append(log)
    units = [
        TemperatureUnitResponse(
            id=unit.id,
            name=unit.display_name,
            min_c=unit.min_c,
            max_c=unit.max_c,
            recent_logs=logs_by_unit_id[unit.id][:TREND_LENGTH],
        )
        for unit in context.session.execute(UNITS_QUERY, parameters)
    ]
    return Page(items=units)
