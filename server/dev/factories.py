"""Inserts accounts, businesses and members for the demo, tests and benchmarks."""

from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import SecretStr

from crewmark.auth.sessions import create_session
from crewmark.auth.sign_in import get_or_create_user
from crewmark.businesses.models import Business, Location, Module, Plan
from crewmark.context import TransactionContext
from crewmark.members.models import MemberKind, Membership, Role

PIN_LAT, PIN_LNG = 54.6872, 25.2797


@dataclass(frozen=True)
class Account:
    user_id: str
    email: str
    name: str
    token: str


def create_account(
    context: TransactionContext, secret_key: SecretStr, email: str, name: str, locale: str = "en"
) -> Account:
    """Sign `email` in, creating the user if needed."""
    user = get_or_create_user(context, email, locale)
    user.name = user.name or name
    return Account(user.id, user.email, user.name, create_session(context, user.id, secret_key))


def create_business(context: TransactionContext, owner: Account, name: str) -> Business:
    """Create a paid business with every module on, and no location yet."""
    business = Business(
        name=name,
        owner_id=owner.user_id,
        plan=Plan.PAID,
        staff_limit=50,
        enabled_modules=list(Module),
        created_by_user_id=owner.user_id,
        created_at=context.now,
    )
    context.insert(business)
    return business


def create_location(context: TransactionContext, business: Business, name: str) -> Location:
    """Create a location in Vilnius with a 100 m geofence, and no members yet."""
    location = Location(
        business_id=business.id,
        name=name,
        lat=PIN_LAT,
        lng=PIN_LNG,
        timezone="Europe/Vilnius",
        language="en",
        created_by_user_id=business.owner_id,
        created_at=context.now,
    )
    context.insert(location)
    return location


def create_membership(
    context: TransactionContext,
    location_id: str,
    account: Account,
    role: Role = Role.STAFF,
    role_tags: Sequence[str] = (),
) -> Membership:
    membership = Membership(
        user_id=account.user_id,
        location_id=location_id,
        kind=MemberKind.PERSON,
        display_name=account.name,
        role=role,
        role_tags=list(role_tags),
        created_by_user_id=account.user_id,
        created_at=context.now,
    )
    context.insert(membership)
    return membership


def create_machine(
    context: TransactionContext,
    location_id: str,
    name: str,
    kind: MemberKind = MemberKind.ROBOT,
    role_tags: Sequence[str] = (),
    limits_c: tuple[float, float] | None = None,
) -> Membership:
    """Create a robot or a piece of equipment."""
    min_c, max_c = limits_c or (None, None)
    membership = Membership(
        location_id=location_id,
        kind=kind,
        display_name=name,
        role=Role.STAFF,
        role_tags=list(role_tags),
        min_c=min_c,
        max_c=max_c,
        created_by_user_id=context.session.get_one(Location, location_id).created_by_user_id,
        created_at=context.now,
    )
    context.insert(membership)
    return membership
