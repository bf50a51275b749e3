from datetime import datetime
from typing import Annotated

from pydantic import Field

from crewmark.notifications.models import DevicePlatform, NotificationKind
from crewmark.schemas import ApiModel, Id, Text


class NotificationResponse(ApiModel):
    id: str
    kind: NotificationKind
    location_id: str
    actor_name: str
    subject: str
    body: str
    task_id: str | None
    target_id: str | None
    created_at: datetime
    read_at: datetime | None


class ReadQuery(ApiModel):
    record_id: Id | None = Field(
        default=None,
        description="Limits the change to one task, shift, unit, question or procedure.",
    )


class UnreadCountResponse(ApiModel):
    unread_count: int = Field(description="Counted up to 100.")


class DeviceRegistration(ApiModel):
    token: Annotated[Text, Field(min_length=1, max_length=1024)]
    platform: DevicePlatform
