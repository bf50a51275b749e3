from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import ClientRecord, LocationId, MembershipId, Record


class ProcedureSource(StrEnum):
    TEXT = "text"
    VOICE = "voice"
    DOCUMENT = "document"


class ProcedureStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class Procedure(ClientRecord):
    __tablename__ = "procedures"

    location_id: Mapped[LocationId] = mapped_column(index=True)
    title: Mapped[str]
    body_markdown: Mapped[str]
    language: Mapped[str]
    source: Mapped[ProcedureSource] = mapped_column(default=ProcedureSource.TEXT)
    status: Mapped[ProcedureStatus]
    # Incremented whenever the title, body or language changes.
    revision: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
    updated_by: Mapped[MembershipId]


class ProcedureVersion(Record):
    """A procedure in another language, written or reviewed by a manager."""

    __tablename__ = "procedure_versions"
    __table_args__ = (UniqueConstraint("procedure_id", "language"),)

    procedure_id: Mapped[str] = mapped_column(ForeignKey("procedures.id", ondelete="CASCADE"))
    language: Mapped[str]
    title: Mapped[str]
    body_markdown: Mapped[str]
    # The version is current while this equals the procedure's revision.
    source_revision: Mapped[int]
    # Incremented on every save of this version.
    revision: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
    updated_by: Mapped[MembershipId]
