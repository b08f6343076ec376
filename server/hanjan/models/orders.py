from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import define_foreign_key, define_partial_index
from hanjan.models.sales import Sale, define_sale_constraints


class OrderMode(StrEnum):
    PICKUP = "pickup"
    DRIVE = "drive"
    DELIVERY = "delivery"


class OrderStatus(StrEnum):
    PLACED = "placed"
    ACCEPTED = "accepted"
    READY = "ready"
    OUT_FOR_DELIVERY = "out_for_delivery"
    COMPLETED = "completed"
    DELIVERED = "delivered"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class Order(Sale, kw_only=True):
    __tablename__ = "orders"
    __table_args__ = (
        *define_sale_constraints(),
        Index(None, "user_id", "id"),
        Index(None, "store_id", "created_at"),
        define_partial_index("ix_orders_open_by_user", "user_id", where="closed_at IS NULL"),
        define_partial_index(
            "uq_orders_open_pickup_no", "store_id", "pickup_no", where="closed_at IS NULL", unique=True
        ),
    )

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    mode: Mapped[OrderMode]
    pickup_no: Mapped[int]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    payment_id: Mapped[UUID | None] = mapped_column(define_foreign_key("payments"), default=None)
    # None exactly while the order is open.
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
