"""Checks and stores an uploaded file."""

import re
from datetime import timedelta
from pathlib import PurePath

from anyio import CapacityLimiter, to_thread
from fastapi import UploadFile

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import TooLargeError, UnprocessableError
from crewmark.media.images import encode_photo
from crewmark.media.models import Media, MediaKind
from crewmark.media.schemas import PhotoSize
from crewmark.media.storage import write_files
from crewmark.members.access import require_manager, require_member
from crewmark.middleware import MEBIBYTE
from crewmark.orm import generate_id
from crewmark.transactions import UserRunner

MAX_FILE_BYTES = {
    MediaKind.PHOTO: 10 * MEBIBYTE,
    MediaKind.RECORDING: 20 * MEBIBYTE,
    MediaKind.DOCUMENT: 20 * MEBIBYTE,
}
MAX_FILE_NAME_LENGTH = 200
# A phone can go offline between an upload and the write that attaches it.
UNATTACHED_RETENTION = timedelta(days=90)

# Pillow releases the GIL. The limit bounds the memory that decoded images take.
image_limiter = CapacityLimiter(2)


def require_uploader(context: RequestContext, location_id: str, kind: MediaKind) -> CurrentMember:
    require_role = require_member if kind == MediaKind.PHOTO else require_manager
    return require_role(context, location_id)


def insert_media(
    context: RequestContext, location_id: str, kind: MediaKind, client_file_name: str = ""
) -> str:
    """Return the path of the new row."""
    file_name = "".join(filter(str.isprintable, client_file_name))[-MAX_FILE_NAME_LENGTH:]
    suffix = ".jpg" if kind == MediaKind.PHOTO else PurePath(file_name).suffix.lower()
    media = Media(
        path=generate_id() + (suffix if re.fullmatch(r"\.[a-z0-9]{1,8}", suffix) else ""),
        kind=kind,
        file_name=file_name,
        location_id=location_id,
        uploader_id=require_uploader(context, location_id, kind).id,
        expires_at=context.now + UNATTACHED_RETENTION,
    )
    context.insert(media)
    return media.path


async def store_upload(
    runner: UserRunner, location_id: str, kind: MediaKind, file: UploadFile
) -> str:
    """Return the path of the stored file."""
    await runner.read(require_uploader, location_id, kind)
    max_bytes = MAX_FILE_BYTES[kind]
    content = await file.read(max_bytes + 1)
    if len(content) > max_bytes:
        details: dict[str, object] = {"maxMegabytes": max_bytes // MEBIBYTE}
        raise TooLargeError("file_too_large", f"file exceeds {max_bytes} bytes.", details)
    if not content:
        raise UnprocessableError("file_empty", "file is empty.")

    if kind == MediaKind.PHOTO:
        photo = await to_thread.run_sync(encode_photo, content, limiter=image_limiter)
        contents = {PhotoSize.FULL: photo.full, PhotoSize.THUMBNAIL: photo.thumbnail}
        path = await runner.write(insert_media, location_id, kind)
    else:
        contents = {PhotoSize.FULL: content}
        path = await runner.write(insert_media, location_id, kind, file.filename or "")
    await write_files(runner.runtime.settings.media_directory, path, contents)
    return path
