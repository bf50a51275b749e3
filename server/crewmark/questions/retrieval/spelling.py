"""Corrects typing errors in words that neither the glossary nor the handbook contains."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA, Levenshtein

from crewmark.questions.retrieval.glossary import load_glossary
from crewmark.questions.retrieval.words import FUNCTION_WORDS, stem_word

_MINIMUM_LENGTH = 3
_MINIMUM_STEM_LENGTH = 5
_MINIMUM_SUBSTITUTION_LENGTH = 6
_MINIMUM_TWO_ERROR_LENGTH = 9
_KEYBOARD_LINES = "qwertyuiop asdfghjkl zxcvbnm qaz wsx edc rfv tgb yhn ujm ik ol"
# Letters that sound alike, then neighbors on the keyboard.
_SIMILAR_KEYS = (
    *("aeiouy", "cksxz", "bp", "dt", "gk", "vw", "ij"),
    *(left + right for line in _KEYBOARD_LINES.split() for left, right in pairwise(line)),
)


class SpellingCorrector:
    def __init__(self, handbook_words: Iterable[str], language: str) -> None:
        self._language = language
        glossary_words = load_glossary().concepts_by_word.get(language, {})
        # Of equally close words the first wins, so the handbook's own come first.
        words = [
            *sorted(handbook_words),
            *sorted(FUNCTION_WORDS.get(language, ())),
            *glossary_words,
        ]
        self._words_by_spelling: dict[str, str] = {}
        for word in words:
            self._words_by_spelling.setdefault(word, word)
            self._words_by_spelling.setdefault(stem_word(word, language), word)
        self._spellings_by_initial: dict[str, list[str]] = defaultdict(list)
        for spelling in self._words_by_spelling:
            self._spellings_by_initial[spelling[:1]].append(spelling)

    def correct_word(self, word: str) -> str:
        """Return the closest known word with the same initial, or `word` if none is close."""
        if len(word) < _MINIMUM_LENGTH or word.isdigit():
            return word
        # The stem finds a word that is known only with another ending.
        stem = stem_word(word, self._language)
        spellings = [word, stem] if len(stem) >= _MINIMUM_STEM_LENGTH else [word]
        for spelling in spellings:
            matches = process.extract(
                spelling,
                self._spellings_by_initial.get(spelling[0], []),
                scorer=OSA.distance,
                score_cutoff=2 if len(spelling) >= _MINIMUM_TWO_ERROR_LENGTH else 1,
            )
            for match, _, _ in matches:
                if _is_plausible_error(spelling, match):
                    return self._words_by_spelling[match]
        return word


def _is_plausible_error(word: str, correction: str) -> bool:
    """Tell a typing error from another word that happens to be close, as "wire" is to "wine"."""
    # Letters that are swapped, doubled or not doubled.
    if set(word) == set(correction):
        return True
    if len(word) < _MINIMUM_SUBSTITUTION_LENGTH:
        return _MINIMUM_LENGTH < len(word) < len(correction)
    return all(
        any(
            word[edit.src_pos] in keys and correction[edit.dest_pos] in keys
            for keys in _SIMILAR_KEYS
        )
        for edit in Levenshtein.editops(word, correction)
        if edit.tag == "replace"
    )
