from sqlalchemy import select

from crewmark.businesses.models import Location
from crewmark.context import TransactionContext
from crewmark.tasks.generation import catch_up_template
from crewmark.tasks.models import TaskTemplate
from crewmark.transactions import SystemRunner


def list_due_location_ids(context: TransactionContext) -> set[str]:
    return set(
        context.session.scalars(
            select(TaskTemplate.location_id).where(TaskTemplate.next_generation_at <= context.now)
        )
    )


def generate_location_instances(context: TransactionContext, location_id: str) -> None:
    due_templates = context.session.execute(
        select(TaskTemplate, Location)
        .join(Location)
        .where(Location.id == location_id, TaskTemplate.next_generation_at <= context.now)
    )
    for template, location in due_templates.all():
        catch_up_template(context, template, location.calendar)


async def generate_task_instances(runner: SystemRunner) -> None:
    """One transaction a location, so that requests are served in between."""
    for location_id in await runner.read(list_due_location_ids):
        await runner.write(generate_location_instances, location_id)
