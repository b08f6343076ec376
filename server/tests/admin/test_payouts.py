import pytest

from dev.fakes.payment import Behavior
from hanjan.extensions import db
from hanjan.models.accounts import UserStatus
from hanjan.models.cards import TransactionType
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus
from hanjan.services.cards.ledger import record_card_transaction
from hanjan.services.payments.cancellations import refund_payment
from hanjan.services.payments.charges import charge_payment_method
from tests.factories.core import CardFactory, PaymentMethodFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows

BANK_ACCOUNT = {"bankName": "국민은행", "accountNumber": "001234567890", "accountHolder": "예금주"}


@pytest.fixture
def card(member):
    card = CardFactory(owner=member, balance=50_000)
    record_card_transaction(card, TransactionType.PAY, -40_000)
    db.session.commit()
    return card


@pytest.fixture
def cash_out_id(member_client, operator_client, card):
    member_client.post(f"/cards/{card.id}/cash-out", {"bankAccount": BANK_ACCOUNT})
    return list_cash_outs(operator_client)[0]["id"]


@pytest.fixture
def deletion_cash_out_id(member_client, operator_client, card):
    member_client.delete("/me", {"bankAccount": BANK_ACCOUNT})
    return list_cash_outs(operator_client)[0]["id"]


def list_cash_outs(client, status="pending"):
    return client.get(f"/admin/cash-outs?status={status}").json["items"]


def pay_cash_out(client, cash_out_id):
    return client.post(f"/admin/cash-outs/{cash_out_id}/pay")


def reject_cash_out(client, cash_out_id, reason="예금주 불일치"):
    return client.post(f"/admin/cash-outs/{cash_out_id}/reject", {"reason": reason})


def create_refused_refund(user):
    payment_method = PaymentMethodFactory(user=user, behavior=Behavior.REFUSE_CANCEL)
    with charge_payment_method(user.id, payment_method.id, 9_000, PaymentPurpose.ORDER) as payment:
        pass
    refund_payment(payment.id)
    db.session.commit()
    return payment


def list_refused_refunds(client):
    return client.get("/admin/refused-refunds").json["items"]


def test_pending_cash_out_shows_what_the_transfer_needs(operator_client, member, cash_out_id):
    [item] = list_cash_outs(operator_client)

    assert item["member"]["nickname"] == member.nickname
    assert item["cashOut"].items() >= (BANK_ACCOUNT | {"amount": 10_000}).items()


def test_paid_cash_out_leaves_the_queue_without_its_bank_account(operator_client, cash_out_id):
    pay_cash_out(operator_client, cash_out_id)

    assert list_cash_outs(operator_client) == []
    assert list_cash_outs(operator_client, "paid")[0]["cashOut"]["accountNumber"] is None


def test_rejection_credits_the_card_again(operator_client, card, cash_out_id):
    reject_cash_out(operator_client, cash_out_id)

    assert card.balance == 10_000


def test_rejection_needs_a_reason(operator_client, cash_out_id):
    assert reject_cash_out(operator_client, cash_out_id, " ").status_code == 422


def test_concurrent_payment_and_rejection_resolve_it_once(operator_client, cash_out_id):
    responses = run_concurrently(
        lambda: pay_cash_out(operator_client, cash_out_id),
        lambda: reject_cash_out(operator_client, cash_out_id),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_payment_completes_a_pending_deletion(operator_client, member, deletion_cash_out_id):
    pay_cash_out(operator_client, deletion_cash_out_id)

    assert (member.status, member.phone) == (UserStatus.DELETED, None)


def test_rejection_undoes_a_pending_deletion(operator_client, member, card, deletion_cash_out_id):
    reject_cash_out(operator_client, deletion_cash_out_id)

    assert (member.status, card.balance) == (UserStatus.ACTIVE, 10_000)


def test_refused_refund_waits_for_an_operator(operator_client, member):
    create_refused_refund(member)

    [item] = list_refused_refunds(operator_client)

    assert (item["member"]["id"], item["payment"]["amount"]) == (str(member.id), 9_000)


def test_repaid_refund_leaves_the_queue(operator_client, member):
    payment = create_refused_refund(member)

    operator_client.post(f"/admin/refused-refunds/{payment.id}/repay")

    assert (payment.status, list_refused_refunds(operator_client)) == (PaymentStatus.REPAID_MANUALLY, [])


def test_repaid_refund_is_never_sent_to_the_gateway_again(operator_client, member):
    payment = create_refused_refund(member)
    operator_client.post(f"/admin/refused-refunds/{payment.id}/repay")

    response = operator_client.post(f"/admin/refused-refunds/{payment.id}/retry")

    assert response.json["code"] == "REFUND_ALREADY_RESOLVED"


def test_retry_that_the_gateway_accepts_cancels_the_payment(operator_client, member, gateways, monkeypatch):
    payment = create_refused_refund(member)
    monkeypatch.setattr(gateways.payment, "cancel", lambda payment_id: None)

    operator_client.post(f"/admin/refused-refunds/{payment.id}/retry")

    assert list_rows(Payment)[0].status is PaymentStatus.CANCELLED


def test_operator_cannot_resolve_their_own_refund(operator_client):
    payment = create_refused_refund(operator_client.user)

    response = operator_client.post(f"/admin/refused-refunds/{payment.id}/repay")

    assert response.json["code"] == "SELF_SERVICE_FORBIDDEN"
