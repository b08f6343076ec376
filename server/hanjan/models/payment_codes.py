from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Entity, define_foreign_key


class PaymentCode(Entity, kw_only=True):
    """The one-time code of the app's barcode. The row lock of its card guards it."""

    __tablename__ = "payment_codes"
    __table_args__ = (Index(None, "card_id", "barcode_hash"),)

    card_id: Mapped[UUID] = mapped_column(define_foreign_key("cards"))
    barcode_hash: Mapped[str]
    # The first scan moves this to the end of the reservation.
    expires_at: Mapped[datetime] = mapped_column(index=True)
    reserved_store_id: Mapped[UUID | None] = mapped_column(define_foreign_key("stores"), default=None)
    is_topup_used: Mapped[bool] = mapped_column(default=False)
    is_payment_used: Mapped[bool] = mapped_column(default=False)
