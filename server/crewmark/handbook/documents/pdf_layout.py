"""Infers headings, paragraphs and lists from the sizes and positions of a PDF's lines."""

import re
from collections import Counter
from collections.abc import Iterator

from crewmark.errors import UnprocessableError
from crewmark.handbook.documents.blocks import Block, Heading, ListItem, Paragraph, Table
from crewmark.handbook.documents.list_markers import parse_list_item
from crewmark.handbook.documents.pdf_pages import PdfLine, PdfPage

MIN_HEADING_SIZE_RATIO = 1.15
MAX_BOLD_HEADING_LENGTH = 60
# As a multiple of the font size. A greater distance between lines separates paragraphs.
MAX_LINE_PITCH = 1.75
POINTS_PER_INDENT = 10

_PAGE_NUMBER = re.compile(r"(?:page |psl\. )?[- ]*\d+(?: ?(?:/|of|iš) ?\d+)?[- ]*", re.IGNORECASE)


def build_pdf_blocks(pages: list[PdfPage]) -> list[Block]:
    scanned_count = sum(page.has_images and not page.elements for page in pages)
    if scanned_count * 2 > len(pages):
        message = f"{scanned_count} of {len(pages)} pages are images without text."
        raise UnprocessableError("document_scanned", message)
    heading_sizes = _list_heading_sizes(pages)
    blocks: list[Block] = []
    previous_line = None
    for element, is_page_start in _list_content(pages):
        if isinstance(element, Table):
            _add_table(blocks, element, may_continue=is_page_start)
            previous_line = None
            continue
        block = _classify_line(element, heading_sizes)
        if isinstance(block, Table):
            _add_table(blocks, block, may_continue=previous_line is not None)
        elif previous_line and _is_continuation(previous_line, element, blocks[-1], block):
            _append_text(blocks[-1], block.text)
        else:
            blocks.append(block)
        previous_line = element
    # One line with a wide gap in it is not a table.
    return [
        Paragraph(" ".join(block.rows[0]))
        if isinstance(block, Table) and len(block.rows) == 1
        else block
        for block in blocks
    ]


def _list_lines(pages: list[PdfPage]) -> list[PdfLine]:
    return [line for page in pages for line in page.elements if isinstance(line, PdfLine)]


def _list_heading_sizes(pages: list[PdfPage]) -> list[float]:
    """Return the font sizes above that of most of the text, largest first."""
    lengths_by_size: dict[float, int] = Counter()
    for line in _list_lines(pages):
        lengths_by_size[line.font_size] += len(line.text)
    body_size = max(lengths_by_size, key=lambda size: lengths_by_size[size], default=0)
    sizes = (size for size in lengths_by_size if size >= MIN_HEADING_SIZE_RATIO * body_size)
    return sorted(sizes, reverse=True)


def _list_content(pages: list[PdfPage]) -> Iterator[tuple[PdfLine | Table, bool]]:
    """Yield each element and whether it starts a page, without page numbers or running heads."""
    seen_margin_texts = set()
    for page in pages:
        is_page_start = True
        for element in page.elements:
            if isinstance(element, PdfLine) and element.is_in_margin:
                text = re.sub(r"\t(?:[Pp]age )?\d+(?: ?(?:/|of) ?\d+)?$", "", element.text)
                if _PAGE_NUMBER.fullmatch(text) or text in seen_margin_texts:
                    continue
                if not parse_list_item(text):
                    seen_margin_texts.add(text)
            yield element, is_page_start
            is_page_start = False


def _classify_line(line: PdfLine, heading_sizes: list[float]) -> Block:
    if line.font_size in heading_sizes:
        return Heading(line.text, heading_sizes.index(line.font_size) + 1)
    if item := parse_list_item(line.text, line.left / POINTS_PER_INDENT):
        return item
    if "\t" in line.text:
        return Table([line.text.split("\t")])
    if line.is_bold and len(line.text) <= MAX_BOLD_HEADING_LENGTH and line.text[-1] not in ".!":
        return Heading(line.text, len(heading_sizes) + 1)
    return Paragraph(line.text)


def _is_continuation(previous: PdfLine, line: PdfLine, open_block: Block, block: Block) -> bool:
    if isinstance(open_block, Table) or isinstance(block, ListItem):
        return False
    if isinstance(open_block, Heading) != isinstance(block, Heading):
        return False
    # The distance is negative across a page break.
    distance = line.top - previous.top
    if previous.font_size != line.font_size or distance > MAX_LINE_PITCH * line.font_size:
        return False
    if line.text[0].islower():
        return True
    if isinstance(open_block, ListItem) and line.left / POINTS_PER_INDENT > open_block.indent + 0.5:
        return True
    return previous.is_full and previous.text[-1] not in ".!?:"


def _append_text(block: Block, text: str) -> None:
    if not isinstance(block, Table):
        is_hyphenated = re.search(r"\w-$", block.text)
        block.text += text if is_hyphenated else f" {text}"


def _add_table(blocks: list[Block], table: Table, *, may_continue: bool) -> None:
    previous = blocks[-1] if blocks and may_continue else None
    if isinstance(previous, Table) and len(previous.rows[0]) == len(table.rows[0]):
        has_repeated_header = table.rows[0] == previous.rows[0]
        previous.rows += table.rows[1:] if has_repeated_header else table.rows
    else:
        blocks.append(table)
