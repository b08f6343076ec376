"""The current time. Calendar dates are Asia/Seoul, whatever the zone of the server."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

SEOUL = ZoneInfo("Asia/Seoul")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_seoul_date(instant: datetime) -> date:
    return instant.astimezone(SEOUL).date()


def get_current_date() -> date:
    return get_seoul_date(get_current_time())


def get_start_of_day(day: date) -> datetime:
    return datetime.combine(day, time.min, SEOUL)
