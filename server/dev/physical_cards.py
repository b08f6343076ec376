"""Physical cards whose PIN and printed barcode follow from the number, for the dev panel to show."""

from collections.abc import Sequence
from typing import Unpack

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.cards import Card, CardDesign, CardKind, CardStatus
from hanjan.services.cards.ledger import TransactionReferences
from hanjan.services.cards.numbers import generate_card_number
from hanjan.services.cards.physical import create_physical_card
from hanjan.services.cards.topups import credit_topup

MAX_LISTED_CARDS = 20


def derive_pin(number: str) -> str:
    return number[8:]


def derive_verification_value(number: str) -> str:
    return derive_pin(number)[::-1]


def create_test_card(balance: int, **references: Unpack[TransactionReferences]) -> Card:
    """Create a card that a store has sold with `balance`, or an unsold one if `balance` is 0."""
    number = generate_card_number()
    card = create_physical_card(
        number=number,
        pin=derive_pin(number),
        verification_value=derive_verification_value(number),
        design=CardDesign.MOUNTAINS,
        batch_id=None,
    )
    if balance:
        card.sold_at = get_current_time()
        credit_topup(card, balance, **references)
    return card


def list_test_cards() -> Sequence[Card]:
    query = select(Card).filter_by(kind=CardKind.PHYSICAL, status=CardStatus.UNREGISTERED, batch_id=None)
    return db.session.scalars(query.order_by(Card.id).limit(MAX_LISTED_CARDS)).all()
