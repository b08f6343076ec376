from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select

from hanjan.extensions import db
from hanjan.services.ledger_audit import card_queries, payment_queries, reward_queries

MAX_REPORTED_ROWS = 100


@dataclass(frozen=True)
class Invariant:
    description: str
    # What the query's first column holds.
    row_name: str
    select_violations: Callable[[], Select[Any]]

    def list_violations(self) -> list[str]:
        return [str(row) for row in db.session.scalars(self.select_violations().limit(MAX_REPORTED_ROWS))]


INVARIANTS = (
    Invariant(
        "A card's balance is the sum of its transactions, and not negative",
        "card",
        card_queries.select_cards_with_wrong_balance,
    ),
    Invariant(
        "Each balanceAfter follows from the row before",
        "card transaction",
        card_queries.select_transactions_out_of_sequence,
    ),
    Invariant(
        "A charge is applied exactly once, or not at all",
        "payment",
        payment_queries.select_payments_not_applied_once,
    ),
    Invariant(
        "An applied charge is returned exactly when its top-up or order is",
        "payment",
        payment_queries.select_payments_with_wrong_refund,
    ),
    Invariant(
        "A sale's card share is debited once, and refunded at most once",
        "order or store payment",
        payment_queries.select_sales_with_wrong_card_share,
    ),
    Invariant(
        "Both sides of each transfer, gift and reversal cancel out",
        "card transaction",
        card_queries.select_unmatched_transactions,
    ),
    Invariant(
        "An unclaimed gift's card holds its amount", "gift", card_queries.select_gifts_with_wrong_balance
    ),
    Invariant(
        "A cash-out is debited once, and credited again only if rejected",
        "cash-out",
        card_queries.select_cash_outs_with_wrong_debit,
    ),
    Invariant(
        "Money in, less sales and money out, equals the balances",
        "difference in won",
        payment_queries.select_total_difference,
    ),
    Invariant(
        "Tam and stamps are the sums of the reward entries, with 0 to 11 stamps",
        "user",
        reward_queries.select_users_with_wrong_rewards,
    ),
    Invariant(
        "A used coupon has exactly one redemption that was not refunded; any other has none",
        "coupon",
        reward_queries.select_coupons_with_wrong_redemptions,
    ),
)
