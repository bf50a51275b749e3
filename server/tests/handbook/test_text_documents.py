import pytest
from markdown_it import MarkdownIt

LITHUANIAN_TEXT = "Kasos uždarymas\n\n1. Įdėkite 100 € į seifą.\n2. Užrakinkite duris.\n"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "windows-1257"])
@pytest.mark.parametrize("line_end", ["\n", "\r\n", "\r"])
def test_encodings_and_line_ends_give_the_same_draft(convert, encoding, line_end):
    content = LITHUANIAN_TEXT.replace("\n", line_end).encode(encoding)
    expected_body = "1. Įdėkite 100 € į seifą.\n2. Užrakinkite duris."
    assert convert(".txt", content) == ("Kasos uždarymas", expected_body)


@pytest.mark.parametrize(
    "marker", ["{}. ", "{}.", "{}) ", "({}) ", "{}.\t", "{} - ", "Step {}: ", "  {}.\xa0"]
)
def test_typed_numbers_become_steps(convert, marker):
    text = f"{marker.format(1)}Stop.\n{marker.format(2)}Clean."
    assert convert(".txt", text.encode()).body_markdown == "1. Stop.\n2. Clean."


@pytest.mark.parametrize(
    ("text", "expected_body"),
    [
        ("1. Wash:\n   • hands\n   * arms\n2. Dry.", "1. Wash:\n   - hands\n   - arms\n2. Dry."),
        ("1. Wash:\n1.1. hands\na) arms", "1. Wash:\n   - 1.1. hands\n   - a) arms"),
        ("1. Count the\ncash.", "1. Count the cash."),
        ("1. A\n2. B\n1. C\n2. D", "1. A\n2. B\n1) C\n2) D"),
        ("Item\tLimit\nMilk\t5 °C", "| Item | Limit |\n| --- | --- |\n| Milk | 5 °C |"),
        ("|Item|Limit|\n|---|---|\n|Milk||", "| Item | Limit |\n| --- | --- |\n| Milk |  |"),
        ("Read this.\n\nSteps\n-----\nGo.", "Read this.\n\n## Steps\n\nGo."),
    ],
    ids=["nested", "labels", "wrapped", "restart", "tabs", "pipes", "underline"],
)
def test_plain_text_keeps_its_structure(convert, text, expected_body):
    assert convert(".txt", text.encode()).body_markdown == expected_body


@pytest.mark.parametrize(
    "text",
    [
        "Cut 2*3*4 cm.",
        "> 63 °C is safe.",
        "- 18 °C or colder.",
        "1.5 litres of water.",
        "2 - 3 hours.",
        "2026. was a year.",
        "Sign _here_ for `code` [a](b).",
    ],
)
def test_plain_text_is_not_read_as_markdown(convert, text):
    html = MarkdownIt().render(convert(".txt", text.encode()).body_markdown)
    assert html == f"<p>{text.replace('>', '&gt;')}</p>\n"


def test_markdown_is_kept_and_its_heading_becomes_the_title(convert):
    body = "## Steps\n\n1. **Stop** it.\n\n| A | B |\n|---|---|\n| 1 | 2 |"
    assert convert(".md", f"# Descaling\n\n{body}\n".encode()) == ("Descaling", body)


def test_the_first_of_several_sections_is_not_the_title(convert):
    text = "# Opening\n\nUnlock.\n\n# Closing\n\nLock."
    assert convert(".md", text.encode()) == (None, text)


def test_no_break_spaces_do_not_hide_markdown_markers(convert):
    assert convert(".md", "#\xa0Descaling\n\n1.\xa0Stop.".encode()) == ("Descaling", "1. Stop.")
