import hashlib
import json
import re
from collections.abc import Callable
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Response, jsonify, make_response, request
from marshmallow import Schema, ValidationError, fields, validate

from hanjan.api.common.access import get_current_user
from hanjan.errors.base import ApplicationError
from hanjan.errors.idempotency import IdempotencyKeyRequiredError
from hanjan.errors.payments import PaymentTimeoutError
from hanjan.extensions import db
from hanjan.models.base import JsonObject
from hanjan.services.idempotency import claim_key, store_result

KEY_PATTERN = re.compile(r"^[A-Za-z0-9._:-]{1,128}$")


class KeyHeaderSchema(Schema):
    idempotency_key = fields.String(
        data_key="Idempotency-Key", required=True, validate=validate.Regexp(KEY_PATTERN)
    )

    def handle_error(self, error: ValidationError, data: Any, **kwargs: Any) -> None:
        raise IdempotencyKeyRequiredError from error


def run_idempotently(
    key: str, operation: str, status: HTTPStatus, run_operation: Callable[[], JsonObject]
) -> Response:
    """Run the operation and commit its result with its writes, or replay the stored result."""
    user_id = get_current_user().id
    if earlier_request := claim_key(user_id, key, operation, _hash_request()):
        return make_response(jsonify(earlier_request.body), earlier_request.status_code)
    try:
        body = run_operation()
    except ApplicationError as error:
        _store_refusal(user_id, key, error)
        raise
    if not store_result(user_id, key, status, body):
        # The key was given up as crashed. The rollback leaves any charge pending, to be cancelled.
        raise PaymentTimeoutError
    db.session.commit()
    return make_response(jsonify(body), status)


def _store_refusal(user_id: UUID, key: str, error: ApplicationError) -> None:
    """Store the refusal if the key was committed with a charge. Otherwise the rollback frees the key."""
    db.session.rollback()
    store_result(user_id, key, error.status, error.to_body())
    db.session.commit()


def _hash_request() -> str:
    canonical_request = json.dumps([request.full_path, request.get_json(silent=True)], sort_keys=True)
    return hashlib.sha256(canonical_request.encode()).hexdigest()
