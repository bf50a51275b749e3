"""Creates notifications in the transaction that causes them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import bindparam, delete, insert, select, update

from crewmark.auth.models import User
from crewmark.context import TransactionContext
from crewmark.localization import LocalizedText
from crewmark.members.models import Membership
from crewmark.notifications.messages import PUSH_TITLES, NotificationContent, PushMessage
from crewmark.notifications.models import Notification, NotificationKind
from crewmark.orm import generate_id

MAX_BODY_LENGTH = 200

RECIPIENT_QUERY = (
    select(
        Membership.id.label("membership_id"),
        User.id,
        User.email,
        User.locale,
        User.muted_notification_kinds,
    )
    .join_from(Membership, User)
    .where(Membership.id.in_(bindparam("membership_ids", expanding=True)), Membership.active)
)
NOTIFICATION_INSERT = insert(Notification)


@dataclass(frozen=True)
class Delivery:
    membership_id: str
    content: NotificationContent
    # False adds the notification to Activity only.
    should_push: bool = True


def truncate_body(body: str) -> str:
    return body if len(body) <= MAX_BODY_LENGTH else f"{body[: MAX_BODY_LENGTH - 1]}…"


def notify_members(
    context: TransactionContext, membership_ids: Collection[str], content: NotificationContent
) -> None:
    """Notify and push to each member once."""
    create_notifications(context, [Delivery(id_, content) for id_ in set(membership_ids)])


def create_notifications(context: TransactionContext, deliveries: Sequence[Delivery]) -> None:
    """Write Activity rows and queue pushes. Inactive and non-human members are left out."""
    if not deliveries:
        return
    deliveries_by_member_id = {delivery.membership_id: delivery for delivery in deliveries}
    users = context.execute(
        RECIPIENT_QUERY, {"membership_ids": list(deliveries_by_member_id)}
    ).all()
    rows = []
    for user in users:
        delivery = deliveries_by_member_id[user.membership_id]
        content = delivery.content
        body = content.body
        text = truncate_body(body.format(user.locale) if isinstance(body, LocalizedText) else body)
        notification_id = generate_id()
        rows.append(
            {
                "id": notification_id,
                "user_id": user.id,
                "location_id": content.location_id,
                "kind": content.kind,
                "actor_name": content.actor_name,
                "subject": content.subject,
                "body": text,
                "task_id": content.task_id,
                "target_id": content.target_id,
                "created_at": context.now,
            }
        )
        # A failed temperature cannot be muted, and reaches by email whoever has no push.
        is_critical = content.kind == NotificationKind.TEMPERATURE_FAILED
        is_muted = content.kind in user.muted_notification_kinds and not is_critical
        if delivery.should_push and not is_muted:
            context.pushes.append(
                PushMessage(
                    user_id=user.id,
                    title=PUSH_TITLES[content.kind].format(
                        user.locale, actor=content.actor_name, subject=content.subject
                    ),
                    body=text,
                    data=build_push_data(notification_id, content),
                    fallback_email=user.email if is_critical else None,
                )
            )
    if rows:
        context.execute(NOTIFICATION_INSERT, rows)


def build_push_data(notification_id: str, content: NotificationContent) -> dict[str, str]:
    """Return what the app needs to open the notification's screen."""
    data = {
        "id": notification_id,
        "kind": content.kind.value,
        "locationId": content.location_id,
        "taskId": content.task_id,
        "targetId": content.target_id,
    }
    return {key: value for key, value in data.items() if value}


def update_notification_bodies(
    context: TransactionContext, kinds: Collection[NotificationKind], target_id: str, body: str
) -> None:
    context.session.execute(
        update(Notification)
        .where(Notification.target_id == target_id, Notification.kind.in_(kinds))
        .values(body=truncate_body(body))
    )


def delete_notifications(
    context: TransactionContext, kinds: Collection[NotificationKind], target_id: str
) -> None:
    context.session.execute(
        delete(Notification).where(
            Notification.target_id == target_id, Notification.kind.in_(kinds)
        )
    )


def mark_task_notifications_read(context: TransactionContext, user_id: str, task_id: str) -> None:
    context.session.execute(
        update(Notification)
        .where(
            Notification.task_id == task_id,
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
        )
        .values(read_at=context.now)
    )
