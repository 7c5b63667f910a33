from celery import shared_task

from curlew.gateways.rate_feed import get_rate_feed
from curlew.rates.models import DailyRate
from curlew.rates.services import store_daily_rates, store_rates


@shared_task
def refresh_rates() -> None:
    """Store the feed's latest rates. The first run also stores its recent history."""
    rate_feed = get_rate_feed()
    if not DailyRate.objects.exists():
        store_daily_rates(rates_by_date=rate_feed.fetch_daily_rates())
    store_rates(snapshot=rate_feed.fetch_latest_rates())
