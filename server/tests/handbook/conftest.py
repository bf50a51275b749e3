import pytest

from crewmark.handbook.documents import conversion
from crewmark.handbook.documents.pdf_pages import count_pdf_pages, read_pdf_pages


@pytest.fixture
def convert(tmp_path):
    """Convert `content` in this process, which is faster than starting a worker for each test."""

    def convert_content(suffix, content):
        path = tmp_path / f"document{suffix}"
        path.write_bytes(content)
        if suffix != ".pdf":
            return conversion.convert_text_document(path)
        return conversion.convert_pdf_pages(read_pdf_pages(path, slice(count_pdf_pages(path))))

    return convert_content
