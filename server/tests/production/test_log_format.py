import json
import logging

import pytest

from hanjan.json_logging import RedactingJsonFormatter
from hanjan.redaction import redact_text


def format_record(**attributes):
    return RedactingJsonFormatter().format(logging.makeLogRecord(attributes))


@pytest.mark.parametrize(
    ("template", "sensitive_text"),
    [
        ("SMS to {} failed", "+821012345678"),
        ("번호{}입니다", "010-1234-5678"),
        ("Mail to <{}> failed", "member@example.com"),
        ('{{"code":{}}}', "482913"),
        ("PIN {}", "00481234"),
        ("pinHash={}", "ab12" * 16),
        ("Card {}", "6012 3456 7890 1234"),
        ("Bearer {}", "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-bmF0_dXJl"),
        ("Exception on /gifts/{}/claim [POST]", "k7Qm2XwRb9LcT4nVz8HsD"),
        ("hanjan://g/{}", "k7Qm2XwRb9LcT4nVz8HsD"),
        ("Connected to redis://{}@cache.internal:6379", "hanjan:hunter2"),
        ("DETAIL:{}\n[SQL: INSERT]", "  Failing row contains (왕십리로 83)."),
    ],
)
def test_sensitive_text_is_redacted(template, sensitive_text):
    assert redact_text(template.format(sensitive_text)) == template.format("[redacted]")


@pytest.mark.parametrize(
    "text",
    [
        "payment 01234567-8901-7234-8567-890123456789 failed",
        "at render (index.bundle:1:1284377)",
        "succeeded in 0.0764512s",
    ],
)
def test_ids_and_source_positions_are_kept(text):
    assert redact_text(text) == text


def test_record_is_one_line_of_json():
    line = format_record(msg="First\nsecond %s", args=("+821012345678",), levelname="INFO")

    assert "\n" not in line
    assert json.loads(line).items() >= {"level": "INFO", "message": "First\nsecond [redacted]"}.items()


def test_exception_text_is_redacted():
    error = ValueError("No member has +821012345678")

    line = format_record(exc_info=(ValueError, error, None), data={"exc": repr(error)})

    assert json.loads(line)["exception"] == "ValueError: No member has [redacted]"
    assert "1012345678" not in line
