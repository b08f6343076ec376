from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
import time_machine

from hanjan.clock import get_current_time
from hanjan.models.audit_log import AuditEntry
from hanjan.models.coupons import Coupon, CouponStatus
from hanjan.models.notifications import Notification, NotificationKind
from hanjan.models.orders import Order
from hanjan.models.store_payments import StorePayment
from tests.factories.cards import AutoTopupFactory
from tests.factories.core import CardFactory, PaymentMethodFactory, UserFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, list_rows, update_row


@pytest.fixture
def quote_payment(staff_client):
    return lambda **body: staff_client.post("/staff/payments/quote", body)


@pytest.fixture
def refund_payment(staff_client):
    return lambda receipt: staff_client.post(f"/staff/payments/{receipt['id']}/refund")


def test_payment_for_items_debits_their_menu_price(take_payment, barcode, two_lattes, card):
    receipt = take_payment(barcode=barcode, items=two_lattes).json

    assert (receipt["amount"], receipt["balanceAfter"], card.balance) == (10_000, 0, 0)


def test_payment_earns_a_tam_and_a_stamp_per_reward_unit(take_payment, barcode, two_lattes, member):
    receipt = take_payment(barcode=barcode, items=two_lattes).json

    assert (receipt["sale"]["earnedCount"], member.tam_total, member.stamp_count) == (2, 2, 2)


def test_payment_of_an_amount_earns_its_reward_unit_count(take_payment, barcode, member):
    take_payment(barcode=barcode, amount=9_000, rewardUnitCount=3)

    assert member.stamp_count == 3


def test_25_stamps_make_two_coupons_and_leave_one(take_payment, barcode, member):
    take_payment(barcode=barcode, amount=9_000, rewardUnitCount=25)

    assert (count_rows(Coupon, user_id=member.id), member.stamp_count) == (2, 1)


def test_till_remainder_makes_a_split_that_earns_nothing(take_payment, barcode, two_lattes, card):
    receipt = take_payment(barcode=barcode, items=two_lattes, externalAmount=4_000).json

    assert (card.balance, receipt["sale"]["noEarnReason"]) == (4_000, "split_payment")


def test_unregistered_card_earns_nothing(take_payment, create_printed_card, two_lattes):
    _, printed_barcode = create_printed_card(10_000)

    sale = take_payment(barcode=printed_barcode, items=two_lattes).json["sale"]

    assert (sale["earnedCount"], sale["noEarnReason"]) == (0, "unregistered_card")


def test_unsold_card_cannot_pay(take_payment, create_printed_card):
    assert take_payment(barcode=create_printed_card(0)[1], amount=1_000).json["code"] == "CARD_NOT_SOLD"


def test_short_balance_is_refused_with_both_amounts(take_payment, barcode):
    error = take_payment(barcode=barcode, amount=12_000).json

    assert error["code"] == "INSUFFICIENT_BALANCE"
    assert error["details"] == {"balance": 10_000, "requiredAmount": 12_000}


def test_quote_reports_the_shortfall_and_debits_nothing(quote_payment, barcode, card):
    assert (quote_payment(barcode=barcode, amount=12_000).json["shortfall"], card.balance) == (2_000, 10_000)


def test_quote_prices_items_before_any_scan(quote_payment, two_lattes):
    assert quote_payment(items=two_lattes).json["total"] == 10_000


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({}, "items"),
        ({"amount": 0}, "amount"),
        ({"amount": 1_000, "externalAmount": 1_001}, "externalAmount"),
        ({"amount": 1_000, "rewardUnitCount": 51}, "rewardUnitCount"),
    ],
)
def test_invalid_field_is_named(take_payment, barcode, body, expected_field):
    assert list(take_payment(barcode=barcode, **body).json["details"]["fields"]) == [expected_field]


def test_payment_needs_a_card_or_a_coupon(take_payment):
    assert list(take_payment(amount=1_000).json["details"]["fields"]) == ["barcode"]


def test_repeated_key_returns_the_same_receipt(take_payment, barcode, card):
    first_receipt = take_payment(key="payment-1", barcode=barcode, amount=3_000).json

    assert take_payment(key="payment-1", barcode=barcode, amount=3_000).json == first_receipt
    assert card.balance == 7_000


def test_payment_below_the_threshold_runs_the_auto_topup(take_payment, barcode, card, member):
    AutoTopupFactory(card=card, payment_method=PaymentMethodFactory(user=member), amount=30_000)

    take_payment(barcode=barcode, amount=3_000)

    assert card.balance == 37_000


def test_operator_takes_a_payment_for_the_named_store(operator_client, store, barcode):
    response = operator_client.post(
        f"/staff/payments?storeId={store.id}", {"barcode": barcode, "amount": 1_000}
    )

    assert response.json["storeName"] == store.name


def test_20_concurrent_payments_of_3_000_leave_1_000(take_payment, request_barcode, card):
    barcodes = [request_barcode() for _ in range(20)]

    responses = run_concurrently(
        *(partial(take_payment, barcode=barcode, amount=3_000) for barcode in barcodes)
    )

    assert Counter(response.json.get("code") for response in responses) == {
        None: 3,
        "INSUFFICIENT_BALANCE": 17,
    }
    assert card.balance == 1_000


def test_one_code_sent_concurrently_pays_once(take_payment, barcode, card):
    run_concurrently(*[partial(take_payment, barcode=barcode, amount=1_000)] * 6)

    assert card.balance == 9_000


