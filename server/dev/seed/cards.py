from dev.fakes.payment import Behavior, create_fake_payment_method
from dev.physical_cards import create_test_card
from dev.seed.accounts import get_seeded_user
from dev.seed.constants import MEMBER_EMAIL, SECOND_MEMBER_EMAIL, STAFF_EMAIL, STAFF_STORE_ID
from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.cards import Card, CardDesign
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus
from hanjan.services.cards.ownership import activate_card, create_mobile_card
from hanjan.services.cards.topups import credit_topup
from hanjan.services.payment_methods.management import list_payment_methods
from hanjan.services.payment_methods.registration import save_payment_method

BALANCES_BY_EMAIL = {
    MEMBER_EMAIL: {CardDesign.MOON_JAR: 100_000, CardDesign.PERSIMMON: 50_000},
    SECOND_MEMBER_EMAIL: {CardDesign.BOJAGI: 30_000},
}
# A balance of 0 leaves the card unsold.
PHYSICAL_CARD_BALANCES = (30_000, 50_000, 10_000, 0, 0)


def seed_cards() -> None:
    for email, balances in BALANCES_BY_EMAIL.items():
        user_id = get_seeded_user(email).id
        save_payment_method(user_id, create_fake_payment_method(Behavior.APPROVE))
        for design, balance in balances.items():
            card = create_mobile_card(design)
            activate_card(card, user_id)
            load_card(card, balance)
    for balance in PHYSICAL_CARD_BALANCES:
        create_store_test_card(balance)


def create_store_test_card(balance: int) -> Card:
    return create_test_card(balance, store_id=STAFF_STORE_ID, staff_id=get_seeded_user(STAFF_EMAIL).id)


def load_card(card: Card, amount: int) -> None:
    """Top up with the owner's payment method. The seed is one transaction, so it skips the gateway."""
    assert card.owner_id is not None
    payment_method = list_payment_methods(card.owner_id)[0]
    payment = Payment(
        user_id=card.owner_id,
        purpose=PaymentPurpose.TOPUP,
        amount=amount,
        method_label=payment_method.label,
        method_last4=payment_method.last4,
        status=PaymentStatus.APPLIED,
        applied_at=get_current_time(),
    )
    db.session.add(payment)
    credit_topup(card, amount, payment_id=payment.id)
