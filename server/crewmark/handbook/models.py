from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint, event
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.handbook.search import fold_search_text
from crewmark.orm import ClientRecord, LocationId, MembershipId, Record

MAX_BODY_LENGTH = 200_000


class ProcedureSource(StrEnum):
    TEXT = "text"
    VOICE = "voice"
    DOCUMENT = "document"


class ProcedureStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class TranscriptionOutcome(StrEnum):
    TRANSCRIBED = "transcribed"
    NO_ENGINE = "noEngine"
    NO_SPEECH = "noSpeech"
    FAILED = "failed"


class ProcedureText:
    """The columns that a procedure and its versions share."""

    language: Mapped[str]
    title: Mapped[str]
    # Last in the row, so that SQLite reads the other columns without the overflow pages.
    body_markdown: Mapped[str] = mapped_column(sort_order=1)
    search_text: Mapped[str] = mapped_column(sort_order=1, deferred=True)
    updated_at: Mapped[datetime]
    updated_by: Mapped[MembershipId]


@event.listens_for(ProcedureText, "before_insert", propagate=True)
@event.listens_for(ProcedureText, "before_update", propagate=True)
def update_search_text(_mapper: object, _connection: object, text: ProcedureText) -> None:
    text.search_text = fold_search_text(f"{text.title}\n{text.body_markdown}")


class Procedure(ProcedureText, ClientRecord):
    __tablename__ = "procedures"
    __table_args__ = (Index(None, "location_id", "updated_at", "id"),)

    location_id: Mapped[LocationId]
    source: Mapped[ProcedureSource] = mapped_column(default=ProcedureSource.TEXT)
    status: Mapped[ProcedureStatus]
    # Incremented whenever the title, body or language changes.
    revision: Mapped[int] = mapped_column(default=1)
    # Both are set when `source` is voice.
    recording_path: Mapped[str | None]
    transcription_outcome: Mapped[TranscriptionOutcome | None]


class ProcedureVersion(ProcedureText, Record):
    """A procedure in another language, written or reviewed by a manager."""

    __tablename__ = "procedure_versions"
    __table_args__ = (UniqueConstraint("procedure_id", "language"),)

    procedure_id: Mapped[str] = mapped_column(ForeignKey("procedures.id", ondelete="CASCADE"))
    # The version is current while this equals the procedure's revision.
    source_revision: Mapped[int]
    # Incremented on every save of this version.
    revision: Mapped[int] = mapped_column(default=1)
