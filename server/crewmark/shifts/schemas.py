from datetime import date, datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from crewmark.businesses.schemas import Latitude, Longitude
from crewmark.pagination import PageQuery
from crewmark.schemas import ApiModel, Day, Id, Instant, Reason
from crewmark.shifts.models import ShiftEventKind, ShiftFlag, ShiftStatus


class Position(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: float | None = None
    age_ms: Annotated[float, Field(ge=0)]
    mocked: bool = False


class ClockInRequest(ApiModel):
    id: Id
    location_id: Id
    position: Position


class ClockOutRequest(ApiModel):
    shift_id: Id
    position: Position | None = None


class ShiftCreate(ApiModel):
    id: Id
    membership_id: Id
    clock_in_at: Instant
    clock_out_at: Instant
    reason: Reason


class ShiftChange(ApiModel):
    """`id` becomes the id of the history entry, so a retry changes nothing twice."""

    id: Id
    reason: Reason


class ShiftCorrection(ShiftChange):
    """An omitted time keeps its value. `clockOutAt` on an open shift clocks the member out."""

    clock_in_at: Instant | None = None
    clock_out_at: Instant | None = None


class ShiftApproval(ApiModel):
    """The times that the manager saw. The approval is refused if they have changed since."""

    clock_in_at: Instant
    clock_out_at: Instant | None


class ShiftNoteUpdate(ApiModel):
    text: Reason


class LocationDayQuery(ApiModel):
    location_id: Id
    # The default is the location's current business day.
    day: Day | None = None


class ReviewQueueQuery(PageQuery):
    location_id: Id


class ShiftListQuery(PageQuery):
    location_id: Id
    first_day: Day = Field(alias="from")
    last_day: Day = Field(alias="to")

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.first_day > self.last_day:
            raise ValueError("from must not be later than to")
        return self


class ShiftResponse(ApiModel):
    id: str
    membership_id: str
    member_name: str
    location_id: str
    business_day: date
    status: ShiftStatus
    clock_in_at: datetime
    clock_in_lat: float | None
    clock_in_lng: float | None
    clock_in_accuracy_m: float | None
    clock_in_distance_m: float | None
    clock_out_at: datetime | None
    clock_out_lat: float | None
    clock_out_lng: float | None
    clock_out_accuracy_m: float | None
    clock_out_distance_m: float | None
    manual: bool
    corrected: bool
    voided: bool
    flags: list[ShiftFlag]
    needs_review: bool
    member_note: str | None


class ShiftEventResponse(ApiModel):
    id: str
    kind: ShiftEventKind
    editor_name: str
    reason: str | None
    created_at: datetime
    previous_clock_in_at: datetime | None
    previous_clock_out_at: datetime | None
    clock_in_at: datetime
    clock_out_at: datetime | None


class ShiftDetailResponse(ShiftResponse):
    # Oldest first.
    events: list[ShiftEventResponse] = Field(default_factory=list)
    can_approve: bool = False


class CurrentShiftResponse(ApiModel):
    # It can belong to another location of the same business.
    shift: ShiftResponse | None


class AttendanceResponse(ApiModel):
    business_day: date
    # For the current day, this includes shifts that began on the day before.
    open_shifts: list[ShiftResponse]
    finished_shifts: list[ShiftResponse]
    review_count: int
    latest_review_shift: ShiftResponse | None


class WeekHoursResponse(ApiModel):
    # A Monday.
    first_day: date
    counted_seconds: float
    awaiting_review_seconds: float
    shifts: list[ShiftResponse]
