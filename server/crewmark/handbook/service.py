"""Creates, edits and deletes procedures and their versions in other languages."""

from sqlalchemy import func, select

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ConflictError, UnprocessableError
from crewmark.handbook.access import require_editable_procedure
from crewmark.handbook.imports.models import ProcedureImport
from crewmark.handbook.models import Procedure, ProcedureStatus, ProcedureVersion
from crewmark.handbook.queries import (
    build_procedure_response,
    get_editor_name,
    get_procedure,
    get_text_fields,
)
from crewmark.handbook.schemas import (
    ProcedureCreate,
    ProcedureResponse,
    ProcedureTextResponse,
    ProcedureUpdate,
    ProcedureVersionSave,
)
from crewmark.idempotency import IdConflictError, find_replayed_record
from crewmark.media.attachments import detach_media
from crewmark.media.models import RecordType
from crewmark.members.access import require_manager
from crewmark.notifications.models import PROCEDURE_KINDS
from crewmark.notifications.outbox import delete_notifications
from crewmark.questions.translation_requests import resolve_translation_requests

MAX_PROCEDURE_COUNT = 1000
MAX_VERSION_COUNT = 20


def require_handbook_capacity(context: RequestContext, location_id: str) -> None:
    count_query = select(func.count()).where(Procedure.location_id == location_id)
    if context.session.scalars(count_query).one() >= MAX_PROCEDURE_COUNT:
        message = f"The location already has {MAX_PROCEDURE_COUNT} procedures."
        raise UnprocessableError("handbook_full", message, {"maxCount": MAX_PROCEDURE_COUNT})


def create_procedure(context: RequestContext, request: ProcedureCreate) -> ProcedureResponse:
    member = require_manager(context, request.location_id)
    if find_replayed_record(context, Procedure, request.id):
        return get_procedure(context, request.id)
    # An import's draft takes the import's id.
    if context.find_record(ProcedureImport, request.id):
        raise IdConflictError(request.id)
    require_handbook_capacity(context, request.location_id)
    procedure = Procedure(
        **request.model_dump(),
        updated_at=context.now,
        updated_by=member.id,
        **context.creation_fields,
    )
    _require_body_if_published(procedure)
    context.insert(procedure)
    return build_procedure_response(context, procedure, member)


def update_procedure(
    context: RequestContext, procedure_id: str, request: ProcedureUpdate
) -> ProcedureResponse:
    procedure, member = require_editable_procedure(context, procedure_id)
    _apply_edit(context, member, procedure, request.get_text_fields(), request.base_revision)
    if _find_version(context, procedure, procedure.language):
        raise _create_language_error(procedure.language)
    procedure.status = request.status or procedure.status
    _require_body_if_published(procedure)
    resolve_translation_requests(context, procedure)
    return build_procedure_response(context, procedure, member)


def delete_procedure(context: RequestContext, procedure_id: str) -> None:
    procedure, _ = require_editable_procedure(context, procedure_id)
    detach_media(context, RecordType.PROCEDURE, procedure.id)
    delete_notifications(context, PROCEDURE_KINDS, procedure.id)
    context.session.delete(procedure)


def save_version(
    context: RequestContext, procedure_id: str, language: str, request: ProcedureVersionSave
) -> ProcedureResponse:
    """Saving an unchanged text with a newer `source_revision` marks it as reviewed."""
    procedure, member = require_editable_procedure(context, procedure_id)
    if language == procedure.language:
        raise _create_language_error(language)
    if request.source_revision > procedure.revision:
        message = f"sourceRevision exceeds the procedure's revision, {procedure.revision}."
        raise UnprocessableError("validation_failed", message)
    fields = request.model_dump(include={"title", "body_markdown", "source_revision"})
    if version := _find_version(context, procedure, language):
        _apply_edit(context, member, version, fields, request.base_revision)
    else:
        _require_version_capacity(context, procedure)
        context.session.add(
            ProcedureVersion(
                **fields,
                procedure_id=procedure.id,
                language=language,
                updated_at=context.now,
                updated_by=member.id,
            )
        )
    context.session.flush()
    resolve_translation_requests(context, procedure)
    return build_procedure_response(context, procedure, member)


def delete_version(context: RequestContext, procedure_id: str, language: str) -> ProcedureResponse:
    procedure, member = require_editable_procedure(context, procedure_id)
    if version := _find_version(context, procedure, language):
        context.session.delete(version)
        context.session.flush()
    return build_procedure_response(context, procedure, member)


def _apply_edit(
    context: RequestContext,
    member: CurrentMember,
    text: Procedure | ProcedureVersion,
    fields: dict[str, str],
    base_revision: int | None,
) -> None:
    """An edit that changes nothing is no conflict, so a retried save succeeds."""
    if all(getattr(text, name) == value for name, value in fields.items()):
        return
    if base_revision != text.revision:
        stored_text = ProcedureTextResponse(**get_text_fields(text, get_editor_name(context, text)))
        raise ConflictError(
            "procedure_edit_conflict",
            f"baseRevision is {base_revision}, but the stored revision is {text.revision}.",
            stored_text.model_dump(mode="json", by_alias=True),
        )
    for name, value in fields.items():
        setattr(text, name, value)
    text.revision += 1
    text.updated_at = context.now
    text.updated_by = member.id


def _find_version(
    context: RequestContext, procedure: Procedure, language: str
) -> ProcedureVersion | None:
    return context.session.scalar(
        select(ProcedureVersion).filter_by(procedure_id=procedure.id, language=language)
    )


def _require_version_capacity(context: RequestContext, procedure: Procedure) -> None:
    count_query = select(func.count()).where(ProcedureVersion.procedure_id == procedure.id)
    if context.session.scalars(count_query).one() >= MAX_VERSION_COUNT:
        message = f"The procedure already has {MAX_VERSION_COUNT} versions."
        raise UnprocessableError("too_many_versions", message, {"maxCount": MAX_VERSION_COUNT})


def _require_body_if_published(procedure: Procedure) -> None:
    if procedure.status == ProcedureStatus.PUBLISHED and not procedure.body_markdown:
        raise UnprocessableError("procedure_empty", "A published procedure needs a bodyMarkdown.")


def _create_language_error(language: str) -> ConflictError:
    message = f"The procedure already has a text in language {language}."
    return ConflictError("procedure_language_taken", message)
