"""Weighs the words of a question and scores a passage against them.

The constants were chosen on the tuning handbooks of the retrieval benchmark.
"""

import re
from collections.abc import Callable, Set
from dataclasses import dataclass

from crewmark.questions.retrieval.documents import Passage
from crewmark.questions.retrieval.tokens import RELATED_QUALITY, Token, tokenize

_NUMBER_WEIGHT = 0.1
_UNKNOWN_WORD_WEIGHT = 0.8

# "How do I descale the machine?" is not answered by a procedure that never says "descale".
_REQUESTED_ACTION_PENALTY = 5.0
# "I broke a vase in the hall" has details that no procedure needs to repeat.
_DESCRIPTION_PENALTY = 0.4
_RELATED_MATCH_PENALTY = 0.5
# Keeps one passing mention of one word from being an answer.
_BASE_PENALTY = 0.6
_TITLE_MATCH_FACTOR = 1.5

_HOW_TO_PATTERN = re.compile(r"\b(?:how (?:do|can|should|to)(?: i| we| you)?|kaip) (\w+)")
_WHAT_NOW_PATTERN = re.compile(r"\b(?:what (?:do|should) (?:i|we) do|ka (?:man )?daryti?)\b")
_INTERROGATIVE_PATTERN = re.compile(
    r"^(?:can|do|does|is|are|am|should)\b"
    r"|\b(?:how|whats?|wheres?|when|which|who|why|ar|kada|kaip|kam|kas|kiek|kok\w+|kuo|kur)\b"
)


@dataclass(frozen=True)
class QueryWord:
    qualities_by_term: dict[str, float]
    # What the word adds to a passage that has it, and what it costs one that does not.
    weight: float
    penalty: float

    def get_match_quality(self, terms: Set[str]) -> float:
        return max((q for term, q in self.qualities_by_term.items() if term in terms), default=0.0)


@dataclass(frozen=True)
class Query:
    words: list[QueryWord]

    def compute_matched_weight(self, terms: Set[str]) -> float:
        return sum(word.weight * word.get_match_quality(terms) for word in self.words)

    def score_passage(self, passage: Passage) -> float:
        """Return the ratio of the weight found in `passage` to the weight missing from it."""
        title_factor = _TITLE_MATCH_FACTOR + self._compute_title_share(passage)
        found_weight, missing_weight = 0.0, _BASE_PENALTY
        for word in self.words:
            quality = word.get_match_quality(passage.terms)
            title_quality = word.get_match_quality(passage.title_terms)
            found_weight += word.weight * max(quality, title_factor * title_quality)
            if quality <= RELATED_QUALITY:
                missing_weight += word.penalty * (_RELATED_MATCH_PENALTY if quality else 1)
        return found_weight / missing_weight

    def _compute_title_share(self, passage: Passage) -> float:
        """Return the share of the title's words that the question has."""
        query_terms = {
            term
            for word in self.words
            for term, quality in word.qualities_by_term.items()
            if quality > RELATED_QUALITY
        }
        matched_count = sum(not query_terms.isdisjoint(t) for t in passage.title_word_terms)
        return matched_count / max(len(passage.title_word_terms), 1)


def build_query(
    words: list[str], language: str, compute_rarity: Callable[[Set[str]], float]
) -> Query:
    text = " ".join(words)
    requested_actions = _HOW_TO_PATTERN.findall(text)
    is_description = _WHAT_NOW_PATTERN.search(text) or not _INTERROGATIVE_PATTERN.search(text)
    query_words = []
    for token in {token.stem: token for token in tokenize(words, language)}.values():
        if token.is_filler:
            continue
        qualities = token.get_query_terms()
        weight = _get_token_weight(token) * compute_rarity(qualities.keys())
        penalty = weight * (_DESCRIPTION_PENALTY if is_description else 1)
        if token.words[0] in requested_actions:
            penalty *= _REQUESTED_ACTION_PENALTY
        query_words.append(QueryWord(qualities, weight, penalty))
    return Query(query_words)


def _get_token_weight(token: Token) -> float:
    if token.concepts:
        return max(concept.weight for concept in token.concepts)
    return _NUMBER_WEIGHT if token.stem.isdigit() else _UNKNOWN_WORD_WEIGHT
