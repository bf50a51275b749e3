"""Operator commands for businesses and accounts."""

import typer

commands = typer.Typer()
