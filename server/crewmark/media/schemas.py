from enum import StrEnum
from typing import Annotated

from pydantic import Field

from crewmark.schemas import ApiModel, Text

MediaPath = Annotated[Text, Field(min_length=1, max_length=100)]


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class MediaResponse(ApiModel):
    path: str
