"""An operator's freeze, which the owner cannot lift or escape by a transfer."""

from uuid import UUID

from hanjan.errors.common import NotFoundError
from hanjan.models.cards import Card, CardStatus
from hanjan.models.notifications import NotificationKind
from hanjan.services.audit_log.recording import record_audit_entry, require_other_user
from hanjan.services.cards.ownership import (
    activate_card,
    deactivate_card,
    lock_card_and_owner,
    require_open_card,
)
from hanjan.services.notifications.sending import notify_user


def freeze_card_by_operator(operator_id: UUID, card_id: UUID) -> Card:
    card = _lock_card_for_operator(operator_id, card_id)
    if card.is_frozen_by_operator:
        return card
    card.is_frozen_by_operator = True
    deactivate_card(card, CardStatus.FROZEN)
    record_audit_entry(operator_id, "card.freeze", card.id)
    if card.owner_id is not None:
        notify_user(card.owner_id, NotificationKind.CARD_FROZEN_BY_OPERATOR, target_id=card.id)
    return card


def unfreeze_card_by_operator(operator_id: UUID, card_id: UUID) -> Card:
    card = _lock_card_for_operator(operator_id, card_id)
    if card.status is not CardStatus.FROZEN:
        return card
    card.is_frozen_by_operator = False
    if card.owner_id is None:
        card.status = CardStatus.UNREGISTERED
    else:
        activate_card(card, card.owner_id)
    record_audit_entry(operator_id, "card.unfreeze", card.id)
    return card


def _lock_card_for_operator(operator_id: UUID, card_id: UUID) -> Card:
    card = lock_card_and_owner(card_id)
    if card.status is CardStatus.GIFTED_PENDING:
        raise NotFoundError(Card.__name__)
    require_other_user(operator_id, card.owner_id)
    require_open_card(card)
    return card
