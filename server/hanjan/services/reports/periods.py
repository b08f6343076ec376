from dataclasses import dataclass
from datetime import date, datetime, timedelta

from hanjan.clock import get_current_date, get_start_of_day

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """Asia/Seoul days, both ends included. It is empty when `end_date` precedes `start_date`."""

    start_date: date
    end_date: date

    @property
    def start_time(self) -> datetime:
        return get_start_of_day(self.start_date)

    @property
    def end_time(self) -> datetime:
        """The first instant after the period."""
        return get_start_of_day(self.end_date + ONE_DAY)

    def list_days(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + ONE_DAY * offset for offset in range(day_count)]


def get_recent_period(day_count: int) -> Period:
    today = get_current_date()
    return Period(today - ONE_DAY * (day_count - 1), today)
