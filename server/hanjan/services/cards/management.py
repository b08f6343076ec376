"""What an owner does with a card, other than loading and spending it."""

from uuid import UUID

from sqlalchemy import update

from hanjan.errors.common import InvalidInputError
from hanjan.extensions import db
from hanjan.models.cards import Card, CardStatus
from hanjan.services.cards.checks import (
    require_closable_card,
    require_transferable_card,
    require_unfreezable_card,
)
from hanjan.services.cards.ledger import move_whole_balance
from hanjan.services.cards.ownership import (
    activate_card,
    create_mobile_card,
    deactivate_card,
    find_main_card,
    lock_open_cards,
    lock_owned_card,
    require_open_card,
    require_usable_card,
)
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_active_user


def lock_member_card(user_id: UUID, card_id: UUID) -> Card:
    lock_active_user(user_id)
    return lock_owned_card(user_id, card_id)


def rename_card(user_id: UUID, card_id: UUID, nickname: str | None) -> Card:
    card = lock_member_card(user_id, card_id)
    require_open_card(card)
    card.nickname = nickname or None
    publish_to_user(user_id, Topic.CARD, card.id)
    return card


def set_main_card(user_id: UUID, card_id: UUID) -> Card:
    card = lock_member_card(user_id, card_id)
    require_usable_card(card)
    if previous_main_card := find_main_card(user_id):
        previous_main_card.is_main = False
        # The unique index on main cards is checked per statement.
        db.session.flush()
    card.is_main = True
    publish_to_user(user_id, Topic.CARD, card.id)
    return card


def freeze_card(user_id: UUID, card_id: UUID) -> Card:
    card = lock_member_card(user_id, card_id)
    require_open_card(card)
    deactivate_card(card, CardStatus.FROZEN)
    return card


def unfreeze_card(user_id: UUID, card_id: UUID) -> Card:
    card = lock_member_card(user_id, card_id)
    require_unfreezable_card(card)
    if card.status is CardStatus.FROZEN:
        activate_card(card, user_id)
    return card


def transfer_balance(user_id: UUID, card_id: UUID, target_card_id: UUID | None) -> Card:
    """Move a frozen card's balance to `target_card_id`, or to a new mobile card. Return the target."""
    if target_card_id == card_id:
        raise InvalidInputError({"targetCardId": ["Must differ from the source card."]})
    lock_active_user(user_id)
    locked_ids = sorted({card_id, target_card_id or card_id})
    cards = {locked_id: lock_owned_card(user_id, locked_id) for locked_id in locked_ids}
    source_card = cards[card_id]
    require_transferable_card(source_card)
    if target_card_id is None:
        target_card = create_mobile_card(source_card.design)
        activate_card(target_card, user_id)
    else:
        target_card = cards[target_card_id]
        require_usable_card(target_card)
    move_whole_balance(source_card, target_card)
    return target_card


def delete_card(user_id: UUID, card_id: UUID) -> None:
    close_card(lock_member_card(user_id, card_id))


def close_card(card: Card) -> None:
    """The caller holds the locks of the owner and the card."""
    require_closable_card(card)
    deactivate_card(card, CardStatus.CLOSED)


def close_member_cards(user_id: UUID) -> None:
    """Close the emptied cards of an account being deleted. The caller holds the member's lock."""
    for card in lock_open_cards(user_id):
        close_card(card)
    db.session.execute(update(Card).where(Card.owner_id == user_id).values(nickname=None))
