from unicodedata import normalize

from sqlalchemy import delete, select

from crewmark.businesses.models import Business, Location
from crewmark.businesses.plans import set_enabled_modules
from crewmark.businesses.schemas import (
    BusinessCreate,
    BusinessResponse,
    BusinessUpdate,
    LocationCreate,
    LocationResponse,
    LocationUpdate,
)
from crewmark.context import RequestContext
from crewmark.errors import UnprocessableError
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_business_member, require_business_owner, require_owner
from crewmark.members.enrollment import enroll_person, list_owners
from crewmark.members.models import Membership, Role
from crewmark.tasks.generation import reapply_templates

MAX_LOCATION_COUNT = 200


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
        require_business_member(context, business.id)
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
    enroll_person(context, user.id, user.display_name, location.id, Role.OWNER)
    return build_business_response(context, business)


def update_business(
    context: RequestContext, business_id: str, request: BusinessUpdate
) -> BusinessResponse:
    require_business_owner(context, business_id)
    business = context.session.get_one(Business, business_id)
    business.name = request.name or business.name
    if request.enabled_modules is not None:
        set_enabled_modules(business, request.enabled_modules)
    return build_business_response(context, business)


def get_name_key(name: str) -> str:
    """Keep letters and digits only: phone keyboards replace quotes and dashes as they are typed."""
    return "".join(filter(str.isalnum, normalize("NFC", name.casefold()))) or name


def delete_next_location(context: RequestContext, business_id: str, confirmed_name: str) -> bool:
    """Delete one location, or the business with its last one, and return whether any is left.

    Foreign keys delete every record below them.
    """
    require_business_owner(context, business_id)
    name = context.session.get_one(Business, business_id).name
    if get_name_key(confirmed_name) != get_name_key(name):
        raise UnprocessableError("business_name_mismatch", "name differs from the business's name.")
    location_id, *other_ids = context.session.scalars(
        select(Location.id).where(Location.business_id == business_id)
    )
    if other_ids:
        context.session.execute(delete(Location).where(Location.id == location_id))
    else:
        context.session.execute(delete(Business).where(Business.id == business_id))
    return bool(other_ids)


def create_location(context: RequestContext, request: LocationCreate) -> LocationResponse:
    require_business_owner(context, request.business_id)
    if location := find_replayed_record(context, Location, request.id):
        require_owner(context, location.id)
        return LocationResponse.model_validate(location)
    if len(require_business_member(context, request.business_id)) >= MAX_LOCATION_COUNT:
        raise UnprocessableError(
            "too_many_locations",
            f"A business has at most {MAX_LOCATION_COUNT} locations.",
            {"limit": MAX_LOCATION_COUNT},
        )
    location = Location(**request.model_dump(), **context.creation_fields)
    context.insert(location)
    for owner in list_owners(context, request.business_id):
        enroll_person(context, owner.user_id, owner.display_name, location.id, Role.OWNER)
    return LocationResponse.model_validate(location)


def update_location(
    context: RequestContext, location_id: str, request: LocationUpdate
) -> LocationResponse:
    require_owner(context, location_id)
    location = context.session.get_one(Location, location_id)
    previous_calendar = location.calendar
    for field, value in request.model_dump(exclude_none=True).items():
        setattr(location, field, value)
    if (location.lat is None) != (location.lng is None):
        raise UnprocessableError("validation_failed", "The first pin needs both lat and lng.")
    if location.calendar != previous_calendar:
        reapply_templates(context, location_id)
    return LocationResponse.model_validate(location)
