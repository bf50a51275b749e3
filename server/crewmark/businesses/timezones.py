"""IANA time zone names, from the tzdata package so that every host has the same ones."""

from functools import cache
from importlib.resources import files

TZDATA = files("tzdata")


@cache
def get_accepted_timezones() -> set[str]:
    """Include former names such as Europe/Kiev, which older phones still report."""
    return set(TZDATA.joinpath("zones").read_text(encoding="utf-8").split()) - {"Factory"}


@cache
def list_current_timezones() -> list[str]:
    """Return one name for each region, for the picker."""
    lines = TZDATA.joinpath("zoneinfo", "zone.tab").read_text(encoding="utf-8").splitlines()
    return sorted(["UTC", *(line.split("\t")[2] for line in lines if not line.startswith("#"))])
