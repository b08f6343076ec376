"""The dev entry's settings: defaults that work with a local PostgreSQL and Redis."""

import os
from pathlib import Path

from sqlalchemy import make_url

from hanjan.config import Config

HOST = os.environ.get("HOST", "127.0.0.1")
PORT = int(os.environ.get("PORT", "8000"))
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///hanjan_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")

DATABASE_NAME = make_url(DATABASE_URL).database or "hanjan_dev"
STATE_DIRECTORY = Path(__file__).parent.parent / "var" / DATABASE_NAME

DEV_CONFIG = Config(
    database_url=DATABASE_URL,
    broker_url=REDIS_URL,
    rate_limit_storage_url=REDIS_URL,
    redis_key_prefix=os.environ.get("REDIS_KEY_PREFIX", DATABASE_NAME),
    jwt_secret_key="development-only-jwt-secret-key-0000",
    credential_key="development-only-credential-key-0000",
    public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{PORT}"),
    socket_allowed_origins="*",
)
