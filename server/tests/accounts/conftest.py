from http import HTTPStatus

import pytest

from tests.support.codes import read_latest_code


@pytest.fixture
def request_code(anonymous_client, gateways):
    """Return a function that has a code sent to a normalized identifier and returns it."""

    def request_and_read(identifier):
        response = anonymous_client.post("/auth/code", {"identifier": identifier})
        assert response.status_code == HTTPStatus.OK, response.json
        return read_latest_code(gateways.outbox, identifier)

    return request_and_read


@pytest.fixture
def verify_code(anonymous_client):
    def send_verification(identifier, code, **fields):
        return anonymous_client.post("/auth/verify", {"identifier": identifier, "code": code, **fields})

    return send_verification


@pytest.fixture
def sign_in_by_code(request_code, verify_code):
    return lambda identifier, **fields: verify_code(identifier, request_code(identifier), **fields)
