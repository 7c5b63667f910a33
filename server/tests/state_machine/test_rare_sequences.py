"""Fixed sequences that a random run seldom reaches. The machine's properties check each step."""

from datetime import timedelta
from decimal import Decimal

import pytest

from tests.state_machine.generator import InputGenerator
from tests.state_machine.issuer import EventTemplate, Merchant, PurchaseLog, build_event
from tests.state_machine.machine import START_TIME
from tests.state_machine.server_driver import UserDriver
from tests.state_machine.test_state_machine import MoneyStateMachine
from tests.state_machine.top_up_rules import TopUpTerms


@pytest.fixture
def machine(db, clock):
    clock.move_to(START_TIME, tick=False)
    drivers = [UserDriver(name, {"AUD": 500}) for name in ["Mia Tran", "Jack Smith"]]
    return MoneyStateMachine(drivers, InputGenerator(0), clock)


@pytest.mark.parametrize(
    ("hour_count", "is_paused", "expected_balance"),
    [(0, True, 1_090), (2, True, 490), (2, False, 1_100), (21, False, 500)],
)
def test_timed_out_top_up_is_credited_only_while_it_is_retried(
    machine, hour_count, is_paused, expected_balance
):
    account, amount = machine.top_up_account, Decimal(600)
    machine.terms = TopUpTerms(amount, amount, amount, "timeout")
    machine.run_step(account.driver.set_auto_top_up, machine.terms)
    machine.is_top_up_allowed = True
    machine.process_top_ups()
    if is_paused:
        machine.run_step(account.driver.withdraw_money, Decimal(10), [], False)
    machine.clock.shift(timedelta(hours=hour_count))

    machine.advance_clock()

    assert account.after.get_balance("AUD") == expected_balance


def test_increment_takes_over_a_refund_that_repaid_another_dispute(machine):
    account = machine.accounts[0]
    log = PurchaseLog("purchase_1", Merchant("Wattle Books", "AU", "5942", "AUD"), Decimal(40))

    def deliver_event(event_type, purchase_number):
        template = EventTemplate(event_type, purchase_number=purchase_number)
        machine._deliver_event(account, log, build_event(log, template, machine.rates))

    deliver_event("capture", 1)
    machine._review_dispute(account, log, machine._open_dispute(account, log, 100), "uphold", 100)
    deliver_event("refund", 2)

    deliver_event("increment", 2)

    assert account.after.get_balance("AUD") == 500
