"""Chooses the part of a procedure to quote, and the blocks to highlight in it."""

from dataclasses import dataclass

from crewmark.questions.retrieval.blocks import Block, find_section
from crewmark.questions.retrieval.documents import Document, Passage
from crewmark.questions.retrieval.query import Query

MAXIMUM_WHOLE_PROCEDURE_LENGTH = 3000
# Past this, as in a converted manual without headings, the match and its neighbors are quoted.
MAXIMUM_SECTION_LENGTH = 20_000
_MINIMUM_HIGHLIGHT_WEIGHT = 0.3
_MINIMUM_SHARE_OF_BEST_BLOCK = 0.8


@dataclass(frozen=True)
class Excerpt:
    blocks: list[Block]
    highlighted_indexes: set[int]
    is_whole_procedure: bool


def select_excerpt(query: Query, document: Document) -> Excerpt:
    """Return all of `document`, or of a long one the whole section that matches best."""
    passage = max(document.passages, key=query.score_passage)
    indexes = _select_block_indexes(query, document, passage)
    # Words of the title are about every step, so they single out none.
    details = query.remove_title_words(passage)
    weights = {
        index: query.compute_matched_weight(terms)
        for index, terms in passage.terms_by_block_index.items()
        if details.compute_matched_weight(terms) >= _MINIMUM_HIGHLIGHT_WEIGHT
    }
    threshold = _MINIMUM_SHARE_OF_BEST_BLOCK * max(weights.values(), default=0)
    return Excerpt(
        blocks=document.blocks[indexes.start : indexes.stop],
        highlighted_indexes={i - indexes.start for i in weights if weights[i] >= threshold},
        is_whole_procedure=len(indexes) == len(document.blocks),
    )


def _select_block_indexes(query: Query, document: Document, passage: Passage) -> range:
    def compute_length(indexes: range) -> int:
        return sum(len(document.blocks[index].markdown) for index in indexes)

    indexes = range(len(document.blocks))
    # A question that only repeats the title is about the whole procedure.
    has_details = query.compute_matched_weight(passage.terms - document.title_terms) > 0
    if has_details and compute_length(indexes) > MAXIMUM_WHOLE_PROCEDURE_LENGTH:
        indexes = find_section(document.blocks, min(passage.terms_by_block_index))
    if compute_length(indexes) <= MAXIMUM_SECTION_LENGTH:
        return indexes
    position = document.passages.index(passage)
    neighbors = document.passages[max(position - 1, 0) : position + 2]
    return range(
        min(neighbors[0].terms_by_block_index), max(neighbors[-1].terms_by_block_index) + 1
    )
