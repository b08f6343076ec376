"""The model's operations that touch more than one of its objects."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from tests.model.state import Coupon, Entry, Member

ORDER_TIMEOUTS = {"placed": timedelta(minutes=10), "accepted": timedelta(days=1), "ready": timedelta(hours=3)}


@dataclass
class Chain:
    # In Asia/Seoul.
    now: datetime
    members: list[Member] = field(default_factory=list)
    # What the payment gateway has taken and not returned.
    charged_total: int = 0

    @property
    def cards(self):
        return [card for member in self.members for card in member.cards]

    @property
    def sales(self):
        return [sale for member in self.members for sale in member.sales]

    @property
    def gifts(self):
        return [gift for member in self.members for gift in member.sent_gifts]

    @property
    def cash_outs(self):
        return [cash_out for member in self.members for cash_out in member.cash_outs]

    def add_entry(self, card, kind, amount, entry_id=None):
        if amount:
            card.entries.append(Entry(kind, amount, self.now, entry_id))

    def charge_topup(self, card, amount, kind="topup"):
        self.charged_total += amount
        self.add_entry(card, kind, amount)

    def move_balance(self, source_card, target_card):
        self.add_entry(target_card, "move", source_card.balance)
        self.add_entry(source_card, "move", -source_card.balance)

    def is_coupon_usable(self, coupon):
        return coupon.status == "active" and coupon.expires_at > self.now

    def pay_sale(self, sale):
        sale.member.sales.append(sale)
        if sale.order_status:
            self.charged_total += sale.external_amount
        if sale.coupon:
            sale.coupon.status = "used"
        if sale.card_amount:
            self.add_entry(sale.card, "pay", -sale.card_amount)
            setting = sale.card.auto_topup
            if setting and setting.is_enabled and sale.card.balance < (setting.threshold or 0):
                self.run_auto_topup(sale.card)

    def set_order_status(self, order, status):
        order.order_status, order.status_time = status, self.now
        if status == "completed":
            self.earn_rewards(order)

    def refund_sale(self, sale, *, is_member_cancellation=False):
        sale.is_refunded = True
        if sale.order_status:
            self.charged_total -= sale.external_amount
        if sale.card_amount:
            self.add_entry(sale.member.get_refund_card(sale.card), "refund", sale.card_amount)
        if sale.coupon:
            sale.coupon.status = "active"
            if not is_member_cancellation:
                sale.coupon.expires_at = max(sale.coupon.expires_at, self.now + timedelta(days=1))
        self.reverse_rewards(sale.member, sale.earned_count)

    def earn_rewards(self, sale):
        if sale.card and not sale.external_amount:
            sale.earned_count = sale.latte_count
        member = sale.member
        member.tam_total += sale.earned_count
        member.highest_tam_total = max(member.highest_tam_total, member.tam_total)
        self.add_stamps(member, sale.earned_count)

    def add_stamps(self, member, stamp_change):
        coupon_count, member.stamp_count = divmod(member.stamp_count + stamp_change, 12)
        member.coupons += [Coupon("stamp", None, self.now + timedelta(days=30)) for _ in range(coupon_count)]

    def reverse_rewards(self, member, earned_count):
        for coupon in reversed(member.coupons):
            if (
                member.stamp_count < earned_count
                and coupon.source == "stamp"
                and self.is_coupon_usable(coupon)
            ):
                coupon.status = "revoked"
                member.stamp_count += 12
        member.stamp_count = max(0, member.stamp_count - earned_count)
        member.tam_total -= earned_count

    def refund_gift(self, gift):
        gift.is_waiting = False
        if gift.sender.main_card:
            self.move_balance(gift.card, gift.sender.main_card)
        else:
            gift.sender.activate_card(gift.card)

    def run_auto_topup(self, card):
        setting, member = card.auto_topup, card.owner
        daily_total = sum(
            entry.amount
            for owned_card in member.cards
            for entry in owned_card.entries
            if entry.kind == "auto_topup" and entry.time.date() == self.now.date()
        )
        if not member.can_load(setting.amount) or daily_total + setting.amount > 300_000:
            return
        if setting.behavior == "approve":
            self.charge_topup(card, setting.amount, "auto_topup")
            setting.fail_count = 0
        else:
            setting.fail_count += 1
            setting.is_enabled = setting.fail_count < 3

    def close_timed_out_orders(self):
        for order in self.sales:
            if not order.is_open or self.now < order.status_time + ORDER_TIMEOUTS[order.order_status]:
                continue
            if order.order_status == "ready":
                self.set_order_status(order, "completed")
            else:
                self.set_order_status(order, "cancelled")
                self.refund_sale(order)

    def refund_expired_gifts(self):
        for gift in self.gifts:
            if gift.is_waiting and self.now >= gift.time + timedelta(days=30):
                self.refund_gift(gift)

    def run_monthly_topups(self):
        for card in self.cards:
            setting = card.auto_topup
            if (
                setting
                and setting.is_enabled
                and setting.day_of_month
                and setting.next_run_date <= self.now.date()
            ):
                setting.schedule_next_run(self.now.date())
                if card.status == "active":
                    self.run_auto_topup(card)
