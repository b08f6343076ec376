"""Two months of counter sales across the chain and a waiting cash-out, for the operator's screens."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.seed.constants import STAFF_STORE_ID
from dev.seed.coupon_templates import WELCOME_COUPON, get_seeded_template
from dev.seed.timeline import HISTORY_DAY_COUNT, travel_to_past_day
from hanjan.clock import get_current_date, get_current_time, get_start_of_day
from hanjan.extensions import db
from hanjan.models.accounts import Role, User
from hanjan.models.cards import Card, CardDesign
from hanjan.models.coupons import CouponSource
from hanjan.models.store_payments import StorePayment
from hanjan.models.stores import Store
from hanjan.services.cards.cash_outs import BankAccount, request_cash_out
from hanjan.services.cards.ownership import activate_card, create_mobile_card
from hanjan.services.cards.topups import credit_topup
from hanjan.services.rewards.coupons import issue_coupon
from hanjan.services.sales.paying import pay_sale

NICKNAMES = ("얼죽아", "모닝커피", "소금빵덕후", "디카페인", "샷추가", "말차한잔", "퇴근길라떼", "텀블러족")
SALE_AMOUNTS = (9_000, 12_500, 14_000, 17_500, 21_000, 28_500)
TOPUP_AMOUNT = 100_000
SALE_DAY_COUNT = 60
COUPON_PROBABILITY = 0.12
OPENING_HOUR, CLOSING_HOUR = 8, 21


@dataclass(frozen=True)
class RegularCustomer:
    card: Card
    staff: User
    store: Store


def seed_chain_activity() -> None:
    random = Random(1)
    stores = select(Store).where(~Store.card_excluded, Store.id != STAFF_STORE_ID).order_by(Store.id)
    with travel_to_past_day(HISTORY_DAY_COUNT):
        customers = [
            create_customer(index, store)
            for index, store in enumerate(db.session.scalars(stores.limit(len(NICKNAMES))).all())
        ]
    elapsed_hours = (get_current_time() - get_start_of_day(get_current_date())) / timedelta(hours=1)
    for days_ago in reversed(range(SALE_DAY_COUNT)):
        hours = sorted(random.uniform(OPENING_HOUR, CLOSING_HOUR) for _ in range(random.randint(4, 7)))
        # Today's sales end before now, and so do yesterday's, which the dashboard compares them with.
        hour_scale = 1 if days_ago > 1 else min(1, elapsed_hours / CLOSING_HOUR)
        for hour in hours:
            with travel_to_past_day(days_ago, hour * hour_scale):
                has_coupon = random.random() < COUPON_PROBABILITY
                seed_sale(random.choice(customers), random.choice(SALE_AMOUNTS), has_coupon=has_coupon)
    seed_cash_out(min(customers, key=lambda customer: customer.card.balance))


def create_customer(index: int, store: Store) -> RegularCustomer:
    member = User(nickname=NICKNAMES[index], phone=f"+82104000{index:04d}")
    staff = User(
        nickname=f"{store.name} 매니저", email=f"store{index}@example.com", role=Role.STAFF, store_id=store.id
    )
    db.session.add_all([member, staff])
    card = create_mobile_card(list(CardDesign)[index % len(CardDesign)])
    activate_card(card, member.id)
    return RegularCustomer(card, staff, store)


def seed_sale(customer: RegularCustomer, amount: int, *, has_coupon: bool = False) -> None:
    card, store_id, staff_id = customer.card, customer.store.id, customer.staff.id
    assert card.owner_id is not None
    if card.balance <= amount:
        credit_topup(card, TOPUP_AMOUNT, store_id=store_id, staff_id=staff_id)
    coupon = None
    if has_coupon:
        coupon = issue_coupon(get_seeded_template(WELCOME_COUPON), card.owner_id, CouponSource.EVENT)
    discount = coupon.value if coupon else 0
    payment = StorePayment(
        user_id=card.owner_id,
        store_id=store_id,
        staff_id=staff_id,
        items=[],
        subtotal=amount,
        discount=discount,
        coupon_id=coupon.id if coupon else None,
        card_id=card.id,
        card_amount=amount - discount,
        balance_after=card.balance - amount + discount,
    )
    pay_sale(payment, card)


def seed_cash_out(customer: RegularCustomer) -> None:
    card = customer.card
    assert card.owner_id is not None
    while card.balance > max(SALE_AMOUNTS):
        seed_sale(customer, max(SALE_AMOUNTS))
    bank_account = BankAccount(bank_name="국민은행", account_number="00000012345678", account_holder="테스트")
    request_cash_out(card.owner_id, card.id, bank_account)
