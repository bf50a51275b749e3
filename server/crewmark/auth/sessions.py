"""Revocable sessions. A token is a signed JWT that carries its session's random key."""

from datetime import datetime, timedelta
from functools import lru_cache
from hashlib import sha256
from secrets import token_urlsafe

import jwt
from pydantic import SecretStr
from sqlalchemy import and_, bindparam, delete, select
from sqlalchemy.orm import Session

from crewmark.auth.models import AuthSession, User
from crewmark.business_day import BusinessCalendar
from crewmark.businesses.models import Location
from crewmark.context import CurrentMember, CurrentUser, RequestContext, TransactionContext
from crewmark.errors import UnauthorizedError
from crewmark.members.models import Membership

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

# Built once, because every request runs it.
CURRENT_USER_QUERY = (
    select(
        User.id,
        User.email,
        User.name,
        User.locale,
        Membership.id.label("membership_id"),
        Membership.location_id,
        Membership.role,
        Membership.display_name,
        Membership.role_tags,
        Location.business_id,
        Location.timezone,
        Location.day_start_hour,
    )
    .join_from(AuthSession, User)
    .outerjoin(Membership, and_(Membership.user_id == User.id, Membership.active))
    .outerjoin(Location, Location.id == Membership.location_id)
    .where(AuthSession.id == bindparam("session_id"))
)


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "The bearer token is invalid, expired or revoked.")


def hash_session_key(session_key: str) -> str:
    return sha256(session_key.encode()).hexdigest()


def encode_token(session_key: str, expires_at: datetime, secret_key: SecretStr) -> str:
    claims = {"sid": session_key, "exp": expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


# Only the signature check is cached. Expiry and revocation are checked on every request.
@lru_cache(maxsize=4096)
def verify_token(token: str, secret_key: SecretStr) -> tuple[str, int]:
    """Return the session key and the expiry timestamp of a correctly signed token."""
    try:
        # PyJWT would compare `exp` with the system clock instead of the injected one.
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            [TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    return claims["sid"], claims["exp"]


def decode_session_key(token: str, secret_key: SecretStr, now: datetime) -> str:
    session_key, expiry_timestamp = verify_token(token, secret_key)
    if expiry_timestamp <= now.timestamp():
        raise InvalidSessionError
    return session_key


def decode_token(token: str, secret_key: SecretStr, now: datetime) -> str:
    """Return the session id of a correctly signed, unexpired token."""
    return hash_session_key(decode_session_key(token, secret_key, now))


def create_session(context: TransactionContext, user_id: str, secret_key: SecretStr) -> str:
    """Start a session and return its first token."""
    session_key = token_urlsafe(32)
    expires_at = context.now + TOKEN_LIFETIME
    context.session.add(
        AuthSession(id=hash_session_key(session_key), user_id=user_id, expires_at=expires_at)
    )
    return encode_token(session_key, expires_at, secret_key)


def extend_session(context: RequestContext, token: str, secret_key: SecretStr) -> str:
    """Return a fresh token. The old one stays valid, so a lost response signs nobody out."""
    auth_session = context.session.get_one(AuthSession, context.user.session_id)
    auth_session.expires_at = context.now + TOKEN_LIFETIME
    session_key = decode_session_key(token, secret_key, context.now)
    return encode_token(session_key, auth_session.expires_at, secret_key)


def revoke_session(context: RequestContext) -> None:
    """Invalidate every token of the session. Its push device is deleted by cascade."""
    context.session.execute(delete(AuthSession).where(AuthSession.id == context.user.session_id))


def load_current_user(session: Session, session_id: str) -> CurrentUser:
    rows = session.connection().execute(CURRENT_USER_QUERY, {"session_id": session_id}).all()
    if not rows:
        raise InvalidSessionError
    members = {
        row.location_id: CurrentMember(
            id=row.membership_id,
            location_id=row.location_id,
            business_id=row.business_id,
            role=row.role,
            display_name=row.display_name,
            role_tags=row.role_tags,
            calendar=BusinessCalendar(row.timezone, row.day_start_hour),
        )
        for row in rows
        if row.membership_id
    }
    user = rows[0]
    return CurrentUser(user.id, user.email, user.name, user.locale, session_id, members)
