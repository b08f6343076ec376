from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.clock import get_current_time
from hanjan.models.accounts import Level
from hanjan.models.base import Entity, define_foreign_key, define_partial_index

# The migrations insert the template with this id.
STAMP_TEMPLATE_ID = UUID("00000000-0000-7000-8000-000000000001")


class CouponKind(StrEnum):
    FREE_DRINK = "free_drink"
    AMOUNT_OFF = "amount_off"


class CouponStatus(StrEnum):
    ACTIVE = "active"
    USED = "used"
    EXPIRED = "expired"
    REVOKED = "revoked"


class CouponSource(StrEnum):
    STAMP = "stamp"
    EVENT = "event"
    LEVEL = "level"


class CouponTemplate(Entity, kw_only=True):
    __tablename__ = "coupon_templates"
    __table_args__ = (
        define_partial_index("uq_coupon_templates_level", "level", where="archived_at IS NULL", unique=True),
    )

    name: Mapped[str]
    name_en: Mapped[str]
    kind: Mapped[CouponKind]
    # The discount of `amount_off`, or the cap of `free_drink`, where 0 is no cap.
    value: Mapped[int]
    valid_day_count: Mapped[int]
    # The level whose new members receive this coupon.
    level: Mapped[Level | None] = mapped_column(default=None)
    archived_at: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def is_stamp_template(self) -> bool:
        return self.id == STAMP_TEMPLATE_ID


class Coupon(Entity, kw_only=True):
    """Holds a copy of the template's terms, so that editing the template does not change it."""

    __tablename__ = "coupons"
    __table_args__ = (
        Index(None, "user_id", "status", "id"),
        define_partial_index("ix_coupons_expiry", "expires_at", where="status = 'active'"),
        define_partial_index(
            "ix_coupons_reminder", "expires_at", where="status = 'active' AND reminded_at IS NULL"
        ),
    )

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    template_id: Mapped[UUID] = mapped_column(define_foreign_key("coupon_templates"))
    name: Mapped[str]
    name_en: Mapped[str]
    kind: Mapped[CouponKind]
    value: Mapped[int]
    source: Mapped[CouponSource]
    barcode: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    status: Mapped[CouponStatus] = mapped_column(default=CouponStatus.ACTIVE)
    used_at: Mapped[datetime | None] = mapped_column(default=None)
    reminded_at: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def current_status(self) -> CouponStatus:
        """A coupon expires at `expires_at`, not when the expiry job reaches its row."""
        is_overdue = self.status is CouponStatus.ACTIVE and self.expires_at <= get_current_time()
        return CouponStatus.EXPIRED if is_overdue else self.status
