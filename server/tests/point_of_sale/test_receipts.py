import pytest

from tests.factories.core import UserFactory
from tests.support.client import list_changes


@pytest.fixture(params=["/staff/payments", "/staff/topups"])
def create_receipt(request, staff_client, barcode):
    return lambda: staff_client.post(request.param, {"barcode": barcode, "amount": 3_000}).json


def test_member_gets_a_live_update_with_the_receipt_id(create_receipt, member_client):
    socket = member_client.connect_socket()

    receipt = create_receipt()

    assert {"topic": "receipt", "id": receipt["id"]} in list_changes(socket)


def test_member_reads_the_receipt_that_staff_got(create_receipt, member_client):
    receipt = create_receipt()

    assert member_client.get(f"/receipts/{receipt['id']}").json == receipt


def test_receipt_of_another_member_is_not_found(create_receipt, sign_in):
    assert sign_in(UserFactory()).get(f"/receipts/{create_receipt()['id']}").status_code == 404


def test_another_store_does_not_list_the_receipt(create_receipt, other_staff_client):
    create_receipt()

    assert other_staff_client.get("/staff/receipts").json["items"] == []


def test_store_list_pages_through_payments_and_topups_newest_first(
    take_topup, take_payment, create_printed_card, staff_client
):
    _, printed_barcode = create_printed_card(0)
    receipts = [
        take_topup(printed_barcode, 10_000),
        take_payment(barcode=printed_barcode, amount=500),
        take_topup(printed_barcode, 1_000),
    ]

    first_page = staff_client.get("/staff/receipts?limit=2").json
    last_page = staff_client.get(f"/staff/receipts?limit=2&cursor={first_page['nextCursor']}").json

    listed_ids = [receipt["id"] for receipt in first_page["items"] + last_page["items"]]
    assert listed_ids == [response.json["id"] for response in reversed(receipts)]
    assert last_page["nextCursor"] is None


def test_cancelled_topup_is_listed_once_as_reversed(take_topup, barcode, staff_client):
    staff_client.post(f"/staff/topups/{take_topup(barcode, 3_000).json['id']}/cancel")

    [receipt] = staff_client.get("/staff/receipts").json["items"]

    assert receipt["reversedAt"] is not None
