import logging
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal, InvalidOperation
from typing import Any, Protocol

from django.utils import timezone

from curlew.gateways.backends import load_partner_backend
from curlew.gateways.http_client import (
    PARSE_ERRORS,
    PartnerUnavailableError,
    call_partner,
    reject_malformed_response,
)

PARTNER_NAME = "rate_feed"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateSnapshot:
    published_at: datetime
    units_per_aud: dict[str, Decimal]
    # Whether these are closing rates, which the feed repeats until the market opens.
    is_market_closed: bool = False


class RateFeed(Protocol):
    """Returns rates as the feed sent them. `curlew.rates.ingestion` validates each one."""

    def fetch_latest_rates(self) -> RateSnapshot: ...

    def fetch_daily_rates(self) -> dict[date, dict[str, Decimal]]:
        """Return recent closing rates, in units per AUD, by date and currency."""


def _parse_rate(value: object) -> Decimal:
    """Return NaN for a `value` that is not a number, so that it invalidates only its currency."""
    try:
        return Decimal(str(value))
    except InvalidOperation:
        return Decimal("NaN")


def parse_rates(values_by_currency: dict[str, object]) -> dict[str, Decimal]:
    return {currency: _parse_rate(value) for currency, value in values_by_currency.items()}


@reject_malformed_response()
def _parse_snapshot(response: Any) -> RateSnapshot:
    published_at = datetime.fromisoformat(response["publishedAt"])
    if timezone.is_naive(published_at):
        raise ValueError(f"publishedAt {published_at} has no UTC offset")
    return RateSnapshot(
        published_at=published_at,
        units_per_aud=parse_rates(response["unitsPerAUD"]),
        is_market_closed=response.get("isMarketClosed") is True,
    )


class HttpRateFeed:
    def fetch_latest_rates(self) -> RateSnapshot:
        return _parse_snapshot(call_partner(PARTNER_NAME, "GET", "/rates/latest"))

    def fetch_daily_rates(self) -> dict[date, dict[str, Decimal]]:
        days = call_partner(PARTNER_NAME, "GET", "/rates/daily")
        if not isinstance(days, list):
            raise PartnerUnavailableError
        rates_by_date = {}
        for index, day in enumerate(days):
            try:
                rates_by_date[date.fromisoformat(day["date"])] = parse_rates(day["unitsPerAUD"])
            except PARSE_ERRORS:
                logger.warning("Skipped the malformed daily rates at index %d", index)
        return rates_by_date


def get_rate_feed() -> RateFeed:
    rate_feed: RateFeed = load_partner_backend(PARTNER_NAME)
    return rate_feed
