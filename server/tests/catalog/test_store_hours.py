from datetime import datetime, timedelta

import pytest
import time_machine

from hanjan.clock import SEOUL, get_current_time
from hanjan.errors.stores import OutOfDeliveryRangeError, StoreClosedError
from hanjan.models.stores import WEEKDAYS
from hanjan.services.stores.distance import calculate_distance_m, require_within_delivery_range
from hanjan.services.stores.hours import is_store_taking_orders, is_within_hours, require_store_taking_orders
from tests.factories.core import StoreFactory

CLOSED_WEEK = dict.fromkeys(WEEKDAYS)
FRIDAY = "2027-01-08"
SATURDAY = "2027-01-09"


def parse_seoul_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=SEOUL)


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [
        (f"{FRIDAY} 01:30", False),
        (f"{FRIDAY} 06:59:59", False),
        (f"{FRIDAY} 07:00", True),
        (f"{SATURDAY} 01:30", True),
        (f"{SATURDAY} 02:00", False),
        (f"{SATURDAY} 12:00", False),
    ],
)
def test_friday_hours_past_midnight_extend_into_a_closed_saturday(local_time, expected):
    hours = CLOSED_WEEK | {"fri": {"open": "07:00", "close": "02:00"}}

    assert is_within_hours(hours, parse_seoul_time(local_time)) is expected


@pytest.mark.parametrize(("clock_time", "expected"), [("21:59:59", True), ("22:00", False)])
def test_store_closes_at_its_closing_minute(clock_time, expected):
    hours = CLOSED_WEEK | {"fri": {"open": "07:00", "close": "22:00"}}

    assert is_within_hours(hours, parse_seoul_time(f"{FRIDAY} {clock_time}")) is expected


def test_sunday_hours_extend_into_monday():
    hours = CLOSED_WEEK | {"sun": {"open": "18:00", "close": "03:00"}}

    assert is_within_hours(hours, parse_seoul_time("2027-01-11 02:00"))


@pytest.mark.parametrize("local_time", [f"{FRIDAY} 23:59:30", f"{SATURDAY} 00:00:00"])
def test_24_hour_store_is_open_around_midnight(store, local_time):
    with time_machine.travel(parse_seoul_time(local_time), tick=False):
        assert is_store_taking_orders(store)


def test_hours_are_in_seoul_time_whatever_the_offset_of_the_instant():
    hours = CLOSED_WEEK | {"sat": {"open": "07:00", "close": "09:00"}}

    assert is_within_hours(hours, datetime.fromisoformat(f"{FRIDAY} 22:30+00:00"))


def test_store_that_is_not_open_takes_no_orders():
    assert not is_store_taking_orders(StoreFactory(open=False))


def test_archived_store_takes_no_orders():
    assert not is_store_taking_orders(StoreFactory(archived_at=get_current_time()))


def test_refusal_of_a_paused_store_reports_the_end_of_the_pause():
    paused_until = get_current_time() + timedelta(minutes=10)

    with pytest.raises(StoreClosedError) as refusal:
        require_store_taking_orders(StoreFactory(paused_until=paused_until))

    assert datetime.fromisoformat(refusal.value.details["paused_until"]) == paused_until


def test_distance_from_seoul_to_busan_is_325_km():
    assert calculate_distance_m(37.5665, 126.978, 35.1796, 129.0756) == pytest.approx(325_000, rel=0.005)


def test_delivery_range_ends_at_the_radius():
    store = StoreFactory(lat=37.5, lng=127, delivery_radius_m=1_112)
    require_within_delivery_range(store, 37.51, 127)

    with pytest.raises(OutOfDeliveryRangeError):
        require_within_delivery_range(store, 37.51001, 127)


def test_store_without_delivery_does_not_deliver_to_its_own_address():
    store = StoreFactory(delivery_radius_m=0)

    with pytest.raises(OutOfDeliveryRangeError):
        require_within_delivery_range(store, store.lat, store.lng)
