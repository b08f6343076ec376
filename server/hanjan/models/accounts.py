from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hanjan.clock import get_current_time
from hanjan.models.base import Base, Entity, define_foreign_key, define_partial_index


class Role(StrEnum):
    MEMBER = "member"
    STAFF = "staff"
    OPERATOR = "operator"


class Level(StrEnum):
    BASIC = "BASIC"
    GOLD = "GOLD"
    VIP = "VIP"


class UserStatus(StrEnum):
    ACTIVE = "active"
    DELETION_PENDING = "deletion_pending"
    DELETED = "deleted"


class User(Entity, kw_only=True):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("stamp_count BETWEEN 0 AND 11", name="stamp_count_range"),
        CheckConstraint("tam_total >= 0", name="tam_total_not_negative"),
        CheckConstraint("role != 'staff' OR store_id IS NOT NULL", name="staff_has_store"),
        define_partial_index("ix_users_employees", "role", "store_id", where="role != 'member'"),
    )

    phone: Mapped[str | None] = mapped_column(unique=True, default=None)
    email: Mapped[str | None] = mapped_column(unique=True, default=None)
    nickname: Mapped[str]
    photo_name: Mapped[str | None] = mapped_column(default=None)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    store_id: Mapped[UUID | None] = mapped_column(define_foreign_key("stores"), default=None)
    level: Mapped[Level] = mapped_column(default=Level.BASIC)
    tam_total: Mapped[int] = mapped_column(default=0)
    stamp_count: Mapped[int] = mapped_column(default=0)
    topup_total: Mapped[int] = mapped_column(BigInteger, default=0)
    # Whether the app raises device notifications. The inbox keeps them either way.
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    # Consent to the terms, the privacy notice and being 14 or older. None for a command-line operator.
    terms_accepted_at: Mapped[datetime | None] = mapped_column(default=None)


class UserSession(Entity, kw_only=True):
    """A signed-in device. Deleting the row revokes its access tokens."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"), index=True)
    device_id: Mapped[str | None] = mapped_column(default=None)
    device_name: Mapped[str | None] = mapped_column(default=None)
    biometric_lock: Mapped[bool] = mapped_column(default=False)
    last_used_at: Mapped[datetime] = mapped_column(default_factory=get_current_time, index=True)

    user: Mapped[User] = relationship(init=False, lazy="joined", innerjoin=True)


class SessionSocket(Base, kw_only=True):
    """An open Socket.IO connection, so that any process can close it when its session ends."""

    __tablename__ = "session_sockets"

    id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    session_id: Mapped[UUID] = mapped_column(
        define_foreign_key("user_sessions", ondelete="CASCADE"), index=True
    )


class KnownDevice(Base, kw_only=True):
    """A device that the member has signed in on. It outlives sign-out, so a return is not reported as new."""

    __tablename__ = "known_devices"

    user_id: Mapped[UUID] = mapped_column(define_foreign_key("users"), primary_key=True)
    device_id: Mapped[str] = mapped_column(primary_key=True)


class VerificationCode(Entity, kw_only=True):
    """A code sent to a phone or mailbox. Both are stored as keyed hashes."""

    __tablename__ = "verification_codes"

    identifier_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
