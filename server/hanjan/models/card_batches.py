from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Entity
from hanjan.models.cards import CardDesign


class CardBatch(Entity, kw_only=True):
    """A print run of physical cards."""

    __tablename__ = "card_batches"

    name: Mapped[str] = mapped_column(default="")
    design: Mapped[CardDesign]
    card_count: Mapped[int]
    # The PINs and verification values derive from it. Erased when the operator confirms receipt.
    secret: Mapped[str | None]
    exported_at: Mapped[datetime | None] = mapped_column(default=None)
    confirmed_at: Mapped[datetime | None] = mapped_column(default=None)
