"""Searches the published procedures of one location."""

import math
from collections import Counter, defaultdict
from collections.abc import Set
from dataclasses import dataclass

from crewmark.questions.retrieval.documents import Document, Passage
from crewmark.questions.retrieval.query import Query, build_query
from crewmark.questions.retrieval.spelling import SpellingCorrector
from crewmark.questions.retrieval.tokens import tokenize
from crewmark.questions.retrieval.words import split_words

MINIMUM_ANSWER_SCORE = 1.25
MINIMUM_LEAD_RATIO = 1.45
MINIMUM_RELATED_SCORE = 0.6
MAXIMUM_RELATED_COUNT = 3

# Only the passages with the most matched weight are scored in full.
_MAXIMUM_CANDIDATE_COUNT = 200
# Keeps the inverse document frequency meaningful in a handbook of a few procedures.
_PROCEDURE_COUNT_PRIOR = 10


@dataclass(frozen=True)
class SearchResult:
    query: Query
    cited_procedure_id: str | None
    related_procedure_ids: list[str]


class HandbookIndex:
    """Immutable once built, so any number of threads may search it."""

    def __init__(self, documents: list[Document]) -> None:
        self._procedure_count = len({document.procedure_id for document in documents})
        self._passages_by_term: dict[str, list[Passage]] = defaultdict(list)
        self._procedure_ids_by_title: dict[tuple[str, ...], set[str]] = defaultdict(set)
        words_by_language: dict[str, set[str]] = {"en": set(), "lt": set()}
        for document in documents:
            self._procedure_ids_by_title[document.title_words].add(document.procedure_id)
            words_by_language.setdefault(document.language, set()).update(document.words)
            for passage in document.passages:
                for term in passage.terms:
                    self._passages_by_term[term].append(passage)
        self._correctors = {
            language: SpellingCorrector(words, language)
            for language, words in words_by_language.items()
        }

    def search(self, text: str, language: str) -> SearchResult:
        words = split_words(text)
        corrected_words = [self._correct_word(word, language) for word in words]
        query = build_query(corrected_words, language, self._compute_rarity)
        ranking = self.rank_procedures(query)
        # A reply saved as a procedure has the question as its title.
        same_title_ids = self._procedure_ids_by_title.get(tuple(words), set()) if words else set()
        cited_id = min(same_title_ids) if len(same_title_ids) == 1 else _select_answer(ranking)
        related_ids = [
            procedure_id
            for procedure_id, score in ranking
            if score >= MINIMUM_RELATED_SCORE and procedure_id != cited_id
        ]
        return SearchResult(query, cited_id, related_ids[:MAXIMUM_RELATED_COUNT])

    def rank_procedures(self, query: Query) -> list[tuple[str, float]]:
        """Return procedure ids with the score of their best passage, best first."""
        matched_weights: dict[Passage, float] = defaultdict(float)
        for word in query.words:
            for passage in self._find_passages(word.qualities_by_term.keys()):
                is_in_title = not passage.title_terms.isdisjoint(word.qualities_by_term)
                matched_weights[passage] += word.weight * (2 if is_in_title else 1)
        scores: dict[str, float] = defaultdict(float)
        for passage, _ in Counter(matched_weights).most_common(_MAXIMUM_CANDIDATE_COUNT):
            score = query.score_passage(passage)
            scores[passage.procedure_id] = max(score, scores[passage.procedure_id])
        return sorted(scores.items(), key=lambda item: (-item[1], item[0]))

    def _correct_word(self, word: str, language: str) -> str:
        is_known = all(
            token.concepts or token.stem in self._passages_by_term
            for token in tokenize([word], language)
        )
        corrector = self._correctors.get(language)
        return corrector.correct_word(word) if corrector and not is_known else word

    def _find_passages(self, terms: Set[str]) -> set[Passage]:
        return {passage for term in terms for passage in self._passages_by_term.get(term, ())}

    def _compute_rarity(self, terms: Set[str]) -> float:
        """Return the inverse document frequency, scaled to 1 for terms in one procedure."""
        match_count = len({passage.procedure_id for passage in self._find_passages(terms)})
        total_count = self._procedure_count + _PROCEDURE_COUNT_PRIOR
        return math.log1p(total_count / max(match_count, 1)) / math.log1p(total_count)


def _select_answer(ranking: list[tuple[str, float]]) -> str | None:
    """Return the best procedure if it covers the question and clearly leads."""
    if not ranking:
        return None
    procedure_id, score = ranking[0]
    runner_up_score = ranking[1][1] if len(ranking) > 1 else 0.0
    is_answer = score >= max(MINIMUM_ANSWER_SCORE, MINIMUM_LEAD_RATIO * runner_up_score)
    return procedure_id if is_answer else None
