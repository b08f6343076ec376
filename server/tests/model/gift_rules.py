from hypothesis.stateful import precondition, rule

from tests.model.base_machine import amounts, behaviors, indexes, select_item
from tests.model.card_rules import CardRules
from tests.model.state import Card, Gift


class GiftRules(CardRules):
    def send_gift(self, sender, amount, source, *, is_allowed):
        """Return the gift's card, or None if the gift is refused."""
        [recipient] = [member for member in self.chain.members if member is not sender]
        today = self.chain.now.date()
        daily_total = sum(gift.amount for gift in sender.sent_gifts if gift.time.date() == today)
        is_allowed &= daily_total + amount <= 500_000
        body = {"recipientPhone": recipient.phone, **source}
        if not (response := self.check_money_request(sender.client, "/gifts", body, is_allowed=is_allowed)):
            return None
        gift = Gift(sender, recipient, Card(), amount, self.chain.now, claim_code=response.json["claimCode"])
        sender.sent_gifts.append(gift)
        return gift.card

    @rule(index=indexes, amount=amounts, behavior=behaviors)
    def buy_gift(self, index, amount, behavior):
        sender = select_item(self.chain.members, index)
        source = {
            "design": "birthday",
            "amount": amount,
            "paymentMethodId": sender.payment_method_ids[behavior],
        }
        is_allowed = sender.can_load(amount) and behavior == "approve"
        if gift_card := self.send_gift(sender, amount, source, is_allowed=is_allowed):
            self.chain.charge_topup(gift_card, amount, kind="move")

    @rule(index=indexes)
    def gift_unused_card(self, index):
        card, sender, _path = self.select_card(index)
        is_unused = card.status == "active" and card.is_mobile and not card.has_debit()
        is_allowed = is_unused and 10_000 <= card.balance <= 100_000 and not sender.has_open_order(card)
        if gift_card := self.send_gift(sender, card.balance, {"cardId": card.id}, is_allowed=is_allowed):
            self.chain.move_balance(card, gift_card)
            sender.deactivate_card(card, "closed")

    def list_claimable_gifts(self):
        return [gift for gift in self.chain.gifts if gift.recipient in self.chain.members]

    @precondition(lambda self: self.list_claimable_gifts())
    @rule(index=indexes)
    def claim_gift(self, index):
        gift = select_item(self.list_claimable_gifts(), index)
        is_allowed = gift.is_waiting and gift.recipient.can_load(gift.amount)
        if self.check_request(
            gift.recipient.client.post, f"/gifts/{gift.claim_code}/claim", is_allowed=is_allowed
        ):
            gift.is_waiting = False
            gift.recipient.activate_card(gift.card)

    @precondition(lambda self: self.chain.gifts)
    @rule(index=indexes)
    def cancel_gift(self, index):
        gift = select_item(self.chain.gifts, index)
        path = f"/gifts/{gift.claim_code}/cancel"
        if self.check_request(gift.sender.client.post, path, is_allowed=gift.is_waiting):
            self.chain.refund_gift(gift)
