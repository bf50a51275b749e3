"""Extracts the positioned lines and ruled tables of PDF pages."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path
from statistics import median
from typing import Any

import pdfplumber
from pdfminer.pdfdocument import PDFEncryptionError
from pdfplumber.page import Page
from pdfplumber.utils.clustering import cluster_objects
from pdfplumber.utils.exceptions import PdfminerException

from crewmark.handbook.documents.blocks import Table, escape_text
from crewmark.handbook.documents.errors import (
    create_encryption_error,
    refuse_damaged_document,
    require_page_count,
)

# Both are multiples of the font size.
WORD_GAP = 0.15
COLUMN_GAP = 1.5
LINE_TOLERANCE_POINTS = 5

Word = dict[str, Any]


@dataclass(frozen=True)
class PdfLine:
    # Inline Markdown. A tab stands for a gap as wide as one between columns.
    text: str
    font_size: float
    is_bold: bool
    left: float
    top: float
    # Whether the line reaches so far right that the next one may be its continuation.
    is_full: bool
    is_in_margin: bool


@dataclass(frozen=True)
class PdfPage:
    # From top to bottom.
    elements: list[PdfLine | Table]
    has_images: bool


@contextmanager
def open_pdf(path: Path) -> Iterator[pdfplumber.pdf.PDF]:
    with refuse_damaged_document():
        try:
            with pdfplumber.open(path) as pdf:
                yield pdf
        # pdfplumber wraps whatever pdfminer raises.
        except PdfminerException as error:
            cause = error.args[0]
            if isinstance(cause, PDFEncryptionError):
                raise create_encryption_error() from None
            raise cause from None


def count_pdf_pages(path: Path) -> int:
    with open_pdf(path) as pdf:
        require_page_count(len(pdf.pages))
        return len(pdf.pages)


def read_pdf_pages(path: Path, page_indexes: slice) -> list[PdfPage]:
    with open_pdf(path) as pdf:
        return [_read_page(page) for page in pdf.pages[page_indexes]]


def _read_page(page: Page) -> PdfPage:
    positioned: list[tuple[float, PdfLine | Table]] = []
    words = page.extract_words(x_tolerance_ratio=WORD_GAP, return_chars=True)
    for table in page.find_tables():
        # A single row or column is a frame around ordinary text.
        if len(table.rows) < 2 or len(table.columns) < 2:
            continue
        rows = table.extract(x_tolerance_ratio=WORD_GAP)
        if cells := [[escape_text(cell or "") for cell in row] for row in rows if any(row)]:
            positioned.append((table.bbox[1], Table(cells)))
            words = [word for word in words if not _is_inside(word, table.cells)]
    left_margin = min((word["x0"] for word in words), default=0)
    for line_words in cluster_objects(words, "bottom", LINE_TOLERANCE_POINTS):
        line = _build_line(sorted(line_words, key=lambda word: word["x0"]), page, left_margin)
        positioned.append((line.top, line))
    positioned.sort(key=lambda entry: entry[0])
    return PdfPage([element for _, element in positioned], bool(page.images))


def _is_inside(word: Word, boxes: list[tuple[float, float, float, float]]) -> bool:
    x, y = (word["x0"] + word["x1"]) / 2, (word["top"] + word["bottom"]) / 2
    return any(left <= x <= right and top <= y <= bottom for left, top, right, bottom in boxes)


def _find_drawn_bullet(word: Word, page: Page, font_size: float) -> float | None:
    """Return the left edge of a small shape just before `word`. Browsers draw bullets that way."""
    for shape in (*page.curves, *page.rects):
        is_small = 0 < shape["width"] < font_size / 2 and abs(shape["width"] - shape["height"]) < 1
        is_on_line = word["top"] <= shape["top"] and shape["bottom"] <= word["bottom"]
        if is_small and is_on_line and 0 < word["x0"] - shape["x0"] < 2 * font_size:
            return float(shape["x0"])
    return None


def _build_line(words: list[Word], page: Page, left_margin: float) -> PdfLine:
    characters = [character for word in words for character in word["chars"]]
    font_size = round(median(character["size"] for character in characters), 1)
    bullet_left = _find_drawn_bullet(words[0], page, font_size)
    text = words[0]["text"] if bullet_left is None else f"• {words[0]['text']}"
    for previous, word in pairwise(words):
        text += "\t" if word["x0"] - previous["x1"] > COLUMN_GAP * font_size else " "
        text += word["text"]
    top = words[-1]["top"]
    return PdfLine(
        text=escape_text(text),
        font_size=font_size,
        is_bold=all("bold" in str(character["fontname"]).lower() for character in characters),
        left=bullet_left or words[0]["x0"],
        top=top,
        is_full=words[-1]["x1"] > 0.85 * (page.width - left_margin),
        is_in_margin=not 0.07 < top / page.height < 0.91,
    )
