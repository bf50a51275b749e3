"""Reads a thread: a page of it, or what changed since a revision."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select

from crewmark.comments.handover import IS_HANDED_OVER, get_handover_parameters
from crewmark.comments.models import Comment, CommentThread, ThreadParticipant
from crewmark.comments.responses import CommentRow, build_comment_responses
from crewmark.comments.schemas import (
    CommentPageQuery,
    CommentResponse,
    ThreadChanges,
    ThreadPage,
    ThreadReader,
    TimelineEvent,
)
from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ConflictError
from crewmark.members.models import Membership
from crewmark.tasks.models import TaskEvent, TaskInstance
from crewmark.tasks.visibility import require_task

# A revision changes one comment or adds one event, so this bounds the size of a response.
MAX_REVISION_GAP = 500
MAX_EVENT_COUNT = MAX_REVISION_GAP
MAX_PINNED_COUNT = 20

COMMENT_COLUMNS = select(Comment.__table__)
OF_TASK = Comment.task_id == bindparam("task_id")

PAGE_QUERY = (
    COMMENT_COLUMNS.where(OF_TASK, Comment.sequence < bindparam("before"))
    .order_by(Comment.sequence.desc())
    .limit(bindparam("limit"))
)
CHANGES_QUERY = COMMENT_COLUMNS.where(OF_TASK, Comment.revision > bindparam("since"))
PINNED_QUERY = (
    COMMENT_COLUMNS.where(IS_HANDED_OVER)
    .order_by(Comment.created_at.desc(), Comment.sequence.desc())
    .limit(MAX_PINNED_COUNT)
)
EVENT_QUERY = (
    select(
        TaskEvent.__table__,
        TaskEvent.revision.label("sequence"),
        Membership.display_name.label("actor_name"),
    )
    .outerjoin_from(TaskEvent, Membership)
    .where(
        TaskEvent.task_id == bindparam("task_id"),
        TaskEvent.revision > bindparam("after"),
        TaskEvent.revision < bindparam("before"),
    )
    .order_by(TaskEvent.revision.desc())
    .limit(MAX_EVENT_COUNT)
)
COUNT_QUERY = select(CommentThread.comment_count).where(
    CommentThread.task_id == bindparam("task_id")
)
PARTICIPANT_QUERY = (
    select(
        Membership.id,
        Membership.display_name.label("name"),
        ThreadParticipant.read_sequence,
        ThreadParticipant.is_muted,
    )
    .join_from(ThreadParticipant, Membership)
    .where(ThreadParticipant.task_id == bindparam("task_id"))
    .order_by(Membership.created_at, Membership.id)
)


def get_thread_page(context: RequestContext, task_id: str, query: CommentPageQuery) -> ThreadPage:
    task, member = require_task(context, task_id)
    before = int(query.cursor) if query.cursor else task.revision + 1
    rows = context.fetch_dicts(
        PAGE_QUERY, {"task_id": task.id, "before": before, "limit": query.limit + 1}
    )
    comments = rows[: query.limit][::-1]
    after = comments[0]["sequence"] if len(rows) > query.limit else 0
    events = list_events(context, task.id, after, before)
    changes = build_changes(context, task, member, comments, events)
    return ThreadPage(**dict(changes), next_cursor=str(after) if after else None)


def get_thread_changes(context: RequestContext, task_id: str, since: int) -> ThreadChanges:
    task, member = require_task(context, task_id)
    if since == task.revision:
        return build_changes(context, task, member, [], [])
    if not 0 < task.revision - since <= MAX_REVISION_GAP:
        message = f"since {since} is not within {MAX_REVISION_GAP} of revision {task.revision}."
        raise ConflictError("revision_expired", message)
    rows = context.fetch_dicts(CHANGES_QUERY, {"task_id": task.id, "since": since})
    # Sorted here: ORDER BY would make SQLite prefer the sequence index and read the whole thread.
    comments = sorted(rows, key=lambda row: row["sequence"])
    events = list_events(context, task.id, since, task.revision + 1)
    return build_changes(context, task, member, comments, events)


def list_events(
    context: RequestContext, task_id: str, after: int, before: int
) -> list[TimelineEvent]:
    parameters = {"task_id": task_id, "after": after, "before": before}
    rows = context.fetch_dicts(EVENT_QUERY, parameters)
    return [TimelineEvent.model_validate(row) for row in reversed(rows)]


def build_changes(
    context: RequestContext,
    task: TaskInstance,
    member: CurrentMember,
    comments: Sequence[CommentRow],
    events: list[TimelineEvent],
) -> ThreadChanges:
    participants = context.execute(PARTICIPANT_QUERY, {"task_id": task.id}).all()
    return ThreadChanges(
        items=build_comment_responses(context, comments),
        events=events,
        revision=task.revision,
        comment_count=context.execute(COUNT_QUERY, {"task_id": task.id}).scalar() or 0,
        readers=[ThreadReader.model_validate(row) for row in participants if row.read_sequence],
        pinned=list_pinned_comments(context, task) if task.is_recurring else [],
        muted=any(row.is_muted for row in participants if row.id == member.id),
    )


def list_pinned_comments(context: RequestContext, task: TaskInstance) -> list[CommentResponse]:
    rows = context.fetch_dicts(PINNED_QUERY, get_handover_parameters(task))
    comments = build_comment_responses(context, rows[::-1])
    # The caller may not be able to see the previous instance, which the quote belongs to.
    return [comment.model_copy(update={"reply_to": None}) for comment in comments]
