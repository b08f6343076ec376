import unicodedata
from functools import partial

import pytest

from hanjan.models.cards import Card, CardStatus
from tests.factories.core import CardFactory, UserFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows


@pytest.fixture
def frozen_card(member):
    return CardFactory(owner=member, balance=8_500, status=CardStatus.FROZEN)


@pytest.fixture
def transfer(member_client):
    return lambda card, **body: member_client.post(f"/cards/{card.id}/transfer", body)


@pytest.mark.parametrize(
    ("nickname", "expected_nickname"), [(unicodedata.normalize("NFD", "출근길"), "출근길"), ("  ", None)]
)
def test_nickname_is_normalized(member_client, card, nickname, expected_nickname):
    response = member_client.patch(f"/cards/{card.id}", {"nickname": nickname})

    assert response.json["nickname"] == expected_nickname


def test_nickname_over_20_characters_is_invalid(member_client, card):
    assert member_client.patch(f"/cards/{card.id}", {"nickname": "가" * 21}).status_code == 422


def test_main_card_moves_to_a_newer_card(member_client, member, card):
    newer_card = CardFactory(owner=member)

    member_client.post(f"/cards/{newer_card.id}/main")

    assert (card.is_main, newer_card.is_main) == (False, True)


def test_main_card_moves_to_an_older_card(member_client, member, card):
    newer_card = CardFactory(owner=member)
    member_client.post(f"/cards/{newer_card.id}/main")

    member_client.post(f"/cards/{card.id}/main")

    assert (card.is_main, newer_card.is_main) == (True, False)


def test_main_card_set_again_stays_main(member_client, card):
    assert member_client.post(f"/cards/{card.id}/main").json["isMain"]


def test_frozen_card_cannot_be_main(member_client, frozen_card):
    assert member_client.post(f"/cards/{frozen_card.id}/main").json["code"] == "CARD_FROZEN"


def test_concurrent_changes_leave_one_main_card(member_client, member, card):
    paths = [f"/cards/{CardFactory(owner=member).id}/main" for _ in range(3)] + [f"/cards/{card.id}/freeze"]

    responses = run_concurrently(*(partial(member_client.post, path) for path in paths))

    assert ({response.status_code for response in responses}, count_rows(Card, is_main=True)) == ({200}, 1)


def test_oldest_active_card_takes_over_from_a_frozen_main_card(member_client, member, card):
    older_card, newer_card = CardFactory(owner=member), CardFactory(owner=member)

    member_client.post(f"/cards/{card.id}/freeze")

    assert (card.is_main, older_card.is_main, newer_card.is_main) == (False, True, False)


def test_frozen_card_rejects_a_barcode_issued_before(member_client, staff_client, card):
    barcode = member_client.post(f"/cards/{card.id}/barcode").json["barcode"]
    member_client.post(f"/cards/{card.id}/freeze")

    response = staff_client.post("/staff/payments", {"barcode": barcode, "amount": 1_000})

    assert response.json["code"] == "CARD_FROZEN"


def test_unfrozen_only_card_is_main_again(member_client, frozen_card):
    card = member_client.post(f"/cards/{frozen_card.id}/unfreeze").json

    assert (card["status"], card["isMain"]) == ("active", True)


@pytest.mark.parametrize("action", ["freeze", "unfreeze", "main"])
def test_closed_card_cannot_be_reopened(member_client, member, action):
    closed_card = CardFactory(owner=member, status=CardStatus.CLOSED)

    assert member_client.post(f"/cards/{closed_card.id}/{action}").json["code"] == "CARD_CLOSED"


def test_transfer_moves_the_whole_balance(transfer, frozen_card, card):
    transfer(frozen_card, targetCardId=card.id)

    assert (frozen_card.balance, card.balance) == (0, 20_500)


def test_transfer_with_no_target_creates_a_mobile_card(transfer, frozen_card):
    new_card = transfer(frozen_card).json

    assert (new_card["kind"], new_card["balance"], new_card["isMain"]) == ("mobile", 8_500, True)


def test_transfer_is_allowed_at_the_balance_limit(transfer, member):
    assert transfer(CardFactory(owner=member, balance=500_000, status=CardStatus.FROZEN)).status_code == 200


def test_concurrent_transfers_create_one_card(transfer, frozen_card):
    run_concurrently(*[partial(transfer, frozen_card)] * 3)

    assert count_rows(Card) == 2


def test_active_card_cannot_be_transferred(transfer, card):
    assert transfer(card).json["code"] == "CARD_NOT_FROZEN"


def test_operators_freeze_blocks_a_transfer(transfer, member):
    card = CardFactory(owner=member, balance=8_500, status=CardStatus.FROZEN, is_frozen_by_operator=True)

    assert transfer(card).json["code"] == "CARD_FROZEN_BY_OPERATOR"


def test_transfer_to_another_members_card_is_not_found(transfer, frozen_card):
    assert transfer(frozen_card, targetCardId=CardFactory().id).status_code == 404


def test_transfer_to_a_frozen_card_is_refused(transfer, member, frozen_card):
    target_card = CardFactory(owner=member, status=CardStatus.FROZEN)

    assert transfer(frozen_card, targetCardId=target_card.id).json["code"] == "CARD_FROZEN"


def test_transfer_to_the_same_card_is_invalid(transfer, frozen_card):
    assert transfer(frozen_card, targetCardId=frozen_card.id).status_code == 422


def test_card_with_a_balance_cannot_be_deleted(member_client, card):
    assert member_client.delete(f"/cards/{card.id}").json["code"] == "CARD_HAS_BALANCE"


def test_card_paid_down_to_0_cannot_be_deleted_while_its_order_is_open(member_client, place_order, card):
    place_order(card, 12_000)

    assert member_client.delete(f"/cards/{card.id}").json["code"] == "CARD_HAS_OPEN_ORDER"


def test_deleted_card_moves_to_the_closed_cards(member_client, pay_in_store, card):
    pay_in_store(card, 12_000)

    member_client.delete(f"/cards/{card.id}")

    assert member_client.get("/cards").json["items"] == []
    assert [item["id"] for item in member_client.get("/closed-cards").json["items"]] == [str(card.id)]


def test_deleted_card_keeps_its_history(member_client, pay_in_store, card):
    pay_in_store(card, 12_000)

    member_client.delete(f"/cards/{card.id}")

    assert len(member_client.get(f"/cards/{card.id}/transactions").json["items"]) == 2


def test_refund_for_a_deleted_card_goes_to_a_new_card(member_client, staff_client, pay_in_store, card):
    receipt = pay_in_store(card, 12_000)
    member_client.delete(f"/cards/{card.id}")

    staff_client.post(f"/staff/payments/{receipt['id']}/refund")

    assert [item["balance"] for item in member_client.get("/cards").json["items"]] == [12_000]


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("GET", "", None),
        ("GET", "/transactions", None),
        ("PATCH", "", {"nickname": "내 카드"}),
        ("POST", "/main", None),
        ("POST", "/freeze", None),
        ("POST", "/unfreeze", None),
        ("POST", "/transfer", {}),
        ("DELETE", "", None),
    ],
)
def test_card_of_another_member_is_not_found(sign_in, card, method, path_suffix, body):
    response = sign_in(UserFactory()).send_request(method, f"/cards/{card.id}{path_suffix}", body)

    assert response.status_code == 404
