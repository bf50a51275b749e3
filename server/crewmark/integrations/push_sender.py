from typing import Protocol

from pydantic import HttpUrl

from crewmark.database import Database


class PushError(Exception):
    """The send failed, and a retry may succeed."""


class PushSender(Protocol):
    async def send(self, user_id: str, title: str, body: str, data: dict[str, str]) -> bool:
        """Return False if the user has no reachable device. Raise PushError on a failure."""


class GorushPushSender:
    def __init__(self, gateway_url: HttpUrl, database: Database) -> None:
        raise NotImplementedError

    async def send(self, user_id: str, title: str, body: str, data: dict[str, str]) -> bool:
        raise NotImplementedError
