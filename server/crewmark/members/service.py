from sqlalchemy import bindparam, select

from crewmark.context import RequestContext
from crewmark.errors import ConflictError, NotFoundError
from crewmark.members.access import (
    require_manager,
    require_member,
    require_membership,
    require_owner,
    require_role_authority,
)
from crewmark.members.enrollment import enroll_person, find_membership, list_business_memberships
from crewmark.members.lifecycle import change_role, deactivate_member, reactivate_member
from crewmark.members.machines import update_machine_fields
from crewmark.members.models import Membership, Role
from crewmark.members.schemas import MemberLocationCreate, MemberResponse, MemberUpdate
from crewmark.pagination import Page
from crewmark.shifts.presence import get_on_shift_member_ids

MEMBER_LIST_QUERY = (
    select(
        *(getattr(Membership, name) for name in MemberResponse.model_fields if name != "on_shift")
    )
    .where(Membership.location_id == bindparam("location_id"), ~Membership.deleted)
    .order_by(Membership.created_at, Membership.id)
)


def list_members(context: RequestContext, location_id: str) -> Page[MemberResponse]:
    """Return the team in the order it joined. Only managers get the deactivated members."""
    caller = require_member(context, location_id)
    on_shift_ids = get_on_shift_member_ids(context, location_id)
    if not caller.is_manager:
        on_shift_ids &= {caller.id}
    rows = context.session.execute(MEMBER_LIST_QUERY, {"location_id": location_id}).mappings()
    return Page(
        items=[
            MemberResponse(**row, on_shift=row["id"] in on_shift_ids)
            for row in rows
            if row["active"] or caller.is_manager
        ]
    )


def build_member_response(context: RequestContext, membership: Membership) -> MemberResponse:
    response = MemberResponse.model_validate(membership)
    response.on_shift = membership.id in get_on_shift_member_ids(context, membership.location_id)
    return response


def authorize_update(
    context: RequestContext, membership: Membership, request: MemberUpdate
) -> None:
    location_id = membership.location_id
    is_own_tag_change = (
        membership.user_id == context.user.id
        and request.role in (None, membership.role)
        and request.active is not False
    )
    if not is_own_tag_change:
        require_role_authority(context, location_id, membership.role)
        require_role_authority(context, location_id, request.role or membership.role)
    if request.all_locations:
        require_owner(context, location_id)


def update_member(context: RequestContext, member_id: str, request: MemberUpdate) -> MemberResponse:
    membership = require_membership(context, member_id)
    authorize_update(context, membership, request)
    business_id = require_member(context, membership.location_id).business_id
    update_machine_fields(membership, request)
    if request.role_tags is not None:
        membership.role_tags = request.role_tags
    if request.active is False:
        deactivate_member(
            context, membership, business_id, all_locations=bool(request.all_locations)
        )
    if request.role and request.role != membership.role:
        change_role(context, membership, business_id, request.role)
    if request.active and not membership.active:
        reactivate_member(context, membership, business_id)
    return build_member_response(context, membership)


def delete_member(context: RequestContext, member_id: str) -> None:
    """Remove the member from the team for good. The row stays, as the name on their records."""
    membership = require_membership(context, member_id)
    business_id = require_role_authority(
        context, membership.location_id, membership.role
    ).business_id
    deactivate_member(context, membership, business_id, all_locations=False)
    affected = [membership]
    if membership.role == Role.OWNER:
        affected = list(list_business_memberships(context, membership, business_id))
    for affected_membership in affected:
        if not affected_membership.active:
            affected_membership.deleted = True
            affected_membership.user_id = None


def add_member_to_location(
    context: RequestContext, member_id: str, request: MemberLocationCreate
) -> MemberResponse:
    """Give a person the same role and tags at another location of the business."""
    source = require_membership(context, member_id)
    business_id = require_role_authority(context, source.location_id, source.role).business_id
    if require_manager(context, request.location_id).business_id != business_id:
        raise NotFoundError("Location")
    if not source.active or not source.user_id:
        raise ConflictError("member_inactive", "Only an active person can join another location.")
    membership = find_membership(context, source.user_id, request.location_id)
    if not membership or not membership.active:
        membership = enroll_person(
            context, source.user_id, source.display_name, request.location_id, source.role
        )
        membership.role_tags = source.role_tags
    return build_member_response(context, membership)
