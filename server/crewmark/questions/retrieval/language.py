"""Tells English from Lithuanian, with or without diacritics."""

import re
import unicodedata

from crewmark.localization import get_base_language
from crewmark.questions.retrieval.glossary import load_glossary
from crewmark.questions.retrieval.words import STEMMER_ALGORITHMS, is_function_word, split_words

_LITHUANIAN_LETTER_PATTERN = re.compile(r"[ąčęėįšųūž]", re.IGNORECASE)
_SAMPLE_LENGTH = 1000
_MINIMUM_RECOGNIZED_SHARE = 0.6


def detect_language(text: str, default: str) -> str:
    """Return "en" or "lt", or `default` when `text` is ambiguous or in another language."""
    if get_base_language(default) in STEMMER_ALGORITHMS:
        default = get_base_language(default)
    sample = unicodedata.normalize("NFC", text[:_SAMPLE_LENGTH])
    words = [word for word in split_words(sample) if not word.isdigit()]
    english_count = sum(_is_known_word(word, "en") for word in words)
    lithuanian_count = sum(_is_known_word(word, "lt") for word in words)
    recognized_share = max(english_count, lithuanian_count) / max(len(words), 1)
    if default not in STEMMER_ALGORITHMS and recognized_share < _MINIMUM_RECOGNIZED_SHARE:
        return default
    # One vote only: an English question may contain a Lithuanian name.
    lithuanian_count += bool(_LITHUANIAN_LETTER_PATTERN.search(sample))
    if english_count == lithuanian_count:
        return default
    return "en" if english_count > lithuanian_count else "lt"


def _is_known_word(word: str, language: str) -> bool:
    return is_function_word(word, language) or bool(
        load_glossary().find_word_concepts(word, language)
    )
