"""Answers a question: read the handbook, search and translate outside any transaction, store."""

from contextlib import suppress
from dataclasses import replace

from anyio import to_thread

from crewmark.context import RequestContext
from crewmark.errors import UnavailableError
from crewmark.handbook.models import Procedure, ProcedureStatus
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_member
from crewmark.questions.answering import Finding, find_answer, search_handbook
from crewmark.questions.escalation import send_to_manager
from crewmark.questions.handbook_cache import HandbookSnapshot, read_handbook
from crewmark.questions.models import Question, QuestionStatus
from crewmark.questions.schemas import QuestionCreate, QuestionResponse, Quotation, QuotationSource
from crewmark.questions.service import get_question
from crewmark.questions.translation_requests import request_translation
from crewmark.transactions import UserRunner
from crewmark.translations.cache import TranslationJob
from crewmark.translations.languages import BUILT_IN_LANGUAGES
from crewmark.translations.segments import translate_formatted_texts

# Together under the app's 15 s, after which the answer is given untranslated.
QUESTION_TRANSLATION_TIMEOUT_SECONDS = 4
ANSWER_TRANSLATION_TIMEOUT_SECONDS = 8


async def ask_question(runner: UserRunner, body: QuestionCreate) -> QuestionResponse:
    snapshot, locale = await runner.read(_read_handbook_and_locale, body.location_id)
    finding = await to_thread.run_sync(find_answer, snapshot, body.text, locale)
    if runner.runtime.translator:
        with suppress(UnavailableError):
            if not finding.quotation and finding.language not in BUILT_IN_LANGUAGES:
                finding = await _search_in_english(runner, snapshot, body.text, finding.language)
            if finding.quotation and finding.quotation.source == QuotationSource.UNTRANSLATED:
                quotation = await _translate_quotation(
                    runner, body.location_id, finding.quotation, finding.language
                )
                finding = replace(finding, quotation=quotation)
    return await runner.write(store_question, body, finding)


def store_question(
    context: RequestContext, body: QuestionCreate, finding: Finding
) -> QuestionResponse:
    asker = require_member(context, body.location_id)
    if find_replayed_record(context, Question, body.id):
        return get_question(context, body.id)
    question = Question(
        id=body.id,
        location_id=body.location_id,
        asker_id=asker.id,
        text=body.text,
        language=finding.language,
        status=QuestionStatus.ANSWERED,
        related_procedure_ids=finding.related_procedure_ids,
        **context.creation_fields,
    )
    quotation = finding.quotation
    # The procedure may have been unpublished since the search.
    procedure = context.session.get(Procedure, quotation.procedure_id) if quotation else None
    if quotation and procedure and procedure.status == ProcedureStatus.PUBLISHED:
        question.quotation = quotation.model_dump(mode="json")
        if quotation.source == QuotationSource.UNTRANSLATED:
            request_translation(context, procedure, finding.language, asker)
    else:
        send_to_manager(context, question)
    context.insert(question)
    return get_question(context, question.id)


def _read_handbook_and_locale(
    context: RequestContext, location_id: str
) -> tuple[HandbookSnapshot, str]:
    require_member(context, location_id)
    return read_handbook(context, location_id), context.user.locale


async def _search_in_english(
    runner: UserRunner, snapshot: HandbookSnapshot, text: str, language: str
) -> Finding:
    """Search with a translation of `text`, because the glossary lacks its `language`."""
    job = TranslationJob(snapshot.location_id, language, "en", QUESTION_TRANSLATION_TIMEOUT_SECONDS)
    (english_text,) = await translate_formatted_texts(runner, job, [text])
    return await to_thread.run_sync(search_handbook, snapshot, english_text, "en", language)


async def _translate_quotation(
    runner: UserRunner, location_id: str, quotation: Quotation, language: str
) -> Quotation:
    title, *markdowns = await translate_formatted_texts(
        runner,
        TranslationJob(
            location_id, quotation.language, language, ANSWER_TRANSLATION_TIMEOUT_SECONDS
        ),
        [quotation.title, *(block.markdown for block in quotation.blocks)],
    )
    blocks = [
        block.model_copy(update={"markdown": markdown})
        for block, markdown in zip(quotation.blocks, markdowns, strict=True)
    ]
    return quotation.model_copy(
        update={
            "title": title,
            "blocks": blocks,
            "language": language,
            "source": QuotationSource.MACHINE_TRANSLATION,
        }
    )
