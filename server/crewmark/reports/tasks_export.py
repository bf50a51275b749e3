"""The task report as CSV rows and as PDF sections."""

from collections import Counter

from sqlalchemy.orm import Session

from crewmark.food_safety.check_outcomes import CheckOutcome, get_outcome
from crewmark.reports import labels
from crewmark.reports.document import (
    Cell,
    Column,
    CsvTable,
    PdfContent,
    Row,
    Section,
    Statistic,
    join_cells,
)
from crewmark.reports.records import (
    OUTCOME_EMPHASES,
    RecordFormatter,
    create_formatters,
    describe_receipt,
    load_tasks,
)
from crewmark.reports.scope import ReportScope
from crewmark.tasks.models import TaskInstance

CSV_HEADERS = (
    labels.BUSINESS_DAY,
    labels.DUE,
    labels.TASK,
    labels.ASSIGNEE,
    labels.STATUS,
    labels.COMPLETED_BY,
    labels.COMPLETED_AT,
    labels.RECEIVED,
    labels.CHECKLIST,
    labels.PHOTO,
    labels.SKIP_REASON,
    labels.LOCATION,
    labels.TIME_ZONE,
)
PDF_COLUMNS = (
    Column(labels.DUE, 17),
    Column(labels.TASK, 21),
    Column(labels.ASSIGNEE, 14),
    Column(labels.STATUS, 13),
    Column(labels.COMPLETED_BY, 17),
    Column(labels.NOTES, 18),
)


def build_leading_cells(
    task: TaskInstance, outcome: CheckOutcome, formatter: RecordFormatter
) -> list[Cell]:
    return [
        formatter.to_local(task.due_at),
        task.title,
        formatter.get_name(task.assignee_id) or task.assignee_role_tag,
        labels.TASK_OUTCOMES[outcome],
    ]


def build_csv_row(task: TaskInstance, formatter: RecordFormatter) -> list[Cell]:
    return [
        task.business_day,
        *build_leading_cells(task, get_outcome(task, formatter.scope.local_now), formatter),
        formatter.get_name(task.completed_by),
        formatter.to_local(task.completed_at),
        formatter.get_delayed_receipt(task.completed_at, task.received_at),
        formatter.describe_checklist(task),
        labels.YES if task.photo_path else None,
        formatter.describe_skip(task),
        *formatter.scope.get_location_cells(task.location_id),
    ]


def build_tasks_csv(session: Session, scope: ReportScope) -> CsvTable:
    formatters = create_formatters(session, scope)
    rows = [
        build_csv_row(task, formatters[task.location_id]) for task in load_tasks(session, scope)
    ]
    return CsvTable(CSV_HEADERS, rows)


def build_pdf_row(task: TaskInstance, outcome: CheckOutcome, formatter: RecordFormatter) -> Row:
    scope, items = formatter.scope, task.checklist_items
    checked_count = sum(bool(item.checked_at) for item in items)
    progress = scope.translate(labels.CHECKLIST_PROGRESS, checked=checked_count, total=len(items))
    notes = [
        formatter.describe_skip(task),
        progress if items else None,
        labels.PHOTO_ON_FILE if task.photo_path else None,
        describe_receipt(
            formatter.get_delayed_receipt(task.completed_at, task.received_at), scope.language
        ),
    ]
    completion = [formatter.get_name(task.completed_by), formatter.to_local(task.completed_at)]
    cells = [
        *build_leading_cells(task, outcome, formatter),
        join_cells("\n", completion, scope.language),
        join_cells("\n", notes, scope.language),
    ]
    return Row(cells, OUTCOME_EMPHASES[outcome])


def build_tasks_pdf(session: Session, scope: ReportScope) -> PdfContent:
    formatters = create_formatters(session, scope)
    rows_by_location_id: dict[str, list[Row]] = {id_: [] for id_ in scope.locations}
    outcome_counts: Counter[CheckOutcome] = Counter()
    for task in load_tasks(session, scope):
        outcome = get_outcome(task, scope.local_now)
        outcome_counts[outcome] += 1
        row = build_pdf_row(task, outcome, formatters[task.location_id])
        rows_by_location_id[task.location_id].append(row)
    return PdfContent(
        statistics=[
            Statistic(label, outcome_counts[outcome], OUTCOME_EMPHASES[outcome])
            for outcome, label in labels.TASK_OUTCOMES.items()
        ],
        explanation=labels.TASKS_EXPLANATION,
        sections=[
            Section(scope.qualify_title(scope.translate(labels.TASKS), id_), PDF_COLUMNS, rows)
            for id_, rows in rows_by_location_id.items()
        ],
    )
