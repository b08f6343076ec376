from http import HTTPStatus
from typing import ClassVar

from hanjan.casing import to_camel_case


class ApplicationError(Exception):
    """Base of every error that the API reports. `details` must be JSON-serializable."""

    code: ClassVar[str]
    status: ClassVar[HTTPStatus] = HTTPStatus.CONFLICT

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.details = details

    def to_body(self) -> dict[str, object]:
        details = {to_camel_case(name): value for name, value in self.details.items()}
        return {"code": self.code, "message": str(self), "details": details}


def list_error_codes(error_class: type[ApplicationError] = ApplicationError) -> set[str]:
    """Return the codes of all imported subclasses of `error_class`."""
    subclasses = error_class.__subclasses__()
    return {subclass.code for subclass in subclasses}.union(*map(list_error_codes, subclasses))
