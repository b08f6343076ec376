"""Receipts: one view of a store's payments and top-ups, for its staff and for the member."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from hanjan.clock import get_current_date, get_seoul_date
from hanjan.errors.common import NotFoundError
from hanjan.extensions import db
from hanjan.models.cards import Card, CardKind, CardTransaction, TransactionType
from hanjan.models.store_payments import StorePayment
from hanjan.models.stores import Store
from hanjan.services.queries import Page, PageRequest, create_page


class ReceiptKind(StrEnum):
    PAYMENT = "payment"
    TOPUP = "topup"
    CARD_SALE = "card_sale"


@dataclass(frozen=True, kw_only=True)
class Receipt:
    # The id of the store payment, or of the top-up's ledger row.
    id: UUID
    kind: ReceiptKind
    created_at: datetime
    store: Store
    card: Card | None
    amount: int
    balance_after: int | None
    sale: StorePayment | None = None
    reversed_at: datetime | None
    is_reversible: bool


def is_store_topup(transaction: CardTransaction) -> bool:
    return transaction.type is TransactionType.TOPUP and transaction.staff_id is not None


def is_made_today(topup: CardTransaction) -> bool:
    return get_seoul_date(topup.created_at) == get_current_date()


def create_payment_receipt(payment: StorePayment, card: Card | None, store: Store) -> Receipt:
    return Receipt(
        id=payment.id,
        kind=ReceiptKind.PAYMENT,
        created_at=payment.created_at,
        store=store,
        card=card,
        amount=payment.total,
        balance_after=payment.balance_after,
        sale=payment,
        reversed_at=payment.refunded_at,
        is_reversible=payment.is_refundable,
    )


def create_topup_receipt(
    topup: CardTransaction, card: Card, store: Store, cancellation: CardTransaction | None
) -> Receipt:
    # A cancelled sale clears `sold_at`, and the card can then be sold again.
    is_card_sale = card.kind is CardKind.PHYSICAL and (
        topup.sequence_number == 1 or topup.created_at == card.sold_at
    )
    is_unused = card.last_debit_sequence_number < topup.sequence_number
    return Receipt(
        id=topup.id,
        kind=ReceiptKind.CARD_SALE if is_card_sale else ReceiptKind.TOPUP,
        created_at=topup.created_at,
        store=store,
        card=card,
        amount=topup.amount,
        balance_after=topup.balance_after,
        reversed_at=cancellation.created_at if cancellation else None,
        is_reversible=cancellation is None and is_unused and is_made_today(topup),
    )


def get_member_receipt(user_id: UUID, receipt_id: UUID) -> Receipt:
    is_own_card = Card.owner_id == user_id
    receipts = _list_payment_receipts(
        StorePayment.id == receipt_id, (StorePayment.user_id == user_id) | is_own_card, limit=1
    ) or _list_topup_receipts(CardTransaction.id == receipt_id, is_own_card, limit=1)
    if not receipts:
        raise NotFoundError(Receipt.__name__)
    return receipts[0]


def fetch_store_receipts(store_id: UUID, page: PageRequest) -> Page[Receipt]:
    """Merge a page of each table. Ids sort by creation time, so one cursor serves both."""
    payment_conditions = [StorePayment.store_id == store_id]
    topup_conditions = [CardTransaction.store_id == store_id]
    if page.cursor is not None:
        payment_conditions.append(StorePayment.id < page.cursor)
        topup_conditions.append(CardTransaction.id < page.cursor)
    receipts = [
        *_list_payment_receipts(*payment_conditions, limit=page.limit + 1),
        *_list_topup_receipts(*topup_conditions, limit=page.limit + 1),
    ]
    return create_page(sorted(receipts, key=lambda receipt: receipt.id, reverse=True), page)


def _list_payment_receipts(*conditions: ColumnElement[bool], limit: int) -> Sequence[Receipt]:
    query = (
        select(StorePayment, Card, Store)
        .join(Store, Store.id == StorePayment.store_id)
        .outerjoin(Card, Card.id == StorePayment.card_id)
        .where(*conditions)
        .order_by(StorePayment.id.desc())
        .limit(limit)
    )
    return [create_payment_receipt(*row) for row in db.session.execute(query)]


def _list_topup_receipts(*conditions: ColumnElement[bool], limit: int) -> Sequence[Receipt]:
    cancellation = aliased(CardTransaction)
    query = (
        select(CardTransaction, Card, Store, cancellation)
        .join(Card, Card.id == CardTransaction.card_id)
        .join(Store, Store.id == CardTransaction.store_id)
        .outerjoin(cancellation, cancellation.source_transaction_id == CardTransaction.id)
        .where(CardTransaction.type == TransactionType.TOPUP, CardTransaction.staff_id.is_not(None))
        .where(*conditions)
        .order_by(CardTransaction.id.desc())
        .limit(limit)
    )
    return [create_topup_receipt(*row) for row in db.session.execute(query)]
