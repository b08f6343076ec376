"""Payments at a store's counter."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from hanjan.errors.common import InvalidInputError, NotFoundError
from hanjan.errors.point_of_sale import (
    CardNotSoldError,
    CouponOwnerMismatchError,
    PaymentAlreadyRefundedError,
)
from hanjan.models.cards import Card
from hanjan.models.notifications import NotificationKind
from hanjan.models.sales import NoEarnReason
from hanjan.models.store_payments import StorePayment
from hanjan.services.audit_log.recording import record_audit_entry, require_other_user
from hanjan.services.events import Topic, publish_to_user
from hanjan.services.locks import lock_active_user
from hanjan.services.notifications.sending import notify_user
from hanjan.services.point_of_sale.barcodes import (
    AuthorizedCard,
    Cashier,
    authorize_card,
    get_scanned_coupon,
    is_card_unsold,
)
from hanjan.services.point_of_sale.receipts import Receipt, create_payment_receipt
from hanjan.services.queries import get_row
from hanjan.services.rewards.earning import earn_rewards, find_no_earn_reason
from hanjan.services.sales.paying import pay_sale
from hanjan.services.sales.pricing import LineRequest, SalePrice, apply_coupon, price_lines
from hanjan.services.sales.refunding import lock_sale, refund_sale, require_refundable

MAX_SALE_AMOUNT = 10_000_000


@dataclass(frozen=True, kw_only=True)
class StorePaymentRequest:
    barcode: str | None = None
    coupon_barcode: str | None = None
    items: Sequence[LineRequest] = ()
    # In place of `items`, for a sale that the store's own till has priced.
    amount: int | None = None
    reward_unit_count: int = 0
    external_amount: int | None = None


@dataclass(frozen=True, kw_only=True)
class StorePaymentQuote:
    price: SalePrice
    authorization: AuthorizedCard | None
    user_id: UUID | None
    external_amount: int

    @property
    def card(self) -> Card | None:
        return self.authorization.card if self.authorization else None

    @property
    def card_amount(self) -> int:
        return self.price.total - self.external_amount

    @property
    def shortfall(self) -> int:
        return max(0, self.card_amount - self.card.balance) if self.card else 0

    @property
    def no_earn_reason(self) -> NoEarnReason | None:
        return find_no_earn_reason(
            reward_unit_count=self.price.reward_unit_count,
            external_amount=self.external_amount,
            card=self.card,
        )


def quote_store_payment(cashier: Cashier, request: StorePaymentRequest) -> StorePaymentQuote:
    """Price the sale and check its barcodes. A short balance is reported as `shortfall`, not refused."""
    authorization = authorize_card(cashier, request.barcode) if request.barcode else None
    coupon = get_scanned_coupon(cashier, request.coupon_barcode) if request.coupon_barcode else None
    if authorization is not None and is_card_unsold(authorization.card):
        raise CardNotSoldError
    user_id = authorization.card.owner_id if authorization else None
    if coupon is not None:
        if user_id not in (None, coupon.user_id):
            raise CouponOwnerMismatchError
        user_id = coupon.user_id
    price = apply_coupon(_price_request(cashier.store.id, request), coupon)
    return StorePaymentQuote(
        price=price,
        authorization=authorization,
        user_id=user_id,
        external_amount=_resolve_external_amount(request, price.total),
    )


def take_store_payment(cashier: Cashier, request: StorePaymentRequest) -> Receipt:
    if request.barcode is None and request.coupon_barcode is None:
        raise InvalidInputError({"barcode": ["Required without couponBarcode."]})
    if request.coupon_barcode is not None:
        lock_active_user(get_scanned_coupon(cashier, request.coupon_barcode).user_id)
    quote = quote_store_payment(cashier, request)
    payment = _create_payment(cashier, quote)
    if quote.authorization and quote.authorization.code:
        quote.authorization.code.is_payment_used = True
    pay_sale(payment, quote.card)
    earn_rewards(payment)
    record_audit_entry(cashier.staff_id, "store_payment.create", payment.id, total=payment.total)
    if payment.user_id is not None:
        publish_to_user(payment.user_id, Topic.RECEIPT, payment.id)
    return create_payment_receipt(payment, quote.card, cashier.store)


def refund_store_payment(cashier: Cashier, payment_id: UUID) -> Receipt:
    """Return the card's share and the coupon. The store hands back the till's share itself."""
    if get_row(StorePayment, payment_id).store_id != cashier.store.id:
        raise NotFoundError(StorePayment.__name__)
    payment = lock_sale(StorePayment, payment_id)
    card = get_row(Card, payment.card_id) if payment.card_id else None
    require_other_user(cashier.staff_id, payment.user_id)
    require_other_user(cashier.staff_id, card.owner_id if card else None)
    if payment.refunded_at is not None:
        raise PaymentAlreadyRefundedError
    require_refundable(payment)
    refund_sale(payment)
    record_audit_entry(cashier.staff_id, "store_payment.refund", payment.id, total=payment.total)
    if card is not None and card.owner_id is not None and payment.card_amount > 0:
        kind = NotificationKind.STORE_PAYMENT_REFUNDED
        notify_user(card.owner_id, kind, target_id=card.id, amount=payment.card_amount)
    return create_payment_receipt(payment, card, cashier.store)


def _price_request(store_id: UUID, request: StorePaymentRequest) -> SalePrice:
    if request.amount is None:
        return price_lines(store_id, request.items)
    return SalePrice(items=[], subtotal=request.amount, reward_unit_count=request.reward_unit_count)


def _resolve_external_amount(request: StorePaymentRequest, total: int) -> int:
    """With no card, the till takes all that the coupon leaves."""
    min_amount = total if request.barcode is None else 0
    if request.external_amount is None:
        return min_amount
    if not min_amount <= request.external_amount <= total:
        raise InvalidInputError({"externalAmount": [f"Must be between {min_amount} and {total}."]})
    return request.external_amount


def _create_payment(cashier: Cashier, quote: StorePaymentQuote) -> StorePayment:
    return StorePayment(
        user_id=quote.user_id,
        store_id=cashier.store.id,
        staff_id=cashier.staff_id,
        items=quote.price.items,
        subtotal=quote.price.subtotal,
        discount=quote.price.discount,
        coupon_id=quote.price.coupon_id,
        reward_unit_count=quote.price.reward_unit_count,
        card_id=quote.card.id if quote.card else None,
        card_amount=quote.card_amount,
        external_amount=quote.external_amount,
        balance_after=quote.card.balance - quote.card_amount if quote.card else None,
    )
