from datetime import datetime, time, timedelta

import pytest

from hanjan.api.stores.workbook import cells


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (time(7, 30), "07:30"),
        (time(7, 29, 59, 999_000), "07:30"),
        (datetime.fromisoformat("1900-01-01 00:00"), "00:00"),
        (timedelta(hours=26), "02:00"),
        (0.3125, "07:30"),
        (7, "07:00"),
        (2230, "22:30"),
        ("0700", "07:00"),
        (" 7:00:00 ", "07:00"),
        ("２２：００", "22:00"),
        ("24:00", "00:00"),
        ("익일 02:00", "02:00"),
        ("오후 10시 30분", "22:30"),
        ("오전 12:00", "00:00"),
        ("10:00 PM", "22:00"),
    ],
)
def test_time_is_read_in_each_usual_spelling(value, expected):
    assert cells.parse_clock_time(value) == expected


@pytest.mark.parametrize("value", [7.3, "7:60", "오후 22시", "45", "07:00~22:00", "아침"])
def test_ambiguous_or_impossible_time_is_refused(value):
    with pytest.raises(ValueError, match=r"time|hour"):
        cells.parse_clock_time(value)


@pytest.mark.parametrize("value", [2_500, 2_500.0, "2,500", "2500 m", "2.5km", "２５００"])
def test_distance_is_read_in_metres(value):
    assert cells.parse_metres(value) == 2_500


@pytest.mark.parametrize("value", ["2,5", "2.500", "2 miles", "nan"])
def test_ambiguous_distance_is_refused(value):
    with pytest.raises(ValueError, match="number"):
        cells.parse_metres(value)


@pytest.mark.parametrize("value", [True, 1, "Y", " yes ", "O", "○", "예", "있음"])
def test_yes_is_read_in_each_usual_spelling(value):
    assert cells.parse_yes_no(value) is True


@pytest.mark.parametrize("value", [False, 0, "N", "X", "아니오", "아니요", "없음"])
def test_no_is_read_in_each_usual_spelling(value):
    assert cells.parse_yes_no(value) is False
