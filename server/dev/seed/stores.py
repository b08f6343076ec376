import csv
from pathlib import Path

from sqlalchemy import select

from dev.seed import constants
from hanjan.extensions import db
from hanjan.models.stores import WEEKDAYS, DailyHours, Store, WeeklyHours

STORES_FILE = Path(__file__).with_name("stores.csv")


def create_hours(open_time: str, close_time: str, weekdays: tuple[str, ...] = WEEKDAYS) -> WeeklyHours:
    return {weekday: DailyHours(open=open_time, close=close_time) for weekday in weekdays}


SCHEDULES: dict[str, WeeklyHours] = {
    "all_day": create_hours("00:00", "00:00"),
    "standard": create_hours("07:00", "22:00"),
    "early": create_hours("05:30", "22:30"),
    "late": create_hours("07:00", "23:00"),
    "weekend_nights": create_hours("08:00", "23:00") | create_hours("08:00", "02:00", ("fri", "sat")),
    "office": create_hours("06:30", "20:00") | create_hours("09:00", "18:00", ("sat",)) | {"sun": None},
    "closed_monday": create_hours("09:00", "21:00") | {"mon": None},
}


def seed_stores() -> None:
    db.session.add(
        Store(
            id=constants.STAFF_STORE_ID,
            name="성수 DT점",
            region="서울",
            address="서울 성동구 아차산로 100",
            phone="02-0000-0100",
            lat=constants.STAFF_STORE_LAT,
            lng=constants.STAFF_STORE_LNG,
            hours=SCHEDULES["all_day"],
            has_drive_thru=True,
            delivery_radius_m=3_000,
        )
    )
    with STORES_FILE.open(encoding="utf-8", newline="") as file:
        rows = enumerate(csv.DictReader(file), start=101)
        db.session.add_all(create_store(row, line_number) for line_number, row in rows)


def create_store(row: dict[str, str], phone_line_number: int) -> Store:
    return Store(
        name=row["name"],
        region=row["region"],
        address=row["address"],
        # No real number has the exchange 0000.
        phone=f"{row['area_code']}-0000-{phone_line_number:04d}",
        lat=float(row["lat"]),
        lng=float(row["lng"]),
        hours=SCHEDULES[row["schedule"]],
        has_drive_thru="DT" in row["name"],
        delivery_radius_m=int(row["delivery_radius_m"]),
        card_excluded=row["card_excluded"] == "yes",
    )


def get_seeded_store(name: str) -> Store:
    return db.session.scalars(select(Store).where(Store.name == name)).one()
