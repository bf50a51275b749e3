"""Invite codes. A code is derived from its invite's id, so the database holds only a keyed hash."""

import hmac
from unicodedata import normalize

from pydantic import SecretStr

# Without 0, O, 1, I and L, which are confused when read aloud or copied by hand.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def compute_digest(message: str, secret_key: SecretStr) -> bytes:
    return hmac.digest(secret_key.get_secret_value().encode(), message.encode(), "sha256")


def derive_invite_code(invite_id: str, secret_key: SecretStr) -> str:
    digest = compute_digest(f"invite_id:{invite_id}", secret_key)
    return "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in digest[:CODE_LENGTH])


def hash_invite_code(code: str, secret_key: SecretStr) -> str:
    """Hash a code as typed. Case, spaces and punctuation are ignored."""
    canonical_code = "".join(filter(str.isalnum, normalize("NFKC", code))).upper()
    return compute_digest(f"invite_code:{canonical_code}", secret_key).hex()
