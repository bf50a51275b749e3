"""Carries the `{{name}}` placeholders of interface texts through a translation engine.

Engines translate or break words in braces, and copy numbers, so each becomes a number.
"""

import re
from dataclasses import dataclass
from itertools import count

_PLACEHOLDER_PATTERN = re.compile(r"\{\{[^{}]*\}\}")
_FIRST_STAND_IN = 701
_STAND_IN_PATTERN = re.compile(r"\d{3}")


@dataclass(frozen=True)
class MaskedText:
    text: str
    placeholders_by_stand_in: dict[str, str]

    def restore_placeholders(self, translation: str) -> str | None:
        """Return None if the engine dropped or repeated a placeholder, or invented one."""
        numbers = _STAND_IN_PATTERN.findall(translation)
        is_intact = all(numbers.count(number) == 1 for number in self.placeholders_by_stand_in)
        if not is_intact or "{{" in translation:
            return None
        return _STAND_IN_PATTERN.sub(
            lambda match: self.placeholders_by_stand_in.get(match[0], match[0]), translation
        )


def mask_placeholders(text: str) -> MaskedText:
    stand_ins = (str(number) for number in count(_FIRST_STAND_IN) if str(number) not in text)
    placeholders_by_stand_in = {}

    def mask_placeholder(match: re.Match[str]) -> str:
        stand_in = next(stand_ins)
        placeholders_by_stand_in[stand_in] = match[0]
        return stand_in

    return MaskedText(_PLACEHOLDER_PATTERN.sub(mask_placeholder, text), placeholders_by_stand_in)
