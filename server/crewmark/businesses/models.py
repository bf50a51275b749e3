from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.business_day import BusinessCalendar
from crewmark.orm import ClientRecord

FREE_STAFF_LIMIT = 10
FREE_MODULE_LIMIT = 1


class Plan(StrEnum):
    FREE = "free"
    PAID = "paid"


class Module(StrEnum):
    TEMPERATURE_LOG = "temperatureLog"
    CLEANING_SCHEDULE = "cleaningSchedule"
    SAFETY_CHECKS = "safetyChecks"


class Business(ClientRecord):
    __tablename__ = "businesses"

    name: Mapped[str]
    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    staff_limit: Mapped[int] = mapped_column(default=FREE_STAFF_LIMIT)
    enabled_modules: Mapped[list[str]] = mapped_column(default=list)

    @property
    def module_limit(self) -> int:
        return FREE_MODULE_LIMIT if self.plan == Plan.FREE else len(Module)


class Location(ClientRecord):
    __tablename__ = "locations"

    business_id: Mapped[str] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    # Both are null until the owner sets the pin.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    radius_m: Mapped[int] = mapped_column(default=100)
    timezone: Mapped[str]
    day_start_hour: Mapped[int] = mapped_column(default=4)
    language: Mapped[str]
    translate_to: Mapped[list[str]] = mapped_column(default=list)

    @property
    def calendar(self) -> BusinessCalendar:
        return BusinessCalendar(self.timezone, self.day_start_hour)
