from datetime import UTC, date, datetime
from decimal import Decimal

from curlew.gateways.rate_feed import HttpRateFeed, RateSnapshot


def test_latest_rates_keep_every_digit(partner_server):
    partner_server.queue_response(
        {"publishedAt": "2027-01-08T05:00:00Z", "unitsPerAUD": {"IDR": "12645.29133538"}}
    )

    assert HttpRateFeed().fetch_latest_rates() == RateSnapshot(
        published_at=datetime(2027, 1, 8, 5, tzinfo=UTC),
        units_per_aud={"IDR": Decimal("12645.29133538")},
    )


def test_daily_rates_are_keyed_by_date(partner_server):
    partner_server.queue_response([{"date": "2027-01-07", "unitsPerAUD": {"EUR": "0.61"}}])

    assert HttpRateFeed().fetch_daily_rates() == {date(2027, 1, 7): {"EUR": Decimal("0.61")}}
