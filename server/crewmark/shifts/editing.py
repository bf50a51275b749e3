"""A manager's changes. Each adds a history entry with the editor and the earlier times."""

from collections.abc import Callable
from datetime import datetime

from sqlalchemy import func, select

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ConflictError, ForbiddenError, UnprocessableError
from crewmark.idempotency import IdConflictError, find_replayed_record
from crewmark.members.access import require_manager
from crewmark.members.models import MemberKind, Membership
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members
from crewmark.shifts.access import can_review, get_shift_and_caller
from crewmark.shifts.closing import add_flag, close_if_expired, close_shift, update_long_flag
from crewmark.shifts.models import Shift, ShiftEvent, ShiftEventKind, ShiftFlag, ShiftStatus
from crewmark.shifts.schemas import (
    ShiftApproval,
    ShiftChange,
    ShiftCorrection,
    ShiftCreate,
    ShiftResponse,
)
from crewmark.shifts.validation import validate_times

MAX_EVENT_COUNT = 100


def get_managed_shift(context: RequestContext, shift_id: str) -> tuple[Shift, CurrentMember]:
    shift, _ = get_shift_and_caller(context, shift_id)
    editor = require_manager(context, shift.location_id)
    close_if_expired(context, shift)
    return shift, editor


def insert_event(
    context: RequestContext, editor: CurrentMember, shift: Shift, event: ShiftEvent
) -> None:
    """Complete `event` with the editor and the shift's new times."""
    event_count = context.session.scalars(
        select(func.count()).where(ShiftEvent.shift_id == shift.id)
    ).one()
    if event_count >= MAX_EVENT_COUNT and event.kind == ShiftEventKind.CORRECTED:
        raise UnprocessableError(
            "shift_change_limit_reached", f"The shift already has {MAX_EVENT_COUNT} changes."
        )
    event.shift_id = shift.id
    event.sequence_number = event_count + 1
    event.editor_name = editor.display_name
    event.clock_in_at = shift.clock_in_at
    event.clock_out_at = shift.clock_out_at
    context.insert(event)


def record_change(
    context: RequestContext, editor: CurrentMember, shift: Shift, event: ShiftEvent
) -> None:
    """Store `event`, then notify the member or flag a manager's change to their own shift."""
    insert_event(context, editor, shift, event)
    if not can_review(context, shift):
        add_flag(shift, ShiftFlag.SELF_EDITED)
    if shift.membership_id != editor.id:
        content = NotificationContent(
            kind=NotificationKind.SHIFT_CHANGED,
            location_id=shift.location_id,
            actor_name=editor.display_name,
            subject=shift.member_name,
            body=event.reason or "",
            target_id=shift.id,
        )
        notify_members(context, [shift.membership_id], content)


def create_manual_shift(context: RequestContext, request: ShiftCreate) -> ShiftResponse:
    member = context.require_record(Membership, request.membership_id)
    editor = require_manager(context, member.location_id)
    if find_replayed_record(context, Shift, request.id):
        return ShiftResponse.model_validate(get_managed_shift(context, request.id)[0])
    if member.kind != MemberKind.PERSON:
        raise UnprocessableError("shift_member_not_person", "membershipId must be a person.")
    shift = Shift(
        id=request.id,
        membership_id=member.id,
        member_name=member.display_name,
        location_id=member.location_id,
        business_id=editor.business_id,
        user_id=member.person_id,
        clock_in_at=request.clock_in_at,
        manual=True,
        flags=[],
        **context.creation_fields,
    )
    validate_times(context, shift, request.clock_in_at, request.clock_out_at)
    shift.business_day = editor.calendar.get_business_day(request.clock_in_at)
    close_shift(shift, request.clock_out_at)
    context.insert(shift)
    event = ShiftEvent(kind=ShiftEventKind.ADDED, reason=request.reason, **context.creation_fields)
    record_change(context, editor, shift, event)
    return ShiftResponse.model_validate(shift)


