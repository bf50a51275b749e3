"""Weighs the words of a question and scores a passage against them.

The constants were chosen on the tuning handbooks of the retrieval benchmark.
"""

from collections.abc import Callable, Set
from dataclasses import dataclass
from typing import NamedTuple

from crewmark.questions.retrieval.documents import Passage
from crewmark.questions.retrieval.glossary import Category
from crewmark.questions.retrieval.intent import ANSWER_TERMS, AnswerType, Intent, detect_intent
from crewmark.questions.retrieval.tokens import RELATED_QUALITY, Token, tokenize


class _Importance(NamedTuple):
    # What a word adds to a passage that has it, in the body and in the title.
    weight: float
    title_weight: float
    # What it costs a passage that does not.
    penalty: float


_IMPORTANCES_BY_CATEGORY = {
    Category.FILLER: _Importance(0.0, 0.0, 0.0),
    Category.QUALIFIER: _Importance(0.5, 0.25, 0.05),
    Category.SETTING: _Importance(0.7, 0.35, 0.35),
    Category.ACTION: _Importance(0.9, 0.9, 0.45),
    Category.PROBLEM: _Importance(0.9, 0.9, 0.8),
    Category.SUBJECT: _Importance(1.0, 1.0, 0.85),
}
_NUMBER_IMPORTANCE = _Importance(0.2, 0.2, 0.05)
_UNKNOWN_WORD_IMPORTANCE = _Importance(0.9, 0.9, 0.7)

# "How do I descale the machine?" is not answered by a procedure that never says "descale".
_REQUESTED_ACTION_FACTOR = 5.0
# "I broke a vase in the hall" has details that no procedure needs to repeat.
_DESCRIPTION_FACTOR = 0.36
_RELATED_MATCH_FACTOR = 0.6
# "Meet in the car park" is not about parking.
_INCIDENTAL_MENTION_FACTOR = 0.75

# Keeps one mention of one word from being an answer.
_BASE_PENALTY = 0.5
# A step can name a subject without being about it, and seldom explains how to do anything to it.
_MISSING_TITLE_PENALTY = 0.17
_MISSING_HOW_TO_TITLE_PENALTY = 0.45
# "The dishwasher is leaking" is not answered by a procedure for loading it.
_MISSING_PROBLEM_PENALTY = 1.0
# For a step that names the subject but no amount, time or location, when the question asks for one.
_MISSING_ANSWER_PENALTIES = {
    AnswerType.COST: 3.0,
    AnswerType.TIME: 0.35,
    AnswerType.LOCATION: 0.4,
}


@dataclass(frozen=True)
class QueryWord:
    qualities_by_term: dict[str, float]
    weight: float
    title_weight: float
    penalty: float
    is_problem: bool

    def get_match_quality(self, terms: Set[str]) -> float:
        return max((q for term, q in self.qualities_by_term.items() if term in terms), default=0.0)


@dataclass(frozen=True)
class Query:
    words: list[QueryWord]
    intent: Intent

    def compute_matched_weight(self, terms: Set[str]) -> float:
        return sum(word.weight * word.get_match_quality(terms) for word in self.words)

    def remove_title_words(self, passage: Passage) -> "Query":
        words = [word for word in self.words if not word.get_match_quality(passage.title_terms)]
        return Query(words, self.intent)

    def score_passage(self, passage: Passage) -> float:
        """Return the ratio of the weight found in `passage` to the penalties for what it lacks."""
        title_factor = 1 + self._compute_title_share(passage)
        found_weight, penalty = 0.0, _BASE_PENALTY + self._compute_intent_penalty(passage)
        for word in self.words:
            quality = word.get_match_quality(passage.terms)
            found_weight += max(
                word.title_weight * title_factor * word.get_match_quality(passage.title_terms),
                word.weight * word.get_match_quality(passage.prominent_terms),
                word.weight * _INCIDENTAL_MENTION_FACTOR * quality,
            )
            if quality <= RELATED_QUALITY:
                penalty += word.penalty * (_RELATED_MATCH_FACTOR if quality else 1)
        return found_weight / penalty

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

    def _compute_intent_penalty(self, passage: Passage) -> float:
        """Return the penalty for a `passage` that lacks the kind of answer asked for."""
        penalty = sum(
            _MISSING_ANSWER_PENALTIES[answer_type]
            for answer_type in self.intent.answer_types
            if not self._has_answer(passage, ANSWER_TERMS[answer_type])
        )
        if not any(word.get_match_quality(passage.title_terms) for word in self.words):
            penalty += _MISSING_TITLE_PENALTY
            penalty += _MISSING_HOW_TO_TITLE_PENALTY * bool(self.intent.requested_actions)
        problems = [word for word in self.words if word.is_problem]
        if problems and not any(word.get_match_quality(passage.terms) for word in problems):
            penalty += _MISSING_PROBLEM_PENALTY
        return penalty

    def _has_answer(self, passage: Passage, answer_terms: Set[str]) -> bool:
        """Return whether a block that best matches the question has one of `answer_terms`."""
        details = self.remove_title_words(passage)
        block_terms = passage.terms_by_block_index.values()
        weights = [details.compute_matched_weight(terms - answer_terms) for terms in block_terms]
        best_weight = max(weights, default=0.0)
        return any(
            weight == best_weight and not answer_terms.isdisjoint(terms | passage.title_terms)
            for weight, terms in zip(weights, block_terms, strict=True)
        )


def build_query(
    words: list[str], language: str, compute_rarity: Callable[[Set[str]], float]
) -> Query:
    intent = detect_intent(words)
    query_words = []
    # Two synonyms, as in "cardboard box", count once.
    tokens = {token.concepts or token.stem: token for token in tokenize(words, language)}
    for token in tokens.values():
        if token.is_filler:
            continue
        qualities = token.get_query_terms()
        rarity = compute_rarity(qualities.keys())
        is_requested_action = token.words[0] in intent.requested_actions
        # After "how do I", a word such as "book" or "handle" is the verb, which matters less.
        importance = (min if is_requested_action else max)(_list_importances(token))
        weight, title_weight, penalty = (value * rarity for value in importance)
        if intent.is_description:
            penalty *= _DESCRIPTION_FACTOR
        if is_requested_action:
            penalty *= _REQUESTED_ACTION_FACTOR
        is_problem = {concept.category for concept in token.concepts} == {Category.PROBLEM}
        query_words.append(QueryWord(qualities, weight, title_weight, penalty, is_problem))
    return Query(query_words, intent)


def _list_importances(token: Token) -> list[_Importance]:
    """Return the importance of each meaning of `token`."""
    if token.concepts:
        return [_IMPORTANCES_BY_CATEGORY[concept.category] for concept in token.concepts]
    return [_NUMBER_IMPORTANCE if token.stem.isdigit() else _UNKNOWN_WORD_IMPORTANCE]
