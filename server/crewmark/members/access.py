"""Role checks. Without an active membership, a location and its records do not exist."""

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ForbiddenError, NotFoundError
from crewmark.members.models import Membership, Role


def require_member(context: RequestContext, location_id: str) -> CurrentMember:
    member = context.user.members_by_location_id.get(location_id)
    if not member:
        raise NotFoundError("Record")
    return member


def require_manager(context: RequestContext, location_id: str) -> CurrentMember:
    member = require_member(context, location_id)
    if not member.is_manager:
        raise ForbiddenError("The manager or owner role is required.")
    return member


def require_owner(context: RequestContext, location_id: str) -> CurrentMember:
    member = require_member(context, location_id)
    if member.role != Role.OWNER:
        raise ForbiddenError("The owner role is required.")
    return member


def require_business_member(context: RequestContext, business_id: str) -> list[CurrentMember]:
    """Return the caller's active memberships in the business."""
    members = context.user.members_by_location_id.values()
    business_members = [member for member in members if member.business_id == business_id]
    if not business_members:
        raise NotFoundError("Business")
    return business_members


def require_business_owner(context: RequestContext, business_id: str) -> CurrentMember:
    # An owner is the owner at every location, so any of the memberships decides.
    return require_owner(context, require_business_member(context, business_id)[0].location_id)


def require_role_authority(context: RequestContext, location_id: str, role: Role) -> CurrentMember:
    """Require the right to grant `role` and to manage its holders. Managers have it for staff."""
    require_role = require_manager if role == Role.STAFF else require_owner
    return require_role(context, location_id)


def require_membership(context: RequestContext, member_id: str) -> Membership:
    """Return a membership at a location that the caller manages."""
    membership = context.session.get(Membership, member_id)
    if not membership or membership.deleted:
        raise NotFoundError("Record")
    require_manager(context, membership.location_id)
    return membership
