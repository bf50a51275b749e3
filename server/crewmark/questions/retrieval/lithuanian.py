"""Finds the root of a folded Lithuanian word.

The Snowball stemmer keeps prefixes and most derivational suffixes, so it does not relate
"išvalyti", "valau" and "valymas". All three are a known root plus affixes.
"""

import re
from collections.abc import Iterable, Iterator

_NEGATION_PATTERN = re.compile(r"^(?:nebe|ne)")
_PREFIXES = "ap api at ati i is nu pa par per pra pri su uz"
_REFLEXIVE_INFIX = "si"
# As in šaltis and šalčio, žodis and žodžio, jungti and junkite.
_FINAL_CONSONANT_CHANGES = {"t": "ci", "d": "dzi", "g": "k"}
_SUFFIX_PATTERN = re.compile(
    r"""
    (?: t | s | st | k | ci | s?da[mv] )?
    (?: [aeiouy]
      | (?<=[aeiouy]) (?: [cjkmnstv] | ms | n[cgkst] | s[knt] | n?da[mv] )
      | (?<=e) l
      | (?<=i) z
      | (?<=y) b
    )*
    """,
    re.VERBOSE,
)
_MAXIMUM_SUFFIX_LENGTH = 9


class RootMatcher:
    def __init__(self, roots: Iterable[str]) -> None:
        self._roots = {root: root for root in roots}
        for root in list(self._roots):
            if root[-1] in _FINAL_CONSONANT_CHANGES:
                self._roots.setdefault(root[:-1] + _FINAL_CONSONANT_CHANGES[root[-1]], root)

    def find_root(self, word: str) -> str | None:
        """Return the longest root in `word`; of equal ones, that with the shortest suffix."""
        matches = [
            (length, -(len(form) - length), self._roots[form[:length]])
            for form in _remove_prefixes(word)
            for length in range(max(1, len(form) - _MAXIMUM_SUFFIX_LENGTH), len(form) + 1)
            if form[:length] in self._roots and _SUFFIX_PATTERN.fullmatch(form, length)
        ]
        return max(matches, key=lambda match: match[:2])[2] if matches else None


def _remove_prefixes(word: str) -> Iterator[str]:
    """Yield `word`, then its forms without the negation, the reflexive infix and the prefix."""
    yield word
    affirmative = _NEGATION_PATTERN.sub("", word)
    if affirmative != word:
        yield affirmative
        yield affirmative.removeprefix(_REFLEXIVE_INFIX)
    for prefix in _PREFIXES.split():
        if affirmative.startswith(prefix):
            remainder = affirmative.removeprefix(prefix)
            if remainder.startswith(_REFLEXIVE_INFIX):
                yield prefix + remainder.removeprefix(_REFLEXIVE_INFIX)
                yield remainder.removeprefix(_REFLEXIVE_INFIX)
            yield remainder
