"""Finds the quotation that answers a question. CPU-bound: call it in a worker thread."""

from dataclasses import dataclass

from crewmark.localization import get_base_language
from crewmark.questions.handbook_cache import HandbookSnapshot, IndexedHandbook, index_handbook
from crewmark.questions.retrieval.excerpts import select_excerpt
from crewmark.questions.retrieval.language import detect_language
from crewmark.questions.retrieval.query import Query
from crewmark.questions.schemas import Quotation, QuotationSource, QuotedBlock


@dataclass(frozen=True)
class Finding:
    # The language that the question was asked in.
    language: str
    quotation: Quotation | None
    related_procedure_ids: list[str]


def find_answer(snapshot: HandbookSnapshot, text: str, locale: str) -> Finding:
    language = detect_language(text, default=locale)
    return search_handbook(snapshot, text, language, answer_language=language)


def search_handbook(
    snapshot: HandbookSnapshot, text: str, text_language: str, answer_language: str
) -> Finding:
    handbook = index_handbook(snapshot)
    result = handbook.index.search(text, text_language)
    cited_id = result.cited_procedure_id
    quotation = _quote(handbook, cited_id, result.query, answer_language) if cited_id else None
    return Finding(answer_language, quotation, result.related_procedure_ids)


def _quote(handbook: IndexedHandbook, procedure_id: str, query: Query, language: str) -> Quotation:
    """Quote the procedure's text in `language`, or else its original."""
    keys = [key for key in handbook.documents if key.procedure_id == procedure_id]
    keys_in_language = [
        key
        for key in keys
        if get_base_language(handbook.documents[key].language) == get_base_language(language)
    ]
    key = max(keys_in_language or keys, key=lambda key: key.is_original)
    document = handbook.documents[key]
    excerpt = select_excerpt(query, document)
    return Quotation(
        procedure_id=procedure_id,
        procedure_revision=key.procedure_revision,
        title=document.title,
        updated_at=key.updated_at,
        source=QuotationSource.HANDBOOK if keys_in_language else QuotationSource.UNTRANSLATED,
        language=document.language,
        blocks=[
            QuotedBlock(
                markdown=block.markdown,
                step_number=block.step_number,
                is_highlighted=index in excerpt.highlighted_indexes,
            )
            for index, block in enumerate(excerpt.blocks)
        ],
        is_whole_procedure=excerpt.is_whole_procedure,
    )
