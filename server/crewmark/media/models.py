from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import Base, TaskInstanceId


class MediaKind(StrEnum):
    PHOTO = "photo"
    RECORDING = "recording"
    DOCUMENT = "document"


class RecordType(StrEnum):
    TASK = "task"
    COMMENT = "comment"
    PROCEDURE = "procedure"


class Media(Base):
    """An uploaded file. The row is inserted before the file is written and deleted after it."""

    __tablename__ = "media"

    path: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[MediaKind]
    # The name that the client sent. Empty for a photo.
    file_name: Mapped[str]
    # Null once the location is deleted, which tells the clean-up job to delete the file.
    location_id: Mapped[str | None] = mapped_column(
        ForeignKey("locations.id", ondelete="SET NULL"), index=True
    )
    uploader_id: Mapped[str | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
    # Null while the file is attached to a record.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)


class MediaAttachment(Base):
    __tablename__ = "media_attachments"

    path: Mapped[str] = mapped_column(
        ForeignKey("media.path", ondelete="CASCADE"), primary_key=True
    )
    # Clients choose ids, so records of different types can have the same one.
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True, index=True)
    # The task whose viewers may see the file. Null restricts it to the location's managers.
    task_id: Mapped[TaskInstanceId | None] = mapped_column(index=True)
