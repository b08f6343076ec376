import pytest

from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory
from tests.support.orders import OrderClient, create_line


@pytest.fixture
def card(member):
    return CardFactory(owner=member, balance=12_000)


@pytest.fixture
def payment_method(member):
    return PaymentMethodFactory(user=member)


@pytest.fixture
def top_up(member_client, payment_method):
    def send_topup(card, amount, **overrides):
        body = {"amount": amount, "paymentMethodId": payment_method.id}
        return member_client.post(f"/cards/{card.id}/topup", body | overrides)

    return send_topup


@pytest.fixture
def pay_in_store(member_client, staff_client):
    def send_payment(card, amount):
        barcode = member_client.post(f"/cards/{card.id}/barcode").json["barcode"]
        response = staff_client.post("/staff/payments", {"barcode": barcode, "amount": amount})
        assert response.status_code == 201, response.json
        return response.json

    return send_payment


@pytest.fixture
def place_order(member_client, store):
    """Return a function that pays `amount` from a card for an order that stays open."""

    def send_order(card, amount):
        items = [create_line(MenuItemFactory(price=amount))]
        body = {"storeId": store.id, "mode": "pickup", "items": items, "cardId": card.id}
        return OrderClient(member_client, body).place_order()

    return send_order


@pytest.fixture
def get_latest_transaction_path(member_client):
    def get_path(card):
        path = f"/cards/{card.id}/transactions"
        return f"{path}/{member_client.get(path).json['items'][0]['id']}"

    return get_path
