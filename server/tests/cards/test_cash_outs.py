from dataclasses import replace
from functools import partial

import pytest

from hanjan.models.cards import Card
from hanjan.models.cash_outs import CashOut
from tests.factories.core import CardFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows

BANK_ACCOUNT = {"bankName": "신한은행", "accountNumber": "110-123-456789", "accountHolder": "예금주"}


@pytest.fixture
def request_cash_out(member_client):
    def send_request(card, **overrides):
        return member_client.post(f"/cards/{card.id}/cash-out", {"bankAccount": BANK_ACCOUNT | overrides})

    return send_request


@pytest.fixture
def get_progress(member_client):
    return lambda card: member_client.get(f"/cards/{card.id}").json["cashOutProgress"]


@pytest.fixture
def eligible_card(member, pay_in_store):
    """20,000 won left of 50,000."""
    card = CardFactory(owner=member, balance=50_000)
    pay_in_store(card, 30_000)
    return card


@pytest.mark.parametrize(
    ("loaded_amount", "spent_amount", "expected_status"),
    [(50_000, 30_000, 201), (50_000, 29_999, 409), (10_000, 8_000, 201), (10_000, 7_999, 409)],
)
def test_balance_must_be_at_most_40_percent_or_20_percent_of_a_small_card(
    request_cash_out, pay_in_store, member, loaded_amount, spent_amount, expected_status
):
    card = CardFactory(owner=member, balance=loaded_amount)
    pay_in_store(card, spent_amount)

    assert request_cash_out(card).status_code == expected_status


def test_percentage_is_configurable(app, config, monkeypatch, get_progress, card):
    monkeypatch.setitem(app.extensions, "config", replace(config, cash_out_percent=50))

    assert get_progress(card)["maxBalance"] == 6_000


def test_progress_reports_the_remaining_spend(get_progress, pay_in_store, card):
    pay_in_store(card, 2_000)

    assert get_progress(card) == {"baseBalance": 12_000, "maxBalance": 4_800, "remainingSpend": 5_200}


def test_topup_starts_the_progress_again(get_progress, top_up, eligible_card):
    top_up(eligible_card, 10_000)

    assert get_progress(eligible_card)["baseBalance"] == 30_000


def test_refund_does_not_start_the_progress_again(get_progress, pay_in_store, staff_client, eligible_card):
    receipt = pay_in_store(eligible_card, 5_000)
    staff_client.post(f"/staff/payments/{receipt['id']}/refund")

    assert get_progress(eligible_card) == {"baseBalance": 50_000, "maxBalance": 20_000, "remainingSpend": 0}


@pytest.mark.parametrize("cancelled_index", [0, 1])
def test_cancelled_topup_does_not_count_as_spending(
    request_cash_out, member_client, top_up, member, get_latest_transaction_path, cancelled_index
):
    card = CardFactory(owner=member)
    topup_paths = []
    for index in range(2):
        top_up(card, 100_000 if index == cancelled_index else 20_000)
        topup_paths.append(get_latest_transaction_path(card))
    member_client.post(f"{topup_paths[cancelled_index]}/cancel")

    assert (card.balance, request_cash_out(card).json["code"]) == (20_000, "CASH_OUT_NOT_ELIGIBLE")


def test_cancelled_topup_restores_earlier_eligibility(
    request_cash_out, member_client, top_up, eligible_card, get_latest_transaction_path
):
    top_up(eligible_card, 10_000)
    member_client.post(f"{get_latest_transaction_path(eligible_card)}/cancel")

    assert request_cash_out(eligible_card).status_code == 201


def test_request_debits_the_card_at_once(request_cash_out, member_client, eligible_card):
    request_cash_out(eligible_card)

    detail = member_client.get(f"/cards/{eligible_card.id}").json
    assert (detail["balance"], detail["pendingCashOutAmount"]) == (0, 20_000)


def test_pending_request_counts_against_the_allowance(request_cash_out, member_client, eligible_card):
    request_cash_out(eligible_card)

    assert member_client.get("/cards").json["remainingAllowance"] == 480_000


def test_account_number_is_stored_as_digits(request_cash_out, eligible_card):
    request_cash_out(eligible_card)

    assert list_rows(CashOut)[0].account_number == "110123456789"


def test_open_order_blocks_the_request(request_cash_out, place_order, eligible_card):
    place_order(eligible_card, 1_000)

    assert request_cash_out(eligible_card).json["code"] == "CARD_HAS_OPEN_ORDER"


def test_concurrent_requests_debit_once(request_cash_out, eligible_card):
    run_concurrently(*[partial(request_cash_out, eligible_card)] * 3)

    assert [cash_out.amount for cash_out in list_rows(CashOut)] == [20_000]


def test_invalid_bank_field_is_named(request_cash_out, eligible_card):
    response = request_cash_out(eligible_card, accountNumber="계좌")

    assert list(response.json["details"]["fields"]) == ["bankAccount.accountNumber"]


def test_receipt_gives_the_reason_for_a_rejection(
    request_cash_out, member_client, operator_client, eligible_card, get_latest_transaction_path
):
    cash_out = request_cash_out(eligible_card).json
    operator_client.post(f"/admin/cash-outs/{cash_out['id']}/reject", {"reason": "예금주 불일치"})

    receipt = member_client.get(get_latest_transaction_path(eligible_card)).json

    assert (receipt["transaction"]["amount"], receipt["cashOut"]["rejectionReason"]) == (
        20_000,
        "예금주 불일치",
    )


def test_rejection_for_a_deleted_card_credits_a_new_card(
    request_cash_out, member_client, operator_client, eligible_card
):
    cash_out = request_cash_out(eligible_card).json
    member_client.delete(f"/cards/{eligible_card.id}")

    operator_client.post(f"/admin/cash-outs/{cash_out['id']}/reject", {"reason": "예금주 불일치"})

    assert [card["balance"] for card in member_client.get("/cards").json["items"]] == [20_000]


def test_card_that_a_refund_created_can_be_cashed_out_after_spending(
    request_cash_out, pay_in_store, member, member_client, staff_client
):
    deleted_card = CardFactory(owner=member, balance=50_000)
    receipt = pay_in_store(deleted_card, 50_000)
    member_client.delete(f"/cards/{deleted_card.id}")
    staff_client.post(f"/staff/payments/{receipt['id']}/refund")
    [new_card] = list_rows(Card, owner_id=member.id, is_main=True)
    pay_in_store(new_card, 30_000)

    assert request_cash_out(new_card).status_code == 201
