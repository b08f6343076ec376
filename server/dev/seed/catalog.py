from dev.seed import constants
from hanjan.extensions import db
from hanjan.models.stores import Store


def seed_catalog() -> None:
    db.session.add(
        Store(
            id=constants.STAFF_STORE_ID,
            name="성수 DT점",
            region="서울",
            address="서울 성동구 아차산로 100",
            phone="02-0000-0000",
            lat=constants.STAFF_STORE_LAT,
            lng=constants.STAFF_STORE_LNG,
            hours={
                day: {"open": "00:00", "close": "00:00"}
                for day in ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
            },
            has_drive_thru=True,
            delivery_radius_m=3000,
        )
    )
