"""Which optional modules a business has switched on."""

from sqlalchemy import bindparam, select

from crewmark.businesses.models import Business, Module
from crewmark.context import TransactionContext
from crewmark.errors import ForbiddenError

ENABLED_MODULES_QUERY = select(Business.enabled_modules).where(
    Business.id == bindparam("business_id")
)


def get_enabled_modules(context: TransactionContext, business_id: str) -> set[Module]:
    result = context.session.execute(ENABLED_MODULES_QUERY, {"business_id": business_id})
    return {Module(name) for name in result.scalar_one()}


def require_module(context: TransactionContext, business_id: str, module: Module) -> None:
    if module not in get_enabled_modules(context, business_id):
        raise ForbiddenError(f"The {module} module is switched off.", "module_disabled")
