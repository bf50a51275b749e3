from enum import StrEnum
from typing import Annotated

from pydantic import Field

from crewmark.schemas import ApiModel, Id, LanguageCode, Text


class TranslatableKind(StrEnum):
    COMMENT = "comment"
    TASK = "task"
    PROCEDURE = "procedure"
    QUESTION = "question"
    REPLY = "reply"


class TranslationLanguage(ApiModel):
    code: str
    # In the language itself, as in "Polski".
    name: str


class TranslationSettingsResponse(ApiModel):
    is_available: bool
    # The languages offered to the caller, besides English and Lithuanian.
    languages: list[TranslationLanguage]


class RecordTranslationCreate(ApiModel):
    kind: TranslatableKind
    # For a reply, the question's id.
    record_id: Id
    language: LanguageCode


class RecordTranslationResponse(ApiModel):
    language: str
    title: str | None
    # A comment, question or reply, a task's description, or a procedure's Markdown.
    text: str
    # A task's checklist items, by id.
    item_texts: dict[str, str]


class InterfaceTranslationCreate(ApiModel):
    language: LanguageCode
    texts: Annotated[list[Annotated[Text, Field(max_length=1000)]], Field(max_length=100)]


class InterfaceTranslationResponse(ApiModel):
    # In the order of the request. Null where the placeholders did not survive.
    texts: list[str | None]
