import unicodedata

import pytest

from hanjan.extensions import db
from hanjan.models.orders import SavedPlate
from hanjan.services.orders.erasure import erase_order_data
from hanjan.services.orders.preferences import MAX_SAVED_COUNT
from tests.factories.core import StoreFactory, UserFactory
from tests.support.database import count_rows, update_row
from tests.support.orders import DELIVERY_DETAILS, DRIVE_DETAILS


@pytest.mark.parametrize(
    ("typed_plate", "expected_plate"),
    [
        ("152가3018", "152가 3018"),
        (" 12 가 3456 ", "12가 3456"),
        ("１５２가-３０１８", "152가 3018"),
        (unicodedata.normalize("NFD", "서울12바3456"), "서울 12바 3456"),
    ],
)
def test_plate_is_accepted_in_any_usual_spacing(orders, typed_plate, expected_plate):
    assert orders.place_order(mode="drive", plate=typed_plate)["plate"] == expected_plate


@pytest.mark.parametrize("plate", [None, "3018", "1가3018", "152A3018", "1524가3018", "152가301"])
def test_drive_order_requires_a_valid_plate(orders, plate):
    assert list(orders.send_order(mode="drive", plate=plate).json["details"]["fields"]) == ["plate"]


def test_drive_order_requires_a_store_with_a_drive_through(orders, store):
    update_row(store, has_drive_thru=False)

    assert orders.send_order(**DRIVE_DETAILS).json["code"] == "DRIVE_THRU_UNAVAILABLE"


def test_arrival_flags_a_drive_order_on_the_board(orders, board, member_client):
    order = orders.place_order(**DRIVE_DETAILS)

    member_client.post(f"/orders/{order['id']}/arrival")

    assert board.list_orders()[0]["arrivedAt"] is not None


def test_arrival_is_refused_for_a_pickup_order(orders, member_client):
    response = member_client.post(f"/orders/{orders.place_order()['id']}/arrival")

    assert response.json["code"] == "INVALID_ORDER_STATUS"


def test_delivery_requires_an_address(orders):
    response = orders.send_order(**DELIVERY_DETAILS | {"deliveryAddress": None})

    assert list(response.json["details"]["fields"]) == ["deliveryAddress"]


def test_delivery_outside_the_radius_is_refused(orders):
    response = orders.send_order(**DELIVERY_DETAILS | {"lat": 38.1, "lng": 128.3})

    assert response.json["code"] == "OUT_OF_DELIVERY_RANGE"


def test_delivery_requires_a_contact_number_from_a_member_without_one(orders, member):
    update_row(member, phone=None, email="member@example.com")

    assert list(orders.send_order(**DELIVERY_DETAILS).json["details"]["fields"]) == ["contactPhone"]


def test_staff_see_the_contact_number_only_while_the_order_is_open(orders, board, member):
    order = orders.place_order(**DELIVERY_DETAILS)
    assert board.list_orders()[0]["contactPhone"] == member.phone

    assert board.reject_order(order).json["contactPhone"] is None


def test_pickup_order_stores_no_plate_or_address(orders):
    order = orders.place_order(**DRIVE_DETAILS | DELIVERY_DETAILS | {"mode": "pickup"})

    assert (order["plate"], order["deliveryAddress"], order["contactPhone"]) == (None, None, None)


def test_ordering_saves_the_plate_and_the_address_once(orders, member_client):
    for mode_details in (DRIVE_DETAILS, DELIVERY_DETAILS) * 2:
        orders.place_order(**mode_details)

    preferences = member_client.get("/order-preferences").json

    assert [row["plate"] for row in preferences["plates"]] == ["152가 3018"]
    assert [row["address"] for row in preferences["addresses"]] == ["왕십리로 83"]


def test_recent_stores_start_with_the_last_one_used(orders, member_client, store):
    other_store = StoreFactory()
    for store_id in (store.id, other_store.id, store.id):
        orders.place_order(storeId=store_id)

    store_ids = member_client.get("/order-preferences").json["recentStoreIds"]

    assert store_ids == [str(store.id), str(other_store.id)]


def test_saving_past_the_limit_evicts_the_least_recently_used_plate(member_client):
    plates = [f"12가 {1000 + index}" for index in range(MAX_SAVED_COUNT + 1)]
    for plate in plates:
        member_client.post("/saved-plates", {"plate": plate})

    saved_plates = member_client.get("/order-preferences").json["plates"]

    assert [row["plate"] for row in saved_plates] == plates[:0:-1]


def test_only_the_owner_deletes_a_saved_address(member_client, sign_in):
    address = member_client.post("/saved-addresses", {"address": "왕십리로 83", "lat": 37.5, "lng": 127}).json
    path = f"/saved-addresses/{address['id']}"

    assert sign_in(UserFactory()).delete(path).status_code == 404
    assert member_client.delete(path).status_code == 204


def test_erasure_keeps_the_amounts_and_drops_personal_data(orders, board, member):
    order = orders.place_order(note="빨대 주세요", **DRIVE_DETAILS)
    board.complete_order(order)

    erase_order_data(member.id)
    db.session.commit()

    erased_order = orders.get_order(order)
    assert (erased_order["total"], erased_order["note"], erased_order["plate"]) == (9_000, None, None)
    assert count_rows(SavedPlate) == 0
