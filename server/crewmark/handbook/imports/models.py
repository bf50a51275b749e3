from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from crewmark.handbook.models import ProcedureSource
from crewmark.orm import ClientRecord, LocationId, MembershipId


class ImportStatus(StrEnum):
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class ProcedureImport(ClientRecord):
    """The conversion of an upload. Its draft gets the same id."""

    __tablename__ = "procedure_imports"

    location_id: Mapped[LocationId] = mapped_column(index=True)
    member_id: Mapped[MembershipId]
    source: Mapped[ProcedureSource]
    media_path: Mapped[str]
    # The draft's title and language, unless the document shows its own.
    title: Mapped[str]
    language: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.PROCESSING)
    progress: Mapped[float] = mapped_column(default=0)
    error_code: Mapped[str | None]
    # An import that is still processing after this has lost its server process.
    deadline_at: Mapped[datetime] = mapped_column(index=True)
