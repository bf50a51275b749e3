"""Issuing, listing, resending and revoking invites."""

from dataclasses import dataclass
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import func, select, update

from crewmark.auth.rate_limits import RateLimit, refund_attempt
from crewmark.auth.sign_in import find_user
from crewmark.businesses.models import Business, Location
from crewmark.businesses.plans import require_seat
from crewmark.context import CurrentMember, RequestContext, TransactionContext
from crewmark.errors import ConflictError, UnprocessableError
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_manager, require_role_authority
from crewmark.members.emails import INVITE_SUBJECT, INVITE_TEXT
from crewmark.members.enrollment import find_membership
from crewmark.members.invite_codes import derive_invite_code, hash_invite_code
from crewmark.members.models import Invite, InviteStatus, Role
from crewmark.members.schemas import InviteCreate, InviteResponse
from crewmark.pagination import Page

INVITE_LIFETIME = timedelta(days=7)
# An expired invite stays listed this long, so that it can be renewed.
EXPIRED_LISTING_PERIOD = timedelta(days=14)
MAX_PENDING_INVITE_COUNT = 500
SENDER_RATE_LIMIT = RateLimit("invite_sender", 50, timedelta(hours=1))
RECIPIENT_RATE_LIMIT = RateLimit("invite_recipient", 5, timedelta(hours=1))


@dataclass(frozen=True)
class InviteEmail:
    recipient: str
    subject: str
    text: str
    recipient_attempt_id: str


@dataclass(frozen=True)
class IssuedInvite:
    invite: InviteResponse
    # Sent by the router after the commit.
    email: InviteEmail | None


def build_invite_response(invite: Invite, secret_key: SecretStr) -> InviteResponse:
    response = InviteResponse.model_validate(invite)
    response.code = derive_invite_code(invite.id, secret_key)
    return response


def require_pending(invite: Invite) -> None:
    if invite.status == InviteStatus.ACCEPTED:
        raise ConflictError("invite_used", "The invite has already been accepted.")
    if invite.status == InviteStatus.REVOKED:
        raise ConflictError("invite_revoked", "The invite has been revoked.")


def require_invite(context: RequestContext, invite_id: str) -> tuple[Invite, CurrentMember]:
    invite = context.require_record(Invite, invite_id)
    return invite, require_role_authority(context, invite.location_id, invite.role)


def check_invitee(context: TransactionContext, inviter: CurrentMember, email: str | None) -> None:
    user = find_user(context, email) if email else None
    membership = find_membership(context, user.id, inviter.location_id) if user else None
    if membership and membership.active:
        raise ConflictError("already_member", "email belongs to a member of this location.")
    require_seat(context, inviter.business_id, user.id if user else None)


def check_pending_count(context: TransactionContext, location_id: str) -> None:
    pending_count = context.session.execute(
        select(func.count()).where(
            Invite.location_id == location_id,
            Invite.status == InviteStatus.PENDING,
            Invite.expires_at > context.now - EXPIRED_LISTING_PERIOD,
        )
    ).scalar_one()
    if pending_count >= MAX_PENDING_INVITE_COUNT:
        raise UnprocessableError(
            "too_many_invites",
            f"A location has at most {MAX_PENDING_INVITE_COUNT} pending invites.",
            {"limit": MAX_PENDING_INVITE_COUNT},
        )


def issue_invite(
    context: RequestContext, invite: Invite, inviter: CurrentMember, secret_key: SecretStr
) -> IssuedInvite:
    """Describe the invite, with its email if one is still to be sent."""
    if not invite.email or invite.email_sent or invite.status != InviteStatus.PENDING:
        return IssuedInvite(build_invite_response(invite, secret_key), None)
    SENDER_RATE_LIMIT.require_attempt(context, context.user.id)
    RECIPIENT_RATE_LIMIT.require_attempt(context, invite.email)
    SENDER_RATE_LIMIT.record_attempt(context, context.user.id)
    attempt_id = RECIPIENT_RATE_LIMIT.record_attempt(context, invite.email)
    invite.email_sent = True
    response = build_invite_response(invite, secret_key)
    location = context.session.get_one(Location, invite.location_id)
    values = {
        "business": context.session.get_one(Business, location.business_id).name,
        "location": location.name,
        "inviter": inviter.display_name,
        "email": invite.email,
        "code": response.code,
    }
    subject = INVITE_SUBJECT.format(location.language, **values)
    text = INVITE_TEXT.format(location.language, **values)
    return IssuedInvite(response, InviteEmail(invite.email, subject, text, attempt_id))


def record_email_failure(context: TransactionContext, invite_id: str, email: InviteEmail) -> None:
    """Let a repeat of the request send the email, and refund the recipient's rate limit."""
    context.session.execute(update(Invite).where(Invite.id == invite_id).values(email_sent=False))
    refund_attempt(context, email.recipient_attempt_id)


def create_invite(
    context: RequestContext, request: InviteCreate, secret_key: SecretStr
) -> IssuedInvite:
    inviter = require_role_authority(context, request.location_id, request.role)
    if find_replayed_record(context, Invite, request.id):
        return issue_invite(context, *require_invite(context, request.id), secret_key)
    check_invitee(context, inviter, request.email)
    check_pending_count(context, request.location_id)
    invite = Invite(
        **request.model_dump(),
        inviter_id=inviter.id,
        code_hash=hash_invite_code(derive_invite_code(request.id, secret_key), secret_key),
        expires_at=context.now + INVITE_LIFETIME,
        **context.creation_fields,
    )
    context.insert(invite)
    return issue_invite(context, invite, inviter, secret_key)


def list_invites(
    context: RequestContext, location_id: str, secret_key: SecretStr
) -> Page[InviteResponse]:
    """Return the pending invites, newest first. A manager gets only the invites for staff."""
    is_owner = require_manager(context, location_id).role == Role.OWNER
    invites = context.session.scalars(
        select(Invite)
        .where(
            Invite.location_id == location_id,
            Invite.status == InviteStatus.PENDING,
            Invite.expires_at > context.now - EXPIRED_LISTING_PERIOD,
            Invite.role.in_(list(Role) if is_owner else [Role.STAFF]),
        )
        .order_by(Invite.created_at.desc(), Invite.id)
    )
    return Page(items=[build_invite_response(invite, secret_key) for invite in invites])


def resend_invite(context: RequestContext, invite_id: str, secret_key: SecretStr) -> IssuedInvite:
    """Make the same code valid for another 7 days, and email it again if it has an address."""
    invite, inviter = require_invite(context, invite_id)
    require_pending(invite)
    check_invitee(context, inviter, invite.email)
    invite.expires_at = context.now + INVITE_LIFETIME
    invite.email_sent = False
    # The code changes with the secret key.
    invite.code_hash = hash_invite_code(derive_invite_code(invite.id, secret_key), secret_key)
    return issue_invite(context, invite, inviter, secret_key)


def revoke_invite(context: RequestContext, invite_id: str) -> None:
    invite, _ = require_invite(context, invite_id)
    if invite.status != InviteStatus.REVOKED:
        require_pending(invite)
        invite.status = InviteStatus.REVOKED
