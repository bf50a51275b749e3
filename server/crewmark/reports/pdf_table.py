"""A table flowable for thousands of rows.

ReportLab's Table restyles every remaining cell at each page break, which is quadratic in the row
count. This one lays out each row once, and draws text directly, so none of it is parsed as markup.
"""

from collections.abc import Iterator, Sequence
from itertools import accumulate
from typing import NamedTuple

from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, PageBreak

from crewmark.reports.document import Section, format_cell
from crewmark.reports.pdf_style import DIVIDER, HEADER_STYLE, ROW_STYLES, RowStyle, wrap_text

FONT_SIZE = 8
LINE_HEIGHT = 10.5
HORIZONTAL_PADDING = 5
VERTICAL_PADDING = 3.5
# A taller row continues in another, so that every row fits on a page.
MAX_ROW_LINE_COUNT = 40


class ColumnLayout(NamedTuple):
    text_left: float
    text_width: float
    is_right_aligned: bool


class RowLayout(NamedTuple):
    cell_lines: Sequence[Sequence[str]]
    style: RowStyle
    height: float


def lay_out_row(
    texts: Sequence[str], style: RowStyle, columns: Sequence[ColumnLayout]
) -> Iterator[RowLayout]:
    cell_lines = [
        wrap_text(text, style.font, FONT_SIZE, column.text_width)
        for text, column in zip(texts, columns, strict=True)
    ]
    for start in range(0, max(map(len, cell_lines)), MAX_ROW_LINE_COUNT):
        part = [lines[start : start + MAX_ROW_LINE_COUNT] for lines in cell_lines]
        yield RowLayout(part, style, max(map(len, part)) * LINE_HEIGHT + 2 * VERTICAL_PADDING)


class RecordTable(Flowable):  # type: ignore[misc]
    """On each further page, it draws `continuation` and repeats `header`."""

    def __init__(
        self,
        columns: Sequence[ColumnLayout],
        header: RowLayout,
        rows: Sequence[RowLayout],
        continuation: Flowable,
    ) -> None:
        super().__init__()
        self.columns = columns
        self.header = header
        self.rows = rows
        self.continuation = continuation
        self.height = header.height + sum(row.height for row in rows)

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width = available_width
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        height = self.header.height
        for index, row in enumerate(self.rows):
            height += row.height
            if height > available_height:
                return self._split_before(index) if index else []
        return [self]

    def _split_before(self, index: int) -> list[Flowable]:
        head, tail = (
            RecordTable(self.columns, self.header, rows, self.continuation)
            for rows in (self.rows[:index], self.rows[index:])
        )
        return [head, PageBreak(), self.continuation, tail]

    def draw(self) -> None:
        self.canv.setStrokeColor(DIVIDER)
        self.canv.setLineWidth(0.5)
        top = self.height
        for row in (self.header, *self.rows):
            self._draw_row(row, top)
            top -= row.height

    def _draw_row(self, row: RowLayout, top: float) -> None:
        bottom = top - row.height
        if row.style.background:
            self.canv.setFillColor(row.style.background)
            self.canv.rect(0, bottom, self.width, row.height, stroke=False, fill=True)
        self.canv.line(0, bottom, self.width, bottom)
        text = self.canv.beginText()
        text.setFont(row.style.font, FONT_SIZE)
        text.setFillColor(row.style.text_color)
        for column, lines in zip(self.columns, row.cell_lines, strict=True):
            for index, line in enumerate(lines):
                left = column.text_left
                if column.is_right_aligned:
                    left += column.text_width - stringWidth(line, row.style.font, FONT_SIZE)
                text.setTextOrigin(left, top - VERTICAL_PADDING - FONT_SIZE - index * LINE_HEIGHT)
                text.textLine(line)
        self.canv.drawText(text)


def build_table(
    section: Section, width: float, language: str, continuation: Flowable
) -> RecordTable:
    total_weight = sum(column.weight for column in section.columns)
    widths = [width * column.weight / total_weight for column in section.columns]
    columns = [
        ColumnLayout(
            right - column_width + HORIZONTAL_PADDING,
            column_width - 2 * HORIZONTAL_PADDING,
            column.is_numeric,
        )
        for column, column_width, right in zip(
            section.columns, widths, accumulate(widths), strict=True
        )
    ]
    headers = [column.header.format(language) for column in section.columns]
    [header] = lay_out_row(headers, HEADER_STYLE, columns)
    rows = [
        layout
        for row in section.rows
        for layout in lay_out_row(
            [format_cell(cell, language) for cell in row.cells], ROW_STYLES[row.emphasis], columns
        )
    ]
    return RecordTable(columns, header, rows, continuation)
