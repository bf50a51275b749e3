"""Changes a membership's role and active state, with everything that follows from the change."""

from sqlalchemy import or_, select, update

from crewmark.auth.models import User
from crewmark.businesses.models import Location
from crewmark.businesses.plans import require_seat
from crewmark.context import RequestContext
from crewmark.errors import ConflictError, UnprocessableError
from crewmark.members.enrollment import (
    enroll_person,
    grant_ownership,
    list_business_memberships,
    release_ownership,
)
from crewmark.members.models import Invite, InviteStatus, MemberKind, Membership, Role
from crewmark.questions.escalation import reassign_open_questions
from crewmark.shifts.closing import close_deactivated_member_shifts


def revoke_member_invites(
    context: RequestContext, membership: Membership, business_id: str
) -> None:
    """Revoke the pending invites that the member sent, and those sent to them in the business."""
    email = select(User.email).where(User.id == membership.user_id).scalar_subquery()
    context.session.execute(
        update(Invite)
        .where(
            Invite.location_id.in_(select(Location.id).where(Location.business_id == business_id)),
            Invite.status == InviteStatus.PENDING,
            or_(Invite.inviter_id == membership.id, Invite.email == email),
        )
        .values(status=InviteStatus.REVOKED)
    )


def change_role(
    context: RequestContext, membership: Membership, business_id: str, role: Role
) -> None:
    """Set the role. Ownership is granted and removed at every location at once."""
    if membership.kind != MemberKind.PERSON:
        raise UnprocessableError("validation_failed", f"role of a {membership.kind} must be staff.")
    if not membership.active:
        membership.role = role
    elif role == Role.OWNER:
        grant_ownership(context, membership, business_id)
    elif membership.role == Role.STAFF:
        membership.role = role
    else:
        demote_member(context, membership, business_id, role)


def demote_member(
    context: RequestContext, membership: Membership, business_id: str, role: Role
) -> None:
    affected = [membership]
    if membership.role == Role.OWNER:
        release_ownership(context, membership, business_id)
        affected = list(list_business_memberships(context, membership, business_id))
    for affected_membership in affected:
        affected_membership.role = role
        # An invite must not outlive the authority that issued it.
        revoke_member_invites(context, affected_membership, business_id)
        if role == Role.STAFF:
            reassign_open_questions(context, affected_membership.id)


def deactivate_member(
    context: RequestContext, membership: Membership, business_id: str, *, all_locations: bool
) -> None:
    """End the member's access. An owner always loses it at every location."""
    is_owner = membership.active and membership.role == Role.OWNER
    if is_owner:
        release_ownership(context, membership, business_id)
    affected = [membership]
    if is_owner or all_locations:
        affected = list(list_business_memberships(context, membership, business_id))
    for affected_membership in affected:
        if affected_membership.active:
            end_membership(context, affected_membership, business_id)


def end_membership(context: RequestContext, membership: Membership, business_id: str) -> None:
    membership.active = False
    membership.deactivated_at = context.now
    close_deactivated_member_shifts(context, [membership.id])
    revoke_member_invites(context, membership, business_id)
    if membership.role != Role.STAFF:
        reassign_open_questions(context, membership.id)


def reactivate_member(context: RequestContext, membership: Membership, business_id: str) -> None:
    if membership.kind != MemberKind.PERSON:
        membership.active = True
        return
    if not membership.user_id:
        raise ConflictError("account_deleted", "The member has deleted their account.")
    require_seat(context, business_id, membership.user_id)
    user = context.session.get_one(User, membership.user_id)
    display_name = user.name or membership.display_name
    enroll_person(context, user.id, display_name, membership.location_id, membership.role)
    if membership.role == Role.OWNER:
        grant_ownership(context, membership, business_id)
