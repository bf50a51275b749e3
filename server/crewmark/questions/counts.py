from collections.abc import Collection

from sqlalchemy import func, select

from crewmark.context import TransactionContext
from crewmark.questions.models import Question, QuestionStatus


def count_open_questions(
    context: TransactionContext, location_ids: Collection[str]
) -> dict[str, int]:
    """Return how many questions await a reply at each location that has any."""
    rows = context.session.execute(
        select(Question.location_id, func.count())
        .where(Question.location_id.in_(location_ids), Question.status == QuestionStatus.ESCALATED)
        .group_by(Question.location_id)
    )
    return dict(rows.all())
