"""Rules for disputes and for the operators' queue of refunds."""

from collections.abc import Callable
from operator import attrgetter

from tests.state_machine.accounts import Account
from tests.state_machine.amounts import Amounts, add_amounts, convert_to_aud, subtract_amounts
from tests.state_machine.card_rules import CardRules
from tests.state_machine.machine import check_unchanged
from tests.state_machine.server_driver import (
    ACCEPTED,
    attempt_action,
    review_dispute,
    review_excess_refund,
)
from tests.state_machine.snapshots import take_snapshot


def _apply_decision(account: Account, decide: Callable, *args: object) -> Amounts:
    """Apply an operator's decision, and return what it credited."""
    attempt_action(decide, *args)
    credits = take_snapshot(account.driver.user).sum_rows("refund")
    return subtract_amounts(credits, account.after.sum_rows("refund"))


class OperatorRules(CardRules):
    def __init__(self, *args):
        super().__init__(*args)
        self.disputes = []

    def open_dispute(self):
        account, log = self.generator.choice(self.purchases)
        rows = account.after.filter_by_merchant(log.merchant.name).rows
        payments = [row for row in rows if row.kind == "card_purchase" and row.state == "settled"]
        if not payments:
            return
        row = min(payments, key=lambda row: (row.parent_id is not None, row.amount))
        outcome, dispute = self.run_step(account.driver.open_dispute, row.id)
        check_unchanged(*self.accounts)
        if outcome == ACCEPTED:
            self.disputes.append((account, log, dispute))

    def review_dispute(self):
        """Decide a dispute, which can already have been decided."""
        if not self.disputes:
            return
        account, log, dispute = self.generator.choice(self.disputes)
        is_upheld = self.generator.choose_flag(0.8)
        credits = _apply_decision(account, review_dispute, dispute, is_upheld)
        log.dispute_credits = add_amounts(log.dispute_credits, credits)
        self.finish_step("review_dispute", "credited" if credits else "not credited", log.id)
        assert is_upheld or not credits

    def review_excess_refund(self):
        account = self.choose_account()
        refunds = [refund for refund in account.after.excess_refunds if refund.state == "open"]
        if not refunds:
            return
        refund = max(refunds, key=attrgetter("amount_aud", "merchant_name"))
        [log] = [log for log in account.purchase_logs if log.merchant.name == refund.merchant_name]
        state = self.generator.choice(["credited", "returned"])
        credits = _apply_decision(account, review_excess_refund, refund.id, state)
        log.excess_credits = add_amounts(log.excess_credits, credits)
        self.finish_step("review_excess_refund", state, log.id)
        expected_aud = refund.amount_aud if state == "credited" else 0
        error_aud = abs(convert_to_aud(credits, self.rates) - expected_aud)
        assert error_aud <= log.compute_tolerance_aud(self.rates)
