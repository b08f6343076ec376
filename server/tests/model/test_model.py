"""Random sequences of every money and reward operation, compared with a simple model after each step."""

import os
from functools import partial

from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import initialize, run_state_machine_as_test

from tests.model.base_machine import BaseMachine
from tests.model.gift_rules import GiftRules
from tests.model.payout_rules import PayoutRules
from tests.model.sale_rules import SaleRules

STEP_COUNT = int(os.environ.get("MODEL_STEPS", "700"))
FIRST_SEED = int(os.environ.get("MODEL_SEED", "1"))
BATCH_SETTINGS = settings(
    stateful_step_count=80, deadline=None, database=None, suppress_health_check=HealthCheck
)


class ChainMachine(SaleRules, GiftRules, PayoutRules):
    @initialize(card_count=strategies.integers(1, 5))
    def add_first_rows(self, card_count):
        """Hypothesis turns off a random set of rules in each run, so each starts with rows to act on."""
        self.buy_card(1, 10_000, "approve")
        for _ in range(card_count):
            self.buy_card(0, 100_000, "approve")
        self.check_state()
        self.pay_in_store(0, latte_count=13, coupon_index=None, is_split=False)
        self.place_order(1, latte_count=1, coupon_index=None, source="card", behavior="approve")
        self.buy_gift(1, 10_000, "approve")


def test_server_agrees_with_the_model():
    batch_seed = FIRST_SEED
    while BaseMachine.step_count < STEP_COUNT:
        run_count = min(200, 1 + (STEP_COUNT - BaseMachine.step_count) // 60)
        batch_settings = settings(BATCH_SETTINGS, max_examples=run_count)
        run_state_machine_as_test(seed(batch_seed)(lambda: ChainMachine()), settings=batch_settings)
        batch_seed += 1
    print(f"{BaseMachine.step_count} steps, seeds {FIRST_SEED} to {batch_seed - 1}")
    print(f"Accepted requests: {dict(BaseMachine.accepted_counts.most_common())}")


def test_cash_out_and_transfer_agree_with_the_model():
    """A short random run seldom reaches the states that allow these operations."""
    machine, earlier_counts = ChainMachine(), BaseMachine.accepted_counts.copy()
    steps = [
        partial(machine.add_first_rows, card_count=1),
        partial(machine.request_cash_out, 0),
        partial(machine.resolve_cash_out, 0, is_paid=False),
        partial(machine.toggle_freeze, 0),
        partial(machine.transfer_balance, 0, target_index=None),
        partial(machine.toggle_freeze, 1),
    ]

    try:
        for run_step in steps:
            run_step()
            machine.check_state()
    finally:
        machine.teardown()

    accepted_paths = (BaseMachine.accepted_counts - earlier_counts).keys()
    assert accepted_paths >= {"/cards/*/cash-out", "/cards/*/transfer", "/cards/*/unfreeze"}
