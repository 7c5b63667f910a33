"""Rules for the operators' queue of refunds."""

from collections.abc import Callable
from operator import attrgetter

from tests.state_machine.accounts import Account
from tests.state_machine.amounts import Amounts, add_amounts, convert_to_aud, subtract_amounts
from tests.state_machine.card_rules import CardRules
from tests.state_machine.server_driver import (
    attempt_action,
    review_excess_refund,
)
from tests.state_machine.snapshots import CREDIT_ROW_KINDS, take_snapshot


def apply_decision(account: Account, decide: Callable, *args: object) -> Amounts:
    """Apply an operator's decision, and return what it credited."""
    attempt_action(decide, *args)
    credits = take_snapshot(account.driver.user).sum_rows(*CREDIT_ROW_KINDS)
    return subtract_amounts(credits, account.after.sum_rows(*CREDIT_ROW_KINDS))


class OperatorRules(CardRules):
    def review_excess_refund(self):
        account = self.choose_account()
        refunds = [refund for refund in account.after.excess_refunds if refund.state == "open"]
        if not refunds:
            return
        refund = max(refunds, key=attrgetter("amount_aud", "merchant_name"))
        [log] = [log for log in account.purchase_logs if log.merchant.name == refund.merchant_name]
        state = self.generator.choice(["credited", "returned"])
        credits = apply_decision(account, review_excess_refund, refund.id, state)
        log.excess_credits = add_amounts(log.excess_credits, credits)
        self.finish_step("review_excess_refund", state, log.id)
        expected_aud = refund.amount_aud if state == "credited" else 0
        error_aud = abs(convert_to_aud(credits, self.rates) - expected_aud)
        assert error_aud <= log.compute_tolerance_aud(self.rates)
