"""Role checks. Without an active membership, a location and its records do not exist."""

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import ForbiddenError, NotFoundError
from crewmark.members.models import Role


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
