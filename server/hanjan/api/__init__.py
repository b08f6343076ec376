"""The HTTP API: a package per resource, whose `*routes.py` modules each define a `blueprint`."""

from flask import Flask
from flask_smorest import Api

from hanjan.api.common.errors import define_error_schema, register_error_handlers
from hanjan.api.common.headers import add_default_headers
from hanjan.discovery import import_submodules


def init_api(app: Flask) -> None:
    route_modules = import_submodules(__name__, name_suffix="routes")

    class HanjanApi(Api):
        ERROR_SCHEMA = define_error_schema()

    api = HanjanApi(app, spec_kwargs={"title": "Hanjan API", "version": "1", "openapi_version": "3.1.0"})
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    for module in route_modules:
        api.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.after_request(add_default_headers)
