from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import ClientRecord, LocationId, MembershipId


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    STAFF = "staff"


class MemberKind(StrEnum):
    PERSON = "person"
    ROBOT = "robot"
    EQUIPMENT = "equipment"


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class Membership(ClientRecord):
    """An owner has one at every location. Rows are never deleted: work records point at them."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "location_id"),)

    # Null for a robot, equipment, a deleted member and a deleted account.
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The first `user_id`. It outlives a deletion, so that one person's hours stay together.
    person_id: Mapped[str | None] = mapped_column(
        default=lambda context: context.get_current_parameters()["user_id"]
    )
    location_id: Mapped[LocationId] = mapped_column(index=True)
    kind: Mapped[MemberKind]
    display_name: Mapped[str]
    role: Mapped[Role]
    role_tags: Mapped[list[str]] = mapped_column(default=list)
    active: Mapped[bool] = mapped_column(default=True)
    # Equipment with both limits is a unit of the temperature log.
    min_c: Mapped[float | None]
    max_c: Mapped[float | None]
    deactivated_at: Mapped[datetime | None]
    # A deleted member is inactive, unlinked from their account and absent from the team list.
    deleted: Mapped[bool] = mapped_column(default=False)


class Invite(ClientRecord):
    __tablename__ = "invites"
    __table_args__ = (Index(None, "location_id", "status", "expires_at"),)

    location_id: Mapped[LocationId]
    inviter_id: Mapped[MembershipId]
    role: Mapped[Role]
    role_tags: Mapped[list[str]]
    # When set, only the account with this address can accept.
    email: Mapped[str | None]
    email_sent: Mapped[bool] = mapped_column(default=False)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    accepted_by_id: Mapped[MembershipId | None]
