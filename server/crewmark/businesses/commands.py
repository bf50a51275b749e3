"""Operator commands for businesses and accounts."""

from collections.abc import Callable
from contextlib import closing
from typing import Annotated, TypeVar

import typer
from pydantic import TypeAdapter, ValidationError

from crewmark.accounts import service as accounts
from crewmark.businesses import plans
from crewmark.businesses.models import FREE_STAFF_LIMIT, Plan
from crewmark.clock import SystemClock
from crewmark.context import TransactionContext
from crewmark.database import Database
from crewmark.errors import ApiError
from crewmark.migrations import migrate_database
from crewmark.schemas import Email
from crewmark.settings import StorageSettings, load_settings

MAX_STAFF_LIMIT = 100_000

ResultT = TypeVar("ResultT")

commands = typer.Typer()


def run_transaction(function: Callable[[TransactionContext], ResultT]) -> ResultT:
    """Run `function` on the configured database. A refusal exits with its message."""
    database_url = load_settings(StorageSettings).database_url
    migrate_database(database_url)
    now = SystemClock().get_now()
    with closing(Database(database_url)) as database:
        try:
            return database.write_sync(lambda session: function(TransactionContext(session, now)))
        except ApiError as error:
            raise SystemExit(error.message) from None


def parse_email(text: str) -> str:
    try:
        return TypeAdapter[str](Email).validate_python(text)
    except ValidationError:
        raise typer.BadParameter(f"{text!r} is not an email address.") from None


@commands.command()
def set_plan(
    business_id: str,
    plan: Plan,
    staff_limit: Annotated[
        int | None,
        typer.Option(min=1, max=MAX_STAFF_LIMIT, help="Active people. Required for the paid plan."),
    ] = None,
) -> None:
    """Set a business's plan. Lowering it removes nobody."""
    if plan == Plan.PAID and staff_limit is None:
        raise typer.BadParameter("the paid plan requires it.", param_hint="--staff-limit")
    business = run_transaction(
        lambda context: plans.set_plan(
            context, business_id.strip().lower(), plan, staff_limit or FREE_STAFF_LIMIT
        )
    )
    typer.echo(
        f"{business.name}: {business.plan} plan, staff limit {business.staff_limit}, "
        f"enabled modules: {', '.join(business.enabled_modules) or 'none'}."
    )


@commands.command()
def change_email(
    current_email: Annotated[str, typer.Argument(callback=parse_email)],
    new_email: Annotated[str, typer.Argument(callback=parse_email)],
) -> None:
    """Move an account whose mailbox is lost to another address, and sign it out everywhere."""
    run_transaction(lambda context: accounts.change_email(context, current_email, new_email))
    typer.echo(f"The account now signs in as {new_email}.")
