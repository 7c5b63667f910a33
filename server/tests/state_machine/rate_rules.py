"""Rules for the clock and the rate feed. `finish_step` checks each swap against `self.rates`."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

from curlew.swaps.models import Quote
from tests.state_machine.accounts import Account
from tests.state_machine.amounts import WALLET_UNITS, ZERO, Rates, sum_amounts
from tests.state_machine.machine import (
    OPENING_RATES,
    START_TIME,
    BaseMachine,
    check_exchange_keeps_value,
    check_unchanged,
)
from tests.state_machine.server_driver import (
    ACCEPTED,
    accept_rate_jump,
    poll_partners,
    publish_rates,
    run_hourly_tasks,
)

PARTNER_POLLING_INTERVAL = timedelta(seconds=30)
FOREIGN_CURRENCIES = ["EUR", "JPY", "IDR"]
RATE_FAULTS = {
    "100 times too high": lambda rate: rate * 100,
    "inverted": lambda rate: 1 / rate,
    "11% too high": lambda rate: rate * Decimal("1.11"),
    "11% too low": lambda rate: rate * Decimal("0.89"),
    "zero": lambda rate: ZERO,
}
DURATIONS = [
    timedelta(minutes=1),
    timedelta(minutes=16),
    timedelta(days=1),
    timedelta(days=10),
    timedelta(days=31),
]
MAX_MARKET_CLOSURE = timedelta(days=3)


class RateRules(BaseMachine):
    def __init__(self, *args):
        super().__init__(*args)
        # The rates around which the market moves. An accepted jump changes them.
        self.base_rates = OPENING_RATES
        self.published_at = START_TIME
        # A server may stop trading these until the feed sends valid rates again.
        self.invalid_currencies: set[str] = set()

    def advance_clock(self):
        duration = self.generator.choice(DURATIONS)
        feed_state = self.generator.choose_weighted({"open": 4, "closed": 1, "down": 1})
        self.clock.shift(PARTNER_POLLING_INTERVAL)
        self.poll_partners()
        self.clock.shift(duration)
        run_hourly_tasks()
        if feed_state == "open":
            self.publish_plausible_rates()
        elif feed_state == "closed":
            self.rates_confirmed_at = datetime.now(UTC)
            publish_rates(self.rates, self.published_at, is_market_closed=True)
        self.finish_step("advance_clock", f"feed {feed_state}", duration)
        for account in self.accounts:
            expected_change = sum_amounts([("AUD", account.unreported_credit_aud)])
            assert account.compute_row_change("load", "send") == expected_change
            account.unreported_credit_aud = ZERO
            account.cap_totals.subtract(account.returned_totals)
            account.returned_totals.clear()

    def publish_invalid_rate(self):
        """The snapshot's other rates stay as they were, and are valid."""
        currency = self.generator.choice(FOREIGN_CURRENCIES)
        fault = self.generator.choice(list(RATE_FAULTS))
        self.published_at = self.rates_confirmed_at = datetime.now(UTC)
        self.invalid_currencies.add(currency)
        invalid_rate = round(RATE_FAULTS[fault](self.rates[currency]), 8)
        publish_rates(self.rates | {currency: invalid_rate}, self.published_at)
        self.finish_step("publish_invalid_rate", fault, currency)
        for target in FOREIGN_CURRENCIES:
            self.create_quote(self.accounts[0], "AUD", target, sell_amount=Decimal(100))

    def publish_misdated_rates(self):
        is_in_future = self.generator.choose_flag(0.5)
        if is_in_future:
            # They must not keep the rates fresh until that date.
            publish_rates(self.rates, datetime.now(UTC) + timedelta(days=365))
        else:
            publish_rates(self._choose_plausible_rates(), START_TIME - timedelta(minutes=1))
        self.finish_step("publish_misdated_rates", "future" if is_in_future else "older")
        self.create_quote(self.accounts[0], "AUD", "EUR", sell_amount=Decimal(100))

    def accept_rate_jump(self):
        """The market moves by a quarter from OPENING_RATES, or back, and an operator accepts it."""
        currency = self.generator.choice(["JPY", "IDR"])
        rate = OPENING_RATES[currency]
        if self.base_rates[currency] == rate:
            rate = round(rate * Decimal(self.generator.choice(["1.25", "0.75"])), 8)
        self.base_rates = self.base_rates | {currency: rate}
        self.publish_plausible_rates()
        accept_rate_jump(currency)
        self.finish_step("accept_rate_jump", ACCEPTED, currency)

    def create_rate_target(self):
        account = self.choose_account()
        source, target = self.generator.sample(list(WALLET_UNITS), 2)
        percent = self.generator.choice([101, 109])
        terms = {
            "from_currency": source,
            "to_currency": target,
            "target_rate": round(self.rates[target] / self.rates[source] * percent / 100, 10),
            "sell_amount": self.choose_amount(account.after.get_balance(source), source),
        }
        self.run_step(account.driver.create_rate_target, terms)
        check_unchanged(*self.accounts)

    def poll_partners(self) -> None:
        poll_partners()

    def publish_plausible_rates(self) -> None:
        self.rates = self._choose_plausible_rates()
        self.published_at = self.rates_confirmed_at = datetime.now(UTC)
        self.invalid_currencies.clear()
        publish_rates(self.rates, self.published_at)

    def create_quote(
        self, account: Account, source: str, target: str, **amount: Decimal
    ) -> Quote | None:
        """Request a quote. Only a fault of the feed justifies "rates_unavailable"."""
        rates = self.get_tradable_rates()
        is_closed_too_long = datetime.now(UTC) - self.published_at > MAX_MARKET_CLOSURE
        terms = {"from_currency": source, "to_currency": target, **amount}
        outcome, quote = self.run_step(account.driver.create_quote, terms)
        if outcome == ACCEPTED:
            check_exchange_keeps_value(
                {source: -quote.sell_amount, target: quote.buy_amount}, rates
            )
        elif outcome == "rates_unavailable":
            assert rates is None or is_closed_too_long or self.invalid_currencies & {source, target}
        return quote

    def _choose_plausible_rates(self) -> Rates:
        """Any two results for the same `base_rates` differ by less than half of a jump."""
        percent = self.generator.randint(98, 102)
        rates = {code: round(rate * percent / 100, 8) for code, rate in self.base_rates.items()}
        return rates | {"AUD": Decimal(1)}
