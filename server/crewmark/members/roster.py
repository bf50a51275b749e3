"""A location's active members, as other domains need them."""

from collections.abc import Iterable
from typing import NamedTuple
from unicodedata import normalize

from sqlalchemy import bindparam, select

from crewmark.context import TransactionContext
from crewmark.members.models import MemberKind, Membership, Role


class RosterEntry(NamedTuple):
    id: str
    user_id: str | None
    kind: MemberKind
    display_name: str
    role: Role
    role_tags: list[str]

    @property
    def is_manager(self) -> bool:
        return self.role != Role.STAFF


ROSTER_QUERY = (
    select(*(getattr(Membership, field) for field in RosterEntry._fields))
    .where(Membership.location_id == bindparam("location_id"), Membership.active)
    .order_by(Membership.created_at, Membership.id)
)


def get_role_tag_key(role_tag: str) -> str:
    """Return the form in which tags are compared: case and surrounding spaces are ignored."""
    return normalize("NFC", role_tag.strip().casefold())


def get_role_tag_keys(role_tags: Iterable[str]) -> set[str]:
    return {get_role_tag_key(role_tag) for role_tag in role_tags}


def list_roster(context: TransactionContext, location_id: str) -> list[RosterEntry]:
    """Return the active people, robots and equipment, in the order they joined."""
    rows = context.execute(ROSTER_QUERY, {"location_id": location_id})
    return [RosterEntry(*row) for row in rows.all()]


def list_managers(context: TransactionContext, location_id: str) -> list[RosterEntry]:
    """Return the active managers and owners, in the order they joined."""
    return [entry for entry in list_roster(context, location_id) if entry.is_manager]
