"""Reads the headings, paragraphs, lists and tables of a DOCX."""

import re
from collections.abc import Iterator
from pathlib import Path
from zipfile import ZipFile

import docx
from docx.document import Document
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.table import CT_Tbl
from docx.oxml.text.paragraph import CT_P
from docx.oxml.xmlchemy import BaseOxmlElement

from crewmark.errors import UnprocessableError
from crewmark.handbook.documents.blocks import Block, Heading, ListItem, Paragraph, Table
from crewmark.handbook.documents.docx_numbering import LEVEL_COUNT, ListNumbering, find_value
from crewmark.handbook.documents.docx_text import read_paragraph_text
from crewmark.handbook.documents.errors import (
    create_encryption_error,
    create_unsupported_type_error,
    require_page_count,
)
from crewmark.handbook.documents.list_markers import parse_list_item

MAX_EXPANDED_BYTES = 100 * 1024 * 1024
# Word's own limit.
MAX_COLUMN_COUNT = 63

# An encrypted DOCX is an OLE compound file, as is a Word 97 document.
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
_HEADING_STYLE_NAME = re.compile(r"heading (\d)", re.IGNORECASE)
# A text box is stored twice: as a drawing, and as a fallback for old versions of Word.
_TEXT_BOX_PATH = ".//w:txbxContent[not(ancestor::*[local-name()='Fallback'])]"


def read_docx(path: Path) -> Iterator[Block]:
    _check_container(path)
    document = docx.Document(str(path))
    body = document.element.body
    # Word marks where it last broke pages. Other writers store only the explicit breaks.
    break_paths = (".//w:lastRenderedPageBreak[not(ancestor::w:tbl)]", ".//w:br[@w:type='page']")
    require_page_count(1 + max(len(body.xpath(path)) for path in break_paths))
    return DocxReader(document).read_blocks(body)


def _check_container(path: Path) -> None:
    content = path.read_bytes()
    if content.startswith(_OLE_SIGNATURE):
        is_encrypted = _ENCRYPTED_STREAM_NAME in content
        raise create_encryption_error() if is_encrypted else create_unsupported_type_error()
    # zipfile never returns more than a member's declared size.
    with ZipFile(path) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
            message = f"The DOCX expands to more than {MAX_EXPANDED_BYTES} bytes."
            raise UnprocessableError("document_expands_too_large", message)


class DocxReader:
    def __init__(self, document: Document) -> None:
        self._part = document.part
        self._styles = {style.styleId: style for style in document.styles.element.style_lst}
        has_numbering = any(
            relationship.reltype == RELATIONSHIP_TYPE.NUMBERING
            for relationship in self._part.rels.values()
        )
        numbering = self._part.numbering_part.element if has_numbering else None
        self._numbering = ListNumbering(numbering)

    def read_blocks(self, container: BaseOxmlElement) -> Iterator[Block]:
        for element in container:
            if isinstance(element, CT_P):
                if block := self._read_paragraph(element):
                    yield block
                for text_box in element.xpath(_TEXT_BOX_PATH):
                    yield from self.read_blocks(text_box)
            elif isinstance(element, CT_Tbl):
                yield from self._read_table(element)
            else:
                # A content control wraps further blocks.
                yield from self.read_blocks(element)

    def _read_paragraph(self, paragraph: CT_P) -> Block | None:
        sources = self._list_property_sources(paragraph)
        heading_level = _get_heading_level(sources)
        plain_text = read_paragraph_text(paragraph, self._part, formatted=False)
        if not plain_text:
            return None
        if heading_level is not None:
            item = self._count_list_item(plain_text, sources)
            return Heading(_flatten_block(item) if item else plain_text, heading_level)
        text = read_paragraph_text(paragraph, self._part, formatted=True)
        return self._count_list_item(text, sources) or parse_list_item(text) or Paragraph(text)

    def _list_property_sources(self, paragraph: CT_P) -> list[BaseOxmlElement]:
        """Return the paragraph, its style and that style's ancestors."""
        sources: list[BaseOxmlElement] = [paragraph]
        style = self._styles.get(paragraph.style)
        while style is not None and style not in sources:
            sources.append(style)
            style = self._styles.get(style.basedOn_val)
        return sources

    def _count_list_item(self, text: str, sources: list[BaseOxmlElement]) -> ListItem | None:
        list_id = int(find_value(sources, "w:pPr/w:numPr/w:numId/@w:val") or 0)
        level = int(find_value(sources, "w:pPr/w:numPr/w:ilvl/@w:val") or 0)
        is_listed = list_id > 0 and 0 <= level < LEVEL_COUNT
        return self._numbering.create_item(text, list_id, level) if is_listed else None

    def _read_table(self, table: CT_Tbl) -> Iterator[Block]:
        if all(len(row.tc_lst) == 1 for row in table.tr_lst):
            # A single column only frames its content.
            yield from self.read_blocks(table)
            return
        rows: list[list[str]] = []
        for row in table.tr_lst:
            cells = [""] * min(row.grid_before, MAX_COLUMN_COUNT)
            for cell in row.xpath("w:tc | w:sdt/w:sdtContent/w:tc"):
                text = " ".join(_flatten_block(block) for block in self.read_blocks(cell))
                # A vertically merged cell applies to each of its rows.
                if cell.vMerge == "continue" and rows and len(cells) < len(rows[-1]):
                    text = rows[-1][len(cells)]
                cells += [text] + [""] * (min(cell.grid_span, MAX_COLUMN_COUNT) - 1)
            rows.append(cells)
        if filled_rows := [cells for cells in rows if any(cells)]:
            yield Table(filled_rows)


def _get_heading_level(sources: list[BaseOxmlElement]) -> int | None:
    """Return 0 for the document's title. Built-in styles have English names in every locale."""
    style_name = find_value(sources, "w:name/@w:val") or ""
    if style_name.lower() == "title":
        return 0
    if match := _HEADING_STYLE_NAME.fullmatch(style_name):
        return int(match[1])
    outline_level = int(find_value(sources, "w:pPr/w:outlineLvl/@w:val") or LEVEL_COUNT)
    return outline_level + 1 if outline_level < LEVEL_COUNT else None


def _flatten_block(block: Block) -> str:
    """Return the block as one line, for a table cell or a heading."""
    if isinstance(block, Table):
        return "; ".join(", ".join(filter(None, row)) for row in block.rows)
    if isinstance(block, ListItem) and block.number is not None:
        return f"{block.number}. {block.text}"
    return block.text
