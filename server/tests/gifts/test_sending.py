import unicodedata
from datetime import datetime

import pytest
import time_machine

from dev.fakes.payment import Behavior
from hanjan.clock import SEOUL
from hanjan.models.cards import Card, CardKind, CardStatus
from hanjan.models.gifts import Gift
from hanjan.models.notifications import Notification, NotificationKind
from tests.factories.core import CardFactory, PaymentMethodFactory
from tests.support.client import list_changes
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, list_rows


def test_bought_gift_charges_the_payment_method(buy_gift, gateways):
    response = buy_gift(amount=30_000)

    assert (response.status_code, response.json["status"]) == (201, "sent")
    assert gateways.payment.get_net_total() == 30_000


def test_gift_waits_on_a_card_with_no_owner(buy_gift):
    buy_gift(amount=30_000)

    [card] = list_rows(Card, status=CardStatus.GIFTED_PENDING)
    assert (card.owner_id, card.balance) == (None, 30_000)


def test_claim_url_ends_with_the_21_character_code(buy_gift, config):
    gift = buy_gift().json

    assert len(gift["claimCode"]) == 21
    assert gift["claimUrl"] == f"{config.public_url}/g/{gift['claimCode']}"


def test_repeated_key_returns_the_same_gift(buy_gift, gateways):
    first_gift = buy_gift(key="gift-1").json

    assert buy_gift(key="gift-1").json == first_gift
    assert gateways.payment.count_charges() == 1


@pytest.mark.parametrize(
    ("behavior", "expected_code"),
    [(Behavior.DECLINE, "PAYMENT_DECLINED"), (Behavior.TIMEOUT, "PAYMENT_TIMEOUT")],
)
def test_failed_charge_sends_no_gift(buy_gift, member, gateways, behavior, expected_code):
    response = buy_gift(paymentMethodId=PaymentMethodFactory(user=member, behavior=behavior).id)

    assert response.json["code"] == expected_code
    assert (count_rows(Gift), gateways.payment.get_net_total()) == (0, 0)


def test_recipient_with_an_account_is_notified(buy_gift, recipient):
    buy_gift(amount=30_000)

    [notification] = list_rows(Notification, user_id=recipient.id)
    assert (notification.kind, notification.amount) == (NotificationKind.GIFT_RECEIVED, 30_000)


def test_recipient_gets_a_live_update(buy_gift, recipient_client):
    socket = recipient_client.connect_socket()

    gift = buy_gift().json

    assert {"topic": "gift", "id": gift["id"], "status": "sent"} in list_changes(socket)


@pytest.mark.parametrize("phone", ["010-7777-1234", "+82 10 7777 1234", "０１０７７７７１２３４"])
def test_recipient_phone_is_stored_as_e164(buy_gift, phone):
    assert buy_gift(recipientPhone=phone).json["recipientPhone"] == "+821077771234"


@pytest.mark.parametrize("message", ["🎂" * 100, unicodedata.normalize("NFD", "축" * 100)])
def test_message_holds_100_code_points_after_normalization(buy_gift, message):
    assert buy_gift(message=message).json["message"] == unicodedata.normalize("NFC", message)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("message", "가" * 101), ("amount", 9_000), ("amount", 10_500), ("recipientPhone", "02-123-4567")],
)
def test_invalid_field_is_named(buy_gift, field_name, value):
    assert list(buy_gift(**{field_name: value}).json["details"]["fields"]) == [field_name]


def test_gift_needs_a_pay_source(member_client, recipient):
    response = member_client.post("/gifts", {"recipientPhone": recipient.phone})

    assert set(response.json["details"]["fields"]) == {"design", "amount", "paymentMethodId"}


def test_gift_cannot_have_both_pay_sources(buy_gift, member):
    assert buy_gift(cardId=CardFactory(owner=member, balance=10_000).id).status_code == 422


def test_gift_to_own_number_is_refused(buy_gift, member):
    assert buy_gift(recipientPhone=member.phone).json["code"] == "GIFT_TO_SELF"


