"""Returning a sale's shares to their sources, for orders and store payments alike."""

from typing import TypeVar
from uuid import UUID

from hanjan.clock import get_current_time
from hanjan.errors.sales import RefundPeriodExpiredError
from hanjan.models.cards import Card, TransactionType
from hanjan.models.sales import REFUND_PERIOD, Sale
from hanjan.services.cards.ledger import record_card_transaction
from hanjan.services.cards.ownership import lock_refund_card
from hanjan.services.locks import lock_active_user, lock_row, lock_users
from hanjan.services.queries import get_row
from hanjan.services.rewards.coupons import restore_coupon
from hanjan.services.rewards.earning import reverse_rewards

SaleT = TypeVar("SaleT", bound=Sale)


def lock_sale(model: type[SaleT], sale_id: UUID) -> SaleT:
    """Lock the members whom the sale affects, then the sale."""
    lock_users(*_list_affected_user_ids(get_row(model, sale_id)))
    return lock_row(model, sale_id)


def require_refundable(sale: Sale) -> None:
    if sale.refunded_at is None and not sale.is_refundable:
        raise RefundPeriodExpiredError(day_count=REFUND_PERIOD.days)


def refund_sale(sale: Sale, *, is_member_cancellation: bool = False) -> None:
    """Return the card's share and the coupon, and take back the rewards, once. Call `lock_sale` first."""
    if sale.refunded_at is not None:
        return
    for user_id in _list_affected_user_ids(sale):
        lock_active_user(user_id)
    sale.refunded_at = get_current_time()
    if sale.card_id is not None and sale.card_amount > 0:
        record_card_transaction(
            lock_refund_card(sale.card_id),
            TransactionType.REFUND,
            sale.card_amount,
            order_id=sale.order_id,
            store_payment_id=sale.store_payment_id,
            store_id=sale.store_id,
        )
    # Restored first, so that a stamp coupon spent on this sale counts as unused in the reversal.
    if sale.coupon_id is not None:
        restore_coupon(sale.coupon_id, should_extend=not is_member_cancellation)
    reverse_rewards(sale)


def _list_affected_user_ids(sale: Sale) -> list[UUID]:
    """A card that paid at a store while unregistered may have gained an owner since."""
    user_ids = {sale.user_id}
    if sale.store_payment_id is not None and sale.card_id is not None:
        user_ids.add(get_row(Card, sale.card_id).owner_id)
    return sorted(user_id for user_id in user_ids if user_id is not None)
