"""Limits on guessing codes and PINs. The counts are in the database, so losing Redis does not reset them."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from hanjan.clock import get_current_time
from hanjan.errors.common import RateLimitedError
from hanjan.extensions import db
from hanjan.models.failed_attempts import FailedAttempt
from hanjan.services.credentials import hash_credential
from hanjan.services.queries import execute_core

BLOCKED_UNTIL_QUERY = (
    select(FailedAttempt.expires_at)
    .where(
        FailedAttempt.key_hash == bindparam("key_hash"),
        FailedAttempt.expires_at > bindparam("now"),
        FailedAttempt.id.is_distinct_from(bindparam("own_attempt_id")),
    )
    .order_by(FailedAttempt.expires_at.desc())
    .offset(bindparam("allowed_count"))
    .limit(1)
)


@dataclass(frozen=True)
class FailureLimit:
    # What is counted, such as `pin:card:<number>`. Only its keyed hash is stored.
    key: str
    max_failure_count: int
    window: timedelta


@contextmanager
def limit_failures(*limits: FailureLimit) -> Iterator[None]:
    """Run a block that checks a credential, and count a failure against each limit if the block raises.

    Raises `RateLimitedError` instead if a limit is reached. The attempt is committed before the block
    runs, so that concurrent guesses count each other. Entering and leaving both commit: write and lock
    only after the block.
    """
    attempts = {limit: record_failure(limit) for limit in limits}
    db.session.commit()
    wait_seconds = max(_get_wait_seconds(limit, attempt.id) for limit, attempt in attempts.items())
    if not wait_seconds:
        yield
    attempt_ids = [attempt.id for attempt in attempts.values()]
    db.session.execute(delete(FailedAttempt).where(FailedAttempt.id.in_(attempt_ids)))
    db.session.commit()
    if wait_seconds:
        raise RateLimitedError(wait_seconds)


def require_below_limit(limit: FailureLimit) -> None:
    """With `record_failure`, for a caller that cannot commit first and serializes guesses with a lock."""
    if wait_seconds := _get_wait_seconds(limit):
        raise RateLimitedError(wait_seconds)


def record_failure(limit: FailureLimit) -> FailedAttempt:
    attempt = FailedAttempt(key_hash=hash_credential(limit.key), expires_at=get_current_time() + limit.window)
    db.session.add(attempt)
    return attempt


def purge_expired_attempts() -> None:
    db.session.execute(delete(FailedAttempt).where(FailedAttempt.expires_at <= get_current_time()))


def _get_wait_seconds(limit: FailureLimit, own_attempt_id: UUID | None = None) -> int:
    """Return the time until fewer than `max_failure_count` other attempts remain, or 0 if so already."""
    current_time = get_current_time()
    values = {
        "key_hash": hash_credential(limit.key),
        "now": current_time,
        "own_attempt_id": own_attempt_id,
        "allowed_count": limit.max_failure_count - 1,
    }
    blocked_until = execute_core(BLOCKED_UNTIL_QUERY, values).scalar()
    return math.ceil((blocked_until - current_time).total_seconds()) if blocked_until else 0
