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
def cancel(staff_client):
    return lambda receipt: staff_client.post(f"/staff/topups/{receipt['id']}/cancel")


@pytest.fixture
def register(member_client):
    def register_card(card):
        pin_digest = compute_pin_digest(card.number, derive_pin(card.number))
        return member_client.post("/cards/register", {"number": card.number, "pinHash": pin_digest})

    return register_card


def test_topup_credits_the_card(top_up, barcode, card):
    receipt = top_up(barcode, 30_000).json

    assert (receipt["kind"], receipt["balanceAfter"], card.balance) == ("topup", 40_000, 40_000)


def test_topup_over_100_000_is_refused(top_up, barcode):
    assert top_up(barcode, 101_000).json["code"] == "TOPUP_LIMIT_EXCEEDED"


def test_topup_counts_all_of_the_members_cards(top_up, barcode, member):
    CardFactory(owner=member, balance=440_000)

    error = top_up(barcode, 100_000).json

    assert (error["code"], error["details"]["remainingAllowance"]) == ("BALANCE_LIMIT_EXCEEDED", 50_000)


def test_refused_topup_does_not_spend_the_code(top_up, barcode):
    top_up(barcode, 101_000)

    assert top_up(barcode, 100_000).status_code == 201


def test_concurrent_topups_of_an_unregistered_card_stop_at_500_000(top_up, create_printed_card):
    card, printed_barcode = create_printed_card(300_000)

    run_concurrently(*[partial(top_up, printed_barcode, 100_000)] * 5)

    assert card.balance == 500_000


def test_scan_reports_an_unsold_card(scan, create_printed_card):
    assert scan(create_printed_card(0)[1]).json["isUnsoldCard"]


def test_first_topup_sells_a_physical_card_which_can_then_be_registered(
    top_up, register, create_printed_card
):
    card, printed_barcode = create_printed_card(0)

    assert top_up(printed_barcode, 30_000).json["kind"] == "card_sale"
    assert register(card).json["balance"] == 30_000


def test_card_sale_starts_at_10_000(top_up, create_printed_card):
    assert list(top_up(create_printed_card(0)[1], 9_000).json["details"]["fields"]) == ["amount"]


def test_cancelled_sale_makes_the_card_unsold(top_up, cancel, scan, create_printed_card):
    _, printed_barcode = create_printed_card(0)

    cancel(top_up(printed_barcode, 30_000).json)

    assert scan(printed_barcode).json["isUnsoldCard"]


def test_cancellation_debits_the_topup(top_up, cancel, barcode, card):
    receipt = cancel(top_up(barcode, 30_000).json).json

    assert (card.balance, receipt["isReversible"]) == (10_000, False)


def test_concurrent_cancellations_debit_once(top_up, cancel, barcode, card):
    receipt = top_up(barcode, 1_000).json

    run_concurrently(*[partial(cancel, receipt)] * 4)

    assert card.balance == 10_000


def test_topup_cannot_be_cancelled_after_a_payment(top_up, pay, cancel, barcode):
    receipt = top_up(barcode, 30_000).json
    pay(barcode=barcode, amount=1_000)

    assert cancel(receipt).json["code"] == "TOPUP_ALREADY_USED"


def test_topup_cannot_be_cancelled_after_midnight_in_seoul(top_up, cancel, request_barcode):
    with time_machine.travel(datetime(2027, 3, 1, 23, 58, tzinfo=SEOUL)):
        receipt = top_up(request_barcode(), 30_000).json

    with time_machine.travel(datetime(2027, 3, 2, 0, 0, tzinfo=SEOUL)):
        assert cancel(receipt).json["code"] == "TOPUP_CANCELLATION_EXPIRED"


def test_another_store_cannot_cancel(top_up, barcode, other_staff_client):
    receipt = top_up(barcode, 30_000).json

    assert other_staff_client.post(f"/staff/topups/{receipt['id']}/cancel").status_code == 404
