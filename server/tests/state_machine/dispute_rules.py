"""Rules for disputes of whole purchases, of parts and of holds."""

from tests.state_machine.amounts import add_amounts, convert_to_aud
from tests.state_machine.issuer import EventTemplate, build_event
from tests.state_machine.machine import check_unchanged
from tests.state_machine.operator_rules import OperatorRules, apply_decision
from tests.state_machine.server_driver import ACCEPTED, review_dispute
from tests.state_machine.snapshots import CREDIT_ROW_KINDS

DECISION_WEIGHTS = {"uphold": 8, "reject": 1, "release_hold": 1}
PERCENT_WEIGHTS = {100: 2, 50: 1, 33: 1}


class DisputeRules(OperatorRules):
    def __init__(self, *args):
        super().__init__(*args)
        self.disputes = []

    def open_dispute(self):
        account, log = self.generator.choice(self.purchases)
        self._open_dispute(account, log, self.generator.choose_weighted(PERCENT_WEIGHTS))

    def review_dispute(self):
        """Decide a dispute, which can already have been decided."""
        if self.disputes:
            decision = self.generator.choose_weighted(DECISION_WEIGHTS)
            percent = self.generator.choose_weighted(PERCENT_WEIGHTS)
            self._review_dispute(*self.generator.choice(self.disputes), decision, percent)

    def uphold_part_then_repay(self):
        """An upheld part is all that the user gains, also once the merchant has returned it."""
        account, log = self._create_purchase()
        self._deliver_event(account, log, build_event(log, EventTemplate("capture"), self.rates))
        if not (dispute := self._open_dispute(account, log, 100)):
            return
        self._review_dispute(account, log, dispute, "uphold", 33)
        template = EventTemplate(self.generator.choice(["refund", "capture_reversal"]), 33)
        repayment = build_event(log, template, self.rates)
        self._deliver_event(account, log, repayment)

        credit_aud = convert_to_aud(log.dispute_credits, self.rates)
        gain = account.compute_row_change("card_purchase", *CREDIT_ROW_KINDS)
        tolerance_aud = log.compute_tolerance_aud(self.rates)
        assert abs(credit_aud - repayment.billing_amount) <= tolerance_aud
        assert abs(convert_to_aud(gain, self.rates)) <= tolerance_aud

    def _open_dispute(self, account, log, percent):
        rows = account.after.filter_by_merchant(log.merchant.name).rows
        payments = [row for row in rows if row.kind == "card_purchase" and row.is_in_balance]
        if not payments:
            return None
        row = min(payments, key=lambda row: (row.parent_id is not None, row.amount))
        outcome, dispute = self.run_step(account.driver.open_dispute, row, percent)
        check_unchanged(*self.accounts)
        if outcome == ACCEPTED:
            self.disputes.append((account, log, dispute))
        return dispute

    def _review_dispute(self, account, log, dispute, decision, percent):
        credits = apply_decision(account, review_dispute, dispute, decision, percent)
        self.count_cases(part_upheld=credits and percent < 100)
        if decision == "uphold":
            log.dispute_credits = add_amounts(log.dispute_credits, credits)
        self.finish_step(decision, "credited" if credits else "not credited", log.id, percent)
        assert decision != "reject" or not credits
