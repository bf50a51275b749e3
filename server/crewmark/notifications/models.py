from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import Base, LocationId, Record, TaskInstanceId, UserId


class NotificationKind(StrEnum):
    COMMENT = "comment"
    MENTION = "mention"
    REPLY = "reply"
    TASK_ASSIGNED = "taskAssigned"
    TASK_REOPENED = "taskReopened"
    SHIFT_AUTO_CLOSED = "shiftAutoClosed"
    SHIFT_CHANGED = "shiftChanged"
    TEMPERATURE_FAILED = "temperatureFailed"
    QUESTION_ESCALATED = "questionEscalated"
    QUESTION_REPLIED = "questionReplied"
    TRANSLATION_REQUESTED = "translationRequested"
    TRANSLATION_PUBLISHED = "translationPublished"


# The kinds whose `target_id` is a comment, and a procedure. Clients choose ids, so an id alone
# does not identify a record.
COMMENT_KINDS = (NotificationKind.COMMENT, NotificationKind.MENTION, NotificationKind.REPLY)
PROCEDURE_KINDS = (NotificationKind.TRANSLATION_REQUESTED, NotificationKind.TRANSLATION_PUBLISHED)


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"), Index(None, "user_id", "read_at"))

    user_id: Mapped[UserId]
    location_id: Mapped[LocationId] = mapped_column(index=True)
    kind: Mapped[NotificationKind]
    actor_name: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    task_id: Mapped[TaskInstanceId | None] = mapped_column(index=True)
    # The comment, shift, equipment, question or procedure, according to `kind`.
    target_id: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class Device(Base):
    """A native push token. It belongs to a session, so signing out unregisters it."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    session_id: Mapped[str] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
