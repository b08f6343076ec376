"""Codes and PINs: random digits, and the keyed hashes that the database keeps in their place."""

import hashlib
import hmac
import secrets

from hanjan.config import get_config


def generate_digits(digit_count: int) -> str:
    return f"{secrets.randbelow(10**digit_count):0{digit_count}d}"


def hash_credential(credential: str) -> str:
    return hmac.new(get_config().credential_key.encode(), credential.encode(), hashlib.sha256).hexdigest()


def is_credential_valid(credential: str, stored_hash: str | None) -> bool:
    return hmac.compare_digest(hash_credential(credential), stored_hash or "")
