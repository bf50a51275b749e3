"""Operator commands: `python -m crewmark --help`."""

from pathlib import Path

import typer
import uvicorn

from crewmark.backup import write_backup
from crewmark.businesses.commands import commands as business_commands
from crewmark.migrations import migrate_database
from crewmark.settings import Settings, StorageSettings, load_settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(business_commands)


@cli.callback()
def describe_cli() -> None:
    """Run and administer a Crewmark server."""


@cli.command()
def serve(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Apply migrations, then serve the API and run the scheduled jobs."""
    migrate_database(load_settings(Settings).database_url)
    uvicorn.run(
        "crewmark.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
    )


@cli.command()
def backup(output_directory: Path) -> None:
    """Copy the SQLite database and the media into a new directory. The server may be running."""
    write_backup(load_settings(StorageSettings), output_directory)
    print(f"Backup written to {output_directory}")
