"""Computes the list numbers of a DOCX, which stores only the rules for counting them."""

import re
from dataclasses import dataclass
from string import ascii_lowercase

from docx.oxml.xmlchemy import BaseOxmlElement

from crewmark.handbook.documents.blocks import ListItem

LEVEL_COUNT = 9
# Word indents each level by 360 twips or more.
TWIPS_PER_INDENT = 300


def find_value(elements: list[BaseOxmlElement], path: str) -> str | None:
    """Return the first match of the XPath `path`, trying `elements` in order."""
    return next((str(value) for element in elements for value in element.xpath(path)), None)


@dataclass(frozen=True)
class LevelDefinition:
    number_format: str
    # As in "%1.%2.", where %1 is the counter of the first level.
    label_template: str
    start: int
    indent_twips: int


class ListNumbering:
    def __init__(self, numbering: BaseOxmlElement | None) -> None:
        self._roots = [] if numbering is None else [numbering]
        self._definitions: dict[int, tuple[str, list[LevelDefinition]]] = {}
        # Lists that share an abstract definition share its counters.
        self._counters: dict[str, dict[int, int]] = {}

    def create_item(self, text: str, list_id: int, level: int) -> ListItem:
        """Count one paragraph of the list `list_id`."""
        if list_id not in self._definitions:
            self._load_list(list_id)
        abstract_id, definitions = self._definitions[list_id]
        definition = definitions[level]
        counters = self._counters.setdefault(abstract_id, {})
        counters[level] = counters.get(level, definition.start - 1) + 1
        for deeper_level in range(level + 1, LEVEL_COUNT):
            counters.pop(deeper_level, None)

        indent = definition.indent_twips / TWIPS_PER_INDENT + level
        if definition.number_format in ("bullet", "none"):
            return ListItem(text, None, indent)
        is_lettered = definition.number_format.endswith("Letter")
        if not is_lettered and definition.label_template.count("%") <= 1:
            return ListItem(text, counters[level], indent)
        return ListItem(f"{_format_label(definitions, level, counters)} {text}", None, indent)

    def _load_list(self, list_id: int) -> None:
        list_path = f"w:num[@w:numId={list_id}]"
        abstract_path = f"w:abstractNum[@w:abstractNumId=../{list_path}/w:abstractNumId/@w:val]"
        abstract_id = find_value(self._roots, f"{abstract_path}/@w:abstractNumId") or ""
        definitions = []
        for level in range(LEVEL_COUNT):
            override_path = f"{list_path}/w:lvlOverride[@w:ilvl={level}]"
            level_paths = (f"{override_path}/w:lvl", f"{abstract_path}/w:lvl[@w:ilvl={level}]")
            definitions.append(self._load_level(level_paths))
            if start := find_value(self._roots, f"{override_path}/w:startOverride/@w:val"):
                self._counters.setdefault(abstract_id, {})[level] = int(start) - 1
        self._definitions[list_id] = abstract_id, definitions

    def _load_level(self, level_paths: tuple[str, ...]) -> LevelDefinition:
        def get_value(path: str, default: str) -> str:
            values = (find_value(self._roots, f"{prefix}/{path}") for prefix in level_paths)
            return next(filter(None, values), default)

        return LevelDefinition(
            number_format=get_value("w:numFmt/@w:val", "decimal"),
            label_template=get_value("w:lvlText/@w:val", ""),
            start=int(get_value("w:start/@w:val", "1")),
            indent_twips=int(float(get_value("w:pPr/w:ind/@w:left", "0"))),
        )


def _format_label(definitions: list[LevelDefinition], level: int, counters: dict[int, int]) -> str:
    def format_counter(match: re.Match[str]) -> str:
        counter_level = int(match[1]) - 1
        definition = definitions[counter_level]
        count = counters.get(counter_level, definition.start)
        letter = ascii_lowercase[(count - 1) % len(ascii_lowercase)]
        letters = {"lowerLetter": letter, "upperLetter": letter.upper()}
        return letters.get(definition.number_format, str(count))

    return re.sub(r"%([1-9])", format_counter, definitions[level].label_template)
