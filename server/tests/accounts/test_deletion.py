from functools import partial
from http import HTTPStatus

import pytest
from sqlalchemy import text

from dev.fakes.payment import Behavior
from hanjan.extensions import db
from hanjan.models.accounts import Role, UserStatus
from hanjan.models.cards import CardStatus, CardTransaction, TransactionType
from hanjan.models.cash_outs import CashOut
from hanjan.models.payments import PaymentMethod
from hanjan.services.cards.ledger import record_card_transaction
from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory, UserFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, list_rows, update_row
from tests.support.images import upload_photo
from tests.support.orders import DELIVERY_DETAILS, BoardClient, OrderClient, create_line
from tests.support.tasks import drop_sent_tasks

BANK_BODY = {
    "bankAccount": {"bankName": "국민은행", "accountNumber": "123456789012", "accountHolder": "예금주"}
}


@pytest.fixture
def card(member):
    return CardFactory(owner=member, balance=30_000)


@pytest.fixture
def order_client(member_client, card, store):
    items = [create_line(MenuItemFactory())]
    return OrderClient(
        member_client, {"storeId": store.id, "mode": "pickup", "cardId": card.id, "items": items}
    )


@pytest.fixture
def completed_order(order_client, staff_client):
    order = order_client.place_order(**DELIVERY_DETAILS)
    BoardClient(staff_client).advance_order(order, "accepted", "out_for_delivery", "delivered")
    return order


@pytest.fixture
def request_deletion(member_client):
    """Return a function that starts the deletion and returns the admin path of its cash-out."""

    def send_deletion():
        member_client.delete("/me", BANK_BODY)
        [cash_out] = list_rows(CashOut)
        return f"/admin/cash-outs/{cash_out.id}"

    return send_deletion


def list_blockers(client):
    response = client.delete("/me", BANK_BODY)
    assert response.json["code"] == "DELETION_BLOCKED"
    assert client.get("/me/deletion").json["blockers"] == response.json["details"]["blockers"]
    return response.json["details"]["blockers"]


def dump_all_rows():
    queries = (text(f"SELECT CAST(entry AS text) FROM {name} AS entry") for name in db.metadata.tables)
    return "\n".join(row for query in queries for row in db.session.scalars(query))


def test_account_without_a_balance_is_deleted_at_once(member_client):
    assert member_client.delete("/me").json["status"] == "deleted"


def test_deletion_ends_every_session(member_client, sign_in, member):
    other_client = sign_in(member)
    socket = other_client.connect_socket()

    member_client.delete("/me")

    assert other_client.get("/me").status_code == HTTPStatus.UNAUTHORIZED
    assert not socket.is_connected()


def test_deletion_erases_the_photo(member_client):
    photo_url = upload_photo(member_client).json["photoUrl"]

    member_client.delete("/me")

    assert member_client.get(photo_url).status_code == HTTPStatus.NOT_FOUND


def test_deletion_erases_payment_methods(member_client, member):
    PaymentMethodFactory(user=member)

    member_client.delete("/me")

    assert count_rows(PaymentMethod) == 0


def test_identifier_signs_up_again_as_a_new_member(member_client, member, sign_in_by_code):
    phone = member.phone
    member_client.delete("/me")

    response = sign_in_by_code(phone, nickname="새회원", hasAcceptedTerms=True)

    assert response.json["user"]["id"] != str(member.id)


def test_preview_sums_active_and_frozen_cards(member_client, member, card):
    CardFactory(owner=member, balance=5_000, status=CardStatus.FROZEN)

    assert member_client.get("/me/deletion").json == {"blockers": [], "balance": 35_000, "couponCount": 0}


def test_balance_requires_a_bank_account(member_client, card):
    response = member_client.delete("/me")

    assert (response.json["code"], response.json["details"]) == ("BANK_ACCOUNT_REQUIRED", {"balance": 30_000})


def test_deletion_requests_a_cash_out_of_all_cards(member_client, member, card):
    CardFactory(owner=member, balance=5_000, status=CardStatus.FROZEN)

    response = member_client.delete("/me", BANK_BODY)

    assert response.json["status"] == "deletion_pending"
    assert [cash_out.amount for cash_out in list_rows(CashOut)] == [35_000]


def test_concurrent_deletions_request_one_cash_out(member_client, card):
    run_concurrently(*[partial(member_client.delete, "/me", BANK_BODY)] * 4)

    assert count_rows(CashOut) == 1


