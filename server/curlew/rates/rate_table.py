"""Currency conversion at the reference rates."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Context, Decimal

from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import round_down, round_up
from curlew.rates.errors import RatesUnavailableError
from curlew.rates.models import ExchangeRate

MAX_RATE_AGE = timedelta(minutes=15)
RATE_CONTEXT = Context(prec=16)


@dataclass(frozen=True)
class RateTable:
    """Buy amounts round down and sell amounts round up, so that a round trip never gains."""

    units_per_aud: dict[str, Decimal]
    # The publication time of the oldest rate in the table.
    published_at: datetime

    def get_rate(self, from_currency: str, to_currency: str) -> Decimal:
        """Return the units of `to_currency` that one unit of `from_currency` buys."""
        rates = self.units_per_aud
        return RATE_CONTEXT.divide(rates[to_currency], rates[from_currency])

    def compute_buy_amount(
        self, sell_amount: Decimal, from_currency: str, to_currency: str
    ) -> Decimal:
        rates = self.units_per_aud
        return round_down(sell_amount * rates[to_currency] / rates[from_currency], to_currency)

    def compute_sell_amount(
        self, buy_amount: Decimal, from_currency: str, to_currency: str
    ) -> Decimal:
        rates = self.units_per_aud
        return round_up(buy_amount * rates[from_currency] / rates[to_currency], from_currency)

    def convert_to_aud(self, amount: Decimal, currency: str) -> Decimal:
        return self.compute_buy_amount(amount, currency, HOME_CURRENCY)


def is_rate_stale(published_at: datetime) -> bool:
    return timezone.now() - published_at > MAX_RATE_AGE


def get_indicative_rates(currencies: Iterable[str] = WALLET_CURRENCIES) -> RateTable:
    """Return the latest rates of `currencies` and AUD, whatever their age."""
    foreign_currencies = set(currencies) - {HOME_CURRENCY}
    rates = list(ExchangeRate.objects.filter(currency__in=foreign_currencies))
    if len(rates) < len(foreign_currencies):
        raise RatesUnavailableError
    foreign_units_per_aud = {rate.currency: rate.units_per_aud for rate in rates}
    return RateTable(
        units_per_aud={HOME_CURRENCY: Decimal(1), **foreign_units_per_aud},
        published_at=min((rate.published_at for rate in rates), default=timezone.now()),
    )


def get_tradable_rates(currencies: Iterable[str] = WALLET_CURRENCIES) -> RateTable:
    """Return rates to move money at, or raise if one is older than MAX_RATE_AGE."""
    rate_table = get_indicative_rates(currencies)
    if is_rate_stale(rate_table.published_at):
        raise RatesUnavailableError
    return rate_table
