"""A withdrawal pays exactly its quoted total from the chosen wallets, or changes nothing."""

from decimal import Decimal

from tests.state_machine.accounts import Account
from tests.state_machine.amounts import CENT, WALLET_UNITS, Rates, add_amounts
from tests.state_machine.machine import check_exchange_keeps_value, check_unchanged
from tests.state_machine.server_driver import ACCEPTED
from tests.state_machine.transfer_rules import (
    CAP_TOLERANCES_AUD,
    DAILY_CAPS_AUD,
    QUOTE_LIFETIME,
    TransferRules,
)


class WithdrawalRules(TransferRules):
    def withdraw_money(self):
        """Take a quote, let the rates, a balance or the clock move, and confirm it."""
        account, quoted_rates = self.choose_account(), self.rates
        currencies = self.generator.sample(list(WALLET_UNITS), self.generator.randint(1, 4))
        aud_amount = None
        if "AUD" in currencies and self.generator.choose_flag(0.5):
            aud_amount = self.choose_amount(account.after.get_balance("AUD"), "AUD")
        outcome, quote = self.run_step(account.driver.quote_withdrawal, currencies, aud_amount)
        check_unchanged(account)
        if outcome != ACCEPTED:
            available_aud = account.after.get_balance("AUD")
            assert available_aud < (aud_amount if outcome == "insufficient_funds" else 0)
            return
        self._check_remainders(account, quote)
        if quote.amount == 0:
            return

        quoted_snapshot = account.after
        change = self.generator.choose_weighted({"rates": 4, "balance": 3, "clock": 1})
        if change == "rates":
            self.run_step(self.publish_plausible_rates)
        elif change == "balance":
            self._send_from_wallet(account, self.generator.choice(currencies))
        else:
            self.clock.shift(QUOTE_LIFETIME)
        is_expired = change == "clock" and bool(quote.quote_ids)
        is_returned = self.generator.choose_flag(0.5)
        request = account.driver.withdraw_money, quote.amount, quote.quote_ids, is_returned
        outcome, payout = self.run_step(*request, quoted_rates=quoted_rates)

        assert (outcome == "quote_expired") == is_expired
        if account.before == quoted_snapshot and not is_expired:
            assert outcome == ACCEPTED
        self._check_cap(account, "send", outcome, quote.amount)
        self.count_cases(
            withdrawal_with_swaps=outcome == ACCEPTED and len(quote.quote_ids) > 1,
            withdrawal_after_balance_fell=outcome == "balance_changed",
        )
        if outcome != ACCEPTED:
            return
        assert payout.amount == quote.amount
        _check_debits(account, currencies, quote.amount, quoted_rates)
        if is_returned:
            account.unreported_credit_aud += quote.amount
            account.returned_totals["send", self.step_date] += quote.amount
        if quote.quote_ids:
            assert self.run_step(*request)[0] == "quote_used"

    def _check_remainders(self, account: Account, quote) -> None:
        """Money that was chosen stays only for a reason that is true."""
        total_aud = account.cap_totals["send", self.step_date] + quote.amount
        for line in quote.lines:
            assert (line.remainder > 0) == (line.remainder_reason is not None)
            if line.wallet.currency != "AUD":
                balance = account.after.get_balance(line.wallet.currency)
                assert line.amount + line.remainder == balance
            if line.remainder_reason == "send_cap":
                assert total_aud >= DAILY_CAPS_AUD["send"] - CAP_TOLERANCES_AUD["send"]
            elif line.remainder_reason == "below_one_cent":
                assert line.remainder / self.rates[line.wallet.currency] < CENT


def _check_debits(account: Account, currencies: list[str], amount: Decimal, rates: Rates) -> None:
    """Only the chosen wallets pay, together what the bank gets, and AUD is not left negative."""
    change = account.compute_balance_change()
    assert {currency for currency, difference in change.items() if difference < 0} <= {*currencies}
    check_exchange_keeps_value(add_amounts(change, {"AUD": amount}), rates)
    assert account.after.get_balance("AUD") >= 0
