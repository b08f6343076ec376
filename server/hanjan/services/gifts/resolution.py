"""The end of a gift: claim, cancellation or expiry. The gift's row lock lets exactly one of them happen."""

from uuid import UUID

from sqlalchemy import select

from hanjan.clock import get_current_time
from hanjan.errors.common import NotFoundError
from hanjan.errors.gifts import (
    GiftAlreadyClaimedError,
    GiftCancelledError,
    GiftExpiredError,
    GiftRecipientMismatchError,
)
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card, CardStatus
from hanjan.models.gifts import Gift, GiftStatus
from hanjan.models.notifications import NotificationKind
from hanjan.services.cards.ledger import move_whole_balance
from hanjan.services.cards.limits import require_allowance
from hanjan.services.cards.ownership import activate_card, deactivate_card, find_main_card
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.gifts.queries import GiftViewer, get_gift_by_code, get_gift_viewer
from hanjan.services.jobs import process_each
from hanjan.services.locks import lock_active_user, lock_row, lock_user, lock_users
from hanjan.services.notifications.sending import notify_user
from hanjan.services.queries import get_row


def claim_gift(user_id: UUID, claim_code: str) -> Gift:
    gift = get_gift_by_code(claim_code)
    lock_users(user_id, gift.sender_id)
    user = lock_active_user(user_id)
    gift = lock_row(Gift, gift.id)
    if get_gift_viewer(gift, user) is not GiftViewer.RECIPIENT:
        raise GiftRecipientMismatchError
    _require_waiting_gift(gift)
    require_allowance(user_id, gift.amount)

    activate_card(lock_row(Card, gift.card_id), user_id)
    gift.recipient_id = user_id
    _resolve_gift(gift, GiftStatus.CLAIMED)
    notify_user(gift.sender_id, NotificationKind.GIFT_CLAIMED, target_id=gift.id, amount=gift.amount)
    return gift


def cancel_gift(user_id: UUID, claim_code: str) -> Gift:
    gift = get_gift_by_code(claim_code)
    if gift.sender_id != user_id:
        raise NotFoundError(Gift.__name__)
    lock_user(user_id)
    gift = lock_row(Gift, gift.id)
    _require_waiting_gift(gift)
    _refund_gift(gift)
    return gift


def refund_expired_gifts() -> None:
    is_overdue = (Gift.status == GiftStatus.SENT) & (Gift.expires_at <= get_current_time())
    process_each(select(Gift.id).where(is_overdue), refund_expired_gift)


def refund_expired_gift(gift_id: UUID) -> None:
    lock_user(get_row(Gift, gift_id).sender_id)
    gift = lock_row(Gift, gift_id)
    if gift.current_status is GiftStatus.EXPIRED:
        _refund_gift(gift)
        notify_user(gift.sender_id, NotificationKind.GIFT_REFUNDED, target_id=gift.id, amount=gift.amount)


def publish_gift_change(gift: Gift) -> UUID | None:
    """Tell both sides. Return the id of the member who has the recipient's number, if there is one."""
    publish_to_user(gift.sender_id, Topic.GIFT, gift.id, status=gift.status)
    if gift.recipient_phone is None:
        return None
    addressee_id = db.session.scalar(select(User.id).where(User.phone == gift.recipient_phone))
    if addressee_id is not None:
        publish_to_user(addressee_id, Topic.GIFT, gift.id, status=gift.status)
    return addressee_id


def _require_waiting_gift(gift: Gift) -> None:
    if gift.status is GiftStatus.CLAIMED:
        raise GiftAlreadyClaimedError
    if gift.is_cancelled:
        raise GiftCancelledError
    if gift.current_status is not GiftStatus.SENT:
        raise GiftExpiredError


def _refund_gift(gift: Gift) -> None:
    """Credit the sender's main card, or give the gift card to a sender who has no active card."""
    main_card = find_main_card(gift.sender_id)
    card_ids = [gift.card_id] if main_card is None else sorted([gift.card_id, main_card.id])
    cards = {card_id: lock_row(Card, card_id) for card_id in card_ids}
    gift_card = cards[gift.card_id]
    if main_card is None:
        activate_card(gift_card, gift.sender_id)
    else:
        move_whole_balance(gift_card, main_card, gift_id=gift.id)
        deactivate_card(gift_card, CardStatus.CLOSED)
    _resolve_gift(gift, GiftStatus.REFUNDED)


def _resolve_gift(gift: Gift, status: GiftStatus) -> None:
    gift.status = status
    gift.resolved_at = get_current_time()
    publish_gift_change(gift)
