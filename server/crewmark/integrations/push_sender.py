import json
from typing import Protocol

import httpx
from pydantic import BaseModel, HttpUrl, ValidationError
from sqlalchemy import select

from crewmark.auth.models import AuthSession
from crewmark.database import Database
from crewmark.notifications.models import Device, DevicePlatform

GATEWAY_TIMEOUT_SECONDS = 10
GORUSH_PLATFORMS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}


class PushError(Exception):
    """The send failed, and a retry may succeed."""


class PushSender(Protocol):
    async def send(self, user_id: str, title: str, body: str, data: dict[str, str]) -> bool:
        """Return False if the user has no device. Raise PushError on a failure."""


class GorushResponse(BaseModel):
    # One entry for each token that failed. Gorush reports them only with `core.sync: true`.
    logs: list[object] | None = None


class GorushPushSender:
    """Posts native device tokens to a self-hosted Gorush gateway."""

    def __init__(self, gateway_url: HttpUrl, ios_bundle_id: str, database: Database) -> None:
        self._client = httpx.AsyncClient(base_url=str(gateway_url), timeout=GATEWAY_TIMEOUT_SECONDS)
        self._ios_bundle_id = ios_bundle_id
        self._database = database

    async def send(self, user_id: str, title: str, body: str, data: dict[str, str]) -> bool:
        query = select(Device).join(AuthSession).where(AuthSession.user_id == user_id)
        devices = await self._database.read(lambda session: session.scalars(query).all())
        if not devices:
            return False
        notifications = [self._build_notification(device, title, body, data) for device in devices]
        try:
            response = await self._client.post("api/push", json={"notifications": notifications})
            failures = GorushResponse.model_validate_json(response.raise_for_status().content).logs
        except (httpx.HTTPError, ValidationError) as error:
            raise PushError(f"POST /api/push failed: {type(error).__name__}.") from None
        # After a partial failure, a retry would repeat the push on the devices that received it.
        if len(failures or []) >= len(devices):
            raise PushError("The gateway could deliver to none of the user's devices.")
        return True

    def _build_notification(
        self, device: Device, title: str, body: str, data: dict[str, str]
    ) -> dict[str, object]:
        notification = {
            "tokens": [device.token],
            "platform": GORUSH_PLATFORMS[device.platform],
            "title": title,
            "message": body,
            "priority": "high",
            "sound": "default",
        }
        # expo-notifications reads custom data from `body`, and FCM carries only strings.
        if device.platform == DevicePlatform.ANDROID:
            return {**notification, "data": {"body": json.dumps(data)}}
        # APNs requires the topic. On Android the same field would broadcast to an FCM topic.
        return {**notification, "data": {"body": data}, "topic": self._ios_bundle_id}
