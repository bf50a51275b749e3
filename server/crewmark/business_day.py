"""Conversions between instants and a location's business days."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class BusinessCalendar:
    timezone: str
    day_start_hour: int

    def to_local(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.timezone))

    def get_business_day(self, instant: datetime) -> date:
        # Arithmetic within one zone is wall-clock arithmetic, which DST days require here.
        return (self.to_local(instant) - timedelta(hours=self.day_start_hour)).date()

    def get_instant(self, business_day: date, local_time: time) -> datetime:
        """Return the UTC instant of `local_time` within `business_day`.

        A time skipped by DST moves forward by the gap, and a repeated time takes the first.
        """
        is_after_midnight = local_time.hour < self.day_start_hour
        calendar_day = business_day + timedelta(days=1) if is_after_midnight else business_day
        return datetime.combine(calendar_day, local_time, ZoneInfo(self.timezone)).astimezone(UTC)

    def get_day_start(self, business_day: date) -> datetime:
        return self.get_instant(business_day, time(self.day_start_hour))
