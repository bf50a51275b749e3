"""The reads: the current shift, lists, attendance, a shift's detail and a member's week."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import Select, bindparam, select

from crewmark.context import RequestContext
from crewmark.errors import NotFoundError
from crewmark.members.access import require_manager, require_member
from crewmark.pagination import Page, PageQuery, fetch_newest_page
from crewmark.shifts.access import can_review, get_shift_and_caller
from crewmark.shifts.hours import HoursCategory, get_hours_category, get_worked_duration
from crewmark.shifts.models import Shift, ShiftEvent
from crewmark.shifts.presence import (
    AUTO_CLOSE_AFTER,
    IS_ON_SHIFT,
    find_open_shift,
    get_shift_counts,
    is_expired,
)
from crewmark.shifts.schemas import (
    AttendanceResponse,
    CurrentShiftResponse,
    LocationDayQuery,
    ReviewQueueQuery,
    ShiftDetailResponse,
    ShiftEventResponse,
    ShiftListQuery,
    ShiftResponse,
    WeekHoursResponse,
)

# Rows load faster than ORM objects.
LOCATION_SHIFTS = select(*(getattr(Shift, field) for field in ShiftResponse.model_fields)).where(
    Shift.location_id == bindparam("location_id")
)
ATTENDANCE_QUERY = LOCATION_SHIFTS.where(
    Shift.business_day.between(bindparam("first_day"), bindparam("last_day"))
)
WEEK_QUERY = ATTENDANCE_QUERY.where(Shift.membership_id == bindparam("membership_id"))
ON_SHIFT_QUERY = LOCATION_SHIFTS.where(IS_ON_SHIFT)
LATEST_REVIEW_QUERY = (
    LOCATION_SHIFTS.where(Shift.needs_review).order_by(Shift.clock_in_at.desc()).limit(1)
)
EVENTS_QUERY = (
    select(ShiftEvent)
    .where(ShiftEvent.shift_id == bindparam("shift_id"))
    .order_by(ShiftEvent.sequence_number)
)


def build_response(row: object) -> ShiftResponse:
    # Looking up each camelCase alias on the row first is slow, and never finds one.
    return ShiftResponse.model_validate(row, by_alias=False, by_name=True)


def build_sorted_responses(rows: Iterable[object]) -> list[ShiftResponse]:
    return sorted(map(build_response, rows), key=lambda shift: shift.clock_in_at)


def fetch_shift_page(
    context: RequestContext, statement: Select[Shift], query: PageQuery
) -> Page[ShiftResponse]:
    shifts, next_cursor = fetch_newest_page(context.session, statement, Shift.clock_in_at, query)
    return Page(items=list(map(build_response, shifts)), next_cursor=next_cursor)


def get_current_shift(context: RequestContext, location_id: str) -> CurrentShiftResponse:
    member = require_member(context, location_id)
    shift = find_open_shift(context, member.business_id, context.user.id)
    if not shift or is_expired(context, shift):
        return CurrentShiftResponse(shift=None)
    return CurrentShiftResponse(shift=build_response(shift))


def list_shifts(context: RequestContext, query: ShiftListQuery) -> Page[ShiftResponse]:
    member = require_member(context, query.location_id)
    statement = select(Shift).where(
        Shift.location_id == query.location_id,
        Shift.business_day.between(query.first_day, query.last_day),
    )
    if not member.is_manager:
        statement = statement.where(Shift.membership_id == member.id)
    return fetch_shift_page(context, statement, query)


def list_review_queue(context: RequestContext, query: ReviewQueueQuery) -> Page[ShiftResponse]:
    require_manager(context, query.location_id)
    statement = select(Shift).where(Shift.location_id == query.location_id, Shift.needs_review)
    return fetch_shift_page(context, statement, query)


def get_attendance(context: RequestContext, query: LocationDayQuery) -> AttendanceResponse:
    manager = require_manager(context, query.location_id)
    today = manager.calendar.get_business_day(context.now)
    day = query.day or today
    parameters = {
        "location_id": query.location_id,
        "first_day": day,
        "last_day": day,
        "earliest_clock_in_at": context.now - AUTO_CLOSE_AFTER,
    }
    open_shifts = build_sorted_responses(context.session.execute(ON_SHIFT_QUERY, parameters))
    day_shifts = build_sorted_responses(context.session.execute(ATTENDANCE_QUERY, parameters))
    latest_review_row = context.session.execute(LATEST_REVIEW_QUERY, parameters).first()
    return AttendanceResponse(
        business_day=day,
        open_shifts=[shift for shift in open_shifts if day in (today, shift.business_day)],
        finished_shifts=[shift for shift in day_shifts if shift.clock_out_at],
        review_count=get_shift_counts(context, [query.location_id])[query.location_id].review_count,
        latest_review_shift=(build_response(latest_review_row) if latest_review_row else None),
    )


def get_shift_detail(context: RequestContext, shift_id: str) -> ShiftDetailResponse:
    shift, caller = get_shift_and_caller(context, shift_id)
    if not caller.is_manager and shift.membership_id != caller.id:
        raise NotFoundError("Record")
    events = context.session.scalars(EVENTS_QUERY, {"shift_id": shift.id})
    response = ShiftDetailResponse.model_validate(shift)
    response.events = list(map(ShiftEventResponse.model_validate, events))
    response.can_approve = shift.needs_review and can_review(context, shift)
    return response


def get_own_week(context: RequestContext, query: LocationDayQuery) -> WeekHoursResponse:
    """Return the caller's shifts and totals for the Monday to Sunday week of `query.day`."""
    member = require_member(context, query.location_id)
    day = query.day or member.calendar.get_business_day(context.now)
    first_day = day - timedelta(days=day.weekday())
    parameters = {
        "location_id": query.location_id,
        "membership_id": member.id,
        "first_day": first_day,
        "last_day": first_day + timedelta(days=6),
    }
    shifts = build_sorted_responses(context.session.execute(WEEK_QUERY, parameters))
    totals: defaultdict[HoursCategory, timedelta] = defaultdict(timedelta)
    for shift in shifts:
        category = get_hours_category(
            is_open=not shift.clock_out_at, voided=shift.voided, needs_review=shift.needs_review
        )
        totals[category] += get_worked_duration(shift.clock_in_at, shift.clock_out_at)
    return WeekHoursResponse(
        first_day=first_day,
        counted_seconds=totals[HoursCategory.COUNTED].total_seconds(),
        awaiting_review_seconds=totals[HoursCategory.AWAITING_REVIEW].total_seconds(),
        shifts=shifts,
    )
