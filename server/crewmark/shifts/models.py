from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from crewmark.members.models import Membership
from crewmark.orm import ClientRecord, LocationId

# A literal, because a query with a bound parameter cannot use the partial index.
IS_OPEN = text("status = 'open'")


class ShiftStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    AUTO_CLOSED = "autoClosed"


class ShiftFlag(StrEnum):
    """A reason for review. It stays on the shift after approval."""

    AUTO_CLOSED = "autoClosed"
    MEMBER_DEACTIVATED = "memberDeactivated"
    OFF_SITE = "offSite"
    NO_POSITION = "noPosition"
    SELF_EDITED = "selfEdited"
    LONG = "long"


class ShiftEventKind(StrEnum):
    ADDED = "added"
    CORRECTED = "corrected"
    CLOCKED_OUT = "clockedOut"
    VOIDED = "voided"
    APPROVED = "approved"


class Shift(ClientRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(None, "location_id", "business_day"),
        Index(None, "membership_id", "business_day"),
        Index(None, "location_id", "needs_review", "clock_in_at"),
        Index(None, "status", "location_id", "clock_in_at"),
        Index(None, "business_id", "clock_in_at"),
        Index(
            "uq_shifts_open",
            "business_id",
            "user_id",
            unique=True,
            sqlite_where=IS_OPEN,
            postgresql_where=IS_OPEN,
        ),
    )

    membership_id: Mapped[str] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    location_id: Mapped[LocationId]
    # Copied from the membership, so the database can enforce one open shift in a business.
    business_id: Mapped[str]
    user_id: Mapped[str]
    business_day: Mapped[date]
    status: Mapped[ShiftStatus]
    clock_in_at: Mapped[datetime]
    clock_in_lat: Mapped[float | None]
    clock_in_lng: Mapped[float | None]
    clock_in_accuracy_m: Mapped[float | None]
    clock_in_distance_m: Mapped[float | None]
    clock_out_at: Mapped[datetime | None]
    # Stored only for a position inside the geofence: any other may be the member's home.
    clock_out_lat: Mapped[float | None]
    clock_out_lng: Mapped[float | None]
    clock_out_accuracy_m: Mapped[float | None]
    clock_out_distance_m: Mapped[float | None]
    manual: Mapped[bool] = mapped_column(default=False)
    corrected: Mapped[bool] = mapped_column(default=False)
    voided: Mapped[bool] = mapped_column(default=False)
    flags: Mapped[list[str]] = mapped_column(default=list)
    needs_review: Mapped[bool] = mapped_column(default=False)
    member_note: Mapped[str | None]

    member_name: Mapped[str] = column_property(
        select(Membership.display_name).where(Membership.id == membership_id).scalar_subquery(),
        expire_on_flush=False,
    )


class ShiftEvent(ClientRecord):
    """A manager's change to a shift. Rows are never updated, so every earlier value is kept."""

    __tablename__ = "shift_events"
    __table_args__ = (Index(None, "shift_id", "sequence_number", unique=True),)

    shift_id: Mapped[str] = mapped_column(ForeignKey("shifts.id", ondelete="CASCADE"))
    sequence_number: Mapped[int]
    kind: Mapped[ShiftEventKind]
    editor_name: Mapped[str]
    reason: Mapped[str | None]
    previous_clock_in_at: Mapped[datetime | None]
    previous_clock_out_at: Mapped[datetime | None]
    clock_in_at: Mapped[datetime]
    clock_out_at: Mapped[datetime | None]
