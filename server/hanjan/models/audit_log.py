from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hanjan.models.base import Entity, JsonObject, define_foreign_key


class AuditEntry(Entity, kw_only=True):
    """A write by staff or an operator. PostgreSQL refuses to update or delete it."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "actor_id", "created_at"),
        Index(None, "resource", "created_at"),
        Index(None, "target_id"),
    )

    actor_id: Mapped[UUID] = mapped_column(define_foreign_key("users"))
    # `<resource>.<verb>`, such as `store.update`.
    action: Mapped[str]
    # The first part of `action`, for the filter's index.
    resource: Mapped[str]
    target_id: Mapped[UUID | None]
    changes: Mapped[JsonObject]
