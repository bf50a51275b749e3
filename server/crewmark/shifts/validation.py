"""Checks the times that a manager enters."""

from datetime import datetime, timedelta

from sqlalchemy import exists, or_, select

from crewmark.context import TransactionContext
from crewmark.errors import ConflictError, UnprocessableError
from crewmark.shifts.closing import close_if_expired
from crewmark.shifts.models import Shift
from crewmark.shifts.presence import find_open_shift

MAX_SHIFT_DURATION = timedelta(hours=24)


def has_overlap(
    context: TransactionContext, shift: Shift, start_at: datetime, end_at: datetime
) -> bool:
    """Look at the person's other shifts at every location of the business."""
    if open_shift := find_open_shift(context, shift.business_id, shift.user_id):
        close_if_expired(context, open_shift)
    overlap = exists().where(
        Shift.business_id == shift.business_id,
        # The lower bound only limits the index scan.
        Shift.clock_in_at > start_at - MAX_SHIFT_DURATION,
        Shift.clock_in_at < end_at,
        or_(Shift.clock_out_at.is_(None), Shift.clock_out_at > start_at),
        Shift.user_id == shift.user_id,
        Shift.id != shift.id,
        ~Shift.voided,
    )
    return bool(context.session.scalar(select(overlap)))


def validate_times(
    context: TransactionContext, shift: Shift, clock_in_at: datetime, clock_out_at: datetime | None
) -> None:
    """Refuse new times for `shift`. `clock_out_at` is None for a shift that stays open."""
    end_at = clock_out_at or context.now
    if clock_out_at and clock_out_at <= clock_in_at:
        raise UnprocessableError("shift_reversed", "clockOutAt must be later than clockInAt.")
    if max(clock_in_at, end_at) > context.now:
        raise UnprocessableError("shift_in_future", "clockInAt or clockOutAt is in the future.")
    if end_at - clock_in_at > MAX_SHIFT_DURATION:
        raise UnprocessableError("shift_too_long", "The shift is longer than 24 hours.")
    if has_overlap(context, shift, clock_in_at, end_at):
        raise ConflictError("shift_overlap", "The person has another shift in this time range.")
