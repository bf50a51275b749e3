"""Gives people memberships, keeping each owner a member of every location."""

from collections.abc import Sequence

from sqlalchemy import select

from crewmark.auth.models import User
from crewmark.businesses.models import Business, Location
from crewmark.context import RequestContext, TransactionContext
from crewmark.errors import ConflictError
from crewmark.members.models import MemberKind, Membership, Role


def find_membership(
    context: TransactionContext, user_id: str | None, location_id: str
) -> Membership | None:
    return context.session.scalar(
        select(Membership)
        .join(User)
        .where(User.id == user_id, Membership.location_id == location_id)
    )


def list_business_memberships(
    context: TransactionContext, membership: Membership, business_id: str
) -> Sequence[Membership]:
    """Return every membership, active or not, that the same person has in the business."""
    if not membership.user_id:
        return [membership]
    return context.session.scalars(
        select(Membership)
        .join(Location)
        .where(Membership.user_id == membership.user_id, Location.business_id == business_id)
        .order_by(Location.created_at)
    ).all()


def list_owners(context: TransactionContext, business_id: str) -> list[Membership]:
    """Return one membership of each active owner."""
    memberships = context.session.scalars(
        select(Membership)
        .join(Location)
        .where(
            Location.business_id == business_id, Membership.role == Role.OWNER, Membership.active
        )
        .order_by(Membership.created_at)
    )
    return list({membership.user_id: membership for membership in memberships}.values())


def enroll_person(
    context: RequestContext, user_id: str | None, display_name: str, location_id: str, role: Role
) -> Membership:
    """Create or reactivate the membership. The caller checks authority and the plan limit."""
    membership = find_membership(context, user_id, location_id) or Membership(
        user_id=user_id, location_id=location_id, kind=MemberKind.PERSON, **context.creation_fields
    )
    membership.display_name = display_name
    membership.role = role
    membership.active = True
    context.insert(membership)
    return membership


def grant_ownership(context: RequestContext, membership: Membership, business_id: str) -> None:
    location_ids = select(Location.id).where(Location.business_id == business_id)
    for location_id in context.session.scalars(location_ids).all():
        enroll_person(context, membership.user_id, membership.display_name, location_id, Role.OWNER)


def release_ownership(
    context: TransactionContext, membership: Membership, business_id: str
) -> None:
    """Prepare for an owner to step down: another owner must remain, and inherits `owner_id`."""
    successor_ids = [
        owner.user_id
        for owner in list_owners(context, business_id)
        if owner.user_id and owner.user_id != membership.user_id
    ]
    if not successor_ids:
        raise ConflictError(
            "last_owner", "A business must keep an active owner.", {"businessId": business_id}
        )
    business = context.session.get_one(Business, business_id)
    if business.owner_id == membership.user_id:
        business.owner_id = successor_ids[0]
