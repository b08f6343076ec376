from datetime import timedelta

import pytest

from dev.fakes.payment import Behavior
from hanjan.clock import get_current_time
from hanjan.models.cards import CardStatus, CardTransaction, TransactionType
from hanjan.models.coupons import CouponStatus
from hanjan.models.orders import Order
from tests.factories.cards import AutoTopupFactory
from tests.factories.catalog import SoldOutItemFactory
from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory
from tests.factories.coupons import CouponFactory
from tests.support.client import run_isolated
from tests.support.database import count_rows, update_row
from tests.support.orders import DELIVERY_DETAILS, DRIVE_DETAILS, create_line


def test_order_debits_the_card(orders, card):
    order = orders.place_order()

    assert (order["status"], order["cardAmount"], card.balance) == ("placed", 9_000, 41_000)


def test_same_key_places_one_order(orders, card):
    first_order = orders.place_order(key="retry")
    second_order = orders.place_order(key="retry")

    assert second_order == first_order
    assert card.balance == 41_000


def test_lines_keep_the_name_and_price_of_the_moment(orders, latte):
    order = orders.place_order()
    update_row(latte, name="새 라떼", price=9_900)

    [line] = orders.get_order(order)["items"]

    assert (line["name"], line["unitPrice"]) == ("카페 라떼", 4_500)


def test_changed_price_returns_the_new_quote_and_debits_nothing(orders, card, latte):
    update_row(latte, price=5_000)

    response = orders.send_order(items=[create_line(latte)], expectedTotal=4_500)

    assert response.json["code"] == "PRICE_CHANGED"
    assert response.json["details"]["quote"]["total"] == 5_000
    assert card.balance == 50_000


def test_low_balance_is_refused(orders, member):
    response = orders.send_order(cardId=CardFactory(owner=member, balance=8_999).id)

    assert response.json["code"] == "INSUFFICIENT_BALANCE"


def test_frozen_card_is_refused(orders, member):
    card = CardFactory(owner=member, balance=10_000, status=CardStatus.FROZEN)

    assert orders.send_order(cardId=card.id).json["code"] == "CARD_FROZEN"


def test_sold_out_item_is_refused(orders, store, latte):
    SoldOutItemFactory(store_id=store.id, menu_item_id=latte.id)

    assert orders.send_order().json["code"] == "ITEM_SOLD_OUT"


def test_paused_store_is_refused(orders, store):
    update_row(store, paused_until=get_current_time() + timedelta(minutes=5))

    assert orders.send_order().json["code"] == "STORE_CLOSED"


def test_expired_coupon_is_refused_before_the_expiry_job_runs(orders, member):
    coupon = CouponFactory(user=member, expires_at=get_current_time())

    assert orders.send_order(couponId=coupon.id).json["code"] == "COUPON_UNAVAILABLE"


def test_order_without_a_pay_source_is_invalid(orders):
    assert list(orders.send_order(cardId=None).json["details"]["fields"]) == ["cardId"]


def test_partial_card_amount_requires_a_payment_method(orders):
    assert list(orders.send_order(cardAmount=4_000).json["details"]["fields"]) == ["paymentMethodId"]


def test_split_takes_each_share_from_its_source(orders, card, payment_method, gateways):
    orders.place_order(paymentMethodId=payment_method.id, cardAmount=4_000)

    assert (card.balance, gateways.payment.get_net_total()) == (46_000, 5_000)


def test_payment_method_alone_pays_the_total(orders, card, payment_method, gateways):
    order = orders.place_order(cardId=None, paymentMethodId=payment_method.id)

    assert (card.balance, gateways.payment.get_net_total()) == (50_000, 9_000)
    assert order["noEarnReason"] == "no_card"


@pytest.mark.parametrize(
    ("behavior", "expected_code"),
    [(Behavior.DECLINE, "PAYMENT_DECLINED"), (Behavior.TIMEOUT, "PAYMENT_TIMEOUT")],
)
def test_failed_split_leaves_card_coupon_and_board_untouched(
    orders, board, member, card, gateways, behavior, expected_code
):
    coupon = CouponFactory(user=member)
    payment_method = PaymentMethodFactory(user=member, behavior=behavior)

    response = orders.send_order(paymentMethodId=payment_method.id, cardAmount=4_000, couponId=coupon.id)

    assert response.json["code"] == expected_code
    assert (card.balance, coupon.status, board.list_orders()) == (50_000, CouponStatus.ACTIVE, [])
    assert gateways.payment.get_net_total() == 0


def test_card_spent_during_the_charge_cancels_the_charge(
    orders, member, payment_method, gateways, monkeypatch
):
    card_id = CardFactory(owner=member, balance=9_000).id
    charge = gateways.payment.charge

    def charge_while_card_is_spent(*arguments):
        charge(*arguments)
        run_isolated(orders.place_order, cardId=card_id)

    monkeypatch.setattr(gateways.payment, "charge", charge_while_card_is_spent)
    response = orders.send_order(cardId=card_id, paymentMethodId=payment_method.id, cardAmount=4_000)

    assert response.json["code"] == "INSUFFICIENT_BALANCE"
    assert (gateways.payment.get_net_total(), count_rows(Order)) == (0, 1)


def test_coupon_above_the_subtotal_makes_no_charge_and_no_auto_topup(
    orders, member, payment_method, gateways
):
    card = CardFactory(owner=member, balance=1_000)
    AutoTopupFactory(card=card, payment_method=payment_method)

    order = orders.place_order(
        items=[create_line(MenuItemFactory(price=4_100))],
        couponId=CouponFactory(user=member, value=5_000).id,
        cardId=card.id,
        paymentMethodId=payment_method.id,
    )

    assert (order["total"], gateways.payment.count_charges(), card.balance) == (0, 0, 1_000)


def test_order_below_the_threshold_runs_the_auto_topup(orders, member, payment_method):
    card = CardFactory(owner=member, balance=12_000)
    AutoTopupFactory(card=card, payment_method=payment_method)

    orders.place_order(cardId=card.id)

    assert card.balance == 33_000
    assert count_rows(CardTransaction, type=TransactionType.AUTO_TOPUP) == 1


def test_card_with_an_open_order_cannot_be_deleted(orders, member, member_client):
    card = CardFactory(owner=member, balance=9_000)
    orders.place_order(cardId=card.id)

    assert member_client.delete(f"/cards/{card.id}").status_code == 409


@pytest.mark.parametrize("mode_details", [{}, DRIVE_DETAILS])
def test_card_excluded_store_takes_no_pickup_or_drive_order(orders, store, payment_method, mode_details):
    update_row(store, card_excluded=True)

    response = orders.send_order(cardId=None, paymentMethodId=payment_method.id, **mode_details)

    assert response.json["code"] == "STORE_CARD_EXCLUDED"


def test_card_excluded_store_delivers_for_a_payment_method_alone(orders, store, payment_method):
    update_row(store, card_excluded=True)

    card_response = orders.send_order(**DELIVERY_DETAILS)
    method_response = orders.send_order(cardId=None, paymentMethodId=payment_method.id, **DELIVERY_DETAILS)

    assert (card_response.json["code"], method_response.status_code) == ("STORE_CARD_EXCLUDED", 201)
