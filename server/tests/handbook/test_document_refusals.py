from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from reportlab.platypus import Image, PageBreak

from crewmark.errors import UnprocessableError
from crewmark.handbook.documents.docx_reader import MAX_EXPANDED_BYTES
from crewmark.handbook.models import MAX_BODY_LENGTH
from tests.handbook.documents import create_docx, create_paragraph, create_pdf
from tests.media.factories import create_image

OLE_HEADER = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"


def create_paged_pdf(page_count, **options):
    pages = ([create_paragraph("Text."), PageBreak()] for _ in range(page_count))
    return create_pdf([flowable for page in pages for flowable in page], **options)


def create_expanding_docx():
    output = BytesIO(create_docx(lambda document: document.add_paragraph("Text.")))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("word/media/padding.bin", bytes(MAX_EXPANDED_BYTES))
    return output.getvalue()


def create_paged_docx():
    return create_docx(lambda document: [document.add_page_break() for _ in range(200)])


@pytest.mark.parametrize(
    ("expected_code", "suffix", "create_content"),
    [
        ("document_scanned", ".pdf", lambda: create_pdf([Image(BytesIO(create_image()))])),
        ("document_encrypted", ".pdf", lambda: create_paged_pdf(1, encrypt="password")),
        ("document_encrypted", ".docx", lambda: OLE_HEADER + "EncryptedPackage".encode("utf-16")),
        ("document_damaged", ".pdf", lambda: create_paged_pdf(1)[:400]),
        ("document_damaged", ".pdf", lambda: b"Not a PDF"),
        ("document_damaged", ".docx", lambda: create_paged_docx()[:5000]),
        ("document_unsupported", ".docx", lambda: OLE_HEADER),
        ("document_unsupported", ".xlsx", lambda: b"PK"),
        ("document_unsupported", ".txt", create_image),
        ("document_too_many_pages", ".pdf", lambda: create_paged_pdf(201)),
        ("document_too_many_pages", ".docx", create_paged_docx),
        ("document_expands_too_large", ".docx", create_expanding_docx),
        ("document_too_long", ".md", lambda: b"x" * (MAX_BODY_LENGTH + 1)),
        ("document_empty", ".txt", lambda: b" \r\n"),
        ("document_empty", ".docx", lambda: create_docx(lambda document: None)),
    ],
)
def test_the_refusal_names_its_cause(convert, expected_code, suffix, create_content):
    with pytest.raises(UnprocessableError) as refusal:
        convert(suffix, create_content())
    assert refusal.value.code == expected_code


def test_a_pdf_at_the_page_limit_is_converted(convert):
    assert convert(".pdf", create_paged_pdf(200)).body_markdown.count("Text.") == 200
