"""Comment counts as columns for a query that selects from TaskInstance."""

from sqlalchemy import bindparam, func, select

from crewmark.comments.models import Comment, CommentThread, ThreadParticipant
from crewmark.tasks.models import TaskInstance

COMMENT_COUNT = func.coalesce(
    select(CommentThread.comment_count)
    .where(CommentThread.task_id == TaskInstance.id)
    .correlate(TaskInstance)
    .scalar_subquery(),
    0,
).label("comment_count")

# Which of the comments after a read marker are unread.
IS_COUNTED_AS_UNREAD = (Comment.author_id != bindparam("reader_id")) & Comment.deleted_at.is_(None)

READ_SEQUENCE = (
    select(ThreadParticipant.read_sequence)
    .where(
        ThreadParticipant.task_id == TaskInstance.id,
        ThreadParticipant.membership_id == bindparam("reader_id"),
    )
    .correlate(TaskInstance)
    .scalar_subquery()
)

# Execute with the caller's membership id as the `reader_id` parameter.
UNREAD_COMMENT_COUNT = (
    select(func.count())
    .where(
        Comment.task_id == TaskInstance.id,
        Comment.sequence > func.coalesce(READ_SEQUENCE, 0),
        IS_COUNTED_AS_UNREAD,
    )
    .correlate(TaskInstance)
    .scalar_subquery()
    .label("unread_comment_count")
)
