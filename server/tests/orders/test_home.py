from hanjan.models.menu import MenuItemBadge
from tests.factories.core import MenuItemFactory
from tests.factories.coupons import CouponFactory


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
