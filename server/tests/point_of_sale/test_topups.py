from datetime import datetime
from functools import partial

import pytest
import time_machine

from dev.physical_cards import derive_pin
from hanjan.clock import SEOUL
from hanjan.services.cards.physical import compute_pin_digest
from tests.factories.core import CardFactory
from tests.support.concurrency import run_concurrently


@pytest.fixture
def cancel_topup(staff_client):
    return lambda receipt: staff_client.post(f"/staff/topups/{receipt['id']}/cancel")


@pytest.fixture
def register_card(member_client):
    def send_registration(card):
        pin_digest = compute_pin_digest(card.number, derive_pin(card.number))
        return member_client.post("/cards/register", {"number": card.number, "pinHash": pin_digest})

    return send_registration


def test_topup_credits_the_card(take_topup, barcode, card):
    receipt = take_topup(barcode, 30_000).json

    assert (receipt["kind"], receipt["balanceAfter"], card.balance) == ("topup", 40_000, 40_000)


def test_topup_over_100_000_is_refused(take_topup, barcode):
    assert take_topup(barcode, 101_000).json["code"] == "TOPUP_LIMIT_EXCEEDED"


def test_topup_counts_all_of_the_members_cards(take_topup, barcode, member):
    CardFactory(owner=member, balance=440_000)

    error = take_topup(barcode, 100_000).json

    assert (error["code"], error["details"]["remainingAllowance"]) == ("BALANCE_LIMIT_EXCEEDED", 50_000)


def test_refused_topup_does_not_spend_the_code(take_topup, barcode):
    take_topup(barcode, 101_000)

    assert take_topup(barcode, 100_000).status_code == 201


def test_concurrent_topups_of_an_unregistered_card_stop_at_500_000(take_topup, create_printed_card):
    card, printed_barcode = create_printed_card(300_000)

    run_concurrently(*[partial(take_topup, printed_barcode, 100_000)] * 5)

    assert card.balance == 500_000


def test_scan_reports_an_unsold_card(scan_barcode, create_printed_card):
    assert scan_barcode(create_printed_card(0)[1]).json["isUnsoldCard"]


def test_first_topup_sells_a_physical_card_which_can_then_be_registered(
    take_topup, register_card, create_printed_card
):
    card, printed_barcode = create_printed_card(0)

    assert take_topup(printed_barcode, 30_000).json["kind"] == "card_sale"
    assert register_card(card).json["balance"] == 30_000


def test_card_sale_starts_at_10_000(take_topup, create_printed_card):
    assert list(take_topup(create_printed_card(0)[1], 9_000).json["details"]["fields"]) == ["amount"]


def test_cancelled_sale_makes_the_card_unsold(take_topup, cancel_topup, scan_barcode, create_printed_card):
    _, printed_barcode = create_printed_card(0)

    cancel_topup(take_topup(printed_barcode, 30_000).json)

    assert scan_barcode(printed_barcode).json["isUnsoldCard"]


def test_cancellation_debits_the_topup(take_topup, cancel_topup, barcode, card):
    receipt = cancel_topup(take_topup(barcode, 30_000).json).json

    assert (card.balance, receipt["isReversible"]) == (10_000, False)


def test_concurrent_cancellations_debit_once(take_topup, cancel_topup, barcode, card):
    receipt = take_topup(barcode, 1_000).json

    run_concurrently(*[partial(cancel_topup, receipt)] * 4)

    assert card.balance == 10_000


def test_topup_cannot_be_cancelled_after_a_payment(take_topup, take_payment, cancel_topup, barcode):
    receipt = take_topup(barcode, 30_000).json
    take_payment(barcode=barcode, amount=1_000)

    assert cancel_topup(receipt).json["code"] == "TOPUP_ALREADY_USED"


def test_topup_cannot_be_cancelled_after_midnight_in_seoul(take_topup, cancel_topup, request_barcode):
    with time_machine.travel(datetime(2027, 3, 1, 23, 58, tzinfo=SEOUL)):
        receipt = take_topup(request_barcode(), 30_000).json

    with time_machine.travel(datetime(2027, 3, 2, 0, 0, tzinfo=SEOUL)):
        assert cancel_topup(receipt).json["code"] == "TOPUP_CANCELLATION_EXPIRED"


def test_another_store_cannot_cancel(take_topup, barcode, other_staff_client):
    receipt = take_topup(barcode, 30_000).json

    assert other_staff_client.post(f"/staff/topups/{receipt['id']}/cancel").status_code == 404
