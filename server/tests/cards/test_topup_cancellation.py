from datetime import timedelta

import pytest
import time_machine

from hanjan.clock import get_current_time
from tests.factories.core import UserFactory
from tests.support.concurrency import run_concurrently


@pytest.fixture
def topup_path(top_up, card, get_latest_transaction_path):
    """A top-up of 30,000 won on a card that held 12,000."""
    top_up(card, 30_000)
    return get_latest_transaction_path(card)


@pytest.fixture
def cancel_topup(member_client, topup_path):
    return lambda: member_client.post(f"{topup_path}/cancel")


def test_cancellation_returns_the_amount_to_the_payment_method(cancel_topup, gateways):
    response = cancel_topup()

    assert (response.json["balance"], gateways.payment.get_net_total()) == (12_000, 0)


def test_cancellation_reduces_the_topup_total(cancel_topup, member):
    cancel_topup()

    assert member.topup_total == 0


def test_topup_cannot_be_cancelled_after_a_payment(cancel_topup, pay_in_store, card, gateways):
    pay_in_store(card, 1_000)

    assert cancel_topup().json["code"] == "TOPUP_ALREADY_USED"
    assert gateways.payment.get_net_total() == 30_000


def test_payment_before_the_topup_does_not_block_it(
    member_client, top_up, pay_in_store, card, get_latest_transaction_path
):
    pay_in_store(card, 1_000)
    top_up(card, 30_000)

    assert member_client.post(f"{get_latest_transaction_path(card)}/cancel").json["balance"] == 11_000


def test_cancelling_a_later_topup_does_not_block_an_earlier_one(
    cancel_topup, member_client, top_up, card, get_latest_transaction_path
):
    top_up(card, 5_000)
    member_client.post(f"{get_latest_transaction_path(card)}/cancel")

    assert cancel_topup().json["balance"] == 12_000


@pytest.mark.parametrize(
    ("age", "expected_code"),
    [(timedelta(days=7, minutes=-1), None), (timedelta(days=7, minutes=1), "TOPUP_CANCELLATION_EXPIRED")],
)
def test_cancellation_period_is_7_days(cancel_topup, age, expected_code):
    with time_machine.travel(get_current_time() + age):
        assert cancel_topup().json.get("code") == expected_code


def test_concurrent_cancellations_debit_once(cancel_topup, card):
    responses = run_concurrently(cancel_topup, cancel_topup, cancel_topup)

    assert (sorted(response.status_code for response in responses), card.balance) == ([200, 409, 409], 12_000)


def test_member_cannot_cancel_a_store_topup(member_client, card, get_latest_transaction_path):
    response = member_client.post(f"{get_latest_transaction_path(card)}/cancel")

    assert response.json["code"] == "TOPUP_NOT_CANCELLABLE"


def test_another_member_cannot_cancel(topup_path, sign_in):
    assert sign_in(UserFactory()).post(f"{topup_path}/cancel").status_code == 404


def test_receipt_of_an_unused_topup_offers_cancellation(member_client, topup_path):
    receipt = member_client.get(topup_path).json

    assert (receipt["isCancellable"], receipt["payment"]["methodLast4"]) == (True, "4821")


def test_receipt_of_a_cancelled_topup_reports_the_cancellation(cancel_topup, member_client, topup_path):
    cancel_topup()

    receipt = member_client.get(topup_path).json

    assert (receipt["isCancellable"], receipt["cancellationRefusal"]) == (False, "TOPUP_ALREADY_CANCELLED")
    assert receipt["payment"]["status"] == "cancelled"
