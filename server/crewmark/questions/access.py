"""Who sees a question: its asker and, once it is escalated, the location's managers."""

from sqlalchemy import ColumnElement, and_, or_

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import NotFoundError
from crewmark.questions.models import Question, QuestionStatus


def build_question_filter(member: CurrentMember) -> ColumnElement[bool]:
    is_own = Question.asker_id == member.id
    if not member.is_manager:
        return is_own
    is_in_inbox = and_(
        Question.location_id == member.location_id,
        Question.status.in_([QuestionStatus.ESCALATED, QuestionStatus.RESOLVED]),
    )
    return or_(is_own, is_in_inbox)


def require_question(context: RequestContext, question_id: str) -> tuple[Question, CurrentMember]:
    """Return a question that the caller may see, and the caller's membership at its location."""
    question = context.session.get(Question, question_id)
    member = context.user.members_by_location_id.get(question.location_id) if question else None
    if question and member:
        is_in_inbox = member.is_manager and question.status != QuestionStatus.ANSWERED
        if is_in_inbox or question.asker_id == member.id:
            return question, member
    raise NotFoundError("Question")
