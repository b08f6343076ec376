from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, relationship

from hanjan.clock import get_current_time
from hanjan.models.accounts import Level, User
from hanjan.models.base import Entity, define_foreign_key, define_partial_index
from hanjan.models.coupons import CouponKind


class CouponEventAudience(StrEnum):
    MEMBER = "member"
    LEVEL = "level"
    ALL = "all"


class CouponEventStatus(StrEnum):
    RUNNING = "running"
    COMPLETED = "completed"
    STOPPED = "stopped"


class CouponEvent(Entity, kw_only=True):
    """A job that issues one coupon to each member of an audience."""

    __tablename__ = "coupon_events"
    __table_args__ = (
        define_partial_index("ix_coupon_events_running", "progressed_at", where="status = 'running'"),
    )

    template_id: Mapped[UUID] = mapped_column(define_foreign_key("coupon_templates"))
    # A copy of the template's terms, so that an edit during the job does not split the audience.
    name: Mapped[str]
    name_en: Mapped[str]
    kind: Mapped[CouponKind]
    value: Mapped[int]
    valid_day_count: Mapped[int]
    audience: Mapped[CouponEventAudience]
    level: Mapped[Level | None]
    user_id: Mapped[UUID | None] = mapped_column(define_foreign_key("users"))
    # The size of the audience at the start.
    recipient_count: Mapped[int]
    issued_count: Mapped[int] = mapped_column(default=0)
    # Members are served in id order. This moves in the transaction that issues a batch.
    last_recipient_id: Mapped[UUID | None] = mapped_column(default=None)
    status: Mapped[CouponEventStatus] = mapped_column(default=CouponEventStatus.RUNNING)
    progressed_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)

    user: Mapped[User | None] = relationship(init=False, viewonly=True, lazy="joined")
