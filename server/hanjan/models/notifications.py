from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Entity, define_foreign_key, define_partial_index


class NotificationKind(StrEnum):
    """The app words each kind in the reader's language. The comments name the fields that it uses."""

    # `target_id`: the order; `label`: the store's name.
    ORDER_READY = "order_ready"
    ORDER_OUT_FOR_DELIVERY = "order_out_for_delivery"
    ORDER_REJECTED = "order_rejected"
    ORDER_TIMED_OUT = "order_timed_out"
    ORDER_REFUNDED = "order_refunded"
    # `target_id`: the card; `amount`.
    AUTO_TOPUP_SUCCEEDED = "auto_topup_succeeded"
    AUTO_TOPUP_SKIPPED = "auto_topup_skipped"
    AUTO_TOPUP_FAILED = "auto_topup_failed"
    AUTO_TOPUP_DISABLED = "auto_topup_disabled"
    STORE_PAYMENT_REFUNDED = "store_payment_refunded"
    CASH_OUT_PAID = "cash_out_paid"
    CASH_OUT_REJECTED = "cash_out_rejected"
    # `target_id`: the card.
    CARD_FROZEN_BY_OPERATOR = "card_frozen_by_operator"
    # `target_id`: the gift; `amount`.
    GIFT_RECEIVED = "gift_received"
    GIFT_CLAIMED = "gift_claimed"
    GIFT_REFUNDED = "gift_refunded"
    # `target_id`: the coupon.
    COUPON_ISSUED = "coupon_issued"
    COUPON_EXPIRING = "coupon_expiring"
    # `label`: the level.
    LEVEL_REACHED = "level_reached"
    # `label`: the device's name, if it has one.
    NEW_DEVICE_SIGN_IN = "new_device_sign_in"


class Notification(Entity, kw_only=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        define_partial_index("ix_notifications_unread", "user_id", where="read_at IS NULL"),
    )

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    kind: Mapped[NotificationKind]
    target_id: Mapped[UUID | None] = mapped_column(default=None)
    amount: Mapped[int | None] = mapped_column(default=None)
    label: Mapped[str | None] = mapped_column(default=None)
    read_at: Mapped[datetime | None] = mapped_column(default=None)
