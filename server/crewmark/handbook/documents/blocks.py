"""The structure that every reader produces, and its Markdown form."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import groupby

from crewmark.handbook.documents.errors import require_text_length

# Only what Markdown would interpret is escaped, so that the draft stays readable in the editor.
_INLINE_SYNTAX = re.compile(r"[\\*`~|]|(?<![^\W_])_|_(?![^\W_])|<(?=[A-Za-z/!?])|\](?=[(:])")
_BLOCK_SYNTAX = re.compile(r"^(?:\d+(?=[.)](?: |$))|(?=>|(?:#+|\+|-+|=+)(?: |$)))", re.MULTILINE)
MAX_LIST_DEPTH = 5


@dataclass
class Heading:
    text: str
    level: int


@dataclass
class Paragraph:
    text: str


@dataclass
class ListItem:
    text: str
    # None for a bullet.
    number: int | None = None
    # An item is nested in the previous one when its indent is greater by 1 or more.
    indent: float = 0


@dataclass
class Table:
    rows: list[list[str]]


# Every text is inline Markdown.
Block = Heading | Paragraph | ListItem | Table


def escape_text(text: str) -> str:
    """Return inline Markdown that displays as `text`."""
    return _INLINE_SYNTAX.sub(r"\\\g<0>", text)


def render_blocks(blocks: Iterable[Block]) -> str:
    parts: list[str] = []
    length = 0
    for is_list, group in groupby(blocks, key=lambda block: isinstance(block, ListItem)):
        levels: list[_ListLevel] = []
        for block in group:
            separator = "\n" if is_list and levels else "\n\n"
            parts += [separator, _render_block(block, levels)]
            # Checked here, so that a reader stops early in a huge document.
            length += len(parts[-1])
            require_text_length(length)
    return "".join(parts).strip()


@dataclass
class _ListLevel:
    item: ListItem
    marker: str


def _render_block(block: Block, levels: list[_ListLevel]) -> str:
    match block:
        case Heading():
            return f"{'#' * min(max(block.level, 1), 6)} {' '.join(block.text.split())}"
        case Paragraph():
            return _escape_line_starts(block.text)
        case ListItem():
            return _render_list_item(block, levels)
        case Table():
            return _render_table(block.rows)


def _escape_line_starts(text: str) -> str:
    lines = (" ".join(line.split()) for line in text.splitlines())
    return _BLOCK_SYNTAX.sub(r"\g<0>\\", "\n".join(filter(None, lines)))


def _render_list_item(item: ListItem, levels: list[_ListLevel]) -> str:
    """`levels` holds the last item of each open list, outermost first, and is updated."""
    sibling = None
    while levels and (item.indent < levels[-1].item.indent + 1 or len(levels) == MAX_LIST_DEPTH):
        sibling = levels.pop()
    marker = _choose_marker(item, sibling)
    padding = " " * sum(len(level.marker) for level in levels)
    # A nested list needs a blank line before it unless it starts at 1.
    is_first_nested = bool(levels) and not (sibling and sibling.item.number is not None)
    prefix = "\n" if is_first_nested and item.number not in (None, 1) else ""
    levels.append(_ListLevel(item, marker))
    text = _escape_line_starts(item.text).replace("\n", f"\n{padding}{' ' * len(marker)}")
    return f"{prefix}{padding}{marker}{text}"


def _choose_marker(item: ListItem, sibling: _ListLevel | None) -> str:
    if item.number is None:
        return "- "
    if not sibling or sibling.item.number is None:
        return f"{item.number}. "
    # Markdown renumbers a list from its first item. Another delimiter starts a new list.
    is_consecutive = item.number == sibling.item.number + 1
    return f"{item.number}{'.' if ('.' in sibling.marker) == is_consecutive else ')'} "


def _render_table(rows: list[list[str]]) -> str:
    column_count = max(len(row) for row in rows)
    header, *body = (
        [" ".join(cell.split()) for cell in row] + [""] * (column_count - len(row)) for row in rows
    )
    return "\n".join(f"| {' | '.join(row)} |" for row in [header, ["---"] * column_count, *body])
