"""Finds trips, and the records that belong to them."""

from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.errors import NotFoundError
from curlew.core.lookups import InUuidArray
from curlew.groups.access import get_membership, list_memberships
from curlew.groups.models import GroupMember
from curlew.groups.selectors import list_visible_expenses
from curlew.ledger.models import Transaction
from curlew.purchases.models import Purchase, PurchaseCredit
from curlew.splits.models import ShareState, SplitShare
from curlew.transaction_history.selectors import join_row_details
from curlew.trips.costs.items import Cost, CostSource
from curlew.trips.costs.selectors import TripCosts, get_trip_costs, list_costs_by_id
from curlew.trips.date_range import MAX_DATE_DIFFERENCE, WRAP_UP_PERIOD
from curlew.trips.models import Trip, TripState
from curlew.users.models import User


def get_trip(*, user: User, trip_id: UUID) -> Trip:
    return get_object_or_404(user.trips, id=trip_id)


def find_current_trip(*, user: User) -> Trip | None:
    """Return the active trip that started last, else the last to end within WRAP_UP_PERIOD."""
    utc_date = timezone.now().date()
    candidate_trips = user.trips.filter(
        start_date__lte=utc_date + MAX_DATE_DIFFERENCE,
        end_date__gte=utc_date - WRAP_UP_PERIOD - MAX_DATE_DIFFERENCE,
    )
    trips = [
        trip
        for trip in candidate_trips.order_by("-start_date", "-created_at")
        if trip.start_date <= trip.today <= trip.end_date + WRAP_UP_PERIOD
    ]
    for trip in trips:
        if trip.state == TripState.ACTIVE:
            return trip
    return max(trips, key=lambda trip: trip.dates.ends_at, default=None)


def find_next_trip(*, user: User) -> Trip | None:
    trips = user.trips.filter(start_date__gte=timezone.now().date() - MAX_DATE_DIFFERENCE)
    upcoming_trips = (
        trip for trip in trips.order_by("start_date", "id") if trip.state == TripState.UPCOMING
    )
    return next(upcoming_trips, None)


def list_trip_purchases(trip_costs: TripCosts) -> QuerySet[Purchase]:
    transaction_ids = [cost.id for cost in trip_costs.costs if cost.source == CostSource.PURCHASE]
    return Purchase.objects.filter(InUuidArray(F("transaction"), transaction_ids))


def list_trip_transactions(trip: Trip) -> QuerySet[Transaction]:
    """Return the history rows of the trip's purchases, refunds and dispute credits."""
    purchases = list_trip_purchases(get_trip_costs(trip))
    credits = PurchaseCredit.objects.filter(purchase__in=purchases)
    transaction_ids = purchases.values("transaction_id").union(credits.values("transaction_id"))
    return join_row_details(Transaction.objects.filter(id__in=transaction_ids, parent=None))


def find_cost(*, user: User, record_id: UUID) -> Cost | None:
    """Return the user's cost of a purchase's transaction, a split or an expense.

    Returns None if it costs them nothing, and raises NotFoundError unless they can read it.
    """
    if costs := list_costs_by_id(user=user, ids=[record_id]):
        return costs[0]
    readable_records = [
        list_visible_expenses(user=user).filter(id=record_id),
        user.splits.filter(id=record_id),
        user.split_shares.filter(~Q(state=ShareState.CANCELLED), split=record_id),
    ]
    if not any(records.exists() for records in readable_records):
        raise NotFoundError
    return None


def find_transaction_cost(*, user: User, transaction_id: UUID) -> Cost | None:
    """Return the cost that the user's transaction pays for or refunds."""
    transaction = get_object_or_404(user.transactions, id=transaction_id)
    root_id = transaction.parent_id or transaction.id
    credits = PurchaseCredit.objects.filter(transaction=root_id, purchase__isnull=False)
    record_ids = [
        root_id,
        *credits.values_list("purchase__transaction_id", flat=True),
        *SplitShare.objects.filter(paid_transaction=root_id).values_list("split_id", flat=True),
    ]
    return next(iter(list_costs_by_id(user=user, ids=record_ids)), None)


def find_group_trip(*, user: User, group_id: UUID) -> Trip | None:
    member = get_membership(user=user, group_id=group_id)
    return user.trips.filter(group_assignments__member=member).first()


def list_trip_memberships(trip: Trip) -> QuerySet[GroupMember]:
    memberships = list_memberships(user=trip.user)
    return memberships.filter(trip_assignment__trip=trip).order_by("group__name")
