"""Top-ups at a store's counter. The first top-up of a physical card sells it."""

from dataclasses import dataclass
from uuid import UUID

from hanjan.errors.cards import TopupCancellationExpiredError
from hanjan.errors.common import InvalidInputError, NotFoundError
from hanjan.errors.point_of_sale import BarcodeUsedError
from hanjan.models.cards import Card, CardTransaction
from hanjan.services.audit_log.recording import record_audit_entry, require_other_user
from hanjan.services.cards.limits import MIN_NEW_CARD_AMOUNT, require_topup_within_limits
from hanjan.services.cards.ownership import lock_card_and_owner
from hanjan.services.cards.topups import credit_topup, reverse_topup
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_active_user
from hanjan.services.point_of_sale.barcodes import Cashier, authorize_card, get_card_allowance, is_card_unsold
from hanjan.services.point_of_sale.receipts import (
    Receipt,
    ReceiptKind,
    create_topup_receipt,
    is_made_today,
    is_store_topup,
)
from hanjan.services.queries import get_row


@dataclass(frozen=True, kw_only=True)
class StoreTopupRequest:
    barcode: str
    amount: int


def take_store_topup(cashier: Cashier, request: StoreTopupRequest) -> Receipt:
    authorization = authorize_card(cashier, request.barcode)
    card = authorization.card
    if authorization.code is not None:
        if authorization.code.is_topup_used:
            raise BarcodeUsedError
        authorization.code.is_topup_used = True
    _require_acceptable_topup(card, request.amount)
    topup = credit_topup(card, request.amount, store_id=cashier.store.id, staff_id=cashier.staff_id)
    if is_card_unsold(card):
        card.sold_at = topup.created_at
    record_audit_entry(cashier.staff_id, "store_topup.create", topup.id, amount=topup.amount)
    if card.owner_id is not None:
        publish_to_user(card.owner_id, Topic.RECEIPT, topup.id)
    return create_topup_receipt(topup, card, cashier.store, cancellation=None)


def cancel_store_topup(cashier: Cashier, topup_id: UUID) -> Receipt:
    """Debit a top-up of today. Cancelling the sale of an unregistered card makes it unsold again."""
    topup = get_row(CardTransaction, topup_id)
    if not is_store_topup(topup) or topup.store_id != cashier.store.id:
        raise NotFoundError(CardTransaction.__name__)
    card = lock_card_and_owner(topup.card_id)
    require_other_user(cashier.staff_id, card.owner_id)
    if not is_made_today(topup):
        raise TopupCancellationExpiredError
    cancellation = reverse_topup(card, topup, staff_id=cashier.staff_id)
    record_audit_entry(cashier.staff_id, "store_topup.cancel", topup.id, amount=topup.amount)
    receipt = create_topup_receipt(topup, card, cashier.store, cancellation)
    if receipt.kind is ReceiptKind.CARD_SALE and card.owner_id is None and card.balance == 0:
        card.sold_at = None
    return receipt


def _require_acceptable_topup(card: Card, amount: int) -> None:
    if card.owner_id is not None:
        lock_active_user(card.owner_id)
    if is_card_unsold(card) and amount < MIN_NEW_CARD_AMOUNT:
        raise InvalidInputError({"amount": [f"A new card starts at {MIN_NEW_CARD_AMOUNT}."]})
    require_topup_within_limits(amount, get_card_allowance(card))
