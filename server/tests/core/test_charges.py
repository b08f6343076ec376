from contextlib import suppress
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine

from dev.fakes.payment import Behavior
from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.gateways.protocols import GatewayUnavailableError
from hanjan.models.payments import Payment, PaymentStatus
from tests.factories.core import CardFactory, PaymentMethodFactory
from tests.support.database import list_rows
from tests.support.tasks import drop_sent_tasks, run_task


class ProcessKilled(BaseException):
    """Passes every `except Exception`, so the request cleans nothing up."""


@pytest.fixture
def card(member):
    return CardFactory(owner=member)


@pytest.fixture
def top_up(member, member_client, card):
    def send_topup(behavior=Behavior.APPROVE):
        body = {"amount": 10_000, "paymentMethodId": PaymentMethodFactory(user=member, behavior=behavior).id}
        return member_client.post(f"/cards/{card.id}/topup", body, key="key")

    return send_topup


@pytest.fixture
def call_after_charge(gateways, monkeypatch):
    """Run a function after the gateway has taken the money and before the request learns of it."""
    charge = gateways.payment.charge

    def install_callback(callback):
        monkeypatch.setattr(gateways.payment, "charge", lambda *arguments: (charge(*arguments), callback()))

    return install_callback


@pytest.fixture
def run_later_scan(app):
    def run_scan():
        with time_machine.travel(get_current_time() + timedelta(minutes=2)):
            run_task(app, "payments.resolve_abandoned")

    return run_scan


@pytest.fixture
def crashed_topup(top_up, call_after_charge):
    def kill_process():
        raise ProcessKilled

    call_after_charge(kill_process)
    with suppress(ProcessKilled):
        top_up()


def test_unanswered_charge_is_cancelled_and_not_credited(top_up, card, gateways):
    response = top_up(Behavior.TIMEOUT)

    assert (response.json["code"], card.balance, gateways.payment.get_net_total()) == (
        "PAYMENT_TIMEOUT",
        0,
        0,
    )


def test_retry_of_an_unanswered_charge_makes_no_second_charge(member, member_client, card, gateways):
    payment_method = PaymentMethodFactory(user=member, behavior=Behavior.TIMEOUT)
    body = {"amount": 10_000, "paymentMethodId": payment_method.id}
    member_client.post(f"/cards/{card.id}/topup", body, key="key")

    response = member_client.post(f"/cards/{card.id}/topup", body, key="key")

    assert (response.json["code"], gateways.payment.count_charges()) == ("PAYMENT_TIMEOUT", 1)


def test_scan_cancels_a_charge_whose_task_was_lost(top_up, gateways, run_later_scan):
    with drop_sent_tasks():
        top_up(Behavior.TIMEOUT)

    run_later_scan()

    assert (gateways.payment.count_charges(), gateways.payment.get_net_total()) == (1, 0)


def test_cancellation_is_retried_after_a_gateway_failure(top_up, gateways, run_later_scan):
    with patch.object(gateways.payment, "cancel", side_effect=GatewayUnavailableError):
        top_up(Behavior.TIMEOUT)

    run_later_scan()

    assert gateways.payment.get_net_total() == 0


def test_scan_cancels_the_charge_of_a_crashed_request(crashed_topup, card, gateways, run_later_scan):
    run_later_scan()

    assert (gateways.payment.count_charges(), gateways.payment.get_net_total(), card.balance) == (1, 0, 0)


def test_crashed_request_gets_a_timeout_as_its_result(crashed_topup, member_client, run_later_scan):
    run_later_scan()

    assert member_client.get("/idempotency-keys/key").json["body"]["code"] == "PAYMENT_TIMEOUT"


def test_scan_leaves_a_running_charge_alone(app, top_up, card, call_after_charge):
    call_after_charge(lambda: run_task(app, "payments.resolve_abandoned"))

    top_up()

    assert card.balance == 10_000


def test_charge_cancelled_by_the_scan_is_not_applied_late(top_up, card, call_after_charge, run_later_scan):
    call_after_charge(run_later_scan)

    response = top_up()

    assert (response.json["code"], card.balance) == ("PAYMENT_TIMEOUT", 0)


def test_refusal_found_after_the_charge_cancels_it(top_up, member_client, card, gateways, call_after_charge):
    freeze_path = f"/cards/{card.id}/freeze"
    call_after_charge(lambda: member_client.post(freeze_path))

    response = top_up()

    assert response.json["details"]["isChargeBeingCancelled"]
    assert gateways.payment.get_net_total() == 0


def test_refused_cancellation_waits_for_an_operator(top_up, member_client, card, call_after_charge):
    freeze_path = f"/cards/{card.id}/freeze"
    call_after_charge(lambda: member_client.post(freeze_path))

    top_up(Behavior.REFUSE_CANCEL)

    assert [payment.status for payment in list_rows(Payment)] == [PaymentStatus.CANCELLATION_REFUSED]


def test_no_transaction_is_open_during_the_gateway_call(top_up, call_after_charge):
    transaction_states = []
    call_after_charge(lambda: transaction_states.append(db.session().in_transaction()))

    top_up()

    assert transaction_states == [False]
