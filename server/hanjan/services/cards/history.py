"""A card's ledger rows, as its owner sees them."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hanjan.clock import get_start_of_day
from hanjan.extensions import db
from hanjan.models.cards import Card, CardTransaction
from hanjan.models.cash_outs import CashOut
from hanjan.models.payments import Payment
from hanjan.models.stores import Store
from hanjan.services.cards.checks import find_refusal_code
from hanjan.services.cards.ledger import get_card_transaction
from hanjan.services.cards.ownership import get_owned_card
from hanjan.services.cards.topups import TOPUP_TYPES, get_refundable_payment, require_reversible_topup
from hanjan.services.queries import Page, PageRequest, fetch_page


@dataclass(frozen=True, kw_only=True)
class TransactionReceipt:
    transaction: CardTransaction
    payment: Payment | None
    cash_out: CashOut | None
    # None for a row that is not a top-up, too.
    cancellation_refusal: str | None
    is_cancellable: bool


def list_card_transactions(
    card_id: UUID, page: PageRequest, *, since: date | None = None
) -> Page[CardTransaction]:
    query = select(CardTransaction).where(CardTransaction.card_id == card_id)
    if since is not None:
        query = query.where(CardTransaction.created_at >= get_start_of_day(since))
    query = query.options(joinedload(CardTransaction.store).load_only(Store.name))
    return fetch_page(query, page, CardTransaction.sequence_number)


def get_transaction_receipt(user_id: UUID, card_id: UUID, transaction_id: UUID) -> TransactionReceipt:
    card = get_owned_card(user_id, card_id)
    transaction = get_card_transaction(card, transaction_id)

    def require_cancellable_topup(card: Card) -> None:
        require_reversible_topup(card, transaction)
        get_refundable_payment(user_id, transaction)

    is_topup = transaction.type in TOPUP_TYPES
    cancellation_refusal = find_refusal_code(require_cancellable_topup, card) if is_topup else None
    # A received gift starts with its sender's payment, which the recipient must not see.
    own_payment = select(Payment).where(Payment.id == transaction.payment_id, Payment.user_id == user_id)
    return TransactionReceipt(
        transaction=transaction,
        payment=db.session.scalar(own_payment) if transaction.payment_id else None,
        cash_out=db.session.get(CashOut, transaction.cash_out_id) if transaction.cash_out_id else None,
        cancellation_refusal=cancellation_refusal,
        is_cancellable=is_topup and cancellation_refusal is None,
    )
