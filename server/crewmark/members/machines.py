"""Robots and equipment: members that receive tasks and checks but do not sign in."""

from sqlalchemy import func, select

from crewmark.context import RequestContext
from crewmark.errors import UnprocessableError
from crewmark.idempotency import find_replayed_record
from crewmark.members.access import require_manager
from crewmark.members.models import MemberKind, Membership, Role
from crewmark.members.schemas import MemberCreate, MemberResponse, MemberUpdate

MAX_MACHINE_COUNT = 500


def set_temperature_limits(
    membership: Membership, min_c: float | None, max_c: float | None
) -> None:
    if min_c is not None or max_c is not None:
        if membership.kind != MemberKind.EQUIPMENT:
            raise UnprocessableError("validation_failed", "minC and maxC apply to equipment only.")
        if min_c is None or max_c is None or min_c > max_c:
            raise UnprocessableError(
                "validation_failed", "minC and maxC must be given together, with minC <= maxC."
            )
    membership.min_c, membership.max_c = min_c, max_c


def create_machine(context: RequestContext, request: MemberCreate) -> MemberResponse:
    require_manager(context, request.location_id)
    if membership := find_replayed_record(context, Membership, request.id):
        require_manager(context, membership.location_id)
        return MemberResponse.model_validate(membership)
    machine_count = context.session.execute(
        select(func.count()).where(
            Membership.location_id == request.location_id,
            Membership.kind != MemberKind.PERSON,
            ~Membership.deleted,
        )
    ).scalar_one()
    if machine_count >= MAX_MACHINE_COUNT:
        raise UnprocessableError(
            "too_many_machines",
            f"A location has at most {MAX_MACHINE_COUNT} robots and pieces of equipment.",
            {"limit": MAX_MACHINE_COUNT},
        )
    membership = Membership(
        id=request.id,
        location_id=request.location_id,
        kind=request.kind,
        display_name=request.display_name,
        role=Role.STAFF,
        role_tags=request.role_tags,
        **context.creation_fields,
    )
    set_temperature_limits(membership, request.min_c, request.max_c)
    context.insert(membership)
    return MemberResponse.model_validate(membership)


def update_machine_fields(membership: Membership, request: MemberUpdate) -> None:
    if request.display_name:
        if membership.kind == MemberKind.PERSON:
            raise UnprocessableError("validation_failed", "A person sets their own displayName.")
        membership.display_name = request.display_name
    set_temperature_limits(
        membership,
        request.min_c if "min_c" in request.model_fields_set else membership.min_c,
        request.max_c if "max_c" in request.model_fields_set else membership.max_c,
    )
