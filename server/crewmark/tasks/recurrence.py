"""The business days on which a template occurs."""

from calendar import monthrange
from datetime import date, timedelta

from crewmark.tasks.models import RecurrenceType, TaskTemplate


def is_scheduled_on(template: TaskTemplate, day: date) -> bool:
    if not template.active or template.archived or day < template.start_date:
        return False
    match template.recurrence_type:
        case RecurrenceType.NONE:
            return day == template.start_date
        case RecurrenceType.DAILY:
            return True
        case RecurrenceType.WEEKLY:
            return day.isoweekday() in template.weekdays
        case RecurrenceType.MONTHLY:
            _, day_count = monthrange(day.year, day.month)
            return day.day == min(template.month_day or 1, day_count)


def list_scheduled_days(template: TaskTemplate, first_day: date, last_day: date) -> list[date]:
    """Return a recurring template's days in the inclusive range, and a one-off's day always."""
    day_count = (last_day - first_day).days + 1
    days = (
        [first_day + timedelta(days=offset) for offset in range(day_count)]
        if template.is_recurring
        else [template.start_date]
    )
    return [day for day in days if is_scheduled_on(template, day)]
