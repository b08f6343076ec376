from dataclasses import replace
from datetime import timedelta
from http import HTTPStatus
from unittest.mock import patch

import pytest
import redis

from dev.fakes.messages import FakeSmsGateway
from hanjan.gateways.protocols import GatewayUnavailableError
from hanjan.models.accounts import VerificationCode
from tests.support.codes import RESEND_INTERVAL
from tests.support.database import count_rows, list_rows
from tests.support.tasks import run_task

PHONE = "+821012345678"
EMAIL = "member@example.com"


@pytest.fixture
def post_code_request(anonymous_client):
    return lambda identifier, **fields: anonymous_client.post(
        "/auth/code", {"identifier": identifier, **fields}
    )


@pytest.fixture
def limit_sms_budget_to_one(app, config, monkeypatch):
    monkeypatch.setitem(app.extensions, "config", replace(config, daily_sms_budget=1))


@pytest.mark.parametrize(
    ("spelling", "recipient"),
    [
        ("010-1234-5678", PHONE),
        ("+82 10 1234 5678", PHONE),
        ("０１０１２３４５６７８", PHONE),
        (" Member@Example.COM ", EMAIL),
    ],
)
def test_code_goes_to_the_normalized_identifier(post_code_request, gateways, spelling, recipient):
    post_code_request(spelling)

    assert [message.recipient for message in gateways.outbox.list_messages()] == [recipient]


@pytest.mark.parametrize("identifier", ["010-1234-567", "02-123-4567", "+14155550100", "member@", ""])
def test_invalid_identifier_is_refused(post_code_request, identifier):
    assert post_code_request(identifier).json["details"]["fields"].keys() == {"identifier"}


@pytest.mark.parametrize(("fields", "phrase"), [({}, "인증번호"), ({"language": "en"}, "Your code")])
def test_message_is_in_the_requested_language(post_code_request, gateways, fields, phrase):
    post_code_request(PHONE, **fields)

    assert phrase in gateways.outbox.list_messages()[0].body


@pytest.mark.parametrize("language", ["ko", "en"])
def test_message_fits_one_sms(post_code_request, gateways, language):
    post_code_request(PHONE, language=language)

    assert len(gateways.outbox.list_messages()[0].body.encode("euc-kr")) <= 90


def test_answer_does_not_reveal_whether_an_account_exists(post_code_request, member):
    assert post_code_request(member.phone).json == post_code_request(PHONE).json


def test_database_holds_neither_code_nor_identifier(request_code):
    code = request_code(PHONE)

    [stored_code] = list_rows(VerificationCode)
    assert {stored_code.identifier_hash, stored_code.code_hash}.isdisjoint({PHONE, code})


def test_second_request_in_another_spelling_waits_30_seconds(post_code_request, clock):
    post_code_request("010-1234-5678")
    clock.shift(timedelta(seconds=10))

    response = post_code_request("01012345678")

    assert response.status_code == HTTPStatus.TOO_MANY_REQUESTS
    assert int(response.headers["Retry-After"]) == response.json["details"]["retryAfterSeconds"] == 20


def test_limit_of_one_identifier_does_not_affect_another(post_code_request):
    post_code_request(PHONE)

    assert post_code_request(EMAIL).status_code == HTTPStatus.OK


def test_sixth_request_in_an_hour_waits_for_the_hour(post_code_request, request_code, clock):
    for _ in range(5):
        request_code(PHONE)
        clock.shift(RESEND_INTERVAL)

    assert post_code_request(PHONE).json["details"]["retryAfterSeconds"] > 50 * 60


def test_fifth_request_announces_the_long_wait(post_code_request, request_code, clock):
    for _ in range(4):
        request_code(PHONE)
        clock.shift(RESEND_INTERVAL)

    assert post_code_request(PHONE).json["retryAfterSeconds"] > 50 * 60


def test_requests_refused_within_30_seconds_do_not_use_the_hourly_limit(post_code_request, clock):
    for _ in range(6):
        post_code_request(PHONE)
    clock.shift(RESEND_INTERVAL)

    assert post_code_request(PHONE).status_code == HTTPStatus.OK


def test_one_address_is_limited_to_600_requests_an_hour(post_code_request):
    status_codes = [post_code_request("").status_code for _ in range(601)]

    assert status_codes.index(HTTPStatus.TOO_MANY_REQUESTS) == 600


@pytest.mark.logs_errors
@pytest.mark.usefixtures("limit_sms_budget_to_one")
def test_exhausted_sms_budget_refuses_phone_numbers(post_code_request, member):
    post_code_request(PHONE)

    assert post_code_request(member.phone).json["code"] == "SMS_BUDGET_EXHAUSTED"


@pytest.mark.usefixtures("limit_sms_budget_to_one")
def test_exhausted_sms_budget_leaves_mail_working(post_code_request):
    post_code_request(PHONE)

    assert post_code_request(EMAIL).status_code == HTTPStatus.OK


@pytest.mark.usefixtures("limit_sms_budget_to_one")
def test_sms_budget_restarts_at_midnight_in_seoul(post_code_request, member, clock):
    clock.move_to("2027-03-01T23:59:00+09:00")
    post_code_request(PHONE)
    clock.move_to("2027-03-02T00:01:00+09:00")

    assert post_code_request(member.phone).status_code == HTTPStatus.OK


@pytest.mark.logs_errors
def test_no_code_is_sent_while_redis_is_down(post_code_request, gateways):
    with patch.object(redis.Redis, "execute_command", side_effect=redis.ConnectionError):
        response = post_code_request(PHONE)

    assert response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
    assert gateways.outbox.list_messages() == []


@pytest.mark.logs_errors
def test_gateway_failure_has_its_own_error(post_code_request):
    with patch.object(FakeSmsGateway, "send", side_effect=GatewayUnavailableError):
        response = post_code_request(PHONE)

    assert response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
    assert response.json["code"] == "CODE_DELIVERY_FAILED"


def test_purge_deletes_only_expired_codes(app, request_code, clock):
    request_code(PHONE)
    clock.shift(timedelta(minutes=6))
    request_code(EMAIL)

    run_task(app, "accounts.purge_codes")

    assert count_rows(VerificationCode) == 1
