from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from statistics import mean

from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES, WALLET_DECIMAL_PLACES
from curlew.rates.currency_locales import get_currency_name, group_countries_by_currency
from curlew.rates.errors import RatesUnavailableError
from curlew.rates.freshness import RateFreshness
from curlew.rates.models import DailyRate
from curlew.rates.rate_table import RATE_CONTEXT, get_indicative_rates, list_accepted_rates

# With fewer daily rates, an average says little about the current one.
MIN_POINTS_FOR_AVERAGE = 3


@dataclass(frozen=True)
class CurrencyRate:
    currency: str
    name: str
    countries: list[str]
    units_per_aud: Decimal
    rate_freshness: RateFreshness
    decimal_places: int
    wallet_decimal_places: int | None


@dataclass(frozen=True)
class RatePoint:
    date: date
    rate: Decimal


@dataclass(frozen=True)
class RateHistory:
    from_currency: str
    to_currency: str
    current_rate: Decimal
    rate_freshness: RateFreshness | None
    points: list[RatePoint]

    @property
    def average_rate(self) -> Decimal | None:
        if len(self.points) < MIN_POINTS_FOR_AVERAGE:
            return None
        return RATE_CONTEXT.create_decimal(mean(point.rate for point in self.points))

    @property
    def percent_above_average(self) -> Decimal | None:
        average_rate = self.average_rate
        return None if average_rate is None else (self.current_rate / average_rate - 1) * 100


def list_currency_rates() -> list[CurrencyRate]:
    """Return the latest rate of every foreign currency, whatever its age."""
    rates = list_accepted_rates(ISO_DECIMAL_PLACES)
    if not rates:
        raise RatesUnavailableError
    countries_by_currency = group_countries_by_currency(timezone.localdate())
    return [
        CurrencyRate(
            currency=rate.currency,
            name=get_currency_name(rate.currency),
            countries=countries_by_currency.get(rate.currency, []),
            units_per_aud=rate.units_per_aud,
            rate_freshness=rate.freshness,
            decimal_places=ISO_DECIMAL_PLACES[rate.currency],
            wallet_decimal_places=WALLET_DECIMAL_PLACES.get(rate.currency),
        )
        for rate in rates
    ]


def get_daily_units_per_aud(*, currency: str, day: date) -> Decimal:
    """Return the last rate on or before `day`, or else the earliest rate that is stored."""
    rates = DailyRate.objects.filter(currency=currency).order_by("date")
    if rate := rates.filter(date__lte=day).last() or rates.first():
        return rate.units_per_aud
    return get_indicative_rates([currency]).units_per_aud[currency]


def _list_rate_points(from_currency: str, to_currency: str, day_count: int) -> list[RatePoint]:
    daily_rates = DailyRate.objects.filter(
        currency__in=[from_currency, to_currency],
        date__gt=timezone.localdate() - timedelta(days=day_count),
    )
    rates_by_date: dict[date, dict[str, Decimal]] = defaultdict(lambda: {HOME_CURRENCY: Decimal(1)})
    for daily_rate in daily_rates.order_by("date"):
        rates_by_date[daily_rate.date][daily_rate.currency] = daily_rate.units_per_aud
    return [
        RatePoint(rate_date, RATE_CONTEXT.divide(rates[to_currency], rates[from_currency]))
        for rate_date, rates in rates_by_date.items()
        if from_currency in rates and to_currency in rates
    ]


def get_rate_history(*, from_currency: str, to_currency: str, days: int) -> RateHistory:
    """Return the pair's rate on each of the last `days` dates on which both currencies have one."""
    rate_table = get_indicative_rates([from_currency, to_currency])
    return RateHistory(
        from_currency=from_currency,
        to_currency=to_currency,
        current_rate=rate_table.get_rate(from_currency, to_currency),
        rate_freshness=rate_table.freshness,
        points=_list_rate_points(from_currency, to_currency, days),
    )
