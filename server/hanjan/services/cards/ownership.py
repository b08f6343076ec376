"""Who owns a card and which card is the main one. Callers hold the owner's row lock."""

from uuid import UUID

from sqlalchemy import bindparam, select

from hanjan.clock import get_current_time
from hanjan.errors.cards import CardClosedError, CardFrozenError
from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card, CardDesign, CardKind, CardStatus
from hanjan.services.cards.numbers import generate_card_number
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_matching_row, lock_row, lock_user, select_for_update
from hanjan.services.queries import get_row

CARD_BY_NUMBER_QUERY = select_for_update(Card).where(Card.number == bindparam("number"))
OWNER_BY_NUMBER_QUERY = select_for_update(User).join(Card).where(Card.number == bindparam("number"))


def get_owned_card(user_id: UUID, card_id: UUID) -> Card:
    return _require_owner(get_row(Card, card_id), user_id)


def lock_owned_card(user_id: UUID, card_id: UUID) -> Card:
    return _require_owner(lock_row(Card, card_id), user_id)


def lock_card_and_owner(card_id: UUID) -> Card:
    """Take both locks in order, for a caller that starts from the card."""
    lock_card_and_owner_by_number(get_row(Card, card_id).number)
    return lock_row(Card, card_id)


def lock_card_and_owner_by_number(number: str) -> Card | None:
    owner = lock_matching_row(OWNER_BY_NUMBER_QUERY, {"number": number})
    card = lock_matching_row(CARD_BY_NUMBER_QUERY, {"number": number})
    if owner is None and card is not None and card.owner_id is not None:
        # It was registered between the two reads. An owner never changes after that.
        lock_user(card.owner_id)
    return card


def lock_open_cards(user_id: UUID) -> list[Card]:
    card_ids = select(Card.id).where(Card.owner_id == user_id, Card.status != CardStatus.CLOSED)
    return [lock_row(Card, card_id) for card_id in db.session.scalars(card_ids.order_by(Card.id)).all()]


def require_open_card(card: Card) -> None:
    if card.status is CardStatus.CLOSED:
        raise CardClosedError


def require_usable_card(card: Card) -> None:
    """Check that the card can pay and be topped up."""
    if card.status is CardStatus.FROZEN:
        raise CardFrozenError
    require_open_card(card)


def find_main_card(user_id: UUID) -> Card | None:
    return db.session.scalar(select(Card).where(Card.owner_id == user_id, Card.is_main))


def create_mobile_card(design: CardDesign) -> Card:
    """Create an empty card with no owner, as a gift holds it; `activate_card` gives it one."""
    card = Card(
        number=generate_card_number(), kind=CardKind.MOBILE, design=design, status=CardStatus.GIFTED_PENDING
    )
    db.session.add(card)
    return card


def activate_card(card: Card, owner_id: UUID) -> None:
    card.is_main = find_main_card(owner_id) is None or card.is_main
    card.owner_id = owner_id
    card.status = CardStatus.ACTIVE
    card.activated_at = get_current_time()
    publish_to_user(owner_id, Topic.CARD, card.id)


def deactivate_card(card: Card, status: CardStatus) -> None:
    """Freeze or close a card. If it was the main card, the oldest active card takes over."""
    was_main = card.is_main
    card.is_main = False
    card.status = status
    if card.owner_id is None:
        return
    publish_to_user(card.owner_id, Topic.CARD, card.id)
    active_cards = select(Card).where(Card.owner_id == card.owner_id, Card.status == CardStatus.ACTIVE)
    if was_main and (oldest_card := db.session.scalar(active_cards.order_by(Card.id).limit(1))):
        oldest_card.is_main = True


def lock_refund_card(card_id: UUID) -> Card:
    """Lock the card that takes a refund for `card_id`: itself, or if closed, the main or a new card."""
    card = lock_row(Card, card_id)
    if card.status is not CardStatus.CLOSED or card.owner_id is None:
        return card
    if main_card := find_main_card(card.owner_id):
        return lock_row(Card, main_card.id)
    new_card = create_mobile_card(card.design)
    activate_card(new_card, card.owner_id)
    return new_card


def _require_owner(card: Card, user_id: UUID) -> Card:
    if card.owner_id != user_id:
        raise NotFoundError(Card.__name__)
    return card
