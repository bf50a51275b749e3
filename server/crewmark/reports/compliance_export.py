"""The food safety record as CSV rows and as PDF sections."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from sqlalchemy.orm import Session

from crewmark.food_safety.check_outcomes import CheckOutcome
from crewmark.reports import labels
from crewmark.reports.compliance import CheckRecord, ReadingRecord, load_checks, load_readings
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
from crewmark.reports.records import describe_receipt
from crewmark.reports.scope import ReportScope

CSV_HEADERS = (
    labels.RECORD_TYPE,
    labels.BUSINESS_DAY,
    labels.SUBJECT,
    labels.RESULT,
    labels.RECORDED_BY,
    labels.TIME,
    labels.RECEIVED,
    labels.TEMPERATURE_C,
    labels.MIN_C,
    labels.MAX_C,
    labels.DUE,
    labels.CHECKLIST,
    labels.PHOTO,
    labels.ACTION_NOTES,
    labels.CORRECTION,
    labels.LOCATION,
    labels.TIME_ZONE,
)
READING_COLUMNS = (
    Column(labels.TIME, 17),
    Column(labels.CELSIUS, 7.5, is_numeric=True),
    Column(labels.MIN_C, 8, is_numeric=True),
    Column(labels.MAX_C, 9.5, is_numeric=True),
    Column(labels.RESULT, 11),
    Column(labels.RECORDED_BY, 17),
    Column(labels.ACTION_NOTES, 30),
)
CHECK_COLUMNS = (
    Column(labels.DUE, 17),
    Column(labels.CHECK, 18),
    Column(labels.RESULT, 11),
    Column(labels.SIGNED_BY, 17),
    Column(labels.SIGN_OFFS, 37),
)


def build_csv_row(record: ReadingRecord | CheckRecord, scope: ReportScope) -> list[Cell]:
    details: list[Cell]
    if isinstance(record, ReadingRecord):
        record_type = labels.TEMPERATURE
        details = [*record.temperatures_c, None, None, None]
    else:
        record_type = labels.CHECK_KINDS[record.kind]
        photo = labels.YES if record.has_photo else None
        details = [None, None, None, record.due_at, record.checklist, photo]
    return [
        record_type,
        record.business_day,
        record.name,
        record.result,
        record.recorded_by,
        record.recorded_at,
        record.delayed_receipt,
        *details,
        record.note,
        record.correction,
        *scope.get_location_cells(record.location_id),
    ]


def build_compliance_csv(session: Session, scope: ReportScope) -> CsvTable:
    records: list[ReadingRecord | CheckRecord] = [
        *load_readings(session, scope),
        *load_checks(session, scope),
    ]
    records.sort(key=lambda record: record.sort_instant)
    return CsvTable(CSV_HEADERS, [build_csv_row(record, scope) for record in records])


def list_notes(record: ReadingRecord | CheckRecord, language: str) -> list[Cell]:
    return [record.note, record.correction, describe_receipt(record.delayed_receipt, language)]


def build_reading_row(reading: ReadingRecord, language: str) -> Row:
    notes = join_cells("\n", list_notes(reading, language), language)
    cells = [reading.recorded_at, *reading.temperatures_c, reading.result, reading.recorded_by]
    return Row([*cells, notes], reading.emphasis)


def build_check_row(check: CheckRecord, language: str) -> Row:
    signature = join_cells("\n", [check.recorded_by, check.recorded_at], language)
    photo = labels.PHOTO_ON_FILE if check.has_photo else None
    notes = join_cells("\n", [*list_notes(check, language), check.checklist, photo], language)
    return Row([check.due_at, check.name, check.result, signature, notes], check.emphasis)


def build_unit_sections(readings: Sequence[ReadingRecord], scope: ReportScope) -> list[Section]:
    readings_by_unit_id: defaultdict[str, list[ReadingRecord]] = defaultdict(list)
    for reading in readings:
        readings_by_unit_id[reading.equipment_id].append(reading)
    sections = []
    for unit_readings in readings_by_unit_id.values():
        title = scope.translate(labels.TEMPERATURE_SECTION, name=unit_readings[0].name)
        rows = [build_reading_row(reading, scope.language) for reading in unit_readings]
        title = scope.qualify_title(title, unit_readings[0].location_id)
        sections.append(Section(title, READING_COLUMNS, rows))
    return sorted(sections, key=lambda section: section.title)


def build_check_sections(checks: Sequence[CheckRecord], scope: ReportScope) -> list[Section]:
    return [
        Section(
            scope.qualify_title(scope.translate(label), location_id),
            CHECK_COLUMNS,
            [
                build_check_row(check, scope.language)
                for check in checks
                if (check.kind, check.location_id) == (kind, location_id)
            ],
        )
        for kind, label in labels.CHECK_KINDS.items()
        for location_id in scope.locations
    ]


def build_compliance_pdf(session: Session, scope: ReportScope) -> PdfContent:
    readings, checks = load_readings(session, scope), load_checks(session, scope)
    results = Counter(reading.passed for reading in readings if not reading.correction)
    outcomes = Counter(check.outcome for check in checks)
    signed_count = outcomes[CheckOutcome.SIGNED] + outcomes[CheckOutcome.LATE]
    return PdfContent(
        statistics=[
            Statistic(labels.READINGS, results.total()),
            Statistic(labels.FAILED_READINGS, results[False], Emphasis.DANGER),
            Statistic(labels.SIGNED_CHECKS, signed_count),
            Statistic(labels.MISSED_CHECKS, outcomes[CheckOutcome.MISSED], Emphasis.DANGER),
        ],
        explanation=labels.COMPLIANCE_EXPLANATION,
        sections=[*build_unit_sections(readings, scope), *build_check_sections(checks, scope)],
    )
