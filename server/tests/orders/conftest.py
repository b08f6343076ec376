import pytest

from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory
from tests.support.orders import BoardClient, OrderClient, create_line


@pytest.fixture
def latte():
    return MenuItemFactory(price=4_500)


@pytest.fixture
def card(member):
    return CardFactory(owner=member, balance=50_000)


@pytest.fixture
def payment_method(member):
    return PaymentMethodFactory(user=member)


@pytest.fixture
def orders(member_client, store, card, latte):
    """By default, two lattes for 9,000 won, for pickup, from a card that holds 50,000."""
    body = {"storeId": store.id, "mode": "pickup", "items": [create_line(latte, 2)], "cardId": card.id}
    return OrderClient(member_client, body)


@pytest.fixture
def board(staff_client):
    return BoardClient(staff_client)
