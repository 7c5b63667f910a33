from django.db import models

from curlew.core.model_fields import EXCHANGE_RATE
from curlew.core.models import BaseModel


class RateJumpState(models.TextChoices):
    OPEN = "open"
    ACCEPTED = "accepted"
    RECOVERED = "recovered", "Feed recovered"
    SUPERSEDED = "superseded", "Replaced by another jump"


class RateJump(BaseModel):
    """An implausible rate from the feed. Its currency does not trade while it is open."""

    currency = models.CharField(max_length=3)
    previous_units_per_aud = models.DecimalField(**EXCHANGE_RATE)
    first_units_per_aud = models.DecimalField(**EXCHANGE_RATE)
    # Follows the feed while it stays near `first_units_per_aud`. An acceptance stores this rate.
    latest_units_per_aud = models.DecimalField(**EXCHANGE_RATE)
    published_at = models.DateTimeField()
    state = models.CharField(max_length=10, choices=RateJumpState, default=RateJumpState.OPEN)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["currency"],
                condition=models.Q(state=RateJumpState.OPEN),
                name="rate_jump_one_open_per_currency",
            )
        ]

    def __str__(self) -> str:
        previous_rate, latest_rate = self.previous_units_per_aud, self.latest_units_per_aud
        return (
            f"{self.currency} {previous_rate.normalize():,f} to {latest_rate.normalize():,f} "
            f"per AUD ({latest_rate / previous_rate - 1:+,.1%})"
        )


class ExchangeRate(models.Model):
    """The latest accepted reference rate of a foreign currency."""

    currency = models.CharField(primary_key=True, max_length=3)
    units_per_aud = models.DecimalField(**EXCHANGE_RATE)
    published_at = models.DateTimeField()
    # When the feed last reported this as its closing rate. Null while the market is open.
    close_confirmed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(units_per_aud__gt=0), name="exchange_rate_positive"
            )
        ]

    def __str__(self) -> str:
        return self.currency


class DailyRate(models.Model):
    """The last reference rate of a currency on a date."""

    currency = models.CharField(max_length=3)
    date = models.DateField()
    units_per_aud = models.DecimalField(**EXCHANGE_RATE)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["currency", "date"], name="daily_rate_unique_date")
        ]

    def __str__(self) -> str:
        return f"{self.currency} on {self.date}"


class OpeningRate(models.Model):
    """The accepted rate with which a currency started a recent date. New rates must be near it."""

    currency = models.CharField(max_length=3)
    date = models.DateField()
    units_per_aud = models.DecimalField(**EXCHANGE_RATE)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["currency", "date"], name="opening_rate_unique_date")
        ]

    def __str__(self) -> str:
        return f"{self.date}: {self.units_per_aud.normalize():,f}"
