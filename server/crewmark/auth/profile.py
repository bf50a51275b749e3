"""The signed-in user's own account."""

from sqlalchemy import select, update

from crewmark.auth.models import User
from crewmark.auth.schemas import OwnMembership, UserResponse, UserUpdate
from crewmark.businesses.models import Business, Location
from crewmark.businesses.schemas import BusinessSummary, LocationResponse
from crewmark.context import RequestContext
from crewmark.members.models import Membership


def get_profile(context: RequestContext) -> UserResponse:
    rows = context.session.execute(
        select(Membership, Location, Business)
        .join(Location, Location.id == Membership.location_id)
        .join(Business, Business.id == Location.business_id)
        .where(Membership.user_id == context.user.id, Membership.active)
        .order_by(Business.created_at, Business.id, Location.created_at, Location.name)
    )
    profile = UserResponse.model_validate(context.session.get_one(User, context.user.id))
    profile.memberships = [
        OwnMembership(
            id=membership.id,
            location_id=location.id,
            business_id=business.id,
            role=membership.role,
            display_name=membership.display_name,
            role_tags=membership.role_tags,
            location=LocationResponse.model_validate(location),
            business=BusinessSummary.model_validate(business),
        )
        for membership, location, business in rows
    ]
    return profile


def update_profile(context: RequestContext, request: UserUpdate) -> UserResponse:
    user = context.session.get_one(User, context.user.id)
    for field, value in request.model_dump(exclude_none=True).items():
        setattr(user, field, value)
    if request.name:
        # A former employer's records keep the name that the member had there.
        context.session.execute(
            update(Membership)
            .where(Membership.user_id == user.id, Membership.active)
            .values(display_name=request.name)
        )
    return get_profile(context)
