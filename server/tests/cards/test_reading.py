from datetime import datetime

import pytest
import time_machine

from hanjan.clock import SEOUL
from hanjan.extensions import db
from hanjan.models.cards import CardKind, CardStatus, TransactionType
from hanjan.services.cards.ledger import record_card_transaction
from tests.factories.core import CardFactory, StoreFactory


def add_store_topups(card, topup_count):
    for _ in range(topup_count):
        record_card_transaction(card, TransactionType.TOPUP, 1_000, store_id=StoreFactory().id)
    db.session.commit()


def test_new_member_has_no_cards_and_the_whole_allowance(member_client):
    assert member_client.get("/cards").json == {
        "items": [],
        "nextCursor": None,
        "remainingAllowance": 500_000,
    }


def test_list_has_the_main_card_first_and_then_the_newest(member_client, member):
    for balance in (1_000, 2_000, 3_000):
        CardFactory(owner=member, balance=balance)

    assert [card["balance"] for card in member_client.get("/cards").json["items"]] == [1_000, 3_000, 2_000]


@pytest.mark.parametrize(
    ("card_values", "expected_code"),
    [
        ({"balance": 10_000}, None),
        ({"balance": 9_000}, "CARD_BALANCE_NOT_GIFTABLE"),
        ({"balance": 101_000}, "CARD_BALANCE_NOT_GIFTABLE"),
        ({"balance": 10_000, "kind": CardKind.PHYSICAL}, "CARD_NOT_GIFTABLE"),
        ({"balance": 10_000, "status": CardStatus.FROZEN}, "CARD_FROZEN"),
    ],
)
def test_detail_reports_the_gift_refusal_code(member_client, member, card_values, expected_code):
    detail = member_client.get(f"/cards/{CardFactory(owner=member, **card_values).id}").json

    assert (detail["refusals"]["gift"], detail["isGiftable"]) == (expected_code, expected_code is None)


def test_detail_gives_the_refusal_of_each_action(member_client, pay_in_store, card):
    pay_in_store(card, 1_000)

    assert member_client.get(f"/cards/{card.id}").json["refusals"] == {
        "topup": None,
        "setMain": None,
        "gift": "CARD_NOT_GIFTABLE",
        "unfreeze": None,
        "transfer": "CARD_NOT_FROZEN",
        "cashOut": "CASH_OUT_NOT_ELIGIBLE",
        "delete": "CARD_HAS_BALANCE",
    }


def test_closed_card_refuses_every_action(member_client, member):
    closed_card = CardFactory(owner=member, status=CardStatus.CLOSED)

    assert set(member_client.get(f"/cards/{closed_card.id}").json["refusals"].values()) == {"CARD_CLOSED"}


def test_history_has_signed_amounts_and_store_names(member_client, pay_in_store, card, store):
    pay_in_store(card, 5_000)

    items = member_client.get(f"/cards/{card.id}/transactions").json["items"]

    assert [(item["type"], item["amount"], item["balanceAfter"], item["storeName"]) for item in items] == [
        ("pay", -5_000, 7_000, store.name),
        ("topup", 12_000, 12_000, None),
    ]


def test_next_page_ignores_a_transaction_added_meanwhile(member_client, card):
    add_store_topups(card, 3)
    path = f"/cards/{card.id}/transactions?limit=2"
    cursor = member_client.get(path).json["nextCursor"]
    add_store_topups(card, 1)

    next_page = member_client.get(f"{path}&cursor={cursor}").json

    assert [item["balanceAfter"] for item in next_page["items"]] == [13_000, 12_000]
    assert next_page["nextCursor"] is None


def test_period_starts_at_midnight_in_seoul(member_client, member):
    card = CardFactory(owner=member)
    for instant in (datetime(2026, 3, 31, 23, 59, tzinfo=SEOUL), datetime(2026, 4, 1, 0, 1, tzinfo=SEOUL)):
        with time_machine.travel(instant):
            add_store_topups(card, 1)

    items = member_client.get(f"/cards/{card.id}/transactions?since=2026-04-01").json["items"]

    assert [item["balanceAfter"] for item in items] == [2_000]


def test_receipt_is_not_found_through_another_card(member_client, member, card, get_latest_transaction_path):
    path = get_latest_transaction_path(card).replace(str(card.id), str(CardFactory(owner=member).id))

    assert member_client.get(path).status_code == 404


def test_every_listed_design_can_be_bought(member_client, payment_method):
    designs = [design["id"] for design in member_client.get("/card-designs").json["items"]]
    body = {"amount": 10_000, "paymentMethodId": payment_method.id}

    responses = [member_client.post("/cards/mobile", body | {"design": design}) for design in designs]

    assert [response.status_code for response in responses] == [201] * 6
