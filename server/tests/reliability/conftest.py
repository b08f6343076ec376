from types import SimpleNamespace

import pytest

from hanjan.models.cards import CardTransaction
from hanjan.models.coupons import STAMP_TEMPLATE_ID
from hanjan.models.notifications import Notification
from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory
from tests.factories.coupons import CouponFactory
from tests.factories.notices import NoticeFactory
from tests.support.database import list_rows
from tests.support.orders import BoardClient, OrderClient, create_line

BANK_ACCOUNT = {"bankName": "한잔은행", "accountNumber": "1234567890", "accountHolder": "회원"}


def create_resource(client, path, body=None):
    response = client.post(path, body)
    assert response.status_code in (200, 201), (path, response.json)
    return response.json


@pytest.fixture
def money_history(member, member_client, store, staff_client):
    """One row of every kind that holds the member's money or rewards, made through the API."""
    card, spent_card = CardFactory(owner=member, balance=50_000), CardFactory(owner=member, balance=20_000)
    method, item, coupon = PaymentMethodFactory(user=member), MenuItemFactory(), CouponFactory(user=member)
    order_body = {"storeId": store.id, "mode": "pickup", "items": [create_line(item)], "cardId": card.id}
    order = OrderClient(member_client, order_body).place_order(couponId=coupon.id)
    BoardClient(staff_client).complete_order(order)

    def send_counter_request(path, counter_card, amount):
        barcode = create_resource(member_client, f"/cards/{counter_card.id}/barcode")["barcode"]
        return create_resource(staff_client, path, {"barcode": barcode, "amount": amount})

    purchase = {"amount": 10_000, "paymentMethodId": method.id}
    create_resource(member_client, f"/cards/{card.id}/topup", purchase)
    return SimpleNamespace(
        card=card,
        method=method,
        item=item,
        coupon=coupon,
        order=order,
        order_body=order_body,
        topup=list_rows(CardTransaction, card_id=card.id)[-1],
        store_topup=send_counter_request("/staff/topups", card, 10_000),
        store_payment=send_counter_request("/staff/payments", spent_card, 15_000),
        cash_out=create_resource(
            member_client, f"/cards/{spent_card.id}/cash-out", {"bankAccount": BANK_ACCOUNT}
        ),
        gift=create_resource(
            member_client, "/gifts", {**purchase, "design": "birthday", "recipientPhone": "010-9876-5432"}
        ),
    )


@pytest.fixture
def path_values(money_history, member, member_client, store, operator_client):
    """A value for each path parameter of the API: the member's own row, where the resource has an owner."""
    history = money_history
    member_client.post(
        f"/cards/{history.card.id}/topup", {"amount": 1_000, "paymentMethodId": history.method.id}, key="key"
    )
    address = {"address": "왕십리로 83", "lat": 37.5462, "lng": 127.0453}
    batch = {"name": "1차", "design": "bojagi", "cardCount": 1}
    benefit = {"level": "GOLD", "text": "쿠폰", "textEn": "Coupon"}
    event = {"templateId": STAMP_TEMPLATE_ID, "audience": "member", "userId": member.id}
    values = {
        "address_id": create_resource(member_client, "/saved-addresses", address)["id"],
        "batch_id": create_resource(operator_client, "/admin/card-batches", batch)["id"],
        "benefit_id": create_resource(operator_client, "/admin/level-benefits", benefit)["id"],
        "card_id": history.card.id,
        "cash_out_id": history.cash_out["id"],
        "claim_code": history.gift["claimCode"],
        "coupon_id": history.coupon.id,
        "event_id": create_resource(operator_client, "/admin/coupon-events", event)["id"],
        "key": "key",
        "menu_item_id": history.item.id,
        "name": "missing.webp",
        "notice_id": NoticeFactory().id,
        "notification_id": list_rows(Notification, user_id=member.id)[0].id,
        "order_id": history.order["id"],
        "payment_id": history.store_payment["id"],
        "payment_method_id": history.method.id,
        "plate_id": create_resource(member_client, "/saved-plates", {"plate": "152가3018"})["id"],
        "receipt_id": history.store_payment["id"],
        "registration_id": create_resource(member_client, "/payment-method-registrations")["id"],
        "session_id": member_client.session_id,
        "store_id": store.id,
        "template_id": STAMP_TEMPLATE_ID,
        "topup_id": history.store_topup["id"],
        "transaction_id": history.topup.id,
        "user_id": member.id,
    }
    return {name: str(value) for name, value in values.items()}
