from datetime import datetime
from typing import Annotated

from pydantic import Field

from crewmark.comments.models import ReactionKind
from crewmark.media.schemas import MediaPath
from crewmark.members.models import Role
from crewmark.pagination import PageLimit
from crewmark.schemas import ApiModel, Id, Instant, RoleTag, Text
from crewmark.tasks.models import TaskEventKind

MAX_TEXT_LENGTH = 2000
MAX_PHOTO_COUNT = 4
MAX_MENTION_COUNT = 50

CommentText = Annotated[Text, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
MentionedIds = Annotated[list[Id], Field(max_length=MAX_MENTION_COUNT)]
MentionedRoleTags = Annotated[list[RoleTag], Field(max_length=MAX_MENTION_COUNT)]


class CommentUpdate(ApiModel):
    """An omitted field keeps its value."""

    text: CommentText
    mentioned_membership_ids: MentionedIds | None = None
    mentioned_role_tags: MentionedRoleTags | None = None
    mentions_managers: bool | None = None
    pin_to_next_instance: bool | None = None


class CommentCreate(CommentUpdate):
    id: Id
    reply_to_id: Id | None = None
    photo_paths: Annotated[list[MediaPath], Field(max_length=MAX_PHOTO_COUNT)] | None = None
    occurred_at: Instant | None = None


class ReadMarkerUpdate(ApiModel):
    comment_id: Id


class ThreadMuteUpdate(ApiModel):
    muted: bool


class CommentPageQuery(ApiModel):
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,9}$")] | None = None
    limit: PageLimit = 50


class ThreadPerson(ApiModel):
    id: str
    name: str


class CommentQuote(ApiModel):
    id: str
    author_name: str
    # The start of the original's text.
    text: str
    deleted: bool


class CommentReaction(ApiModel):
    kind: ReactionKind
    people: list[ThreadPerson]


class CommentResponse(ApiModel):
    id: str
    task_instance_id: str
    author_id: str
    author_name: str
    sequence: int
    revision: int
    text: str
    mentioned_membership_ids: list[str]
    # In the order of `mentioned_membership_ids`.
    mentioned_names: list[str]
    mentioned_role_tags: list[str]
    mentions_managers: bool
    reply_to_id: str | None
    reply_to: CommentQuote | None
    photo_paths: list[str]
    pin_to_next_instance: bool
    reactions: list[CommentReaction]
    # When the comment arrived. It was written at `occurred_at`.
    created_at: datetime
    occurred_at: datetime
    edited_at: datetime | None
    deleted_at: datetime | None


class TimelineEvent(ApiModel):
    """A TaskEvent. Its `sequence` is comparable with a comment's."""

    id: str
    sequence: int
    kind: TaskEventKind
    actor_id: str | None
    actor_name: str | None
    text: str
    photo_path: str | None
    occurred_at: datetime
    received_at: datetime


class ThreadReader(ThreadPerson):
    read_sequence: int


class ThreadChanges(ApiModel):
    """Comments and events, oldest first, and the thread's state at `revision`."""

    items: list[CommentResponse]
    events: list[TimelineEvent]
    revision: int
    comment_count: int
    readers: list[ThreadReader]
    # The "Show next time" comments of the previous instance.
    pinned: list[CommentResponse]
    muted: bool


class ThreadPage(ThreadChanges):
    next_cursor: str | None


class AudienceMember(ThreadPerson):
    role: Role
    role_tags: list[str]
    on_shift: bool


class AudienceResponse(ApiModel):
    """A thread's task, and the people who can see it and so can be mentioned."""

    task_title: str
    location_id: str
    recurring: bool
    # The role tag, or the name of the assigned member.
    assignee_name: str | None
    people: list[AudienceMember]
