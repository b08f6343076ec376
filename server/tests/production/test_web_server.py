"""Two gunicorn servers on one database and one Redis. Only the second trusts a proxy."""

import json
from http import HTTPStatus

import pytest
import redis
import requests
import websocket

from dev.loopback.deployment import create_deployment
from tests.support.codes import read_latest_code
from tests.support.http_client import sign_in_over_http

CLAIM_CODE = "k7Qm2XwRb9LcT4nVz8HsD"


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with create_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.run_flask_command("db", "upgrade")
        yield deployment


@pytest.fixture(scope="module")
def direct_url(deployment):
    with deployment.run_web_server() as server:
        yield server.url


@pytest.fixture(scope="module")
def proxied_url(deployment, direct_url):
    deployment.environment["TRUSTED_PROXY_COUNT"] = "1"
    with deployment.run_web_server() as server:
        yield server.url


def read_log_entries(deployment):
    return [json.loads(line) for line in deployment.read_log().splitlines()]


def find_log_entry(deployment, response):
    request_id = response.headers["X-Request-Id"]
    return next(entry for entry in read_log_entries(deployment) if entry["request_id"] == request_id)


def post_error_report(base_url, forwarded_for):
    body = {"name": "TypeError", "message": "undefined"}
    return requests.post(f"{base_url}/client-errors", json=body, headers={"X-Forwarded-For": forwarded_for})


def expire_resend_intervals(deployment):
    """Stands in for a wait of 30 seconds, since the clock of another process cannot be moved."""
    with redis.Redis.from_url(deployment.environment["REDIS_URL"]) as client:
        for key in client.scan_iter(f"*/{deployment.environment['REDIS_KEY_PREFIX']}/code/*/30/second"):
            client.delete(key)


def connect_socket(client):
    socket_url = client.base_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(socket_url, timeout=30)
    connection.recv()
    connection.send("40" + json.dumps({"token": client.access_token}))
    assert connection.recv().startswith("40")
    return connection


def test_production_entry_has_no_dev_routes(direct_url):
    assert requests.get(f"{direct_url}/dev/messages").status_code == HTTPStatus.NOT_FOUND


def test_production_entry_allows_no_cross_origin_reads(direct_url):
    response = requests.get(f"{direct_url}/health", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_request_is_logged_by_route_under_the_id_of_its_response(deployment, direct_url):
    entry = find_log_entry(deployment, requests.get(f"{direct_url}/g/{CLAIM_CODE}"))

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/g/<claim_code>", 200)


def test_socket_library_logs_json_only(deployment, direct_url):
    requests.get(f"{direct_url}/socket.io/?EIO=4", headers={"Origin": "https://other.example"})

    assert "engineio.server" in {entry["logger"] for entry in read_log_entries(deployment)}


def test_request_id_of_a_proxy_is_kept(direct_url):
    headers = {"X-Request-Id": "0f9e8d7c6b5a49382716"}

    assert (
        requests.get(f"{direct_url}/health", headers=headers).headers["X-Request-Id"]
        == "0f9e8d7c6b5a49382716"
    )


def test_log_holds_no_phone_number_code_token_or_claim_code(deployment, direct_url):
    client = sign_in_over_http(direct_url, deployment.gateway, "+821030000001")
    code = read_latest_code(deployment.gateway.outbox, "+821030000001")
    requests.get(f"{direct_url}/g/{CLAIM_CODE}?search=01030000001")

    entries = [entry | {"time": None, "request_id": None} for entry in read_log_entries(deployment)]
    sensitive_values = ["1030000001", code, client.access_token, CLAIM_CODE]
    assert [value for value in sensitive_values if value in json.dumps(entries)] == []


def test_forwarded_address_is_ignored_without_a_trusted_proxy(deployment, direct_url):
    response = requests.get(f"{direct_url}/health", headers={"X-Forwarded-For": "203.0.113.7"})

    assert find_log_entry(deployment, response)["client_address"] == "127.0.0.1"


def test_rate_limit_counts_the_address_that_the_proxy_appended(proxied_url):
    responses = [post_error_report(proxied_url, f"198.51.100.{index}, 203.0.113.7") for index in range(21)]

    assert responses[-1].status_code == HTTPStatus.TOO_MANY_REQUESTS
    assert post_error_report(proxied_url, "203.0.113.8").status_code == HTTPStatus.NO_CONTENT


def test_sixth_of_alternating_requests_exceeds_a_limit_of_five(deployment, direct_url, proxied_url):
    status_codes = []
    for url in [direct_url, proxied_url] * 3:
        status_codes.append(
            requests.post(f"{url}/auth/code", json={"identifier": "+821030000005"}).status_code
        )
        expire_resend_intervals(deployment)

    assert status_codes == [HTTPStatus.OK] * 5 + [HTTPStatus.TOO_MANY_REQUESTS]


def test_two_processes_share_the_resend_interval(direct_url, proxied_url):
    body = {"identifier": "+821030000002"}

    responses = [requests.post(f"{url}/auth/code", json=body) for url in (direct_url, proxied_url)]

    assert [response.status_code for response in responses] == [HTTPStatus.OK, HTTPStatus.TOO_MANY_REQUESTS]


def test_sign_out_on_one_process_closes_the_socket_on_the_other(deployment, direct_url, proxied_url):
    client = sign_in_over_http(direct_url, deployment.gateway, "+821030000003")
    connection = connect_socket(client)
    client.base_url = proxied_url

    client.post("/auth/sign-out")

    assert connection.recv() == "41"
    connection.close()


def test_sms_gateway_failure_is_a_clear_error(deployment, direct_url, monkeypatch):
    monkeypatch.setattr(deployment.gateway, "forced_response", ("", 500))

    response = requests.post(f"{direct_url}/auth/code", json={"identifier": "+821030000004"})

    assert response.json()["code"] == "CODE_DELIVERY_FAILED"


def test_migrated_server_is_ready(direct_url):
    assert requests.get(f"{direct_url}/ready").status_code == HTTPStatus.OK
