"""Random money operations on a few members, so that clients contend for the same rows."""

from collections import defaultdict
from dataclasses import dataclass, field

from flask import current_app

from dev.fakes.payment import Behavior
from hanjan.models.accounts import Role
from tests.factories.cards import AutoTopupFactory
from tests.factories.core import CardFactory, MenuItemFactory, PaymentMethodFactory, StoreFactory, UserFactory
from tests.factories.coupons import CouponFactory
from tests.support.client import ApiClient

MEMBER_COUNT = 8
ITEM_PRICE = 9_000
COUPON_VALUE = 2_000
# Operations pick among this many of the newest rows.
RECENT_ROW_COUNT = 6


@dataclass
class Member:
    token: str
    phone: str
    card_id: str
    payment_method_ids: list[str]
    # The id and barcode of each coupon, in the order of use.
    coupons: list[tuple[str, str]] = field(default_factory=list)


def create_token(user):
    return ApiClient(current_app._get_current_object(), user).create_token()


def create_member(coupon_count):
    user = UserFactory()
    card = CardFactory(owner=user, balance=50_000)
    methods = [
        PaymentMethodFactory(user=user, behavior=behavior)
        for behavior in (Behavior.APPROVE, Behavior.DECLINE, Behavior.TIMEOUT)
    ]
    AutoTopupFactory(card=card, payment_method=methods[0], amount=10_000)
    coupons = CouponFactory.create_batch(coupon_count, user=user, value=COUPON_VALUE)
    return Member(
        token=create_token(user),
        phone=user.phone,
        card_id=str(card.id),
        payment_method_ids=[method.id for method in methods],
        coupons=[(str(coupon.id), coupon.barcode) for coupon in coupons],
    )


class Workload:
    """`acknowledged` maps each kind of operation to the results that the server confirmed."""

    def __init__(self, operation_count):
        self.store_id = str(StoreFactory().id)
        self.staff_token = create_token(UserFactory(role=Role.STAFF, store_id=self.store_id))
        self.items = [{"menuItemId": str(MenuItemFactory(price=ITEM_PRICE).id), "quantity": 1}]
        self.members = [create_member(2 + operation_count // 500) for _ in range(MEMBER_COUNT)]
        self.acknowledged = defaultdict(list)

    def run_operation(self, client, random, progress):
        """`progress`, from 0 to 1, moves all clients on to the same next coupon."""
        member = random.choice(self.members)
        coupon = member.coupons[int(progress * len(member.coupons))] if random.random() < 0.2 else None
        operation = random.choices(
            [
                self.top_up,
                self.place_order,
                self.pay_in_store,
                self.buy_gift,
                self.end_gift,
                self.move_order,
                self.refund_payment,
            ],
            weights=[4, 4, 3, 1, 2, 6, 1],
        )[0]
        operation(client, random, member, coupon)

    def record_result(self, kind, result, member=None):
        if result is not None:
            self.acknowledged[kind].append((member, result))

    def select_recent(self, kind, random):
        recent_results = self.acknowledged[kind][-RECENT_ROW_COUNT:]
        return random.choice(recent_results) if recent_results else (None, None)

    def top_up(self, client, random, member, _coupon):
        body = {"amount": 10_000, "paymentMethodId": select_payment_method(member, random)}
        self.record_result("topup", client.post(member.token, f"/cards/{member.card_id}/topup", body))

    def place_order(self, client, random, member, coupon):
        body = {"storeId": self.store_id, "mode": "pickup", "items": self.items, "cardId": member.card_id}
        body["expectedTotal"] = ITEM_PRICE
        if coupon:
            body |= {"couponId": coupon[0], "expectedTotal": ITEM_PRICE - COUPON_VALUE}
        if random.random() < 0.3:
            body |= {"cardAmount": 4_000, "paymentMethodId": select_payment_method(member, random)}
        self.record_result("order", client.post(member.token, "/orders", body), member)

    def pay_in_store(self, client, _random, member, coupon):
        barcode = client.post(member.token, f"/cards/{member.card_id}/barcode")["barcode"]
        body = {"barcode": barcode, "items": self.items} | ({"couponBarcode": coupon[1]} if coupon else {})
        self.record_result("store_payment", client.post(self.staff_token, "/staff/payments", body))

    def buy_gift(self, client, random, member, _coupon):
        recipient = random.choice([other for other in self.members if other is not member])
        body = {
            "recipientPhone": recipient.phone,
            "design": "birthday",
            "amount": 10_000,
            "paymentMethodId": select_payment_method(member, random),
        }
        self.record_result("gift", client.post(member.token, "/gifts", body), (member, recipient))

    def end_gift(self, client, random, _member, _coupon):
        parties, gift = self.select_recent("gift", random)
        if gift:
            action, party = random.choice([("cancel", parties[0]), ("claim", parties[1])])
            self.record_result(
                f"gift_{action}", client.post(party.token, f"/gifts/{gift['claimCode']}/{action}")
            )

    def move_order(self, client, random, _member, _coupon):
        member, order = self.select_recent("order", random)
        if not order:
            return
        staff_path = f"/staff/orders/{order['id']}"
        match random.choice(["cancel", "reject", "refund", "complete", "complete"]):
            case "cancel":
                self.record_result("order_refund", client.post(member.token, f"/orders/{order['id']}/cancel"))
            case "reject":
                body = {"status": "rejected", "reason": "재료 소진"}
                self.record_result(
                    "order_refund", client.post(self.staff_token, f"{staff_path}/status", body)
                )
            case "refund":
                self.record_result("order_refund", client.post(self.staff_token, f"{staff_path}/refund"))
            case "complete":
                for status in ("accepted", "ready", "completed"):
                    result = client.post(self.staff_token, f"{staff_path}/status", {"status": status})
                self.record_result("order_completion", result)

    def refund_payment(self, client, random, _member, _coupon):
        _member, receipt = self.select_recent("store_payment", random)
        if receipt:
            self.record_result(
                "store_refund", client.post(self.staff_token, f"/staff/payments/{receipt['id']}/refund")
            )

    def list_acknowledged_ids(self, kind):
        return sorted(result["id"] for _member, result in self.acknowledged[kind])


def select_payment_method(member, random):
    return random.choices(member.payment_method_ids, weights=[8, 1, 1])[0]
