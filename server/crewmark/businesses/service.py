from sqlalchemy import select

from crewmark.businesses.models import Business, Location
from crewmark.businesses.schemas import (
    BusinessCreate,
    BusinessResponse,
    LocationResponse,
    LocationUpdate,
)
from crewmark.context import RequestContext
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_owner
from crewmark.members.models import MemberKind, Membership, Role


def build_business_response(context: RequestContext, business: Business) -> BusinessResponse:
    """Describe `business` with the locations where the caller is an active member."""
    locations = context.session.scalars(
        select(Location)
        .join(Membership, Membership.location_id == Location.id)
        .where(
            Location.business_id == business.id,
            Membership.user_id == context.user.id,
            Membership.active,
        )
        .order_by(Location.created_at)
    )
    response = BusinessResponse.model_validate(business)
    response.locations = [LocationResponse.model_validate(location) for location in locations]
    return response


def create_business(context: RequestContext, request: BusinessCreate) -> BusinessResponse:
    if business := find_replayed_record(context, Business, request.id):
        return build_business_response(context, business)
    user = context.user
    business = Business(
        id=request.id, name=request.name, owner_id=user.id, **context.creation_fields
    )
    context.insert(business)
    location = Location(
        business_id=business.id,
        name=request.location_name,
        timezone=request.timezone,
        language=request.language,
        **context.creation_fields,
    )
    context.insert(location)
    context.insert(
        Membership(
            user_id=user.id,
            location_id=location.id,
            kind=MemberKind.PERSON,
            display_name=user.display_name,
            role=Role.OWNER,
            **context.creation_fields,
        )
    )
    return build_business_response(context, business)


def update_location(
    context: RequestContext, location_id: str, request: LocationUpdate
) -> LocationResponse:
    require_owner(context, location_id)
    location = context.session.get_one(Location, location_id)
    for field, value in request.model_dump(exclude_none=True).items():
        setattr(location, field, value)
    return LocationResponse.model_validate(location)
