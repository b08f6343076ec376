import pytest

from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.cash_outs import CashOut
from hanjan.models.coupons import STAMP_TEMPLATE_ID
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus
from tests.factories.core import StoreFactory, UserFactory
from tests.support.database import count_queries

LIST_PATHS = (
    "/admin/members",
    "/admin/employees",
    "/admin/cash-outs",
    "/admin/refused-refunds",
    "/admin/coupon-events",
    "/admin/card-batches",
    "/admin/audit-log",
)


def add_row_to_each_list(client):
    user = UserFactory(role=Role.STAFF, store_id=StoreFactory().id)
    bank_account = {"bank_name": "국민은행", "account_number": "001234567890", "account_holder": "예금주"}
    cash_out = CashOut(user_id=user.id, card_id=None, amount=1_000, **bank_account)
    payment = Payment(
        user_id=user.id,
        purpose=PaymentPurpose.ORDER,
        amount=1_000,
        method_label="신용카드",
        method_last4="4821",
        status=PaymentStatus.CANCELLATION_REFUSED,
    )
    db.session.add_all([cash_out, payment])
    db.session.commit()
    client.post(
        "/admin/coupon-events", {"templateId": STAMP_TEMPLATE_ID, "audience": "member", "userId": user.id}
    )
    client.post("/admin/card-batches", {"name": "봄 시즌", "design": "bojagi", "cardCount": 1})


def count_queries_by_path(client):
    return {path: count_queries(lambda path=path: client.get(path)) for path in LIST_PATHS}


def test_query_counts_do_not_grow_with_the_rows(operator_client):
    for _ in range(2):
        add_row_to_each_list(operator_client)
    expected_counts = count_queries_by_path(operator_client)

    for _ in range(18):
        add_row_to_each_list(operator_client)

    assert {len(operator_client.get(path).json["items"]) for path in LIST_PATHS} == {20}
    assert count_queries_by_path(operator_client) == expected_counts


@pytest.mark.parametrize("path", [*LIST_PATHS, "/admin/dashboard", "/admin/reports/settlement"])
def test_staff_are_refused(staff_client, path):
    assert staff_client.get(path).status_code == 403
