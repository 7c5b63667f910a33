from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from curlew.core.model_fields import EXCHANGE_RATE, LOCAL_AMOUNT, WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.groups.models import GroupMember
from curlew.ledger.models import MerchantCategory
from curlew.trips.date_range import DateRange
from curlew.trips.destinations import Destination, get_destination, list_time_zones
from curlew.users.models import User

MAX_NAME_LENGTH = 60


class TripState(models.TextChoices):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    ENDED = "ended"


class Trip(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="trips", db_index=False)
    custom_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    countries = ArrayField(models.CharField(max_length=2))
    # Both dates are inclusive, and are local days; see `get_local_date`.
    start_date = models.DateField()
    end_date = models.DateField()
    # Applies until the phone reports a zone.
    time_zone = models.CharField(max_length=64)
    # Each zone of a destination that the phone has entered, oldest first, as {"since", "zone"}.
    # `since` is a Unix time. Stored, so that a trip's days do not shift when the phone leaves.
    phone_time_zones = models.JSONField(default=list, db_default=[])
    budget_aud = models.DecimalField(**WALLET_AMOUNT, null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-end_date", "-id"], name="trip_by_user")]
        constraints = [
            models.CheckConstraint(
                condition=Q(end_date__gte=F("start_date")), name="trip_dates_in_order"
            )
        ]

    @property
    def destinations(self) -> list[Destination]:
        return [get_destination(country) for country in self.countries]

    @property
    def name(self) -> str:
        if self.custom_name:
            return self.custom_name
        country_names = [destination.name for destination in self.destinations]
        if len(country_names) <= 2:
            return " and ".join(country_names)
        return f"{country_names[0]} and {len(country_names) - 1} more"

    @property
    def dates(self) -> DateRange:
        return DateRange(self.start_date, self.end_date, ZoneInfo(self.time_zone))

    @property
    def phone_time_zone(self) -> str | None:
        return self.phone_time_zones[-1]["zone"] if self.phone_time_zones else None

    def find_phone_time_zone(self, instant: datetime, countries: list[str]) -> str | None:
        """Return the phone's zone in `countries` at `instant`, else the first that it entered."""
        time_zones = list_time_zones(*countries)
        reports = [report for report in self.phone_time_zones if report["zone"] in time_zones]
        earlier_reports = [report for report in reports if report["since"] <= instant.timestamp()]
        return next((report["zone"] for report in [*reversed(earlier_reports), *reports]), None)

    def list_possible_time_zones(self, instant: datetime, countries: list[str]) -> list[str]:
        """Return the zones that a user in one of `countries` may be in, the most likely first."""
        if phone_zone := self.find_phone_time_zone(instant, countries):
            # The user may have moved on to a later country since the phone's report.
            index = next(
                index
                for index, country in enumerate(countries)
                if phone_zone in list_time_zones(country)
            )
            return [phone_zone, *list_time_zones(*countries[index + 1 :])]
        time_zones = list_time_zones(*countries)
        is_trip_zone_possible = countries == self.countries or self.time_zone in time_zones
        return [self.time_zone, *time_zones] if is_trip_zone_possible else time_zones

    def get_local_date(self, instant: datetime, time_zones: list[str]) -> date:
        """Return the date in the first zone. `end_date` lasts until it has ended in all of them."""
        dates = (instant.astimezone(ZoneInfo(time_zone)).date() for time_zone in time_zones)
        local_date = next(dates)
        if local_date > self.end_date and any(other <= self.end_date for other in dates):
            return self.end_date
        return local_date

    def includes_date(self, local_date: date) -> bool:
        return self.start_date <= local_date <= self.end_date

    @property
    def today(self) -> date:
        now = timezone.now()
        return self.get_local_date(now, self.list_possible_time_zones(now, self.countries))

    @property
    def today_ends_at(self) -> datetime:
        today = self.today
        time_zones = self.list_possible_time_zones(timezone.now(), self.countries)
        if today != self.end_date:
            time_zones = time_zones[:1]
        return max(DateRange(today, today, ZoneInfo(zone)).ends_at for zone in time_zones)

    @property
    def state(self) -> TripState:
        if self.today < self.start_date:
            return TripState.UPCOMING
        return TripState.ACTIVE if self.today <= self.end_date else TripState.ENDED

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def day_number(self) -> int | None:
        return (self.today - self.start_date).days + 1 if self.state == TripState.ACTIVE else None

    @property
    def remaining_day_count(self) -> int:
        """The days that have not ended, today included."""
        return max((self.end_date - max(self.today, self.start_date)).days + 1, 0)


class CostAssignment(BaseModel):
    """The user's choice of trip for one of their costs. It overrides every automatic match."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    # A `Cost.id`: that of a purchase's transaction, a split or an expense.
    cost_id = models.UUIDField()
    # Null keeps the cost out of every trip.
    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, null=True, related_name="assignments")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "cost_id"], name="assignment_unique_cost")
        ]


class GroupAssignment(BaseModel):
    """A member's choice of trip for their group. The other members have their own trips."""

    member = models.OneToOneField(
        GroupMember, on_delete=models.CASCADE, related_name="trip_assignment"
    )
    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="group_assignments")


class DismissedBooking(BaseModel):
    """A cost that `trip` no longer suggests. Other trips still can."""

    trip = models.ForeignKey(
        Trip, on_delete=models.CASCADE, related_name="dismissed_bookings", db_index=False
    )
    cost_id = models.UUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["trip", "cost_id"], name="dismissal_unique_cost")
        ]


class CashCount(BaseModel):
    """The cash in one currency that the user had at `created_at`."""

    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="cash_counts")
    # The local day, at most the trip's `end_date`.
    date = models.DateField()
    currency = models.CharField(max_length=3)
    amount = models.DecimalField(**LOCAL_AMOUNT)
    # Of the cash that is missing. Blank if it was not spent, as when it repaid a debt.
    category = models.CharField(max_length=16, choices=MerchantCategory, blank=True)
    # Values missing cash that no withdrawal supplied.
    units_per_aud = models.DecimalField(**EXCHANGE_RATE)
