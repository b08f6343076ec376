import socket

import pytest

from dev.loopback.deployment import create_environment


@pytest.fixture
def clock():
    """Keep the real time, which the server's own processes use."""


@pytest.fixture
def environment(config, tmp_path):
    """A complete and valid set of variables."""
    return create_environment(config.database_url, "http://127.0.0.1:8443", tmp_path)


@pytest.fixture
def closed_port():
    """A port that this test reserves and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]
