from datetime import timedelta

import pytest
import time_machine

from hanjan.clock import get_current_time
from hanjan.models.accounts import UserStatus
from hanjan.models.coupons import CouponStatus
from hanjan.models.notifications import Notification, NotificationKind
from tests.factories.core import CardFactory, UserFactory
from tests.factories.coupons import CouponFactory
from tests.support.database import count_rows, update_row
from tests.support.orders import DELIVERY_DETAILS
from tests.support.tasks import run_task


def run_timeout_scan(app, delay):
    with time_machine.travel(get_current_time() + delay):
        run_task(app, "orders.close_timed_out")


def test_cancelling_a_placed_order_restores_the_balance(orders, card):
    response = orders.cancel_order(orders.place_order())

    assert (response.json["status"], card.balance) == ("cancelled", 50_000)


def test_cancelling_twice_refunds_once(orders, card):
    order = orders.place_order()

    status_codes = [orders.cancel_order(order).status_code for _ in range(2)]

    assert (status_codes, card.balance) == ([200, 200], 50_000)


def test_accepted_order_cannot_be_cancelled(orders, board):
    order = orders.place_order()
    board.advance_order(order, "accepted")

    assert orders.cancel_order(order).json["code"] == "INVALID_ORDER_STATUS"


def test_other_member_cannot_read_or_cancel_the_order(orders, sign_in):
    path = f"/orders/{orders.place_order()['id']}"
    other_client = sign_in(UserFactory())

    assert (other_client.get(path).status_code, other_client.post(f"{path}/cancel").status_code) == (404, 404)


def test_cancellation_returns_the_total_and_the_coupon(orders, member, card):
    coupon = CouponFactory(user=member, value=2_000)
    order = orders.place_order(couponId=coupon.id)
    assert (card.balance, coupon.status) == (43_000, CouponStatus.USED)

    orders.cancel_order(order)

    assert (card.balance, coupon.status) == (50_000, CouponStatus.ACTIVE)


def test_rejected_split_returns_each_share_to_its_source(orders, board, card, payment_method, gateways):
    order = orders.place_order(paymentMethodId=payment_method.id, cardAmount=4_000)

    board.reject_order(order)

    assert (card.balance, gateways.payment.get_net_total()) == (50_000, 0)


def test_member_sees_the_rejection_reason(orders, board):
    order = orders.place_order()

    board.reject_order(order)

    assert orders.get_order(order)["rejectionReason"] == "재료 소진"


def test_finished_order_cannot_be_rejected(orders, board):
    order = orders.place_order()
    board.complete_order(order)

    assert board.reject_order(order).json["code"] == "INVALID_ORDER_STATUS"


def test_coupon_keeps_its_expiry_when_the_member_cancels(orders, member):
    expires_at = get_current_time() + timedelta(minutes=5)
    coupon = CouponFactory(user=member, expires_at=expires_at)

    orders.cancel_order(orders.place_order(couponId=coupon.id))

    assert coupon.expires_at == expires_at


def test_coupon_has_at_least_a_day_after_a_rejection(orders, board, member):
    start_time = get_current_time()
    coupon = CouponFactory(user=member, expires_at=start_time + timedelta(minutes=5))

    board.reject_order(orders.place_order(couponId=coupon.id))

    assert coupon.expires_at >= start_time + timedelta(hours=24)


def test_refunding_twice_credits_once(orders, board, card):
    order = orders.place_order()
    board.complete_order(order)

    responses = [board.refund_order(order) for _ in range(2)]

    assert [response.json["isRefundable"] for response in responses] == [False, False]
    assert card.balance == 50_000


def test_open_order_cannot_be_refunded(orders, board):
    assert board.refund_order(orders.place_order()).json["code"] == "INVALID_ORDER_STATUS"


def test_refund_is_refused_after_seven_days(orders, board):
    order = orders.place_order()
    board.complete_order(order)

    with time_machine.travel(get_current_time() + timedelta(days=7)):
        assert board.refund_order(order).json["code"] == "REFUND_PERIOD_EXPIRED"


def test_refund_for_a_closed_card_goes_to_the_main_card(orders, board, member, member_client, card):
    spent_card = CardFactory(owner=member, balance=9_000)
    order = orders.place_order(cardId=spent_card.id)
    board.complete_order(order)
    member_client.delete(f"/cards/{spent_card.id}")

    board.refund_order(order)

    assert (spent_card.balance, card.balance) == (0, 59_000)


def test_order_of_a_deleted_member_cannot_be_refunded(orders, board, member, payment_method, gateways):
    order = orders.place_order(paymentMethodId=payment_method.id, cardAmount=4_000)
    board.complete_order(order)
    update_row(member, status=UserStatus.DELETED)

    assert board.refund_order(order).json["code"] == "ACCOUNT_INACTIVE"
    assert gateways.payment.get_net_total() == 5_000


@pytest.mark.parametrize(
    ("mode_details", "statuses", "timeout", "expected_status"),
    [
        ({}, [], timedelta(minutes=10), "cancelled"),
        ({}, ["accepted"], timedelta(days=1), "cancelled"),
        ({}, ["accepted", "ready"], timedelta(hours=3), "completed"),
        (DELIVERY_DETAILS, ["accepted", "ready"], timedelta(hours=3), "delivered"),
        (DELIVERY_DETAILS, ["accepted", "out_for_delivery"], timedelta(hours=3), "delivered"),
    ],
)
def test_order_closes_at_its_timeout(app, orders, board, mode_details, statuses, timeout, expected_status):
    order = orders.place_order(**mode_details)
    board.advance_order(order, *statuses)

    run_timeout_scan(app, timeout - timedelta(minutes=1))
    assert orders.get_order(order)["closedAt"] is None

    run_timeout_scan(app, timeout)
    assert orders.get_order(order)["status"] == expected_status


def test_timed_out_order_is_refunded_and_notified_once(app, orders, card):
    orders.place_order()

    for _ in range(2):
        run_timeout_scan(app, timedelta(minutes=10))

    assert (card.balance, count_rows(Notification, kind=NotificationKind.ORDER_TIMED_OUT)) == (50_000, 1)


def test_order_finished_by_its_timeout_earns(app, orders, board, member):
    board.advance_order(orders.place_order(), "accepted", "ready")

    run_timeout_scan(app, timedelta(hours=3))

    assert member.stamp_count == 2


def test_refund_period_starts_when_the_order_finishes(app, orders, board):
    order = orders.place_order()
    board.advance_order(order, "accepted", "ready")
    run_timeout_scan(app, timedelta(hours=4))

    with time_machine.travel(get_current_time() + timedelta(days=7, hours=1)):
        assert board.refund_order(order).status_code == 200
