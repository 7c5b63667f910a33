"""A trip's totals and series, from its costs."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_DOWN, Decimal

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES, WALLET_DECIMAL_PLACES
from curlew.core.money import ZERO, round_down
from curlew.rates.freshness import RateFreshness
from curlew.rates.rate_table import list_accepted_rates
from curlew.trips.costs.items import Cost
from curlew.trips.costs.selectors import TripCosts, get_trip_costs
from curlew.trips.destinations import get_destination
from curlew.trips.models import Trip
from curlew.trips.selectors import find_current_trip
from curlew.users.models import User


@dataclass(frozen=True)
class DailyAllowance:
    amount_aud: Decimal
    local_amount: Decimal
    local_currency: str
    # None if `local_currency` is AUD.
    rate_freshness: RateFreshness | None = None


@dataclass(frozen=True)
class DaySpending:
    date: date
    spent_aud: Decimal


@dataclass(frozen=True)
class CategorySpending:
    category: str
    spent_aud: Decimal
    purchase_count: int
    percent: int


@dataclass(frozen=True)
class TripSpending(TripCosts):
    daily_allowance: DailyAllowance | None
    cashback_aud: Decimal
    days: list[DaySpending]
    categories: list[CategorySpending]

    @property
    def spent_outside_dates_aud(self) -> Decimal:
        return self.spent_aud - sum(day.spent_aud for day in self.days)


def _sum_spending(costs: list[Cost]) -> Decimal:
    return sum((cost.cost_aud for cost in costs), ZERO)


def _infer_current_country(trip: Trip, costs: list[Cost]) -> str:
    """Return the destination of the latest in-person purchase, else the first destination."""
    countries = (cost.country for cost in costs if cost.country in trip.countries)
    return next(countries, trip.countries[0])


def _compute_daily_allowance(total: TripCosts, country: str) -> DailyAllowance | None:
    """Divide the rest of the budget among the remaining days, rounding down."""
    remaining_day_count = total.trip.remaining_day_count
    if total.remaining_aud is None or remaining_day_count == 0:
        return None
    amount_aud = round_down(max(total.remaining_aud, ZERO) / remaining_day_count, HOME_CURRENCY)

    currency = get_destination(country).currency or HOME_CURRENCY
    rates = list_accepted_rates([currency])
    if not rates:
        return DailyAllowance(amount_aud, amount_aud, HOME_CURRENCY)
    [rate] = rates
    decimal_places = WALLET_DECIMAL_PLACES.get(currency, ISO_DECIMAL_PLACES[currency])
    minor_unit = Decimal(1).scaleb(-decimal_places)
    local_amount = (amount_aud * rate.units_per_aud).quantize(minor_unit, ROUND_DOWN)
    return DailyAllowance(amount_aud, local_amount, currency, rate.freshness)


def _group_by_day(trip: Trip, costs: list[Cost]) -> list[DaySpending]:
    spent_by_date: dict[date, Decimal] = defaultdict(Decimal)
    for cost in costs:
        spent_by_date[cost.local_date] += cost.cost_aud
    trip_dates = [trip.start_date + timedelta(days=index) for index in range(trip.day_count)]
    return [DaySpending(trip_date, spent_by_date[trip_date]) for trip_date in trip_dates]


def _group_by_category(costs: list[Cost]) -> list[CategorySpending]:
    """Return the categories that have any net spending, largest first."""
    costs_by_category = defaultdict(list)
    for cost in costs:
        if cost.cost_aud > 0:
            costs_by_category[cost.category].append(cost)

    total_aud = _sum_spending(costs)
    categories = []
    for category, category_costs in costs_by_category.items():
        spent_aud = _sum_spending(category_costs)
        percent = round(spent_aud * 100 / total_aud)
        categories.append(CategorySpending(category, spent_aud, len(category_costs), percent))
    return sorted(categories, key=lambda spending: spending.spent_aud, reverse=True)


def compute_trip_spending(trip: Trip) -> TripSpending:
    trip_costs = get_trip_costs(trip)
    costs = trip_costs.costs
    return TripSpending(
        trip=trip,
        costs=costs,
        cash_balances=trip_costs.cash_balances,
        daily_allowance=_compute_daily_allowance(trip_costs, _infer_current_country(trip, costs)),
        cashback_aud=sum((cost.cashback_aud for cost in costs), ZERO),
        days=_group_by_day(trip, costs),
        categories=_group_by_category(costs),
    )


def compute_current_trip_spending(*, user: User) -> TripSpending | None:
    trip = find_current_trip(user=user)
    return compute_trip_spending(trip) if trip else None
