"""The hours report as CSV rows and as PDF sections."""

from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy.orm import Session

from crewmark.reports import labels
from crewmark.reports.document import (
    Cell,
    Column,
    CsvTable,
    Emphasis,
    PdfContent,
    Row,
    Section,
    Statistic,
    join_cells,
)
from crewmark.reports.hours import ShiftRecord, Timesheet, load_timesheets, sum_shifts
from crewmark.reports.schemas import HoursReportTotals, ShiftPayStatus
from crewmark.reports.scope import ReportScope

HOURS_PRECISION = Decimal("0.01")

CSV_HEADERS = (
    labels.MEMBER,
    labels.BUSINESS_DAY,
    labels.CLOCK_IN,
    labels.CLOCK_OUT,
    labels.HOURS,
    labels.REVIEW_HOURS,
    labels.STATUS,
    labels.MANUAL,
    labels.CORRECTED,
    labels.SECONDS,
    labels.PERSON_ID,
    labels.LOCATION,
    labels.TIME_ZONE,
)
TOTAL_COLUMNS = (
    Column(labels.MEMBER, 45),
    Column(labels.SHIFTS, 12, is_numeric=True),
    Column(labels.HOURS, 14, is_numeric=True),
    Column(labels.REVIEW_HOURS, 29, is_numeric=True),
)
SHIFT_COLUMNS = (
    Column(labels.BUSINESS_DAY, 13),
    Column(labels.CLOCK_IN, 17),
    Column(labels.CLOCK_OUT, 17),
    Column(labels.NOTES, 27),
    Column(labels.HOURS, 10, is_numeric=True),
    Column(labels.SHIFT_STATUSES[ShiftPayStatus.AWAITING_REVIEW], 16, is_numeric=True),
)
EMPHASES = {
    ShiftPayStatus.COUNTED: Emphasis.NONE,
    ShiftPayStatus.AWAITING_REVIEW: Emphasis.WARNING,
    ShiftPayStatus.OPEN: Emphasis.MUTED,
    ShiftPayStatus.VOIDED: Emphasis.MUTED,
}


def round_hours(seconds: float) -> Decimal:
    return (Decimal(seconds) / 3600).quantize(HOURS_PRECISION, ROUND_HALF_UP)


def build_time_cells(shift: ShiftRecord, scope: ReportScope) -> list[Cell]:
    return [
        shift.business_day,
        scope.to_local(shift.location_id, shift.clock_in_at),
        scope.to_local(shift.location_id, shift.clock_out_at),
    ]


def build_csv_row(name: str, shift: ShiftRecord, scope: ReportScope) -> list[Cell]:
    """Only a counted shift fills Hours and Seconds, so summing either column is safe for pay."""
    status = shift.status
    counted_seconds = shift.seconds if status == ShiftPayStatus.COUNTED else 0
    return [
        name,
        *build_time_cells(shift, scope),
        round_hours(counted_seconds),
        round_hours(shift.seconds if status == ShiftPayStatus.AWAITING_REVIEW else 0),
        labels.SHIFT_STATUSES[status],
        labels.YES if shift.manual else None,
        labels.YES if shift.corrected else None,
        round(counted_seconds),
        shift.user_id,
        *scope.get_location_cells(shift.location_id),
    ]


def build_hours_csv(session: Session, scope: ReportScope) -> CsvTable:
    rows = [
        build_csv_row(timesheet.name, shift, scope)
        for timesheet in load_timesheets(session, scope)
        for shift in timesheet.shifts
    ]
    return CsvTable(CSV_HEADERS, rows)


def build_shift_row(shift: ShiftRecord, scope: ReportScope) -> Row:
    status = shift.status
    notes = [
        scope.locations[shift.location_id].name if scope.has_several_locations else None,
        labels.SHIFT_STATUSES[status] if status != ShiftPayStatus.COUNTED else None,
        labels.MANUAL if shift.manual else None,
        labels.CORRECTED if shift.corrected else None,
    ]
    hours = round_hours(shift.seconds)
    cells = [
        *build_time_cells(shift, scope),
        join_cells(" · ", notes, scope.language),
        hours if status == ShiftPayStatus.COUNTED else None,
        hours if status == ShiftPayStatus.AWAITING_REVIEW else None,
    ]
    return Row(cells, EMPHASES[status])


def build_total_cells(totals: HoursReportTotals) -> list[Cell]:
    review_hours = round_hours(totals.review_seconds) if totals.review_shift_count else None
    return [round_hours(totals.counted_seconds), review_hours]


def build_timesheet_section(timesheet: Timesheet, scope: ReportScope) -> Section:
    rows = [build_shift_row(shift, scope) for shift in timesheet.shifts]
    total_cells = build_total_cells(sum_shifts(timesheet.shifts))
    total_row = Row([labels.TOTAL, None, None, None, *total_cells], Emphasis.TOTAL)
    return Section(timesheet.name, SHIFT_COLUMNS, [*rows, total_row])


def build_summary_row(name: Cell, totals: HoursReportTotals, emphasis: Emphasis) -> Row:
    return Row([name, totals.counted_shift_count, *build_total_cells(totals)], emphasis)


def build_hours_pdf(session: Session, scope: ReportScope) -> PdfContent:
    timesheets = load_timesheets(session, scope)
    totals = sum_shifts([shift for timesheet in timesheets for shift in timesheet.shifts])
    summary_rows = [
        build_summary_row(name, sum_shifts(shifts), Emphasis.NONE) for name, shifts in timesheets
    ]
    if summary_rows:
        summary_rows.append(build_summary_row(labels.TOTAL, totals, Emphasis.TOTAL))
    return PdfContent(
        statistics=[
            Statistic(labels.HOURS, round_hours(totals.counted_seconds)),
            Statistic(labels.SHIFTS, totals.counted_shift_count),
            Statistic(labels.PEOPLE, len(timesheets)),
            Statistic(labels.REVIEW_HOURS, round_hours(totals.review_seconds), Emphasis.WARNING),
        ],
        explanation=labels.HOURS_EXPLANATION,
        sections=[
            Section(scope.translate(labels.MEMBER_TOTALS), TOTAL_COLUMNS, summary_rows),
            *(build_timesheet_section(timesheet, scope) for timesheet in timesheets),
        ],
    )
