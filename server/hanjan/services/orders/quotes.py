"""All that a member sees before paying. A quote takes no lock and writes nothing."""

import math
from dataclasses import dataclass
from uuid import UUID

from hanjan.models.base import JsonObject
from hanjan.models.coupons import Coupon
from hanjan.models.sales import NoEarnReason
from hanjan.services.cards.limits import AMOUNT_STEP, MAX_TOPUP_AMOUNT, get_remaining_allowance
from hanjan.services.cards.ownership import get_owned_card
from hanjan.services.orders.checkout import OrderRequest, prepare_checkout
from hanjan.services.orders.history import has_ordered_from_store
from hanjan.services.orders.queue import QueueEstimate, estimate_new_order
from hanjan.services.rewards.coupons import list_active_coupons
from hanjan.services.rewards.earning import find_no_earn_reason
from hanjan.services.sales.pricing import SalePrice, calculate_discount


@dataclass(frozen=True)
class CouponOffer:
    coupon: Coupon
    discount: int


@dataclass(frozen=True, kw_only=True)
class Quote:
    items: list[JsonObject]
    subtotal: int
    discount: int
    total: int
    card_amount: int
    external_amount: int
    shortfall: int
    topup_amount: int | None
    coupon_offers: list[CouponOffer]
    reward_unit_count: int
    no_earn_reason: NoEarnReason | None
    queue: QueueEstimate
    is_new_store: bool

    @property
    def best_coupon_id(self) -> UUID | None:
        return next((offer.coupon.id for offer in self.coupon_offers if offer.discount > 0), None)


def create_quote(user_id: UUID, request: OrderRequest) -> Quote:
    card = get_owned_card(user_id, request.card_id) if request.card_id else None
    checkout = prepare_checkout(user_id, request, card)
    price = checkout.price
    shortfall = max(0, price.total - card.balance) if card else 0
    return Quote(
        items=price.items,
        subtotal=price.subtotal,
        discount=price.discount,
        total=price.total,
        card_amount=checkout.card_amount,
        external_amount=checkout.external_amount,
        shortfall=shortfall,
        topup_amount=_find_covering_topup(user_id, shortfall),
        coupon_offers=_rank_coupons(user_id, price),
        reward_unit_count=price.reward_unit_count,
        no_earn_reason=find_no_earn_reason(
            reward_unit_count=price.reward_unit_count, external_amount=checkout.external_amount, card=card
        ),
        queue=estimate_new_order(checkout.store, price.unit_count),
        is_new_store=not has_ordered_from_store(user_id, checkout.store.id),
    )


def _find_covering_topup(user_id: UUID, shortfall: int) -> int | None:
    """Return the smallest top-up that covers `shortfall`, or None if none is needed or allowed."""
    amount = math.ceil(shortfall / AMOUNT_STEP) * AMOUNT_STEP
    is_allowed = 0 < amount <= MAX_TOPUP_AMOUNT and amount <= get_remaining_allowance(user_id)
    return amount if is_allowed else None


def _rank_coupons(user_id: UUID, price: SalePrice) -> list[CouponOffer]:
    """Largest discount first; among equals, the first to expire."""
    offers = [
        CouponOffer(coupon, calculate_discount(price, coupon)) for coupon in list_active_coupons(user_id)
    ]
    return sorted(offers, key=lambda offer: -offer.discount)
