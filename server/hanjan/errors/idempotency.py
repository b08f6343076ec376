from http import HTTPStatus

from hanjan.errors.base import ApplicationError


class IdempotencyKeyRequiredError(ApplicationError):
    code = "IDEMPOTENCY_KEY_REQUIRED"
    status = HTTPStatus.BAD_REQUEST

    def __init__(self) -> None:
        super().__init__("The Idempotency-Key header must hold 1 to 128 letters, digits or `._:-`.")


class IdempotencyKeyReusedError(ApplicationError):
    code = "IDEMPOTENCY_KEY_REUSED"
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self) -> None:
        super().__init__(
            "The Idempotency-Key was used for a different request.",
            fields={"Idempotency-Key": ["Already used for a different request."]},
        )


class IdempotencyKeyVoidedError(ApplicationError):
    code = "IDEMPOTENCY_KEY_VOIDED"

    def __init__(self) -> None:
        super().__init__("A lookup reported this Idempotency-Key as unused; send the request with a new key.")


class RequestInProgressError(ApplicationError):
    code = "REQUEST_IN_PROGRESS"

    def __init__(self) -> None:
        super().__init__("The first request with this Idempotency-Key is still running.")
