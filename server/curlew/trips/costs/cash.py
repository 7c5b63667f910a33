"""Follows cash in each currency, so that none of it counts twice.

A withdrawal counts as spent, under Cash. A later cash payment takes its value from the latest
withdrawals, at their rate. What no withdrawal covers counts at the payment's own rate.
"""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES
from curlew.core.money import ZERO, round_half_up
from curlew.trips.costs.items import CASH_CATEGORY, CashFlow, Cost, CostSource, prorate_aud
from curlew.trips.models import CashCount, Trip

SPENT_CASH_TITLE = "Other cash spending"
UNSPENT_CASH_TITLE = "Cash repaid or changed"
# Outside a trip, a withdrawal covers payments for this long. Since the latest withdrawal is used
# first, no cost then depends on a record that is more than this period away from it.
CASH_LIFETIME = timedelta(days=31)


@dataclass(frozen=True)
class CashBalance:
    currency: str
    # What the user should have left.
    amount: Decimal
    # False if it is only a sum of withdrawals, with no count or cash payment, so probably spent.
    is_tracked: bool = False

    @property
    def decimal_places(self) -> int:
        return ISO_DECIMAL_PLACES[self.currency]


@dataclass(frozen=True)
class CashEntry:
    cost: Cost
    flow: CashFlow


@dataclass
class UnspentCash:
    withdrawal_id: UUID
    withdrawn_on: date
    amount: Decimal
    value_aud: Decimal


def _order_events(
    trip: Trip, entries: list[CashEntry], counts: list[CashCount]
) -> list[CashEntry | CashCount]:
    last_count_times = {count.date: count.created_at for count in counts}

    def get_sort_key(event: CashEntry | CashCount) -> tuple[date, datetime, int]:
        if isinstance(event, CashCount):
            return event.date, event.created_at, 2
        local_date, instant = event.cost.local_date, event.cost.created_at
        time_zones = trip.list_possible_time_zones(instant, trip.countries)
        if trip.get_local_date(instant, time_zones) > local_date:
            # It was entered on a later day, so it explains what its own day's count missed.
            instant = min(instant, last_count_times.get(local_date, instant))
        return local_date, instant, 0 if event.flow.is_withdrawal else 1

    return sorted([*entries, *counts], key=get_sort_key)


def _compute_shortfalls(
    events: list[CashEntry | CashCount],
) -> tuple[dict[UUID, Decimal], Decimal]:
    """Return the cash that each count found missing, by count id, and the final balance."""
    shortfalls: dict[UUID, Decimal] = {}
    balance = ZERO
    for event in events:
        if isinstance(event, CashEntry):
            change = event.flow.amount if event.flow.is_withdrawal else -event.flow.amount
            balance = max(balance + change, ZERO)
            continue
        # A higher count corrects the earlier ones. The rest of a surplus came from elsewhere.
        surplus = max(event.amount - balance, ZERO)
        for count_id in reversed(shortfalls):
            found_amount = min(surplus, shortfalls[count_id])
            shortfalls[count_id] -= found_amount
            surplus -= found_amount
        shortfalls[event.id] = max(balance - event.amount, ZERO)
        balance = event.amount
    return shortfalls, balance


def _build_count_entry(trip: Trip, count: CashCount, shortfall: Decimal) -> CashEntry:
    value_aud = round_half_up(shortfall / count.units_per_aud, HOME_CURRENCY)
    flow = CashFlow(count.currency, shortfall, value_aud)
    cost = Cost(
        id=count.id,
        source=CostSource.CASH_COUNT,
        trip=trip,
        local_date=count.date,
        created_at=count.created_at,
        title=SPENT_CASH_TITLE if count.category else UNSPENT_CASH_TITLE,
        category=count.category or CASH_CATEGORY,
        local_amount=shortfall,
        currency=count.currency,
        price_aud=value_aud,
        cost_aud=value_aud if count.category else ZERO,
        cash_flow=flow,
    )
    return CashEntry(cost, flow)


