"""Previewing and accepting an invite by its code."""

from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import select

from crewmark.auth.rate_limits import RateLimit
from crewmark.businesses.models import Business, Location
from crewmark.businesses.plans import require_seat
from crewmark.context import RequestContext
from crewmark.errors import ConflictError, ForbiddenError, NotFoundError
from crewmark.members.enrollment import enroll_person, find_membership, grant_ownership
from crewmark.members.invite_codes import hash_invite_code
from crewmark.members.invites import require_pending
from crewmark.members.models import Invite, InviteStatus, Membership, Role
from crewmark.members.schemas import InvitePreview, MemberResponse

USER_RATE_LIMIT = RateLimit("invite_guess_user", 10, timedelta(minutes=15))
# A whole team can share one Wi-Fi address.
ADDRESS_RATE_LIMIT = RateLimit("invite_guess_address", 100, timedelta(minutes=15))


def find_invite_id(
    context: RequestContext, code: str, client_address: str, secret_key: SecretStr
) -> str | None:
    """Look a code up. A wrong code returns None, so that its count is committed."""
    USER_RATE_LIMIT.require_attempt(context, context.user.id)
    ADDRESS_RATE_LIMIT.require_attempt(context, client_address)
    code_hash = hash_invite_code(code, secret_key)
    invite_id = context.session.scalar(select(Invite.id).where(Invite.code_hash == code_hash))
    if not invite_id:
        USER_RATE_LIMIT.record_attempt(context, context.user.id)
        ADDRESS_RATE_LIMIT.record_attempt(context, client_address)
    return invite_id


def get_invite(context: RequestContext, invite_id: str | None) -> Invite:
    invite = context.session.get(Invite, invite_id) if invite_id else None
    if not invite:
        raise NotFoundError("Invite", "invite_not_found")
    return invite


def check_acceptable(context: RequestContext, invite: Invite, former: Membership | None) -> None:
    require_pending(invite)
    if invite.expires_at <= context.now:
        raise ConflictError("invite_expired", f"The invite expired at {invite.expires_at}.")
    if invite.email and invite.email != context.user.email:
        raise ForbiddenError("The invite is for another email address.", "invite_email_mismatch")
    if former and former.active:
        raise ConflictError("already_member", "The caller is a member of this location.")
    # A removed member may remember codes that were pending while they had access.
    if former and former.deactivated_at and invite.created_at < former.deactivated_at:
        raise ConflictError("invite_revoked", "The invite predates the caller's deactivation.")


def preview_invite(context: RequestContext, invite_id: str | None) -> InvitePreview:
    invite = get_invite(context, invite_id)
    check_acceptable(context, invite, find_membership(context, context.user.id, invite.location_id))
    location = context.session.get_one(Location, invite.location_id)
    return InvitePreview(
        business_name=context.session.get_one(Business, location.business_id).name,
        location_name=location.name,
        inviter_name=context.session.get_one(Membership, invite.inviter_id).display_name,
        role=invite.role,
        role_tags=invite.role_tags,
    )


def accept_invite(context: RequestContext, invite_id: str | None) -> MemberResponse:
    invite = get_invite(context, invite_id)
    user = context.user
    former = find_membership(context, user.id, invite.location_id)
    is_replay = former and former.active and former.id == invite.accepted_by_id
    if is_replay:
        return MemberResponse.model_validate(former)
    check_acceptable(context, invite, former)
    business_id = context.session.get_one(Location, invite.location_id).business_id
    require_seat(context, business_id, user.id)
    membership = enroll_person(context, user.id, user.display_name, invite.location_id, invite.role)
    membership.role_tags = invite.role_tags
    if invite.role == Role.OWNER:
        grant_ownership(context, membership, business_id)
    invite.status = InviteStatus.ACCEPTED
    invite.accepted_by_id = membership.id
    return MemberResponse.model_validate(membership)
