from typing import Annotated

from fastapi import APIRouter, Query

from crewmark.notifications import service
from crewmark.notifications.schemas import (
    DeviceRegistration,
    NotificationResponse,
    ReadQuery,
    UnreadCountResponse,
)
from crewmark.pagination import Page, PageQuery
from crewmark.schemas import Id
from crewmark.transactions import UserRunner

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], runner: UserRunner
) -> Page[NotificationResponse]:
    return await runner.read(service.list_notifications, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(runner: UserRunner) -> UnreadCountResponse:
    return await runner.read(service.count_unread)


@router.put("/notifications/read", status_code=204)
async def mark_all_notifications_read(
    query: Annotated[ReadQuery, Query()], runner: UserRunner
) -> None:
    await runner.write(service.mark_all_read, query.record_id)


@router.put("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(notification_id: Id, runner: UserRunner) -> None:
    await runner.write(service.mark_read, notification_id)


@router.put("/me/device", status_code=204)
async def register_device(body: DeviceRegistration, runner: UserRunner) -> None:
    await runner.write(service.register_device, body)


@router.delete("/me/device", status_code=204)
async def unregister_device(runner: UserRunner) -> None:
    await runner.write(service.unregister_device)
