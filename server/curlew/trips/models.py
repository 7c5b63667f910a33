from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from curlew.core.model_fields import WALLET_AMOUNT
from curlew.core.models import BaseModel
from curlew.groups.models import GroupMember
from curlew.purchases.models import Purchase
from curlew.trips.date_range import DateRange
from curlew.trips.destinations import Destination, get_destination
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
    # Both dates are inclusive, and are days in `time_zone`.
    start_date = models.DateField()
    end_date = models.DateField()
    # Stored, so that a trip's days do not shift when the phone returns home.
    time_zone = models.CharField(max_length=64)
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
    def today(self) -> date:
        return timezone.localdate(timezone=self.dates.time_zone)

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


class TripAssignment(BaseModel):
    """The user's choice of trip for a purchase. It overrides the match by date and country."""

    purchase = models.OneToOneField(
        Purchase, on_delete=models.PROTECT, related_name="trip_assignment"
    )
    # Null keeps the purchase out of every trip.
    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, null=True, related_name="assignments")


class GroupAssignment(BaseModel):
    """A member's choice of trip for their group. The other members have their own trips."""

    member = models.OneToOneField(
        GroupMember, on_delete=models.CASCADE, related_name="trip_assignment"
    )
    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="group_assignments")
