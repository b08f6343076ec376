"""The one definition of the report figures: what each sale, refund and ledger row adds to them."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    FromClause,
    Select,
    SQLColumnExpression,
    Subquery,
    case,
    cast,
    func,
    literal_column,
    select,
    union_all,
)

from hanjan.models.cards import CardTransaction, TransactionType
from hanjan.models.orders import Order
from hanjan.models.reports import FIGURE_NAMES
from hanjan.models.store_payments import StorePayment

NET_TOPUP_TYPES = (TransactionType.TOPUP, TransactionType.AUTO_TOPUP, TransactionType.TOPUP_CANCEL)
ZERO = literal_column("0", BigInteger)
ONE = literal_column("1", BigInteger)

SaleModel = type[Order] | type[StorePayment]
FigureColumns = dict[str, SQLColumnExpression[int]]


def select_activity(start_time: datetime, end_time: datetime) -> Subquery:
    """Select `occurred_at`, `store_id` and the figures of each event from `start_time` up to `end_time`."""
    sources: list[tuple[Any, Any, FigureColumns]] = [
        (CardTransaction.created_at, CardTransaction.store_id, _get_ledger_figures())
    ]
    for model in (Order, StorePayment):
        sources.append((model.created_at, model.store_id, _get_sale_figures(model)))
        sources.append((model.refunded_at, model.store_id, _get_refund_figures(model)))
    queries: list[Select[Any]] = [
        select(
            occurred_at.label("occurred_at"),
            store_id.label("store_id"),
            *(cast(figures.get(name, ZERO), BigInteger).label(name) for name in FIGURE_NAMES),
        ).where(occurred_at >= start_time, occurred_at < end_time)
        for occurred_at, store_id, figures in sources
    ]
    return union_all(*queries).subquery()


def sum_column(column: SQLColumnExpression[int]) -> ColumnElement[int]:
    """PostgreSQL sums a bigint as a decimal, and no rows as NULL."""
    return cast(func.coalesce(func.sum(column), ZERO), BigInteger)


def sum_figure_columns(rows: FromClause) -> Sequence[ColumnElement[int]]:
    return [sum_column(rows.c[name]) for name in FIGURE_NAMES]


def _get_sale_figures(model: SaleModel) -> FigureColumns:
    is_order = model is Order
    return {
        "order_count" if is_order else "store_payment_count": ONE,
        "payment_method_amount" if is_order else "till_amount": model.external_amount,
        "card_amount": model.card_amount,
        "discount_amount": model.discount,
        "coupon_count": case((model.coupon_id.is_(None), ZERO), else_=ONE),
    }


def _get_refund_figures(model: SaleModel) -> FigureColumns:
    reversed_figures: FigureColumns = {name: -column for name, column in _get_sale_figures(model).items()}
    return reversed_figures | {"refund_count": ONE, "refund_amount": model.subtotal - model.discount}


def _get_ledger_figures() -> FigureColumns:
    is_topup = CardTransaction.type.in_(NET_TOPUP_TYPES)
    return {
        "topup_count": case((is_topup, case((CardTransaction.amount > 0, ONE), else_=-ONE)), else_=ZERO),
        "topup_amount": case((is_topup, CardTransaction.amount), else_=ZERO),
        "balance_change": CardTransaction.amount,
    }
