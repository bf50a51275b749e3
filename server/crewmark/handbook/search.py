import re
from unicodedata import normalize

MAX_SEARCH_WORD_COUNT = 10

# Combining diacritics, and the backslashes of Markdown escapes.
_IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f\\]")


def fold_search_text(text: str) -> str:
    """Return `text` without case or diacritics, so that "uzdarymas" equals "Uždarymas"."""
    return _IGNORED_CHARACTERS.sub("", normalize("NFKD", text).casefold())


def split_search_words(query: str) -> list[str]:
    """Return the folded words of `query`, without the punctuation around them."""
    words = fold_search_text(query).split()[:MAX_SEARCH_WORD_COUNT]
    return [word.strip(".,:;?!\"'()„“”") or word for word in words]
