import pytest

from dev.physical_cards import create_test_card, derive_verification_value
from hanjan.extensions import db
from hanjan.models.accounts import Role
from hanjan.models.coupons import STAMP_TEMPLATE_ID, CouponSource, CouponTemplate
from hanjan.services.rewards.coupons import issue_coupon
from tests.factories.core import CardFactory, MenuItemFactory, StoreFactory, UserFactory


@pytest.fixture
def card(member):
    return CardFactory(owner=member, balance=10_000)


@pytest.fixture
def request_barcode(member_client, card):
    return lambda: member_client.post(f"/cards/{card.id}/barcode").json["barcode"]


@pytest.fixture
def barcode(request_barcode):
    return request_barcode()


@pytest.fixture
def create_printed_card():
    """Return a function that gives a physical card and its barcode. A balance of 0 leaves it unsold."""

    def create_card(balance):
        card = create_test_card(balance)
        db.session.commit()
        return card, card.number + derive_verification_value(card.number)

    return create_card


@pytest.fixture
def other_staff_client(sign_in):
    return sign_in(UserFactory(role=Role.STAFF, store_id=StoreFactory().id))


@pytest.fixture
def two_lattes():
    """Two reward units for 10,000 won."""
    return [{"menuItemId": MenuItemFactory(price=5_000).id, "quantity": 2}]


@pytest.fixture
def drink_coupon(member):
    coupon = issue_coupon(db.session.get(CouponTemplate, STAMP_TEMPLATE_ID), member.id, CouponSource.EVENT)
    db.session.commit()
    return coupon


@pytest.fixture
def scan_barcode(staff_client):
    return lambda barcode: staff_client.post("/staff/scans", {"barcode": barcode})


@pytest.fixture
def take_payment(staff_client):
    return lambda key=None, **body: staff_client.post("/staff/payments", body, key=key)


@pytest.fixture
def take_topup(staff_client):
    return lambda barcode, amount: staff_client.post("/staff/topups", {"barcode": barcode, "amount": amount})
