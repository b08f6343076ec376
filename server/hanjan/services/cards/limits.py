"""How much prepaid money a member can add."""

from uuid import UUID

from sqlalchemy import func, select, union_all

from hanjan.errors.cards import BalanceLimitExceededError, TopupLimitExceededError
from hanjan.extensions import db
from hanjan.models.cards import Card
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.models.gifts import Gift, GiftStatus
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus

AMOUNT_STEP = 1_000
MIN_TOPUP_AMOUNT = 1_000
MIN_NEW_CARD_AMOUNT = 10_000
MAX_TOPUP_AMOUNT = 100_000
MAX_TOTAL_BALANCE = 500_000


def get_remaining_allowance(user_id: UUID) -> int:
    """Money in flight, in unclaimed gifts and in pending cash-outs counts, since it can come back."""
    held_amounts = union_all(
        select(Card.balance.label("amount")).where(Card.owner_id == user_id),
        select(Payment.amount).where(
            Payment.user_id == user_id,
            Payment.status == PaymentStatus.PENDING,
            Payment.purpose != PaymentPurpose.ORDER,
        ),
        select(Gift.amount).where(Gift.sender_id == user_id, Gift.status == GiftStatus.SENT),
        select(CashOut.amount).where(CashOut.user_id == user_id, CashOut.status == CashOutStatus.PENDING),
    ).subquery()
    held_total: int = db.session.scalar(select(func.sum(held_amounts.c.amount))) or 0
    return max(0, MAX_TOTAL_BALANCE - held_total)


def require_allowance(user_id: UUID, amount: int) -> None:
    """Check the account limit. The caller holds the member's row lock."""
    remaining_allowance = get_remaining_allowance(user_id)
    if amount > remaining_allowance:
        raise BalanceLimitExceededError(amount=amount, remaining_allowance=remaining_allowance)


def require_topup_within_limits(amount: int, remaining_allowance: int) -> None:
    """Check both limits of a top-up, card purchase or gift."""
    if amount > MAX_TOPUP_AMOUNT:
        raise TopupLimitExceededError(
            amount=amount, max_amount=MAX_TOPUP_AMOUNT, remaining_allowance=remaining_allowance
        )
    if amount > remaining_allowance:
        raise BalanceLimitExceededError(amount=amount, remaining_allowance=remaining_allowance)
