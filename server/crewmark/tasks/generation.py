"""Keeps a template's instances in step with its content and schedule."""

from datetime import date, timedelta

from sqlalchemy import or_, select

from crewmark.business_day import BusinessCalendar
from crewmark.businesses.models import Location
from crewmark.checklists.models import Checklist
from crewmark.context import TransactionContext
from crewmark.tasks.events import mark_reopened, mark_skipped
from crewmark.tasks.models import (
    ClosedDay,
    SkipSource,
    TaskContent,
    TaskInstance,
    TaskItem,
    TaskStatus,
    TaskTemplate,
)
from crewmark.tasks.recurrence import is_scheduled_on, list_scheduled_days

ONE_DAY = timedelta(days=1)
GENERATION_HORIZON = timedelta(days=7)


def copy_template(
    context: TransactionContext,
    template: TaskTemplate,
    calendar: BusinessCalendar,
    task: TaskInstance,
) -> None:
    """Give `task` the template's content. An item that stays keeps its sign-off."""
    for field in TaskContent.__annotations__:
        setattr(task, field, getattr(template, field))
    task.due_at = calendar.get_instant(task.business_day, template.due_time)
    checklist_id = template.checklist_id
    items = context.session.get_one(Checklist, checklist_id).items if checklist_id else []
    previous_items = {item.id: item.model_dump() for item in task.checklist_items}
    task.checklist_items = [
        TaskItem.model_validate(previous_items.get(item.id, {}) | item.model_dump())
        for item in items
    ]


def skip_closed_days(
    context: TransactionContext, location_id: str, tasks: list[TaskInstance]
) -> None:
    tasks_by_day = {task.business_day: task for task in tasks if task.is_recurring}
    closed_days = context.session.scalars(
        select(ClosedDay).where(
            ClosedDay.location_id == location_id, ClosedDay.business_day.in_(tasks_by_day)
        )
    )
    for closed_day in closed_days.all():
        task = tasks_by_day[closed_day.business_day]
        mark_skipped(context, task, SkipSource.CLOSED_DAY, closed_day.closed_by, closed_day.reason)


def generate_instances(
    context: TransactionContext, template: TaskTemplate, calendar: BusinessCalendar, first_day: date
) -> None:
    """Create the missing instances from `first_day` to the horizon, and restore dropped ones."""
    today = calendar.get_business_day(context.now)
    last_day = today + GENERATION_HORIZON
    days = list_scheduled_days(template, first_day, last_day)
    existing_tasks = context.session.scalars(
        select(TaskInstance).where(
            TaskInstance.template_id == template.id, TaskInstance.business_day.in_(days)
        )
    ).all()
    dropped_tasks = [task for task in existing_tasks if task.skip_source == SkipSource.SCHEDULE]
    for task in dropped_tasks:
        mark_reopened(context, task)
    new_tasks = [
        TaskInstance(template_id=template.id, business_day=day, checklist_items=[])
        for day in sorted(set(days) - {task.business_day for task in existing_tasks})
    ]
    for task in dropped_tasks + new_tasks:
        copy_template(context, template, calendar, task)
    context.session.add_all(new_tasks)
    context.session.flush()
    skip_closed_days(context, template.location_id, dropped_tasks + new_tasks)
    is_running = template.is_recurring and template.active and not template.archived
    template.generated_through = last_day
    template.next_generation_at = calendar.get_day_start(today + ONE_DAY) if is_running else None


def catch_up_template(
    context: TransactionContext, template: TaskTemplate, calendar: BusinessCalendar
) -> None:
    """Generate the days since the last run, however long ago it was."""
    if template.next_generation_at and template.generated_through:
        generate_instances(context, template, calendar, template.generated_through + ONE_DAY)


def apply_template(
    context: TransactionContext,
    template: TaskTemplate,
    calendar: BusinessCalendar,
    *,
    is_due_time_changed: bool = False,
) -> None:
    """Apply a new or edited template to its open instances that are not yet due."""
    today = calendar.get_business_day(context.now)
    editable_tasks = context.session.scalars(
        select(TaskInstance).where(
            TaskInstance.template_id == template.id,
            TaskInstance.status == TaskStatus.OPEN,
            TaskInstance.due_at >= context.now,
        )
    )
    for task in editable_tasks.all():
        if is_scheduled_on(template, task.business_day):
            previous_due_at = task.due_at
            copy_template(context, template, calendar, task)
            # A new time zone or day start must not turn a pending check into a missed one.
            if task.due_at < context.now and not is_due_time_changed:
                task.due_at = previous_due_at
        else:
            mark_skipped(context, task, SkipSource.SCHEDULE)
    generate_instances(context, template, calendar, today)


def reapply_templates(
    context: TransactionContext, location_id: str, checklist_id: str | None = None
) -> None:
    """Follow a change of the location's calendar, or of the checklist with `checklist_id`."""
    calendar = context.session.get_one(Location, location_id).calendar
    editable_template_ids = select(TaskInstance.template_id).where(
        TaskInstance.location_id == location_id,
        TaskInstance.status == TaskStatus.OPEN,
        TaskInstance.due_at >= context.now,
    )
    statement = select(TaskTemplate).where(
        TaskTemplate.location_id == location_id,
        or_(
            TaskTemplate.next_generation_at.is_not(None),
            TaskTemplate.id.in_(editable_template_ids),
        ),
    )
    if checklist_id:
        statement = statement.where(TaskTemplate.checklist_id == checklist_id)
    for template in context.session.scalars(statement).all():
        catch_up_template(context, template, calendar)
        apply_template(context, template, calendar)
