from http import HTTPStatus

import pytest
import requests

from dev.loopback.deployment import create_deployment


@pytest.fixture
def deployment(tmp_path):
    with create_deployment(tmp_path) as deployment:
        yield deployment


@pytest.mark.parametrize(
    "arguments",
    [
        ["gunicorn", "--config=python:hanjan.gunicorn_config", "--bind=127.0.0.1:0"],
        ["celery", "--app=hanjan.worker", "worker"],
        ["flask", "--app=hanjan.wsgi", "db", "upgrade"],
    ],
    ids=["gunicorn", "celery", "flask"],
)
def test_missing_gateway_stops_the_start_and_is_named(deployment, arguments):
    del deployment.environment["PAYMENT_GATEWAY_URL"]

    result = deployment.run_module(*arguments)

    assert result.returncode != 0
    assert "PAYMENT_GATEWAY_URL: Not set." in result.stderr


def test_unmigrated_server_is_not_ready(deployment):
    with deployment.run_web_server() as server:
        assert requests.get(f"{server.url}/ready").json()["details"] == {"dependency": "database"}


def test_server_without_its_database_is_unhealthy(deployment, closed_port):
    deployment.environment["DATABASE_URL"] = f"postgresql://127.0.0.1:{closed_port}/hanjan"

    with deployment.run_web_server() as server:
        assert requests.get(f"{server.url}/health").status_code == HTTPStatus.SERVICE_UNAVAILABLE


def test_server_without_redis_is_healthy_but_not_ready_and_sends_no_code(deployment, config, closed_port):
    deployment.environment |= {
        "DATABASE_URL": config.database_url,
        "REDIS_URL": f"redis://127.0.0.1:{closed_port}",
    }

    with deployment.run_web_server() as server:
        health_response = requests.get(f"{server.url}/health")
        readiness_response = requests.get(f"{server.url}/ready")
        code_response = requests.post(f"{server.url}/auth/code", json={"identifier": "010-1234-5678"})

    assert health_response.status_code == HTTPStatus.OK
    assert readiness_response.json()["details"] == {"dependency": "redis"}
    assert code_response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
