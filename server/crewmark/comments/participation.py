"""A member's own state in a thread: the read marker and muting."""

from sqlalchemy import bindparam, select, update

from crewmark.comments.counts import IS_COUNTED_AS_UNREAD
from crewmark.comments.models import Comment, ThreadParticipant
from crewmark.context import RequestContext, TransactionContext
from crewmark.errors import NotFoundError
from crewmark.notifications.outbox import mark_task_notifications_read
from crewmark.tasks.visibility import require_task

COMMENTER_UPDATE = (
    update(ThreadParticipant)
    .where(
        ThreadParticipant.task_id == bindparam("thread_id"),
        ThreadParticipant.membership_id == bindparam("author_id"),
    )
    .values(has_commented=True)
)
UNREAD_QUERY = (
    select(Comment.id)
    .where(
        Comment.task_id == bindparam("task_id"),
        Comment.sequence > bindparam("read_sequence"),
        IS_COUNTED_AS_UNREAD,
    )
    .limit(1)
)


def get_or_create_participant(
    context: TransactionContext, task_id: str, membership_id: str
) -> ThreadParticipant:
    participant = context.session.get(ThreadParticipant, (task_id, membership_id))
    if not participant:
        participant = ThreadParticipant(task_id=task_id, membership_id=membership_id)
        context.insert(participant)
    return participant


def record_commenter(context: TransactionContext, task_id: str, author_id: str) -> None:
    result = context.execute(COMMENTER_UPDATE, {"thread_id": task_id, "author_id": author_id})
    if result.rowcount == 0:
        context.insert(
            ThreadParticipant(task_id=task_id, membership_id=author_id, has_commented=True)
        )


def advance_read_marker(context: RequestContext, task_id: str, comment_id: str) -> None:
    task, member = require_task(context, task_id)
    comment = context.session.get(Comment, comment_id)
    if not comment or comment.task_id != task.id:
        raise NotFoundError("Comment")
    participant = get_or_create_participant(context, task.id, member.id)
    if comment.sequence <= participant.read_sequence:
        return
    participant.read_sequence = comment.sequence
    parameters = {"task_id": task.id, "read_sequence": comment.sequence, "reader_id": member.id}
    if not context.session.scalar(UNREAD_QUERY, parameters):
        mark_task_notifications_read(context, context.user.id, task.id)


def set_thread_muted(context: RequestContext, task_id: str, is_muted: bool) -> None:
    task, member = require_task(context, task_id)
    get_or_create_participant(context, task.id, member.id).is_muted = is_muted
