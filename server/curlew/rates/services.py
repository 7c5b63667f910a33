"""Writers of accepted rates. Input from the feed passes through `ingestion` first."""

from datetime import date
from decimal import Decimal

from django.db.transaction import atomic
from django.utils import timezone

from curlew.gateways.rate_feed import RateSnapshot
from curlew.rates.models import DailyRate, ExchangeRate


def store_daily_rates(*, rates_by_date: dict[date, dict[str, Decimal]]) -> None:
    DailyRate.objects.bulk_create(
        [
            DailyRate(currency=currency, date=rate_date, units_per_aud=rate)
            for rate_date, rates in rates_by_date.items()
            for currency, rate in rates.items()
        ],
        update_conflicts=True,
        unique_fields=["currency", "date"],
        update_fields=["units_per_aud"],
    )


@atomic
def store_rates(*, snapshot: RateSnapshot) -> None:
    ExchangeRate.objects.bulk_create(
        [
            ExchangeRate(
                currency=currency,
                units_per_aud=rate,
                published_at=snapshot.published_at,
                close_confirmed_at=timezone.now() if snapshot.is_market_closed else None,
            )
            for currency, rate in snapshot.units_per_aud.items()
        ],
        update_conflicts=True,
        unique_fields=["currency"],
        update_fields=["units_per_aud", "published_at", "close_confirmed_at"],
    )
    publication_date = timezone.localdate(snapshot.published_at)
    store_daily_rates(rates_by_date={publication_date: snapshot.units_per_aud})
