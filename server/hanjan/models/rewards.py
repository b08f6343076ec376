from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Entity, define_foreign_key


class RewardEntryType(StrEnum):
    EARN = "earn"
    REVERSAL = "reversal"
    COUPON_ISSUED = "coupon_issued"
    COUPON_REVOKED = "coupon_revoked"
    ADJUSTMENT = "adjustment"


class RewardEntry(Entity, kw_only=True):
    """A change of a member's tam and stamps. PostgreSQL refuses to update or delete it."""

    __tablename__ = "reward_entries"
    __table_args__ = (Index(None, "user_id", "id"),)

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    type: Mapped[RewardEntryType]
    tam_change: Mapped[int] = mapped_column(default=0)
    stamp_change: Mapped[int] = mapped_column(default=0)
    order_id: Mapped[UUID | None] = mapped_column(define_foreign_key("orders"), default=None)
    store_payment_id: Mapped[UUID | None] = mapped_column(define_foreign_key("store_payments"), default=None)
    coupon_id: Mapped[UUID | None] = mapped_column(define_foreign_key("coupons"), default=None)
