from hypothesis import strategies
from hypothesis.stateful import precondition, rule

from hanjan.models.cash_outs import CashOut as CashOutRow
from tests.model.base_machine import indexes, select_item
from tests.model.card_rules import CardRules
from tests.model.state import CashOut
from tests.support.client import ApiClient
from tests.support.database import list_rows

BANK_ACCOUNT = {
    "bankAccount": {"bankName": "한잔은행", "accountNumber": "1234567890", "accountHolder": "회원"}
}


class PayoutRules(CardRules):
    def resolve_cash_out_row(self, cash_out_id, is_paid, *, is_allowed=True):
        action, body = ("pay", None) if is_paid else ("reject", {"reason": "계좌 오류"})
        path = f"/admin/cash-outs/{cash_out_id}/{action}"
        return self.check_request(self.operator.post, path, body, is_allowed=is_allowed)

    @rule(index=indexes)
    def request_cash_out(self, index):
        spent_cards = [card for card in self.chain.cards if card.has_debit()]
        card = select_item(spent_cards or self.chain.cards, index)
        member, path = card.owner, f"/cards/{card.id}/cash-out"
        is_allowed = 0 < card.balance <= card.max_cash_out_balance and not member.has_open_order(card)
        if response := self.check_money_request(member.client, path, BANK_ACCOUNT, is_allowed=is_allowed):
            member.cash_outs.append(CashOut(member, card, card.balance, id=response.json["id"]))
            self.chain.add_entry(card, "cash_out", -card.balance)

    @precondition(lambda self: self.chain.cash_outs)
    @rule(index=indexes, is_paid=strategies.booleans())
    def resolve_cash_out(self, index, is_paid):
        cash_out = select_item(self.chain.cash_outs, index)
        if self.resolve_cash_out_row(cash_out.id, is_paid, is_allowed=cash_out.is_pending):
            cash_out.is_pending = False
            if not is_paid:
                self.chain.add_entry(
                    cash_out.member.get_refund_card(cash_out.card), "refund", cash_out.amount
                )

    @rule(index=indexes, is_paid=strategies.booleans())
    def delete_account(self, index, is_paid):
        member = select_item(self.chain.members, index)
        is_blocked = (
            any(sale.is_open for sale in member.sales)
            or any(gift.is_waiting for gift in member.sent_gifts)
            or any(cash_out.is_pending for cash_out in member.cash_outs)
        )
        if not self.check_request(member.client.delete, "/me", BANK_ACCOUNT, is_allowed=not is_blocked):
            return
        self.repeat_last_request = None
        balance = sum(card.balance for card in member.cards)
        if balance:
            [cash_out] = list_rows(CashOutRow, user_id=member.id, status="pending")
            assert cash_out.amount == balance
            self.resolve_cash_out_row(cash_out.id, is_paid)
        if is_paid or not balance:
            self.replace_member(member)
        else:
            self.restore_member(member)

    def replace_member(self, member):
        self.chain.members = [other for other in self.chain.members if other is not member]
        self.chain.members.append(self.create_member())
        self.buy_card(0, 100_000, "approve")

    def restore_member(self, member):
        member.client = ApiClient(self.app, member.client.user)
        for card in member.cards:
            balance = card.balance
            self.chain.add_entry(card, "cash_out", -balance)
            self.chain.add_entry(card, "refund", balance)
