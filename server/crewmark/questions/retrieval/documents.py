"""Analyzes one text of a procedure into the passages that are searched."""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import takewhile

from crewmark.questions.retrieval.blocks import Block, split_blocks
from crewmark.questions.retrieval.intent import extract_answer_terms
from crewmark.questions.retrieval.language import detect_language
from crewmark.questions.retrieval.tokens import Token, extract_index_terms, tokenize
from crewmark.questions.retrieval.words import split_words

# A longer passage would contain the words of almost any question.
MAXIMUM_PASSAGE_LENGTH = 1500

_CLAUSE_SEPARATOR_PATTERN = re.compile(r"[.,;:!?|\n]")
_PREPOSITIONS = frozenset(
    split_words(
        "at behind beside by during for from in inside into near of on onto outside over through"
        " to under with without ant be iki iš į nuo pas per po prie su šalia už virš"
    )
)


@dataclass(frozen=True, eq=False)
class Passage:
    procedure_id: str
    title_terms: frozenset[str]
    # The terms of each word of the title, or of the section's heading in a long procedure.
    title_word_terms: list[set[str]]
    terms_by_block_index: dict[int, frozenset[str]]
    terms: frozenset[str]
    # The terms that are in several blocks, or in a clause before its first preposition.
    prominent_terms: frozenset[str]


@dataclass(frozen=True, eq=False)
class Document:
    procedure_id: str
    language: str
    title: str
    title_words: tuple[str, ...]
    title_terms: frozenset[str]
    words: frozenset[str]
    blocks: list[Block]
    passages: list[Passage]


def analyze_document(procedure_id: str, title: str, body_markdown: str, language: str) -> Document:
    # The declared language defaults to the author's locale and can be wrong.
    language = detect_language(f"{title}\n{body_markdown}", default=language)
    blocks = split_blocks(body_markdown)
    if len(body_markdown) <= MAXIMUM_PASSAGE_LENGTH:
        groups = [("", list(range(len(blocks))))]
    else:
        groups = _group_blocks(blocks)
    passages = []
    for heading, block_indexes in groups:
        title_terms = extract_index_terms(f"{title}\n{heading}", language)
        block_terms = {i: _extract_block_terms(blocks[i].markdown, language) for i in block_indexes}
        title_tokens = tokenize(split_words(heading or title), language)
        term_counts = Counter(term for terms in block_terms.values() for term in terms)
        prominent_terms = frozenset(term for term, count in term_counts.items() if count > 1).union(
            *(_extract_leading_terms(blocks[i].markdown, language) for i in block_indexes)
        )
        passages.append(
            Passage(
                procedure_id=procedure_id,
                title_terms=title_terms,
                title_word_terms=[t.get_index_terms() for t in title_tokens if _is_topical(t)],
                terms_by_block_index=block_terms,
                terms=title_terms.union(*block_terms.values()),
                prominent_terms=prominent_terms,
            )
        )
    return Document(
        procedure_id=procedure_id,
        language=language,
        title=title,
        title_words=tuple(split_words(title)),
        title_terms=extract_index_terms(title, language),
        words=frozenset(split_words(f"{title}\n{body_markdown}")),
        blocks=blocks,
        passages=passages,
    )


def _extract_block_terms(text: str, language: str) -> frozenset[str]:
    return extract_index_terms(text, language) | extract_answer_terms(text)


def _extract_leading_terms(text: str, language: str) -> frozenset[str]:
    """Return the terms that precede the first preposition in each clause of `text`."""
    leading_words = [
        word
        for clause in _CLAUSE_SEPARATOR_PATTERN.split(text)
        for word in takewhile(lambda word: word not in _PREPOSITIONS, split_words(clause))
    ]
    return extract_index_terms(" ".join(leading_words), language)


def _is_topical(token: Token) -> bool:
    return not token.is_filler and not token.stem.isdigit()


def _group_blocks(blocks: list[Block]) -> list[tuple[str, list[int]]]:
    """Return the heading and the block indexes of each passage of a long procedure."""
    groups: list[tuple[str, list[int]]] = [("", [])]
    length = 0
    for index, block in enumerate(blocks):
        if block.heading_level or length > MAXIMUM_PASSAGE_LENGTH:
            groups.append((block.markdown if block.heading_level else groups[-1][0], []))
            length = 0
        groups[-1][1].append(index)
        length += len(block.markdown)
    return [group for group in groups if group[1]] or groups
