from http import HTTPStatus

from hanjan.errors.base import ApplicationError


class BadRequestError(ApplicationError):
    code = "BAD_REQUEST"
    status = HTTPStatus.BAD_REQUEST


class UnauthenticatedError(ApplicationError):
    code = "UNAUTHENTICATED"
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApplicationError):
    code = "FORBIDDEN"
    status = HTTPStatus.FORBIDDEN


class SelfServiceError(ApplicationError):
    code = "SELF_SERVICE_FORBIDDEN"
    status = HTTPStatus.FORBIDDEN

    def __init__(self) -> None:
        super().__init__("Staff and operators cannot act on their own card, order or account.")


class NotFoundError(ApplicationError):
    code = "NOT_FOUND"
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__(f"{resource_name} was not found.", resource=resource_name)


class PayloadTooLargeError(ApplicationError):
    code = "PAYLOAD_TOO_LARGE"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApplicationError):
    code = "INVALID_INPUT"
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, fields: dict[str, list[str]]) -> None:
        """`fields` maps a camelCase path, such as `items.0.quantity`, to its messages."""
        super().__init__(f"Invalid input in: {', '.join(fields)}.", fields=fields)


class RateLimitedError(ApplicationError):
    code = "RATE_LIMITED"
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Too many requests; retry in {retry_after_seconds} seconds.",
            retry_after_seconds=retry_after_seconds,
        )


class InternalError(ApplicationError):
    code = "INTERNAL_ERROR"
    status = HTTPStatus.INTERNAL_SERVER_ERROR


class ServiceUnavailableError(ApplicationError):
    code = "SERVICE_UNAVAILABLE"
    status = HTTPStatus.SERVICE_UNAVAILABLE


class AccountInactiveError(ApplicationError):
    code = "ACCOUNT_INACTIVE"

    def __init__(self) -> None:
        super().__init__("The account is deleted or its deletion is in progress.")
