from functools import partial

import pytest

from dev.seed import seed_database
from dev.seed.accounts import get_seeded_user
from dev.seed.constants import MEMBER_EMAIL
from hanjan.models.coupons import Coupon
from hanjan.models.menu import MenuItemBadge
from tests.factories.core import MenuItemFactory
from tests.factories.coupons import CouponFactory
from tests.support.database import count_queries, list_rows
from tests.support.orders import create_line


def test_home_of_a_new_member_is_empty(member_client):
    home = member_client.get("/home").json

    assert (home["mainCard"], home["lastOrder"], home["openOrders"], home["couponCount"]) == (
        None,
        None,
        [],
        0,
    )


def test_home_shows_the_main_card_and_the_counts(orders, board, member, member_client):
    CouponFactory.create_batch(2, user=member)
    board.advance_order(orders.place_order(), "accepted", "ready")

    home = member_client.get("/home").json

    assert (home["mainCard"]["balance"], home["couponCount"], home["unreadNotificationCount"]) == (
        41_000,
        2,
        1,
    )


def test_home_shows_open_orders_and_the_last_finished_one(orders, board, member_client):
    open_order, older_order, last_order, cancelled_order = (orders.place_order() for _ in range(4))
    board.complete_order(older_order)
    board.complete_order(last_order)
    orders.cancel_order(cancelled_order)

    home = member_client.get("/home").json

    assert [order["id"] for order in home["openOrders"]] == [open_order["id"]]
    assert home["lastOrder"]["id"] == last_order["id"]


def test_home_recommends_items_with_a_badge(member_client, latte):
    item = MenuItemFactory(badge=MenuItemBadge.NEW)

    assert [row["id"] for row in member_client.get("/home").json["recommendations"]] == [str(item.id)]


def test_order_history_is_paged_newest_first(orders, member_client):
    order_ids = [orders.place_order()["id"] for _ in range(3)]

    first_page = member_client.get("/orders?limit=2").json
    second_page = member_client.get(f"/orders?limit=2&cursor={first_page['nextCursor']}").json

    assert [order["id"] for order in first_page["items"] + second_page["items"]] == order_ids[::-1]


@pytest.mark.parametrize("row_count", [2, 20])
def test_query_counts_do_not_grow_with_the_rows(
    orders, board, member, member_client, staff_client, row_count
):
    lines = [create_line(MenuItemFactory(price=100))]
    for _ in range(row_count):
        CouponFactory(user=member)
        board.complete_order(orders.place_order(items=lines))
        orders.place_order(items=lines)
    expected_counts = [
        (member_client, "/home", 6),
        (member_client, "/orders", 2),
        (member_client, "/coupons", 2),
        (member_client, "/rewards/history", 2),
        (staff_client, "/staff/orders", 2),
        (staff_client, "/staff/orders/history", 2),
    ]

    counts = [(client, path, count_queries(partial(client.get, path))) for client, path, _ in expected_counts]

    assert counts == expected_counts


def test_dev_route_advances_the_callers_open_order(orders, member_client):
    orders.place_order()

    statuses = [member_client.post("/dev/orders/advance").json.get("status") for _ in range(4)]

    assert statuses == ["accepted", "ready", "completed", None]


def test_seeded_member_is_close_to_both_rewards_with_coupons_in_each_state():
    seed_database()

    member = get_seeded_user(MEMBER_EMAIL)
    coupon_statuses = {coupon.current_status for coupon in list_rows(Coupon, user_id=member.id)}
    assert (member.tam_total, member.stamp_count) == (39, 10)
    assert coupon_statuses == {"active", "used", "expired"}
