from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.clock import get_current_time
from hanjan.models.base import Entity, JsonObject, define_foreign_key

REFUND_PERIOD = timedelta(days=7)


class NoEarnReason(StrEnum):
    NO_REWARD_ITEMS = "no_reward_items"
    NO_CARD = "no_card"
    UNREGISTERED_CARD = "unregistered_card"
    SPLIT_PAYMENT = "split_payment"


class Sale(Entity, kw_only=True):
    """The columns that orders and store payments share, so that one code path pays and refunds both."""

    __abstract__ = True

    # None for a store payment with an unregistered card and no coupon.
    user_id: Mapped[UUID | None] = mapped_column(define_foreign_key("users"))
    store_id: Mapped[UUID] = mapped_column(define_foreign_key("stores"))
    # The names, options and prices at the time of the sale, in the form that the API returns.
    items: Mapped[list[JsonObject]]
    subtotal: Mapped[int]
    discount: Mapped[int] = mapped_column(default=0)
    coupon_id: Mapped[UUID | None] = mapped_column(define_foreign_key("coupons"), default=None)
    card_id: Mapped[UUID | None] = mapped_column(define_foreign_key("cards"), default=None)
    card_amount: Mapped[int] = mapped_column(default=0)
    external_amount: Mapped[int] = mapped_column(default=0)
    reward_unit_count: Mapped[int] = mapped_column(default=0)
    earned_count: Mapped[int] = mapped_column(default=0)
    # None when the sale earns its `reward_unit_count`.
    no_earn_reason: Mapped[NoEarnReason | None] = mapped_column(default=None)
    # Set when a cancellation, rejection or refund has returned each source's share.
    refunded_at: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def total(self) -> int:
        return self.subtotal - self.discount

    @property
    def order_id(self) -> UUID | None:
        """With `store_payment_id`, the reference that ledger and reward rows keep to this sale."""
        return self.id if self.__tablename__ == "orders" else None

    @property
    def store_payment_id(self) -> UUID | None:
        return self.id if self.__tablename__ == "store_payments" else None

    @property
    def finished_at(self) -> datetime:
        return self.created_at

    @property
    def is_refundable(self) -> bool:
        return self.refunded_at is None and get_current_time() < self.finished_at + REFUND_PERIOD


def define_sale_constraints() -> tuple[CheckConstraint, ...]:
    return (
        CheckConstraint("discount >= 0 AND card_amount >= 0 AND external_amount >= 0", name="not_negative"),
        CheckConstraint("subtotal = discount + card_amount + external_amount", name="sources_sum"),
    )
