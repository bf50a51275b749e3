"""The limits of an imported document, and the refusals that several readers share."""

from collections.abc import Iterator
from contextlib import contextmanager

from crewmark.errors import ApiError, UnprocessableError
from crewmark.handbook.models import MAX_BODY_LENGTH

MAX_PAGE_COUNT = 200


def require_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        message = f"The document has {page_count} pages; the limit is {MAX_PAGE_COUNT}."
        raise UnprocessableError("document_too_many_pages", message)


def require_text_length(length: int) -> None:
    if length > MAX_BODY_LENGTH:
        message = f"The document's text exceeds {MAX_BODY_LENGTH} characters."
        raise UnprocessableError("document_too_long", message)


def create_encryption_error() -> UnprocessableError:
    return UnprocessableError("document_encrypted", "The document needs a password.")


def create_unsupported_type_error() -> UnprocessableError:
    return UnprocessableError("document_unsupported", "The file is not DOCX, PDF, TXT or Markdown.")


@contextmanager
def refuse_damaged_document() -> Iterator[None]:
    """The parsers have no common exception type: malformed input can raise any."""
    try:
        yield
    except (ApiError, MemoryError):
        raise
    except Exception as error:
        message = f"The document could not be parsed: {type(error).__name__}."
        raise UnprocessableError("document_damaged", message) from None
