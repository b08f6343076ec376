"""Turns every error, from any layer, into `{code, message, details}`."""

import logging
import math
import time
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from flask import Flask, Response, jsonify
from flask_limiter import RateLimitExceeded
from limits.errors import StorageError
from marshmallow import Schema, fields, validate
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from hanjan.api.common.schemas import ResponseSchema
from hanjan.errors.base import ApplicationError, list_error_codes
from hanjan.errors.common import (
    BadRequestError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
    UnauthenticatedError,
)
from hanjan.extensions import jwt, limiter
from hanjan.gateways.protocols import GatewayUnavailableError

logger = logging.getLogger(__name__)

DEPENDENCY_ERRORS = (OperationalError, PoolTimeoutError, RedisError, StorageError, GatewayUnavailableError)


def define_error_schema() -> type[Schema]:
    """Call it after importing the routes, which import every error class."""
    return ResponseSchema.from_dict(
        {
            "code": fields.String(validate=validate.OneOf(sorted(list_error_codes()))),
            "message": fields.String(),
            "details": fields.Dict(keys=fields.String()),
        },
        name="ErrorSchema",
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApplicationError, create_error_response)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    for error_class in DEPENDENCY_ERRORS:
        app.register_error_handler(error_class, handle_dependency_error)


def create_error_response(error: ApplicationError) -> Response:
    response = jsonify(error.to_body())
    response.status_code = error.status
    if retry_after_seconds := error.details.get("retry_after_seconds"):
        response.headers["Retry-After"] = str(retry_after_seconds)
    return response


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.expired_token_loader
@jwt.user_lookup_error_loader
def handle_invalid_token(*_arguments: object) -> Response:
    return create_error_response(UnauthenticatedError("The access token is missing, invalid or revoked."))


def handle_http_error(error: HTTPException) -> Response:
    match error.code:
        case HTTPStatus.NOT_FOUND:
            return create_error_response(NotFoundError("Route"))
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return create_error_response(PayloadTooLargeError("The request body exceeds the size limit."))
        case HTTPStatus.UNPROCESSABLE_ENTITY:
            # webargs nests the messages under their location, such as "json" or "query".
            [messages] = vars(error)["data"]["messages"].values()
            return create_error_response(InvalidInputError(dict(flatten_messages(messages))))
        case HTTPStatus.INTERNAL_SERVER_ERROR:
            return create_error_response(InternalError("The server failed to handle the request."))
    response = create_error_response(BadRequestError(f"{error.name}: {error.description}"))
    response.status_code = error.code or HTTPStatus.BAD_REQUEST
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def handle_rate_limit(_error: RateLimitExceeded) -> Response:
    reset_time = max(limit.reset_at for limit in limiter.current_limits if limit.breached)
    return create_error_response(RateLimitedError(max(1, math.ceil(reset_time - time.time()))))


def handle_dependency_error(error: Exception) -> Response:
    logger.error("A dependency is unavailable.", exc_info=error)
    return create_error_response(ServiceUnavailableError("A service that this request needs is unavailable."))


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    if isinstance(messages, dict):
        for name, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(name)))
    else:
        # The name of an unknown field is the caller's text, and can hold a lone surrogate.
        yield ".".join(path).encode(errors="replace").decode(), messages
