from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic

from curlew.groups.access import get_membership
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.trips.destinations import get_destination
from curlew.trips.errors import NotAPurchaseError, TripOverlapError
from curlew.trips.models import GroupAssignment, Trip, TripAssignment
from curlew.trips.selectors import find_approved_purchase, get_trip, list_trips_during
from curlew.users.guards import lock_user
from curlew.users.models import User


@dataclass(frozen=True)
class TripDetails:
    countries: list[str]
    start_date: date
    end_date: date
    custom_name: str = ""
    budget_aud: Decimal | None = None
    # None selects the default time zone of the first country.
    time_zone: str | None = None


def _require_no_overlap(trip: Trip) -> None:
    last_instant = trip.dates.ends_at - timedelta.resolution
    concurrent_trips = list_trips_during(
        user=trip.user, first_instant=trip.dates.starts_at, last_instant=last_instant
    )
    for other_trip in concurrent_trips:
        if other_trip != trip and set(other_trip.countries) & set(trip.countries):
            raise TripOverlapError(other_trip.name)


def _save_trip(trip: Trip, details: TripDetails) -> Trip:
    trip.custom_name = details.custom_name
    trip.countries = details.countries
    trip.start_date = details.start_date
    trip.end_date = details.end_date
    trip.budget_aud = details.budget_aud
    trip.time_zone = details.time_zone or get_destination(details.countries[0]).default_time_zone
    _require_no_overlap(trip)
    trip.save()
    publish_account_change(user_id=trip.user_id, resources=[Resource.TRIPS])
    return trip


@atomic
def create_trip(*, user: User, details: TripDetails) -> Trip:
    lock_user(user.id)
    return _save_trip(Trip(user=user), details)


@atomic
def update_trip(*, user: User, trip_id: UUID, details: TripDetails) -> Trip:
    lock_user(user.id)
    return _save_trip(get_trip(user=user, trip_id=trip_id), details)


@atomic
def delete_trip(*, user: User, trip_id: UUID) -> None:
    lock_user(user.id)
    get_trip(user=user, trip_id=trip_id).delete()
    publish_account_change(user_id=user.id, resources=[Resource.TRIPS])


@atomic
def assign_purchase(*, user: User, transaction_id: UUID, trip_id: UUID | None) -> Trip | None:
    """Move the transaction's purchase into a trip, or out of every trip if `trip_id` is None."""
    lock_user(user.id)
    purchase = find_approved_purchase(user=user, transaction_id=transaction_id)
    if purchase is None:
        raise NotAPurchaseError
    trip = get_trip(user=user, trip_id=trip_id) if trip_id else None
    TripAssignment.objects.update_or_create(purchase=purchase, defaults={"trip": trip})
    publish_account_change(user_id=user.id, resources=[Resource.TRIPS])
    return trip


@atomic
def assign_group(*, user: User, group_id: UUID, trip_id: UUID | None) -> Trip | None:
    """Link a group to one of the user's trips, or to none if `trip_id` is None."""
    lock_user(user.id)
    member = get_membership(user=user, group_id=group_id)
    trip = get_trip(user=user, trip_id=trip_id) if trip_id else None
    GroupAssignment.objects.filter(member=member).delete()
    if trip is not None:
        GroupAssignment.objects.create(member=member, trip=trip)
    publish_account_change(user_id=user.id, resources=[Resource.TRIPS])
    return trip
