"""Plan limits. Writes are serializable, so each check also holds under concurrent requests."""

from collections.abc import Collection

from sqlalchemy import bindparam, select

from crewmark.businesses.models import Business, Location, Module, Plan
from crewmark.businesses.schemas import PlanUsage
from crewmark.context import RequestContext, TransactionContext
from crewmark.errors import ForbiddenError, NotFoundError, UnprocessableError
from crewmark.members.access import require_business_member
from crewmark.members.models import Membership

ACTIVE_USER_IDS_QUERY = (
    select(Membership.user_id)
    .join_from(Membership, Location)
    .where(
        Location.business_id == bindparam("business_id"),
        Membership.active,
        Membership.user_id.is_not(None),
    )
)


class PlanLimitError(UnprocessableError):
    def __init__(self, resource: str, limit: int) -> None:
        super().__init__(
            "plan_limit_reached",
            f"Plan limit reached: the limit on {resource} is {limit}.",
            {"resource": resource, "limit": limit},
        )


def get_active_user_ids(context: TransactionContext, business_id: str) -> set[str | None]:
    return set(context.session.scalars(ACTIVE_USER_IDS_QUERY, {"business_id": business_id}))


def require_seat(context: TransactionContext, business_id: str, user_id: str | None) -> None:
    """Refuse one more active person. `user_id` is None for a person who is not known yet."""
    user_ids = get_active_user_ids(context, business_id)
    staff_limit = context.session.get_one(Business, business_id).staff_limit
    if user_id not in user_ids and len(user_ids) >= staff_limit:
        raise PlanLimitError("people", staff_limit)


def set_enabled_modules(business: Business, modules: Collection[Module]) -> None:
    if len(set(modules)) > business.module_limit:
        raise PlanLimitError("modules", business.module_limit)
    business.enabled_modules = list(dict.fromkeys(modules))


def get_plan_usage(context: RequestContext, business_id: str) -> PlanUsage:
    if not any(member.is_manager for member in require_business_member(context, business_id)):
        raise ForbiddenError("The manager or owner role is required.")
    business = context.session.get_one(Business, business_id)
    return PlanUsage(
        plan=business.plan,
        staff_limit=business.staff_limit,
        active_people_count=len(get_active_user_ids(context, business_id)),
    )


def set_plan(
    context: TransactionContext, business_id: str, plan: Plan, staff_limit: int
) -> Business:
    """Change the plan. Every member stays; the modules switched on first stay on."""
    business = context.session.get(Business, business_id)
    if not business:
        raise NotFoundError(f"Business {business_id}")
    business.plan = plan
    business.staff_limit = staff_limit
    business.enabled_modules = business.enabled_modules[: business.module_limit]
    return business
