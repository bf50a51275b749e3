"""Splits text into folded words and stems them."""

import re
import unicodedata
from functools import lru_cache
from pathlib import Path

import Stemmer

DATA_DIRECTORY = Path(__file__).parent / "data"
STEMMER_ALGORITHMS = {"en": "english", "lt": "lithuanian"}

_WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")
# The glossary has these words in both languages.
_SYMBOL_WORDS = str.maketrans({"°": " celsius ", "%": " percent ", **dict.fromkeys("€£$", " eur ")})
_COMBINING_MARK_PATTERN = re.compile(r"[\u0300-\u036f]")


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without diacritics."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_SYMBOL_WORDS)
    return _WORD_PATTERN.findall(_COMBINING_MARK_PATTERN.sub("", decomposed))


@lru_cache(maxsize=100_000)
def stem_word(word: str, language: str) -> str:
    """Return the Snowball stem of `word`, or `word` itself in an unsupported `language`."""
    if language not in STEMMER_ALGORITHMS:
        return word
    # A Stemmer instance is not thread-safe, so none is shared.
    return str(Stemmer.Stemmer(STEMMER_ALGORITHMS[language], 0).stemWord(word))


def _load_function_words(language: str) -> frozenset[str]:
    path = DATA_DIRECTORY / f"function_words_{language}.txt"
    return frozenset(split_words(path.read_text(encoding="utf-8")))


FUNCTION_WORDS = {language: _load_function_words(language) for language in STEMMER_ALGORITHMS}


def is_function_word(word: str, language: str) -> bool:
    return word in FUNCTION_WORDS.get(language, ())
