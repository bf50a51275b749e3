from datetime import date
from decimal import Decimal
from io import BytesIO

import pdfplumber
import pytest

from crewmark.business_day import BusinessCalendar
from crewmark.reports import labels
from crewmark.reports.csv_writer import format_csv_cell
from crewmark.reports.document import Column, Emphasis, PdfContent, Row, Section, Statistic
from crewmark.reports.pdf_page import RIGHT_EDGE
from crewmark.reports.pdf_style import ROW_STYLES
from crewmark.reports.pdf_writer import write_pdf
from crewmark.reports.scope import ReportLocation, ReportScope
from tests.reports.factories import read_pdf_pages
from tests.support.server import START_TIME

CALENDAR = BusinessCalendar("Europe/Vilnius", 4)
SCOPE = ReportScope(
    business_name="Linden <i>& Co",
    locations={"id": ReportLocation("Old Town café", CALENDAR)},
    first_day=date(2027, 1, 4),
    last_day=date(2027, 1, 10),
    member_ids=[],
    member_name=None,
    language="en",
    requester_name="Marta",
    local_now=CALENDAR.to_local(START_TIME),
)


def render_notes(notes, emphasis=Emphasis.NONE):
    columns = [Column(labels.TIME, 3), Column(labels.NOTES, 1)]
    section = Section("Fridge", columns, [Row([None, note], emphasis) for note in notes])
    content = PdfContent([Statistic(labels.READINGS, len(notes))], labels.TOTAL, [section])
    return write_pdf("Record", content, SCOPE)


@pytest.mark.parametrize("text", ["=1+1", "+370", "-cold", "@SUM(A1)", "\tx", "\rx"])
def test_csv_text_that_looks_like_a_formula_stays_text(text):
    assert format_csv_cell(text, "en") == f"'{text}"


@pytest.mark.parametrize(("language", "expected"), [("en", "-18.5"), ("lt", "-18,5")])
def test_a_negative_csv_number_stays_a_number(language, expected):
    assert format_csv_cell(Decimal("-18.5"), language) == expected


def test_the_pdf_names_its_business_location_range_and_time_zone():
    [page] = read_pdf_pages(render_notes([]))
    assert (
        "Business Linden <i>& Co\nLocation Old Town café\n"
        "Period 2027-01-04 – 2027-01-10\nTime zone Europe/Vilnius"
    ) in page


def test_an_empty_pdf_says_so():
    assert "There are no records for this period." in read_pdf_pages(render_notes([]))[0]


@pytest.mark.parametrize("note", ["ąčęėįšųūž ĄČĘĖĮŠŲŪŽ", "Холодильник їґє", "<b>cold &amp;"])
def test_pdf_text_prints_as_typed(note):
    assert note in read_pdf_pages(render_notes([note]))[0]


def test_every_page_has_the_table_header_and_its_number():
    pages = read_pdf_pages(render_notes(["cold"] * 100))
    assert len(pages) == 3
    for page_number, page in enumerate(pages, 1):
        assert "Time Notes" in page
        assert page.endswith(f"{page_number} / 3")
    assert "".join(pages).count("cold") == 100


@pytest.mark.parametrize("note", ["ž" * 2000, "žžžž " * 400, "ž\n" * 1000])
def test_a_long_note_wraps_within_the_margins(note):
    with pdfplumber.open(BytesIO(render_notes([note]))) as pdf:
        letters = [char for char in pdf.chars if char["text"] == "ž"]
    assert len(letters) == note.count("ž")
    assert max(letter["x1"] for letter in letters) <= RIGHT_EDGE


def test_a_continued_table_repeats_its_title():
    assert "Fridge (continued)" in read_pdf_pages(render_notes(["cold"] * 50))[1]


def test_a_failed_row_is_highlighted():
    expected = pytest.approx(ROW_STYLES[Emphasis.DANGER].background.rgb(), abs=0.001)
    with pdfplumber.open(BytesIO(render_notes(["warm"], Emphasis.DANGER))) as pdf:
        assert expected in [rect["non_stroking_color"] for rect in pdf.pages[0].rects]


def test_characters_outside_the_font_do_not_affect_other_text():
    [page] = read_pdf_pages(render_notes(["before 🥶 冷 \x07 after"]))
    assert "before" in page
    assert "after" in page
