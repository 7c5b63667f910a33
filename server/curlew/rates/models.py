from django.db import models

from curlew.core.model_fields import EXCHANGE_RATE


class ExchangeRate(models.Model):
    """The latest reference rate of a currency."""

    currency = models.CharField(primary_key=True, max_length=3)
    units_per_aud = models.DecimalField(**EXCHANGE_RATE)
    published_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(units_per_aud__gt=0), name="exchange_rate_positive"
            )
        ]

    def __str__(self) -> str:
        return self.currency


class DailyRate(models.Model):
    """The last reference rate of a wallet currency on a date."""

    currency = models.CharField(max_length=3)
    date = models.DateField()
    units_per_aud = models.DecimalField(**EXCHANGE_RATE)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["currency", "date"], name="daily_rate_unique_date")
        ]

    def __str__(self) -> str:
        return f"{self.currency} on {self.date}"
