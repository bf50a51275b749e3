"""Who may see and change a shift. A colleague's shift does not exist for staff."""

from crewmark.context import CurrentMember, RequestContext
from crewmark.errors import NotFoundError
from crewmark.members.access import require_member
from crewmark.members.models import Role
from crewmark.shifts.models import Shift


def get_shift_and_caller(context: RequestContext, shift_id: str) -> tuple[Shift, CurrentMember]:
    shift = context.require_record(Shift, shift_id)
    return shift, require_member(context, shift.location_id)


def get_own_shift(context: RequestContext, shift_id: str) -> Shift:
    shift, caller = get_shift_and_caller(context, shift_id)
    if shift.membership_id != caller.id:
        raise NotFoundError("Record")
    return shift


def can_review(context: RequestContext, shift: Shift) -> bool:
    """A manager's own hours need a second person. An owner's do not."""
    caller = require_member(context, shift.location_id)
    return caller.role == Role.OWNER or (caller.is_manager and shift.user_id != context.user.id)
