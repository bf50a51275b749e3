"""Temperature readings, checks and withdrawn sign-offs, in one shape for the food safety record."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewmark.food_safety.check_outcomes import CheckOutcome, get_outcome
from crewmark.food_safety.models import CheckLog, TempLog
from crewmark.localization import LocalizedText
from crewmark.reports import labels
from crewmark.reports.document import Emphasis
from crewmark.reports.records import (
    OUTCOME_EMPHASES,
    RecordFormatter,
    create_formatters,
    load_tasks,
)
from crewmark.reports.scope import ReportScope
from crewmark.tasks.models import CheckKind, TaskInstance


@dataclass(frozen=True, kw_only=True, slots=True)
class ComplianceRecord:
    """Times are local, except for `sort_instant`."""

    location_id: str
    business_day: date
    sort_instant: datetime
    name: str
    result: str | LocalizedText
    emphasis: Emphasis
    recorded_by: str | None
    recorded_at: datetime | None
    delayed_receipt: datetime | None
    note: str | None = None
    # Who marked the reading as a mistake or withdrew the sign-off.
    correction: str | None = None


@dataclass(frozen=True, kw_only=True, slots=True)
class ReadingRecord(ComplianceRecord):
    equipment_id: str
    passed: bool
    # The value, the lower limit and the upper limit.
    temperatures_c: tuple[Decimal, ...]


@dataclass(frozen=True, kw_only=True, slots=True)
class CheckRecord(ComplianceRecord):
    kind: CheckKind
    due_at: datetime | None
    # None for a withdrawn sign-off.
    outcome: CheckOutcome | None = None
    checklist: str | None = None
    has_photo: bool = False


def build_reading(log: TempLog, formatter: RecordFormatter) -> ReadingRecord:
    scope = formatter.scope
    result = scope.translate(labels.PASS if log.passed else labels.FAIL)
    emphasis = Emphasis.NONE if log.passed else Emphasis.DANGER
    correction = None
    if log.mistake_reason:
        result, emphasis = scope.translate(labels.MISTAKEN_RESULT, result=result), Emphasis.MUTED
        correction = scope.translate(
            labels.MISTAKE,
            name=formatter.get_name(log.mistake_marked_by),
            time=formatter.format_time(log.mistake_marked_at),
            reason=log.mistake_reason,
        )
    return ReadingRecord(
        location_id=log.location_id,
        business_day=log.business_day,
        sort_instant=log.logged_at,
        name=formatter.names[log.equipment_id],
        result=result,
        emphasis=emphasis,
        recorded_by=formatter.get_name(log.logged_by),
        recorded_at=formatter.to_local(log.logged_at),
        delayed_receipt=formatter.get_delayed_receipt(log.logged_at, log.created_at),
        note=log.note,
        correction=correction,
        equipment_id=log.equipment_id,
        passed=log.passed,
        temperatures_c=tuple(Decimal(str(value)) for value in (log.value_c, log.min_c, log.max_c)),
    )


def build_check(task: TaskInstance, kind: CheckKind, formatter: RecordFormatter) -> CheckRecord:
    outcome = get_outcome(task, formatter.scope.local_now)
    return CheckRecord(
        location_id=task.location_id,
        business_day=task.business_day,
        sort_instant=task.due_at,
        name=task.title,
        result=labels.CHECK_OUTCOMES[outcome],
        emphasis=OUTCOME_EMPHASES[outcome],
        recorded_by=formatter.get_name(task.completed_by),
        recorded_at=formatter.to_local(task.completed_at),
        delayed_receipt=formatter.get_delayed_receipt(task.completed_at, task.received_at),
        note=formatter.describe_skip(task),
        kind=kind,
        due_at=formatter.to_local(task.due_at),
        outcome=outcome,
        checklist=formatter.describe_checklist(task),
        has_photo=bool(task.photo_path),
    )


def build_withdrawal(log: CheckLog, task: TaskInstance, formatter: RecordFormatter) -> CheckRecord:
    return CheckRecord(
        location_id=log.location_id,
        business_day=task.business_day,
        sort_instant=task.due_at,
        name=task.title,
        result=labels.WITHDRAWN,
        emphasis=Emphasis.MUTED,
        recorded_by=formatter.get_name(log.signed_by),
        recorded_at=formatter.to_local(log.signed_at),
        delayed_receipt=formatter.get_delayed_receipt(log.signed_at, log.received_at),
        correction=formatter.scope.translate(
            labels.WITHDRAWAL,
            name=formatter.get_name(log.revoked_by),
            time=formatter.format_time(log.revoked_at),
        ),
        kind=log.kind,
        due_at=formatter.to_local(task.due_at),
    )


def load_readings(session: Session, scope: ReportScope) -> list[ReadingRecord]:
    formatters = create_formatters(session, scope)
    logs = session.scalars(
        select(TempLog)
        .where(
            TempLog.location_id.in_(scope.locations),
            TempLog.business_day.between(scope.first_day, scope.last_day),
        )
        .order_by(TempLog.logged_at, TempLog.id)
    )
    return [build_reading(log, formatters[log.location_id]) for log in logs]


def load_checks(session: Session, scope: ReportScope) -> list[CheckRecord]:
    """Return the checks that have an outcome, each after any withdrawn sign-offs of it."""
    formatters = create_formatters(session, scope)
    withdrawn_logs = session.execute(
        select(CheckLog, TaskInstance)
        .join(TaskInstance)
        .where(
            TaskInstance.location_id.in_(scope.locations),
            TaskInstance.business_day.between(scope.first_day, scope.last_day),
            CheckLog.revoked_at.is_not(None),
        )
        .order_by(CheckLog.revoked_at)
    )
    records = [
        build_withdrawal(log, task, formatters[log.location_id]) for log, task in withdrawn_logs
    ]
    records.extend(
        build_check(task, kind, formatters[task.location_id])
        for kind in CheckKind
        for task in load_tasks(session, scope, TaskInstance.check_kind == kind)
        if get_outcome(task, scope.local_now) != CheckOutcome.DUE
    )
    return sorted(records, key=lambda record: (record.sort_instant, record.name))
