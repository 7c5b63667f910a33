"""Rules for the user's own actions. Each moves exactly its amount, within the funds and caps."""

from datetime import timedelta
from decimal import Decimal

from tests.state_machine.accounts import Account, ChargeLog, get_sydney_date
from tests.state_machine.amounts import WALLET_UNITS, subtract_amounts
from tests.state_machine.rate_rules import RateRules
from tests.state_machine.server_driver import ACCEPTED, CARD_NUMBERS_BY_CHARGE_OUTCOME

DAILY_CAPS_AUD = {"load": Decimal(10_000), "send": Decimal(5_000)}
# Each foreign send counts toward its cap as a rounded AUD amount.
CAP_TOLERANCES_AUD = {"load": 0, "send": Decimal("0.25")}
MIN_LOAD_AMOUNT = Decimal(10)
QUOTE_LIFETIME = timedelta(seconds=30)


class TransferRules(RateRules):
    def load_money(self):
        account, cap_aud = self.choose_account(), DAILY_CAPS_AUD["load"]
        remaining_aud = cap_aud - account.cap_totals["load", get_sydney_date()]
        amount = min(max(self.choose_amount(remaining_aud, "AUD"), MIN_LOAD_AMOUNT), cap_aud)
        charge_outcome = self.generator.choice(list(CARD_NUMBERS_BY_CHARGE_OUTCOME))
        outcome, load = self.run_step(account.driver.load_money, amount, charge_outcome)
        self._check_cap(account, "load", outcome, amount)
        if outcome != ACCEPTED:
            return
        expected_change = {"AUD": amount} if charge_outcome == "approved" else {}
        assert account.compute_balance_change() == expected_change
        if charge_outcome == "approved":
            account.charge_logs.append(ChargeLog(load.charge_ref, amount))
        elif charge_outcome == "timeout":
            account.unreported_credit_aud += amount
        else:
            # A challenge is a decline for an app that cannot show it.
            account.cap_totals["load", self.step_date] -= amount

    def send_money(self):
        self._send_from_wallet(self.choose_account(), self.generator.choice(list(WALLET_UNITS)))

    def _send_from_wallet(self, sender: Account, currency: str) -> None:
        recipient = self.get_other_account(sender)
        amount = self.choose_amount(sender.after.get_balance(currency), currency)
        outcome, _ = self.run_step(sender.driver.send_money, recipient.driver, currency, amount)
        self._check_payment(sender, outcome, currency, amount)
        if outcome == ACCEPTED:
            assert recipient.compute_balance_change() == {currency: amount}

    def pay_bank_account(self):
        sender, is_returned = self.choose_account(), self.generator.choose_flag(0.5)
        remaining_aud = DAILY_CAPS_AUD["send"] - sender.cap_totals["send", get_sydney_date()]
        limit = min(sender.after.get_balance("AUD"), remaining_aud)
        amount = self.choose_amount(limit, "AUD")
        outcome, _ = self.run_step(sender.driver.pay_bank_account, amount, is_returned)
        self._check_payment(sender, outcome, "AUD", amount)
        if outcome == ACCEPTED and is_returned:
            sender.unreported_credit_aud += amount
            sender.returned_totals["send", self.step_date] += amount

    def pay_share_twice(self):
        payer = self.choose_account()
        owner = self.get_other_account(payer)
        currency, wallet = self.generator.choices(list(WALLET_UNITS), k=2)
        amount = self.choose_amount(payer.after.get_balance(currency), currency)
        share = owner.driver.split_bill(payer.driver, currency, 2 * amount)
        quote = None
        if wallet != currency:
            quote = self.create_quote(payer, wallet, currency, buy_amount=amount)
            if quote is None:
                return
        outcome, _ = self.run_step(payer.driver.pay_share, share, quote, quoted_rates=self.rates)
        self._check_payment(payer, outcome, wallet, quote.sell_amount if quote else amount)
        if outcome == ACCEPTED:
            assert owner.compute_balance_change() == {currency: amount}
            assert self.run_step(payer.driver.pay_share, share, None)[0] == "share_not_open"

    def redeem_quotes(self):
        """Take quotes, let the rates move, and try each. At most one of them is redeemed."""
        account, quoted_rates, quotes = self.choose_account(), self.rates, []
        for _ in range(self.generator.randint(1, 2)):
            source, target = self.generator.sample(list(WALLET_UNITS), 2)
            sell_amount = self.choose_amount(account.after.get_balance(source), source)
            quotes.append(self.create_quote(account, source, target, sell_amount=sell_amount))
        self.run_step(self.publish_plausible_rates)
        is_expired = self.generator.choose_flag(0.1)
        if is_expired:
            self.clock.shift(QUOTE_LIFETIME)

        for quote in filter(None, quotes):
            outcome, _ = self.run_step(
                account.driver.execute_quote, quote, quoted_rates=quoted_rates
            )
            assert (outcome == "quote_expired") == is_expired
            if is_expired:
                continue
            self._check_funds(account, outcome, quote.from_currency, quote.sell_amount)
            if outcome == ACCEPTED:
                sold = {quote.from_currency: quote.sell_amount}
                bought = {quote.to_currency: quote.buy_amount}
                assert account.compute_balance_change() == subtract_amounts(bought, sold)
                is_expired = True

    def _check_funds(self, account: Account, outcome: str, currency: str, amount: Decimal) -> None:
        if outcome in (ACCEPTED, "insufficient_funds"):
            assert (amount <= account.before.get_balance(currency)) == (outcome == ACCEPTED)

    def _check_cap(
        self, account: Account, cap_name: str, outcome: str, amount_aud: Decimal
    ) -> None:
        key = cap_name, self.step_date
        excess_aud = account.cap_totals[key] + amount_aud - DAILY_CAPS_AUD[cap_name]
        if outcome == "cap_exceeded":
            assert excess_aud > -CAP_TOLERANCES_AUD[cap_name]
        elif outcome == ACCEPTED:
            assert excess_aud <= CAP_TOLERANCES_AUD[cap_name]
            account.cap_totals[key] += amount_aud

    def _check_payment(self, sender: Account, outcome: str, currency: str, amount: Decimal) -> None:
        assert (outcome == "negative_aud_balance") == (sender.before.get_balance("AUD") < 0)
        self._check_funds(sender, outcome, currency, amount)
        self._check_cap(sender, "send", outcome, amount / self.rates[currency])
        if outcome == ACCEPTED:
            assert sender.compute_balance_change() == {currency: -amount}
