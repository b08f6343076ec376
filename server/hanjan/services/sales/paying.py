from hanjan.errors.sales import StoreCardExcludedError
from hanjan.extensions import db
from hanjan.models.cards import Card, TransactionType
from hanjan.models.sales import Sale
from hanjan.models.stores import Store
from hanjan.services.auto_topups.scheduling import record_threshold_run
from hanjan.services.cards.ledger import record_card_transaction
from hanjan.services.cards.ownership import require_usable_card
from hanjan.services.rewards.coupons import redeem_coupon
from hanjan.services.rewards.earning import find_no_earn_reason


def require_card_accepted(store: Store) -> None:
    if store.card_excluded:
        raise StoreCardExcludedError


def pay_sale(sale: Sale, card: Card | None) -> None:
    """Add a priced sale, redeem its coupon and debit its card. The caller locks the member and the card."""
    if card is not None:
        require_usable_card(card)
    if sale.coupon_id is not None:
        redeem_coupon(sale.coupon_id)
    sale.no_earn_reason = find_no_earn_reason(
        reward_unit_count=sale.reward_unit_count, external_amount=sale.external_amount, card=card
    )
    db.session.add(sale)
    if card is not None and sale.card_amount > 0:
        record_card_transaction(
            card,
            TransactionType.PAY,
            -sale.card_amount,
            order_id=sale.order_id,
            store_payment_id=sale.store_payment_id,
            store_id=sale.store_id,
        )
        record_threshold_run(card)
