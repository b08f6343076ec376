import pytest

from tests.factories.core import PaymentMethodFactory, UserFactory


@pytest.fixture
def recipient():
    return UserFactory()


@pytest.fixture
def recipient_client(sign_in, recipient):
    return sign_in(recipient)


@pytest.fixture
def buy_gift(member, member_client, recipient):
    """Return a function that sends `recipient` a new card from `member`."""
    default_body = {
        "recipientPhone": recipient.phone,
        "message": "생일 축하해!",
        "design": "birthday",
        "amount": 30_000,
        "paymentMethodId": PaymentMethodFactory(user=member).id,
    }
    return lambda key=None, **body: member_client.post("/gifts", default_body | body, key=key)


@pytest.fixture
def gift_card(member_client, recipient):
    """Return a function that sends `recipient` one of `member`'s cards."""
    return lambda card: member_client.post("/gifts", {"recipientPhone": recipient.phone, "cardId": card.id})


@pytest.fixture
def gift_path(buy_gift):
    """The path of a gift of 30,000 won that waits for `recipient`."""
    return f"/gifts/{buy_gift().json['claimCode']}"
