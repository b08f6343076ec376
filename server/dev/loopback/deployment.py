"""Runs the production entries as processes, configured only by environment variables."""

import os
import secrets
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import requests

from dev.databases import get_database_name, use_temporary_database
from dev.loopback.gateway_server import API_KEY, GatewayServer, run_gateway_server
from dev.redis_keys import delete_redis_keys
from dev.settings import DATABASE_URL, REDIS_URL
from hanjan.environment import load_settings
from hanjan.production import create_config

START_TIMEOUT_SECONDS = 120
# libpq reads its connection defaults from these.
INHERITED_PREFIXES = ("PATH", "HOME", "PG")


@dataclass(frozen=True)
class WebServer:
    url: str
    # gunicorn's master, which leads a process group of its own.
    process: subprocess.Popen[bytes]


@dataclass
class Deployment:
    """Change `environment` or `python_path` before starting a process."""

    directory: Path
    environment: dict[str, str]
    gateway: GatewayServer
    python_path: Path = Path(sys.executable)
    wsgi_app: str = "hanjan.wsgi:app"

    def run_module(self, *arguments: str) -> subprocess.CompletedProcess[str]:
        return subprocess.run(
            [self.python_path, "-m", *arguments],
            cwd=self.directory,
            env=self.environment,
            capture_output=True,
            text=True,
            timeout=START_TIMEOUT_SECONDS,
        )

    def run_flask_command(self, *arguments: str) -> str:
        result = self.run_module("flask", "--app=hanjan.wsgi", *arguments)
        if result.returncode:
            raise RuntimeError(f"flask {arguments[0]} exited with {result.returncode}: {result.stderr}")
        return result.stdout

    def read_log(self) -> str:
        """Return the output of all web servers and workers so far."""
        return (self.directory / "server.log").read_text()

    @contextmanager
    def run_web_server(self, *, worker_count: int = 1, port: int = 0) -> Iterator[WebServer]:
        """Start gunicorn, on a free port by default, and wait for its first answer."""
        listener = socket.create_server(("127.0.0.1", port))
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", f"--workers={worker_count}"]
        arguments = ["gunicorn", "--config=python:hanjan.gunicorn_config", *options, self.wsgi_app]
        with listener, self._run_process(arguments, pass_fds=(listener.fileno(),)) as process:
            # With this copy closed, a request fails at once if gunicorn exits.
            listener.close()
            try:
                requests.get(f"{url}/health", timeout=START_TIMEOUT_SECONDS)
            except requests.RequestException as error:
                raise RuntimeError(f"gunicorn did not start: {self.read_log()}") from error
            yield WebServer(url, process)

    @contextmanager
    def run_worker(self, *, concurrency: int = 1) -> Iterator[subprocess.Popen[bytes]]:
        """Start a Celery worker with the scheduler. Tasks sent before it is up wait in Redis."""
        options = ["--beat", "--without-mingle", f"--concurrency={concurrency}"]
        with self._run_process(["celery", "--quiet", "--app=hanjan.worker", "worker", *options]) as process:
            yield process

    @contextmanager
    def _run_process(
        self, arguments: list[str], pass_fds: tuple[int, ...] = ()
    ) -> Iterator[subprocess.Popen[bytes]]:
        with (self.directory / "server.log").open("ab") as log_file:
            process = subprocess.Popen(
                [self.python_path, "-m", *arguments],
                cwd=self.directory,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                pass_fds=pass_fds,
                start_new_session=True,
            )
        try:
            yield process
        finally:
            kill_process_group(process)


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    """End a started process and its workers at once, as a crash of the machine would."""
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def create_environment(database_url: str, gateway_url: str, directory: Path) -> dict[str, str]:
    return {name: value for name, value in os.environ.items() if name.startswith(INHERITED_PREFIXES)} | {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": get_database_name(database_url),
        "JWT_SECRET_KEY": secrets.token_hex(32),
        "CREDENTIAL_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://hanjan.example",
        "PAYMENT_GATEWAY_URL": gateway_url,
        "PAYMENT_GATEWAY_KEY": API_KEY,
        "SMS_GATEWAY_URL": gateway_url,
        "SMS_GATEWAY_KEY": API_KEY,
        # The gateway's port, which speaks no SMTP: sign in by phone number, or set MAIL_PORT.
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": gateway_url.rpartition(":")[2],
        "MAIL_SECURITY": "none",
        "MAIL_SENDER": "no-reply@hanjan.example",
        "MEDIA_DIRECTORY": str(directory / "media"),
    }


@contextmanager
def create_deployment(directory: Path) -> Iterator[Deployment]:
    """Provide an empty, unmigrated database and a running gateway server. Nothing else is started."""
    with (
        use_temporary_database(DATABASE_URL, "deployment") as database_url,
        run_gateway_server(directory / "gateway") as gateway,
    ):
        environment = create_environment(database_url, gateway.url, directory)
        config = create_config(load_settings(environment))
        try:
            yield Deployment(directory, environment, gateway)
        finally:
            delete_redis_keys(config)
