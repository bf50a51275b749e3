"""The header and footer of every page, so that a loose sheet still identifies its report."""

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate

from crewmark.reports import labels
from crewmark.reports.document import format_cell
from crewmark.reports.pdf_style import (
    BOLD_FONT,
    BRAND,
    DIVIDER,
    REGULAR_FONT,
    SECONDARY_TEXT,
    SUCCESS,
    wrap_text,
)
from crewmark.reports.scope import ReportScope

PAGE_WIDTH, PAGE_HEIGHT = A4
SIDE_MARGIN, TOP_MARGIN, BOTTOM_MARGIN = 40, 68, 52
BODY_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN
BODY_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN
RIGHT_EDGE = PAGE_WIDTH - SIDE_MARGIN
HEADER_BASELINE = PAGE_HEIGHT - 40
FOOTER_BASELINE = 30
FONT_SIZE = 8


class ReportCanvas(Canvas):  # type: ignore[misc]
    """Each page references a form for its number, which is defined once the total is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"page{page_number}")
            self.setFont(BOLD_FONT, FONT_SIZE)
            self.setFillColor(SECONDARY_TEXT)
            self.drawRightString(RIGHT_EDGE, FOOTER_BASELINE, f"{page_number} / {page_count}")
            self.endForm()
        super().save()


def truncate_text(text: str, width: float) -> str:
    first_line, *other_lines = wrap_text(text, REGULAR_FONT, FONT_SIZE, width)
    return f"{first_line}…" if other_lines else first_line


def draw_brand_mark(canvas: Canvas) -> None:
    canvas.saveState()
    canvas.translate(SIDE_MARGIN + 7, HEADER_BASELINE + 3.5)
    canvas.setLineWidth(1.6)
    canvas.setLineCap(1)
    canvas.setStrokeColor(BRAND)
    canvas.arc(-6.5, -6.5, 6.5, 6.5, startAng=35, extent=290)
    canvas.setStrokeColor(SUCCESS)
    canvas.lines([(-2.6, 0, -0.6, -2), (-0.6, -2, 3.4, 2.2)])
    canvas.setFillColor(BRAND)
    canvas.setFont(BOLD_FONT, 10)
    canvas.drawString(12, -3.5, "Crewmark")
    canvas.restoreState()


def draw_page_frame(title: str, scope: ReportScope, canvas: Canvas, _: BaseDocTemplate) -> None:
    draw_brand_mark(canvas)
    canvas.saveState()
    canvas.setStrokeColor(DIVIDER)
    canvas.line(SIDE_MARGIN, HEADER_BASELINE - 12, RIGHT_EDGE, HEADER_BASELINE - 12)
    canvas.setFont(REGULAR_FONT, FONT_SIZE)
    canvas.setFillColor(SECONDARY_TEXT)
    header = f"{title} · {scope.period} · {scope.subject_name}"
    canvas.drawRightString(RIGHT_EDGE, HEADER_BASELINE, truncate_text(header, BODY_WIDTH - 100))
    footer = scope.translate(
        labels.CREATED,
        time=format_cell(scope.local_now, scope.language),
        name=scope.requester_name,
    )
    canvas.drawString(SIDE_MARGIN, FOOTER_BASELINE, truncate_text(footer, BODY_WIDTH - 80))
    canvas.doForm(f"page{canvas.getPageNumber()}")
    canvas.restoreState()
