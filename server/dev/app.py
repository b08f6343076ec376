from pathlib import Path

from flask import Flask
from flask_cors import CORS

from dev.fakes import create_fake_gateways
from dev.settings import DEV_CONFIG, STATE_DIRECTORY
from hanjan import app as production_app
from hanjan.config import Config
from hanjan.discovery import import_submodules


def create_app(config: Config = DEV_CONFIG, state_directory: Path = STATE_DIRECTORY) -> Flask:
    """Create the app with fake gateways, the `/dev` routes and cross-origin access."""
    app = production_app.create_app(config, create_fake_gateways(state_directory))
    CORS(app, expose_headers=["Content-Disposition", "Retry-After"], max_age=600)
    for module in import_submodules("dev.routes"):
        app.register_blueprint(module.blueprint, url_prefix="/dev")
    return app
