"""Each invariant of `flask audit-ledger`, on rows corrupted to break it."""

import pytest
from sqlalchemy import text

from hanjan.extensions import db
from hanjan.services.ledger_audit.invariants import INVARIANTS
from tests.support.audit import find_ledger_violations
from tests.support.client import run_isolated
from tests.support.database import allow_ledger_changes

# The start of an invariant's description, and a statement that breaks it and returns the row to be named.
CORRUPTIONS = [
    ("A card's balance", "UPDATE cards SET balance = balance + 1 WHERE is_main RETURNING id"),
    (
        "Each balanceAfter",
        "UPDATE card_transactions SET balance_after = 1 WHERE order_id IS NOT NULL RETURNING id",
    ),
    ("A charge is applied", "UPDATE payments SET amount = amount + 1 WHERE purpose = 'topup' RETURNING id"),
    (
        "A charge is applied",
        "UPDATE payments SET status = 'declined', applied_at = NULL WHERE purpose = 'topup' RETURNING id",
    ),
    ("An applied charge", "UPDATE payments SET status = 'cancelled' WHERE purpose = 'topup' RETURNING id"),
    ("A sale's card share", "UPDATE orders SET refunded_at = now() RETURNING id"),
    (
        "A sale's card share",
        "UPDATE store_payments SET card_amount = card_amount - 1, external_amount = 1 RETURNING id",
    ),
    ("Both sides", "UPDATE card_transactions SET amount = amount + 1 WHERE type = 'gift_in' RETURNING id"),
    ("An unclaimed gift", "UPDATE gifts SET amount = amount + 1 RETURNING id"),
    ("A cash-out", "UPDATE cash_outs SET status = 'rejected' RETURNING id"),
    ("Money in", "UPDATE cash_outs SET amount = amount + 7 RETURNING 7"),
    ("Tam and stamps", "UPDATE users SET tam_total = tam_total + 1 WHERE role = 'member' RETURNING id"),
    ("Tam and stamps", "UPDATE users SET stamp_count = stamp_count + 1 WHERE role = 'member' RETURNING id"),
    (
        "A used coupon",
        "UPDATE store_payments SET coupon_id = (SELECT coupon_id FROM orders) RETURNING coupon_id",
    ),
    ("A used coupon", "UPDATE coupons SET status = 'active' RETURNING id"),
]


def corrupt_rows(statement):
    with allow_ledger_changes():
        return str(db.session.scalar(text(statement)))


def run_audit(app):
    return run_isolated(app.test_cli_runner().invoke, args=["audit-ledger"])


def test_every_invariant_has_a_corruption():
    prefixes = tuple(prefix for prefix, _statement in CORRUPTIONS)

    assert all(invariant.description.startswith(prefixes) for invariant in INVARIANTS)


@pytest.mark.parametrize(("prefix", "statement"), CORRUPTIONS, ids=[prefix for prefix, _ in CORRUPTIONS])
def test_invariant_names_the_corrupted_row(money_history, prefix, statement):
    row_name = corrupt_rows(statement)

    violations = find_ledger_violations()

    assert [
        rows
        for description, rows in violations.items()
        if description.startswith(prefix) and row_name in rows
    ]


def test_command_succeeds_on_a_sound_ledger(app, money_history):
    assert run_audit(app).exit_code == 0


def test_command_fails_and_prints_the_row(app, money_history):
    card_id = corrupt_rows("UPDATE cards SET balance = balance + 1 WHERE is_main RETURNING id")

    result = run_audit(app)

    assert (result.exit_code, f"card {card_id}" in result.output) == (1, True)
