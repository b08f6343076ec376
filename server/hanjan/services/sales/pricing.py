"""The one place that prices a sale: quotes, orders and store payments all call it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from uuid import UUID

from hanjan.errors.coupons import CouponNotApplicableError
from hanjan.models.base import JsonObject
from hanjan.models.coupons import Coupon, CouponKind
from hanjan.models.menu import MenuItem, MenuItemKind
from hanjan.services.menu.options import resolve_options
from hanjan.services.menu.queries import load_available_items
from hanjan.services.rewards.coupons import require_usable_coupon

MAX_LINE_QUANTITY = 20
MAX_UNIT_COUNT = 50


@dataclass(frozen=True, kw_only=True)
class LineRequest:
    menu_item_id: UUID
    quantity: int
    options: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class SalePrice:
    items: list[JsonObject]
    subtotal: int
    reward_unit_count: int
    discount: int = 0
    coupon_id: UUID | None = None

    @property
    def total(self) -> int:
        return self.subtotal - self.discount

    @property
    def unit_count(self) -> int:
        return sum(line["quantity"] for line in self.items)


def price_lines(store_id: UUID, lines: Sequence[LineRequest]) -> SalePrice:
    menu_items = load_available_items(store_id, [line.menu_item_id for line in lines])
    items = [_price_line(menu_items[line.menu_item_id], line) for line in lines]
    return SalePrice(
        items=items,
        subtotal=sum(line["amount"] for line in items),
        reward_unit_count=sum(line["quantity"] for line in items if line["earnsReward"]),
    )


def apply_coupon(price: SalePrice, coupon: Coupon | None) -> SalePrice:
    if coupon is None:
        return price
    require_usable_coupon(coupon)
    discount = calculate_discount(price, coupon)
    if discount == 0:
        raise CouponNotApplicableError
    return replace(price, discount=discount, coupon_id=coupon.id)


def calculate_discount(price: SalePrice, coupon: Coupon) -> int:
    """Return 0 if the coupon covers nothing in the sale."""
    if coupon.kind is CouponKind.AMOUNT_OFF:
        return min(coupon.value, price.subtotal)
    drink_price: int = max((line["unitPrice"] for line in price.items if _is_made_drink(line)), default=0)
    return min(drink_price, coupon.value) if coupon.value else drink_price


def _is_made_drink(line: JsonObject) -> bool:
    """Bottled drinks are the drinks that earn no reward."""
    return bool(line["kind"] == MenuItemKind.DRINK and line["earnsReward"])


def _price_line(item: MenuItem, line: LineRequest) -> JsonObject:
    resolved_options = resolve_options(item, line.options)
    return {
        "menuItemId": str(item.id),
        "name": item.name,
        "nameEn": item.name_en,
        "kind": item.kind.value,
        "earnsReward": item.earns_reward,
        "thumbnailName": resolved_options.thumbnail_name,
        "tint": item.tint.value,
        "options": resolved_options.options,
        "description": resolved_options.description,
        "descriptionEn": resolved_options.description_en,
        "unitPrice": resolved_options.unit_price,
        "quantity": line.quantity,
        "amount": resolved_options.unit_price * line.quantity,
    }
