"""Reads procedures, as the caller's role may see them."""

from collections import defaultdict

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select
from sqlalchemy.orm import load_only

from crewmark.context import CurrentMember, RequestContext
from crewmark.handbook.access import require_procedure
from crewmark.handbook.languages import list_team_languages
from crewmark.handbook.models import Procedure, ProcedureStatus, ProcedureVersion
from crewmark.handbook.schemas import (
    ProcedureQuery,
    ProcedureResponse,
    ProcedureSummary,
    ProcedureVersionResponse,
    ProcedureVersionSummary,
)
from crewmark.handbook.search import split_search_words
from crewmark.members.access import require_member
from crewmark.members.models import Membership
from crewmark.members.names import get_display_names
from crewmark.pagination import Page, fetch_newest_page
from crewmark.translations.languages import describe_language

_IS_CURRENT = ProcedureVersion.source_revision == Procedure.revision
_SUMMARY_QUERY = select(Procedure).options(
    load_only(
        Procedure.title,
        Procedure.language,
        Procedure.source,
        Procedure.status,
        Procedure.updated_at,
    )
)
_VERSION_SUMMARY_QUERY = (
    select(Procedure.id, ProcedureVersion.language, ProcedureVersion.title, _IS_CURRENT)
    .join_from(ProcedureVersion, Procedure)
    .where(ProcedureVersion.procedure_id.in_(bindparam("procedure_ids")))
    .order_by(ProcedureVersion.language)
)
_VERSION_QUERY = (
    select(ProcedureVersion, Membership.display_name)
    .join(Membership)
    .where(ProcedureVersion.procedure_id == bindparam("procedure_id"))
    .order_by(ProcedureVersion.language)
)


def build_search_filter(words: list[str]) -> ColumnElement[bool]:
    """Match procedures whose original, or one current version, contains all of `words`."""
    original_match, version_match = (
        and_(*(model.search_text.contains(word, autoescape=True) for word in words))
        for model in (Procedure, ProcedureVersion)
    )
    is_own_version = ProcedureVersion.procedure_id == Procedure.id
    return or_(original_match, exists().where(is_own_version, _IS_CURRENT, version_match))


def list_procedures(context: RequestContext, query: ProcedureQuery) -> Page[ProcedureSummary]:
    member = require_member(context, query.location_id)
    statement = _SUMMARY_QUERY.where(Procedure.location_id == query.location_id)
    if not member.is_manager:
        statement = statement.where(Procedure.status == ProcedureStatus.PUBLISHED)
    if words := split_search_words(query.search):
        statement = statement.where(build_search_filter(words))
    procedures, cursor = fetch_newest_page(context.session, statement, Procedure.updated_at, query)

    versions_by_procedure_id = defaultdict(list)
    for procedure_id, language, title, is_current in context.session.execute(
        _VERSION_SUMMARY_QUERY, {"procedure_ids": [procedure.id for procedure in procedures]}
    ):
        if is_current or member.is_manager:
            versions_by_procedure_id[procedure_id].append(
                ProcedureVersionSummary(language=language, title=title, out_of_date=not is_current)
            )
    items = [
        ProcedureSummary(
            id=procedure.id,
            title=procedure.title,
            language=procedure.language,
            source=procedure.source,
            status=procedure.status,
            updated_at=procedure.updated_at,
            versions=versions_by_procedure_id[procedure.id],
        )
        for procedure in procedures
    ]
    return Page(items=items, next_cursor=cursor)


def get_editor_name(context: RequestContext, text: Procedure | ProcedureVersion) -> str:
    return get_display_names(context, [text.updated_by])[text.updated_by]


def get_text_fields(text: Procedure | ProcedureVersion, editor_name: str) -> dict[str, object]:
    """Return the fields of ProcedureTextResponse."""
    return {
        "language": text.language,
        "language_name": describe_language(text.language).name,
        "title": text.title,
        "body_markdown": text.body_markdown,
        "revision": text.revision,
        "updated_at": text.updated_at,
        "updated_by": text.updated_by,
        "updated_by_name": editor_name,
    }


def build_procedure_response(
    context: RequestContext, procedure: Procedure, member: CurrentMember
) -> ProcedureResponse:
    versions = [
        ProcedureVersionResponse(
            **get_text_fields(version, editor_name),
            out_of_date=version.source_revision != procedure.revision,
        )
        for version, editor_name in context.session.execute(
            _VERSION_QUERY, {"procedure_id": procedure.id}
        )
    ]
    response = ProcedureResponse(
        **get_text_fields(procedure, get_editor_name(context, procedure)),
        id=procedure.id,
        location_id=procedure.location_id,
        source=procedure.source,
        status=procedure.status,
        versions=[version for version in versions if member.is_manager or not version.out_of_date],
    )
    if member.is_manager:
        written_languages = {procedure.language, *(version.language for version in versions)}
        response.missing_languages = [
            describe_language(language)
            for language in list_team_languages(context, procedure.location_id)
            if language not in written_languages
        ]
        response.recording_path = procedure.recording_path
        response.transcription_outcome = procedure.transcription_outcome
    return response


def get_procedure(context: RequestContext, procedure_id: str) -> ProcedureResponse:
    return build_procedure_response(context, *require_procedure(context, procedure_id))
