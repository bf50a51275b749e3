"""Which total a shift's time belongs to. My hours and the hours report share this rule."""

from datetime import datetime, timedelta
from enum import StrEnum


class HoursCategory(StrEnum):
    COUNTED = "counted"
    AWAITING_REVIEW = "awaitingReview"
    # Open and voided shifts are in no total.
    EXCLUDED = "excluded"


def get_hours_category(*, is_open: bool, voided: bool, needs_review: bool) -> HoursCategory:
    if is_open or voided:
        return HoursCategory.EXCLUDED
    return HoursCategory.AWAITING_REVIEW if needs_review else HoursCategory.COUNTED


def get_worked_duration(clock_in_at: datetime, clock_out_at: datetime | None) -> timedelta:
    """Return the elapsed time between two UTC instants, and zero for an open shift."""
    return (clock_out_at or clock_in_at) - clock_in_at
