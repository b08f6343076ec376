from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hanjan.clock import get_current_time
from hanjan.models.base import Base, JsonObject, define_foreign_key, define_partial_index


class RequestState(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    VOIDED = "voided"


class IdempotencyKey(Base, kw_only=True):
    __tablename__ = "idempotency_keys"
    __table_args__ = (
        define_partial_index("ix_idempotency_keys_pending", "created_at", where="state = 'pending'"),
    )

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time, index=True)
    state: Mapped[RequestState] = mapped_column(default=RequestState.PENDING)
    operation: Mapped[str | None] = mapped_column(default=None)
    request_hash: Mapped[str | None] = mapped_column(default=None)
    status_code: Mapped[int | None] = mapped_column(default=None)
    body: Mapped[JsonObject | None] = mapped_column(default=None)
