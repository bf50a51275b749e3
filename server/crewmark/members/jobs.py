from datetime import timedelta

from sqlalchemy import delete

from crewmark.context import TransactionContext
from crewmark.members.models import Invite
from crewmark.transactions import SystemRunner

# Until then, a code is refused as used, revoked or expired instead of wrong.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


def delete_invite_rows(context: TransactionContext) -> None:
    earliest_expiry = context.now - EXPIRED_INVITE_RETENTION
    context.session.execute(delete(Invite).where(Invite.expires_at < earliest_expiry))


async def delete_expired_invites(runner: SystemRunner) -> None:
    await runner.write(delete_invite_rows)
