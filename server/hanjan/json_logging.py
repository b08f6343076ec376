"""Production logs: one JSON object a line. gunicorn's master imports this, so it must not import Flask."""

import logging
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.json import JsonFormatter

from hanjan.redaction import redact_text

# The id of the HTTP request or Celery task that is running.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

FREE_TEXT_FIELDS = ("message", "exception")


class RedactingJsonFormatter(JsonFormatter):
    """Our own messages hold no personal data, but a library's message or exception can."""

    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger", "exc_info": "exception"},
            timestamp="time",
        )

    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        log_data["request_id"] = current_request_id.get()
        # Celery attaches a second, unredacted copy of a task's exception.
        log_data.pop("data", None)
        for name in FREE_TEXT_FIELDS:
            if name in log_data:
                log_data[name] = redact_text(log_data[name])


def build_logging_config(level: str) -> dict[str, Any]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": RedactingJsonFormatter}},
        "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"level": level, "handlers": ["console"]},
        "loggers": {
            "alembic.runtime.plugins": {"level": "WARNING"},
            # Without a level, each adds a handler of its own, whose lines are neither JSON nor redacted.
            "engineio.server": {"level": "ERROR"},
            "socketio.server": {"level": "ERROR"},
            "gunicorn.error": {"handlers": [], "propagate": True},
            # Its lines hold the URL, which can hold a claim code or a searched phone number.
            "gunicorn.access": {"handlers": [], "propagate": False, "level": "ERROR"},
        },
    }
