from datetime import timedelta

import pytest

from hanjan.api.sales.schemas import SaleLineSchema
from hanjan.clock import get_current_time
from hanjan.models.coupons import CouponKind
from hanjan.models.menu import MenuItemKind
from tests.factories.catalog import DRINK_OPTIONS
from tests.factories.core import CardFactory, MenuItemFactory
from tests.factories.coupons import CouponFactory
from tests.support.orders import create_line


def test_options_change_the_price(orders):
    item = MenuItemFactory(price=5_000, options=DRINK_OPTIONS)

    quote = orders.get_quote(items=[create_line(item, 2, size="large", shot="1")]).json

    assert (quote["items"][0]["unitPrice"], quote["total"]) == (6_000, 12_000)


def test_line_has_exactly_the_documented_fields(orders):
    [line] = orders.get_quote().json["items"]

    assert set(line) == {field.data_key for field in SaleLineSchema().fields.values()}


@pytest.mark.parametrize(("cap", "expected_discount"), [(0, 6_500), (6_000, 6_000)])
def test_free_drink_covers_one_unit_of_the_most_expensive_drink(
    orders, member, latte, cap, expected_discount
):
    coupon = CouponFactory(user=member, kind=CouponKind.FREE_DRINK, value=cap)
    lines = [
        create_line(latte),
        create_line(MenuItemFactory(price=6_000, options=DRINK_OPTIONS), 2, size="large"),
        create_line(MenuItemFactory(price=9_000, kind=MenuItemKind.BAKERY)),
    ]

    assert orders.get_quote(items=lines, couponId=coupon.id).json["discount"] == expected_discount


def test_free_drink_without_a_made_drink_is_refused(orders, member):
    coupon = CouponFactory(user=member, kind=CouponKind.FREE_DRINK, value=0)
    bottled_drink = MenuItemFactory(earns_reward=False)

    response = orders.get_quote(items=[create_line(bottled_drink)], couponId=coupon.id)

    assert response.json["code"] == "COUPON_NOT_APPLICABLE"


def test_best_coupon_has_the_largest_discount(orders, member):
    CouponFactory(user=member, value=2_000)
    free_drink = CouponFactory(user=member, kind=CouponKind.FREE_DRINK, value=0)

    quote = orders.get_quote().json

    assert quote["bestCouponId"] == str(free_drink.id)
    assert [offer["discount"] for offer in quote["couponOffers"]] == [4_500, 2_000]


def test_best_of_equal_coupons_expires_first(orders, member):
    CouponFactory(user=member)
    expiring_coupon = CouponFactory(user=member, expires_at=get_current_time() + timedelta(days=1))

    assert orders.get_quote().json["bestCouponId"] == str(expiring_coupon.id)


def test_covering_topup_is_the_shortfall_rounded_up(orders, member):
    quote = orders.get_quote(cardId=CardFactory(owner=member, balance=6_700).id).json

    assert (quote["shortfall"], quote["topupAmount"]) == (2_300, 3_000)


def test_no_topup_is_offered_above_the_allowance(orders, member):
    CardFactory(owner=member, balance=449_000)

    quote = orders.get_quote(cardId=CardFactory(owner=member).id).json

    assert (quote["shortfall"], quote["topupAmount"]) == (9_000, None)


def test_split_defaults_to_as_much_as_the_card_holds(orders, member, payment_method):
    card = CardFactory(owner=member, balance=4_000)

    quote = orders.get_quote(cardId=card.id, paymentMethodId=payment_method.id).json

    assert (quote["cardAmount"], quote["externalAmount"]) == (4_000, 5_000)
    assert quote["noEarnReason"] == "split_payment"


def test_card_alone_previews_a_stamp_per_reward_unit(orders, latte):
    lines = [create_line(latte, 2), create_line(MenuItemFactory(earns_reward=False))]

    quote = orders.get_quote(items=lines).json

    assert (quote["rewardUnitCount"], quote["noEarnReason"]) == (2, None)


def test_wait_counts_queued_units_and_the_new_order(orders, board, latte):
    orders.place_order(items=[create_line(latte, 3)])
    board.advance_order(orders.place_order(), "accepted", "ready")

    assert orders.get_quote().json["queue"] == {"ordersAheadCount": 1, "waitSeconds": (3 + 2) * 90}


def test_store_is_still_new_after_a_cancelled_order(orders):
    orders.cancel_order(orders.place_order())

    assert orders.get_quote().json["isNewStore"] is True


def test_store_is_not_new_after_an_order(orders):
    orders.place_order()

    assert orders.get_quote().json["isNewStore"] is False


@pytest.mark.parametrize("quantities", [[], [0], [21], [20, 20, 11]])
def test_quantities_outside_the_limits_are_refused(orders, latte, quantities):
    response = orders.get_quote(items=[create_line(latte, quantity) for quantity in quantities])

    assert response.status_code == 422


def test_other_members_card_is_not_found(orders):
    assert orders.get_quote(cardId=CardFactory(balance=10_000).id).status_code == 404


def test_other_members_coupon_is_not_found(orders):
    assert orders.get_quote(couponId=CouponFactory().id).status_code == 404
