"""Translates the wording of a text line by line, so that its layout survives the engine."""

import re
from collections.abc import Callable

from crewmark.transactions import UserRunner
from crewmark.translations.cache import TranslationJob, translate_texts

# Indentation, quotation marks, and the marker of a heading, list item or check box.
_LINE_PREFIX_PATTERN = re.compile(r"(?:[\s>]|(?:#{1,6}|[-*+]|\d{1,9}[.)]|\[[ xX]\])\s)*")
_CELL_SEPARATOR_PATTERN = re.compile(r"(?<!\\)\|")


def replace_segments(text: str, replace: Callable[[str], str]) -> str:
    """Return `text` with `replace` applied to the wording of each line or table cell."""
    return "\n".join(_replace_line(line, replace) for line in text.split("\n"))


def _replace_line(line: str, replace: Callable[[str], str]) -> str:
    prefix_match = _LINE_PREFIX_PATTERN.match(line)
    prefix_length = prefix_match.end() if prefix_match else 0
    cells = _CELL_SEPARATOR_PATTERN.split(line[prefix_length:])
    return line[:prefix_length] + "|".join(_replace_cell(cell, replace) for cell in cells)


def _replace_cell(cell: str, replace: Callable[[str], str]) -> str:
    wording = cell.strip()
    if not any(map(str.isalpha, wording)):
        return cell
    # Engines move and split emphasis markers, which would then show as stray asterisks.
    return cell.replace(wording, replace(wording.replace("**", "")), 1)


async def translate_formatted_texts(
    runner: UserRunner, job: TranslationJob, texts: list[str]
) -> list[str]:
    """Translate Markdown or plain `texts`, keeping lines, list markers and tables."""
    segments: list[str] = []

    def collect_segment(segment: str) -> str:
        segments.append(segment)
        return segment

    for text in texts:
        replace_segments(text, collect_segment)
    translations = await translate_texts(runner, job, segments)
    return [replace_segments(text, translations.__getitem__) for text in texts]
