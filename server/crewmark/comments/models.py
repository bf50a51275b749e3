from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import Base, ClientRecord, MembershipId, TaskInstanceId


class ReactionKind(StrEnum):
    LIKE = "like"
    LOOKING = "looking"
    DONE = "done"
    THANKS = "thanks"
    QUESTION = "question"


class Comment(ClientRecord):
    """Deleting one empties it and keeps the row, so that open threads and replies see that."""

    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("task_id", "sequence"),
        Index(None, "task_id", "revision"),
        Index(None, "task_id", "pin_to_next_instance", "sequence"),
    )

    task_id: Mapped[TaskInstanceId]
    author_id: Mapped[MembershipId]
    # The task's revision when the comment arrived, which orders the timeline.
    sequence: Mapped[int]
    # The task's revision when the comment last changed.
    revision: Mapped[int]
    text: Mapped[str]
    mentioned_membership_ids: Mapped[list[str]] = mapped_column(default=list)
    mentioned_role_tags: Mapped[list[str]] = mapped_column(default=list)
    mentions_managers: Mapped[bool] = mapped_column(default=False)
    reply_to_id: Mapped[str | None] = mapped_column(
        ForeignKey("comments.id", ondelete="SET NULL"), index=True
    )
    photo_paths: Mapped[list[str]] = mapped_column(default=list)
    pin_to_next_instance: Mapped[bool] = mapped_column(default=False)
    # Membership ids by ReactionKind. Kept in the row so that a page is one query.
    reactions: Mapped[dict[str, list[str]]] = mapped_column(JSON, default=dict)
    occurred_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class CommentThread(Base):
    """Exists from a task's first comment. Counting rows would slow down as a thread grows."""

    __tablename__ = "comment_threads"

    task_id: Mapped[TaskInstanceId] = mapped_column(primary_key=True)
    # Excludes deleted comments.
    comment_count: Mapped[int]


class ThreadParticipant(Base):
    """One member's state in one thread."""

    __tablename__ = "thread_participants"

    task_id: Mapped[TaskInstanceId] = mapped_column(primary_key=True)
    membership_id: Mapped[MembershipId] = mapped_column(primary_key=True)
    # The read marker: the `sequence` of the newest comment that the member has seen.
    read_sequence: Mapped[int] = mapped_column(default=0)
    has_commented: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool] = mapped_column(default=False)
