from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from curlew.gateways.http_client import PartnerUnavailableError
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


@pytest.mark.parametrize(("flag", "expected"), [(True, True), (False, False), ("false", False)])
def test_only_json_true_closes_the_market(partner_server, flag, expected):
    partner_server.queue_response(
        {"publishedAt": "2027-01-08T22:00:00Z", "unitsPerAUD": {}, "isMarketClosed": flag}
    )

    assert HttpRateFeed().fetch_latest_rates().is_market_closed is expected


@pytest.mark.parametrize(
    "response",
    [
        [],
        {"unitsPerAUD": {}},
        {"publishedAt": "Friday", "unitsPerAUD": {}},
        {"publishedAt": "2027-01-08T05:00:00", "unitsPerAUD": {}},
        {"publishedAt": "2027-01-08T05:00:00Z", "unitsPerAUD": None},
    ],
)
def test_malformed_snapshot_is_a_partner_failure(partner_server, response):
    partner_server.queue_response(response)

    with pytest.raises(PartnerUnavailableError):
        HttpRateFeed().fetch_latest_rates()


def test_history_that_is_not_a_list_is_a_partner_failure(partner_server):
    partner_server.queue_response({"error": "quota"})

    with pytest.raises(PartnerUnavailableError):
        HttpRateFeed().fetch_daily_rates()
