"""The contents of an export, independent of how a writer encodes or draws them."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import Enum, auto
from typing import NamedTuple

from crewmark.localization import LocalizedText

# A datetime is already in the location's time zone. A Decimal keeps its own precision.
Cell = str | LocalizedText | int | Decimal | date | datetime | None


class CsvTable(NamedTuple):
    headers: Sequence[LocalizedText]
    rows: Sequence[Sequence[Cell]]


class Emphasis(Enum):
    NONE = auto()
    DANGER = auto()
    WARNING = auto()
    # A record that is shown but not counted.
    MUTED = auto()
    TOTAL = auto()


class Column(NamedTuple):
    header: LocalizedText
    # Relative to the other columns of the section.
    weight: float
    is_numeric: bool = False


class Row(NamedTuple):
    cells: Sequence[Cell]
    emphasis: Emphasis = Emphasis.NONE


class Section(NamedTuple):
    title: str
    columns: Sequence[Column]
    rows: Sequence[Row]


class Statistic(NamedTuple):
    label: LocalizedText
    value: int | Decimal
    # Applied when the value is not zero.
    emphasis: Emphasis = Emphasis.NONE


@dataclass(frozen=True)
class PdfContent:
    statistics: Sequence[Statistic]
    # How to read the figures.
    explanation: LocalizedText
    # Sections without rows are left out.
    sections: Sequence[Section]


def format_cell(cell: Cell, language: str) -> str:
    if cell is None:
        return ""
    if isinstance(cell, LocalizedText):
        return cell.format(language)
    if isinstance(cell, datetime):
        return cell.replace(tzinfo=None).isoformat(" ", "minutes")
    if isinstance(cell, Decimal):
        return f"{cell:f}".replace(".", ",") if language == "lt" else f"{cell:f}"
    return str(cell)


def join_cells(separator: str, cells: Iterable[Cell], language: str) -> str:
    """Combine the cells that are not empty into one text."""
    return separator.join(format_cell(cell, language) for cell in cells if cell)
