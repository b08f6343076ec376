from datetime import timedelta
from urllib.parse import urlsplit

import pytest
import time_machine

from hanjan.clock import get_current_time
from tests.factories.cards import AutoTopupFactory
from tests.factories.core import CardFactory, PaymentMethodFactory, UserFactory


def start_registration(client):
    return client.post("/payment-method-registrations").json


def complete_registration(client, registration):
    return client.post(f"/payment-method-registrations/{registration['id']}/complete")


@pytest.fixture
def submitted_registration(member_client, anonymous_client):
    """A registration whose page at the gateway the member has filled in."""
    registration = start_registration(member_client)
    anonymous_client.post(urlsplit(registration["url"]).path, data={"behavior": "approve"})
    return registration


def test_completed_registration_gives_a_method_that_pays(member_client, submitted_registration, top_up, card):
    payment_method = complete_registration(member_client, submitted_registration).json

    assert top_up(card, 10_000, paymentMethodId=payment_method["id"]).status_code == 200


def test_repeated_completion_saves_one_method(member_client, submitted_registration):
    complete_registration(member_client, submitted_registration)

    payment_method = complete_registration(member_client, submitted_registration).json

    assert member_client.get("/payment-methods").json["items"] == [payment_method]


def test_abandoned_page_adds_no_method(member_client):
    response = complete_registration(member_client, start_registration(member_client))

    assert response.json["code"] == "PAYMENT_METHOD_REGISTRATION_INCOMPLETE"


def test_another_member_cannot_collect_the_token(sign_in, submitted_registration):
    assert complete_registration(sign_in(UserFactory()), submitted_registration).status_code == 404


def test_registration_expires_after_an_hour(member_client, submitted_registration):
    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert complete_registration(member_client, submitted_registration).status_code == 404


def test_new_registration_replaces_the_previous_one(member_client, submitted_registration):
    start_registration(member_client)

    assert complete_registration(member_client, submitted_registration).status_code == 404


def test_list_has_only_the_members_methods_newest_first(clock, member_client, member):
    for last4 in ("1111", "2222"):
        PaymentMethodFactory(user=member, last4=last4)
        clock.shift(1)
    PaymentMethodFactory()

    items = member_client.get("/payment-methods").json["items"]

    assert [payment_method["last4"] for payment_method in items] == ["2222", "1111"]


def test_removed_method_cannot_pay(member_client, payment_method, card):
    payment_method_id = payment_method.id

    member_client.delete(f"/payment-methods/{payment_method_id}")

    body = {"amount": 10_000, "paymentMethodId": payment_method_id}
    assert member_client.post(f"/cards/{card.id}/topup", body).status_code == 404


def test_removal_disables_only_the_auto_topups_that_use_the_method(member_client, member, payment_method):
    affected, unaffected = (
        AutoTopupFactory(card=CardFactory(owner=member), payment_method=method)
        for method in (payment_method, PaymentMethodFactory(user=member))
    )

    member_client.delete(f"/payment-methods/{payment_method.id}")

    assert (affected.enabled, unaffected.enabled) == (False, True)


def test_topup_can_be_cancelled_after_its_method_is_removed(
    member_client, payment_method, top_up, card, gateways, get_latest_transaction_path
):
    top_up(card, 10_000)
    member_client.delete(f"/payment-methods/{payment_method.id}")

    member_client.post(f"{get_latest_transaction_path(card)}/cancel")

    assert gateways.payment.get_net_total() == 0


def test_method_of_another_member_cannot_be_removed(member_client):
    assert member_client.delete(f"/payment-methods/{PaymentMethodFactory().id}").status_code == 404


def test_id_with_a_control_character_is_not_found(member_client):
    assert member_client.delete("/payment-methods/a%00b").status_code == 404
