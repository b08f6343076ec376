"""Sending a gift, paid with a payment method or with the whole of an unused card."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, union_all

from hanjan.clock import get_current_date, get_current_time, get_start_of_day
from hanjan.errors.gifts import DailyGiftLimitExceededError, GiftToSelfError
from hanjan.extensions import db
from hanjan.models.cards import Card, CardDesign, TransactionType
from hanjan.models.gifts import Gift
from hanjan.models.notifications import NotificationKind
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus
from hanjan.services.cards.checks import require_giftable_card
from hanjan.services.cards.ledger import move_whole_balance, record_card_transaction
from hanjan.services.cards.limits import get_remaining_allowance, require_topup_within_limits
from hanjan.services.cards.management import close_card
from hanjan.services.cards.ownership import create_mobile_card, lock_owned_card
from hanjan.services.gifts.claim_codes import generate_claim_code
from hanjan.services.gifts.resolution import publish_gift_change
from hanjan.services.locks import lock_active_user
from hanjan.services.notifications.sending import notify_user
from hanjan.services.payments.charges import charge_payment_method

GIFT_LIFETIME = timedelta(days=30)
MAX_DAILY_GIFT_TOTAL = 500_000
MAX_MESSAGE_LENGTH = 100


@dataclass(frozen=True, kw_only=True)
class GiftRequest:
    recipient_phone: str
    message: str = ""


@dataclass(frozen=True, kw_only=True)
class CardGiftRequest(GiftRequest):
    card_id: UUID


@dataclass(frozen=True, kw_only=True)
class GiftPurchaseRequest(GiftRequest):
    design: CardDesign
    amount: int
    payment_method_id: str


def send_gift(sender_id: UUID, request: CardGiftRequest | GiftPurchaseRequest) -> Gift:
    if lock_active_user(sender_id).phone == request.recipient_phone:
        raise GiftToSelfError
    if isinstance(request, CardGiftRequest):
        return _gift_card(sender_id, request)
    return _buy_gift(sender_id, request)


def get_remaining_daily_allowance(sender_id: UUID) -> int:
    """Cancelled gifts count too: their money stays on a card, so the payment method was still charged."""
    amounts = union_all(
        select(Gift.amount).where(
            Gift.sender_id == sender_id, Gift.created_at >= get_start_of_day(get_current_date())
        ),
        select(Payment.amount).where(
            Payment.user_id == sender_id,
            Payment.status == PaymentStatus.PENDING,
            Payment.purpose == PaymentPurpose.GIFT,
        ),
    ).subquery()
    daily_total: int = db.session.scalar(select(func.sum(amounts.c.amount))) or 0
    return max(0, MAX_DAILY_GIFT_TOTAL - daily_total)


def _gift_card(sender_id: UUID, request: CardGiftRequest) -> Gift:
    card = lock_owned_card(sender_id, request.card_id)
    require_giftable_card(card)
    _require_daily_allowance(sender_id, card.balance)
    return _create_gift(sender_id, request, card)


def _buy_gift(sender_id: UUID, request: GiftPurchaseRequest) -> Gift:
    require_topup_within_limits(request.amount, get_remaining_allowance(sender_id))
    _require_daily_allowance(sender_id, request.amount)
    with charge_payment_method(
        sender_id, request.payment_method_id, request.amount, PaymentPurpose.GIFT
    ) as payment:
        # The charge lands on a card of its own, so that the recipient's history does not show it.
        funding_card = create_mobile_card(request.design)
        record_card_transaction(funding_card, TransactionType.TOPUP, request.amount, payment_id=payment.id)
        return _create_gift(sender_id, request, funding_card)


def _require_daily_allowance(sender_id: UUID, amount: int) -> None:
    remaining_allowance = get_remaining_daily_allowance(sender_id)
    if amount > remaining_allowance:
        raise DailyGiftLimitExceededError(amount=amount, remaining_allowance=remaining_allowance)


def _create_gift(sender_id: UUID, request: GiftRequest, source_card: Card) -> Gift:
    """Move the balance of `source_card` to a new card with no owner, and close `source_card`."""
    gift_card = create_mobile_card(source_card.design)
    gift = Gift(
        sender_id=sender_id,
        card_id=gift_card.id,
        design=gift_card.design,
        amount=source_card.balance,
        recipient_phone=request.recipient_phone,
        message=request.message,
        claim_code=generate_claim_code(),
        expires_at=get_current_time() + GIFT_LIFETIME,
    )
    db.session.add(gift)
    move_whole_balance(source_card, gift_card, gift_id=gift.id)
    close_card(source_card)
    if addressee_id := publish_gift_change(gift):
        notify_user(addressee_id, NotificationKind.GIFT_RECEIVED, target_id=gift.id, amount=gift.amount)
    return gift
