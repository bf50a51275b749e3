from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import Base, ClientRecord, LocationId, MembershipId


class QuestionStatus(StrEnum):
    ANSWERED = "answered"
    ESCALATED = "escalated"
    RESOLVED = "resolved"


class Question(ClientRecord):
    __tablename__ = "questions"
    __table_args__ = (
        Index(None, "asker_id", "created_at"),
        Index(None, "location_id", "status", "created_at"),
    )

    location_id: Mapped[LocationId]
    asker_id: Mapped[MembershipId]
    text: Mapped[str]
    language: Mapped[str]
    status: Mapped[QuestionStatus]
    # The Quotation that the asker was given. It is kept after "Send to manager".
    quotation: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    related_procedure_ids: Mapped[list[str]] = mapped_column(default=list)
    assigned_manager_id: Mapped[MembershipId | None]
    reply: Mapped[str | None]
    replied_by: Mapped[MembershipId | None]
    replied_at: Mapped[datetime | None]
    saved_procedure_id: Mapped[str | None] = mapped_column(
        ForeignKey("procedures.id", ondelete="SET NULL"), index=True
    )


class TranslationRequest(Base):
    """One member waiting for a procedure in one language. The inbox groups these rows."""

    __tablename__ = "translation_requests"

    procedure_id: Mapped[str] = mapped_column(
        ForeignKey("procedures.id", ondelete="CASCADE"), primary_key=True
    )
    language: Mapped[str] = mapped_column(primary_key=True)
    asker_id: Mapped[MembershipId] = mapped_column(primary_key=True)
    location_id: Mapped[LocationId] = mapped_column(index=True)
    created_at: Mapped[datetime]
