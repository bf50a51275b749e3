"""Builds comment responses with a fixed number of queries."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, bindparam, select

from crewmark.comments.models import Comment
from crewmark.comments.schemas import CommentQuote, CommentReaction, CommentResponse, ThreadPerson
from crewmark.context import TransactionContext
from crewmark.members.models import Membership
from crewmark.members.names import get_display_names

QUOTE_LENGTH = 140

# Lists select columns, which is faster than loading ORM objects.
CommentRow = Comment | Row[*tuple[Any, ...]]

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
        for comment_id, name, text, deleted_at in context.session.execute(
            QUOTE_QUERY, {"ids": comment_ids}
        )
    }


def collect_membership_ids(comments: Sequence[CommentRow]) -> set[str]:
    membership_ids: set[str] = set()
    for comment in comments:
        membership_ids.update(
            [comment.author_id], comment.mentioned_membership_ids, *comment.reactions.values()
        )
    return membership_ids


def build_comment_responses(
    context: TransactionContext, comments: Sequence[CommentRow]
) -> list[CommentResponse]:
    if not comments:
        return []
    names = get_display_names(context, collect_membership_ids(comments))
    quotes = load_quotes(context, [item.reply_to_id for item in comments if item.reply_to_id])
    return [
        CommentResponse(
            id=comment.id,
            task_instance_id=comment.task_id,
            author_id=comment.author_id,
            author_name=names[comment.author_id],
            sequence=comment.sequence,
            revision=comment.revision,
            text=comment.text,
            mentioned_membership_ids=comment.mentioned_membership_ids,
            mentioned_names=[names[id_] for id_ in comment.mentioned_membership_ids],
            mentioned_role_tags=comment.mentioned_role_tags,
            mentions_managers=comment.mentions_managers,
            reply_to_id=comment.reply_to_id,
            reply_to=quotes[comment.reply_to_id] if comment.reply_to_id else None,
            photo_paths=comment.photo_paths,
            pin_to_next_instance=comment.pin_to_next_instance,
            reactions=[
                CommentReaction(
                    kind=kind, people=[ThreadPerson(id=id_, name=names[id_]) for id_ in ids]
                )
                for kind, ids in comment.reactions.items()
            ],
            created_at=comment.created_at,
            occurred_at=comment.occurred_at,
            edited_at=comment.edited_at,
            deleted_at=comment.deleted_at,
        )
        for comment in comments
    ]


def build_comment_response(context: TransactionContext, comment: Comment) -> CommentResponse:
    return build_comment_responses(context, [comment])[0]
