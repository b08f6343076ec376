from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Entity, JsonObject


class Store(Entity, kw_only=True):
    __tablename__ = "stores"

    name: Mapped[str]
    region: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # Weekday ("mon" to "sun") to {"open": "07:00", "close": "22:00"}, or None on a closed day.
    # A `close` at or before `open` falls on the next day, so 00:00 to 00:00 is 24 hours.
    hours: Mapped[JsonObject]
    has_drive_thru: Mapped[bool] = mapped_column(default=False)
    # 0 when the store does not deliver.
    delivery_radius_m: Mapped[int] = mapped_column(default=0)
    card_excluded: Mapped[bool] = mapped_column(default=False)
    open: Mapped[bool] = mapped_column(default=True)
    preparation_seconds_per_unit: Mapped[int] = mapped_column(default=90)
    paused_until: Mapped[datetime | None] = mapped_column(default=None)
    archived_at: Mapped[datetime | None] = mapped_column(default=None)
