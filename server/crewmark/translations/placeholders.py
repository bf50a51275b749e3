"""Carries the `{{name}}` placeholders of interface texts through a translation engine.

Engines translate or break words in braces, and copy numbers, so each becomes a number.
"""

import re
from dataclasses import dataclass
from itertools import count

_PLACEHOLDER_PATTERN = re.compile(r"\{\{[^{}]*\}\}")
_FIRST_MASK = 701
_MASK_PATTERN = re.compile(r"\d{3}")


@dataclass(frozen=True)
class MaskedText:
    text: str
    placeholders_by_mask: dict[str, str]

    def restore_placeholders(self, translation: str) -> str | None:
        """Return None if the engine dropped or repeated a placeholder, or invented one."""
        numbers = _MASK_PATTERN.findall(translation)
        is_intact = all(numbers.count(number) == 1 for number in self.placeholders_by_mask)
        if not is_intact or "{{" in translation:
            return None
        return _MASK_PATTERN.sub(
            lambda match: self.placeholders_by_mask.get(match[0], match[0]), translation
        )


def mask_placeholders(text: str) -> MaskedText:
    masks = (str(number) for number in count(_FIRST_MASK) if str(number) not in text)
    placeholders_by_mask = {}

    def mask_placeholder(match: re.Match[str]) -> str:
        mask = next(masks)
        placeholders_by_mask[mask] = match[0]
        return mask

    return MaskedText(_PLACEHOLDER_PATTERN.sub(mask_placeholder, text), placeholders_by_mask)
