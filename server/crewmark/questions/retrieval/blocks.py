"""Splits Markdown into blocks and sections without changing a character of them."""

from collections import Counter
from dataclasses import dataclass

from markdown_it import MarkdownIt

_PARSER = MarkdownIt("commonmark", {"html": False}).enable("table").disable("inline")


@dataclass(frozen=True)
class Block:
    """A heading, paragraph, table, quotation or top-level list item."""

    markdown: str
    heading_level: int | None = None
    # Markdown numbers an ordered list from its first item, whatever the other items say.
    step_number: int | None = None


def split_blocks(markdown: str) -> list[Block]:
    """Return the blocks of `markdown`. Joined, they are `markdown` from its first block on."""
    lines = markdown.replace("\r\n", "\n").replace("\r", "\n").split("\n")
    starts: list[tuple[int, int | None, int | None]] = []
    next_number: int | None = None
    for token in _PARSER.parse(markdown):
        if token.map is None:
            continue
        if token.level == 0 and token.type.endswith("list_open"):
            is_ordered = token.type == "ordered_list_open"
            next_number = int(token.attrs.get("start", 1)) if is_ordered else None
        elif token.level == 0:
            heading_level = int(token.tag[1]) if token.type == "heading_open" else None
            starts.append((token.map[0], heading_level, None))
        elif token.level == 1 and token.type == "list_item_open":
            starts.append((token.map[0], None, next_number))
            next_number = None if next_number is None else next_number + 1
    ends = [start for start, _, _ in starts[1:]] + [len(lines)]
    return [
        Block("".join(f"{line}\n" for line in lines[start:end]), heading_level, step_number)
        for (start, heading_level, step_number), end in zip(starts, ends, strict=False)
    ]


def find_section(blocks: list[Block], block_index: int) -> range:
    """Return the indexes of the top-level section around `block_index`, with its subsections."""
    # A heading level that occurs once is the document's title, and divides nothing.
    level_counts = Counter(block.heading_level for block in blocks if block.heading_level)
    top_level = min((level for level, count in level_counts.items() if count > 1), default=0)
    starts = [i for i, block in enumerate(blocks) if 0 < (block.heading_level or 0) <= top_level]
    return range(
        max((start for start in starts if start <= block_index), default=0),
        min((start for start in starts if start > block_index), default=len(blocks)),
    )
