from collections import Counter
from functools import partial

from hanjan.models.orders import Order
from tests.factories.core import CardFactory, MenuItemFactory, UserFactory
from tests.factories.coupons import CouponFactory
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows
from tests.support.orders import OrderClient, create_line


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_concurrent_orders_never_overdraw_the_card(orders, member):
    card = CardFactory(owner=member, balance=10_000)
    lines = [create_line(MenuItemFactory(price=3_000))]
    send_order = partial(orders.send_order, cardId=card.id, items=lines, expectedTotal=3_000)

    responses = run_concurrently(*[send_order] * 20)

    assert (count_status_codes(responses), card.balance) == ({201: 3, 409: 17}, 1_000)


def test_concurrent_requests_with_one_key_place_one_order(orders, card):
    run_concurrently(*[partial(orders.send_order, key="double-tap", expectedTotal=9_000)] * 5)

    assert (count_rows(Order), card.balance) == (1, 41_000)


def test_coupon_in_concurrent_splits_is_redeemed_and_charged_once(orders, member, payment_method, gateways):
    split = {"paymentMethodId": payment_method.id, "cardAmount": 4_000, "expectedTotal": 7_000}
    send_order = partial(orders.send_order, couponId=CouponFactory(user=member).id, **split)

    responses = run_concurrently(*[send_order] * 4)

    assert (count_status_codes(responses), gateways.payment.get_net_total()) == ({201: 1, 409: 3}, 3_000)


def test_coupon_in_an_order_and_a_store_at_once_pays_for_one(
    orders, member, member_client, staff_client, card
):
    coupon = CouponFactory(user=member)
    barcode = member_client.post(f"/cards/{card.id}/barcode").json["barcode"]
    store_payment = {"barcode": barcode, "amount": 9_000, "couponBarcode": coupon.barcode}

    responses = run_concurrently(
        partial(orders.send_order, couponId=coupon.id, expectedTotal=7_000),
        partial(staff_client.post, "/staff/payments", store_payment),
    )

    assert (count_status_codes(responses), card.balance) == ({201: 1, 409: 1}, 43_000)


def test_concurrent_members_get_distinct_pickup_numbers(orders, sign_in):
    members = [UserFactory() for _ in range(8)]
    clients = [
        OrderClient(
            sign_in(member), orders.default_body | {"cardId": CardFactory(owner=member, balance=9_000).id}
        )
        for member in members
    ]

    placed_orders = run_concurrently(*(client.place_order for client in clients))

    assert sorted(order["pickupNo"] for order in placed_orders) == list(range(1, 9))


def test_cancellation_and_acceptance_at_once_have_one_winner(orders, board, card):
    order = orders.place_order()

    responses = run_concurrently(
        partial(orders.cancel_order, order), partial(board.send_status, order, "accepted")
    )

    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert (orders.get_order(order)["status"], card.balance) in [("cancelled", 50_000), ("accepted", 41_000)]


def test_cancellation_and_rejection_at_once_refund_once(orders, board, card):
    order = orders.place_order()

    run_concurrently(partial(orders.cancel_order, order), partial(board.reject_order, order))

    assert card.balance == 50_000


def test_two_staff_completing_one_order_earn_once(orders, board, member):
    order = orders.place_order()
    board.advance_order(order, "accepted", "ready")

    responses = run_concurrently(*[partial(board.send_status, order, "completed")] * 2)

    assert (count_status_codes(responses), member.stamp_count) == ({200: 2}, 2)
