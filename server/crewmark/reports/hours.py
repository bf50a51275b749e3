"""The shifts of a report, grouped by person, and their totals."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from unicodedata import normalize

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewmark.reports.schemas import (
    HoursReportMember,
    HoursReportResponse,
    HoursReportShift,
    HoursReportTotals,
    ShiftPayStatus,
)
from crewmark.reports.scope import ReportScope, load_member_names
from crewmark.shifts.hours import HoursCategory, get_hours_category, get_worked_duration
from crewmark.shifts.models import Shift


class ShiftRecord(NamedTuple):
    id: str
    user_id: str
    membership_id: str
    location_id: str
    business_day: date
    clock_in_at: datetime
    clock_out_at: datetime | None
    manual: bool
    corrected: bool
    voided: bool
    needs_review: bool

    @property
    def seconds(self) -> float:
        return get_worked_duration(self.clock_in_at, self.clock_out_at).total_seconds()

    @property
    def status(self) -> ShiftPayStatus:
        category = get_hours_category(
            is_open=not self.clock_out_at, voided=self.voided, needs_review=self.needs_review
        )
        if category == HoursCategory.EXCLUDED:
            return ShiftPayStatus.VOIDED if self.voided else ShiftPayStatus.OPEN
        return ShiftPayStatus(category)


class Timesheet(NamedTuple):
    """One person's shifts at all of the report's locations, oldest first."""

    name: str
    shifts: list[ShiftRecord]


def load_timesheets(session: Session, scope: ReportScope) -> list[Timesheet]:
    """Return a timesheet for everyone who has a shift in the range, ordered by name."""
    names = load_member_names(session, scope)
    statement = (
        select(*(getattr(Shift, field) for field in ShiftRecord._fields))
        .where(
            Shift.location_id.in_(scope.locations),
            Shift.business_day.between(scope.first_day, scope.last_day),
        )
        .order_by(Shift.clock_in_at, Shift.id)
    )
    if scope.member_ids:
        statement = statement.where(Shift.membership_id.in_(scope.member_ids))
    shifts_by_person: defaultdict[str, list[ShiftRecord]] = defaultdict(list)
    for shift in map(ShiftRecord._make, session.execute(statement)):
        shifts_by_person[shift.user_id].append(shift)
    timesheets = [
        Timesheet(names[shifts[0].membership_id], shifts) for shifts in shifts_by_person.values()
    ]
    # Decomposition sorts "Šarūnas" after "Saulius", not after "Zita".
    return sorted(timesheets, key=lambda timesheet: normalize("NFD", timesheet.name.casefold()))


def sum_shifts(shifts: Sequence[ShiftRecord]) -> HoursReportTotals:
    seconds_by_status: defaultdict[ShiftPayStatus, list[float]] = defaultdict(list)
    for shift in shifts:
        seconds_by_status[shift.status].append(shift.seconds)
    counted = seconds_by_status[ShiftPayStatus.COUNTED]
    awaiting_review = seconds_by_status[ShiftPayStatus.AWAITING_REVIEW]
    return HoursReportTotals(
        counted_seconds=sum(counted),
        counted_shift_count=len(counted),
        review_seconds=sum(awaiting_review),
        review_shift_count=len(awaiting_review),
        open_shift_count=len(seconds_by_status[ShiftPayStatus.OPEN]),
    )


def build_shift_response(shift: ShiftRecord, scope: ReportScope) -> HoursReportShift:
    location = scope.locations[shift.location_id]
    return HoursReportShift(
        id=shift.id,
        location_name=location.name,
        timezone=location.calendar.timezone,
        business_day=shift.business_day,
        clock_in_at=shift.clock_in_at,
        clock_out_at=shift.clock_out_at,
        seconds=shift.seconds,
        status=shift.status,
        manual=shift.manual,
        corrected=shift.corrected,
    )


def build_hours_response(session: Session, scope: ReportScope) -> HoursReportResponse:
    timesheets = load_timesheets(session, scope)
    shifts = [shift for timesheet in timesheets for shift in timesheet.shifts]
    return HoursReportResponse(
        totals=sum_shifts(shifts),
        members=[
            HoursReportMember(
                membership_id=timesheet.shifts[0].membership_id,
                display_name=timesheet.name,
                **sum_shifts(timesheet.shifts).model_dump(),
            )
            for timesheet in timesheets
        ],
        shifts=[build_shift_response(shift, scope) for shift in shifts if scope.member_ids],
    )
