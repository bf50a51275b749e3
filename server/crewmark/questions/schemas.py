from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from crewmark.pagination import PageQuery
from crewmark.questions.models import QuestionStatus
from crewmark.schemas import ApiModel, Id, Text

MAX_QUESTION_LENGTH = 500
MAX_REPLY_LENGTH = 2000


class QuestionCreate(ApiModel):
    id: Id
    location_id: Id
    text: Annotated[Text, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]


class QuestionReplyCreate(ApiModel):
    text: Annotated[Text, Field(min_length=1, max_length=MAX_REPLY_LENGTH)]


class QuestionListQuery(PageQuery):
    location_id: Id
    status: QuestionStatus | None = None
    # Staff always get their own only.
    own_only: bool = False


class QuotationSource(StrEnum):
    # The procedure, or its current version, in the question's language.
    HANDBOOK = "handbook"
    MACHINE_TRANSLATION = "machineTranslation"
    UNTRANSLATED = "untranslated"


class QuotedBlock(ApiModel):
    markdown: str
    step_number: int | None
    is_highlighted: bool


class Quotation(ApiModel):
    procedure_id: str
    procedure_revision: int
    title: str
    updated_at: datetime
    source: QuotationSource
    # The language of `blocks`.
    language: str
    blocks: list[QuotedBlock]
    is_whole_procedure: bool


class QuotationState(StrEnum):
    CURRENT = "current"
    # The procedure has been edited since it was quoted.
    CHANGED = "changed"
    # The procedure has been unpublished or deleted, and its text is no longer served.
    WITHDRAWN = "withdrawn"


class RelatedProcedure(ApiModel):
    id: str
    title: str


class QuestionResponse(ApiModel):
    id: str
    location_id: str
    asker_id: str
    asker_name: str
    text: str
    language: str
    status: QuestionStatus
    created_at: datetime
    # The Markdown of `quotation.blocks`.
    answer: str | None
    cited_procedure_ids: list[str]
    quotation: Quotation | None
    # Null if the handbook had no answer. Set after "Send to manager" too.
    quotation_state: QuotationState | None
    related_procedures: list[RelatedProcedure]
    assigned_manager_id: str | None
    assigned_manager_name: str | None
    reply: str | None
    replied_by_name: str | None
    replied_at: datetime | None
    # Managers only.
    saved_procedure_id: str | None


class TranslationRequestResponse(ApiModel):
    procedure_id: str
    title: str
    language: str
    language_name: str
    asker_count: int
    created_at: datetime


class InboxCountResponse(ApiModel):
    question_count: int
    translation_request_count: int
