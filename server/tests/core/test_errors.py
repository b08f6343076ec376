from http import HTTPStatus


def test_unknown_route_has_the_error_body(anonymous_client):
    response = anonymous_client.get("/missing")

    assert response.status_code == HTTPStatus.NOT_FOUND
    assert response.json.keys() == {"code", "message", "details"}


def test_wrong_method_has_the_error_body(anonymous_client):
    response = anonymous_client.delete("/idempotency-keys/a")

    assert (response.status_code, response.json["code"]) == (HTTPStatus.METHOD_NOT_ALLOWED, "BAD_REQUEST")


def test_missing_token_is_unauthenticated(anonymous_client):
    response = anonymous_client.get("/idempotency-keys/a")

    assert (response.status_code, response.json["code"]) == (HTTPStatus.UNAUTHORIZED, "UNAUTHENTICATED")


def test_malformed_token_is_unauthenticated(anonymous_client):
    response = anonymous_client.get("/idempotency-keys/a", headers={"Authorization": "Bearer malformed"})

    assert (response.status_code, response.json["code"]) == (HTTPStatus.UNAUTHORIZED, "UNAUTHENTICATED")
