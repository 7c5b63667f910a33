from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Protocol

from curlew.gateways.backends import load_partner_backend
from curlew.gateways.http_client import call_partner

PARTNER_NAME = "rate_feed"


@dataclass(frozen=True)
class RateSnapshot:
    published_at: datetime
    units_per_aud: dict[str, Decimal]


class RateFeed(Protocol):
    def fetch_latest_rates(self) -> RateSnapshot: ...

    def fetch_daily_rates(self) -> dict[date, dict[str, Decimal]]:
        """Return recent closing rates, in units per AUD, by date and currency."""


def _parse_rates(rates: dict[str, str]) -> dict[str, Decimal]:
    return {currency: Decimal(rate) for currency, rate in rates.items()}


class HttpRateFeed:
    def fetch_latest_rates(self) -> RateSnapshot:
        response = call_partner(PARTNER_NAME, "GET", "/rates/latest")
        return RateSnapshot(
            published_at=datetime.fromisoformat(response["publishedAt"]),
            units_per_aud=_parse_rates(response["unitsPerAUD"]),
        )

    def fetch_daily_rates(self) -> dict[date, dict[str, Decimal]]:
        response = call_partner(PARTNER_NAME, "GET", "/rates/daily")
        return {
            date.fromisoformat(day["date"]): _parse_rates(day["unitsPerAUD"]) for day in response
        }


def get_rate_feed() -> RateFeed:
    rate_feed: RateFeed = load_partner_backend(PARTNER_NAME)
    return rate_feed
