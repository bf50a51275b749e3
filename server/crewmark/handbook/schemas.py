from datetime import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from crewmark.handbook.models import (
    MAX_BODY_LENGTH,
    ProcedureSource,
    ProcedureStatus,
    TranscriptionOutcome,
)
from crewmark.pagination import PageQuery
from crewmark.schemas import ApiModel, Id, LanguageCode, Text, Title
from crewmark.translations.schemas import TranslationLanguage

Body = Annotated[Text, Field(max_length=MAX_BODY_LENGTH)]
Revision = Annotated[int, Field(ge=1, lt=2**31)]


class ProcedureQuery(PageQuery):
    location_id: Id
    search: Annotated[Text, Field(max_length=200)] = ""


class ProcedureCreate(ApiModel):
    id: Id
    location_id: Id
    title: Title
    body_markdown: Body
    language: LanguageCode
    status: ProcedureStatus = ProcedureStatus.DRAFT


class ProcedureUpdate(ApiModel):
    title: Title | None = None
    body_markdown: Body | None = None
    language: LanguageCode | None = None
    status: ProcedureStatus | None = None
    # The revision that the edit started from.
    base_revision: Revision | None = None

    def get_text_fields(self) -> dict[str, str]:
        return self.model_dump(include={"title", "body_markdown", "language"}, exclude_none=True)

    @model_validator(mode="after")
    def require_base_revision(self) -> Self:
        if self.get_text_fields() and self.base_revision is None:
            raise ValueError("baseRevision is required with title, bodyMarkdown or language")
        return self


class ProcedureVersionSave(ApiModel):
    title: Title
    body_markdown: Annotated[Body, Field(min_length=1)]
    # The revision of the original that this text corresponds to.
    source_revision: Revision
    # The revision of the version that the edit started from. Null for a new version.
    base_revision: Revision | None = None


class ProcedureVersionSummary(ApiModel):
    language: str
    title: str
    out_of_date: bool


class ProcedureSummary(ApiModel):
    id: str
    title: str
    language: str
    source: ProcedureSource
    status: ProcedureStatus
    updated_at: datetime
    versions: list[ProcedureVersionSummary]


class ProcedureTextResponse(ApiModel):
    language: str
    language_name: str
    title: str
    body_markdown: str
    revision: int
    updated_at: datetime
    updated_by: str
    updated_by_name: str


class ProcedureVersionResponse(ProcedureTextResponse):
    out_of_date: bool


class ProcedureResponse(ProcedureTextResponse):
    id: str
    location_id: str
    source: ProcedureSource
    status: ProcedureStatus
    # Staff get current versions only, and none of the fields below.
    versions: list[ProcedureVersionResponse]
    # The team's languages that have no version at all.
    missing_languages: list[TranslationLanguage] = Field(default_factory=list)
    recording_path: str | None = None
    transcription_outcome: TranscriptionOutcome | None = None
