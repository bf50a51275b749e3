"""Loads the text of a record to translate, under the same rules as reading that record."""

from collections.abc import Callable
from dataclasses import dataclass, field

from crewmark.comments.models import Comment
from crewmark.context import RequestContext
from crewmark.errors import NotFoundError
from crewmark.handbook.access import require_procedure
from crewmark.questions.access import require_question
from crewmark.tasks.visibility import require_task
from crewmark.translations.languages import find_offering_location
from crewmark.translations.schemas import RecordTranslationCreate, TranslatableKind


@dataclass(frozen=True)
class SourceRecord:
    location_id: str
    text: str
    title: str | None = None
    item_texts: dict[str, str] = field(default_factory=dict)
    language: str | None = None


def load_source_record(context: RequestContext, body: RecordTranslationCreate) -> SourceRecord:
    record = _LOADERS[body.kind](context, body.record_id)
    find_offering_location(context, [record.location_id], body.language)
    return record


def _load_comment(context: RequestContext, comment_id: str) -> SourceRecord:
    comment = context.session.get(Comment, comment_id)
    if not comment or comment.deleted_at:
        raise NotFoundError("Comment")
    task, _ = require_task(context, comment.task_id)
    return SourceRecord(task.location_id, comment.text)


def _load_task(context: RequestContext, task_id: str) -> SourceRecord:
    task, _ = require_task(context, task_id)
    item_texts = {item.id: item.text for item in task.checklist_items}
    return SourceRecord(task.location_id, task.description, task.title, item_texts)


def _load_procedure(context: RequestContext, procedure_id: str) -> SourceRecord:
    procedure, _ = require_procedure(context, procedure_id)
    return SourceRecord(
        procedure.location_id, procedure.body_markdown, procedure.title, language=procedure.language
    )


def _load_question(context: RequestContext, question_id: str) -> SourceRecord:
    question, _ = require_question(context, question_id)
    return SourceRecord(question.location_id, question.text, language=question.language)


def _load_reply(context: RequestContext, question_id: str) -> SourceRecord:
    question, _ = require_question(context, question_id)
    if not question.reply:
        raise NotFoundError("Reply")
    return SourceRecord(question.location_id, question.reply)


_LOADERS: dict[TranslatableKind, Callable[[RequestContext, str], SourceRecord]] = {
    TranslatableKind.COMMENT: _load_comment,
    TranslatableKind.TASK: _load_task,
    TranslatableKind.PROCEDURE: _load_procedure,
    TranslatableKind.QUESTION: _load_question,
    TranslatableKind.REPLY: _load_reply,
}
