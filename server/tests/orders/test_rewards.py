from datetime import timedelta

import pytest

from hanjan.errors.common import InvalidInputError
from hanjan.extensions import db
from hanjan.models.accounts import Level
from hanjan.models.coupons import Coupon, CouponKind, CouponSource, CouponStatus
from hanjan.services.rewards.earning import adjust_stamps
from tests.factories.core import CardFactory, MenuItemFactory
from tests.factories.coupons import CouponFactory, CouponTemplateFactory
from tests.support.database import count_rows, list_rows
from tests.support.orders import DELIVERY_DETAILS, create_line, give_rewards


@pytest.fixture
def complete_order(orders, board):
    def place_and_complete(**overrides):
        order = orders.place_order(**overrides)
        board.complete_order(order)
        return orders.get_order(order)

    return place_and_complete


def test_twelfth_stamp_grants_a_free_drink_for_thirty_days(complete_order, member):
    give_rewards(member, stamp_count=10)

    complete_order()

    [coupon] = list_rows(Coupon)
    assert (member.stamp_count, coupon.kind) == (0, CouponKind.FREE_DRINK)
    assert abs(coupon.expires_at - coupon.created_at - timedelta(days=30)) < timedelta(seconds=1)


def test_split_payment_earns_nothing(complete_order, member, payment_method):
    give_rewards(member, tam_total=10, stamp_count=10)

    order = complete_order(paymentMethodId=payment_method.id, cardAmount=4_000)

    assert (member.tam_total, member.stamp_count) == (10, 10)
    assert (order["earnedCount"], order["noEarnReason"]) == (0, "split_payment")


def test_nothing_is_earned_before_the_order_is_finished(orders, board, member):
    board.advance_order(orders.place_order(), "accepted", "ready")

    assert member.tam_total == 0


def test_delivered_order_earns(orders, board, member):
    board.advance_order(orders.place_order(**DELIVERY_DETAILS), "accepted", "out_for_delivery", "delivered")

    assert (member.tam_total, member.stamp_count) == (2, 2)


def test_unit_covered_by_a_coupon_earns(complete_order, member, latte):
    coupon = CouponFactory(user=member, kind=CouponKind.FREE_DRINK, value=0)

    order = complete_order(items=[create_line(latte)], couponId=coupon.id)

    assert (order["total"], order["earnedCount"]) == (0, 1)


def test_order_without_reward_items_has_a_no_earn_reason(complete_order):
    order = complete_order(items=[create_line(MenuItemFactory(earns_reward=False))])

    assert order["noEarnReason"] == "no_reward_items"


def test_twenty_five_stamps_make_two_coupons_and_leave_one(complete_order, member):
    item = MenuItemFactory(price=1_000)

    complete_order(items=[create_line(item, 20), create_line(item, 5)])

    assert (count_rows(Coupon), member.stamp_count) == (2, 1)


@pytest.mark.parametrize(("tam_total", "expected_level"), [(38, "BASIC"), (39, "GOLD"), (99, "VIP")])
def test_level_follows_the_tam_total(complete_order, member, member_client, latte, tam_total, expected_level):
    give_rewards(member, tam_total=tam_total)

    complete_order(items=[create_line(latte)])

    assert member_client.get("/me").json["level"] == expected_level


def test_level_coupon_is_issued_once_even_after_a_refund(complete_order, board, member):
    CouponTemplateFactory(level=Level.GOLD)
    give_rewards(member, tam_total=39)

    board.refund_order(complete_order())
    complete_order()

    assert count_rows(Coupon, source=CouponSource.LEVEL) == 1


def test_refund_revokes_the_unused_stamp_coupon_and_keeps_the_level(complete_order, board, member):
    give_rewards(member, tam_total=39, stamp_count=10)

    board.refund_order(complete_order())

    [coupon] = list_rows(Coupon)
    assert (member.stamp_count, member.tam_total, member.level) == (10, 39, Level.GOLD)
    assert coupon.status is CouponStatus.REVOKED


def test_refund_stops_at_zero_stamps_when_the_coupon_is_used(complete_order, orders, board, member):
    give_rewards(member, stamp_count=11)
    order = complete_order()
    [coupon] = list_rows(Coupon)
    orders.place_order(couponId=coupon.id)

    board.refund_order(order)

    assert (member.stamp_count, member.tam_total, coupon.status) == (0, 0, CouponStatus.USED)


def test_refund_keeps_the_coupon_when_enough_stamps_remain(complete_order, board, member):
    give_rewards(member, stamp_count=10)
    complete_order()

    board.refund_order(complete_order())

    assert (member.stamp_count, count_rows(Coupon, status=CouponStatus.ACTIVE)) == (0, 1)


def test_refund_revokes_as_many_coupons_as_it_needs(complete_order, board, member, latte):
    card = CardFactory(owner=member, balance=200_000)
    order = complete_order(cardId=card.id, items=[create_line(latte, 20), create_line(latte, 5)])

    board.refund_order(order)

    assert (member.stamp_count, count_rows(Coupon, status=CouponStatus.REVOKED)) == (0, 2)


def test_history_lists_each_change_newest_first(complete_order, member, member_client):
    give_rewards(member, stamp_count=10)
    complete_order()

    entries = member_client.get("/rewards/history").json["items"]

    changes = [(entry["type"], entry["stampChange"]) for entry in entries]
    assert changes == [("coupon_issued", -12), ("earn", 2), ("adjustment", 10)]


def test_adjustment_past_twelve_stamps_grants_a_coupon(member):
    adjust_stamps(member, 13)
    db.session.commit()

    assert (member.stamp_count, member.tam_total, count_rows(Coupon)) == (1, 0, 1)


def test_adjustment_below_zero_stamps_is_refused(member):
    with pytest.raises(InvalidInputError):
        adjust_stamps(member, -1)
