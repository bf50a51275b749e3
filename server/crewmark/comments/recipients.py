"""Decides whose Activity a comment reaches, and who is pushed."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import bindparam, select

from crewmark.comments.models import Comment, ThreadParticipant
from crewmark.context import CurrentMember, TransactionContext
from crewmark.members.roster import RosterEntry, get_role_tag_keys
from crewmark.notifications.messages import NotificationContent
from crewmark.notifications.models import Notification, NotificationKind
from crewmark.notifications.outbox import Delivery, create_notifications
from crewmark.shifts.presence import get_on_shift_member_ids
from crewmark.tasks.models import TaskInstance
from crewmark.tasks.visibility import list_task_assignees, list_task_viewers

PARTICIPANT_QUERY = select(
    ThreadParticipant.membership_id, ThreadParticipant.has_commented, ThreadParticipant.is_muted
).where(ThreadParticipant.task_id == bindparam("task_id"))


class Reason(NamedTuple):
    kind: NotificationKind
    should_push: bool


@dataclass(frozen=True)
class Recipients:
    """The people whom a comment can reach: its task's viewers, except the author."""

    viewers: Sequence[RosterEntry]
    follower_ids: Collection[str]
    muted_ids: Collection[str]
    on_shift_ids: set[str]

    def list_mentioned_groups(self, comment: Comment) -> list[set[str]]:
        groups = [
            {viewer.id for viewer in self.viewers if key in get_role_tag_keys(viewer.role_tags)}
            for key in get_role_tag_keys(comment.mentioned_role_tags)
        ]
        if comment.mentions_managers:
            groups.append({viewer.id for viewer in self.viewers if viewer.is_manager})
        return groups

    def get_reason(
        self, member_id: str, comment: Comment, groups: list[set[str]], replied_to_id: str | None
    ) -> Reason | None:
        """Return the strongest reason to notify a viewer, if there is one."""
        if member_id in comment.mentioned_membership_ids:
            return Reason(NotificationKind.MENTION, should_push=True)
        if member_id in self.muted_ids:
            return None
        if member_id == replied_to_id:
            return Reason(NotificationKind.REPLY, should_push=True)
        is_on_shift = member_id in self.on_shift_ids
        if own_groups := [group for group in groups if member_id in group]:
            has_idle_group = any(group.isdisjoint(self.on_shift_ids) for group in own_groups)
            return Reason(NotificationKind.MENTION, should_push=is_on_shift or has_idle_group)
        if member_id in self.follower_ids:
            return Reason(NotificationKind.COMMENT, should_push=is_on_shift)
        return None


def load_recipients(
    context: TransactionContext, task: TaskInstance, roster: Sequence[RosterEntry], author_id: str
) -> Recipients:
    participants = context.execute(PARTICIPANT_QUERY, {"task_id": task.id}).all()
    return Recipients(
        viewers=[viewer for viewer in list_task_viewers(task, roster) if viewer.id != author_id],
        follower_ids={
            task.creator_id,
            *(assignee.id for assignee in list_task_assignees(task, roster)),
            *(row.membership_id for row in participants if row.has_commented),
        },
        muted_ids={row.membership_id for row in participants if row.is_muted},
        on_shift_ids=get_on_shift_member_ids(context, task.location_id),
    )


def build_deliveries(
    context: TransactionContext,
    task: TaskInstance,
    roster: Sequence[RosterEntry],
    author: CurrentMember,
    comment: Comment,
) -> list[Delivery]:
    recipients = load_recipients(context, task, roster, author.id)
    groups = recipients.list_mentioned_groups(comment)
    original = context.session.get(Comment, comment.reply_to_id) if comment.reply_to_id else None
    replied_to_id = original.author_id if original else None
    deliveries = []
    for viewer in recipients.viewers:
        if reason := recipients.get_reason(viewer.id, comment, groups, replied_to_id):
            content = NotificationContent(
                kind=reason.kind,
                location_id=task.location_id,
                actor_name=author.display_name,
                subject=task.title,
                body=comment.text,
                task_id=task.id,
                target_id=comment.id,
            )
            deliveries.append(Delivery(viewer.id, content, reason.should_push))
    return deliveries


def notify_added_mentions(
    context: TransactionContext,
    task: TaskInstance,
    roster: Sequence[RosterEntry],
    author: CurrentMember,
    comment: Comment,
) -> None:
    """After an edit, notify the mentioned people whom the comment has not reached yet."""
    notified_user_ids = set(
        context.session.scalars(
            select(Notification.user_id).where(Notification.target_id == comment.id)
        )
    )
    notified_ids = {entry.id for entry in roster if entry.user_id in notified_user_ids}
    deliveries = [
        delivery
        for delivery in build_deliveries(context, task, roster, author, comment)
        if delivery.content.kind == NotificationKind.MENTION
        and delivery.membership_id not in notified_ids
    ]
    create_notifications(context, deliveries)
