"""What the upload routes share."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import request
from flask_smorest.fields import Upload
from marshmallow import Schema

from hanjan.api.common.access import View
from hanjan.extensions import db

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class PhotoUploadSchema(Schema):
    photo = Upload(required=True)


def allow_upload(max_file_bytes: int) -> Callable[[View], View]:
    """Raise the body size limit for one route. Goes between the access rule and `arguments`."""

    def decorate(view: View) -> View:
        @wraps(view)
        def raise_size_limit(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
            # A phone can take minutes to send the body, so the access check's connection is released.
            db.session.commit()
            return view(*args, **kwargs)

        return raise_size_limit

    return decorate
