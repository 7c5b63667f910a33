"""For a longer run: `pytest tests/state_machine -s --step-count 10000 --seed 1`."""

import math
from collections import Counter
from random import Random

import hypothesis
import pytest
from hypothesis.stateful import run_state_machine_as_test

from tests.state_machine.machine import OPENING_BALANCES, MoneyStateMachine
from tests.state_machine.server_driver import create_customer

CUSTOMER_NAMES = ["Mia Tran", "Jack Smith", "Anika Rao"]
MAX_STEPS_PER_EXAMPLE = 100


def run_examples(customers, step_counts, *, example_count, seed):
    @hypothesis.seed(seed)
    def create_machine():
        return MoneyStateMachine(customers, step_counts)

    settings = hypothesis.settings(
        max_examples=example_count,
        stateful_step_count=MAX_STEPS_PER_EXAMPLE,
        deadline=None,
        # Shrinking replays whole examples against the database, for minutes.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    run_state_machine_as_test(create_machine, settings=settings)


@pytest.mark.django_db(transaction=True)
def test_server_agrees_with_the_reference_model_after_every_step(pytestconfig):
    customers = [create_customer(name, OPENING_BALANCES) for name in CUSTOMER_NAMES]
    random = Random(pytestconfig.getoption("seed"))
    step_counts = Counter()

    # Hypothesis ends some examples early, so the steps that ran are counted.
    while (remaining_count := pytestconfig.getoption("step_count") - step_counts.total()) > 0:
        # The first example of each run is the minimal one, whatever the seed.
        example_count = 1 + math.ceil(remaining_count / MAX_STEPS_PER_EXAMPLE)
        run_examples(customers, step_counts, example_count=example_count, seed=random.random())

    for (rule_name, outcome), step_count in sorted(step_counts.items()):
        print(f"{step_count:7}  {rule_name}: {outcome}")
    print(f"{step_counts.total():7}  steps")
