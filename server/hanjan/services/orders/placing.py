from dataclasses import replace
from uuid import UUID

from hanjan.errors.cards import InsufficientBalanceError
from hanjan.errors.common import InvalidInputError
from hanjan.errors.orders import PriceChangedError
from hanjan.models.accounts import User
from hanjan.models.orders import Order, OrderMode, OrderStatus
from hanjan.models.payments import PaymentPurpose
from hanjan.services.cards.ownership import lock_owned_card
from hanjan.services.locks import lock_active_user
from hanjan.services.orders.checkout import Checkout, OrderRequest, prepare_checkout
from hanjan.services.orders.pickup_numbers import allocate_pickup_number
from hanjan.services.orders.preferences import save_address, save_plate
from hanjan.services.orders.statuses import set_order_status
from hanjan.services.payments.charges import charge_payment_method
from hanjan.services.sales.paying import pay_sale


def place_order(user_id: UUID, request: OrderRequest) -> Order:
    request = _select_mode_details(request, lock_active_user(user_id))
    checkout = _lock_checkout(user_id, request)
    payment_method_id = request.payment_method_id
    if checkout.external_amount == 0 or payment_method_id is None:
        return _create_order(user_id, request, checkout, payment_id=None)

    # With both the total and the card's share fixed, the external share cannot change during the charge.
    request = replace(request, card_amount=checkout.card_amount)
    with charge_payment_method(
        user_id, payment_method_id, checkout.external_amount, PaymentPurpose.ORDER
    ) as payment:
        return _create_order(user_id, request, _lock_checkout(user_id, request), payment_id=payment.id)


def _select_mode_details(request: OrderRequest, user: User) -> OrderRequest:
    """Drop the personal data that the order's mode does not need, and default the contact number."""
    if request.mode is not OrderMode.DRIVE:
        request = replace(request, plate=None)
    if request.mode is not OrderMode.DELIVERY:
        return replace(request, delivery_address=None, lat=None, lng=None, contact_phone=None)
    contact_phone = request.contact_phone or user.phone
    if contact_phone is None:
        raise InvalidInputError({"contactPhone": ["Required for delivery, since the account has no phone."]})
    return replace(request, contact_phone=contact_phone)


def _lock_checkout(user_id: UUID, request: OrderRequest) -> Checkout:
    card = lock_owned_card(user_id, request.card_id) if request.card_id else None
    checkout = prepare_checkout(user_id, request, card)
    if checkout.price.total != request.expected_total:
        raise PriceChangedError(expected_total=request.expected_total, total=checkout.price.total)
    if card is not None and card.balance < checkout.card_amount:
        raise InsufficientBalanceError(balance=card.balance, required_amount=checkout.card_amount)
    return checkout


def _create_order(user_id: UUID, request: OrderRequest, checkout: Checkout, payment_id: UUID | None) -> Order:
    _save_mode_details(user_id, request)
    pickup_date, pickup_no = allocate_pickup_number(request.store_id)
    order = Order(
        user_id=user_id,
        store_id=request.store_id,
        store_name=checkout.store.name,
        mode=request.mode,
        pickup_date=pickup_date,
        pickup_no=pickup_no,
        items=checkout.price.items,
        unit_count=checkout.price.unit_count,
        reward_unit_count=checkout.price.reward_unit_count,
        subtotal=checkout.price.subtotal,
        discount=checkout.price.discount,
        coupon_id=checkout.price.coupon_id,
        card_id=request.card_id,
        card_amount=checkout.card_amount,
        external_amount=checkout.external_amount,
        payment_id=payment_id,
        note=request.note or None,
        plate=request.plate,
        delivery_address=request.delivery_address,
        lat=request.lat,
        lng=request.lng,
        contact_phone=request.contact_phone,
    )
    set_order_status(order, OrderStatus.PLACED)
    pay_sale(order, checkout.card)
    return order


def _save_mode_details(user_id: UUID, request: OrderRequest) -> None:
    if request.plate is not None:
        save_plate(user_id, request.plate)
    if request.delivery_address is not None and request.lat is not None and request.lng is not None:
        save_address(user_id, request.delivery_address, request.lat, request.lng)
