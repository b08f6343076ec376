from pathlib import Path
from typing import Any

import orjson
from flask import Flask
from jwt import Key
from sqlalchemy import make_url

from hanjan.api import init_api
from hanjan.api.sockets import init_sockets
from hanjan.commands import init_commands
from hanjan.config import REDIS_TIMEOUTS, Config
from hanjan.discovery import import_submodules
from hanjan.extensions import db, jwt, limiter, migrate
from hanjan.gateways import Gateways
from hanjan.tasks import init_celery

MIGRATIONS_DIRECTORY = Path(__file__).with_name("migrations")
# Upload routes raise this for their own request.
MAX_BODY_BYTES = 128 * 1024


def create_app(config: Config, gateways: Gateways) -> Flask:
    app = Flask("hanjan", static_folder=None)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=config.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=get_engine_options(config),
        JWT_SECRET_KEY=Key.load(config.jwt_secret_key, "HS256"),
        RATELIMIT_STORAGE_URI=config.rate_limit_storage_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        RATELIMIT_KEY_PREFIX=config.redis_key_prefix,
        RATELIMIT_STRATEGY="moving-window",
    )
    app.extensions["config"] = config
    app.extensions["gateways"] = gateways

    import_submodules("hanjan.models")
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    init_celery(app, config)
    init_api(app)
    init_sockets(app, config)
    init_commands(app)
    return app


def get_engine_options(config: Config) -> dict[str, Any]:
    options = {
        "hide_parameters": True,
        "json_serializer": lambda value: orjson.dumps(value).decode(),
        "json_deserializer": orjson.loads,
    }
    if make_url(config.database_url).get_backend_name() != "postgresql":
        return options
    return options | {
        "pool_size": config.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": 5,
        "connect_args": {"connect_timeout": 3},
    }
