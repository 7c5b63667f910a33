"""What is left to spend today on an active trip, and how long the user's money lasts."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.dates import compute_seconds_until
from curlew.core.money import ZERO, round_down, round_half_up
from curlew.ledger.models import MerchantCategory
from curlew.ledger.selectors import TotalBalance
from curlew.loads.low_balance.selectors import find_rule
from curlew.rates.rate_table import list_accepted_rates
from curlew.trips.costs.items import Cost, CostSource, sum_costs
from curlew.trips.costs.selectors import TripCosts
from curlew.trips.local_rates import ConvertedAmount, LocalRate
from curlew.trips.models import Trip


@dataclass(frozen=True)
class TodayBudget:
    allowance_aud: Decimal
    used_aud: Decimal
    # Negative if the allowance is overspent.
    remaining: ConvertedAmount
    # The allowance of each later day if nothing more is spent today. None on the last day.
    later_allowance_aud: Decimal | None
    is_affordable: bool


@dataclass(frozen=True)
class TripPace:
    seconds_until_day_ends: int
    spent_today: ConvertedAmount
    today_budget: TodayBudget | None
    daily_average_aud: Decimal
    available_aud: Decimal
    cash_aud: Decimal
    affordable_daily_aud: Decimal
    runs_out_on: date | None


@dataclass(frozen=True)
class TrackedCash:
    """The balances whose `is_tracked` is true, and the withdrawals that filled them."""

    value_aud: Decimal
    withdrawals: list[Cost]

    @property
    def unspent_aud(self) -> Decimal:
        """The part of the trip's total that the user still has."""
        return min(self.value_aud, sum_costs(self.withdrawals))


@dataclass(frozen=True)
class Funds:
    available_aud: Decimal
    # The most that auto top-up adds in a day.
    daily_top_up_aud: Decimal

    def sum_for_days(self, day_count: int) -> Decimal:
        return self.available_aud + self.daily_top_up_aud * day_count


def _get_daily_top_up_aud(trip: Trip) -> Decimal:
    rule = find_rule(user_id=trip.user_id)
    consent = rule.active_consent if rule else None
    # A top-up is never partial.
    return consent.daily_max // consent.amount * consent.amount if consent else ZERO


def _divide_by_days(amount_aud: Decimal, day_count: int) -> Decimal:
    return round_down(max(amount_aud, ZERO) / day_count, HOME_CURRENCY)


def _is_withdrawal(cost: Cost) -> bool:
    return cost.cash_flow is not None and cost.cash_flow.is_withdrawal


def _is_stay(cost: Cost) -> bool:
    return cost.category == MerchantCategory.ACCOMMODATION


def _is_booking(trip: Trip, cost: Cost) -> bool:
    """Return whether `cost` is dated outside the trip, or is an expense entered before it."""
    is_entered_ahead = cost.source == CostSource.EXPENSE and cost.created_at < trip.dates.starts_at
    return is_entered_ahead or not trip.includes_date(cost.local_date)


def _get_tracked_cash(trip_costs: TripCosts, local_rate: LocalRate) -> TrackedCash:
    amounts = {
        balance.currency: balance.amount
        for balance in trip_costs.cash_balances
        if balance.is_tracked
    }
    units_per_aud = {HOME_CURRENCY: Decimal(1), local_rate.currency: local_rate.units_per_aud}
    if other_currencies := amounts.keys() - units_per_aud.keys():
        other_rates = list_accepted_rates(other_currencies)
        units_per_aud |= {rate.currency: rate.units_per_aud for rate in other_rates}
    values_aud = (
        round_down(amount / units_per_aud[currency], HOME_CURRENCY)
        for currency, amount in amounts.items()
        if currency in units_per_aud
    )
    withdrawals = [
        cost
        for cost in trip_costs.costs
        if (flow := cost.cash_flow) and flow.is_withdrawal and flow.currency in amounts
    ]
    return TrackedCash(sum(values_aud, ZERO), withdrawals)


