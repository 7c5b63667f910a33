"""The one definition of what things cost a user. Trips' totals, lists and exports all read it."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from django.db.models import F, Q

from curlew.core.lookups import InUuidArray
from curlew.core.money import ZERO
from curlew.core.snapshots import read_one_snapshot
from curlew.trips.costs.building import CostBuilder
from curlew.trips.costs.cash import (
    CASH_LIFETIME,
    CashBalance,
    apply_cash_flows,
    apply_cash_flows_without_trip,
)
from curlew.trips.costs.items import Cost, sum_costs
from curlew.trips.costs.matching import TripMatcher
from curlew.trips.costs.records import CostRecords, CostScope, load_cost_records
from curlew.trips.date_range import MAX_DATE_DIFFERENCE, WRAP_UP_PERIOD
from curlew.trips.models import CashCount, CostAssignment, Trip
from curlew.users.models import User

# `iterate_costs` holds this many days' costs in memory.
BATCH_PERIOD = timedelta(days=31)


@dataclass(frozen=True)
class TripCosts:
    trip: Trip
    # Newest first.
    costs: list[Cost]
    cash_balances: list[CashBalance]

    @property
    def spent_aud(self) -> Decimal:
        return sum_costs(self.costs)

    @property
    def deposit_aud(self) -> Decimal:
        return sum((cost.deposit_aud for cost in self.costs), ZERO)

    @property
    def remaining_aud(self) -> Decimal | None:
        return None if self.trip.budget_aud is None else self.trip.budget_aud - self.spent_aud


def build_matcher(records: CostRecords) -> TripMatcher:
    dates_by_id = {
        **{row.transaction_id: row.created_at.date() for row in records.purchases.values()},
        **{split.id: split.created_at.date() for split in records.splits},
        **{expense.id: expense.date for expense in records.expenses},
    }
    if not dates_by_id:
        return TripMatcher([], {})
    assignments = CostAssignment.objects.filter(
        InUuidArray(F("cost_id"), dates_by_id), user=records.user
    )
    chosen_trip_ids = dict(assignments.values_list("cost_id", "trip_id"))
    named_trip_ids = {*chosen_trip_ids.values(), *map(records.get_linked_trip_id, records.expenses)}
    is_near = Q(
        start_date__lte=max(dates_by_id.values()) + MAX_DATE_DIFFERENCE,
        end_date__gte=min(dates_by_id.values()) - MAX_DATE_DIFFERENCE - WRAP_UP_PERIOD,
    )
    trips = records.user.trips.filter(is_near | Q(id__in=named_trip_ids - {None}))
    return TripMatcher(list(trips), chosen_trip_ids)


def _load_costs(user: User, scope: CostScope) -> list[Cost]:
    """Return the costs of `scope` in no order, before `apply_cash_flows`."""
    with read_one_snapshot():
        records = load_cost_records(user, scope)
        return list(CostBuilder(records, build_matcher(records)).build_costs())


def list_costs_by_id(*, user: User, ids: Collection[UUID]) -> list[Cost]:
    """Return costs at their own rates, without regard to their trips' cash.

    The id of a split or an expense that shares the user's own purchase selects that purchase.
    """
    return _load_costs(user, CostScope(ids=ids))


def list_costs_by_trip(*, user: User, trips: Sequence[Trip]) -> list[TripCosts]:
    """Return the costs of each of `trips`, in a number of queries that does not depend on them."""
    if not trips:
        return []
    assignments = CostAssignment.objects.filter(trip__in=trips)
    scope = CostScope(
        periods=[(trip.start_date, trip.end_date) for trip in trips],
        ids=list(assignments.values_list("cost_id", flat=True)),
        trip_ids=[trip.id for trip in trips],
    )
    costs_by_trip, counts_by_trip_id = defaultdict(list), defaultdict(list)
    for cost in _load_costs(user, scope):
        costs_by_trip[cost.trip].append(cost)
    for count in CashCount.objects.filter(trip__in=trips).order_by("created_at"):
        counts_by_trip_id[count.trip_id].append(count)

    results = []
    for trip in trips:
        costs, balances = apply_cash_flows(trip, costs_by_trip[trip], counts_by_trip_id[trip.id])
        costs.sort(key=attrgetter("sort_key"), reverse=True)
        results.append(TripCosts(trip, costs, balances))
    return results


def get_trip_costs(trip: Trip) -> TripCosts:
    return list_costs_by_trip(user=trip.user, trips=[trip])[0]


def _list_cash_costs_without_trip(user: User, first_date: date, last_date: date) -> list[Cost]:
    period = (first_date - CASH_LIFETIME, last_date + CASH_LIFETIME)
    costs = _load_costs(user, CostScope(periods=[period], is_cash_only=True))
    return apply_cash_flows_without_trip(costs)


def _list_period_costs(user: User, first_date: date, last_date: date) -> list[Cost]:
    costs = _load_costs(user, CostScope(periods=[(first_date, last_date)]))
    if any(cost.cash_flow and not cost.trip for cost in costs):
        cash_costs = _list_cash_costs_without_trip(user, first_date, last_date)
        costs = list({cost.id: cost for cost in [*costs, *cash_costs]}.values())
    # What a trip's cash cost depends on all of that trip, including its days outside the period.
    cash_trips = {
        *(cost.trip for cost in costs if cost.trip and cost.cash_flow),
        *user.trips.filter(cash_counts__date__range=(first_date, last_date)),
    }
    costs = [cost for cost in costs if cost.trip not in cash_trips]
    for trip_costs in list_costs_by_trip(user=user, trips=list(cash_trips)):
        costs += trip_costs.costs
    costs = [cost for cost in costs if first_date <= cost.local_date <= last_date]
    return sorted(costs, key=attrgetter("sort_key"))


def iterate_costs(*, user: User, first_date: date, last_date: date) -> Iterator[Cost]:
    """Yield the costs whose `local_date` is in the inclusive range, oldest first."""
    while first_date <= last_date:
        batch_last_date = min(first_date + BATCH_PERIOD - timedelta(days=1), last_date)
        yield from _list_period_costs(user, first_date, batch_last_date)
        first_date = batch_last_date + timedelta(days=1)
