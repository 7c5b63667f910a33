"""A trip's totals and series, from its costs."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_down, round_half_up
from curlew.ledger.selectors import TotalBalance, compute_total_balance
from curlew.trips.costs.cash import CashBalance
from curlew.trips.costs.items import Cost, sum_costs
from curlew.trips.costs.selectors import TripCosts, get_trip_costs
from curlew.trips.local_rates import ConvertedAmount, LocalRate, get_local_rate
from curlew.trips.models import Trip, TripState
from curlew.trips.pace import TripPace, compute_trip_pace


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
    daily_allowance: ConvertedAmount | None
    pace: TripPace | None
    cashback_aud: Decimal
    days: list[DaySpending]
    categories: list[CategorySpending]

    @property
    def spent_outside_dates_aud(self) -> Decimal:
        return self.spent_aud - sum(day.spent_aud for day in self.days)

    @property
    def daily_budget_aud(self) -> Decimal | None:
        """An equal part, for each day, of what bookings leave of the budget."""
        budget_aud, booked_aud = self.trip.budget_aud, self.spent_outside_dates_aud
        if budget_aud is None or budget_aud <= booked_aud:
            return None
        return round_down((budget_aud - booked_aud) / self.trip.day_count, HOME_CURRENCY)

    @property
    def cost_per_day_aud(self) -> Decimal | None:
        if self.trip.state != TripState.ENDED:
            return None
        return round_half_up(self.spent_aud / self.trip.day_count, HOME_CURRENCY)


def _compute_daily_allowance(
    trip_costs: TripCosts, pace: TripPace | None, rate: LocalRate
) -> ConvertedAmount | None:
    """Divide the rest of the budget among the remaining days, up to what `pace` can afford."""
    remaining_aud, day_count = trip_costs.remaining_aud, trip_costs.trip.remaining_day_count
    if remaining_aud is None or day_count == 0:
        return None
    amount_aud = round_down(max(remaining_aud, ZERO) / day_count, HOME_CURRENCY)
    return rate.convert_amount(min(amount_aud, pace.affordable_daily_aud) if pace else amount_aud)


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

    total_aud = sum_costs(costs)
    categories = []
    for category, category_costs in costs_by_category.items():
        spent_aud = sum_costs(category_costs)
        percent = round(spent_aud * 100 / total_aud)
        categories.append(CategorySpending(category, spent_aud, len(category_costs), percent))
    return sorted(categories, key=lambda spending: spending.spent_aud, reverse=True)


def _list_cash_balances(trip_costs: TripCosts, local_currency: str) -> list[CashBalance]:
    """An active trip always has one in `local_currency`, for cash that the user brought."""
    balances = trip_costs.cash_balances
    is_listed = any(balance.currency == local_currency for balance in balances)
    if is_listed or trip_costs.trip.state != TripState.ACTIVE:
        return balances
    return [*balances, CashBalance(local_currency, ZERO)]


def compute_trip_spending(trip: Trip, balance: TotalBalance | None = None) -> TripSpending:
    """Pass the user's `balance` if it is already read."""
    trip_costs = get_trip_costs(trip)
    costs, rate = trip_costs.costs, get_local_rate(trip_costs)
    pace = None
    if trip.state == TripState.ACTIVE:
        pace = compute_trip_pace(trip_costs, rate, balance or compute_total_balance(user=trip.user))
    return TripSpending(
        trip=trip,
        costs=costs,
        cash_balances=_list_cash_balances(trip_costs, rate.currency),
        daily_allowance=_compute_daily_allowance(trip_costs, pace, rate),
        pace=pace,
        cashback_aud=sum((cost.cashback_aud for cost in costs), ZERO),
        days=_group_by_day(trip, costs),
        categories=_group_by_category(costs),
    )
