"""Builds comment responses with a fixed number of queries."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, select

from crewmark.comments.models import Comment
from crewmark.comments.schemas import CommentQuote, CommentResponse
from crewmark.context import TransactionContext
from crewmark.members.models import Membership
from crewmark.members.names import get_display_names

QUOTE_LENGTH = 140

# A comment's columns by name, which lists read faster than ORM objects.
CommentRow = dict[str, Any]

QUOTE_QUERY = (
    select(Comment.id, Membership.display_name, Comment.text, Comment.deleted_at)
    .join_from(Comment, Membership)
    .where(Comment.id.in_(bindparam("ids", expanding=True)))
)


def load_quotes(context: TransactionContext, comment_ids: list[str]) -> dict[str, CommentQuote]:
    if not comment_ids:
        return {}
    return {
        comment_id: CommentQuote(
            id=comment_id, author_name=name, text=text[:QUOTE_LENGTH], deleted=bool(deleted_at)
        )
        for comment_id, name, text, deleted_at in context.execute(QUOTE_QUERY, {"ids": comment_ids})
    }


def collect_membership_ids(comments: Sequence[CommentRow]) -> set[str]:
    membership_ids: set[str] = set()
    for comment in comments:
        membership_ids.update(
            [comment["author_id"]],
            comment["mentioned_membership_ids"],
            *comment["reactions"].values(),
        )
    return membership_ids


def build_comment_responses(
    context: TransactionContext, comments: Sequence[CommentRow]
) -> list[CommentResponse]:
    if not comments:
        return []
    names = get_display_names(context, collect_membership_ids(comments))
    quotes = load_quotes(context, [item["reply_to_id"] for item in comments if item["reply_to_id"]])
    return [
        CommentResponse.model_validate(
            {
                **comment,
                "task_instance_id": comment["task_id"],
                "author_name": names[comment["author_id"]],
                "mentioned_names": [names[id_] for id_ in comment["mentioned_membership_ids"]],
                "reply_to": quotes.get(comment["reply_to_id"]),
                "reactions": [
                    {"kind": kind, "people": [{"id": id_, "name": names[id_]} for id_ in ids]}
                    for kind, ids in comment["reactions"].items()
                ],
            }
        )
        for comment in comments
    ]


def build_comment_response(context: TransactionContext, comment: Comment) -> CommentResponse:
    row = {column.key: getattr(comment, column.key) for column in Comment.__table__.columns}
    return build_comment_responses(context, [row])[0]
