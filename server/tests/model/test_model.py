"""Random sequences of every money and reward operation, compared with a simple model after each step."""

import os

from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.model.base_machine import BaseMachine
from tests.model.gift_rules import GiftRules
from tests.model.payout_rules import PayoutRules
from tests.model.sale_rules import SaleRules

STEP_COUNT = int(os.environ.get("MODEL_STEPS", "1000"))
FIRST_SEED = int(os.environ.get("MODEL_SEED", "1"))
BATCH_SETTINGS = settings(
    max_examples=8, stateful_step_count=120, deadline=None, database=None, suppress_health_check=HealthCheck
)


class ChainMachine(SaleRules, GiftRules, PayoutRules):
    pass


def test_server_agrees_with_the_model():
    batch_seed = FIRST_SEED
    while BaseMachine.step_count < STEP_COUNT:
        run_state_machine_as_test(seed(batch_seed)(lambda: ChainMachine()), settings=BATCH_SETTINGS)
        batch_seed += 1
    print(f"{BaseMachine.step_count} steps, seeds {FIRST_SEED} to {batch_seed - 1}")
