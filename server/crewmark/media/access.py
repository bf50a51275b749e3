"""A file is served to its uploader and to members who may see a record that uses it."""

from sqlalchemy import select

from crewmark.comments.handover import list_handover_targets
from crewmark.comments.models import Comment
from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import NotFoundError
from crewmark.media.attachments import find_media
from crewmark.media.models import Media, MediaAttachment, RecordType
from crewmark.tasks.models import TaskInstance
from crewmark.tasks.visibility import can_see_task


def require_visible_media(context: RequestContext, path: str) -> Media:
    media = find_media(context, path)
    member = context.user.members_by_location_id.get(media.location_id or "") if media else None
    if not media or not member or not can_see_media(context, member, media):
        raise NotFoundError("Media")
    return media


def can_see_media(context: RequestContext, member: CurrentMember, media: Media) -> bool:
    if media.uploader_id == member.id:
        return True
    if member.is_manager:
        is_attached = media.expires_at is None
        return is_attached
    is_attached_to_comment = (MediaAttachment.record_type == RecordType.COMMENT) & (
        MediaAttachment.record_id == Comment.id
    )
    rows = context.session.execute(
        select(TaskInstance, Comment.pin_to_next_instance)
        .join_from(MediaAttachment, TaskInstance)
        .outerjoin(Comment, is_attached_to_comment)
        .where(MediaAttachment.path == media.path)
    ).all()
    tasks = [task for task, _ in rows]
    for task, is_pinned in rows:
        if is_pinned:
            tasks += list_handover_targets(context, task)
    return any(can_see_task(context, member, task) for task in tasks)
