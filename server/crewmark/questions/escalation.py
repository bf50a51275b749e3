from sqlalchemy import select

from crewmark.context import TransactionContext
from crewmark.members.models import Membership, Role
from crewmark.members.roster import list_managers
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import NotificationKind
from crewmark.notifications.outbox import notify_members
from crewmark.questions.models import Question, QuestionStatus
from crewmark.shifts.presence import get_on_shift_member_ids


def choose_manager_id(context: TransactionContext, location_id: str, asker_id: str) -> str:
    """Return the manager on shift, else the first manager, else the owner.

    The asker comes last.
    """
    on_shift_ids = get_on_shift_member_ids(context, location_id)
    # The roster is in the order of joining, and `min` returns the first of equal entries.
    return min(
        list_managers(context, location_id),
        key=lambda entry: (
            entry.id == asker_id,
            entry.role == Role.OWNER,
            entry.id not in on_shift_ids,
        ),
    ).id


def send_to_manager(context: TransactionContext, question: Question) -> None:
    question.status = QuestionStatus.ESCALATED
    question.assigned_manager_id = choose_manager_id(
        context, question.location_id, question.asker_id
    )
    notify_members(
        context,
        [question.assigned_manager_id],
        NotificationContent(
            kind=NotificationKind.QUESTION_ESCALATED,
            location_id=question.location_id,
            actor_name=context.session.get_one(Membership, question.asker_id).display_name,
            body=question.text,
            target_id=question.id,
        ),
    )


def reassign_open_questions(context: TransactionContext, former_manager_id: str) -> None:
    statement = select(Question).filter_by(
        assigned_manager_id=former_manager_id, status=QuestionStatus.ESCALATED
    )
    for question in context.session.scalars(statement).all():
        send_to_manager(context, question)
