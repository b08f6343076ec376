"""Adding a physical card to a member's account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from hanjan.errors.cards import CardAlreadyRegisteredError, InvalidCardPinError
from hanjan.extensions import db
from hanjan.models.cards import Card
from hanjan.services.cards.limits import require_allowance
from hanjan.services.cards.ownership import activate_card, require_usable_card
from hanjan.services.credentials import is_credential_valid
from hanjan.services.failed_attempts import FailureLimit, limit_failures
from hanjan.services.locks import lock_active_user, lock_row

MAX_FAILURES_PER_MEMBER = 10
MAX_FAILURES_PER_CARD = 5
FAILURE_WINDOW = timedelta(hours=1)


def register_card(user_id: UUID, number: str, pin_digest: str, nickname: str | None) -> Card:
    with limit_failures(
        FailureLimit(f"pin:user:{user_id}", MAX_FAILURES_PER_MEMBER, FAILURE_WINDOW),
        FailureLimit(f"pin:card:{number}", MAX_FAILURES_PER_CARD, FAILURE_WINDOW),
    ):
        card_id = _authenticate_card(number, pin_digest).id
    lock_active_user(user_id)
    card = lock_row(Card, card_id)
    if card.owner_id is not None:
        raise CardAlreadyRegisteredError
    require_usable_card(card)
    require_allowance(user_id, card.balance)
    card.nickname = nickname or None
    activate_card(card, user_id)
    return card


def _authenticate_card(number: str, pin_digest: str) -> Card:
    """An unknown number, an unsold card and a wrong PIN get the same answer."""
    card = db.session.scalar(select(Card).where(Card.number == number))
    if card is not None and card.owner_id is not None:
        raise CardAlreadyRegisteredError
    is_pin_valid = is_credential_valid(pin_digest, card.pin_hash if card else None)
    if card is None or card.sold_at is None or not is_pin_valid:
        raise InvalidCardPinError
    return card
