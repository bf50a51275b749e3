from collections import Counter
from collections.abc import Mapping
from datetime import date

from sqlalchemy import func, select

from crewmark.context import TransactionContext
from crewmark.food_safety.models import TempLog


def count_temperature_fails(
    context: TransactionContext, business_days_by_location_id: Mapping[str, date]
) -> Counter[str]:
    """Count each location's failed readings on its own business day, mistakes excluded."""
    rows = context.session.execute(
        select(TempLog.location_id, TempLog.business_day, func.count())
        .where(
            TempLog.location_id.in_(business_days_by_location_id),
            TempLog.business_day.in_(set(business_days_by_location_id.values())),
            ~TempLog.passed,
            TempLog.mistake_reason.is_(None),
        )
        .group_by(TempLog.location_id, TempLog.business_day)
    )
    return Counter(
        {
            location_id: fail_count
            for location_id, business_day, fail_count in rows
            if business_day == business_days_by_location_id[location_id]
        }
    )
