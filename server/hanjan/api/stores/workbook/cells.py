"""Reads a cell as people fill one in. A parser raises `ValueError` for a value that it cannot read."""

import re
import unicodedata
from datetime import datetime, time, timedelta
from uuid import UUID

MINUTES_PER_DAY = 24 * 60
# "26:00" is a usual way to write 02:00 of the next day.
MAX_HOUR = 30
MIDNIGHT = "00:00"

YES_WORDS = {"yes", "y", "true", "1", "o", "v", "○", "◯", "●", "✓", "✔", "예", "네", "있음", "유"}
NO_WORDS = {"no", "n", "false", "0", "x", "×", "아니요", "아니오", "없음", "무"}
CLOSED_WORDS = {"closed", "off", "x", "휴무", "휴무일", "정기휴무", "휴점", "휴일"}
ALL_DAY_WORDS = {"24시간", "24h", "24hours", "종일"}
METRES_PER_UNIT = {"km": 1_000, "m": 1}

NUMBER = re.compile(r"[+-]?([0-9]+|[0-9]{1,3}(,[0-9]{3})+)(\.[0-9]+)?")
CLOCK_TIME = re.compile(
    r"(?:익일|다음날)?(?P<prefix>오전|오후|새벽|am|pm)?"
    r"(?P<hour>[0-9]{1,2})(?:[:시](?:(?P<minute>[0-5]?[0-9])분?(?::00)?)?)?(?P<suffix>am|pm)?"
)


def parse_text(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value).replace("\u200b", "").replace("\ufeff", "").strip()


def get_keyword(value: object) -> str:
    """Return the text without the differences of width, case and spacing."""
    return "".join(unicodedata.normalize("NFKC", parse_text(value)).split()).casefold()


def is_blank(value: object) -> bool:
    return get_keyword(value) in ("", "-")


def parse_id(value: object) -> UUID:
    return UUID(get_keyword(value))


def parse_number(value: object) -> float:
    text = get_keyword(value).removeprefix("'")
    if not NUMBER.fullmatch(text):
        raise ValueError(f"{text!r} is not a number.")
    return float(text.replace(",", ""))


def parse_metres(value: object) -> int:
    text = get_keyword(value)
    if text in NO_WORDS:
        return 0
    for unit, metres in METRES_PER_UNIT.items():
        if text.endswith(unit):
            return _require_integer(parse_number(text.removesuffix(unit)) * metres)
    return _require_integer(parse_number(text))


def parse_seconds(value: object) -> int:
    return _require_integer(parse_number(get_keyword(value).removesuffix("초").removesuffix("s")))


def parse_yes_no(value: object) -> bool:
    word = get_keyword(value)
    if word not in YES_WORDS | NO_WORDS:
        raise ValueError(f"{word!r} is neither yes nor no.")
    return word in YES_WORDS


def parse_clock_time(value: object) -> str:
    """Return "HH:MM" for an Excel time or for text such as 7:00, 0700, 오후 10시 or 24:00."""
    match value:
        case time() | datetime():
            minutes = round(value.hour * 60 + value.minute + value.second / 60)
        case timedelta():
            minutes = round(value.total_seconds() / 60)
        case float() if 0 < value < 1:
            # An Excel time in a cell that lost its format is a fraction of a day.
            minutes = round(value * MINUTES_PER_DAY)
        case _:
            minutes = _parse_minutes(get_keyword(value))
    hour, minute = divmod(minutes % MINUTES_PER_DAY, 60)
    return f"{hour:02d}:{minute:02d}"


def _parse_minutes(text: str) -> int:
    match = CLOCK_TIME.fullmatch(re.sub(r"^([0-9]{1,2})([0-9]{2})$", r"\1:\2", text))
    if match is None:
        raise ValueError(f"{text!r} is not a time.")
    hour = int(match["hour"])
    period = match["prefix"] or match["suffix"]
    if hour > (12 if period else MAX_HOUR):
        raise ValueError(f"The hour of {text!r} is out of range.")
    if period:
        hour = hour % 12 + (12 if period in ("오후", "pm") else 0)
    return hour * 60 + int(match["minute"] or 0)


def _require_integer(number: float) -> int:
    rounded_number = round(number, 6)
    if not rounded_number.is_integer():
        raise ValueError(f"{number} is not a whole number.")
    return int(rounded_number)
