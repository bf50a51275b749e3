from datetime import timedelta

from sqlalchemy import bindparam, select

from crewmark.context import TransactionContext
from crewmark.shifts.models import Shift, ShiftStatus

AUTO_CLOSE_AFTER = timedelta(hours=16)

ON_SHIFT_QUERY = select(Shift.membership_id).where(
    Shift.location_id == bindparam("location_id"),
    Shift.status == ShiftStatus.OPEN,
    Shift.clock_in_at > bindparam("earliest_clock_in_at"),
)


def get_on_shift_member_ids(context: TransactionContext, location_id: str) -> set[str]:
    parameters = {
        "location_id": location_id,
        "earliest_clock_in_at": context.now - AUTO_CLOSE_AFTER,
    }
    return set(context.session.scalars(ON_SHIFT_QUERY, parameters))
