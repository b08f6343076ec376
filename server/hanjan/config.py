from dataclasses import dataclass, field
from typing import cast

from flask import current_app

REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}


@dataclass(frozen=True, kw_only=True)
class Config:
    """The settings that an entry point passes to `create_app`."""

    database_url: str = field(repr=False)
    database_pool_size: int = 10
    # Celery's broker and Socket.IO's message queue. None keeps tasks and events in this process.
    broker_url: str | None = field(repr=False)
    rate_limit_storage_url: str = field(repr=False)
    redis_key_prefix: str = "hanjan"
    jwt_secret_key: str = field(repr=False)
    # Keys the stored hashes of card PINs and codes. Changing it invalidates every physical card.
    credential_key: str = field(repr=False)
    public_url: str
    # None accepts sockets from the server's own origin only.
    socket_allowed_origins: str | None = None
    daily_sms_budget: int = 10_000
    cash_out_percent: int = 40
    small_cash_out_percent: int = 20
    # `<team id>.<bundle id>` and the signing certificate's SHA-256, for the app-link files.
    ios_app_id: str | None = None
    android_certificate_fingerprint: str | None = None


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])
