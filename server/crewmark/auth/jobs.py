from datetime import timedelta

from sqlalchemy import delete, or_

from crewmark.auth.models import AuthSession, RateLimitAttempt, SignInChallenge
from crewmark.context import TransactionContext
from crewmark.transactions import SystemRunner

# An expired challenge still holds its count of wrong codes.
CHALLENGE_RETENTION = timedelta(days=1)


def delete_expired_rows(context: TransactionContext) -> None:
    session, now = context.session, context.now
    session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
    session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.expires_at < now))
    session.execute(
        delete(SignInChallenge).where(
            SignInChallenge.expires_at < now - CHALLENGE_RETENTION,
            or_(SignInChallenge.locked_until.is_(None), SignInChallenge.locked_until < now),
        )
    )


async def delete_expired_credentials(runner: SystemRunner) -> None:
    await runner.write(delete_expired_rows)
