from datetime import timedelta

import time_machine

from hanjan.clock import get_current_date, get_start_of_day

# The sample accounts and cards are this old, so that their history follows them.
HISTORY_DAY_COUNT = 63


def travel_to_past_day(days_ago: int, hour: float = 9) -> time_machine.travel:
    """Set the clock to `hour` in Seoul, so that the product's own functions date the rows they write."""
    return time_machine.travel(get_start_of_day(get_current_date()) + timedelta(days=-days_ago, hours=hour))
