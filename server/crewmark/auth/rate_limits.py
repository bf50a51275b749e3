"""Sliding-window rate limits, kept in the database so that they hold across processes."""

from dataclasses import dataclass
from datetime import timedelta

from fastapi import Request
from sqlalchemy import delete, select

from crewmark.auth.models import RateLimitAttempt
from crewmark.context import TransactionContext
from crewmark.errors import RateLimitError
from crewmark.orm import generate_id


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def require_attempt(self, context: TransactionContext, subject: str) -> None:
        """Raise RateLimitError if `subject` has no attempt left."""
        blocking_expiry = context.session.scalar(
            select(RateLimitAttempt.expires_at)
            .where(
                RateLimitAttempt.key == f"{self.name}:{subject}",
                RateLimitAttempt.expires_at > context.now,
            )
            .order_by(RateLimitAttempt.expires_at.desc())
            .offset(self.max_attempts - 1)
            .limit(1)
        )
        if blocking_expiry:
            raise RateLimitError(blocking_expiry - context.now)

    def record_attempt(self, context: TransactionContext, subject: str) -> str:
        """Count an attempt and return its id. An error raised afterwards rolls the count back."""
        attempt = RateLimitAttempt(
            id=generate_id(), key=f"{self.name}:{subject}", expires_at=context.now + self.window
        )
        context.session.add(attempt)
        return attempt.id


def refund_attempt(context: TransactionContext, attempt_id: str) -> None:
    """Keep a failure of the server, such as an SMTP outage, from using up a limit."""
    context.session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id == attempt_id))


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""
