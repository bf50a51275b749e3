from pathlib import PurePath
from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from crewmark.errors import NotFoundError
from crewmark.media.access import require_visible_media
from crewmark.media.models import MediaKind
from crewmark.media.schemas import MediaPath, MediaResponse, PhotoSize
from crewmark.media.storage import get_file_path
from crewmark.media.uploads import store_upload
from crewmark.schemas import Id
from crewmark.transactions import UserRunner

# A phone's player needs the type. Any other file is served as opaque bytes.
CONTENT_TYPES = {
    (MediaKind.PHOTO, ".jpg"): "image/jpeg",
    (MediaKind.RECORDING, ".m4a"): "audio/mp4",
    (MediaKind.RECORDING, ".mp3"): "audio/mpeg",
    (MediaKind.RECORDING, ".wav"): "audio/wav",
}
FILE_HEADERS = {
    "Cache-Control": "private, max-age=86400",
    "Content-Security-Policy": "sandbox",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"])


@router.post("/media", status_code=201)
async def upload_media(
    location_id: Annotated[Id, Form(alias="locationId")],
    file: UploadFile,
    runner: UserRunner,
    kind: Annotated[MediaKind, Form()] = MediaKind.PHOTO,
) -> MediaResponse:
    return MediaResponse(path=await store_upload(runner, location_id, kind, file))


@router.get("/media/{path}", response_class=FileResponse)
async def download_media(
    path: MediaPath, runner: UserRunner, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    media = await runner.read(require_visible_media, path)
    file_path = get_file_path(runner.runtime.settings.media_directory, media.path, size)
    if not await aiofiles.os.path.isfile(file_path):
        raise NotFoundError("Media")
    suffix = PurePath(media.path).suffix
    return FileResponse(
        file_path,
        headers=FILE_HEADERS,
        media_type=CONTENT_TYPES.get((media.kind, suffix), "application/octet-stream"),
        filename=media.path,
        content_disposition_type="inline" if media.kind == MediaKind.PHOTO else "attachment",
    )
