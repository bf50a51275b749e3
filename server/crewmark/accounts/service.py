"""Deleting an account, and moving it to another email address."""

from sqlalchemy import delete, select

from crewmark.accounts.schemas import SoleOwnership
from crewmark.auth.models import AuthSession, SignInChallenge, User
from crewmark.auth.sign_in import find_user
from crewmark.businesses.models import Business
from crewmark.context import RequestContext, TransactionContext
from crewmark.errors import ConflictError, NotFoundError
from crewmark.members.enrollment import list_owners
from crewmark.members.lifecycle import deactivate_member
from crewmark.members.models import Invite, Membership, Role
from crewmark.pagination import Page


def list_sole_ownerships(context: RequestContext) -> Page[SoleOwnership]:
    """Return the businesses that must be handed over or deleted before the account can be."""
    members = context.user.members_by_location_id.values()
    owned_ids = {member.business_id for member in members if member.role == Role.OWNER}
    businesses = context.session.scalars(
        select(Business).where(Business.id.in_(owned_ids)).order_by(Business.created_at)
    ).all()
    return Page(
        items=[
            SoleOwnership(business_id=business.id, business_name=business.name)
            for business in businesses
            if len(list_owners(context, business.id)) == 1
        ]
    )


def delete_account(context: RequestContext) -> None:
    """Remove the login, email address, sessions and devices. Work records keep the display name."""
    session, user = context.session, context.user
    for member in user.members_by_location_id.values():
        membership = session.get_one(Membership, member.id)
        deactivate_member(context, membership, member.business_id, all_locations=False)
    session.execute(delete(Invite).where(Invite.email == user.email))
    session.execute(delete(SignInChallenge).where(SignInChallenge.email == user.email))
    # Foreign keys unlink the memberships, and delete the sessions, devices and notifications.
    session.execute(delete(User).where(User.id == user.id))


def change_email(context: TransactionContext, current_email: str, new_email: str) -> None:
    """Move the account and end its sessions: whoever holds the lost mailbox may have one."""
    user = find_user(context, current_email)
    if not user:
        raise NotFoundError(f"Account {current_email}")
    if find_user(context, new_email):
        raise ConflictError("email_in_use", f"{new_email} already has an account.")
    user.email = new_email
    context.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
