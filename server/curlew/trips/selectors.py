"""Finds trips, and the purchases that belong to them.

A purchase belongs to the trip of its TripAssignment if it has one, else to the trip that covers
its time and country. No two trips of a user cover the same time and country.
"""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.groups.access import get_membership, list_memberships
from curlew.groups.models import GroupMember
from curlew.ledger.models import Transaction
from curlew.purchases.models import Purchase, PurchaseCredit
from curlew.transaction_history.selectors import join_row_details
from curlew.trips.models import Trip, TripAssignment, TripState
from curlew.users.models import User

# After a trip ends, Home offers its wrap-up and new splits count toward it for this long.
WRAP_UP_PERIOD = timedelta(days=7)
# Calendar dates in two time zones differ by at most this much.
MAX_DATE_DIFFERENCE = timedelta(days=2)


def get_trip(*, user: User, trip_id: UUID) -> Trip:
    return get_object_or_404(user.trips, id=trip_id)


def list_trips_during(*, user: User, first_instant: datetime, last_instant: datetime) -> list[Trip]:
    """Return the trips that overlap the inclusive interval, latest start first."""
    candidate_trips = user.trips.filter(
        start_date__lte=last_instant.date() + MAX_DATE_DIFFERENCE,
        end_date__gte=first_instant.date() - MAX_DATE_DIFFERENCE,
    )
    return [
        trip
        for trip in candidate_trips.order_by("-start_date", "-created_at")
        if trip.dates.starts_at <= last_instant and first_instant < trip.dates.ends_at
    ]


def find_current_trip(*, user: User) -> Trip | None:
    """Return the active trip that started last, else the last to end within WRAP_UP_PERIOD."""
    now = timezone.now()
    trips = list_trips_during(user=user, first_instant=now - WRAP_UP_PERIOD, last_instant=now)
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


def list_trip_purchases(trip: Trip) -> QuerySet[Purchase]:
    matching_purchases = Purchase.objects.filter(
        user_id=trip.user_id,
        created_at__gte=trip.dates.starts_at,
        created_at__lt=trip.dates.ends_at,
        is_declined=False,
        transaction__merchant_country__in=trip.countries,
        trip_assignment__isnull=True,
    )
    # Each side of a UNION uses its own index, where an OR would scan the user's whole history.
    purchase_ids = matching_purchases.values("id").union(trip.assignments.values("purchase_id"))
    return Purchase.objects.filter(id__in=purchase_ids)


def list_trip_transactions(trip: Trip) -> QuerySet[Transaction]:
    """Return the history rows of the trip's purchases, refunds and dispute credits."""
    purchases = list_trip_purchases(trip)
    credits = PurchaseCredit.objects.filter(purchase__in=purchases)
    transaction_ids = purchases.values("transaction_id").union(credits.values("transaction_id"))
    return join_row_details(Transaction.objects.filter(id__in=transaction_ids, parent=None))


def find_approved_purchase(*, user: User, transaction_id: UUID) -> Purchase | None:
    """Return the approved purchase that the user's transaction pays for or refunds."""
    transaction = get_object_or_404(user.transactions, id=transaction_id)
    root_transaction_id = transaction.parent_id or transaction.id
    purchases = Purchase.objects.filter(is_declined=False).select_related("transaction", "user")
    return (
        purchases.filter(transaction_id=root_transaction_id).first()
        or purchases.filter(credits__transaction_id=root_transaction_id).first()
    )


def find_matching_trip(purchase: Purchase) -> Trip | None:
    """Return the trip that covers the purchase's time and country."""
    purchased_at = purchase.created_at
    trips = list_trips_during(
        user=purchase.user, first_instant=purchased_at, last_instant=purchased_at
    )
    country = purchase.transaction.merchant_country
    return next((trip for trip in trips if country in trip.countries), None)


def find_purchase_trip(purchase: Purchase) -> Trip | None:
    assignment = TripAssignment.objects.filter(purchase=purchase).select_related("trip").first()
    return assignment.trip if assignment else find_matching_trip(purchase)


def find_group_trip(*, user: User, group_id: UUID) -> Trip | None:
    member = get_membership(user=user, group_id=group_id)
    return user.trips.filter(group_assignments__member=member).first()


def list_trip_memberships(trip: Trip) -> QuerySet[GroupMember]:
    memberships = list_memberships(user=trip.user)
    return memberships.filter(trip_assignment__trip=trip).order_by("group__name")
