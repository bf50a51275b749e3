"""Reads what kind of answer a question asks for, and what kind a block of text gives."""

import re
from dataclasses import dataclass
from enum import Enum, auto


class AnswerType(Enum):
    COST = auto()
    TIME = auto()
    LOCATION = auto()


_CLOCK_TIME_TERM = "answer:clock time"
_LOCATION_TERM = "answer:location"
# A block with one of these index terms can give that type of answer.
ANSWER_TERMS = {
    AnswerType.COST: frozenset({"concept:euro", "narrower:euro"}),
    AnswerType.TIME: frozenset({"concept:time", "narrower:time", _CLOCK_TIME_TERM}),
    AnswerType.LOCATION: frozenset({_LOCATION_TERM}),
}

_BLOCK_PATTERNS_BY_TERM = {
    _CLOCK_TIME_TERM: re.compile(r"\b\d{1,2}(?::\d{2}| ?(?:am|pm|val))\b", re.IGNORECASE),
    _LOCATION_TERM: re.compile(
        r"\b(?:(?:is|are) (?:at|by|in|on|kept|stored|located)|(?:by|in|from) the|hangs?"
        r"|above|behind|beside|near|next to|under"
        r"|yra|kabo|stovi|guli|rasite|laikom\w+|prie|šalia|virš|\w+[ėoy]je)\b",
        re.IGNORECASE,
    ),
}
_QUESTION_PATTERNS_BY_ANSWER_TYPE = {
    AnswerType.COST: re.compile(
        r"\b(?:how much (?:is (?:an?|it)|for)\b|how much .*cost|kiek .*kainuo)"
    ),
    AnswerType.TIME: re.compile(
        r"\b(?:when (?:do|does|is|are|can|should|will)|how (?:long|often)|what (?:time|day)"
        r"|kada|kelint\w+|kiek (?:laiko|trunka)|kaip daznai)\b"
    ),
    # "What is the alarm code?" is included: a procedure says where such a thing is written down.
    AnswerType.LOCATION: re.compile(
        r"\b(?:(?:where|who|what) ?(?:s|is|are)|where (?:can|do) (?:i|we) (?:get|find)"
        r"|koks|kur (?:yra|gauti|rasti))\b"
    ),
}
_HOW_TO_PATTERN = re.compile(r"\b(?:how (?:do|can|should|to)(?: i| we| you)?|kaip) (\w+)")
_WHAT_NOW_PATTERN = re.compile(r"\b(?:what (?:do|should) (?:i|we) do|ka (?:man )?daryti?)\b")
_INTERROGATIVE_PATTERN = re.compile(
    r"^(?:can|do|does|is|are|am|should)\b"
    r"|\b(?:can|may|should|do) (?:i|we)\b"
    r"|\b(?:how|whats?|wheres?|when|which|who|why|ar|kada|kaip|kam|kas|kiek|kok\w+|kuo|kur)\b"
)


@dataclass(frozen=True)
class Intent:
    # The verbs after "how do I" or "kaip".
    requested_actions: list[str]
    # A statement of what happened, as opposed to a direct question.
    is_description: bool
    answer_types: list[AnswerType]


def detect_intent(words: list[str]) -> Intent:
    text = " ".join(words)
    return Intent(
        requested_actions=_HOW_TO_PATTERN.findall(text),
        is_description=bool(
            _WHAT_NOW_PATTERN.search(text) or not _INTERROGATIVE_PATTERN.search(text)
        ),
        answer_types=[
            answer_type
            for answer_type, pattern in _QUESTION_PATTERNS_BY_ANSWER_TYPE.items()
            if pattern.search(text)
        ],
    )


def extract_answer_terms(text: str) -> set[str]:
    """Return the terms of `ANSWER_TERMS` that come from the wording of `text`, not the glossary."""
    return {term for term, pattern in _BLOCK_PATTERNS_BY_TERM.items() if pattern.search(text)}
