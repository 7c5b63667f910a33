from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import InvalidFieldError
from curlew.core.rate_limits import RateLimit
from curlew.groups.access import get_membership
from curlew.groups.expenses import MAX_EXPENSE_AUD
from curlew.groups.notifications import format_aud
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.rates.selectors import get_daily_units_per_aud
from curlew.trips.costs.items import Cost
from curlew.trips.destinations import get_destination, list_time_zones
from curlew.trips.errors import NoCostError, NotAPurchaseError, TripOverlapError
from curlew.trips.models import CashCount, CostAssignment, GroupAssignment, Trip
from curlew.trips.selectors import find_cost, find_transaction_cost, get_trip
from curlew.users.guards import lock_user
from curlew.users.models import User

MAX_PHONE_TIME_ZONE_COUNT = 200
# Each of a trip's totals reads all of its counts.
CASH_COUNT_LIMIT = RateLimit("cash_count", 50, timedelta(days=1))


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
    overlapping_trips = trip.user.trips.exclude(id=trip.id).filter(
        start_date__lte=trip.end_date,
        end_date__gte=trip.start_date,
        countries__overlap=trip.countries,
    )
    if other_trip := overlapping_trips.order_by("start_date").first():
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
def record_phone_time_zone(*, user: User, trip_id: UUID, time_zone: str) -> None:
    """Make the trip's days follow `time_zone` from now on, if one of its countries has it."""
    lock_user(user.id)
    trip = get_trip(user=user, trip_id=trip_id)
    if time_zone == trip.phone_time_zone or time_zone not in list_time_zones(*trip.countries):
        return
    report = {"since": timezone.now().timestamp(), "zone": time_zone}
    trip.phone_time_zones = [*trip.phone_time_zones, report][-MAX_PHONE_TIME_ZONE_COUNT:]
    trip.save(update_fields=["phone_time_zones"])
    publish_account_change(user_id=user.id, resources=[Resource.TRIPS])


def _save_assignment(user: User, cost: Cost, trip_id: UUID | None) -> Trip | None:
    trip = get_trip(user=user, trip_id=trip_id) if trip_id else None
    CostAssignment.objects.update_or_create(user=user, cost_id=cost.id, defaults={"trip": trip})
    publish_account_change(user_id=user.id, resources=[Resource.TRIPS])
    return trip


def _get_cost(user: User, record_id: UUID) -> Cost:
    cost = find_cost(user=user, record_id=record_id)
    if cost is None:
        raise NoCostError
    return cost


@atomic
def assign_transaction(*, user: User, transaction_id: UUID, trip_id: UUID | None) -> Trip | None:
    """Move the transaction's cost into a trip, or out of every trip if `trip_id` is None."""
    lock_user(user.id)
    cost = find_transaction_cost(user=user, transaction_id=transaction_id)
    if cost is None:
        raise NotAPurchaseError
    return _save_assignment(user, cost, trip_id)


@atomic
def assign_cost(*, user: User, record_id: UUID, trip_id: UUID | None) -> Trip | None:
    """Move a cost into a trip, or out of every trip if `trip_id` is None; see `find_cost`."""
    lock_user(user.id)
    return _save_assignment(user, _get_cost(user, record_id), trip_id)


@atomic
def dismiss_booking(*, user: User, trip_id: UUID, cost_id: UUID) -> None:
    lock_user(user.id)
    trip = get_trip(user=user, trip_id=trip_id)
    trip.dismissed_bookings.get_or_create(cost_id=_get_cost(user, cost_id).id)
    publish_account_change(user_id=user.id, resources=[Resource.TRIPS])


@atomic
def count_cash(
    *, user: User, trip_id: UUID, currency: str, amount: Decimal, category: str | None
) -> Trip:
    """Set the trip's cash in `currency` to `amount`. CountCashSerializer documents `category`."""
    lock_user(user.id)
    trip = get_trip(user=user, trip_id=trip_id)
    local_date = min(trip.today, trip.end_date)
    units_per_aud = get_daily_units_per_aud(currency=currency, day=local_date)
    if amount / units_per_aud > MAX_EXPENSE_AUD:
        raise InvalidFieldError("amount", f"You can count up to {format_aud(MAX_EXPENSE_AUD)}.")
    CASH_COUNT_LIMIT.record_attempt(user.id)
    CashCount.objects.create(
        trip=trip,
        date=local_date,
        currency=currency,
        amount=amount,
        category=category or "",
        units_per_aud=units_per_aud,
    )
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
