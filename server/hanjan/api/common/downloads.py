from http import HTTPStatus
from io import BytesIO

from flask import Response, send_file

from hanjan.api.common.access import View
from hanjan.api.common.blueprint import Blueprint

WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def document_workbook_response(blueprint: Blueprint) -> View:
    """Return the decorator that takes the place of `blueprint.response` on a view that sends a workbook."""
    decorator: View = blueprint.response(
        HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type=WORKBOOK_MEDIA_TYPE
    )
    return decorator


def send_workbook(content: bytes, file_name: str) -> Response:
    response = send_file(BytesIO(content), WORKBOOK_MEDIA_TYPE, as_attachment=True, download_name=file_name)
    response.cache_control.no_store = True
    return response
