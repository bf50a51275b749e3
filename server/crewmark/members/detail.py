from crewmark.auth.models import User
from crewmark.context import RequestContext
from crewmark.members.access import require_business_member, require_member, require_membership
from crewmark.members.enrollment import list_business_memberships
from crewmark.members.models import Membership
from crewmark.members.roster import get_role_tag_keys
from crewmark.members.schemas import MemberDetail, UnassignedTask
from crewmark.members.service import build_member_response
from crewmark.tasks.template_queries import list_unassigned_templates
from crewmark.tasks.visibility import AssigneeScope


def list_unassigned_tasks(context: RequestContext, membership: Membership) -> list[UnassignedTask]:
    """Return the tasks of the member or of their role tags that nobody active can now do."""
    scope = AssigneeScope({membership.id}, get_role_tag_keys(membership.role_tags))
    return [
        UnassignedTask(template_id=template.id, title=template.title)
        for template in list_unassigned_templates(context, membership.location_id)
        if scope.includes(template)
    ]


def get_member_detail(context: RequestContext, member_id: str) -> MemberDetail:
    membership = require_membership(context, member_id)
    business_id = require_member(context, membership.location_id).business_id
    managed_location_ids = {
        member.location_id
        for member in require_business_member(context, business_id)
        if member.is_manager
    }
    user = context.session.get(User, membership.user_id) if membership.user_id else None
    return MemberDetail(
        **build_member_response(context, membership).model_dump(),
        email=user.email if user else None,
        active_location_ids=[
            sibling.location_id
            for sibling in list_business_memberships(context, membership, business_id)
            if sibling.active and sibling.location_id in managed_location_ids
        ],
        unassigned_tasks=list_unassigned_tasks(context, membership),
    )