def test_gift_over_100_000_is_refused(buy_gift):
    assert buy_gift(amount=101_000).json["code"] == "TOPUP_LIMIT_EXCEEDED"


def test_gift_purchase_at_the_balance_limit_is_refused(buy_gift, member):
    CardFactory(owner=member, balance=500_000)

    error = buy_gift(amount=10_000).json

    assert (error["code"], error["details"]["remainingAllowance"]) == ("BALANCE_LIMIT_EXCEEDED", 0)


def test_gifted_card_is_closed_and_its_balance_moves_to_a_new_card(gift_card, member):
    card = CardFactory(owner=member, balance=50_000)

    gift = gift_card(card).json

    assert (card.status, card.balance, gift["amount"]) == (CardStatus.CLOSED, 0, 50_000)
    assert gift["cardId"] != str(card.id)


def test_gifting_the_main_card_makes_another_card_main(gift_card, member):
    main_card = CardFactory(owner=member, balance=50_000)
    other_card = CardFactory(owner=member)

    gift_card(main_card)

    assert other_card.is_main


def test_own_card_can_be_gifted_at_the_balance_limit(gift_card, member):
    CardFactory(owner=member, balance=450_000)

    assert gift_card(CardFactory(owner=member, balance=50_000)).status_code == 201


@pytest.mark.parametrize(
    ("card_values", "expected_code"),
    [
        ({"kind": CardKind.PHYSICAL}, "CARD_NOT_GIFTABLE"),
        ({"last_debit_sequence_number": 1}, "CARD_NOT_GIFTABLE"),
        ({"status": CardStatus.FROZEN}, "CARD_FROZEN"),
        ({"balance": 101_000}, "CARD_BALANCE_NOT_GIFTABLE"),
    ],
)
def test_only_an_unused_mobile_card_can_be_gifted(gift_card, member, card_values, expected_code):
    card = CardFactory(owner=member, **{"balance": 50_000} | card_values)

    assert gift_card(card).json["code"] == expected_code


def test_card_of_another_member_cannot_be_gifted(gift_card):
    assert gift_card(CardFactory(balance=50_000)).status_code == 404


def test_card_gifted_concurrently_makes_one_gift(gift_card, member):
    card = CardFactory(owner=member, balance=50_000)

    run_concurrently(*[lambda: gift_card(card)] * 4)

    assert count_rows(Gift) == 1


@pytest.fixture
def send_450_000_won(buy_gift, recipient_client):
    """The gifts are claimed, so that they leave the sender's balance limit untouched."""

    def send_gifts():
        for _ in range(5):
            recipient_client.post(f"/gifts/{buy_gift(amount=90_000).json['claimCode']}/claim")

    return send_gifts


def test_gifts_over_the_daily_limit_are_refused_with_the_remainder(send_450_000_won, buy_gift):
    send_450_000_won()

    error = buy_gift(amount=60_000).json

    assert (error["code"], error["details"]["remainingAllowance"]) == ("DAILY_GIFT_LIMIT_EXCEEDED", 50_000)


def test_daily_limit_applies_to_own_cards(send_450_000_won, gift_card, member):
    send_450_000_won()

    assert gift_card(CardFactory(owner=member, balance=60_000)).json["code"] == "DAILY_GIFT_LIMIT_EXCEEDED"


def test_daily_limit_resets_at_midnight_in_seoul(send_450_000_won, buy_gift):
    with time_machine.travel(datetime(2027, 3, 1, 23, 50, tzinfo=SEOUL)):
        send_450_000_won()

    with time_machine.travel(datetime(2027, 3, 2, 0, 1, tzinfo=SEOUL)):
        assert buy_gift(amount=60_000).status_code == 201


def test_concurrent_gifts_respect_the_daily_limit(send_450_000_won, buy_gift):
    send_450_000_won()

    responses = run_concurrently(*[lambda: buy_gift(amount=50_000)] * 4)

    assert [response.status_code for response in responses].count(201) == 1
