"""Managers see every procedure of their location, and staff the published ones."""

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import NotFoundError
from crewmark.handbook.models import Procedure, ProcedureStatus
from crewmark.members.access import require_manager


def require_procedure(
    context: RequestContext, procedure_id: str
) -> tuple[Procedure, CurrentMember]:
    procedure = context.session.get(Procedure, procedure_id)
    member = context.user.members_by_location_id.get(procedure.location_id) if procedure else None
    if not procedure or not member:
        raise NotFoundError("Procedure")
    if not member.is_manager and procedure.status != ProcedureStatus.PUBLISHED:
        raise NotFoundError("Procedure")
    return procedure, member


def require_editable_procedure(
    context: RequestContext, procedure_id: str
) -> tuple[Procedure, CurrentMember]:
    procedure, _ = require_procedure(context, procedure_id)
    return procedure, require_manager(context, procedure.location_id)
