"""What stands between a member and the deletion of the account."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import exists, func, select

from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.cards import Card
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.models.payments import Payment, PaymentStatus
from hanjan.services.accounts.roles import is_last_operator
from hanjan.services.gifts.queries import has_unclaimed_sent_gifts
from hanjan.services.orders.open_orders import has_open_order
from hanjan.services.rewards.coupons import count_active_coupons

# An operator who repays a refused cancellation has to reach the member.
UNRESOLVED_PAYMENT_STATUSES = (
    PaymentStatus.PENDING,
    PaymentStatus.CANCELLING,
    PaymentStatus.CANCELLATION_REFUSED,
)


class DeletionBlocker(StrEnum):
    OPEN_ORDER = "open_order"
    PENDING_PAYMENT = "pending_payment"
    UNCLAIMED_GIFT = "unclaimed_gift"
    PENDING_CASH_OUT = "pending_cash_out"
    LAST_OPERATOR = "last_operator"


@dataclass(frozen=True, kw_only=True)
class DeletionPreview:
    blockers: list[DeletionBlocker]
    # Paid out to a bank account.
    balance: int
    # Revoked with the account.
    coupon_count: int


def get_deletion_preview(user: User) -> DeletionPreview:
    is_blocking = {
        DeletionBlocker.OPEN_ORDER: has_open_order(user.id),
        DeletionBlocker.PENDING_PAYMENT: _has_unresolved_payment(user.id),
        DeletionBlocker.UNCLAIMED_GIFT: has_unclaimed_sent_gifts(user.id),
        DeletionBlocker.PENDING_CASH_OUT: _has_pending_cash_out(user.id),
        DeletionBlocker.LAST_OPERATOR: is_last_operator(user),
    }
    return DeletionPreview(
        blockers=[blocker for blocker in DeletionBlocker if is_blocking[blocker]],
        balance=db.session.scalar(select(func.sum(Card.balance)).where(Card.owner_id == user.id)) or 0,
        coupon_count=count_active_coupons(user.id),
    )


def _has_unresolved_payment(user_id: UUID) -> bool:
    query = exists().where(Payment.user_id == user_id, Payment.status.in_(UNRESOLVED_PAYMENT_STATUSES))
    return db.session.scalars(select(query)).one()


def _has_pending_cash_out(user_id: UUID) -> bool:
    query = exists().where(CashOut.user_id == user_id, CashOut.status == CashOutStatus.PENDING)
    return db.session.scalars(select(query)).one()
