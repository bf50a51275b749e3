"""The fonts and colors of a PDF. The colors are those of the app's theme."""

from functools import lru_cache
from pathlib import Path
from typing import NamedTuple
from unicodedata import normalize

from reportlab.lib.colors import Color, HexColor, white
from reportlab.lib.textsplit import wordSplit
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

from crewmark.reports.document import Emphasis

# ReportLab's built-in fonts lack Lithuanian and Cyrillic letters.
REGULAR_FONT, BOLD_FONT = "Inter-Regular", "Inter-SemiBold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))

BRAND = HexColor("#0A3049")
TEXT = HexColor("#0F172A")
SECONDARY_TEXT = HexColor("#475569")
DIVIDER = HexColor("#E2E8F0")
INSET = HexColor("#F1F5F9")
SUCCESS = HexColor("#15803D")


class RowStyle(NamedTuple):
    text_color: Color
    background: Color | None = None
    font: str = REGULAR_FONT


HEADER_STYLE = RowStyle(white, BRAND, BOLD_FONT)
# Danger is also bold, so that it stands out on a black-and-white printout.
ROW_STYLES = {
    Emphasis.NONE: RowStyle(TEXT),
    Emphasis.DANGER: RowStyle(HexColor("#B91C1C"), HexColor("#FEE2E2"), BOLD_FONT),
    Emphasis.WARNING: RowStyle(HexColor("#92400E"), HexColor("#FEF3C7")),
    Emphasis.MUTED: RowStyle(HexColor("#64748B")),
    Emphasis.TOTAL: RowStyle(TEXT, INSET, BOLD_FONT),
}


@lru_cache(maxsize=4096)
def wrap_text(text: str, font: str, font_size: float, width: float) -> tuple[str, ...]:
    """Break `text` at spaces and line breaks, and inside a word that is wider than `width`."""
    lines: list[str] = []
    # ReportLab does not position combining marks, so letters are composed first.
    for line in simpleSplit(normalize("NFC", text), font, font_size, width):
        if stringWidth(line, font, font_size) <= width:
            lines.append(line)
        else:
            lines.extend(part for _, part in wordSplit(line, width, font, font_size))
    return tuple(lines)
