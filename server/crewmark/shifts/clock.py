"""A member's own actions: clock in, clock out and the note on a flagged shift."""

from sqlalchemy import bindparam, select

from crewmark.businesses.models import Location
from crewmark.context import RequestContext
from crewmark.errors import ConflictError, UnprocessableError
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_member
from crewmark.shifts.access import get_own_shift
from crewmark.shifts.closing import add_flag, close_if_expired, close_shift
from crewmark.shifts.geofence import REFUSAL_MESSAGES, GeofenceResult, Refusal, evaluate_position
from crewmark.shifts.models import Shift, ShiftFlag, ShiftStatus
from crewmark.shifts.presence import find_open_shift
from crewmark.shifts.schemas import (
    ClockInRequest,
    ClockOutRequest,
    Position,
    ShiftNoteUpdate,
    ShiftResponse,
)

GEOFENCE_QUERY = select(Location.lat, Location.lng, Location.radius_m).where(
    Location.id == bindparam("location_id")
)


def check_position(context: RequestContext, location_id: str, position: Position) -> GeofenceResult:
    geofence = context.execute(GEOFENCE_QUERY, {"location_id": location_id}).one()
    return evaluate_position(geofence, position)


def require_no_open_shift(context: RequestContext, business_id: str) -> None:
    shift = find_open_shift(context, business_id, context.user.id)
    if not shift:
        return
    close_if_expired(context, shift)
    if shift.status == ShiftStatus.OPEN:
        raise ConflictError(
            "shift_already_open",
            "The user already has an open shift in this business.",
            {"shiftId": shift.id, "locationId": shift.location_id},
        )


def clock_in(context: RequestContext, request: ClockInRequest) -> ShiftResponse:
    member = require_member(context, request.location_id)
    if find_replayed_record(context, Shift, request.id):
        return ShiftResponse.model_validate(get_own_shift(context, request.id))
    require_no_open_shift(context, member.business_id)
    position = request.position
    result = check_position(context, member.location_id, position)
    if result.refusal:
        is_outside = result.refusal == Refusal.OUTSIDE_GEOFENCE
        raise UnprocessableError(
            result.refusal.value,
            REFUSAL_MESSAGES[result.refusal],
            {"distanceM": result.distance_m} if is_outside else None,
        )
    shift = Shift(
        id=request.id,
        membership_id=member.id,
        member_name=member.display_name,
        location_id=member.location_id,
        business_id=member.business_id,
        user_id=context.user.id,
        business_day=member.calendar.get_business_day(context.now),
        status=ShiftStatus.OPEN,
        clock_in_at=context.now,
        clock_in_lat=position.lat,
        clock_in_lng=position.lng,
        clock_in_accuracy_m=position.accuracy_m,
        clock_in_distance_m=result.distance_m,
        **context.creation_fields,
    )
    context.insert(shift)
    return ShiftResponse.model_validate(shift)


def record_clock_out_position(
    context: RequestContext, shift: Shift, position: Position | None
) -> None:
    if not position:
        add_flag(shift, ShiftFlag.NO_POSITION)
        return
    result = check_position(context, shift.location_id, position)
    if result.refusal == Refusal.OUTSIDE_GEOFENCE:
        add_flag(shift, ShiftFlag.OFF_SITE)
    elif result.refusal:
        add_flag(shift, ShiftFlag.NO_POSITION)
    else:
        shift.clock_out_lat = position.lat
        shift.clock_out_lng = position.lng
        shift.clock_out_accuracy_m = position.accuracy_m
        shift.clock_out_distance_m = result.distance_m


def clock_out(context: RequestContext, request: ClockOutRequest) -> ShiftResponse:
    shift = get_own_shift(context, request.shift_id)
    close_if_expired(context, shift)
    if shift.status == ShiftStatus.OPEN:
        record_clock_out_position(context, shift, request.position)
        close_shift(shift, context.now)
    return ShiftResponse.model_validate(shift)


def set_member_note(
    context: RequestContext, shift_id: str, request: ShiftNoteUpdate
) -> ShiftResponse:
    shift = get_own_shift(context, shift_id)
    close_if_expired(context, shift)
    if not shift.needs_review:
        raise ConflictError("shift_not_flagged", "Only a shift with needsReview takes a note.")
    shift.member_note = request.text
    return ShiftResponse.model_validate(shift)
