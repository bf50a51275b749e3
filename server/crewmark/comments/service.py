"""Creates, edits and deletes comments, and reacts to them."""

from collections.abc import Sequence

from sqlalchemy import bindparam, update

from crewmark.comments.models import Comment, CommentThread, ReactionKind
from crewmark.comments.participation import record_commenter
from crewmark.comments.recipients import build_deliveries, notify_added_mentions
from crewmark.comments.responses import build_comment_response
from crewmark.comments.schemas import CommentCreate, CommentResponse, CommentUpdate
from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ConflictError, ForbiddenError, NotFoundError, UnprocessableError
from crewmark.idempotency import IdConflictError, find_replayed_record
from crewmark.media.attachments import attach_media, detach_media
from crewmark.media.models import MediaKind, RecordType
from crewmark.members.roster import RosterEntry, list_roster
from crewmark.notifications.models import COMMENT_KINDS
from crewmark.notifications.outbox import (
    create_notifications,
    delete_notifications,
    update_notification_bodies,
)
from crewmark.tasks.models import TaskInstance
from crewmark.tasks.proof import get_work_time
from crewmark.tasks.visibility import list_task_viewers, require_task

COUNT_UPDATE = (
    update(CommentThread)
    .where(CommentThread.task_id == bindparam("id"))
    .values(comment_count=CommentThread.comment_count + bindparam("change"))
)


def create_comment(context: RequestContext, task_id: str, body: CommentCreate) -> CommentResponse:
    task, member = require_task(context, task_id)
    if replayed := find_replayed_record(context, Comment, body.id):
        if replayed.task_id != task.id:
            raise IdConflictError(body.id)
        return build_comment_response(context, replayed)
    if body.reply_to_id:
        original = context.session.get(Comment, body.reply_to_id)
        if not original or original.task_id != task.id:
            message = f"replyToId {body.reply_to_id} is not a comment on this task."
            raise UnprocessableError("reply_target_not_found", message)

    roster = list_roster(context, task.location_id)
    sequence = task.advance_revision()
    comment = Comment(
        **context.creation_fields,
        id=body.id,
        task_id=task.id,
        author_id=member.id,
        sequence=sequence,
        revision=sequence,
        reply_to_id=body.reply_to_id,
        photo_paths=list(dict.fromkeys(body.photo_paths or [])),
        occurred_at=get_work_time(context, member, task, body.occurred_at),
    )
    apply_content(comment, body, list_task_viewers(task, roster))
    context.insert(comment)
    for path in comment.photo_paths:
        attach_media(
            context, member, path, MediaKind.PHOTO, RecordType.COMMENT, comment.id, task.id
        )
    change_comment_count(context, task.id, 1)
    record_commenter(context, task.id, member.id)
    create_notifications(context, build_deliveries(context, task, roster, member, comment))
    return build_comment_response(context, comment)


def update_comment(
    context: RequestContext, comment_id: str, body: CommentUpdate
) -> CommentResponse:
    comment, task, member = require_comment(context, comment_id)
    if comment.author_id != member.id:
        raise ForbiddenError("Only the author can edit a comment.")
    refuse_deleted_comment(comment)
    comment.revision = task.advance_revision()
    is_text_changed = body.text != comment.text
    roster = list_roster(context, task.location_id)
    apply_content(comment, body, list_task_viewers(task, roster))
    if is_text_changed:
        comment.edited_at = context.now
        update_notification_bodies(context, COMMENT_KINDS, comment.id, comment.text)
        notify_added_mentions(context, task, roster, member, comment)
    return build_comment_response(context, comment)


def delete_comment(context: RequestContext, comment_id: str) -> None:
    comment, task, member = require_comment(context, comment_id)
    if comment.author_id != member.id and not member.is_manager:
        raise ForbiddenError("Only the author or a manager can delete a comment.")
    if comment.deleted_at:
        return
    comment.revision = task.advance_revision()
    comment.deleted_at = context.now
    comment.text = ""
    comment.mentioned_membership_ids = comment.mentioned_role_tags = comment.photo_paths = []
    comment.mentions_managers = comment.pin_to_next_instance = False
    comment.reactions = {}
    comment.reply_to_id = comment.edited_at = None
    change_comment_count(context, task.id, -1)
    detach_media(context, RecordType.COMMENT, comment.id)
    delete_notifications(context, COMMENT_KINDS, comment.id)


def set_reaction(
    context: RequestContext, comment_id: str, kind: ReactionKind, is_selected: bool
) -> CommentResponse:
    comment, task, member = require_comment(context, comment_id)
    refuse_deleted_comment(comment)
    member_ids = comment.reactions.get(kind, [])
    if (member.id in member_ids) != is_selected:
        other_ids = [id_ for id_ in member_ids if id_ != member.id]
        reactions = {
            **comment.reactions,
            kind: [*other_ids, member.id] if is_selected else other_ids,
        }
        comment.reactions = {key: ids for key, ids in reactions.items() if ids}
        comment.revision = task.advance_revision()
    return build_comment_response(context, comment)


def require_comment(
    context: RequestContext, comment_id: str
) -> tuple[Comment, TaskInstance, CurrentMember]:
    comment = context.session.get(Comment, comment_id)
    if not comment:
        # The same refusal as for a task that the caller may not see.
        raise NotFoundError("Task")
    return comment, *require_task(context, comment.task_id)


def refuse_deleted_comment(comment: Comment) -> None:
    if comment.deleted_at:
        raise ConflictError("comment_deleted", f"Comment {comment.id} has been deleted.")


def apply_content(comment: Comment, body: CommentUpdate, viewers: Sequence[RosterEntry]) -> None:
    """Mentions of non-viewers are dropped: the team can change while a phone is offline."""
    comment.text = body.text
    if body.mentioned_membership_ids is not None:
        mentioned_ids = set(body.mentioned_membership_ids)
        comment.mentioned_membership_ids = [item.id for item in viewers if item.id in mentioned_ids]
    if body.mentioned_role_tags is not None:
        comment.mentioned_role_tags = list(dict.fromkeys(body.mentioned_role_tags))
    if body.mentions_managers is not None:
        comment.mentions_managers = body.mentions_managers
    if body.pin_to_next_instance is not None:
        comment.pin_to_next_instance = body.pin_to_next_instance


def change_comment_count(context: RequestContext, task_id: str, change: int) -> None:
    if context.execute(COUNT_UPDATE, {"id": task_id, "change": change}).rowcount == 0:
        context.insert(CommentThread(task_id=task_id, comment_count=change))
