from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hanjan.models.accounts import User
from hanjan.models.base import Entity, define_foreign_key, define_partial_index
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


FINISHED_STATUSES = (OrderStatus.COMPLETED, OrderStatus.DELIVERED)
QUEUED_STATUSES = (OrderStatus.PLACED, OrderStatus.ACCEPTED)


class Order(Sale, kw_only=True):
    __tablename__ = "orders"
    __table_args__ = (
        *define_sale_constraints(),
        CheckConstraint("(closed_at IS NULL) = (timeout_at IS NOT NULL)", name="open_order_has_timeout"),
        UniqueConstraint("store_id", "pickup_date", "pickup_no"),
        Index(None, "user_id", "id"),
        Index(None, "store_id", "closed_at"),
        define_partial_index("ix_orders_open_by_user", "user_id", where="closed_at IS NULL"),
        define_partial_index("ix_orders_timeout", "timeout_at", where="timeout_at IS NOT NULL"),
        define_partial_index(
            "uq_orders_open_pickup_no", "store_id", "pickup_no", where="closed_at IS NULL", unique=True
        ),
    )

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    store_name: Mapped[str]
    mode: Mapped[OrderMode]
    pickup_date: Mapped[date]
    pickup_no: Mapped[int]
    unit_count: Mapped[int]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    payment_id: Mapped[UUID | None] = mapped_column(define_foreign_key("payments"), default=None)

    note: Mapped[str | None] = mapped_column(default=None)
    plate: Mapped[str | None] = mapped_column(default=None)
    delivery_address: Mapped[str | None] = mapped_column(default=None)
    lat: Mapped[float | None] = mapped_column(default=None)
    lng: Mapped[float | None] = mapped_column(default=None)
    # Erased when the order closes.
    contact_phone: Mapped[str | None] = mapped_column(default=None)
    rejection_reason: Mapped[str | None] = mapped_column(default=None)

    accepted_at: Mapped[datetime | None] = mapped_column(default=None)
    ready_at: Mapped[datetime | None] = mapped_column(default=None)
    dispatched_at: Mapped[datetime | None] = mapped_column(default=None)
    arrived_at: Mapped[datetime | None] = mapped_column(default=None)
    # None exactly while the order is open.
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
    # When the server closes the order unless its status changes first.
    timeout_at: Mapped[datetime | None] = mapped_column(default=None)
    is_timed_out: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship(init=False, viewonly=True)

    @property
    def finished_at(self) -> datetime:
        return self.closed_at or self.created_at

    @property
    def is_refundable(self) -> bool:
        return self.status in FINISHED_STATUSES and super().is_refundable


class SavedPlate(Entity, kw_only=True):
    __tablename__ = "saved_plates"
    __table_args__ = (UniqueConstraint("user_id", "plate"),)

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    plate: Mapped[str]
    last_used_at: Mapped[datetime]


class SavedAddress(Entity, kw_only=True):
    __tablename__ = "saved_addresses"
    __table_args__ = (UniqueConstraint("user_id", "address"),)

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    last_used_at: Mapped[datetime]
