"""Suggests the flights, stays and transport that may have been booked for a trip."""

from datetime import timedelta
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from django.db.models import Q

from curlew.groups.access import list_memberships
from curlew.groups.models import Expense
from curlew.ledger.models import MerchantCategory
from curlew.purchases.merchants import BOOKING_FILTER
from curlew.purchases.models import PaymentChannel, Purchase
from curlew.splits.models import ShareState
from curlew.trips.costs.items import Cost
from curlew.trips.costs.records import CostScope
from curlew.trips.costs.selectors import list_costs_by_id
from curlew.trips.models import CostAssignment, Trip

# Airlines sell seats up to a year ahead.
BOOKING_PERIOD = timedelta(days=365)
# Excludes commuter fares.
MIN_BOOKING_AUD = Decimal(30)
MAX_SUGGESTION_COUNT = 10
# For each of purchases, shares and expenses, the latest that are checked for a trip of their own.
MAX_CANDIDATE_COUNT = 100


def _list_candidate_ids(trip: Trip) -> list[UUID]:
    user, dates = trip.user, trip.dates
    period = (dates.starts_at - BOOKING_PERIOD, dates.ends_at)
    bookings = Purchase.objects.filter(
        BOOKING_FILTER, created_at__range=period, net_spent_aud__gte=MIN_BOOKING_AUD, is_cash=False
    )
    # What was paid in person during the trip is either in it already, or not part of it.
    purchases = bookings.filter(
        Q(created_at__lt=dates.starts_at) | Q(payment_channel=PaymentChannel.ONLINE), user=user
    )
    shares = user.split_shares.filter(
        state=ShareState.PAID,
        is_owner=False,
        created_at__gte=period[0],
        split__source_transaction__purchase__in=bookings,
    )
    expense_scope = CostScope(periods=[(trip.start_date - BOOKING_PERIOD, trip.end_date)])
    group_ids = list(list_memberships(user=user).values_list("group_id", flat=True))
    expenses = Expense.objects.filter(
        Q(author=user, group=None) | Q(group__in=group_ids),
        expense_scope.build_expense_date_filter(),
        category__in=[MerchantCategory.TRANSPORT, MerchantCategory.ACCOMMODATION],
        amount_aud__gte=MIN_BOOKING_AUD,
        deleted_at=None,
    )
    id_queries = [
        purchases.values_list("transaction_id", flat=True),
        shares.values_list("split_id", flat=True),
        expenses.values_list("id", flat=True),
    ]
    return [
        cost_id
        for query in id_queries
        for cost_id in query.order_by("-created_at")[:MAX_CANDIDATE_COUNT]
    ]


def list_suggested_bookings(trip: Trip) -> list[Cost]:
    """Return the latest bookings that are in no trip, and that the user has not decided on."""
    costs = list_costs_by_id(user=trip.user, ids=_list_candidate_ids(trip))
    assignments = CostAssignment.objects.filter(
        user=trip.user, cost_id__in=[cost.id for cost in costs]
    )
    decided_ids = {
        *assignments.values_list("cost_id", flat=True),
        *trip.dismissed_bookings.values_list("cost_id", flat=True),
    }
    suggestions = [
        cost
        for cost in costs
        if cost.trip is None and cost.id not in decided_ids and (cost.cost_aud or cost.is_deposit)
    ]
    return sorted(suggestions, key=attrgetter("sort_key"), reverse=True)[:MAX_SUGGESTION_COUNT]
