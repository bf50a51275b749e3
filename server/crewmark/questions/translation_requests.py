"""Requests for a procedure in an asker's language, from the answer to the published version."""

from sqlalchemy import delete, func, select

from crewmark.context import CurrentMember, RequestContext, TransactionContext
from crewmark.handbook.models import Procedure, ProcedureStatus, ProcedureVersion
from crewmark.members.access import require_manager
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members
from crewmark.pagination import Page
from crewmark.questions.escalation import choose_manager_id
from crewmark.questions.models import TranslationRequest
from crewmark.questions.schemas import TranslationRequestResponse
from crewmark.translations.languages import describe_language


def request_translation(
    context: TransactionContext, procedure: Procedure, language: str, asker: CurrentMember
) -> None:
    """Add `asker` to the request. Only the first asker's question notifies a manager."""
    asker_ids = context.session.scalars(
        select(TranslationRequest.asker_id).filter_by(procedure_id=procedure.id, language=language)
    ).all()
    if asker.id in asker_ids:
        return
    context.insert(
        TranslationRequest(
            procedure_id=procedure.id,
            language=language,
            asker_id=asker.id,
            location_id=procedure.location_id,
            created_at=context.now,
        )
    )
    if not asker_ids:
        content = NotificationContent(
            kind=NotificationKind.TRANSLATION_REQUESTED,
            location_id=procedure.location_id,
            actor_name=asker.display_name,
            subject=procedure.title,
            body=describe_language(language).name,
            target_id=procedure.id,
        )
        notify_members(context, [choose_manager_id(context, asker.location_id, asker.id)], content)


def resolve_translation_requests(context: TransactionContext, procedure: Procedure) -> None:
    """Notify whoever waits for a language that `procedure` is now published in."""
    if procedure.status != ProcedureStatus.PUBLISHED:
        return
    context.session.flush()
    versions = context.session.execute(
        select(ProcedureVersion.language, ProcedureVersion.title).filter_by(
            procedure_id=procedure.id, source_revision=procedure.revision
        )
    )
    for language, title in [(procedure.language, procedure.title), *versions]:
        content = NotificationContent(
            kind=NotificationKind.TRANSLATION_PUBLISHED,
            location_id=procedure.location_id,
            subject=title,
            target_id=procedure.id,
        )
        notify_members(context, _delete_request(context, procedure.id, language), content)


def list_translation_requests(
    context: RequestContext, location_id: str
) -> Page[TranslationRequestResponse]:
    require_manager(context, location_id)
    created_at = func.min(TranslationRequest.created_at)
    rows = context.session.execute(
        select(Procedure.id, Procedure.title, TranslationRequest.language, func.count(), created_at)
        .join_from(TranslationRequest, Procedure)
        .where(
            TranslationRequest.location_id == location_id,
            Procedure.status == ProcedureStatus.PUBLISHED,
        )
        .group_by(Procedure.id, Procedure.title, TranslationRequest.language)
        .order_by(created_at.desc(), Procedure.id, TranslationRequest.language)
    )
    return Page(
        items=[
            TranslationRequestResponse(
                procedure_id=procedure_id,
                title=title,
                language=language,
                language_name=describe_language(language).name,
                asker_count=asker_count,
                created_at=first_created_at,
            )
            for procedure_id, title, language, asker_count, first_created_at in rows
        ]
    )


def _delete_request(context: TransactionContext, procedure_id: str, language: str) -> list[str]:
    """Return the membership ids of the request's askers."""
    statement = delete(TranslationRequest).filter_by(procedure_id=procedure_id, language=language)
    return list(context.session.scalars(statement.returning(TranslationRequest.asker_id)))
