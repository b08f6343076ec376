import logging
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory
from wsgiref.types import WSGIApplication

import click
import flask_migrate
import gevent
import psycopg
import redis
from flask import Flask
from gevent.pywsgi import WSGIServer
from sqlalchemy import make_url

from dev.app import create_app
from dev.databases import create_database_if_missing, drop_database
from dev.memory import create_memory_app, serialize_requests
from dev.redis_keys import delete_redis_keys
from dev.seed import is_database_empty, seed_database
from dev.seed.constants import MEMBER_EMAIL, OPERATOR_EMAIL, STAFF_EMAIL
from dev.settings import DATABASE_URL, DEV_CONFIG, HOST, PORT, REDIS_URL, STATE_DIRECTORY
from hanjan.config import REDIS_TIMEOUTS


@click.group()
def run_command() -> None:
    logging.basicConfig(level=logging.WARNING)


@run_command.command("serve")
@click.option("--memory", is_flag=True, help="Run the in-memory stand-in, with no PostgreSQL or Redis.")
@click.option("--reset", is_flag=True, help="Delete the database first.")
@click.option("--worker/--no-worker", default=True, help="Run the Celery worker and its scheduler.")
def serve_api(*, memory: bool, reset: bool, worker: bool) -> None:
    """Create, migrate and seed the database if needed, then serve the API."""
    if memory:
        with TemporaryDirectory() as state_directory:
            serve_until_stopped(serialize_requests(create_memory_app(Path(state_directory))))
        return
    app = prepare_app(reset=reset)
    with run_worker() if worker else nullcontext():
        serve_until_stopped(app)


def prepare_app(*, reset: bool) -> Flask:
    prepare_redis(reset=reset)
    prepare_postgresql(reset=reset)
    app = create_app()
    with app.app_context():
        flask_migrate.upgrade()
        if is_database_empty():
            seed_database()
    return app


def prepare_redis(*, reset: bool) -> None:
    try:
        redis.Redis.from_url(REDIS_URL, **REDIS_TIMEOUTS).ping()
    except redis.RedisError as error:
        raise describe_unreachable_service("Redis", REDIS_URL, "REDIS_URL", error) from error
    if reset:
        delete_redis_keys(DEV_CONFIG)


def prepare_postgresql(*, reset: bool) -> None:
    try:
        if reset:
            drop_database(DATABASE_URL)
            shutil.rmtree(STATE_DIRECTORY, ignore_errors=True)
        create_database_if_missing(DATABASE_URL)
    except psycopg.Error as error:
        raise describe_unreachable_service("PostgreSQL", DATABASE_URL, "DATABASE_URL", error) from error


def describe_unreachable_service(
    name: str, url: str, variable: str, error: Exception
) -> click.ClickException:
    return click.ClickException(
        f"Cannot use {name} at {make_url(url)}: {error}\n"
        f"Start {name} or set {variable} to its address. `npm run dev:memory` needs no {name}."
    )


@contextmanager
def run_worker() -> Iterator[None]:
    arguments = ["--quiet", "--app=dev.worker", "worker", "--beat", "--pool=solo", "--without-mingle"]
    schedule_option = f"--schedule={STATE_DIRECTORY / 'schedule'}"
    with subprocess.Popen([sys.executable, "-m", "celery", *arguments, schedule_option]) as process:
        try:
            yield
        finally:
            process.terminate()


def serve_until_stopped(application: WSGIApplication) -> None:
    server = WSGIServer((HOST, PORT), application, log=None)
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.stop)
    server.start()
    click.echo(f"API: http://localhost:{PORT}")
    click.echo(f"Test logins: {MEMBER_EMAIL}, {STAFF_EMAIL}, {OPERATOR_EMAIL}")
    click.echo(f"Their sign-in codes: http://localhost:{PORT}/dev/messages")
    server.serve_forever()
