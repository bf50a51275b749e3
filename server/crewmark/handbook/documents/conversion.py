"""Converts an uploaded document to a title and a Markdown body."""

import re
from collections.abc import Iterable
from dataclasses import replace
from pathlib import Path
from typing import NamedTuple
from unicodedata import normalize

from crewmark.errors import UnprocessableError
from crewmark.handbook.documents.blocks import Block, Heading, render_blocks
from crewmark.handbook.documents.docx_reader import read_docx
from crewmark.handbook.documents.errors import (
    create_unsupported_type_error,
    refuse_damaged_document,
    require_text_length,
)
from crewmark.handbook.documents.pdf_layout import build_pdf_blocks
from crewmark.handbook.documents.pdf_pages import PdfPage, count_pdf_pages, read_pdf_pages
from crewmark.handbook.documents.text_reader import parse_plain_text, read_text
from crewmark.integrations.transcriber import ProgressCallback
from crewmark.schemas import MAX_TITLE_LENGTH
from crewmark.workers import run_in_worker

# A worker is released between batches, so that a long PDF shares it with other imports.
PAGE_BATCH_SIZE = 10

_HEADING = re.compile(r"^(#{1,6}) +(.+)$", re.MULTILINE)
# PostgreSQL cannot store NUL, and no database stores a lone surrogate.
_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class ConvertedDocument(NamedTuple):
    # None when the document does not start with one.
    title: str | None
    body_markdown: str


async def convert_document(path: Path, on_progress: ProgressCallback) -> ConvertedDocument:
    if path.suffix != ".pdf":
        return await run_in_worker(convert_text_document, path)
    page_count = await run_in_worker(count_pdf_pages, path)
    pages: list[PdfPage] = []
    for start in range(0, page_count, PAGE_BATCH_SIZE):
        pages += await run_in_worker(read_pdf_pages, path, slice(start, start + PAGE_BATCH_SIZE))
        await on_progress(len(pages) / page_count)
    return await run_in_worker(convert_pdf_pages, pages)


def convert_text_document(path: Path) -> ConvertedDocument:
    match path.suffix:
        case ".docx":
            with refuse_damaged_document():
                return _convert_blocks(read_docx(path))
        case ".txt":
            return _convert_blocks(parse_plain_text(read_text(path)))
        case ".md" | ".markdown":
            return _split_title(read_text(path))
        case _:
            raise create_unsupported_type_error()


def convert_pdf_pages(pages: list[PdfPage]) -> ConvertedDocument:
    return _convert_blocks(build_pdf_blocks(pages))


def _convert_blocks(blocks: Iterable[Block]) -> ConvertedDocument:
    def demote_headings() -> Iterable[Block]:
        """After a title, which has level 0, every heading moves down one level."""
        offset = 0
        for block in blocks:
            if isinstance(block, Heading):
                offset = offset or int(block.level == 0)
                block = replace(block, level=block.level + offset)
            yield block

    return _split_title(render_blocks(demote_headings()))


def _split_title(markdown: str) -> ConvertedDocument:
    """A leading heading is the title, unless it is one of several sections of its level."""
    text = normalize("NFC", _UNSTORABLE_CHARACTER.sub("", markdown)).strip()
    require_text_length(len(text))
    if not text:
        raise UnprocessableError("document_empty", "The document contains no text.")
    first = _HEADING.match(text)
    if not first or len(first[2]) > MAX_TITLE_LENGTH:
        return ConvertedDocument(None, text)
    body = text[first.end() :].strip()
    if any(len(heading[1]) <= len(first[1]) for heading in _HEADING.finditer(body)):
        return ConvertedDocument(None, text)
    return ConvertedDocument(re.sub(r"\\(.)|\*\*", r"\1", first[2]), body)
