"""Turns words into tokens, and tokens into the terms that the index stores."""

from dataclasses import dataclass

from crewmark.questions.retrieval.glossary import Category, Concept, load_glossary
from crewmark.questions.retrieval.words import is_function_word, split_words, stem_word

_SYNONYM_QUALITY = 0.95
RELATED_QUALITY = 0.65


@dataclass(frozen=True)
class Token:
    """One word, or one glossary phrase."""

    words: tuple[str, ...]
    stem: str
    concepts: tuple[Concept, ...]

    @property
    def is_filler(self) -> bool:
        return {concept.category for concept in self.concepts} == {Category.FILLER}

    def get_index_terms(self) -> set[str]:
        terms = {self.stem}
        for concept in self.concepts:
            terms.add(f"concept:{concept.name}")
            terms.update(f"narrower:{name}" for name in concept.broader_names)
        return terms

    def get_query_terms(self) -> dict[str, float]:
        """Return the index terms that match this token, each with a quality from 0 to 1.

        "Bleach" matches "chemical" and the reverse, but not "ammonia".
        """
        qualities = {}
        for concept in self.concepts:
            qualities[f"narrower:{concept.name}"] = RELATED_QUALITY
            for name in concept.broader_names:
                qualities[f"concept:{name}"] = RELATED_QUALITY
        for concept in self.concepts:
            qualities[f"concept:{concept.name}"] = _SYNONYM_QUALITY
        return {**qualities, self.stem: 1.0}


def tokenize(words: list[str], language: str) -> list[Token]:
    """Return the tokens of `words`, taking the longest phrase at each position."""
    glossary = load_glossary()
    keys = [glossary.get_word_key(word, language) for word in words]
    tokens = []
    start = 0
    while start < len(words):
        end = min(start + glossary.maximum_phrase_length, len(words))
        while end > start + 1 and not glossary.find_phrase_concepts(keys[start:end], language):
            end -= 1
        concepts = glossary.find_phrase_concepts(
            keys[start:end], language
        ) or glossary.find_word_concepts(words[start], language)
        if concepts or not is_function_word(words[start], language):
            stem = " ".join(stem_word(word, language) for word in words[start:end])
            tokens.append(Token(tuple(words[start:end]), stem, tuple(concepts)))
        start = end
    return tokens


def split_phrase(token: Token, language: str) -> list[Token]:
    return [part for word in token.words for part in tokenize([word], language)]


def extract_index_terms(text: str, language: str) -> frozenset[str]:
    """Return the terms of every token of `text`, and of each word within a phrase."""
    terms: set[str] = set()
    for token in tokenize(split_words(text), language):
        terms |= token.get_index_terms()
        if len(token.words) > 1:
            terms.update(*(part.get_index_terms() for part in split_phrase(token, language)))
    return frozenset(terms)
