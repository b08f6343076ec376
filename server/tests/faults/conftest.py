from contextlib import closing
from urllib.parse import urlsplit

import pytest
from sqlalchemy import make_url

from dev.databases import connect_to_server
from dev.loopback.deployment import Deployment, create_environment
from dev.loopback.gateway_server import run_gateway_server
from dev.settings import REDIS_URL
from tests.faults.proxy import Proxy


@pytest.fixture
def clock():
    """Keep the real time, which the server's own processes use."""


@pytest.fixture(scope="module")
def postgresql_proxy(config):
    with connect_to_server(config.database_url) as connection:
        host, port = connection.info.host, connection.info.port
    with closing(Proxy(f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port))) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy():
    redis_url = urlsplit(REDIS_URL)
    with closing(Proxy((redis_url.hostname, redis_url.port or 6379))) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def deployment(config, postgresql_proxy, redis_proxy, tmp_path_factory):
    """The production entry on the test's database and keys, reaching both services through proxies."""
    directory = tmp_path_factory.mktemp("deployment")
    database_url = make_url(config.database_url).set(host="127.0.0.1", port=postgresql_proxy.port)
    redis_url = make_url(REDIS_URL).set(host="127.0.0.1", port=redis_proxy.port)
    with run_gateway_server(directory / "gateway") as gateway:
        environment = create_environment(database_url.render_as_string(False), gateway.url, directory)
        environment |= {
            "REDIS_URL": redis_url.render_as_string(False),
            "JWT_SECRET_KEY": config.jwt_secret_key,
            "CREDENTIAL_KEY": config.credential_key,
            "LOG_LEVEL": "WARNING",
        }
        yield Deployment(directory, environment, gateway)
