import csv
from datetime import date
from decimal import Decimal
from pathlib import Path

from django.utils import timezone

from curlew.gateways.rate_feed import RateSnapshot

DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def _read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open() as file:
        return list(csv.DictReader(file))


class FakeRateFeed:
    """Serves recorded rates, with their dates shifted so that the last one is today."""

    def fetch_latest_rates(self) -> RateSnapshot:
        rows = _read_rows("aud_rates.csv")
        return RateSnapshot(
            published_at=timezone.now(),
            units_per_aud={row["currency_code"]: Decimal(row["units_per_aud"]) for row in rows},
        )

    def fetch_daily_rates(self) -> dict[date, dict[str, Decimal]]:
        rows = _read_rows("aud_rate_history.csv")
        date_offset = timezone.localdate() - date.fromisoformat(rows[-1]["date"])
        daily_rates = {}
        for row in rows:
            shifted_date = date.fromisoformat(row.pop("date")) + date_offset
            daily_rates[shifted_date] = {code: Decimal(rate) for code, rate in row.items()}
        return daily_rates
