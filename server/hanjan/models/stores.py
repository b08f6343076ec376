from datetime import datetime
from typing import TypedDict

from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import JSON_TYPE, Entity
from hanjan.models.revisions import RevisionMixin

DEFAULT_PREPARATION_SECONDS = 90
# In the order of `date.weekday()`.
WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")


class DailyHours(TypedDict):
    """Times as "07:00". A `close` at or before `open` is on the next day, so equal times are 24 hours."""

    open: str
    close: str


# By weekday; None on a closed day.
WeeklyHours = dict[str, DailyHours | None]


class Store(Entity, RevisionMixin, kw_only=True):
    __tablename__ = "stores"

    name: Mapped[str] = mapped_column(unique=True)
    region: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    hours: Mapped[WeeklyHours] = mapped_column(JSON_TYPE)
    has_drive_thru: Mapped[bool] = mapped_column(default=False)
    # 0 when the store does not deliver.
    delivery_radius_m: Mapped[int] = mapped_column(default=0)
    card_excluded: Mapped[bool] = mapped_column(default=False)
    open: Mapped[bool] = mapped_column(default=True)
    preparation_seconds_per_unit: Mapped[int] = mapped_column(default=DEFAULT_PREPARATION_SECONDS)
    paused_until: Mapped[datetime | None] = mapped_column(default=None)
    archived_at: Mapped[datetime | None] = mapped_column(default=None)
