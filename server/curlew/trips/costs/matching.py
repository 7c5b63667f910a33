"""Chooses the trip and the local day of a cost.

The user's choice comes first, then the trip that a group is linked to, then a match by date.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from curlew.core.currencies import HOME_COUNTRY, HOME_CURRENCY
from curlew.groups.models import Expense
from curlew.ledger.models import MerchantCategory
from curlew.purchases.merchants import SUBSCRIPTION_MCCS
from curlew.trips.costs.purchase_rows import PurchaseRow
from curlew.trips.date_range import MAX_DATE_DIFFERENCE, WRAP_UP_PERIOD
from curlew.trips.destinations import TIME_ZONES_BY_COUNTRY, find_city_time_zone
from curlew.trips.models import Trip


@dataclass(frozen=True)
class TripMatch:
    trip: Trip | None
    local_date: date


def _is_home_shopping(purchase: PurchaseRow, trip: Trip) -> bool:
    """Return whether an online purchase is of a kind that continues while the user is away."""
    if purchase.mcc in SUBSCRIPTION_MCCS:
        return True
    is_from_destination = purchase.country in trip.countries and purchase.country != HOME_COUNTRY
    is_travel = purchase.merchant_category != MerchantCategory.OTHER
    return purchase.currency == HOME_CURRENCY and not (is_from_destination or is_travel)


def _get_date_without_trip(purchase: PurchaseRow) -> date:
    if purchase.is_online or purchase.country not in TIME_ZONES_BY_COUNTRY:
        return timezone.localdate(purchase.created_at)
    city_zone = find_city_time_zone(purchase.country, purchase.city)
    time_zone = city_zone or TIME_ZONES_BY_COUNTRY[purchase.country][0]
    return timezone.localdate(purchase.created_at, ZoneInfo(time_zone))


class TripMatcher:
    """`trips` has every trip that is near a cost's date, or that a choice or a link names."""

    def __init__(self, trips: list[Trip], chosen_trip_ids: Mapping[UUID, UUID | None]) -> None:
        # Of two overlapping trips, the user is on the one that started last.
        self.trips = sorted(
            trips, key=lambda trip: (trip.start_date, trip.created_at), reverse=True
        )
        self.trips_by_id = {trip.id: trip for trip in trips}
        self.destinations_by_trip = {trip: trip.destinations for trip in trips}
        self.chosen_trip_ids = chosen_trip_ids

    def match_purchase(
        self, cost_id: UUID, purchase: PurchaseRow, linked_trip_id: UUID | None = None
    ) -> TripMatch:
        """Match by the merchant's country, and then an online purchase by its currency."""
        dates = {
            trip: self._get_purchase_date(trip, purchase)
            for trip in self._list_trips_near(purchase.created_at.date())
        }
        trips = [trip for trip, local_date in dates.items() if trip.includes_date(local_date)]
        if purchase.is_online:
            trips = [trip for trip in trips if not _is_home_shopping(purchase, trip)]
        matches = [trip for trip in trips if purchase.country in trip.countries]
        if purchase.is_online:
            matches += [trip for trip in trips if self._list_countries(trip, purchase.currency)]
        trip = self._choose_trip(cost_id, linked_trip_id, matches)
        if trip is not None and trip in dates and trip.includes_date(dates[trip]):
            return TripMatch(trip, dates[trip])
        return TripMatch(trip, _get_date_without_trip(purchase))

    def match_split(self, cost_id: UUID, created_at: datetime, currency: str) -> TripMatch:
        """Match a split with no purchase by the day on which it was made."""
        dates = {
            trip: self._get_remote_date(trip, created_at, self._list_countries(trip, currency))
            for trip in self._list_trips_near(created_at.date())
            if not self._is_bill_from_home(trip, currency)
        }
        dates = {
            trip: local_date for trip, local_date in dates.items() if trip.includes_date(local_date)
        }
        home_date = timezone.localdate(created_at)
        matches = [
            *self._sort_by_currency(list(dates), currency),
            *self._list_trips_in_wrap_up(created_at, currency),
        ]
        trip = self._choose_trip(cost_id, None, matches)
        return TripMatch(trip, dates.get(trip, home_date) if trip else home_date)

    def match_expense(
        self, expense: Expense, purchase: PurchaseRow | None, linked_trip_id: UUID | None
    ) -> TripMatch:
        """`purchase` is the one that `expense` shares, which must be of the trip too."""
        trips = [trip for trip in self.trips if trip.includes_date(expense.date)]
        if purchase is not None:
            # The phone that shared it can have dated it in another time zone.
            purchase_trip = self.match_purchase(expense.id, purchase).trip
            trips = [trip for trip in self._list_trips_near(expense.date) if trip == purchase_trip]
        elif expense.group_id:
            trips = [trip for trip in trips if not self._is_bill_from_home(trip, expense.currency)]
        matches = self._sort_by_currency(trips, expense.currency)
        return TripMatch(self._choose_trip(expense.id, linked_trip_id, matches), expense.date)

    def _is_bill_from_home(self, trip: Trip, currency: str) -> bool:
        """Shared bills such as rent keep arriving during a trip, so its date is not enough."""
        return currency == HOME_CURRENCY and not self._list_countries(trip, currency)

    def _list_trips_in_wrap_up(self, instant: datetime, currency: str) -> list[Trip]:
        """Return the trips that have just ended, and whose foreign currency is `currency`."""
        dates = {
            trip: self._get_remote_date(trip, instant, countries)
            for trip in self.trips
            if currency != HOME_CURRENCY and (countries := self._list_countries(trip, currency))
        }
        return [
            trip
            for trip, local_date in dates.items()
            if trip.end_date < local_date <= trip.end_date + WRAP_UP_PERIOD
        ]

    def _choose_trip(
        self, cost_id: UUID, linked_trip_id: UUID | None, matches: list[Trip]
    ) -> Trip | None:
        default_trip_id = linked_trip_id or (matches[0].id if matches else None)
        trip_id = self.chosen_trip_ids.get(cost_id, default_trip_id)
        return self.trips_by_id.get(trip_id) if trip_id else None

    def _list_trips_near(self, utc_date: date) -> list[Trip]:
        first_date, last_date = utc_date - MAX_DATE_DIFFERENCE, utc_date + MAX_DATE_DIFFERENCE
        return [
            trip
            for trip in self.trips
            if trip.start_date <= last_date and first_date <= trip.end_date
        ]

    def _list_countries(self, trip: Trip, currency: str) -> list[str]:
        """Return the countries of `trip` whose currency is `currency`."""
        destinations = self.destinations_by_trip[trip]
        return [
            destination.country for destination in destinations if destination.currency == currency
        ]

    def _sort_by_currency(self, trips: list[Trip], currency: str) -> list[Trip]:
        """Return `trips` with those that use `currency` first."""
        return sorted(trips, key=lambda trip: not self._list_countries(trip, currency))

    def _get_remote_date(self, trip: Trip, instant: datetime, countries: list[str]) -> date:
        """Return the day of a payment that only hints that the user was in one of `countries`."""
        if trip.phone_time_zones or not countries:
            countries = trip.countries
        return trip.get_local_date(instant, trip.list_possible_time_zones(instant, countries))

    def _get_purchase_date(self, trip: Trip, purchase: PurchaseRow) -> date:
        instant, country = purchase.created_at, purchase.country
        if purchase.is_online:
            return self._get_remote_date(
                trip, instant, self._list_countries(trip, purchase.currency)
            )
        if country not in trip.countries or find_city_time_zone(country, purchase.city):
            return _get_date_without_trip(purchase)
        return trip.get_local_date(instant, trip.list_possible_time_zones(instant, [country]))
