"""The in-memory stand-in: the same app on SQLite, with in-process jobs, one request at a time."""

from collections.abc import Iterable
from dataclasses import replace
from pathlib import Path
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import gevent
from celery.beat import ScheduleEntry
from flask import Flask
from gevent.lock import RLock
from sqlalchemy import text

from dev.app import create_app
from dev.seed import seed_database
from dev.seed.migration_rows import add_migration_rows
from dev.settings import DEV_CONFIG
from hanjan.extensions import db

# Every request and job shares one SQLite connection.
database_lock = RLock()


def create_memory_app(state_directory: Path) -> Flask:
    config = replace(
        DEV_CONFIG, database_url="sqlite://", broker_url=None, rate_limit_storage_url="memory://"
    )
    app = create_app(config, state_directory)
    with app.app_context():
        db.session.execute(text("PRAGMA foreign_keys = ON"))
        db.create_all()
        add_migration_rows()
        seed_database()
    gevent.spawn(run_scheduled_tasks, app)
    return app


def serialize_requests(application: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["PATH_INFO"].startswith("/socket.io"):
            return application(environ, start_response)
        with database_lock:
            return application(environ, start_response)

    return handle_request


def run_scheduled_tasks(app: Flask) -> None:
    celery = app.extensions["celery"]
    entries = {
        name: ScheduleEntry(name, schedule=entry["schedule"], app=celery)
        for name, entry in celery.conf.beat_schedule.items()
    }
    while True:
        gevent.sleep(1)
        for task_name, entry in entries.items():
            is_due, _seconds_to_next_check = entry.is_due()
            if is_due:
                entries[task_name] = next(entry)
                with database_lock:
                    celery.tasks[task_name].apply()
