"""Currency conversion at the reference rates."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Context, Decimal

from django.db.models import Exists, OuterRef

from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import round_down, round_up
from curlew.rates.errors import RatesUnavailableError, RateUnderReviewError
from curlew.rates.freshness import RateFreshness, combine_freshness
from curlew.rates.models import ExchangeRate, RateJump, RateJumpState

MAX_RATE_AGE = timedelta(minutes=15)
# Longer than the Easter weekend. A feed that reports a closed market for longer is faulty.
MAX_CLOSING_RATE_AGE = timedelta(days=5)
RATE_CONTEXT = Context(prec=16)


@dataclass(frozen=True)
class RateTable:
    """Buy amounts round down and sell amounts round up, so that a round trip never gains."""

    units_per_aud: dict[str, Decimal]
    # Has no entry for AUD.
    freshness_by_currency: dict[str, RateFreshness] = field(default_factory=dict)

    @property
    def freshness(self) -> RateFreshness | None:
        """None for a table that has only AUD."""
        return combine_freshness(self.freshness_by_currency.values())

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


@dataclass(frozen=True)
class AcceptedRate:
    currency: str
    units_per_aud: Decimal
    freshness: RateFreshness


def _compute_expiry_time(rate: ExchangeRate) -> datetime:
    if rate.close_confirmed_at is None:
        return rate.published_at + MAX_RATE_AGE
    return min(rate.close_confirmed_at + MAX_RATE_AGE, rate.published_at + MAX_CLOSING_RATE_AGE)


def list_accepted_rates(currencies: Iterable[str]) -> list[AcceptedRate]:
    """Return the rate of each foreign currency in `currencies` that has one, ordered by code."""
    open_jumps = RateJump.objects.filter(currency=OuterRef("currency"), state=RateJumpState.OPEN)
    rates = ExchangeRate.objects.filter(currency__in=set(currencies) - {HOME_CURRENCY})
    return [
        AcceptedRate(
            currency=rate.currency,
            units_per_aud=rate.units_per_aud,
            freshness=RateFreshness(
                published_at=rate.published_at,
                expires_at=_compute_expiry_time(rate),
                is_market_closed=rate.close_confirmed_at is not None,
                is_under_review=rate.has_open_jump,
            ),
        )
        for rate in rates.annotate(has_open_jump=Exists(open_jumps)).order_by("currency")
    ]


def get_indicative_rates(currencies: Iterable[str] = WALLET_CURRENCIES) -> RateTable:
    """Return the latest accepted rates of `currencies` and AUD, whatever their age."""
    foreign_currencies = set(currencies) - {HOME_CURRENCY}
    rates = list_accepted_rates(foreign_currencies)
    if len(rates) < len(foreign_currencies):
        raise RatesUnavailableError
    foreign_units_per_aud = {rate.currency: rate.units_per_aud for rate in rates}
    return RateTable(
        units_per_aud={HOME_CURRENCY: Decimal(1), **foreign_units_per_aud},
        freshness_by_currency={rate.currency: rate.freshness for rate in rates},
    )


def get_tradable_rates(currencies: Iterable[str] = WALLET_CURRENCIES) -> RateTable:
    """Return rates to move money at, or raise if one is stale or has an open RateJump."""
    rate_table = get_indicative_rates(currencies)
    for currency, freshness in rate_table.freshness_by_currency.items():
        if freshness.is_under_review:
            raise RateUnderReviewError(currency)
        if freshness.is_stale:
            raise RatesUnavailableError
    return rate_table
