"""Checks and prices an order request. A quote and an order go through the same `prepare_checkout`."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from hanjan.errors.common import InvalidInputError
from hanjan.errors.orders import DriveThruUnavailableError
from hanjan.models.cards import Card
from hanjan.models.orders import OrderMode
from hanjan.models.stores import Store
from hanjan.services.cards.ownership import require_usable_card
from hanjan.services.queries import get_row
from hanjan.services.rewards.coupons import get_owned_coupon
from hanjan.services.sales.paying import require_card_accepted
from hanjan.services.sales.pricing import LineRequest, SalePrice, apply_coupon, price_lines
from hanjan.services.stores.distance import require_within_delivery_range
from hanjan.services.stores.hours import require_store_taking_orders


@dataclass(frozen=True, kw_only=True)
class OrderRequest:
    store_id: UUID
    mode: OrderMode
    items: Sequence[LineRequest]
    card_id: UUID | None = None
    payment_method_id: str | None = None
    # The card's share of a split. None takes as much as the card holds.
    card_amount: int | None = None
    coupon_id: UUID | None = None
    note: str | None = None
    plate: str | None = None
    delivery_address: str | None = None
    lat: float | None = None
    lng: float | None = None
    contact_phone: str | None = None
    # None in a quote.
    expected_total: int | None = None


@dataclass(frozen=True, kw_only=True)
class Checkout:
    store: Store
    price: SalePrice
    card: Card | None
    card_amount: int

    @property
    def external_amount(self) -> int:
        return self.price.total - self.card_amount


def prepare_checkout(user_id: UUID, request: OrderRequest, card: Card | None) -> Checkout:
    store = get_row(Store, request.store_id)
    _require_store_service(store, request)
    if card is not None:
        require_usable_card(card)
    coupon = get_owned_coupon(user_id, request.coupon_id) if request.coupon_id else None
    price = apply_coupon(price_lines(store.id, request.items), coupon)
    return Checkout(store=store, price=price, card=card, card_amount=_get_card_amount(request, card, price))


def _require_store_service(store: Store, request: OrderRequest) -> None:
    require_store_taking_orders(store)
    if request.mode is not OrderMode.DELIVERY or request.card_id is not None:
        require_card_accepted(store)
    if request.mode is OrderMode.DRIVE and not store.has_drive_thru:
        raise DriveThruUnavailableError
    if request.mode is OrderMode.DELIVERY and request.lat is not None and request.lng is not None:
        require_within_delivery_range(store, request.lat, request.lng)


def _get_card_amount(request: OrderRequest, card: Card | None, price: SalePrice) -> int:
    if card is None:
        return 0
    if request.payment_method_id is not None:
        return min(price.total, card.balance if request.card_amount is None else request.card_amount)
    if request.card_amount is not None and request.card_amount < price.total:
        raise InvalidInputError({"paymentMethodId": ["Required when cardAmount is less than the total."]})
    return price.total