def test_sign_in_is_refused_while_the_cash_out_waits(request_deletion, card, member, sign_in_by_code):
    request_deletion()

    assert sign_in_by_code(member.phone).json["code"] == "DELETION_PENDING"


def test_paid_cash_out_completes_the_deletion(request_deletion, operator_client, member, card):
    operator_client.post(f"{request_deletion()}/pay")

    assert (member.status, card.status) == (UserStatus.DELETED, CardStatus.CLOSED)


def test_completed_deletion_keeps_the_ledger(request_deletion, operator_client, card):
    operator_client.post(f"{request_deletion()}/pay")

    assert [transaction.amount for transaction in list_rows(CardTransaction)] == [30_000, -30_000]


def test_no_personal_data_remains_in_any_table(completed_order, request_deletion, operator_client, member):
    update_row(member, email="leaving@example.com", nickname="떠나는회원")
    personal_values = [member.phone, member.email, member.nickname, DELIVERY_DETAILS["deliveryAddress"]]
    personal_values += BANK_BODY["bankAccount"].values()

    operator_client.post(f"{request_deletion()}/pay")

    rows = dump_all_rows()
    assert [value for value in personal_values if value in rows] == []


def test_order_of_a_deleted_member_cannot_be_refunded(
    completed_order, request_deletion, operator_client, staff_client
):
    operator_client.post(f"{request_deletion()}/pay")

    assert BoardClient(staff_client).refund_order(completed_order).json["code"] == "ACCOUNT_INACTIVE"


def test_rejection_restores_the_account_and_its_balance(
    request_deletion, operator_client, member, card, sign_in_by_code
):
    operator_client.post(f"{request_deletion()}/reject", {"reason": "예금주 불일치"})

    assert card.balance == 30_000
    assert sign_in_by_code(member.phone).json["user"]["status"] == "active"


def test_rejection_is_reported_by_sms(request_deletion, operator_client, member, card, gateways):
    operator_client.post(f"{request_deletion()}/reject", {"reason": "예금주 불일치"})

    assert [message.recipient for message in gateways.outbox.list_messages()] == [member.phone]


def test_order_cannot_be_refunded_while_the_cash_out_waits(completed_order, request_deletion, staff_client):
    request_deletion()

    assert BoardClient(staff_client).refund_order(completed_order).json["code"] == "ACCOUNT_INACTIVE"


def test_money_that_arrives_during_the_wait_is_not_forfeited(request_deletion, operator_client, member, card):
    cash_out_path = request_deletion()
    record_card_transaction(card, TransactionType.TOPUP, 5_000)
    db.session.commit()

    operator_client.post(f"{cash_out_path}/pay")

    assert (member.status, card.balance) == (UserStatus.ACTIVE, 5_000)


def test_open_order_blocks_deletion(member_client, order_client):
    order_client.place_order()

    assert list_blockers(member_client) == ["open_order"]


def test_charge_being_cancelled_blocks_deletion(member_client, member, card):
    payment_method = PaymentMethodFactory(user=member, behavior=Behavior.TIMEOUT)
    with drop_sent_tasks():
        member_client.post(
            f"/cards/{card.id}/topup", {"amount": 10_000, "paymentMethodId": payment_method.id}
        )

    assert list_blockers(member_client) == ["pending_payment"]


def test_unclaimed_sent_gift_blocks_deletion(member_client, card):
    member_client.post("/gifts", {"recipientPhone": "010-1234-5678", "cardId": card.id})

    assert list_blockers(member_client) == ["unclaimed_gift"]


def test_pending_cash_out_of_a_card_blocks_deletion(member_client, order_client, staff_client, card):
    order = order_client.place_order(items=[create_line(MenuItemFactory(), 5)])
    BoardClient(staff_client).complete_order(order)
    member_client.post(f"/cards/{card.id}/cash-out", BANK_BODY)

    assert list_blockers(member_client) == ["pending_cash_out"]


def test_last_operator_cannot_be_deleted(operator_client):
    assert list_blockers(operator_client) == ["last_operator"]


def test_two_operators_cannot_both_leave_at_once(sign_in):
    clients = [sign_in(UserFactory(role=Role.OPERATOR)) for _ in range(2)]

    responses = run_concurrently(*(partial(client.delete, "/me") for client in clients))

    assert sorted(response.status_code for response in responses) == [HTTPStatus.OK, HTTPStatus.CONFLICT]
