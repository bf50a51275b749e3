"""Loads the glossary, which maps English and Lithuanian words to shared concepts.

A line of a glossary file is one concept:

    English words | Lithuanian roots | names of broader concepts (optional)

Entries are separated by commas. An entry of several words is a phrase, written as it is spoken.
The first English entry names the concept.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache, lru_cache

from crewmark.questions.retrieval.lithuanian import RootMatcher
from crewmark.questions.retrieval.words import (
    DATA_DIRECTORY,
    is_function_word,
    split_words,
    stem_word,
)


class Category(Enum):
    """Decides how much a question depends on a word."""

    FILLER = auto()
    QUALIFIER = auto()
    SETTING = auto()
    ACTION = auto()
    PROBLEM = auto()
    SUBJECT = auto()


_CATEGORIES_BY_FILE_NAME = {
    "filler": Category.FILLER,
    "qualifiers": Category.QUALIFIER,
    "settings": Category.SETTING,
    "actions": Category.ACTION,
    "problems": Category.PROBLEM,
    **dict.fromkeys(
        ("workplace", "safety", "food", "retail", "clinic", "workshop", "cleaning"),
        Category.SUBJECT,
    ),
}


@dataclass(frozen=True, eq=False)
class Concept:
    name: str
    category: Category
    broader_names: tuple[str, ...]
    entries: dict[str, list[list[str]]]


class Glossary:
    def __init__(self, concepts: list[Concept]) -> None:
        self.concepts = concepts
        self.concepts_by_word = {
            language: _group_by_word(concepts, language) for language in ("en", "lt")
        }
        self._root_matcher = RootMatcher(self.concepts_by_word["lt"])
        # The shortest word wins a shared stem: "taking" is a form of "take", not of "takings".
        self._english_words_by_stem = {
            stem_word(word, "en"): word
            for word in sorted(self.concepts_by_word["en"], key=len, reverse=True)
        }
        self.get_word_key = lru_cache(maxsize=100_000)(self._compute_word_key)
        self._concepts_by_phrase: dict[tuple[str, ...], list[Concept]] = defaultdict(list)
        for concept in concepts:
            for language, entries in concept.entries.items():
                for entry in (entry for entry in entries if len(entry) > 1):
                    keys = (self.get_word_key(word, language) for word in entry)
                    self._concepts_by_phrase[(language, *keys)].append(concept)
        self.maximum_phrase_length = max(len(key) - 1 for key in self._concepts_by_phrase)

    def find_word_concepts(self, word: str, language: str) -> list[Concept]:
        key = self.get_word_key(word, language)
        concepts_by_word = self.concepts_by_word.get(language, {})
        if language == "en" and not is_function_word(word, language):
            key = word if word in concepts_by_word else self._find_english_word(key)
        return concepts_by_word.get(key, [])

    def find_phrase_concepts(self, word_keys: Iterable[str], language: str) -> list[Concept]:
        return self._concepts_by_phrase.get((language, *word_keys), [])

    def _find_english_word(self, stem: str) -> str:
        """Return the glossary word for `stem`, reading "recheck" as "check" if it must."""
        words_by_stem = self._english_words_by_stem
        return words_by_stem.get(stem) or words_by_stem.get(stem.removeprefix("re"), stem)

    def _compute_word_key(self, word: str, language: str) -> str:
        """Return the value that all forms of `word` share."""
        # Marked, because "kas" (what) is also the root of "kasa" (till).
        if is_function_word(word, language):
            return f"={word}"
        root = self._root_matcher.find_root(word) if language == "lt" else None
        return root or stem_word(word, language)


@cache
def load_glossary() -> Glossary:
    concepts = []
    for file_name, category in _CATEGORIES_BY_FILE_NAME.items():
        lines = (DATA_DIRECTORY / f"{file_name}.txt").read_text(encoding="utf-8").splitlines()
        concepts += [_parse_concept(line, category) for line in lines if not line.startswith("#")]
    return Glossary(concepts)


def _parse_concept(line: str, category: Category) -> Concept:
    english, lithuanian, *broader = (column.strip() for column in line.split("|"))
    return Concept(
        name=english.split(",")[0],
        category=category,
        broader_names=tuple(broader[0].split(", ")) if broader else (),
        entries={
            "en": [split_words(entry) for entry in english.split(",")],
            "lt": [split_words(entry) for entry in lithuanian.split(",")],
        },
    )


def _group_by_word(concepts: list[Concept], language: str) -> dict[str, list[Concept]]:
    concepts_by_word = defaultdict(list)
    for concept in concepts:
        for entry in concept.entries[language]:
            if len(entry) == 1:
                concepts_by_word[entry[0]].append(concept)
    return dict(concepts_by_word)
