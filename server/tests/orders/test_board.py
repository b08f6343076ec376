from datetime import datetime, timedelta

import pytest
import time_machine

from hanjan.clock import SEOUL
from hanjan.models.accounts import Role
from hanjan.models.audit_log import AuditEntry
from hanjan.models.notifications import Notification, NotificationKind
from tests.factories.core import StoreFactory, UserFactory
from tests.support.client import list_changes
from tests.support.database import count_rows, list_rows, update_row
from tests.support.orders import DELIVERY_DETAILS, BoardClient


def test_board_lists_open_orders_oldest_first(orders, board):
    first_order, cancelled_order, last_order = (orders.place_order() for _ in range(3))
    orders.cancel_order(cancelled_order)

    assert [order["id"] for order in board.list_orders()] == [first_order["id"], last_order["id"]]


def test_board_shows_the_nickname_and_the_note(orders, board, member):
    orders.place_order(note="얼음 적게")

    [order] = board.list_orders()

    assert (order["nickname"], order["note"]) == (member.nickname, "얼음 적게")


def test_new_order_is_pushed_to_the_stores_staff(orders, staff_client):
    socket = staff_client.connect_socket()

    order = orders.place_order()

    expected_change = {"topic": "board", "id": order["id"], "status": "placed", "storeId": order["storeId"]}
    assert expected_change in list_changes(socket)


def test_member_sees_ready_with_a_push_and_a_notification(orders, board, member_client):
    order = orders.place_order()
    socket = member_client.connect_socket()

    board.advance_order(order, "accepted", "ready")

    assert orders.get_order(order)["status"] == "ready"
    assert {"topic": "order", "id": order["id"], "status": "ready"} in list_changes(socket)
    assert count_rows(Notification, kind=NotificationKind.ORDER_READY) == 1


def test_each_status_records_its_time(clock, orders, board):
    order = orders.place_order(**DELIVERY_DETAILS)

    for status in ("accepted", "ready", "out_for_delivery", "delivered"):
        clock.shift(1)
        board.advance_order(order, status)

    names = ("createdAt", "acceptedAt", "readyAt", "dispatchedAt", "closedAt")
    times = [datetime.fromisoformat(orders.get_order(order)[name]) for name in names]
    assert times == sorted(set(times))


def test_delivery_can_skip_ready(orders, board):
    order = orders.place_order(**DELIVERY_DETAILS)

    board.advance_order(order, "accepted", "out_for_delivery")

    assert orders.get_order(order)["readyAt"] is None


@pytest.mark.parametrize("status", ["ready", "completed", "out_for_delivery", "delivered", "cancelled"])
def test_placed_pickup_order_cannot_skip_acceptance(orders, board, status):
    assert board.send_status(orders.place_order(), status).json["code"] == "INVALID_ORDER_STATUS"


def test_repeated_status_changes_nothing(orders, board):
    order = orders.place_order()

    board.advance_order(order, "accepted", "accepted", "ready", "ready")

    assert (count_rows(AuditEntry), count_rows(Notification)) == (2, 1)


def test_status_change_is_audited(orders, board, staff_client):
    board.advance_order(orders.place_order(), "accepted")

    [entry] = list_rows(AuditEntry, actor_id=staff_client.user.id)

    assert entry.changes == {"status": {"from": "placed", "to": "accepted"}}


def test_rejection_requires_a_reason(orders, board):
    response = board.send_status(orders.place_order(), "rejected", reason=" ")

    assert list(response.json["details"]["fields"]) == ["reason"]


def test_staff_of_another_store_cannot_find_the_order(orders, sign_in):
    other_board = BoardClient(sign_in(UserFactory(role=Role.STAFF, store_id=StoreFactory().id)))

    assert other_board.send_status(orders.place_order(), "accepted").status_code == 404


def test_member_cannot_use_the_board(member_client):
    assert member_client.get("/staff/orders").status_code == 403


def test_staff_cannot_act_on_their_own_order(orders, member, member_client, store):
    order = orders.place_order()
    update_row(member, role=Role.STAFF, store_id=store.id)

    assert BoardClient(member_client).send_status(order, "accepted").json["code"] == "SELF_SERVICE_FORBIDDEN"


def test_queue_position_counts_earlier_unfinished_orders(orders, board):
    first_order, _, own_order, _ = (orders.place_order() for _ in range(4))
    board.advance_order(first_order, "accepted", "ready")

    assert orders.get_order(own_order)["queue"]["ordersAheadCount"] == 1


def test_history_covers_today_unless_more_days_are_requested(orders, board, staff_client):
    with time_machine.travel(datetime(2027, 3, 1, 23, 0, tzinfo=SEOUL)) as clock:
        board.complete_order(orders.place_order())
        clock.shift(timedelta(hours=2))
        board.reject_order(orders.place_order())

        pages = [staff_client.get(f"/staff/orders/history{query}").json for query in ("", "?days=2")]

    statuses = [[order["status"] for order in page["items"]] for page in pages]
    assert statuses == [["rejected"], ["rejected", "completed"]]


def test_pickup_numbers_count_per_store(orders):
    store_ids = [orders.default_body["storeId"]] * 2 + [StoreFactory().id]

    assert [orders.place_order(storeId=store_id)["pickupNo"] for store_id in store_ids] == [1, 2, 1]


def test_pickup_numbers_restart_at_midnight_and_skip_open_orders(orders, board):
    with time_machine.travel(datetime(2027, 3, 1, 23, 59, 30, tzinfo=SEOUL), tick=False) as clock:
        board.complete_order(orders.place_order())
        open_order = orders.place_order()
        clock.shift(timedelta(seconds=30))

        new_numbers = [orders.place_order()["pickupNo"] for _ in range(2)]

    assert (open_order["pickupNo"], new_numbers) == (2, [1, 3])
