from typing import Literal

from crewmark.handbook.imports.models import ImportStatus
from crewmark.media.schemas import MediaPath
from crewmark.schemas import ApiModel, Id, LanguageCode, Title


class ProcedureImportCreate(ApiModel):
    id: Id
    location_id: Id
    source: Literal["document", "voice"]
    # From POST /media, with the kind document or recording.
    path: MediaPath
    language: LanguageCode
    # Defaults to the file's name.
    title: Title | None = None


class ProcedureImportResponse(ApiModel):
    # Once `status` is done, this is also the id of the draft.
    id: str
    status: ImportStatus
    # From 0 to 1. It stays 0 for work that cannot report its progress.
    progress: float
    error_code: str | None
