from celery import shared_task

from curlew.gateways.rate_feed import get_rate_feed
from curlew.rates.ingestion import ingest_daily_rates, ingest_snapshot
from curlew.rates.models import DailyRate


@shared_task
def refresh_rates() -> None:
    """Ingest the feed's latest rates, and its history until more than one date is stored."""
    rate_feed = get_rate_feed()
    ingest_snapshot(snapshot=rate_feed.fetch_latest_rates())
    if DailyRate.objects.values("date").distinct().count() <= 1:
        ingest_daily_rates(rates_by_date=rate_feed.fetch_daily_rates())
