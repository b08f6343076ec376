"""The number of SQL statements of each list route, which must not depend on the number of rows."""

import json
from functools import partial
from pathlib import Path

import pytest

from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.cards import CardStatus
from hanjan.models.cash_outs import CashOut
from hanjan.models.menu import MenuItemBadge
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus
from tests.factories.cards import AutoTopupFactory
from tests.factories.catalog import SoldOutItemFactory
from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory, StoreFactory, UserFactory
from tests.factories.coupons import CouponTemplateFactory
from tests.factories.notices import NoticeFactory
from tests.support.database import count_queries
from tests.support.orders import DELIVERY_DETAILS, BoardClient, OrderClient, create_line

# A count includes the lookup of the session. Those of /menu and /stores are for a changed list.
EXPECTED_COUNTS = {
    "/admin/audit-log": 3,
    "/admin/card-batches": 2,
    "/admin/cards/{card_id}/transactions": 3,
    "/admin/cash-outs": 3,
    "/admin/coupon-events": 2,
    "/admin/coupon-templates": 2,
    "/admin/employees": 3,
    "/admin/members": 3,
    "/admin/members/{user_id}": 5,
    "/admin/members/{user_id}/orders": 3,
    "/admin/members/{user_id}/rewards": 3,
    "/admin/menu-items": 2,
    "/admin/notices": 2,
    "/admin/refused-refunds": 3,
    "/admin/reports/top-stores": 4,
    "/admin/stores": 2,
    "/cards": 3,
    "/cards/{card_id}/transactions": 3,
    "/closed-cards": 2,
    "/coupons": 2,
    "/gifts/received": 3,
    "/gifts/sent": 2,
    "/home": 6,
    "/level-benefits": 2,
    "/me/sessions": 2,
    "/menu": 3,
    "/notices": 3,
    "/notifications": 2,
    "/order-preferences": 4,
    "/orders": 2,
    "/payment-methods": 2,
    "/rewards/history": 2,
    "/staff/orders": 2,
    "/staff/orders/history": 2,
    "/staff/receipts": 3,
    "/staff/store": 3,
    "/stores": 2,
    "/stores/{store_id}": 2,
}
# Their arrays have a fixed size, or come from one row.
FIXED_SIZE_PATHS = {
    "/admin/cards",
    "/admin/dashboard",
    "/admin/menu-items/{menu_item_id}",
    "/card-designs",
    "/me/deletion",
    "/orders/{order_id}",
}


def list_paths_that_return_arrays():
    document = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
    for path, operations in document["paths"].items():
        match operations.get("get", {}).get("responses"):
            case {"200": {"content": {"application/json": {"schema": {"$ref": name}}}}}:
                properties = document["components"]["schemas"][name.rpartition("/")[2]]["properties"]
                if any(definition.get("type") == "array" for definition in properties.values()):
                    yield path


def create_order_client(client, store, card):
    items = [create_line(MenuItemFactory())]
    return OrderClient(client, {"storeId": store.id, "mode": "pickup", "items": items, "cardId": card.id})


def add_wallet_rows(client, other_client):
    member, other_member = client.user, other_client.user
    AutoTopupFactory(card=CardFactory(owner=member), payment_method=PaymentMethodFactory(user=member))
    CardFactory(owner=member, status=CardStatus.CLOSED)
    for sender, recipient in ((client, other_member), (other_client, member)):
        gift_card = CardFactory(owner=sender.user, balance=10_000)
        sender.post("/gifts", {"cardId": gift_card.id, "recipientPhone": recipient.phone})


def add_order_rows(client, card, store, staff_client, index):
    orders = create_order_client(client, store, card)
    BoardClient(staff_client).complete_order(orders.place_order(mode="drive", plate=f"152가 301{index}"))
    orders.place_order(**DELIVERY_DETAILS | {"deliveryAddress": f"왕십리로 {index}"})


def add_store_rows(staff_client, store, customer_client):
    card = CardFactory(owner=customer_client.user, balance=50_000)
    orders = create_order_client(customer_client, store, card)
    orders.cancel_order(orders.place_order())
    orders.place_order()
    barcode = customer_client.post(f"/cards/{card.id}/barcode").json["barcode"]
    for path in ("/staff/topups", "/staff/payments"):
        staff_client.post(path, {"barcode": barcode, "amount": 1_000})
    SoldOutItemFactory(store_id=store.id, menu_item_id=MenuItemFactory(badge=MenuItemBadge.NEW).id)


def add_operator_rows(operator_client, member, other_member):
    NoticeFactory(is_featured=True)
    operator_client.post("/admin/level-benefits", {"level": "GOLD", "text": "쿠폰", "textEn": "Coupon"})
    operator_client.post("/admin/card-batches", {"name": "봄 시즌", "design": "bojagi", "cardCount": 1})
    for user in (member, other_member):
        event = {"templateId": CouponTemplateFactory().id, "audience": "member", "userId": user.id}
        operator_client.post("/admin/coupon-events", event)


def add_payout_rows(member):
    bank_account = {"bank_name": "국민은행", "account_number": "001234567890", "account_holder": "예금주"}
    cash_out = CashOut(user_id=member.id, card_id=None, amount=1_000, **bank_account)
    payment = Payment(
        user_id=member.id,
        purpose=PaymentPurpose.ORDER,
        amount=1_000,
        method_label="신용카드",
        method_last4="4821",
        status=PaymentStatus.CANCELLATION_REFUSED,
    )
    db.session.add_all([cash_out, payment])
    db.session.commit()


@pytest.fixture
def card(member):
    return CardFactory(owner=member, balance=100_000)


@pytest.fixture
def add_row_to_each_list(sign_in, member, card, store, staff_client, operator_client):
    """Each call uses a new store and member, since a lazy load of a row already loaded takes no query."""

    def add_rows(index):
        other_store = StoreFactory()
        other_client = sign_in(UserFactory(role=Role.STAFF, store_id=other_store.id))
        client = sign_in(member)
        add_wallet_rows(client, other_client)
        add_order_rows(client, card, other_store, other_client, index)
        add_store_rows(staff_client, store, other_client)
        add_operator_rows(operator_client, member, other_client.user)
        add_payout_rows(other_client.user)

    return add_rows


@pytest.fixture
def get_list(member, card, store, member_client, staff_client, operator_client):
    path_values = {"card_id": card.id, "store_id": store.id, "user_id": member.id}

    def send_request(path):
        client = {"admin": operator_client, "staff": staff_client}.get(path.split("/")[1], member_client)
        return client.get(path.format(**path_values))

    return send_request


def test_each_list_route_has_an_expected_count():
    assert set(list_paths_that_return_arrays()) - FIXED_SIZE_PATHS == set(EXPECTED_COUNTS)


def test_sample_rows_lengthen_each_list(add_row_to_each_list, get_list):
    def get_lengths():
        return {
            (path, name): len(value)
            for path in EXPECTED_COUNTS
            for name, value in get_list(path).json.items()
            if isinstance(value, list)
        }

    initial_lengths = get_lengths()

    add_row_to_each_list(0)

    assert [key for key, length in get_lengths().items() if length <= initial_lengths[key]] == []


@pytest.mark.parametrize("row_count", [1, 3])
def test_query_count_does_not_depend_on_the_row_count(add_row_to_each_list, get_list, row_count):
    for index in range(row_count):
        add_row_to_each_list(index)

    assert {path: count_queries(partial(get_list, path)) for path in EXPECTED_COUNTS} == EXPECTED_COUNTS
