"""The preconditions of card actions. Card detail runs the same checks to say why one is unavailable."""

from collections.abc import Callable

from sqlalchemy import exists, select

from hanjan.errors.base import ApplicationError
from hanjan.errors.cards import (
    CardBalanceNotGiftableError,
    CardEmptyError,
    CardFrozenByOperatorError,
    CardHasBalanceError,
    CardHasOpenOrderError,
    CardNotFrozenError,
    CardNotGiftableError,
)
from hanjan.extensions import db
from hanjan.models.cards import Card, CardKind, CardStatus
from hanjan.models.orders import Order
from hanjan.services.cards.limits import MAX_TOPUP_AMOUNT, MIN_NEW_CARD_AMOUNT
from hanjan.services.cards.ownership import require_open_card, require_usable_card


def find_refusal_code(check: Callable[[Card], object], card: Card) -> str | None:
    try:
        check(card)
    except ApplicationError as error:
        return error.code
    return None


def require_giftable_card(card: Card) -> None:
    require_usable_card(card)
    if card.kind is not CardKind.MOBILE or card.last_debit_sequence_number:
        raise CardNotGiftableError
    if not MIN_NEW_CARD_AMOUNT <= card.balance <= MAX_TOPUP_AMOUNT:
        raise CardBalanceNotGiftableError(
            balance=card.balance, min_amount=MIN_NEW_CARD_AMOUNT, max_amount=MAX_TOPUP_AMOUNT
        )


def require_unfreezable_card(card: Card) -> None:
    require_open_card(card)
    if card.is_frozen_by_operator:
        raise CardFrozenByOperatorError


def require_transferable_card(card: Card) -> None:
    require_unfreezable_card(card)
    if card.status is not CardStatus.FROZEN:
        raise CardNotFrozenError
    require_balance(card)


def require_closable_card(card: Card) -> None:
    require_open_card(card)
    if card.balance:
        raise CardHasBalanceError(balance=card.balance)
    require_no_open_order(card)


def require_balance(card: Card) -> None:
    if not card.balance:
        raise CardEmptyError


def require_no_open_order(card: Card) -> None:
    has_open_order = exists().where(
        Order.user_id == card.owner_id, Order.closed_at.is_(None), Order.card_id == card.id
    )
    if db.session.scalar(select(has_open_order)):
        raise CardHasOpenOrderError
