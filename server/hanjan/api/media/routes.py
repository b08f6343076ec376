from http import HTTPStatus

from flask import Response

from hanjan.api.common.access import allow_anonymous
from hanjan.api.common.blueprint import Blueprint
from hanjan.services.images import read_image

blueprint = Blueprint("media", __name__)

MEDIA_TYPE = "image/webp"


@blueprint.get("/media/<name>")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type=MEDIA_TYPE)
def get_media_file(name: str) -> Response:
    """Get a stored image. Its name is unguessable and never reused."""
    cache_headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(read_image(name), mimetype=MEDIA_TYPE, headers=cache_headers)
