"""Builds question responses with two queries, however many questions there are."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy import and_, bindparam, select

from crewmark.context import CurrentMember, TransactionContext
from crewmark.handbook.models import Procedure, ProcedureStatus, ProcedureVersion
from crewmark.members.names import get_display_names
from crewmark.questions.models import Question, QuestionStatus
from crewmark.questions.schemas import (
    QuestionResponse,
    Quotation,
    QuotationState,
    RelatedProcedure,
)

_PUBLISHED_PROCEDURE_QUERY = (
    select(
        Procedure.id,
        Procedure.revision,
        Procedure.title,
        ProcedureVersion.language,
        ProcedureVersion.title,
    )
    .outerjoin(
        ProcedureVersion,
        and_(
            ProcedureVersion.procedure_id == Procedure.id,
            ProcedureVersion.source_revision == Procedure.revision,
        ),
    )
    .where(
        Procedure.id.in_(bindparam("ids", expanding=True)),
        Procedure.status == ProcedureStatus.PUBLISHED,
    )
)


@dataclass(frozen=True)
class _PublishedProcedure:
    revision: int
    title: str
    titles_by_language: dict[str | None, str] = field(default_factory=dict)


def build_question_responses(
    context: TransactionContext, viewer: CurrentMember, questions: Sequence[Question]
) -> list[QuestionResponse]:
    member_ids = {
        member_id
        for question in questions
        for member_id in (question.asker_id, question.assigned_manager_id, question.replied_by)
    }
    names = get_display_names(context, member_ids)
    procedure_ids = {id_ for question in questions for id_ in _list_procedure_ids(question)}
    procedures: dict[str, _PublishedProcedure] = {}
    rows = context.session.execute(_PUBLISHED_PROCEDURE_QUERY, {"ids": list(procedure_ids)})
    for procedure_id, revision, title, version_language, version_title in rows:
        procedure = procedures.setdefault(procedure_id, _PublishedProcedure(revision, title))
        procedure.titles_by_language[version_language] = version_title
    return [_build_response(question, viewer, names, procedures) for question in questions]


def _list_procedure_ids(question: Question) -> list[str]:
    quoted_ids = [question.quotation["procedure_id"]] if question.quotation else []
    return [*quoted_ids, *question.related_procedure_ids]


def _get_quotation_state(
    quotation: Quotation, procedures: dict[str, _PublishedProcedure]
) -> QuotationState:
    procedure = procedures.get(quotation.procedure_id)
    if not procedure:
        return QuotationState.WITHDRAWN
    is_current = procedure.revision == quotation.procedure_revision
    return QuotationState.CURRENT if is_current else QuotationState.CHANGED


def _build_response(
    question: Question,
    viewer: CurrentMember,
    names: dict[str, str],
    procedures: dict[str, _PublishedProcedure],
) -> QuestionResponse:
    stored_quotation = Quotation.model_validate(question.quotation) if question.quotation else None
    state = _get_quotation_state(stored_quotation, procedures) if stored_quotation else None
    is_answered = question.status == QuestionStatus.ANSWERED
    quotation = stored_quotation if is_answered and state != QuotationState.WITHDRAWN else None
    # After "Send to manager", the procedure that did not help is the first related one.
    related_ids = [] if is_answered else _list_procedure_ids(question)
    return QuestionResponse(
        id=question.id,
        location_id=question.location_id,
        asker_id=question.asker_id,
        asker_name=names[question.asker_id],
        text=question.text,
        language=question.language,
        status=question.status,
        created_at=question.created_at,
        answer="".join(block.markdown for block in quotation.blocks).strip() if quotation else None,
        cited_procedure_ids=[quotation.procedure_id] if quotation else [],
        quotation=quotation,
        quotation_state=state,
        related_procedures=[
            RelatedProcedure(
                id=id_, title=procedure.titles_by_language.get(question.language, procedure.title)
            )
            for id_ in related_ids
            if (procedure := procedures.get(id_))
        ],
        assigned_manager_id=question.assigned_manager_id,
        assigned_manager_name=names.get(question.assigned_manager_id or ""),
        reply=question.reply,
        replied_by_name=names.get(question.replied_by or ""),
        replied_at=question.replied_at,
        saved_procedure_id=question.saved_procedure_id if viewer.is_manager else None,
    )
