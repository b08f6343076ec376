import pytest

from hanjan.app import MAX_BODY_BYTES


@pytest.fixture
def send_body(member_client):
    return lambda body: member_client.post("/cards/mobile", data=body, content_type="application/json")


def test_oversized_body_is_refused(send_body):
    response = send_body(b" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "PAYLOAD_TOO_LARGE")


@pytest.mark.parametrize(
    "body",
    [b"[" * 20_000 + b"]" * 20_000, b"{", b"\xff\xfe", b'{"amount": ' + b"9" * 5_000 + b"}"],
    ids=["deep nesting", "truncated", "not UTF-8", "huge integer"],
)
def test_unparsable_body_is_a_bad_request(send_body, body):
    response = send_body(body)

    assert (response.status_code, response.json["code"]) == (400, "BAD_REQUEST")


@pytest.mark.parametrize("body", [b"[]", b"null", b'{"amount": NaN}', b'{"\\ud800": 1}'])
def test_body_of_another_shape_is_invalid_input(send_body, body):
    response = send_body(body)

    assert response.status_code in (400, 422)


def test_invalid_input_names_each_field(member_client):
    response = member_client.post("/orders/quote", {"mode": "pickup", "items": [{"quantity": 1}]})

    assert response.json["details"]["fields"].keys() == {"storeId", "items.0.menuItemId"}
