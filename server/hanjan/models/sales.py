from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Entity, JsonObject, define_foreign_key


class Sale(Entity, kw_only=True):
    """The columns that orders and store payments share, so that one code path pays and refunds both."""

    __abstract__ = True

    # None for a store payment with an unregistered card and no coupon.
    user_id: Mapped[UUID | None] = mapped_column(define_foreign_key("users"))
    store_id: Mapped[UUID] = mapped_column(define_foreign_key("stores"))
    # The names, options and prices at the time of the sale.
    items: Mapped[list[JsonObject]]
    subtotal: Mapped[int]
    discount: Mapped[int] = mapped_column(default=0)
    coupon_id: Mapped[UUID | None] = mapped_column(define_foreign_key("coupons"), default=None)
    card_id: Mapped[UUID | None] = mapped_column(define_foreign_key("cards"), default=None)
    card_amount: Mapped[int] = mapped_column(default=0)
    external_amount: Mapped[int] = mapped_column(default=0)
    reward_unit_count: Mapped[int] = mapped_column(default=0)
    earned_count: Mapped[int] = mapped_column(default=0)
    # Set when a cancellation, rejection or refund has returned each source's share.
    refunded_at: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def total(self) -> int:
        return self.subtotal - self.discount


def define_sale_constraints() -> tuple[CheckConstraint, ...]:
    return (
        CheckConstraint("discount >= 0 AND card_amount >= 0 AND external_amount >= 0", name="not_negative"),
        CheckConstraint("subtotal = discount + card_amount + external_amount", name="sources_sum"),
    )
