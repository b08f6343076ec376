"""Two months of orders. The member ends one tam short of GOLD and two stamps short of a free drink."""

from dataclasses import dataclass, replace
from datetime import timedelta

from sqlalchemy import update

from dev.seed import constants
from dev.seed.accounts import get_seeded_user
from dev.seed.cards import load_card
from dev.seed.coupon_templates import (
    THANK_YOU_COUPON,
    WELCOME_COUPON,
    get_seeded_template,
    seed_coupon_templates,
)
from dev.seed.menu import get_seeded_item
from dev.seed.stores import get_seeded_store
from dev.seed.timeline import HISTORY_DAY_COUNT, travel_to_past_day
from hanjan.clock import get_current_time
from hanjan.extensions import db
from hanjan.models.accounts import User
from hanjan.models.coupons import CouponSource
from hanjan.models.notifications import Notification
from hanjan.models.orders import OrderMode
from hanjan.services.cards.ownership import find_main_card
from hanjan.services.orders.checkout import OrderRequest, prepare_checkout
from hanjan.services.orders.member_actions import cancel_order
from hanjan.services.orders.placing import place_order
from hanjan.services.orders.statuses import advance_order, list_next_statuses
from hanjan.services.rewards.coupons import issue_coupon, list_active_coupons
from hanjan.services.rewards.earning import adjust_stamps
from hanjan.services.sales.pricing import LineRequest

# 39 tam leave 3 stamps; this goodwill adjustment brings them to 10.
GOODWILL_STAMP_COUNT = 7
MIN_BALANCE = 30_000
TOPUP_AMOUNT = 50_000
STEP_DURATION = timedelta(minutes=3)
LATTE, AMERICANO = "Caffè latte", "Americano"


@dataclass(frozen=True)
class PastOrder:
    days_ago: int
    hour: float
    # The quantity of each item, by its English name.
    quantities: dict[str, int]
    mode: OrderMode = OrderMode.PICKUP
    uses_stamp_coupon: bool = False
    is_cancelled: bool = False


MEMBER_ORDERS = (
    PastOrder(58, 8.4, {LATTE: 2, "Salt bread": 1}),
    PastOrder(54, 12.7, {AMERICANO: 3}),
    PastOrder(49, 8.2, {"Vanilla latte": 1, "Butter croissant": 1}, OrderMode.DRIVE),
    PastOrder(45, 15.1, {"Omija ade": 2, "Yakgwa cookie": 2}),
    PastOrder(40, 8.6, {"Einspänner": 1, LATTE: 1}, uses_stamp_coupon=True),
    PastOrder(35, 13.3, {AMERICANO: 4, "Basque cheesecake": 1}, OrderMode.DELIVERY),
    PastOrder(30, 9.1, {LATTE: 2, "Cream cheese bagel": 1}),
    PastOrder(26, 17.5, {"Yuja tea": 2}, is_cancelled=True),
    PastOrder(23, 8.3, {"Jeju matcha latte": 2}, OrderMode.DRIVE, uses_stamp_coupon=True),
    PastOrder(18, 12.4, {AMERICANO: 2, "Salt bread": 2}),
    PastOrder(13, 14.2, {"Strawberry smoothie": 1, LATTE: 2}, OrderMode.DELIVERY),
    PastOrder(9, 8.5, {"Misugaru latte": 1, "Butter pretzel": 1}),
    PastOrder(6, 10.8, {"Cold brew": 2, "Yakgwa cookie": 1}, OrderMode.DRIVE),
    PastOrder(3, 12.6, {LATTE: 2, "Salt bread": 1}),
    PastOrder(1, 8.7, {"Vanilla latte": 1}),
)
SECOND_MEMBER_ORDERS = (
    PastOrder(7, 9.5, {AMERICANO: 2}),
    PastOrder(5, 13.1, {"Cappuccino": 1, "Ham and cheese sandwich": 1}, OrderMode.DRIVE),
    PastOrder(4, 16.2, {"Caffè mocha": 2, "Basque cheesecake": 1}, OrderMode.DELIVERY),
    PastOrder(2, 9.4, {AMERICANO: 1, "Hanjan blend beans": 1}),
    PastOrder(1, 12.9, {LATTE: 2}, OrderMode.DRIVE),
)


def seed_history() -> None:
    seed_coupon_templates()
    member = get_seeded_user(constants.MEMBER_EMAIL)
    with travel_to_past_day(HISTORY_DAY_COUNT - 1):
        issue_coupon(get_seeded_template(WELCOME_COUPON), member.id, CouponSource.EVENT)
        adjust_stamps(member, GOODWILL_STAMP_COUNT)
    for past_order in MEMBER_ORDERS:
        seed_order(member, past_order)
    for past_order in SECOND_MEMBER_ORDERS:
        seed_order(get_seeded_user(constants.SECOND_MEMBER_EMAIL), past_order)
    db.session.execute(update(Notification).values(read_at=get_current_time()))
    issue_coupon(get_seeded_template(THANK_YOU_COUPON), member.id, CouponSource.EVENT)


def seed_order(user: User, past_order: PastOrder) -> None:
    with travel_to_past_day(past_order.days_ago, past_order.hour) as clock:
        card = find_main_card(user.id)
        assert card is not None
        if card.balance < MIN_BALANCE:
            load_card(card, TOPUP_AMOUNT)
        request = replace(create_order_request(user, past_order), card_id=card.id)
        total = prepare_checkout(user.id, request, card).price.total
        order = place_order(user.id, replace(request, expected_total=total))
        if past_order.is_cancelled:
            cancel_order(user.id, order.id)
        while next_statuses := list_next_statuses(order):
            clock.shift(STEP_DURATION)
            advance_order(order, next_statuses[0])


def create_order_request(user: User, past_order: PastOrder) -> OrderRequest:
    store = get_seeded_store("성수 연무장점" if past_order.mode is OrderMode.PICKUP else "성수 DT점")
    return OrderRequest(
        store_id=store.id,
        mode=past_order.mode,
        items=[
            LineRequest(menu_item_id=get_seeded_item(name_en).id, quantity=quantity)
            for name_en, quantity in past_order.quantities.items()
        ],
        coupon_id=list_active_coupons(user.id)[-1].id if past_order.uses_stamp_coupon else None,
        plate="152가 3018",
        delivery_address="서울 성동구 왕십리로 83, 1204호",
        lat=37.5462,
        lng=127.0453,
    )
