from datetime import timedelta

from hypothesis import strategies
from hypothesis.stateful import precondition, rule

from tests.factories.coupons import CouponTemplateFactory
from tests.model.base_machine import LATTE_PRICE, SANDWICH_PRICE, behaviors, indexes, select_item
from tests.model.card_rules import CardRules
from tests.model.state import Coupon, Sale

NEXT_STATUSES = {"placed": "accepted", "accepted": "ready", "ready": "completed"}

latte_counts = strategies.sampled_from([2, 0, 1, 5, 13, 18])
coupon_indexes = strategies.none() | indexes


class SaleRules(CardRules):
    def price_sale(self, member, latte_count, coupon_index):
        """Return the lines, the coupon, the total, and whether the coupon is accepted."""
        items = [{"menuItemId": self.sandwich_id, "quantity": 1}]
        if latte_count:
            items.append({"menuItemId": self.latte_id, "quantity": latte_count})
        subtotal = SANDWICH_PRICE + latte_count * LATTE_PRICE
        if coupon_index is None or not member.coupons:
            return items, None, subtotal, True
        coupon = select_item(member.coupons, coupon_index)
        discount = min(subtotal, coupon.amount_off or (LATTE_PRICE if latte_count else 0))
        return items, coupon, subtotal - discount, discount > 0 and self.chain.is_coupon_usable(coupon)

    @rule(
        index=indexes,
        latte_count=latte_counts,
        coupon_index=coupon_indexes,
        source=strategies.sampled_from(["card", "card", "split", "method"]),
        behavior=behaviors,
    )
    def place_order(self, index, latte_count, coupon_index, source, behavior):
        card, member, _path = self.select_card(index)
        items, coupon, total, is_allowed = self.price_sale(member, latte_count, coupon_index)
        card_amount = {"card": total, "split": min(total, card.balance), "method": 0}[source]
        body = {"storeId": self.store_id, "mode": "pickup", "items": items, "expectedTotal": total}
        if coupon:
            body["couponId"] = coupon.id
        if source != "method":
            body["cardId"] = card.id
            is_allowed &= card.status == "active" and card_amount <= card.balance
        if source != "card":
            body["paymentMethodId"] = member.payment_method_ids[behavior]
            is_allowed &= card_amount == total or behavior == "approve"
        if order := self.check_money_request(member.client, "/orders", body, is_allowed=is_allowed):
            card = None if source == "method" else card
            shares = (card_amount, total - card_amount)
            sale = Sale(
                member, card, coupon, latte_count, *shares, "placed", self.chain.now, id=order.json["id"]
            )
            self.chain.pay_sale(sale)

    @rule(
        index=indexes, latte_count=latte_counts, coupon_index=coupon_indexes, is_split=strategies.booleans()
    )
    def pay_in_store(self, index, latte_count, coupon_index, is_split):
        card, member, _path = self.select_card(index)
        if not (barcode := self.get_barcode(card)):
            return
        items, coupon, total, is_allowed = self.price_sale(member, latte_count, coupon_index)
        card_amount = min(total, card.balance) if is_split else total
        body = {"barcode": barcode, "items": items, "externalAmount": total - card_amount}
        if coupon:
            body["couponBarcode"] = coupon.barcode
        is_allowed &= card_amount <= card.balance
        if receipt := self.check_money_request(self.staff, "/staff/payments", body, is_allowed=is_allowed):
            shares = (card_amount, total - card_amount)
            sale = Sale(
                member, card, coupon, latte_count, *shares, None, self.chain.now, id=receipt.json["id"]
            )
            self.chain.pay_sale(sale)
            self.chain.earn_rewards(sale)

    def list_orders(self):
        return [sale for sale in self.chain.sales if sale.order_status]

    @precondition(lambda self: any(sale.is_open for sale in self.chain.sales))
    @rule(index=indexes, step_count=strategies.integers(1, 3))
    def advance_order(self, index, step_count):
        order = select_item([sale for sale in self.chain.sales if sale.is_open], index)
        for _ in range(step_count):
            if status := NEXT_STATUSES.get(order.order_status):
                self.check_request(self.staff.post, f"/staff/orders/{order.id}/status", {"status": status})
                self.chain.set_order_status(order, status)

    @precondition(lambda self: self.list_orders())
    @rule(index=indexes)
    def cancel_order(self, index):
        order = select_item(self.list_orders(), index)
        is_allowed = order.order_status in ("placed", "cancelled")
        self.check_request(order.member.client.post, f"/orders/{order.id}/cancel", is_allowed=is_allowed)
        if order.order_status == "placed":
            self.chain.set_order_status(order, "cancelled")
            self.chain.refund_sale(order, is_member_cancellation=True)

    @precondition(lambda self: self.list_orders())
    @rule(index=indexes)
    def reject_order(self, index):
        order = select_item(self.list_orders(), index)
        body = {"status": "rejected", "reason": "재료 소진"}
        is_allowed = order.is_open or order.order_status == "rejected"
        self.check_request(self.staff.post, f"/staff/orders/{order.id}/status", body, is_allowed=is_allowed)
        if order.is_open:
            self.chain.set_order_status(order, "rejected")
            self.chain.refund_sale(order)

    @precondition(lambda self: self.chain.sales)
    @rule(index=indexes)
    def refund_sale(self, index):
        sale = select_item(self.chain.sales, index)
        is_recent = self.chain.now <= sale.status_time + timedelta(days=7)
        if sale.order_status:
            path = f"/staff/orders/{sale.id}/refund"
            is_allowed = sale.order_status == "completed" and (is_recent or sale.is_refunded)
        else:
            path = f"/staff/payments/{sale.id}/refund"
            is_allowed = is_recent and not sale.is_refunded
        if self.check_request(self.staff.post, path, is_allowed=is_allowed) and not sale.is_refunded:
            self.chain.refund_sale(sale)

    @rule(index=indexes, stamp_change=strategies.sampled_from([-3, 1, 11, 12]))
    def adjust_stamps(self, index, stamp_change):
        member = select_item(self.chain.members, index)
        path = f"/admin/members/{member.id}/stamp-adjustments"
        body = {"stampChange": stamp_change, "reason": "적립 누락"}
        if self.check_money_request(
            self.operator, path, body, is_allowed=member.stamp_count + stamp_change >= 0
        ):
            self.chain.add_stamps(member, stamp_change)

    @rule(index=indexes, amount_off=strategies.sampled_from([2_000, 7_000]))
    def issue_event_coupon(self, index, amount_off):
        member = select_item(self.chain.members, index)
        template = CouponTemplateFactory(kind="amount_off", value=amount_off, valid_day_count=2)
        body = {"templateId": template.id, "audience": "member", "userId": member.id}
        self.check_money_request(self.operator, "/admin/coupon-events", body, is_allowed=True)
        member.coupons.append(Coupon("event", amount_off, self.chain.now + timedelta(days=2)))
