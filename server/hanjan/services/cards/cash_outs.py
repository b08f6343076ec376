"""Paying a card's remaining balance out to a bank account."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from hanjan.clock import get_current_time
from hanjan.config import get_config
from hanjan.errors.cards import CashOutAlreadyResolvedError, CashOutNotEligibleError
from hanjan.extensions import db
from hanjan.models.cards import Card, CardTransaction, TransactionType
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.models.notifications import NotificationKind
from hanjan.services.audit_log.recording import record_audit_entry, require_other_user
from hanjan.services.cards.checks import require_balance, require_no_open_order
from hanjan.services.cards.ledger import record_card_transaction
from hanjan.services.cards.management import lock_member_card
from hanjan.services.cards.ownership import lock_open_cards, lock_refund_card, require_open_card
from hanjan.services.cards.topups import TOPUP_TYPES
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_row, lock_user
from hanjan.services.notifications.sending import notify_user
from hanjan.services.queries import get_row

SMALL_BASE_BALANCE = 10_000


@dataclass(frozen=True, kw_only=True)
class BankAccount:
    bank_name: str
    account_number: str
    account_holder: str


@dataclass(frozen=True, kw_only=True)
class CashOutProgress:
    # The balance after the latest credit other than a refund.
    base_balance: int
    # The card can be cashed out at this balance or less.
    max_balance: int
    remaining_spend: int


def get_cash_out_progress(card: Card) -> CashOutProgress:
    config = get_config()
    base_balance = card.balance + _sum_spending_since_latest_credit(card)
    percent = config.cash_out_percent if base_balance > SMALL_BASE_BALANCE else config.small_cash_out_percent
    max_balance = base_balance * percent // 100
    return CashOutProgress(
        base_balance=base_balance, max_balance=max_balance, remaining_spend=max(0, card.balance - max_balance)
    )


def require_cash_out_eligibility(card: Card, progress: CashOutProgress) -> None:
    require_open_card(card)
    require_balance(card)
    if progress.remaining_spend:
        raise CashOutNotEligibleError(balance=card.balance, max_balance=progress.max_balance)
    require_no_open_order(card)


def request_cash_out(user_id: UUID, card_id: UUID, bank_account: BankAccount) -> CashOut:
    card = lock_member_card(user_id, card_id)
    require_cash_out_eligibility(card, get_cash_out_progress(card))
    return _debit_cards([card], user_id=user_id, card_id=card.id, bank_account=bank_account)


def request_account_cash_out(user_id: UUID, bank_account: BankAccount) -> CashOut:
    """Empty all cards of an account being deleted. The caller locked the member and found a balance."""
    cards = [card for card in lock_open_cards(user_id) if card.balance]
    return _debit_cards(cards, user_id=user_id, card_id=None, bank_account=bank_account)


def mark_cash_out_paid(operator_id: UUID, cash_out_id: UUID) -> CashOut:
    cash_out = _resolve_cash_out(operator_id, cash_out_id, CashOutStatus.PAID)
    record_audit_entry(operator_id, "cash_out.pay", cash_out.id, amount=cash_out.amount)
    _notify_member(cash_out, NotificationKind.CASH_OUT_PAID)
    return cash_out


def reject_cash_out(operator_id: UUID, cash_out_id: UUID, reason: str) -> CashOut:
    cash_out = _resolve_cash_out(operator_id, cash_out_id, CashOutStatus.REJECTED)
    cash_out.rejection_reason = reason
    debits = (
        select(CardTransaction)
        .join(Card)
        .where(Card.owner_id == cash_out.user_id, CardTransaction.cash_out_id == cash_out.id)
    )
    for debit in db.session.scalars(debits.order_by(Card.id)).all():
        record_card_transaction(
            lock_refund_card(debit.card_id),
            TransactionType.REFUND,
            -debit.amount,
            cash_out_id=cash_out.id,
            source_transaction_id=debit.id,
        )
    record_audit_entry(operator_id, "cash_out.reject", cash_out.id, amount=cash_out.amount)
    _notify_member(cash_out, NotificationKind.CASH_OUT_REJECTED)
    return cash_out


def _sum_spending_since_latest_credit(card: Card) -> int:
    """Cancelled top-ups are left out on both sides, or topping up and cancelling would pass as spending."""
    credit, cancellation = aliased(CardTransaction), aliased(CardTransaction)
    latest_credit_sequence_number = (
        select(credit.sequence_number)
        .where(credit.card_id == card.id, credit.amount > 0, credit.type != TransactionType.REFUND)
        .where(~exists().where(cancellation.source_transaction_id == credit.id))
        .order_by(credit.sequence_number.desc())
        .limit(1)
        .scalar_subquery()
    )
    # A card that was created to take a refund has no other credit.
    first_refund_sequence_number = (
        select(func.min(credit.sequence_number))
        .where(credit.card_id == card.id, credit.type == TransactionType.REFUND)
        .scalar_subquery()
    )
    base_sequence_number = func.coalesce(latest_credit_sequence_number, first_refund_sequence_number)
    net_amount = select(func.sum(CardTransaction.amount)).where(
        CardTransaction.card_id == card.id,
        CardTransaction.sequence_number > base_sequence_number,
        CardTransaction.type.not_in((*TOPUP_TYPES, TransactionType.TOPUP_CANCEL)),
    )
    return -(db.session.scalar(net_amount) or 0)


def _debit_cards(
    cards: list[Card], *, user_id: UUID, card_id: UUID | None, bank_account: BankAccount
) -> CashOut:
    amount = sum(card.balance for card in cards)
    cash_out = CashOut(user_id=user_id, card_id=card_id, amount=amount, **asdict(bank_account))
    db.session.add(cash_out)
    for card in cards:
        record_card_transaction(card, TransactionType.CASH_OUT, -card.balance, cash_out_id=cash_out.id)
    return cash_out


def _resolve_cash_out(operator_id: UUID, cash_out_id: UUID, status: CashOutStatus) -> CashOut:
    user_id = get_row(CashOut, cash_out_id).user_id
    require_other_user(operator_id, user_id)
    lock_user(user_id)
    cash_out = lock_row(CashOut, cash_out_id)
    if cash_out.status is not CashOutStatus.PENDING:
        raise CashOutAlreadyResolvedError
    cash_out.status = status
    cash_out.resolved_at = get_current_time()
    cash_out.bank_name = cash_out.account_number = cash_out.account_holder = None
    return cash_out


def _notify_member(cash_out: CashOut, kind: NotificationKind) -> None:
    notify_user(cash_out.user_id, kind, target_id=cash_out.card_id, amount=cash_out.amount)
    publish_to_user(cash_out.user_id, Topic.CARD, cash_out.card_id)
