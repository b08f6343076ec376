import logging
from http import HTTPStatus

from marshmallow import fields

from hanjan.api.common.access import allow_anonymous
from hanjan.api.common.blueprint import Blueprint
from hanjan.api.common.fields import Text
from hanjan.api.common.schemas import RequestSchema
from hanjan.extensions import limiter
from hanjan.redaction import redact_text

logger = logging.getLogger(__name__)

blueprint = Blueprint("client_errors", __name__)

ADDRESS_LIMIT = "20 per minute"
MAX_LOGGED_LENGTH = 8_000


class ErrorText(fields.String):
    """Cut and redacted instead of refused, because the app cannot correct an exception's text."""

    def _deserialize(self, value: object, *args: object, **kwargs: object) -> str:
        if not isinstance(value, str):
            raise self.make_error("invalid")
        return redact_text(value[:MAX_LOGGED_LENGTH])


class ClientErrorReportSchema(RequestSchema):
    name = ErrorText(required=True)
    message = ErrorText(required=True)
    stack = ErrorText(allow_none=True)
    is_fatal = fields.Boolean()
    app_version = Text(max_length=40, allow_none=True)
    platform = Text(max_length=40, allow_none=True)
    os_version = Text(max_length=40, allow_none=True)


@blueprint.post("/client-errors")
@allow_anonymous
@limiter.limit(ADDRESS_LIMIT)
@blueprint.arguments(ClientErrorReportSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def report_client_error(report: dict[str, object]) -> None:
    """Write an uncaught error of the app to the server's log, with nothing that identifies the member."""
    logger.warning("The app reported an uncaught error.", extra={"client_error": report})
