"""What a manager's Today screen shows about one location."""

from sqlalchemy import bindparam, exists, or_, select

from crewmark.businesses.schemas import LocationSummary
from crewmark.context import RequestContext
from crewmark.food_safety.fail_counts import count_temperature_fails
from crewmark.members.access import require_manager
from crewmark.members.models import Invite, InviteStatus, MemberKind, Membership
from crewmark.questions.counts import count_open_questions
from crewmark.shifts.presence import get_shift_counts
from crewmark.tasks.models import TaskTemplate

SETUP_QUERY = select(
    or_(
        exists().where(
            Membership.location_id == bindparam("location_id"),
            Membership.kind == MemberKind.PERSON,
            Membership.id != bindparam("membership_id"),
        ),
        exists().where(
            Invite.location_id == bindparam("location_id"), Invite.status == InviteStatus.PENDING
        ),
    ),
    exists().where(TaskTemplate.location_id == bindparam("location_id")),
)


def get_location_summary(context: RequestContext, location_id: str) -> LocationSummary:
    member = require_manager(context, location_id)
    business_days = {location_id: member.calendar.get_business_day(context.now)}
    parameters = {"location_id": location_id, "membership_id": member.id}
    has_team, has_any_template = context.session.execute(SETUP_QUERY, parameters).one()
    return LocationSummary(
        has_team=has_team,
        has_any_template=has_any_template,
        review_shift_count=get_shift_counts(context, [location_id])[location_id].review_count,
        temperature_fail_count=count_temperature_fails(context, business_days)[location_id],
        open_question_count=count_open_questions(context, [location_id]).get(location_id, 0),
    )
