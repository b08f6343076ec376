"""Fail if `openapi.json` or the migrations differ from what the code defines."""

import json
import sys
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

import flask_migrate
from flask import Flask

from dev.app import create_app
from dev.databases import use_temporary_database
from dev.settings import DATABASE_URL, DEV_CONFIG

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def check_openapi_file(app: Flask) -> None:
    result = app.test_cli_runner().invoke(args=["openapi", "print", "--format=json"])
    if json.loads(result.stdout) != json.loads(OPENAPI_PATH.read_text()):
        sys.exit("server/openapi.json is out of date. Run: npm run generate:api")


def main() -> None:
    with use_temporary_database(DATABASE_URL, "check") as database_url, TemporaryDirectory() as directory:
        app = create_app(replace(DEV_CONFIG, database_url=database_url), Path(directory))
        check_openapi_file(app)
        with app.app_context():
            flask_migrate.upgrade()
            flask_migrate.check()


if __name__ == "__main__":
    main()