def _revalue_payment(entry: CashEntry, covered_amount: Decimal, covered_aud: Decimal) -> Cost:
    """Value the part of a payment that withdrawals covered at `covered_aud`."""
    cost, flow = entry.cost, entry.flow
    difference_aud = covered_aud - prorate_aud(flow.value_aud, covered_amount, flow.amount)
    # A user with no part in the bill, such as a payer who does not share it, still has none.
    cost_aud = max(cost.cost_aud + difference_aud, ZERO) if cost.cost_aud else ZERO
    return replace(cost, price_aud=cost.price_aud + difference_aud, cost_aud=cost_aud)


def _move_value(entries: list[CashEntry], lifetime: timedelta = timedelta.max) -> list[Cost]:
    """Return the costs of `entries` after each payment has taken its value from withdrawals."""
    costs = {entry.cost.id: entry.cost for entry in entries}
    unspent_stack: list[UnspentCash] = []
    for entry in entries:
        flow, local_date = entry.flow, entry.cost.local_date
        if flow.is_withdrawal:
            unspent_stack.append(
                UnspentCash(entry.cost.id, local_date, flow.amount, flow.value_aud)
            )
            continue
        covered_amount = covered_aud = ZERO
        while unspent_stack and covered_amount < flow.amount:
            unspent = unspent_stack[-1]
            if local_date - unspent.withdrawn_on > lifetime:
                break
            amount = min(unspent.amount, flow.amount - covered_amount)
            value_aud = prorate_aud(unspent.value_aud, amount, unspent.amount)
            unspent.amount, unspent.value_aud = (
                unspent.amount - amount,
                unspent.value_aud - value_aud,
            )
            covered_amount, covered_aud = covered_amount + amount, covered_aud + value_aud
            withdrawal = costs[unspent.withdrawal_id]
            costs[withdrawal.id] = replace(withdrawal, cost_aud=withdrawal.cost_aud - value_aud)
            if unspent.amount == 0:
                unspent_stack.pop()
        costs[entry.cost.id] = _revalue_payment(entry, covered_amount, covered_aud)
    return list(costs.values())


def apply_cash_flows(
    trip: Trip, costs: list[Cost], counts: list[CashCount]
) -> tuple[list[Cost], list[CashBalance]]:
    """Return `costs` with their cash counted once, and the trip's balances.

    `counts` is oldest first. A currency has a balance once it is withdrawn or counted.
    """
    entries = [CashEntry(cost, cost.cash_flow) for cost in costs if cost.cash_flow]
    currencies = {entry.flow.currency for entry in entries if entry.flow.is_withdrawal}
    costs_by_id, balances = {cost.id: cost for cost in costs}, []
    for currency in sorted(currencies | {count.currency for count in counts}):
        events = _order_events(
            trip,
            [entry for entry in entries if entry.flow.currency == currency],
            [count for count in counts if count.currency == currency],
        )
        shortfalls, balance = _compute_shortfalls(events)
        ordered_entries = [
            event
            if isinstance(event, CashEntry)
            else _build_count_entry(trip, event, shortfalls[event.id])
            for event in events
            if isinstance(event, CashEntry) or shortfalls[event.id]
        ]
        costs_by_id |= {cost.id: cost for cost in _move_value(ordered_entries)}
        is_tracked = any(
            isinstance(event, CashCount) or not event.flow.is_withdrawal for event in events
        )
        balances.append(CashBalance(currency, balance, is_tracked))
    return list(costs_by_id.values()), balances


def apply_cash_flows_without_trip(costs: list[Cost]) -> list[Cost]:
    """Return those of `costs` that have a cash flow and no trip, with their cash counted once."""
    entries = [
        CashEntry(cost, cost.cash_flow) for cost in costs if cost.cash_flow and not cost.trip
    ]
    entries.sort(
        key=lambda entry: (
            entry.cost.local_date,
            entry.cost.created_at,
            not entry.flow.is_withdrawal,
        )
    )
    return [
        cost
        for currency in {entry.flow.currency for entry in entries}
        for cost in _move_value(
            [entry for entry in entries if entry.flow.currency == currency], CASH_LIFETIME
        )
    ]
