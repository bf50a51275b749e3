"""Sign-in by a code sent by email."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from secrets import randbelow

from pydantic import SecretStr
from sqlalchemy import select

from crewmark.auth.models import SignInChallenge, User
from crewmark.auth.rate_limits import RateLimit
from crewmark.auth.schemas import CodeRequest, VerifyRequest
from crewmark.auth.sessions import create_session
from crewmark.context import TransactionContext
from crewmark.errors import RateLimitError

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)
EMAIL_RATE_LIMIT = RateLimit("sign_in_email", 5, timedelta(minutes=15))
# A whole team can share one Wi-Fi address.
ADDRESS_RATE_LIMIT = RateLimit("sign_in_address", 100, timedelta(minutes=15))


@dataclass(frozen=True)
class IssuedCode:
    code: str
    language: str
    email_attempt_id: str


def hash_code(email: str, code: str, secret_key: SecretStr) -> str:
    key = secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), sha256).hexdigest()


def find_user(context: TransactionContext, email: str) -> User | None:
    return context.session.scalar(select(User).where(User.email == email))


def get_or_create_user(context: TransactionContext, email: str, locale: str) -> User:
    user = find_user(context, email) or User(email=email, locale=locale, created_at=context.now)
    context.session.add(user)
    context.session.flush()
    return user


def issue_code(
    context: TransactionContext, request: CodeRequest, client_address: str, secret_key: SecretStr
) -> IssuedCode:
    """Replace the address's code with a new one."""
    EMAIL_RATE_LIMIT.require_attempt(context, request.email)
    ADDRESS_RATE_LIMIT.require_attempt(context, client_address)
    ADDRESS_RATE_LIMIT.record_attempt(context, client_address)
    email_attempt_id = EMAIL_RATE_LIMIT.record_attempt(context, request.email)
    code = f"{randbelow(1_000_000):06d}"
    context.session.merge(
        SignInChallenge(
            email=request.email,
            code_hash=hash_code(request.email, code, secret_key),
            expires_at=context.now + CODE_LIFETIME,
        )
    )
    user = find_user(context, request.email)
    return IssuedCode(code, user.locale if user else request.locale, email_attempt_id)


def verify_code(
    context: TransactionContext, request: VerifyRequest, secret_key: SecretStr
) -> str | None:
    """Return a session token. A wrong code returns None, so that its count is committed."""
    challenge = context.session.get(SignInChallenge, request.email)
    if not challenge:
        return None
    if challenge.locked_until and challenge.locked_until > context.now:
        raise RateLimitError(challenge.locked_until - context.now, "sign_in_locked")
    code_hash = hash_code(request.email, request.code, secret_key)
    if challenge.expires_at <= context.now or not hmac.compare_digest(
        challenge.code_hash, code_hash
    ):
        record_failure(context, challenge)
        return None
    context.session.delete(challenge)
    user = get_or_create_user(context, request.email, request.locale)
    return create_session(context, user.id, secret_key)


def record_failure(context: TransactionContext, challenge: SignInChallenge) -> None:
    challenge.failure_count += 1
    if challenge.failure_count >= MAX_FAILURE_COUNT:
        challenge.failure_count = 0
        challenge.locked_until = context.now + LOCK_DURATION
