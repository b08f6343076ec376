from dataclasses import replace
from uuid import uuid4

import pytest

from dev.fakes.messages import Message
from dev.fakes.payment import Behavior, create_fake_payment_method
from dev.loopback.gateway_server import API_KEY, run_gateway_server
from hanjan.gateways.over_http import GatewayClient, HttpPaymentGateway, HttpSmsGateway
from hanjan.gateways.protocols import CancellationRefusedError, ChargeDeclinedError, GatewayUnavailableError
from tests.factories.core import CardFactory, PaymentMethodFactory

PHONE = "+821012345678"
PAYMENT_ID = uuid4()
TOKEN = create_fake_payment_method(Behavior.APPROVE).token
CALLS = {
    "start_registration": lambda client: HttpPaymentGateway(client).start_registration(uuid4(), "hanjan://"),
    "get_registration": lambda client: HttpPaymentGateway(client).get_registration(uuid4()),
    "charge": lambda client: HttpPaymentGateway(client).charge(PAYMENT_ID, TOKEN, 1_000),
    "cancel": lambda client: HttpPaymentGateway(client).cancel(PAYMENT_ID),
    "send_sms": lambda client: HttpSmsGateway(client).send(PHONE, "본문"),
}


@pytest.fixture
def server(tmp_path):
    with run_gateway_server(tmp_path) as server:
        yield server


@pytest.fixture
def client(server):
    return GatewayClient(server.url, API_KEY)


@pytest.fixture
def payment_gateway(client):
    return HttpPaymentGateway(client)


def test_repeated_charge_takes_the_money_once(payment_gateway, server):
    for _ in range(2):
        payment_gateway.charge(PAYMENT_ID, TOKEN, 30_000)

    assert server.payment.get_net_charges() == {PAYMENT_ID: 30_000}


def test_declined_charge_is_reported(payment_gateway):
    with pytest.raises(ChargeDeclinedError):
        payment_gateway.charge(PAYMENT_ID, create_fake_payment_method(Behavior.DECLINE).token, 1_000)


def test_cancellation_returns_the_charge(payment_gateway, server):
    payment_gateway.charge(PAYMENT_ID, TOKEN, 1_000)

    payment_gateway.cancel(PAYMENT_ID)

    assert server.payment.get_net_total() == 0


def test_charge_after_its_cancellation_is_declined(payment_gateway):
    payment_gateway.cancel(PAYMENT_ID)

    with pytest.raises(ChargeDeclinedError):
        payment_gateway.charge(PAYMENT_ID, TOKEN, 1_000)


def test_refused_cancellation_is_reported(payment_gateway):
    payment_gateway.charge(PAYMENT_ID, create_fake_payment_method(Behavior.REFUSE_CANCEL).token, 1_000)

    with pytest.raises(CancellationRefusedError):
        payment_gateway.cancel(PAYMENT_ID)


def test_registration_is_pending_until_the_page_is_completed(payment_gateway, server):
    registration_id = uuid4()

    assert payment_gateway.start_registration(registration_id, "hanjan://done").startswith(server.url)
    assert payment_gateway.get_registration(registration_id) is None


def test_completed_registration_returns_the_payment_method(payment_gateway, server):
    registration_id = uuid4()
    server.complete_registration(str(registration_id))

    assert payment_gateway.get_registration(registration_id) == server.payment.get_registration(
        registration_id
    )


def test_sms_reaches_the_gateway(client, server):
    HttpSmsGateway(client).send(PHONE, "인증번호")

    assert server.outbox.list_messages() == [Message(PHONE, "인증번호")]


@pytest.mark.parametrize("call_name", CALLS)
@pytest.mark.parametrize(
    "response",
    [('{"status": "approved"}', 500), ("", 302), ("<html></html>", 200), ('{"status": "new"}', 200)],
)
def test_answer_outside_the_contract_is_an_unknown_outcome(client, server, call_name, response):
    server.forced_response = response

    with pytest.raises(GatewayUnavailableError):
        CALLS[call_name](client)


def test_wrong_key_is_logged_with_the_status(server, caplog):
    with pytest.raises(GatewayUnavailableError):
        CALLS["charge"](GatewayClient(server.url, "wrong-key"))

    assert "answered 401" in caplog.text


def test_refused_connection_is_an_unknown_outcome(closed_port):
    with pytest.raises(GatewayUnavailableError):
        CALLS["charge"](GatewayClient(f"http://127.0.0.1:{closed_port}", API_KEY))


def test_unanswered_request_times_out(unresponsive_port):
    client = GatewayClient(f"http://127.0.0.1:{unresponsive_port}", API_KEY, read_timeout_seconds=0.1)

    with pytest.raises(GatewayUnavailableError, match="ReadTimeout"):
        CALLS["charge"](client)


def test_topup_whose_charge_is_not_answered_is_cancelled(
    app, gateways, payment_gateway, server, member_client, member
):
    app.extensions["gateways"] = replace(gateways, payment=payment_gateway)
    card = CardFactory(owner=member)
    body = {
        "amount": 10_000,
        "paymentMethodId": PaymentMethodFactory(user=member, behavior=Behavior.TIMEOUT).id,
    }

    response = member_client.post(f"/cards/{card.id}/topup", body)

    assert (response.json["code"], card.balance) == ("PAYMENT_TIMEOUT", 0)
    assert (server.payment.count_charges(), server.payment.get_net_total()) == (1, 0)
