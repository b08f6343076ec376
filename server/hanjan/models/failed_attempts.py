from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from hanjan.models.base import Entity


class FailedAttempt(Entity, kw_only=True):
    """An attempt at a code or PIN that failed or is still being checked."""

    __tablename__ = "failed_attempts"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