def test_coupon_lowers_the_debit_and_the_covered_drink_earns(
    take_payment, barcode, two_lattes, drink_coupon, card
):
    receipt = take_payment(barcode=barcode, items=two_lattes, couponBarcode=drink_coupon.barcode).json

    assert (card.balance, receipt["sale"]["earnedCount"], drink_coupon.status) == (
        5_000,
        2,
        CouponStatus.USED,
    )


def test_coupon_alone_leaves_the_rest_to_the_till(take_payment, two_lattes, drink_coupon):
    receipt = take_payment(items=two_lattes, couponBarcode=drink_coupon.barcode).json

    assert (receipt["sale"]["externalAmount"], receipt["card"]) == (5_000, None)


def test_excluded_store_redeems_a_coupon_alone(take_payment, two_lattes, drink_coupon, store):
    update_row(store, card_excluded=True)

    assert take_payment(items=two_lattes, couponBarcode=drink_coupon.barcode).status_code == 201


def test_coupon_of_another_member_is_refused(take_payment, barcode, two_lattes, drink_coupon):
    update_row(drink_coupon, user_id=UserFactory().id)

    response = take_payment(barcode=barcode, items=two_lattes, couponBarcode=drink_coupon.barcode)

    assert response.json["code"] == "COUPON_OWNER_MISMATCH"


def test_refused_payment_keeps_the_coupon(take_payment, barcode, two_lattes, drink_coupon):
    take_payment(barcode=barcode, items=two_lattes * 2, couponBarcode=drink_coupon.barcode)

    assert drink_coupon.status is CouponStatus.ACTIVE


def test_coupon_used_in_an_order_and_a_store_at_once_pays_once(
    take_payment, barcode, two_lattes, drink_coupon, member_client, store, card
):
    order = {"storeId": store.id, "mode": "pickup", "items": two_lattes, "cardId": card.id}

    run_concurrently(
        lambda: member_client.post("/orders", order | {"couponId": drink_coupon.id, "expectedTotal": 5_000}),
        lambda: take_payment(barcode=barcode, items=two_lattes, couponBarcode=drink_coupon.barcode),
    )

    assert (count_rows(Order) + count_rows(StorePayment), card.balance) == (1, 5_000)


def test_refund_returns_the_card_share_the_coupon_and_the_stamps(
    take_payment, refund_payment, barcode, two_lattes, drink_coupon, card, member
):
    refund_payment(take_payment(barcode=barcode, items=two_lattes, couponBarcode=drink_coupon.barcode).json)

    assert (card.balance, drink_coupon.status, member.stamp_count) == (10_000, CouponStatus.ACTIVE, 0)


def test_refund_of_a_split_credits_only_the_card_share(take_payment, refund_payment, barcode, card):
    refund_payment(take_payment(barcode=barcode, amount=9_000, externalAmount=5_000).json)

    assert card.balance == 10_000


def test_refund_notifies_the_member(take_payment, refund_payment, barcode):
    refund_payment(take_payment(barcode=barcode, amount=3_000).json)

    [notification] = list_rows(Notification, kind=NotificationKind.STORE_PAYMENT_REFUNDED)
    assert notification.amount == 3_000


def test_concurrent_refunds_credit_once(take_payment, refund_payment, barcode, card):
    receipt = take_payment(barcode=barcode, amount=3_000).json

    responses = run_concurrently(*[partial(refund_payment, receipt)] * 4)

    assert Counter(response.json.get("code") for response in responses) == {
        None: 1,
        "PAYMENT_ALREADY_REFUNDED": 3,
    }
    assert card.balance == 10_000


def test_refund_for_a_closed_card_goes_to_the_main_card(
    take_payment, refund_payment, barcode, card, member, member_client
):
    receipt = take_payment(barcode=barcode, amount=10_000).json
    other_card = CardFactory(owner=member)
    member_client.delete(f"/cards/{card.id}")

    refund_payment(receipt)

    assert other_card.balance == 10_000


def test_refund_is_refused_after_7_days(take_payment, refund_payment, barcode):
    receipt = take_payment(barcode=barcode, amount=3_000).json

    with time_machine.travel(get_current_time() + timedelta(days=7)):
        assert refund_payment(receipt).json["code"] == "REFUND_PERIOD_EXPIRED"


def test_another_store_cannot_refund(take_payment, barcode, other_staff_client):
    receipt = take_payment(barcode=barcode, amount=3_000).json

    assert other_staff_client.post(f"/staff/payments/{receipt['id']}/refund").status_code == 404


def test_operator_cannot_refund_their_own_payment(take_payment, operator_client, store):
    own_card = CardFactory(owner=operator_client.user, balance=10_000)
    own_barcode = operator_client.post(f"/cards/{own_card.id}/barcode").json["barcode"]
    receipt = take_payment(barcode=own_barcode, amount=3_000).json

    response = operator_client.post(f"/staff/payments/{receipt['id']}/refund?storeId={store.id}")

    assert response.json["code"] == "SELF_SERVICE_FORBIDDEN"


def test_payment_and_refund_are_audited(take_payment, refund_payment, barcode, staff_client):
    refund_payment(take_payment(barcode=barcode, amount=3_000).json)

    actions = [entry.action for entry in list_rows(AuditEntry, actor_id=staff_client.user.id)]
    assert actions == ["store_payment.create", "store_payment.refund"]
