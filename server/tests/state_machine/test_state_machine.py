"""For a longer run: `pytest tests/state_machine -s --step-count 10000 --seed 1`."""

from collections import Counter

import pytest
import time_machine

from tests.state_machine.card_rules import CardRules
from tests.state_machine.dispute_rules import DisputeRules
from tests.state_machine.generator import InputGenerator
from tests.state_machine.group_rules import GroupRules
from tests.state_machine.load_rules import LoadRules
from tests.state_machine.machine import START_TIME, check_ledger, roll_back_changes
from tests.state_machine.operator_rules import OperatorRules
from tests.state_machine.rate_rules import RateRules
from tests.state_machine.server_driver import UserDriver
from tests.state_machine.top_up_rules import TopUpRules
from tests.state_machine.transfer_rules import TransferRules
from tests.state_machine.withdrawal_rules import WithdrawalRules

# The first user often lacks funds, and the second can reach the daily caps.
OPENING_BALANCES_BY_NAME = {
    "Mia Tran": {"AUD": 500, "EUR": 300, "JPY": 20_000, "IDR": 900_000},
    "Jack Smith": {"AUD": 45_000, "EUR": 150},
}
RULE_COUNT_PER_EXAMPLE = 50
MAX_EXTRA_STEP_COUNT = 5_000
RULE_WEIGHTS = {
    CardRules.start_purchase: 3,
    CardRules.compare_delivery_orders: 4,
    CardRules.continue_purchase: 12,
    CardRules.repeat_event: 2,
    CardRules.set_card_controls: 3,
    DisputeRules.open_dispute: 4,
    DisputeRules.review_dispute: 4,
    DisputeRules.uphold_part_then_repay: 1,
    OperatorRules.review_excess_refund: 3,
    RateRules.advance_clock: 4,
    RateRules.publish_invalid_rate: 1,
    RateRules.publish_misdated_rates: 1,
    RateRules.accept_rate_jump: 0.5,
    RateRules.create_rate_target: 1,
    TransferRules.redeem_quotes: 2,
    TransferRules.load_money: 1,
    LoadRules.load_with_challenge: 1,
    LoadRules.charge_back_load: 1.5,
    TopUpRules.spend_with_top_up: 2,
    TopUpRules.process_top_ups: 1.5,
    TransferRules.send_money: 1,
    TransferRules.pay_bank_account: 1,
    TransferRules.pay_share_twice: 1,
    WithdrawalRules.withdraw_money: 1.5,
    GroupRules.add_expense_twice: 1.5,
    GroupRules.share_purchase: 1.5,
    GroupRules.edit_expense_on_two_phones: 0.5,
    GroupRules.delete_expense_twice: 0.5,
    GroupRules.send_suggested_payment_twice: 1,
    GroupRules.record_suggested_payment: 1,
}


class MoneyStateMachine(DisputeRules, GroupRules, TopUpRules):
    pass


def run_example(drivers, generator):
    """Run one sequence of rules from the opening balances, and return its machine."""
    # Several rules need a purchase to choose from.
    rules = [CardRules.start_purchase]
    rules += [generator.choose_weighted(RULE_WEIGHTS) for _ in range(RULE_COUNT_PER_EXAMPLE)]
    with time_machine.travel(START_TIME, tick=False) as clock, roll_back_changes():
        machine = MoneyStateMachine(drivers, generator, clock)
        try:
            for apply_rule in rules:
                apply_rule(machine)
                check_ledger()
                machine.check_group()
        except Exception as error:
            error.add_note("\n".join(["Steps of this example:", *machine.trace]))
            raise
    return machine


@pytest.mark.django_db(transaction=True)
def test_money_properties_pass_after_every_step(pytestconfig):
    drivers = [UserDriver(name, balances) for name, balances in OPENING_BALANCES_BY_NAME.items()]
    generator = InputGenerator(pytestconfig.getoption("seed"))
    step_counts, case_counts = Counter(), Counter()

    # A run that misses a special case proves nothing about it, so it continues until it has each.
    min_step_count = pytestconfig.getoption("step_count")
    while step_counts.total() < min_step_count or not all(case_counts.values()):
        assert step_counts.total() < min_step_count + MAX_EXTRA_STEP_COUNT, case_counts
        machine = run_example(drivers, generator)
        step_counts.update(machine.step_counts)
        case_counts.update(machine.case_counts)

    for (step_name, outcome), step_count in sorted(step_counts.items()):
        print(f"{step_count:7}  {step_name}: {outcome}")
    print(f"{step_counts.total():7}  steps, which reached these cases:")
    for case_name, case_count in sorted(case_counts.items()):
        print(f"{case_count:7}  {case_name}")
