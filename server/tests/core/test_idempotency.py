from datetime import timedelta
from functools import partial
from http import HTTPStatus

import pytest
import time_machine

from dev.fakes.payment import Behavior
from hanjan.clock import get_current_time
from hanjan.models.idempotency import IdempotencyKey
from tests.factories.core import CardFactory, PaymentMethodFactory, UserFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows
from tests.support.tasks import run_task


@pytest.fixture
def card(member):
    return CardFactory(owner=member)


@pytest.fixture
def top_up(member, member_client, card):
    approving_method = PaymentMethodFactory(user=member)

    def send_topup(amount=10_000, payment_method=approving_method, **options):
        body = {"amount": amount, "paymentMethodId": payment_method.id}
        return member_client.post(f"/cards/{card.id}/topup", body, **options)

    return send_topup


def test_missing_key_is_a_bad_request(top_up):
    response = top_up(headers={"Idempotency-Key": ""})

    assert (response.status_code, response.json["code"]) == (400, "IDEMPOTENCY_KEY_REQUIRED")


def test_repeated_request_returns_the_first_result(top_up):
    first_response = top_up(key="key")

    assert top_up(key="key").json == first_response.json


def test_repeated_request_moves_money_once(top_up, card, gateways):
    top_up(key="key")
    top_up(key="key")

    assert (card.balance, gateways.payment.get_net_total()) == (10_000, 10_000)


def test_concurrent_duplicates_move_money_once(top_up, card, gateways):
    run_concurrently(*[partial(top_up, key="key")] * 8)

    assert (card.balance, gateways.payment.get_net_total()) == (10_000, 10_000)


def test_same_key_with_another_body_is_invalid(top_up):
    top_up(10_000, key="key")

    response = top_up(20_000, key="key")

    assert (response.status_code, response.json["code"]) == (422, "IDEMPOTENCY_KEY_REUSED")


def test_duplicate_of_a_running_request_is_refused(top_up, gateways, monkeypatch):
    responses = []
    monkeypatch.setattr(gateways.payment, "charge", lambda *_: responses.append(top_up(key="key")))

    top_up(key="key")

    assert responses[0].json["code"] == "REQUEST_IN_PROGRESS"


def test_declined_charge_is_the_stored_result(top_up, member, member_client):
    top_up(payment_method=PaymentMethodFactory(user=member, behavior=Behavior.DECLINE), key="key")

    assert member_client.get("/idempotency-keys/key").json["body"]["code"] == "PAYMENT_DECLINED"


def test_lookup_returns_the_result(top_up, member_client):
    response = top_up(key="key")

    result = member_client.get("/idempotency-keys/key").json

    assert (result["state"], result["statusCode"], result["body"]) == ("completed", 200, response.json)


def test_lookup_does_not_find_another_members_key(top_up, sign_in):
    top_up(key="key")

    assert sign_in(UserFactory()).get("/idempotency-keys/key").status_code == HTTPStatus.NOT_FOUND


def test_request_that_arrives_after_its_lookup_does_not_run(top_up, member_client, card):
    member_client.get("/idempotency-keys/key")

    response = top_up(key="key")

    assert (response.json["code"], card.balance) == ("IDEMPOTENCY_KEY_VOIDED", 0)


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(29, 1), (31, 0)])
def test_keys_are_purged_after_30_days(app, top_up, age_in_days, expected_count):
    top_up()

    with time_machine.travel(get_current_time() + timedelta(days=age_in_days)):
        run_task(app, "idempotency_keys.purge")

    assert count_rows(IdempotencyKey) == expected_count
