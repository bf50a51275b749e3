"""Recognizes list markers that are part of the text, as in a PDF or a typed list."""

import re

from crewmark.handbook.documents.blocks import ListItem

# "1.", "1)", "(1)", "1 -", "Step 1:" and "1 žingsnis.", but neither "1.5 l" nor "2 - 3 hours".
_NUMBER = re.compile(
    r"(?:step |\()?(\d{1,3})(?: žingsnis)?(?:[.)]{1,2}(?:\s+|(?=[^\W\d_]))|(?::| [-–])\s+(?!\d))",
    re.IGNORECASE,
)
# U+F0xx are Word's Symbol bullets, and (cid:127) is the bullet of PDF's standard fonts. A dash
# before a temperature is a minus sign.
_BULLET = re.compile(
    r"(?:[•◦▪■●○‣·☐□➢✓\uf0b7\uf0a7\uf0d8\uf0fc]|\(cid:127\))\s*"
    r"|(?:[-–—+]|\\\*)\s+(?![\d.,]+ ?°)"
)
# Markdown cannot number an item "b)" or "2.1.", so it becomes a bullet that keeps its label.
_LABEL = re.compile(r"(?:\(?[a-z]\)|[a-z]\.|\d{1,3}(?:\.\d{1,3})+\.)\s")


def parse_list_item(text: str, indent: float = 0) -> ListItem | None:
    """`text` is inline Markdown without leading whitespace."""
    if match := _LABEL.match(text):
        return ListItem(text, None, indent + max(match[0].count(".") - 1, 1))
    if match := _NUMBER.match(text):
        return ListItem(text[match.end() :], int(match[1]), indent)
    if match := _BULLET.match(text):
        return ListItem(text[match.end() :], None, indent)
    return None
