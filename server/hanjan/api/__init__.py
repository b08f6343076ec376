"""The HTTP API: a package per resource, whose `*routes.py` modules each define a `blueprint`."""

from flask import Flask, request
from flask_smorest import Api

from hanjan.api.common.errors import define_error_schema, register_error_handlers
from hanjan.api.common.headers import add_default_headers
from hanjan.api.common.json_provider import ResponseJsonProvider
from hanjan.discovery import import_submodules
from hanjan.extensions import db, limiter


def init_api(app: Flask) -> None:
    route_modules = import_submodules(__name__, name_suffix="routes")

    class HanjanApi(Api):
        ERROR_SCHEMA = define_error_schema()

    api = HanjanApi(app, spec_kwargs={"title": "Hanjan API", "version": "1", "openapi_version": "3.1.0"})
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    for module in route_modules:
        api.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.json = ResponseJsonProvider(app)
    app.before_request(skip_transaction_for_reads)
    app.after_request(add_default_headers)


@limiter.request_filter
def is_read_request() -> bool:
    """No GET route has a rate limit, so the limiter need not look for one."""
    return request.method == "GET"


def skip_transaction_for_reads() -> None:
    """Run GET requests in autocommit mode, so they must not lock rows or write more than one statement.

    Each statement has its own snapshot either way. This saves the round trips of BEGIN and ROLLBACK,
    and psycopg discards its prepared statements at every ROLLBACK.
    """
    if is_read_request():
        db.session(execution_options={"isolation_level": "AUTOCOMMIT"})
