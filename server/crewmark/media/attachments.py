"""Lets other domains use an uploaded file in a record."""

from sqlalchemy import delete, exists, update

from crewmark.context import CurrentMember, TransactionContext
from crewmark.errors import UnprocessableError
from crewmark.media.models import Media, MediaAttachment, MediaKind, RecordType


def find_media(context: TransactionContext, path: str) -> Media | None:
    """An expired file is gone for callers, even before the clean-up job deletes it."""
    media = context.session.get(Media, path)
    if media and media.expires_at and media.expires_at <= context.now:
        return None
    return media


def require_own_media(
    context: TransactionContext, member: CurrentMember, path: str, kind: MediaKind
) -> Media:
    media = find_media(context, path)
    if not media or media.uploader_id != member.id or media.kind != kind:
        message = f"path {path} is not a {kind} that the caller uploaded to this location."
        raise UnprocessableError("media_not_found", message)
    return media


def attach_media(
    context: TransactionContext,
    member: CurrentMember,
    path: str,
    kind: MediaKind,
    record_type: RecordType,
    record_id: str,
    task_id: str | None = None,
) -> Media:
    """Keep the file, and serve it to the viewers of `task_id`, or else to managers only."""
    media = require_own_media(context, member, path, kind)
    media.expires_at = None
    context.session.merge(
        MediaAttachment(path=path, record_type=record_type, record_id=record_id, task_id=task_id)
    )
    return media


def detach_media(context: TransactionContext, record_type: RecordType, record_id: str) -> None:
    """Stop serving the record's files and have them deleted, unless another record uses them."""
    paths = context.session.scalars(
        delete(MediaAttachment)
        .filter_by(record_type=record_type, record_id=record_id)
        .returning(MediaAttachment.path)
    ).all()
    context.session.execute(
        update(Media)
        .where(Media.path.in_(paths), ~exists().where(MediaAttachment.path == Media.path))
        .values(expires_at=context.now)
    )
