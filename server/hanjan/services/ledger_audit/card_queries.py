from uuid import UUID

from sqlalchemy import Select, case, func, select, union_all
from sqlalchemy.orm import aliased

from hanjan.models.cards import Card, CardTransaction, TransactionType
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.models.gifts import Gift, GiftStatus

MOVE_DEBIT_TYPES = (TransactionType.TRANSFER_OUT, TransactionType.GIFT_OUT)
SOURCED_TYPES = (TransactionType.TRANSFER_IN, TransactionType.GIFT_IN, TransactionType.TOPUP_CANCEL)


def select_cards_with_wrong_balance() -> Select[UUID]:
    return (
        select(Card.id)
        .outerjoin(CardTransaction, CardTransaction.card_id == Card.id)
        .group_by(Card.id)
        .having((Card.balance != func.coalesce(func.sum(CardTransaction.amount), 0)) | (Card.balance < 0))
    )


def select_transactions_out_of_sequence() -> Select[UUID]:
    previous_balance = func.lag(CardTransaction.balance_after, 1, 0).over(
        partition_by=CardTransaction.card_id, order_by=CardTransaction.sequence_number
    )
    difference = CardTransaction.balance_after - CardTransaction.amount - previous_balance
    rows = select(CardTransaction.id, difference.label("difference")).subquery()
    return select(rows.c.id).where(rows.c.difference != 0)


def select_unmatched_transactions() -> Select[UUID]:
    opposite = aliased(CardTransaction)
    has_opposite_amount = opposite.amount == -CardTransaction.amount
    has_source = select(opposite.id).where(
        opposite.id == CardTransaction.source_transaction_id, has_opposite_amount
    )
    has_target = select(opposite.id).where(
        opposite.source_transaction_id == CardTransaction.id, has_opposite_amount
    )
    needs_source = CardTransaction.type.in_(SOURCED_TYPES) | CardTransaction.source_transaction_id.is_not(
        None
    )
    rows = union_all(
        select(CardTransaction.id).where(needs_source, ~has_source.exists()),
        select(CardTransaction.id).where(CardTransaction.type.in_(MOVE_DEBIT_TYPES), ~has_target.exists()),
    ).subquery()
    return select(rows.c.id)


def select_gifts_with_wrong_balance() -> Select[UUID]:
    return (
        select(Gift.id)
        .join(Card, Card.id == Gift.card_id)
        .where(Gift.status == GiftStatus.SENT, Card.balance != Gift.amount)
    )


def select_cash_outs_with_wrong_debit() -> Select[UUID]:
    expected_amount = case((CashOut.status == CashOutStatus.REJECTED, 0), else_=-CashOut.amount)
    return (
        select(CashOut.id)
        .outerjoin(CardTransaction, CardTransaction.cash_out_id == CashOut.id)
        .group_by(CashOut.id)
        .having(func.coalesce(func.sum(CardTransaction.amount), 0) != expected_amount)
    )