def change_shift(
    context: RequestContext,
    shift_id: str,
    request: ShiftChange,
    apply_change: Callable[[Shift, CurrentMember], ShiftEventKind],
) -> ShiftResponse:
    """Run `apply_change` once for `request.id`."""
    shift, editor = get_managed_shift(context, shift_id)
    if replayed_event := find_replayed_record(context, ShiftEvent, request.id):
        if replayed_event.shift_id != shift.id:
            raise IdConflictError(request.id)
        return ShiftResponse.model_validate(shift)
    if shift.voided:
        raise ConflictError("shift_voided", "A voided shift cannot be changed.")
    event = ShiftEvent(
        id=request.id,
        reason=request.reason,
        previous_clock_in_at=shift.clock_in_at,
        previous_clock_out_at=shift.clock_out_at,
        **context.creation_fields,
    )
    # Correcting a finished shift is its review. Clocking someone out is not.
    if shift.status != ShiftStatus.OPEN:
        shift.needs_review = False
    event.kind = apply_change(shift, editor)
    record_change(context, editor, shift, event)
    return ShiftResponse.model_validate(shift)


def set_times(
    context: RequestContext,
    editor: CurrentMember,
    shift: Shift,
    clock_in_at: datetime,
    clock_out_at: datetime | None,
) -> ShiftEventKind:
    if (clock_in_at, clock_out_at) == (shift.clock_in_at, shift.clock_out_at):
        raise UnprocessableError("shift_unchanged", "clockInAt and clockOutAt are unchanged.")
    validate_times(context, shift, clock_in_at, clock_out_at)
    # With the same clock-in the day is kept, even if dayStartHour has changed since.
    if clock_in_at != shift.clock_in_at:
        shift.business_day = editor.calendar.get_business_day(clock_in_at)
    shift.clock_in_at = clock_in_at
    shift.corrected = True
    if shift.status == ShiftStatus.OPEN and clock_out_at:
        close_shift(shift, clock_out_at)
        return ShiftEventKind.CLOCKED_OUT
    shift.clock_out_at = clock_out_at
    update_long_flag(shift)
    return ShiftEventKind.CORRECTED


def correct_shift(
    context: RequestContext, shift_id: str, request: ShiftCorrection
) -> ShiftResponse:
    def apply_correction(shift: Shift, editor: CurrentMember) -> ShiftEventKind:
        clock_in_at = request.clock_in_at or shift.clock_in_at
        clock_out_at = request.clock_out_at or shift.clock_out_at
        return set_times(context, editor, shift, clock_in_at, clock_out_at)

    return change_shift(context, shift_id, request, apply_correction)


def clock_out_member(context: RequestContext, shift_id: str, request: ShiftChange) -> ShiftResponse:
    def apply_clock_out(shift: Shift, editor: CurrentMember) -> ShiftEventKind:
        if shift.status != ShiftStatus.OPEN:
            raise ConflictError("shift_already_closed", "The shift is not open.")
        return set_times(context, editor, shift, shift.clock_in_at, context.now)

    return change_shift(context, shift_id, request, apply_clock_out)


def void_shift(context: RequestContext, shift_id: str, request: ShiftChange) -> ShiftResponse:
    def apply_void(shift: Shift, _: CurrentMember) -> ShiftEventKind:
        if shift.status == ShiftStatus.OPEN:
            close_shift(shift, context.now)
        shift.voided = True
        shift.needs_review = False
        return ShiftEventKind.VOIDED

    return change_shift(context, shift_id, request, apply_void)


def approve_shift(
    context: RequestContext, shift_id: str, request: ShiftApproval | None
) -> ShiftResponse:
    shift, editor = get_managed_shift(context, shift_id)
    if not can_review(context, shift):
        raise ForbiddenError("A manager cannot approve their own shift.", "shift_self_approval")
    if request and (request.clock_in_at, request.clock_out_at) != (
        shift.clock_in_at,
        shift.clock_out_at,
    ):
        raise ConflictError("shift_changed", "clockInAt or clockOutAt has changed.")
    if shift.needs_review:
        shift.needs_review = False
        event = ShiftEvent(kind=ShiftEventKind.APPROVED, **context.creation_fields)
        insert_event(context, editor, shift, event)
    return ShiftResponse.model_validate(shift)
