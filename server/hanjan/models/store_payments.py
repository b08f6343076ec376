from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import define_foreign_key
from hanjan.models.sales import Sale, define_sale_constraints


class StorePayment(Sale, kw_only=True):
    """A sale at a store's counter. `external_amount` is the part taken at the store's own till."""

    __tablename__ = "store_payments"
    __table_args__ = (*define_sale_constraints(), Index(None, "store_id", "id"))

    staff_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    # The card's balance on the receipt. None when a coupon was redeemed alone.
    balance_after: Mapped[int | None] = mapped_column(default=None)
