import csv
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path

from django.utils import timezone

from curlew.gateways.rate_feed import RateSnapshot
from curlew.rates.models import ExchangeRate, RateJump, RateJumpState

DATA_DIRECTORY = Path(__file__).parents[1] / "data"
JUMP_DURATION = timedelta(minutes=10)
MARKET_CLOSE_DURATION = timedelta(hours=1)


def _read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open() as file:
        return list(csv.DictReader(file))


def read_sample_rates() -> dict[str, Decimal]:
    rows = _read_rows("aud_rates.csv")
    return {row["currency_code"]: Decimal(row["units_per_aud"]) for row in rows}


class FakeRateFeed:
    """Serves recorded rates, with their dates shifted so that the last one is today."""

    def fetch_latest_rates(self) -> RateSnapshot:
        """Repeat the ingested rates, so that a refresh does not undo `POST /dev/rates`.

        The feed recovers from a jump after JUMP_DURATION, and reopens after MARKET_CLOSE_DURATION.
        """
        now = timezone.now()
        rates = ExchangeRate.objects.order_by("published_at")
        jumps = RateJump.objects.filter(
            state=RateJumpState.OPEN, created_at__gt=now - JUMP_DURATION
        )
        units_per_aud = (
            read_sample_rates()
            | dict(rates.values_list("currency", "units_per_aud"))
            | dict(jumps.values_list("currency", "latest_units_per_aud"))
        )
        last_rate = rates.filter(published_at__gt=now - MARKET_CLOSE_DURATION).last()
        if last_rate is not None and last_rate.close_confirmed_at is not None:
            return RateSnapshot(last_rate.published_at, units_per_aud, is_market_closed=True)
        return RateSnapshot(now, units_per_aud)

    def fetch_daily_rates(self) -> dict[date, dict[str, Decimal]]:
        rows = _read_rows("aud_rate_history.csv")
        date_offset = timezone.localdate() - date.fromisoformat(rows[-1]["date"])
        daily_rates = {}
        for row in rows:
            shifted_date = date.fromisoformat(row.pop("date")) + date_offset
            daily_rates[shifted_date] = {code: Decimal(rate) for code, rate in row.items()}
        return daily_rates
