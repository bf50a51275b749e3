"""Queries and wording that the task report and the food safety record share."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from crewmark.food_safety.check_outcomes import CheckOutcome
from crewmark.reports import labels
from crewmark.reports.document import Emphasis, format_cell, join_cells
from crewmark.reports.scope import ReportScope, load_member_names
from crewmark.tasks.events import IS_LISTED
from crewmark.tasks.models import TaskInstance, TaskItem

MAX_UNREPORTED_DELAY = timedelta(minutes=10)
TASK_BATCH_SIZE = 500

OUTCOME_EMPHASES = {
    CheckOutcome.DUE: Emphasis.MUTED,
    CheckOutcome.SIGNED: Emphasis.NONE,
    CheckOutcome.LATE: Emphasis.WARNING,
    CheckOutcome.SKIPPED: Emphasis.MUTED,
    CheckOutcome.MISSED: Emphasis.DANGER,
}


def load_tasks(
    session: Session, scope: ReportScope, *conditions: ColumnElement[bool]
) -> Iterable[TaskInstance]:
    return session.scalars(
        select(TaskInstance)
        .where(
            TaskInstance.location_id.in_(scope.locations),
            TaskInstance.business_day.between(scope.first_day, scope.last_day),
            IS_LISTED,
            *conditions,
        )
        .order_by(TaskInstance.due_at, TaskInstance.title, TaskInstance.id)
        .execution_options(yield_per=TASK_BATCH_SIZE)
    )


def describe_receipt(received_at: datetime | None, language: str) -> str | None:
    return join_cells(" ", [labels.RECEIVED, received_at], language) if received_at else None


@dataclass(frozen=True)
class RecordFormatter:
    """Describes the records of one location in its time zone and the report's language."""

    scope: ReportScope
    location_id: str
    names: dict[str, str]

    def get_name(self, membership_id: str | None) -> str | None:
        return membership_id and self.names[membership_id]

    def to_local(self, instant: datetime | None) -> datetime | None:
        return self.scope.to_local(self.location_id, instant)

    def format_time(self, instant: datetime | None) -> str:
        return format_cell(self.to_local(instant), self.scope.language)

    def get_delayed_receipt(
        self, occurred_at: datetime | None, received_at: datetime | None
    ) -> datetime | None:
        """Return the local `received_at` of a record that waited in a phone's queue."""
        if occurred_at and received_at and received_at - occurred_at > MAX_UNREPORTED_DELAY:
            return self.to_local(received_at)
        return None

    def describe_skip(self, task: TaskInstance) -> str | None:
        return task.skip_source and self.scope.translate(
            labels.SKIP_SOURCES[task.skip_source],
            reason=task.skip_reason,
            name=self.get_name(task.skipped_by),
        )

    def describe_checklist(self, task: TaskInstance) -> str:
        return "\n".join(self._describe_item(item) for item in task.checklist_items)

    def _describe_item(self, item: TaskItem) -> str:
        if not item.checked_at:
            return f"{item.text}: {self.scope.translate(labels.NOT_CHECKED)}"
        language = self.scope.language
        receipt = self.get_delayed_receipt(item.checked_at, item.received_at)
        parts = [
            item.checked_by_name,
            self.to_local(item.checked_at),
            describe_receipt(receipt, language),
        ]
        return f"{item.text}: {join_cells(', ', parts, language)}"


def create_formatters(session: Session, scope: ReportScope) -> dict[str, RecordFormatter]:
    """Return a formatter for each location id."""
    names = load_member_names(session, scope)
    return {id_: RecordFormatter(scope, id_, names) for id_ in scope.locations}
