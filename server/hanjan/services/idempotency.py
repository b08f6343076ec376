"""Idempotency keys: a money request runs at most once, and its result commits with the money."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, update
from sqlalchemy.exc import IntegrityError

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.errors.idempotency import (
    IdempotencyKeyReusedError,
    IdempotencyKeyVoidedError,
    RequestInProgressError,
)
from hanjan.errors.payments import PaymentTimeoutError
from hanjan.extensions import db
from hanjan.models.base import CURRENT_TIME, JsonObject
from hanjan.models.idempotency import IdempotencyKey, RequestState
from hanjan.services.queries import execute_core

# Well above the payment gateway's timeout, so that only a crashed request reaches it.
ABANDONED_REQUEST_AGE = timedelta(seconds=60)
KEY_RETENTION = timedelta(days=30)

INSERT_KEY = insert(IdempotencyKey).values(created_at=CURRENT_TIME)
COMPLETE_PENDING_KEYS = (
    update(IdempotencyKey)
    .where(IdempotencyKey.state == RequestState.PENDING)
    .values(state=RequestState.COMPLETED, status_code=bindparam("result_status"), body=bindparam("result"))
)
COMPLETE_ONE_KEY = COMPLETE_PENDING_KEYS.where(
    IdempotencyKey.user_id == bindparam("owner_id"), IdempotencyKey.key == bindparam("request_key")
)


def claim_key(user_id: UUID, key: str, operation: str, request_hash: str) -> IdempotencyKey | None:
    """Start the transaction of a request, or return the completed earlier request with this key."""
    earlier_request = _insert_key(
        user_id, key, RequestState.PENDING, operation=operation, request_hash=request_hash
    )
    if earlier_request is None:
        return None
    if earlier_request.state is RequestState.VOIDED:
        raise IdempotencyKeyVoidedError
    if earlier_request.request_hash != request_hash:
        raise IdempotencyKeyReusedError
    if earlier_request.state is RequestState.PENDING:
        raise RequestInProgressError
    return earlier_request


def store_result(user_id: UUID, key: str, status_code: int, body: JsonObject) -> bool:
    """Complete a pending key. Return False if it is not pending, as after `fail_abandoned_requests`."""
    values = {"owner_id": user_id, "request_key": key, "result_status": int(status_code), "result": body}
    return execute_core(COMPLETE_ONE_KEY, values).rowcount == 1


def look_up_key(user_id: UUID, key: str) -> IdempotencyKey:
    """Return the request with this key. An unknown key is voided and committed.

    A client that reads "not found" pays again under a new key, so the first request must not run
    if it is only delayed.
    """
    request = _insert_key(user_id, key, RequestState.VOIDED)
    db.session.commit()
    if request is None or request.state is RequestState.VOIDED:
        raise NotFoundError(IdempotencyKey.__name__)
    return request


def fail_abandoned_requests() -> None:
    """Store `PAYMENT_TIMEOUT` for requests that crashed after committing a pending charge."""
    error = PaymentTimeoutError()
    is_abandoned = IdempotencyKey.created_at < get_current_time() - ABANDONED_REQUEST_AGE
    values = {"result_status": int(error.status), "result": error.to_body()}
    execute_core(COMPLETE_PENDING_KEYS.where(is_abandoned), values)


def purge_expired_keys() -> None:
    db.session.execute(
        delete(IdempotencyKey).where(IdempotencyKey.created_at < get_current_time() - KEY_RETENTION)
    )


def delete_user_keys(user_id: UUID) -> None:
    """Stored results hold personal data, such as delivery addresses."""
    db.session.execute(delete(IdempotencyKey).where(IdempotencyKey.user_id == user_id))


def _insert_key(user_id: UUID, key: str, state: RequestState, **columns: str) -> IdempotencyKey | None:
    """Insert the key as the transaction's first write, or return the row that already has it.

    The insert waits for an uncommitted request with the same key, which serializes duplicates.
    """
    try:
        execute_core(INSERT_KEY, {"user_id": user_id, "key": key, "state": state, **columns})
    except IntegrityError:
        db.session.rollback()
        return db.session.get_one(IdempotencyKey, (user_id, key))
    return None
