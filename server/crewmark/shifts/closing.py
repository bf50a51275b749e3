"""Ends shifts and flags them for review."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import select

from crewmark.context import TransactionContext
from crewmark.localization import LocalizedText
from crewmark.members.roster import list_managers
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members
from crewmark.shifts.hours import get_worked_duration
from crewmark.shifts.models import Shift, ShiftFlag, ShiftStatus
from crewmark.shifts.presence import AUTO_CLOSE_AFTER, is_expired

LONG_SHIFT_DURATION = timedelta(hours=12)

AUTO_CLOSED_BODY = LocalizedText(
    en="There was no clock-out within 16 hours. The finish time needs checking.",
    lt="Pamaina nebaigta per 16 valandų. Reikia patikslinti pabaigos laiką.",
)


def add_flag(shift: Shift, flag: ShiftFlag) -> None:
    # A new list, because SQLAlchemy does not detect changes inside a JSON value.
    flags = {*shift.flags, flag}
    shift.flags = [known_flag.value for known_flag in ShiftFlag if known_flag in flags]
    shift.needs_review = True


def update_long_flag(shift: Shift) -> None:
    if get_worked_duration(shift.clock_in_at, shift.clock_out_at) > LONG_SHIFT_DURATION:
        add_flag(shift, ShiftFlag.LONG)
    else:
        shift.flags = [flag for flag in shift.flags if flag != ShiftFlag.LONG]


def close_shift(shift: Shift, clock_out_at: datetime) -> None:
    shift.status = ShiftStatus.CLOSED
    # The server's clock can be set back, and a duration must never be negative.
    shift.clock_out_at = max(clock_out_at, shift.clock_in_at)
    update_long_flag(shift)


def close_if_expired(context: TransactionContext, shift: Shift) -> None:
    """Close a forgotten shift at its limit, however much later this runs."""
    if not is_expired(context, shift):
        return
    shift.status = ShiftStatus.AUTO_CLOSED
    shift.clock_out_at = shift.clock_in_at + AUTO_CLOSE_AFTER
    add_flag(shift, ShiftFlag.AUTO_CLOSED)
    manager_ids = [manager.id for manager in list_managers(context, shift.location_id)]
    content = NotificationContent(
        kind=NotificationKind.SHIFT_AUTO_CLOSED,
        location_id=shift.location_id,
        subject=shift.member_name,
        body=AUTO_CLOSED_BODY,
        target_id=shift.id,
    )
    notify_members(context, [shift.membership_id, *manager_ids], content)


def close_all_expired_shifts(context: TransactionContext) -> None:
    statement = select(Shift).where(
        Shift.status == ShiftStatus.OPEN, Shift.clock_in_at <= context.now - AUTO_CLOSE_AFTER
    )
    for shift in context.session.scalars(statement).all():
        close_if_expired(context, shift)


def close_deactivated_member_shifts(
    context: TransactionContext, membership_ids: Collection[str]
) -> None:
    statement = select(Shift).where(
        Shift.status == ShiftStatus.OPEN, Shift.membership_id.in_(membership_ids)
    )
    for shift in context.session.scalars(statement).all():
        close_if_expired(context, shift)
        if shift.status == ShiftStatus.OPEN:
            close_shift(shift, context.now)
            add_flag(shift, ShiftFlag.MEMBER_DEACTIVATED)
