from datetime import date, datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field

from crewmark.schemas import ApiModel, Day, Id


class ReportQuery(ApiModel):
    location_id: Id
    first_day: Day = Field(alias="from")
    last_day: Day = Field(alias="to")
    # For an owner: every location of `location_id`'s business.
    all_locations: bool = False


class ExportQuery(ReportQuery):
    format: Literal["csv", "pdf"]


class HoursReportQuery(ReportQuery):
    format: Literal["json", "csv", "pdf"] = "json"
    membership_id: Id | None = None


class ShiftPayStatus(StrEnum):
    COUNTED = "counted"
    AWAITING_REVIEW = "awaitingReview"
    OPEN = "open"
    VOIDED = "voided"


class HoursReportShift(ApiModel):
    id: str
    location_name: str
    timezone: str
    business_day: date
    clock_in_at: datetime
    clock_out_at: datetime | None
    seconds: float
    status: ShiftPayStatus
    manual: bool
    corrected: bool


class HoursReportTotals(ApiModel):
    counted_seconds: float
    counted_shift_count: int
    review_seconds: float
    review_shift_count: int
    open_shift_count: int


class HoursReportMember(HoursReportTotals):
    membership_id: str
    display_name: str


class HoursReportResponse(ApiModel):
    totals: HoursReportTotals
    members: list[HoursReportMember]
    # Filled only for a `membershipId`, which keeps the response small.
    shifts: list[HoursReportShift]
