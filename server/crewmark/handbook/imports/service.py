"""The state of an import. It is kept in the database, so any server process can report it."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import PurePath

from sqlalchemy import func, select, update

from crewmark.context import RequestContext, TransactionContext
from crewmark.errors import ConflictError, NotFoundError
from crewmark.handbook.imports.models import ImportStatus, ProcedureImport
from crewmark.handbook.imports.schemas import ProcedureImportCreate, ProcedureImportResponse
from crewmark.handbook.models import (
    Procedure,
    ProcedureSource,
    ProcedureStatus,
    TranscriptionOutcome,
)
from crewmark.handbook.service import require_handbook_capacity
from crewmark.idempotency import IdConflictError, find_replayed_record
from crewmark.media.attachments import attach_media, detach_media
from crewmark.media.models import MediaKind, RecordType
from crewmark.members.access import require_manager

MAX_PROCESSING_COUNT = 3
# Both include the wait for a free worker.
TIMEOUTS = {
    ProcedureSource.DOCUMENT: timedelta(minutes=3),
    ProcedureSource.VOICE: timedelta(minutes=10),
}
DEADLINE_MARGIN = timedelta(seconds=30)
MEDIA_KINDS = {
    ProcedureSource.DOCUMENT: MediaKind.DOCUMENT,
    ProcedureSource.VOICE: MediaKind.RECORDING,
}


@dataclass(frozen=True)
class Draft:
    body_markdown: str = ""
    title: str | None = None
    language: str | None = None
    transcription_outcome: TranscriptionOutcome | None = None


@dataclass(frozen=True)
class Failure:
    error_code: str


def get_interrupted_result(source: ProcedureSource, error_code: str) -> Draft | Failure:
    """A recording always ends in a draft, since its author can still type from it."""
    if source == ProcedureSource.VOICE:
        return Draft(transcription_outcome=TranscriptionOutcome.FAILED)
    return Failure(error_code)


def get_import(context: RequestContext, import_id: str) -> ProcedureImportResponse:
    record = context.session.get(ProcedureImport, import_id)
    if not record or record.created_by_user_id != context.user.id:
        raise NotFoundError("Import")
    require_manager(context, record.location_id)
    return ProcedureImportResponse.model_validate(record)


def create_import(
    context: RequestContext, request: ProcedureImportCreate
) -> ProcedureImport | None:
    """Return the new import, or None when the request is a repeat."""
    member = require_manager(context, request.location_id)
    if find_replayed_record(context, ProcedureImport, request.id):
        return None
    if context.session.get(Procedure, request.id):
        raise IdConflictError(request.id)
    require_handbook_capacity(context, request.location_id)
    _require_import_capacity(context, request.location_id)
    source = ProcedureSource(request.source)
    media = attach_media(
        context, member, request.path, MEDIA_KINDS[source], RecordType.PROCEDURE, request.id
    )
    file_title = " ".join(PurePath(media.file_name).stem.replace("_", " ").split())
    record = ProcedureImport(
        id=request.id,
        location_id=request.location_id,
        member_id=member.id,
        source=source,
        media_path=media.path,
        title=request.title or file_title or media.path,
        language=request.language,
        deadline_at=context.now + TIMEOUTS[source] + DEADLINE_MARGIN,
        **context.creation_fields,
    )
    context.insert(record)
    return record


def save_progress(context: TransactionContext, import_id: str, progress: float) -> None:
    context.session.execute(
        update(ProcedureImport)
        .filter_by(id=import_id, status=ImportStatus.PROCESSING)
        .values(progress=progress)
    )


def finish_import(context: TransactionContext, import_id: str, result: Draft | Failure) -> None:
    """Only the first call for an import has an effect."""
    record = context.session.get(ProcedureImport, import_id)
    if not record or record.status != ImportStatus.PROCESSING:
        return
    keeps_file = isinstance(result, Draft) and record.source == ProcedureSource.VOICE
    if not keeps_file:
        detach_media(context, RecordType.PROCEDURE, record.id)
    if isinstance(result, Failure):
        record.status, record.error_code = ImportStatus.FAILED, result.error_code
        return
    record.status, record.progress = ImportStatus.DONE, 1
    context.insert(
        Procedure(
            id=record.id,
            location_id=record.location_id,
            title=result.title or record.title,
            body_markdown=result.body_markdown,
            language=result.language or record.language,
            source=record.source,
            status=ProcedureStatus.DRAFT,
            recording_path=record.media_path if keeps_file else None,
            transcription_outcome=result.transcription_outcome,
            created_by_user_id=record.created_by_user_id,
            created_at=context.now,
            updated_by=record.member_id,
            updated_at=context.now,
        )
    )


def _require_import_capacity(context: RequestContext, location_id: str) -> None:
    count_query = select(func.count()).where(
        ProcedureImport.location_id == location_id,
        ProcedureImport.status == ImportStatus.PROCESSING,
    )
    if context.session.scalars(count_query).one() >= MAX_PROCESSING_COUNT:
        message = f"The location already has {MAX_PROCESSING_COUNT} imports in progress."
        raise ConflictError("too_many_imports", message)
