from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider


class ResponseJsonProvider(DefaultJSONProvider):
    """Writes responses with orjson, which is several times faster than the standard library."""

    def response(self, *args: Any, **kwargs: Any) -> Response:
        [body] = args or [kwargs]
        return Response(orjson.dumps(body), mimetype=self.mimetype)
