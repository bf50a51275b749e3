from datetime import timedelta

from crewmark.members.invites import create_invite
from crewmark.members.models import Role
from crewmark.members.schemas import InviteCreate
from crewmark.orm import generate_id
from dev.demo.business import MARTA, Demo

# Days since it was issued, address and role tags.
PENDING_INVITES = ((2, "ieva@example.com", ["Barista"]), (1, None, ["Cleaner"]))


def seed_members(demo: Demo) -> None:
    for days_ago, email, role_tags in PENDING_INVITES:
        request = InviteCreate(
            id=generate_id(),
            location_id=demo.old_town.id,
            role=Role.STAFF,
            role_tags=role_tags,
            email=email,
        )
        context = demo.get_context(MARTA, demo.now - timedelta(days=days_ago))
        create_invite(context, request, demo.settings.secret_key)
