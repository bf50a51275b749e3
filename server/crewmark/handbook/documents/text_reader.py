"""Reads TXT and Markdown files."""

import re
from pathlib import Path
from unicodedata import normalize

from bs4 import UnicodeDammit

from crewmark.handbook.documents.blocks import (
    Block,
    Heading,
    ListItem,
    Paragraph,
    Table,
    escape_text,
)
from crewmark.handbook.documents.errors import create_unsupported_type_error, require_text_length
from crewmark.handbook.documents.list_markers import parse_list_item

MAX_TITLE_LINE_LENGTH = 80

_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x19]")
_HASH_HEADING = re.compile(r"(#{1,6}) +(.+)")
_RULE = re.compile(r"={3,}|-{3,}")
_TABLE_RULE = re.compile(r"[-:| +]*---[-:| +]*")


def read_text(path: Path) -> str:
    """Return the file's text with Unix line ends and no trailing whitespace."""
    decoded = UnicodeDammit(path.read_bytes(), user_encodings=["utf-8", "windows-1257"])
    text = decoded.unicode_markup or ""
    if _CONTROL_CHARACTER.search(text):
        raise create_unsupported_type_error()
    require_text_length(len(text))
    # Markdown does not accept a no-break space after a heading or list marker.
    lines = normalize("NFC", text).replace("\xa0", " ").splitlines()
    return "\n".join(line.rstrip() for line in lines).strip("\n")


def parse_plain_text(text: str) -> list[Block]:
    blocks: list[Block] = []
    previous_line = ""
    for line in text.split("\n"):
        _add_line(blocks, line, blocks[-1] if blocks and previous_line else None)
        previous_line = line
    if len(blocks) > 1 and isinstance(blocks[0], Paragraph) and _is_title(blocks[0].text):
        blocks[0] = Heading(blocks[0].text, 0)
    return blocks


def _add_line(blocks: list[Block], line: str, open_block: Block | None) -> None:
    """`open_block` is the block of the previous line, unless that line is blank."""
    content = line.strip()
    text = escape_text(content)
    indent = (len(line.expandtabs(4)) - len(line.expandtabs(4).lstrip())) / 2
    cells = _split_cells(content)
    if not content or _TABLE_RULE.fullmatch(content) or _RULE.fullmatch(content):
        is_underline = _RULE.fullmatch(content)
        if is_underline and isinstance(open_block, Paragraph) and _is_title(open_block.text):
            blocks[-1] = Heading(open_block.text, 1 if content[0] == "=" else 2)
    elif heading := _HASH_HEADING.fullmatch(text):
        blocks.append(Heading(heading[2], len(heading[1])))
    elif len(cells) > 1 and isinstance(open_block, Table):
        open_block.rows.append(cells)
    elif item := parse_list_item(text, indent):
        blocks.append(item)
    elif len(cells) > 1:
        blocks.append(Table([cells]))
    elif isinstance(open_block, ListItem) and (indent > open_block.indent or text[0].islower()):
        open_block.text += f" {text}"
    elif isinstance(open_block, Paragraph):
        open_block.text += f" {text}" if text[0].islower() else f"\n{text}"
    else:
        blocks.append(Paragraph(text))


def _split_cells(line: str) -> list[str]:
    is_pipe_row = line.startswith("|") and line.endswith("|")
    cells = line[1:-1].split("|") if is_pipe_row else line.split("\t")
    return [escape_text(cell.strip()) for cell in cells]


def _is_title(text: str) -> bool:
    return len(text) <= MAX_TITLE_LINE_LENGTH and "\n" not in text and text[-1] not in ".,:;!"