def _compute_daily_average(trip: Trip, costs: list[Cost]) -> Decimal:
    """Return the mean cost of a day. A stay covers many nights, so it is spread over the trip."""
    today = trip.today
    past_day_count = (today - trip.start_date).days
    daily_costs = [cost for cost in costs if cost.local_date <= today and not _is_stay(cost)]
    mean_aud = sum_costs(daily_costs) / (past_day_count + 1)
    if past_day_count:
        # Today is incomplete, so it can only raise the mean.
        past_aud = sum_costs(cost for cost in daily_costs if cost.local_date < today)
        mean_aud = max(mean_aud, past_aud / past_day_count)
    stays_aud = sum_costs(filter(_is_stay, costs))
    return round_half_up(mean_aud + stays_aud / trip.day_count, HOME_CURRENCY)


def _predict_run_out_date(
    trip: Trip, funds: Funds, *, daily_aud: Decimal, spent_today_aud: Decimal
) -> date | None:
    """Return the first day that `funds` cannot pay for in full, if the trip has one."""
    net_daily_aud = daily_aud - funds.daily_top_up_aud
    if net_daily_aud <= 0:
        return None
    after_today_aud = funds.sum_for_days(1) - max(daily_aud - spent_today_aud, ZERO)
    day_offset = 0 if after_today_aud < 0 else int(after_today_aud // net_daily_aud) + 1
    if day_offset >= trip.remaining_day_count:
        return None
    return trip.today + timedelta(days=day_offset)


def _compute_today_budget(
    trip: Trip, rate: LocalRate, funds: Funds, *, remaining_aud: Decimal, spent_today_aud: Decimal
) -> TodayBudget:
    """Today's allowance is fixed at the start of the day, so its spending does not lower it."""
    day_count = trip.remaining_day_count
    allowance_aud = _divide_by_days(remaining_aud + spent_today_aud, day_count)
    return TodayBudget(
        allowance_aud=allowance_aud,
        used_aud=spent_today_aud,
        remaining=rate.convert_amount(min(allowance_aud - spent_today_aud, funds.sum_for_days(1))),
        later_allowance_aud=(
            _divide_by_days(remaining_aud, day_count - 1) if day_count > 1 else None
        ),
        is_affordable=remaining_aud <= funds.sum_for_days(day_count),
    )


def compute_trip_pace(trip_costs: TripCosts, rate: LocalRate, balance: TotalBalance) -> TripPace:
    """The trip of `trip_costs` must be active."""
    trip, today = trip_costs.trip, trip_costs.trip.today
    cash = _get_tracked_cash(trip_costs, rate)
    funds = Funds(max(balance.total_aud + cash.value_aud, ZERO), _get_daily_top_up_aud(trip))
    day_count = trip.remaining_day_count
    withdrawal_ids = {cost.id for cost in cash.withdrawals}
    costs = [
        cost
        for cost in trip_costs.costs
        if cost.id not in withdrawal_ids and not _is_booking(trip, cost)
    ]
    today_costs = [cost for cost in costs if cost.local_date == today]
    # A stay or a withdrawal pays for several days, so it lowers the allowance of them all.
    spent_today_aud = sum_costs(
        cost for cost in today_costs if not (_is_stay(cost) or _is_withdrawal(cost))
    )
    daily_average_aud = _compute_daily_average(trip, costs)

    today_budget = None
    if (remaining_aud := trip_costs.remaining_aud) is not None:
        today_budget = _compute_today_budget(
            trip,
            rate,
            funds,
            remaining_aud=remaining_aud + cash.unspent_aud,
            spent_today_aud=spent_today_aud,
        )
    return TripPace(
        seconds_until_day_ends=compute_seconds_until(trip.today_ends_at),
        spent_today=rate.convert_amount(sum_costs(today_costs)),
        today_budget=today_budget,
        daily_average_aud=daily_average_aud,
        available_aud=funds.available_aud,
        cash_aud=cash.value_aud,
        affordable_daily_aud=_divide_by_days(funds.sum_for_days(day_count), day_count),
        runs_out_on=_predict_run_out_date(
            trip, funds, daily_aud=daily_average_aud, spent_today_aud=spent_today_aud
        ),
    )
