import pytest
from reportlab.platypus import PageBreak, Table

from tests.handbook.documents import create_paragraph, create_pdf

GRID = [("GRID", (0, 0), (-1, -1), 0.5, "black")]
LONG_STEP = (
    "Count the cash with a second person and write the total on the envelope, " * 2 + "twice."
)


def test_headings_and_wrapped_steps_are_recognized(convert):
    content = create_pdf(
        [
            create_paragraph("Closing the till", "Title"),
            create_paragraph("Steps", "Heading2"),
            create_paragraph(f"1. {LONG_STEP}"),
            create_paragraph("2. Lock the safe."),
            create_paragraph("Keys", "Heading4"),
            create_paragraph("Return them.", "Bullet", bulletText="•"),
        ]
    )
    assert convert(".pdf", content) == (
        "Closing the till",
        f"## Steps\n\n1. {LONG_STEP}\n2. Lock the safe.\n\n### Keys\n\n- Return them.",
    )


@pytest.mark.parametrize("style", [GRID, None], ids=["ruled", "unruled"])
def test_a_table_stays_between_its_paragraphs(convert, style):
    table = Table([["Unit", "Limit"], ["Milk fridge", "5 °C"]], colWidths=120, style=style)
    content = create_pdf([create_paragraph("Check daily."), table, create_paragraph("Sign.")])
    assert convert(".pdf", content).body_markdown == (
        "Check daily.\n\n| Unit | Limit |\n| --- | --- |\n| Milk fridge | 5 °C |\n\nSign."
    )


def test_a_table_continues_across_pages_without_its_repeated_header(convert):
    rows = [["Unit", "Limit"], *([f"Fridge {index}", "5"] for index in range(60))]
    content = create_pdf([Table(rows, style=GRID, repeatRows=1)])
    lines = convert(".pdf", content).body_markdown.splitlines()
    assert lines[2:] == [f"| Fridge {index} | 5 |" for index in range(60)]


def test_page_numbers_do_not_interrupt_a_list(convert):
    content = create_pdf(
        [create_paragraph("1. Stop."), PageBreak(), create_paragraph("2. Clean.")],
        on_page=lambda canvas, document: canvas.drawString(280, 30, f"Page {document.page} of 2"),
    )
    assert convert(".pdf", content).body_markdown == "1. Stop.\n2. Clean."


def test_drawn_bullets_start_list_items(convert):
    def draw_list(canvas, document):
        for y, text in ((700, "gloves"), (685, "goggles")):
            canvas.circle(90, y + 4, 2, fill=True)
            canvas.drawString(100, y, text)

    content = create_pdf([create_paragraph("Wear:")], on_page=draw_list)
    assert convert(".pdf", content).body_markdown == "Wear:\n\n- gloves\n- goggles"
