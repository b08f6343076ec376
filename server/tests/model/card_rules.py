from datetime import timedelta

from hypothesis import strategies
from hypothesis.stateful import precondition, rule

from dev.physical_cards import create_test_card, derive_pin, derive_verification_value
from hanjan.extensions import db
from hanjan.models.cards import CardTransaction
from hanjan.services.cards.physical import compute_pin_digest
from tests.model.base_machine import BaseMachine, amounts, behaviors, indexes, select_item
from tests.model.state import AutoTopup, Card
from tests.support.database import list_rows


class CardRules(BaseMachine):
    def select_card(self, index):
        card = select_item(self.chain.cards, index)
        return card, card.owner, f"/cards/{card.id}"

    def get_barcode(self, card):
        """Return None for a frozen or closed card, which gets no code."""
        is_active = card.status == "active"
        response = self.check_request(
            card.owner.client.post, f"/cards/{card.id}/barcode", is_allowed=is_active
        )
        return response and response.json["barcode"]

    @rule(index=indexes, amount=amounts, behavior=behaviors)
    def buy_card(self, index, amount, behavior):
        member = select_item(self.chain.members, index)
        body = {"design": "bojagi", "amount": amount, "paymentMethodId": member.payment_method_ids[behavior]}
        is_allowed = member.can_load(amount) and behavior == "approve"
        if self.check_money_request(member.client, "/cards/mobile", body, is_allowed=is_allowed):
            self.chain.charge_topup(member.activate_card(Card()), amount)

    @rule(index=indexes, amount=amounts)
    def sell_and_register_physical_card(self, index, amount):
        member, card = select_item(self.chain.members, index), Card(is_mobile=False)
        number = create_test_card(0).number
        db.session.commit()
        body = {"barcode": number + derive_verification_value(number), "amount": amount}
        if not (
            sale := self.check_money_request(self.staff, "/staff/topups", body, is_allowed=amount <= 100_000)
        ):
            return
        self.chain.add_entry(card, "store_topup", amount, sale.json["id"])
        body = {"number": number, "pinHash": compute_pin_digest(number, derive_pin(number))}
        if self.check_request(
            member.client.post, "/cards/register", body, is_allowed=member.can_load(amount)
        ):
            member.activate_card(card)

    @rule(index=indexes, amount=amounts, behavior=behaviors)
    def top_up_in_app(self, index, amount, behavior):
        card, member, path = self.select_card(index)
        body = {"amount": amount, "paymentMethodId": member.payment_method_ids[behavior]}
        is_allowed = card.status == "active" and member.can_load(amount) and behavior == "approve"
        if self.check_money_request(member.client, f"{path}/topup", body, is_allowed=is_allowed):
            self.chain.charge_topup(card, amount)

    @rule(index=indexes, amount=amounts)
    def top_up_in_store(self, index, amount):
        card, member, _path = self.select_card(index)
        if not (barcode := self.get_barcode(card)):
            return
        body = {"barcode": barcode, "amount": amount}
        if receipt := self.check_money_request(
            self.staff, "/staff/topups", body, is_allowed=member.can_load(amount)
        ):
            self.chain.add_entry(card, "store_topup", amount, receipt.json["id"])

    def list_topups(self, kind):
        return [(card, entry) for card in self.chain.cards for entry in card.entries if entry.kind == kind]

    @precondition(lambda self: self.list_topups("topup"))
    @rule(index=indexes)
    def cancel_topup(self, index):
        card, topup = select_item(self.list_topups("topup"), index)
        path = f"/cards/{card.id}/transactions/{find_topup_id(card, topup)}/cancel"
        is_unused = not card.has_debit(card.entries.index(topup))
        is_allowed = is_unused and self.chain.now <= topup.time + timedelta(days=7)
        if self.check_money_request(card.owner.client, path, is_allowed=is_allowed):
            card.entries.remove(topup)
            self.chain.charged_total -= topup.amount

    @precondition(lambda self: self.list_topups("store_topup"))
    @rule(index=indexes)
    def cancel_store_topup(self, index):
        card, topup = select_item(self.list_topups("store_topup"), index)
        is_unused = not card.has_debit(card.entries.index(topup))
        is_allowed = is_unused and topup.time.date() == self.chain.now.date()
        if self.check_request(self.staff.post, f"/staff/topups/{topup.id}/cancel", is_allowed=is_allowed):
            card.entries.remove(topup)

    @rule(index=indexes)
    def toggle_freeze(self, index):
        card, member, path = self.select_card(index)
        if card.status == "frozen":
            self.check_request(member.client.post, f"{path}/unfreeze")
            member.activate_card(card)
        elif self.check_request(member.client.post, f"{path}/freeze", is_allowed=card.status == "active"):
            member.deactivate_card(card, "frozen")

    @rule(index=indexes)
    def set_main_card(self, index):
        card, member, path = self.select_card(index)
        if self.check_request(member.client.post, f"{path}/main", is_allowed=card.status == "active"):
            member.main_card = card

    @rule(index=indexes, target_index=strategies.none() | indexes)
    def transfer_balance(self, index, target_index):
        card = select_item(
            [card for card in self.chain.cards if card.status == "frozen"] or self.chain.cards, index
        )
        member = card.owner
        target_card = None if target_index is None else select_item(member.cards, target_index)
        body = {"targetCardId": target_card.id} if target_card else {}
        is_target_usable = target_card is None or target_card.status == "active"
        is_allowed = card.status == "frozen" and card.balance > 0 and is_target_usable
        if self.check_money_request(member.client, f"/cards/{card.id}/transfer", body, is_allowed=is_allowed):
            self.chain.move_balance(card, target_card or member.activate_card(Card()))

    @rule(index=indexes)
    def delete_card(self, index):
        card = select_item([card for card in self.chain.cards if not card.balance] or self.chain.cards, index)
        is_allowed = card.status != "closed" and not card.balance and not card.owner.has_open_order(card)
        if self.check_request(card.owner.client.delete, f"/cards/{card.id}", is_allowed=is_allowed):
            card.owner.deactivate_card(card, "closed")

    @rule(index=indexes, threshold=strategies.sampled_from([None, 10_000, 100_000]), behavior=behaviors)
    def set_auto_topup(self, index, threshold, behavior):
        card, member, path = self.select_card(index)
        mode = {"mode": "threshold", "threshold": threshold} if threshold else {"mode": "monthly"}
        body = {
            **mode,
            "amount": 100_000,
            "paymentMethodId": member.payment_method_ids[behavior],
            "enabled": True,
        }
        if not self.check_request(
            member.client.put, f"{path}/autotopup", body, is_allowed=card.status == "active"
        ):
            return
        previous, today = card.auto_topup, self.chain.now.date()
        day_of_month = None if threshold else (previous and previous.day_of_month) or today.day
        fail_count = previous.fail_count if previous and previous.is_enabled else 0
        card.auto_topup = AutoTopup(100_000, behavior, threshold, day_of_month, fail_count=fail_count)
        if day_of_month:
            card.auto_topup.schedule_next_run(today)


def find_topup_id(card, topup):
    """The response to a top-up is the card, so its ledger row is found by position."""
    rows = list_rows(CardTransaction, card_id=card.id)
    cancelled_ids = {row.source_transaction_id for row in rows}
    topup_rows = [
        row for row in rows if row.type == "topup" and row.payment_id and row.id not in cancelled_ids
    ]
    return topup_rows[[entry for entry in card.entries if entry.kind == "topup"].index(topup)].id
