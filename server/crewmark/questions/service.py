"""Reads questions, and moves them from the asker to a manager and back."""

from sqlalchemy import select

from crewmark.context import RequestContext
from crewmark.errors import ConflictError, ForbiddenError
from crewmark.members.access import require_manager, require_member
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members
from crewmark.pagination import Page, fetch_newest_page
from crewmark.questions.access import build_question_filter, require_question
from crewmark.questions.counts import count_open_questions
from crewmark.questions.escalation import send_to_manager
from crewmark.questions.models import Question, QuestionStatus
from crewmark.questions.responses import build_question_responses
from crewmark.questions.schemas import (
    InboxCountResponse,
    QuestionListQuery,
    QuestionReplyCreate,
    QuestionResponse,
)
from crewmark.questions.translation_requests import list_translation_requests


def get_question(context: RequestContext, question_id: str) -> QuestionResponse:
    question, member = require_question(context, question_id)
    return build_question_responses(context, member, [question])[0]


def list_questions(context: RequestContext, query: QuestionListQuery) -> Page[QuestionResponse]:
    member = require_member(context, query.location_id)
    statement = select(Question).where(build_question_filter(member))
    if query.own_only:
        statement = statement.filter_by(asker_id=member.id)
    if query.status:
        statement = statement.filter_by(location_id=member.location_id, status=query.status)
    questions, cursor = fetch_newest_page(context.session, statement, Question.created_at, query)
    return Page(items=build_question_responses(context, member, questions), next_cursor=cursor)


def count_inbox(context: RequestContext, location_id: str) -> InboxCountResponse:
    require_manager(context, location_id)
    return InboxCountResponse(
        question_count=count_open_questions(context, [location_id]).get(location_id, 0),
        translation_request_count=len(list_translation_requests(context, location_id).items),
    )


def escalate_question(context: RequestContext, question_id: str) -> QuestionResponse:
    question, member = require_question(context, question_id)
    if question.asker_id != member.id:
        raise ForbiddenError("Only the asker may escalate a question.")
    if question.status == QuestionStatus.ANSWERED:
        send_to_manager(context, question)
    return get_question(context, question_id)


def reply_to_question(
    context: RequestContext, question_id: str, body: QuestionReplyCreate
) -> QuestionResponse:
    question, _ = require_question(context, question_id)
    manager = require_manager(context, question.location_id)
    if (question.replied_by, question.reply) == (manager.id, body.text):
        return get_question(context, question_id)
    if question.status != QuestionStatus.ESCALATED:
        raise ConflictError("question_not_open", f"The question's status is {question.status}.")
    question.status = QuestionStatus.RESOLVED
    question.reply, question.replied_by, question.replied_at = body.text, manager.id, context.now
    content = NotificationContent(
        kind=NotificationKind.QUESTION_REPLIED,
        location_id=question.location_id,
        actor_name=manager.display_name,
        body=body.text,
        target_id=question.id,
    )
    notify_members(context, {question.asker_id} - {manager.id}, content)
    return get_question(context, question_id)
