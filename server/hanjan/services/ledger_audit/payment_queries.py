from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from hanjan.models.cards import Card, CardTransaction, TransactionType
from hanjan.models.cash_outs import CashOut, CashOutStatus
from hanjan.models.orders import Order
from hanjan.models.payments import Payment, PaymentPurpose, PaymentStatus
from hanjan.models.sales import Sale
from hanjan.models.store_payments import StorePayment

CREDIT_TYPES = (TransactionType.TOPUP, TransactionType.AUTO_TOPUP)


def select_payments_not_applied_once() -> Select[UUID]:
    uses = union_all(
        select(Order.payment_id, Order.external_amount.label("amount")),
        select(CardTransaction.payment_id, CardTransaction.amount).where(
            CardTransaction.type.in_(CREDIT_TYPES)
        ),
    ).subquery()
    was_applied = Payment.applied_at.is_not(None) | (Payment.status == PaymentStatus.APPLIED)
    return (
        select(Payment.id)
        .outerjoin(uses, uses.c.payment_id == Payment.id)
        .group_by(Payment.id)
        .having(
            (func.count(uses.c.payment_id) != case((was_applied, 1), else_=0))
            | (func.sum(uses.c.amount) != Payment.amount)
        )
    )


def select_payments_with_wrong_refund() -> Select[UUID]:
    refunds = union_all(
        select(Order.payment_id).where(Order.refunded_at.is_not(None)),
        select(CardTransaction.payment_id).where(CardTransaction.type == TransactionType.TOPUP_CANCEL),
    ).subquery()
    is_returned = Payment.applied_at.is_not(None) & (Payment.status != PaymentStatus.APPLIED)
    return (
        select(Payment.id)
        .outerjoin(refunds, refunds.c.payment_id == Payment.id)
        .group_by(Payment.id)
        .having(func.count(refunds.c.payment_id) != case((is_returned, 1), else_=0))
    )


def select_sales_with_wrong_card_share() -> Select[UUID]:
    rows = union_all(
        _select_wrong_card_shares(Order, CardTransaction.order_id),
        _select_wrong_card_shares(StorePayment, CardTransaction.store_payment_id),
    ).subquery()
    return select(rows.c.id)


def select_total_difference() -> Select[int]:
    """Compare the balances with records other than the ledger, wherever such a record exists."""
    charged = _select_sum(
        Payment.amount, Payment.status == PaymentStatus.APPLIED, Payment.purpose != PaymentPurpose.ORDER
    )
    taken_in_stores = _select_sum(
        CardTransaction.amount,
        CardTransaction.payment_id.is_(None),
        CardTransaction.type.in_([TransactionType.TOPUP, TransactionType.TOPUP_CANCEL]),
    )
    ordered = _select_sum(Order.card_amount, Order.refunded_at.is_(None))
    paid_in_stores = _select_sum(StorePayment.card_amount, StorePayment.refunded_at.is_(None))
    cashed_out = _select_sum(CashOut.amount, CashOut.status != CashOutStatus.REJECTED)
    expected_total = charged + taken_in_stores - ordered - paid_in_stores - cashed_out
    totals = (
        select((_select_sum(Card.balance) - expected_total).label("difference"))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    return select(totals.c.difference).where(totals.c.difference != 0)


def _select_wrong_card_shares(model: type[Sale], sale_id: InstrumentedAttribute[Any]) -> Select[UUID]:
    def sum_amounts(transaction_type: TransactionType) -> ColumnElement[int]:
        return func.sum(case((CardTransaction.type == transaction_type, CardTransaction.amount), else_=0))

    expected_refund = case((model.refunded_at.is_(None), 0), else_=model.card_amount)
    return (
        select(model.id)
        .outerjoin(CardTransaction, sale_id == model.id)
        .group_by(model.id)
        .having(
            (sum_amounts(TransactionType.PAY) != -model.card_amount)
            | (sum_amounts(TransactionType.REFUND) != expected_refund)
        )
    )


def _select_sum(column: InstrumentedAttribute[int], *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return select(func.coalesce(func.sum(column), 0)).where(*conditions).scalar_subquery()
