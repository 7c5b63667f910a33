"""Rules for 3-D Secure and chargebacks. A wallet follows the processor's money, in any order."""

from decimal import Decimal

from curlew.loads.outcomes import CHALLENGE_LIFETIME
from dev.fakes.funding_processor import decide_challenge
from dev.processor_events import build_processor_event
from tests.state_machine.accounts import Account, ChargeLog
from tests.state_machine.amounts import CENT, ZERO
from tests.state_machine.server_driver import (
    ACCEPTED,
    cancel_challenge,
    deliver_processor_event,
    poll_challenge,
    read_challenge,
)
from tests.state_machine.transfer_rules import MIN_LOAD_AMOUNT, TransferRules

DEBIT, REVERSAL = "chargeback_debited", "chargeback_reversed"
# The second user keeps a large AUD balance, which the rules for the daily caps need.
MAX_SPENT_BALANCE_AUD = 1000


def get_aud_change(account: Account) -> Decimal:
    change = account.compute_balance_change()
    assert change.keys() <= {"AUD"}
    return change.get("AUD", ZERO)


class LoadRules(TransferRules):
    def load_with_challenge(self):
        """The bank decides at a random point among the user's and the server's actions."""
        account = self.choose_account()
        amount = max(self.choose_amount(Decimal(400), "AUD"), MIN_LOAD_AMOUNT)
        outcome, load = self.run_step(account.driver.start_challenged_load, amount)
        self._check_cap(account, "load", outcome, amount)
        if outcome != ACCEPTED:
            return
        assert get_aud_change(account) == 0
        load_date, is_approved = self.step_date, self.generator.choose_flag(0.7)

        actions = [read_challenge, cancel_challenge, poll_challenge]
        early_actions = self.generator.choices(actions, k=self.generator.randint(0, 2))
        for action in early_actions:
            self._run_challenge_step(action, load)
            assert get_aud_change(account) == 0
        decide_challenge(load.charge_ref, is_approved=is_approved)
        event_type = "charge_succeeded" if is_approved else "charge_failed"
        late_steps = [(action, load) for action in actions] + [
            (deliver_processor_event, build_processor_event(event_type, load.charge_ref, amount))
        ] * 2
        self.generator.shuffle(late_steps)
        credits = []
        for action, argument in late_steps:
            self._run_challenge_step(action, argument)
            credits.append(get_aud_change(account))

        assert [credit for credit in credits if credit] == ([amount] if is_approved else [])
        self.count_cases(
            charge_after_abandonment=is_approved and set(early_actions) - {read_challenge},
            failed_challenge=not is_approved,
        )
        if is_approved:
            account.charge_logs.append(ChargeLog(load.charge_ref, amount))
        else:
            account.cap_totals["load", load_date] -= amount

    def charge_back_load(self):
        account = self.choose_account()
        if not account.charge_logs:
            self._load_and_spend(account)
        if not account.charge_logs:
            return
        log = self.generator.choice(account.charge_logs)
        for _ in range(self.generator.randint(1, 4)):
            event_type = self.generator.choose_weighted({DEBIT: 3, REVERSAL: 2})
            amount = (log.amount * self.generator.choice([33, 100, 100]) / 100).quantize(CENT)
            event = build_processor_event(event_type, log.charge_ref, amount)
            self.run_step(deliver_processor_event, event)
            self._check_chargeback(account, log, -amount if event_type == DEBIT else amount)
            if self.generator.choose_flag(0.3):
                self.run_step(deliver_processor_event, event)
                assert account.after == account.before

    def _load_and_spend(self, account: Account) -> None:
        """Load a small amount, and swap the whole AUD balance so that a chargeback overdraws."""
        amount = max(self.choose_amount(Decimal(100), "AUD"), MIN_LOAD_AMOUNT)
        outcome, load = self.run_step(account.driver.load_money, amount, "approved")
        self._check_cap(account, "load", outcome, amount)
        if outcome != ACCEPTED:
            return
        account.charge_logs.append(ChargeLog(load.charge_ref, amount))
        balance = account.after.get_balance("AUD")
        if 0 < balance < MAX_SPENT_BALANCE_AUD and (
            quote := self.create_quote(account, "AUD", "EUR", sell_amount=balance)
        ):
            self.run_step(account.driver.execute_quote, quote, quoted_rates=self.rates)

    def _run_challenge_step(self, action, argument) -> None:
        if action is poll_challenge:
            self.clock.shift(CHALLENGE_LIFETIME)
        assert self.run_step(action, argument)[0] == ACCEPTED

    def _check_chargeback(self, account: Account, log: ChargeLog, signed_amount: Decimal) -> None:
        change = get_aud_change(account)
        log.processor_change += signed_amount
        log.wallet_change += change
        # An event moves the wallet in its own direction, by no more than its amount.
        assert 0 <= change / signed_amount <= 1
        # The user never gains from chargebacks, and never loses more than the load.
        assert -log.amount <= log.wallet_change <= 0
        if -log.amount <= log.processor_change <= 0:
            assert log.wallet_change == log.processor_change
        assert self.get_other_account(account).compute_balance_change() == {}
        self.count_cases(
            chargeback_leaves_debt=change < 0 and account.after.get_balance("AUD") < 0,
            chargeback_reversal_credited=change > 0,
            reversal_before_chargeback=log.processor_change > 0,
            chargeback_above_load=log.processor_change < -log.amount,
        )
