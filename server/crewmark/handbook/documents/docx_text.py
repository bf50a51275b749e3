"""Reads the text of one DOCX paragraph as inline Markdown."""

from itertools import groupby
from typing import NamedTuple
from urllib.parse import quote

from docx.opc.part import Part
from docx.oxml.text.run import CT_R
from docx.oxml.xmlchemy import BaseOxmlElement

from crewmark.handbook.documents.blocks import escape_text

_IS_ON = "not(@w:val='0' or @w:val='false')"
# python-docx's own `text` skips tracked insertions and content controls. Runs in a text box have
# a second paragraph among their ancestors, and are read as blocks of their own.
_RUN_PATH = (
    ".//w:r[count(ancestor::w:p)={depth}][not(ancestor::w:del or ancestor::w:moveFrom)]"
    f"[not(w:rPr/w:vanish[{_IS_ON}])]"
)
_SURROUNDING_CHARACTERS = ' \t\n\xa0.,:;!?()„“”"'


class RunFormat(NamedTuple):
    delimiter: str
    url: str


def read_paragraph_text(paragraph: BaseOxmlElement, part: Part, *, formatted: bool) -> str:
    depth = len(paragraph.xpath("ancestor-or-self::w:p"))
    runs: list[CT_R] = paragraph.xpath(_RUN_PATH.format(depth=depth))
    if not formatted:
        return escape_text("".join(run.text for run in runs)).strip()
    spans = (
        _format_span("".join(run.text for run in group), run_format)
        for run_format, group in groupby(runs, key=lambda run: _get_format(run, part))
    )
    return "".join(spans).strip()


def _get_format(run: CT_R, part: Part) -> RunFormat:
    # Struck-out text must not turn into a valid instruction.
    is_struck = run.xpath(f"w:rPr/w:strike[{_IS_ON}] | w:rPr/w:dstrike[{_IS_ON}]")
    delimiter = "~~" if is_struck else "**" if run.xpath(f"w:rPr/w:b[{_IS_ON}]") else ""
    link_ids = run.xpath("ancestor::w:hyperlink/@r:id")
    url = part.rels[link_ids[0]].target_ref if link_ids and link_ids[0] in part.rels else ""
    return RunFormat(delimiter, url if url.startswith(("http://", "https://")) else "")


def _format_span(text: str, run_format: RunFormat) -> str:
    # Markdown ignores a delimiter that has whitespace or punctuation on its inner side.
    core = text.strip(_SURROUNDING_CHARACTERS)
    if not core or not any(run_format):
        return escape_text(text)
    before, _, after = text.partition(core)
    span = f"{run_format.delimiter}{escape_text(core)}{run_format.delimiter}"
    if run_format.url:
        span = f"[{span}]({quote(run_format.url, safe=':/?#@!$&+,;=%')})"
    return before + span + after
