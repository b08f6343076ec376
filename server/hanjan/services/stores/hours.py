"""Whether a store takes orders. Hours are wall-clock times in Asia/Seoul."""

from datetime import datetime

from hanjan.clock import SEOUL, get_current_time
from hanjan.errors.stores import StoreClosedError
from hanjan.models.stores import WEEKDAYS, Store, WeeklyHours


def is_within_hours(hours: WeeklyHours, instant: datetime) -> bool:
    local_time = instant.astimezone(SEOUL)
    clock_time = f"{local_time:%H:%M}"
    today = hours[WEEKDAYS[local_time.weekday()]]
    yesterday = hours[WEEKDAYS[local_time.weekday() - 1]]
    if yesterday and clock_time < yesterday["close"] <= yesterday["open"]:
        return True
    if today is None or clock_time < today["open"]:
        return False
    return clock_time < today["close"] or today["close"] <= today["open"]


def get_pause_end(store: Store) -> datetime | None:
    """Return `paused_until` while the pause lasts."""
    return store.paused_until if store.paused_until and store.paused_until > get_current_time() else None


def is_store_taking_orders(store: Store) -> bool:
    return (
        store.open
        and store.archived_at is None
        and get_pause_end(store) is None
        and is_within_hours(store.hours, get_current_time())
    )


def require_store_taking_orders(store: Store) -> None:
    if not is_store_taking_orders(store):
        raise StoreClosedError(paused_until=get_pause_end(store))
