"""A simple model of the business rules. It imports nothing from the server."""

import calendar
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from itertools import count

next_sequence_number = count().__next__


@dataclass(eq=False)
class Entry:
    kind: str
    amount: int
    time: datetime
    id: str | None = None


@dataclass(eq=False)
class AutoTopup:
    amount: int
    behavior: str
    threshold: int | None
    day_of_month: int | None
    next_run_date: date | None = None
    fail_count: int = 0
    is_enabled: bool = True

    def schedule_next_run(self, today):
        due_date = today + timedelta(days=1)
        while due_date.day != min(self.day_of_month, calendar.monthrange(due_date.year, due_date.month)[1]):
            due_date += timedelta(days=1)
        self.next_run_date = due_date


@dataclass(eq=False)
class Card:
    owner: "Member | None" = None
    status: str = "active"
    is_mobile: bool = True
    # A cancelled top-up leaves the list, as if it had never been made.
    entries: list[Entry] = field(default_factory=list)
    auto_topup: AutoTopup | None = None
    sequence_number: int = field(default_factory=next_sequence_number)
    id: str | None = None

    @property
    def balance(self):
        return sum(entry.amount for entry in self.entries)

    @property
    def max_cash_out_balance(self):
        base_balance = running_balance = 0
        for entry in self.entries:
            running_balance += entry.amount
            if entry.amount > 0 and (entry.kind != "refund" or entry is self.entries[0]):
                base_balance = running_balance
        return base_balance * (40 if base_balance > 10_000 else 20) // 100

    def has_debit(self, start_index=0):
        return any(entry.amount < 0 for entry in self.entries[start_index:])


@dataclass(eq=False)
class Coupon:
    source: str
    # None for a free drink.
    amount_off: int | None
    expires_at: datetime
    status: str = "active"
    id: str | None = None
    barcode: str | None = None


@dataclass(eq=False)
class Sale:
    member: "Member"
    card: Card | None
    coupon: Coupon | None
    latte_count: int
    card_amount: int
    external_amount: int
    # None for a store payment, whose external share the till takes and returns.
    order_status: str | None
    status_time: datetime
    earned_count: int = 0
    is_refunded: bool = False
    id: str | None = None

    @property
    def is_open(self):
        return self.order_status in ("placed", "accepted", "ready")


@dataclass(eq=False)
class Gift:
    sender: "Member"
    recipient: "Member"
    card: Card
    amount: int
    time: datetime
    is_waiting: bool = True
    claim_code: str | None = None


@dataclass(eq=False)
class CashOut:
    member: "Member"
    card: Card
    amount: int
    is_pending: bool = True
    id: str | None = None


@dataclass(eq=False)
class Member:
    id: str
    phone: str
    client: object
    payment_method_ids: dict[str, str]
    cards: list[Card] = field(default_factory=list)
    main_card: Card | None = None
    coupons: list[Coupon] = field(default_factory=list)
    sales: list[Sale] = field(default_factory=list)
    sent_gifts: list[Gift] = field(default_factory=list)
    cash_outs: list[CashOut] = field(default_factory=list)
    tam_total: int = 0
    stamp_count: int = 0
    highest_tam_total: int = 0

    @property
    def level(self):
        return "VIP" if self.highest_tam_total >= 100 else "GOLD" if self.highest_tam_total >= 40 else "BASIC"

    @property
    def remaining_allowance(self):
        held_amount = (
            sum(card.balance for card in self.cards)
            + sum(gift.amount for gift in self.sent_gifts if gift.is_waiting)
            + sum(cash_out.amount for cash_out in self.cash_outs if cash_out.is_pending)
        )
        return max(0, 500_000 - held_amount)

    def can_load(self, amount):
        return amount <= min(100_000, self.remaining_allowance)

    def has_open_order(self, card):
        return any(sale.is_open and sale.card is card for sale in self.sales)

    def activate_card(self, card):
        if card.owner is None:
            self.cards = sorted([*self.cards, card], key=lambda owned_card: owned_card.sequence_number)
        card.owner, card.status = self, "active"
        self.main_card = self.main_card or card
        return card

    def deactivate_card(self, card, status):
        card.status = status
        if self.main_card is card:
            self.main_card = next((other for other in self.cards if other.status == "active"), None)

    def get_refund_card(self, card):
        return card if card.status != "closed" else self.main_card or self.activate_card(Card())
