"""Splits a transcript into the steps of a numbered list."""

import re

from crewmark.handbook.documents.blocks import ListItem, escape_text, render_blocks

_NUMBER = r"(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten)"
_LITHUANIAN_ORDINAL = (
    r"(?:pirm|antr|treči|ketvirt|penkt|šešt|septint|aštunt|devint|dešimt)as(?:is)?"
)
# "Step two" is replaced by the list's own number. In "repeat step two" it is content.
_SPOKEN_NUMBER = re.compile(
    rf"^(?:step (?:number )?{_NUMBER}\b|{_LITHUANIAN_ORDINAL} žingsnis|\d+\.$)[.,:]?\s*", re.I
)
_SENTENCE_END = re.compile(r"(?<=[.!?])\s+")
_CONNECTIVE = re.compile(r",? (?=and then |after that |o tada |o paskui )|, (?=then |tada |po to )")
_CONDITION = re.compile(r"(?:if|when|once|unless|jei|jeigu|kai)\b", re.I)
# A pause after one of these words is a hesitation, and does not end a step.
_LEAD_IN = re.compile(
    r"(?:first|second|third|then|next|finally|and|and then|after that|pirma|tada|paskui)[.,]?", re.I
)


def split_sentences(transcript: str) -> list[str]:
    sentences: list[str] = []
    for fragment in _SENTENCE_END.split(" ".join(transcript.split())):
        if sentences and _LEAD_IN.fullmatch(sentences[-1]):
            sentences[-1] = f"{sentences[-1].rstrip('.')}, {fragment[:1].lower()}{fragment[1:]}"
        # A period before a lowercase letter ends an abbreviation, as in "5 min. longer".
        elif sentences and fragment[:1].islower():
            sentences[-1] += f" {fragment}"
        else:
            sentences.append(fragment)
    return sentences


def split_steps(transcript: str) -> list[str]:
    steps = []
    for sentence in split_sentences(transcript):
        content = _SPOKEN_NUMBER.sub("", sentence)
        # Splitting "If it beeps, then stop" would make the action unconditional.
        clauses = [content] if _CONDITION.search(content) else _CONNECTIVE.split(content)
        steps += [_complete_sentence(clause) for clause in clauses if clause]
    return steps


def render_steps(transcript: str) -> str:
    steps = enumerate(split_steps(transcript), start=1)
    return render_blocks(ListItem(escape_text(step), number) for number, step in steps)


def _complete_sentence(clause: str) -> str:
    return clause[0].upper() + clause[1:] + ("" if clause[-1] in ".!?" else ".")
