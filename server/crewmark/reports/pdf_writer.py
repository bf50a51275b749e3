"""Lays out a report on A4: title, scope, statistics, then a table for each section."""

from collections.abc import Sequence
from functools import partial
from io import BytesIO
from unicodedata import normalize
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color, white
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    PageTemplate,
    Paragraph,
    Spacer,
    Table,
)

from crewmark.reports import labels
from crewmark.reports.document import Emphasis, PdfContent, Section, Statistic, format_cell
from crewmark.reports.pdf_page import (
    BODY_HEIGHT,
    BODY_WIDTH,
    BOTTOM_MARGIN,
    SIDE_MARGIN,
    ReportCanvas,
    draw_page_frame,
)
from crewmark.reports.pdf_style import (
    BOLD_FONT,
    BRAND,
    INSET,
    REGULAR_FONT,
    ROW_STYLES,
    SECONDARY_TEXT,
    TEXT,
)
from crewmark.reports.pdf_table import build_table
from crewmark.reports.scope import ReportScope

# The room that a section heading needs above the table's first row.
HEADING_HEIGHT = 75


def build_paragraph(
    text: str, font_size: float, color: Color = TEXT, font: str = REGULAR_FONT
) -> Paragraph:
    style = ParagraphStyle(
        "", fontName=font, fontSize=font_size, leading=font_size * 1.35, textColor=color
    )
    return Paragraph(escape(normalize("NFC", text)), style)


def build_heading(text: str) -> Paragraph:
    heading = build_paragraph(text, 11.5, BRAND, BOLD_FONT)
    heading.style.spaceAfter = 6
    return heading


def build_scope_table(scope: ReportScope) -> Table:
    timezones = dict.fromkeys(location.calendar.timezone for location in scope.locations.values())
    fields = [
        (labels.BUSINESS, scope.business_name),
        (labels.LOCATION, ", ".join(location.name for location in scope.locations.values())),
        (labels.PERIOD, scope.period),
        (labels.TIME_ZONE, ", ".join(timezones)),
    ]
    if scope.member_name:
        fields.append((labels.MEMBER, scope.member_name))
    rows = [
        [build_paragraph(scope.translate(label), 9, SECONDARY_TEXT), build_paragraph(value, 9)]
        for label, value in fields
    ]
    style = [
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, -1), 0),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ]
    return Table(rows, [80, BODY_WIDTH - 80], style=style, splitInRow=True)


def build_statistics_table(statistics: Sequence[Statistic], language: str) -> Table:
    cells = []
    style: list[tuple[object, ...]] = [
        ("LINEAFTER", (0, 0), (-2, 0), 6, white),
        ("VALIGN", (0, 0), (-1, 0), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, 0), 12),
        ("TOPPADDING", (0, 0), (-1, 0), 9),
        ("BOTTOMPADDING", (0, 0), (-1, 0), 10),
    ]
    for index, (label, value, emphasis) in enumerate(statistics):
        row_style = ROW_STYLES[emphasis if value else Emphasis.NONE]
        style.append(("BACKGROUND", (index, 0), (index, 0), row_style.background or INSET))
        cells.append(
            [
                build_paragraph(format_cell(value, language), 17, row_style.text_color, BOLD_FONT),
                build_paragraph(label.format(language), 8, SECONDARY_TEXT),
            ]
        )
    return Table([cells], BODY_WIDTH / len(cells), style=style)


def build_section(section: Section, language: str) -> list[Flowable]:
    continuation = build_heading(labels.CONTINUED.format(language, title=section.title))
    table = build_table(section, BODY_WIDTH, language, continuation)
    return [
        CondPageBreak(HEADING_HEIGHT + table.header.height + table.rows[0].height),
        Spacer(0, 18),
        build_heading(section.title),
        table,
    ]


def write_pdf(title: str, content: PdfContent, scope: ReportScope) -> bytes:
    story = [
        build_paragraph(title, 22, BRAND, BOLD_FONT),
        Spacer(0, 10),
        build_scope_table(scope),
        Spacer(0, 12),
        build_statistics_table(content.statistics, scope.language),
        Spacer(0, 8),
        build_paragraph(scope.translate(content.explanation), 8, SECONDARY_TEXT),
    ]
    sections = [section for section in content.sections if section.rows]
    for section in sections:
        story.extend(build_section(section, scope.language))
    if not sections:
        story.extend([Spacer(0, 24), build_paragraph(scope.translate(labels.NO_RECORDS), 11)])

    frame = Frame(SIDE_MARGIN, BOTTOM_MARGIN, BODY_WIDTH, BODY_HEIGHT, 0, 0, 0, 0)
    page = PageTemplate(frames=[frame], onPage=partial(draw_page_frame, title, scope))
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pageTemplates=[page],
        title=f"{title} {scope.period}",
        author=scope.business_name,
        subject=scope.period,
        creator="Crewmark",
        lang=scope.language,
        initialFontName=REGULAR_FONT,
    )
    document.build(story, canvasmaker=ReportCanvas)
    return output.getvalue()
