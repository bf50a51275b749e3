from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from crewmark.orm import Base, Record, UserId, generate_id


class User(Record):
    __tablename__ = "users"

    auth_id: Mapped[str] = mapped_column(default=generate_id)
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until a new user gives their name.
    name: Mapped[str] = mapped_column(default="")
    locale: Mapped[str]
    muted_notification_kinds: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime]


class AuthSession(Record):
    """`id` is the SHA-256 hash of the random key inside the session's tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInChallenge(Base):
    """One row an email address, so wrong codes stay counted when a new code is requested."""

    __tablename__ = "sign_in_challenges"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class RateLimitAttempt(Record):
    __tablename__ = "rate_limit_attempts"
    __table_args__ = (Index(None, "key", "expires_at"),)

    key: Mapped[str]
    expires_at: Mapped[datetime]
