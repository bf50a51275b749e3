"""Who is on shift. Reads ignore an expired shift that the job has not closed yet."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, func, literal, select, union_all

from crewmark.context import TransactionContext
from crewmark.shifts.models import IS_OPEN, Shift, ShiftStatus

AUTO_CLOSE_AFTER = timedelta(hours=16)

IS_ON_SHIFT = (Shift.status == ShiftStatus.OPEN) & (
    Shift.clock_in_at > bindparam("earliest_clock_in_at")
)
IS_AT_LOCATIONS = Shift.location_id.in_(bindparam("location_ids", expanding=True))

ON_SHIFT_QUERY = select(Shift.membership_id).where(
    Shift.location_id == bindparam("location_id"), IS_ON_SHIFT
)
OPEN_SHIFT_QUERY = select(Shift).where(
    Shift.business_id == bindparam("business_id"), Shift.user_id == bindparam("user_id"), IS_OPEN
)
# Two branches, so each has its own index and neither reads the history.
COUNTS_QUERY = union_all(
    select(Shift.location_id, func.count(), literal(0))
    .where(IS_AT_LOCATIONS, IS_ON_SHIFT)
    .group_by(Shift.location_id),
    select(Shift.location_id, literal(0), func.count())
    .where(IS_AT_LOCATIONS, Shift.needs_review)
    .group_by(Shift.location_id),
)


@dataclass
class ShiftCounts:
    on_shift_count: int = 0
    review_count: int = 0


def is_expired(context: TransactionContext, shift: Shift) -> bool:
    return shift.status == ShiftStatus.OPEN and shift.clock_in_at + AUTO_CLOSE_AFTER <= context.now


def find_open_shift(context: TransactionContext, business_id: str, user_id: str) -> Shift | None:
    """Return the user's open shift at any location of the business, even if it has expired."""
    parameters = {"business_id": business_id, "user_id": user_id}
    return context.session.scalar(OPEN_SHIFT_QUERY, parameters)


def get_on_shift_member_ids(context: TransactionContext, location_id: str) -> set[str]:
    parameters = {
        "location_id": location_id,
        "earliest_clock_in_at": context.now - AUTO_CLOSE_AFTER,
    }
    return set(context.execute(ON_SHIFT_QUERY, parameters).scalars())


def get_shift_counts(
    context: TransactionContext, location_ids: Collection[str]
) -> dict[str, ShiftCounts]:
    """Return the counts of every location in `location_ids`, in one query."""
    counts = {location_id: ShiftCounts() for location_id in location_ids}
    parameters = {
        "location_ids": list(location_ids),
        "earliest_clock_in_at": context.now - AUTO_CLOSE_AFTER,
    }
    for location_id, on_shift_count, review_count in context.session.execute(
        COUNTS_QUERY, parameters
    ):
        counts[location_id].on_shift_count += on_shift_count
        counts[location_id].review_count += review_count
    return counts
