"""A request id on every response and log line, and one log line per request."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request

from hanjan.json_logging import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{16,64}")


def init_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    """Keep a proxy's request id, so that its log and ours can be joined."""
    given_id = request.headers.get(REQUEST_ID_HEADER, "")
    current_request_id.set(given_id if REQUEST_ID_PATTERN.fullmatch(given_id) else uuid4().hex)
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's pattern and not its URL, which can hold a claim code or a searched phone number."""
    response.headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
    request_fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        "client_address": request.remote_addr,
    }
    logger.info("Handled a request.", extra=request_fields)
    return response
