from dataclasses import dataclass, fields
from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Composite, Mapped, composite, mapped_column

from hanjan.models.base import Base, define_foreign_key
from hanjan.models.orders import Order
from hanjan.models.store_payments import StorePayment


@dataclass(frozen=True)
class Figures:
    """Net totals. A refund or cancellation is subtracted on the day it happens, so past days never change."""

    order_count: int = 0
    store_payment_count: int = 0
    card_amount: int = 0
    payment_method_amount: int = 0
    till_amount: int = 0
    discount_amount: int = 0
    coupon_count: int = 0
    refund_count: int = 0
    refund_amount: int = 0
    topup_count: int = 0
    topup_amount: int = 0
    balance_change: int = 0

    @property
    def sale_count(self) -> int:
        return self.order_count + self.store_payment_count

    @property
    def sales_amount(self) -> int:
        return self.card_amount + self.payment_method_amount + self.till_amount


FIGURE_NAMES = tuple(field.name for field in fields(Figures))


def define_figure_columns() -> Composite[Figures]:
    return composite(Figures, *(mapped_column(name, BigInteger, nullable=False) for name in FIGURE_NAMES))


class DailySummary(Base, kw_only=True):
    """The chain's figures of a past day. The rows have no gap, from the first day with any activity."""

    __tablename__ = "daily_summaries"

    day: Mapped[date] = mapped_column(primary_key=True)
    figures: Mapped[Figures] = define_figure_columns()


class DailyStoreSummary(Base, kw_only=True):
    """Written with the day's `DailySummary`, for each store that had activity."""

    __tablename__ = "daily_store_summaries"

    day: Mapped[date] = mapped_column(primary_key=True)
    store_id: Mapped[UUID] = mapped_column(define_foreign_key("stores"), primary_key=True)
    figures: Mapped[Figures] = define_figure_columns()


# Reports read the sales and refunds of the days that have no summary yet.
for sale_model in (Order, StorePayment):
    is_refunded = sale_model.refunded_at.is_not(None)
    Index(None, sale_model.created_at)
    Index(None, sale_model.refunded_at, postgresql_where=is_refunded, sqlite_where=is_refunded)
