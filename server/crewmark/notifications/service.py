"""The caller's Activity and push device."""

from sqlalchemy import ColumnElement, and_, delete, exists, false, func, or_, select, update

from crewmark.context import RequestContext
from crewmark.errors import NotFoundError
from crewmark.notifications.models import Device, Notification, NotificationKind
from crewmark.notifications.schemas import (
    DeviceRegistration,
    NotificationResponse,
    UnreadCountResponse,
)
from crewmark.pagination import Page, PageQuery, fetch_newest_page
from crewmark.shifts.models import Shift
from crewmark.tasks.models import TaskInstance
from crewmark.tasks.visibility import build_task_filter

MAX_UNREAD_COUNT = 100
MANAGER_KINDS = (
    NotificationKind.TEMPERATURE_FAILED,
    NotificationKind.QUESTION_ESCALATED,
    NotificationKind.TRANSLATION_REQUESTED,
)


def build_activity_filter(context: RequestContext) -> ColumnElement[bool]:
    """Hide notifications about anything that the caller can no longer see."""
    members = context.user.members_by_location_id.values()
    managed_location_ids = [member.location_id for member in members if member.is_manager]
    staff_filters = [
        and_(
            Notification.location_id == member.location_id,
            Notification.kind.not_in(MANAGER_KINDS),
            or_(
                Notification.kind != NotificationKind.SHIFT_AUTO_CLOSED,
                exists().where(
                    Shift.id == Notification.target_id, Shift.membership_id == member.id
                ),
            ),
            or_(
                Notification.task_id.is_(None),
                exists().where(
                    TaskInstance.id == Notification.task_id, build_task_filter(context, member)
                ),
            ),
        )
        for member in members
        if not member.is_manager
    ]
    return and_(
        Notification.user_id == context.user.id,
        or_(false(), Notification.location_id.in_(managed_location_ids), *staff_filters),
    )


def list_notifications(context: RequestContext, query: PageQuery) -> Page[NotificationResponse]:
    statement = select(Notification).where(build_activity_filter(context))
    rows, cursor = fetch_newest_page(context.session, statement, Notification.created_at, query)
    items = [NotificationResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=cursor)


def count_unread(context: RequestContext) -> UnreadCountResponse:
    unread = (
        select(Notification.id)
        .where(build_activity_filter(context), Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    count = context.session.execute(select(func.count()).select_from(unread.subquery()))
    return UnreadCountResponse(unread_count=count.scalar_one())


def mark_read(context: RequestContext, notification_id: str) -> None:
    notification = context.session.get(Notification, notification_id)
    if not notification or notification.user_id != context.user.id:
        raise NotFoundError("Notification")
    notification.read_at = notification.read_at or context.now


def mark_all_read(context: RequestContext, record_id: str | None) -> None:
    statement = (
        update(Notification)
        .where(Notification.user_id == context.user.id, Notification.read_at.is_(None))
        .values(read_at=context.now)
    )
    if record_id:
        # A comment's target_id is the comment, so opening its task leaves it unread.
        subject_id = func.coalesce(Notification.target_id, Notification.task_id)
        statement = statement.where(subject_id == record_id)
    context.session.execute(statement)


def register_device(context: RequestContext, request: DeviceRegistration) -> None:
    """Bind the token to this session alone, so a shared phone gets only its user's pushes."""
    session_id = context.user.session_id
    context.session.execute(
        delete(Device).where(or_(Device.token == request.token, Device.session_id == session_id))
    )
    context.insert(Device(token=request.token, platform=request.platform, session_id=session_id))


def unregister_device(context: RequestContext) -> None:
    context.session.execute(delete(Device).where(Device.session_id == context.user.session_id))
