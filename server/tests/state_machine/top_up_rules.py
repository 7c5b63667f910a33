"""Rules for automatic top-ups. A card is charged once for spending, and for nothing else."""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal

from tests.state_machine.accounts import Account, ChargeLog
from tests.state_machine.card_rules import CardRules
from tests.state_machine.load_rules import LoadRules, get_aud_change
from tests.state_machine.machine import check_unchanged
from tests.state_machine.server_driver import ACCEPTED, run_top_up_workers
from tests.state_machine.transfer_rules import DAILY_CAPS_AUD
from tests.state_machine.withdrawal_rules import WithdrawalRules

# After one of these leaves the balance low, a top-up is required.
SPENDING_STEPS = {
    "authorization",
    "purchase",
    "capture",
    "execute_quote",
    "send_money",
    "pay_share",
}
BANK_TRANSFER_STEPS = {"pay_bank_account", "withdraw_money"}
CHARGE_OUTCOME_WEIGHTS = {"approved": 5, "declined": 1, "challenged": 1, "timeout": 1}
RETRY_PERIOD = timedelta(hours=20)
PAUSED_RETRY_PERIOD = timedelta(hours=1)


@dataclass(frozen=True)
class TopUpTerms:
    threshold: Decimal
    amount: Decimal
    daily_max: Decimal
    charge_outcome: str


class TopUpRules(CardRules, LoadRules, WithdrawalRules):
    """The first account's top-up stays on while the other rules run."""

    def __init__(self, *args):
        super().__init__(*args)
        # None while top-ups are off or paused.
        self.terms: TopUpTerms | None = None
        # What the steps since the last run of the workers imply for the next one.
        self.is_top_up_allowed = self.is_top_up_required = False
        self.top_up_totals_by_date = Counter()
        # The top-up whose charge request timed out, until a retry gets its response.
        self.timed_out_load = None

    @property
    def top_up_account(self) -> Account:
        return self.accounts[0]

    def finish_step(self, name, outcome, *inputs, **options):
        super().finish_step(name, outcome, *inputs, **options)
        account = self.top_up_account
        new_rows = account.after.rows - account.before.rows
        if any(row.kind == "load" and row.amount < 0 for row in new_rows):
            # A chargeback pauses top-ups.
            self.terms = None
        if self.terms is None or account.after.get_balance("AUD") >= self.terms.threshold:
            self.is_top_up_required = False
            return
        has_aud_debit = any(row.currency == "AUD" and row.amount < 0 for row in new_rows)
        has_fallen = account.after.get_balance("AUD") < account.before.get_balance("AUD")
        if name in BANK_TRANSFER_STEPS:
            if has_aud_debit:
                self.is_top_up_allowed = self.is_top_up_required = False
                self._check_pause_after_transfer(name)
        elif has_fallen or has_aud_debit or outcome == "insufficient_funds":
            self.is_top_up_allowed = True
            self.is_top_up_required |= has_fallen and name in SPENDING_STEPS

    def poll_partners(self) -> None:
        if load := self.timed_out_load:
            retry_period = RETRY_PERIOD if self.terms else PAUSED_RETRY_PERIOD
            if datetime.now(UTC) - load.created_at < retry_period:
                self.top_up_account.unreported_credit_aud += load.amount
                self.timed_out_load = None
        super().poll_partners()

    def spend_with_top_up(self):
        if self.terms is None or self.generator.choose_flag(0.2):
            self._set_up_top_up()
            self.process_top_ups()
        actions = [
            self.start_purchase,
            self.redeem_quotes,
            self.send_money,
            self.pay_bank_account,
            self.withdraw_money,
        ]
        for action in self.generator.choices(actions, k=self.generator.randint(1, 3)):
            action()
        self.process_top_ups()

    def process_top_ups(self):
        account, terms = self.top_up_account, self.terms
        is_allowed, is_required = self.is_top_up_allowed, self.is_top_up_required
        has_pending_top_up = account.driver.has_pending_top_up()
        _, loads = self.run_step(run_top_up_workers)
        check_unchanged(self.get_other_account(account))

        is_low = terms is not None and account.before.get_balance("AUD") < terms.threshold
        is_possible = is_low and is_allowed and not has_pending_top_up
        is_capped = is_possible and self._exceeds_cap(terms)
        assert len(loads) <= (is_possible and not is_capped)
        assert len(loads) >= (is_possible and not is_capped and is_required)
        self.count_cases(
            top_up_credited=loads and terms.charge_outcome == "approved",
            top_up_paused_by_bank=loads and terms.charge_outcome in ("declined", "challenged"),
            top_up_stopped_by_cap=is_capped,
            low_balance_without_top_up=is_low and not is_allowed,
        )
        if loads:
            self._check_top_up(loads[0], terms)
        else:
            check_unchanged(account)
        # A top-up that a cap stopped is tried again on the next day.
        self.is_top_up_allowed, self.is_top_up_required = is_capped, False

        if not is_capped:
            assert self.run_step(run_top_up_workers) == (ACCEPTED, [])

    def _check_pause_after_transfer(self, step_name: str) -> None:
        """A bank send pauses too, if an earlier withdrawal made its payee the user's own."""
        is_paused = self.top_up_account.driver.is_top_up_paused()
        assert is_paused or step_name != "withdraw_money"
        if is_paused:
            self.terms = None

    def _set_up_top_up(self) -> None:
        """Choose a threshold near the balance, so that the next debit is likely to cross it."""
        balance = self.top_up_account.after.get_balance("AUD")
        threshold = min(max(balance + self.generator.choice([-20, 0, 20]), Decimal(10)), 2_000)
        terms = TopUpTerms(
            threshold=Decimal(threshold),
            amount=Decimal(threshold),
            daily_max=Decimal(threshold) * self.generator.randint(1, 2),
            charge_outcome=self.generator.choose_weighted(CHARGE_OUTCOME_WEIGHTS),
        )
        assert self.run_step(self.top_up_account.driver.set_auto_top_up, terms)[0] == ACCEPTED
        self.terms = terms
        self.is_top_up_allowed = self.is_top_up_required = True

    def _exceeds_cap(self, terms: TopUpTerms) -> bool:
        loaded_aud = self.top_up_account.cap_totals["load", self.step_date]
        return (
            self.top_up_totals_by_date[self.step_date] + terms.amount > terms.daily_max
            or loaded_aud + terms.amount > DAILY_CAPS_AUD["load"]
        )

    def _check_top_up(self, load, terms: TopUpTerms) -> None:
        account = self.top_up_account
        assert load.amount == terms.amount
        assert get_aud_change(account) == (
            terms.amount if terms.charge_outcome == "approved" else 0
        )
        if terms.charge_outcome in ("declined", "challenged"):
            self.terms = None
            return
        self.top_up_totals_by_date[self.step_date] += terms.amount
        account.cap_totals["load", self.step_date] += terms.amount
        if terms.charge_outcome == "approved":
            account.charge_logs.append(ChargeLog(load.charge_ref, terms.amount))
        else:
            self.timed_out_load = load
