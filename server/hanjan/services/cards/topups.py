"""Loading cards, and cancelling a top-up."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Unpack
from uuid import UUID

from sqlalchemy import exists, select

from hanjan.clock import get_current_time
from hanjan.errors.cards import (
    TopupAlreadyCancelledError,
    TopupAlreadyUsedError,
    TopupCancellationExpiredError,
    TopupNotCancellableError,
)
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card, CardDesign, CardTransaction, TransactionType
from hanjan.models.payments import Payment, PaymentPurpose
from hanjan.services.cards.ledger import TransactionReferences, get_card_transaction, record_card_transaction
from hanjan.services.cards.limits import get_remaining_allowance, require_topup_within_limits
from hanjan.services.cards.ownership import (
    activate_card,
    create_mobile_card,
    get_owned_card,
    lock_owned_card,
    require_usable_card,
)
from hanjan.services.locks import lock_active_user
from hanjan.services.payments.cancellations import refund_payment
from hanjan.services.payments.charges import charge_payment_method
from hanjan.services.queries import get_row

TOPUP_TYPES = (TransactionType.TOPUP, TransactionType.AUTO_TOPUP)
MEMBER_CANCELLATION_PERIOD = timedelta(days=7)


@dataclass(frozen=True, kw_only=True)
class TopupRequest:
    amount: int
    payment_method_id: str


@dataclass(frozen=True, kw_only=True)
class CardPurchaseRequest(TopupRequest):
    design: CardDesign


def top_up_card(user_id: UUID, card_id: UUID, request: TopupRequest) -> Card:
    lock_active_user(user_id)
    require_usable_card(lock_owned_card(user_id, card_id))
    require_topup_within_limits(request.amount, get_remaining_allowance(user_id))
    with charge_payment_method(
        user_id, request.payment_method_id, request.amount, PaymentPurpose.TOPUP
    ) as payment:
        card = lock_owned_card(user_id, card_id)
        require_usable_card(card)
        credit_topup(card, request.amount, payment_id=payment.id)
    return card


def buy_mobile_card(user_id: UUID, request: CardPurchaseRequest) -> Card:
    lock_active_user(user_id)
    require_topup_within_limits(request.amount, get_remaining_allowance(user_id))
    with charge_payment_method(
        user_id, request.payment_method_id, request.amount, PaymentPurpose.CARD_PURCHASE
    ) as payment:
        card = create_mobile_card(request.design)
        activate_card(card, user_id)
        credit_topup(card, request.amount, payment_id=payment.id)
    return card


def credit_topup(
    card: Card,
    amount: int,
    transaction_type: TransactionType = TransactionType.TOPUP,
    **references: Unpack[TransactionReferences],
) -> CardTransaction:
    """The caller has checked the limits, and holds the locks of the card and of its owner, if any."""
    _add_to_topup_total(card, amount)
    return record_card_transaction(card, transaction_type, amount, **references)


def cancel_member_topup(user_id: UUID, card_id: UUID, transaction_id: UUID) -> Card:
    """Debit a top-up that the member paid, and return it to its payment method."""
    lock_active_user(user_id)
    topup = get_card_transaction(get_owned_card(user_id, card_id), transaction_id)
    refund_payment(get_refundable_payment(user_id, topup).id)
    card = lock_owned_card(user_id, card_id)
    reverse_topup(card, topup)
    return card


def get_refundable_payment(user_id: UUID, topup: CardTransaction) -> Payment:
    """A received gift starts with its sender's payment, which the recipient cannot cancel."""
    if topup.type not in TOPUP_TYPES or topup.payment_id is None:
        raise TopupNotCancellableError
    payment = get_row(Payment, topup.payment_id)
    if payment.user_id != user_id:
        raise TopupNotCancellableError
    if get_current_time() > topup.created_at + MEMBER_CANCELLATION_PERIOD:
        raise TopupCancellationExpiredError
    return payment


def reverse_topup(card: Card, topup: CardTransaction, *, staff_id: UUID | None = None) -> CardTransaction:
    """The caller has checked who may cancel and until when, and holds the same locks as `credit_topup`."""
    require_reversible_topup(card, topup)
    _add_to_topup_total(card, -topup.amount)
    return record_card_transaction(
        card,
        TransactionType.TOPUP_CANCEL,
        -topup.amount,
        source_transaction_id=topup.id,
        payment_id=topup.payment_id,
        store_id=topup.store_id,
        staff_id=staff_id,
    )


def require_reversible_topup(card: Card, topup: CardTransaction) -> None:
    if db.session.scalar(select(exists().where(CardTransaction.source_transaction_id == topup.id))):
        raise TopupAlreadyCancelledError
    if card.last_debit_sequence_number > topup.sequence_number:
        raise TopupAlreadyUsedError


def _add_to_topup_total(card: Card, amount: int) -> None:
    if card.owner_id is not None:
        owner = get_row(User, card.owner_id)
        # A top-up made before registration was never added, but can still be cancelled.
        owner.topup_total = max(0, owner.topup_total + amount)
