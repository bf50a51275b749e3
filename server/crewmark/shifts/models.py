from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import ClientRecord, LocationId, MembershipId

IS_OPEN = text("status = 'open'")


class ShiftStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    AUTO_CLOSED = "autoClosed"


class Shift(ClientRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "location_id", "business_day"),
        Index(None, "location_id", "status"),
        Index(
            "uq_shifts_open",
            "business_id",
            "user_id",
            unique=True,
            sqlite_where=IS_OPEN,
            postgresql_where=IS_OPEN,
        ),
    )

    membership_id: Mapped[MembershipId]
    location_id: Mapped[LocationId]
    # Copied from the membership, so the database can enforce one open shift in a business.
    business_id: Mapped[str]
    user_id: Mapped[str | None]
    business_day: Mapped[date]
    status: Mapped[ShiftStatus]
    clock_in_at: Mapped[datetime]
    clock_in_lat: Mapped[float | None]
    clock_in_lng: Mapped[float | None]
    clock_in_accuracy_m: Mapped[float | None]
    clock_out_at: Mapped[datetime | None]
    clock_out_lat: Mapped[float | None]
    clock_out_lng: Mapped[float | None]
    manual: Mapped[bool] = mapped_column(default=False)
    corrected: Mapped[bool] = mapped_column(default=False)
    voided: Mapped[bool] = mapped_column(default=False)
    needs_review: Mapped[bool] = mapped_column(default=False)
