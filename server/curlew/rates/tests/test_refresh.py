"""`refresh_rates` with the HTTP adapter, against a mock feed."""

import httpx
import pytest
from django.utils import timezone

from curlew.gateways import http_client
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.rates.tasks import refresh_rates
from curlew.rates.tests.helpers import get_history, get_quote_outcome, list_point_rates


@pytest.fixture
def feed(partner_server, settings):
    settings.PARTNER_BACKENDS = {"rate_feed": "curlew.gateways.rate_feed.HttpRateFeed"}
    return partner_server


def build_snapshot(**units_per_aud):
    return {"publishedAt": timezone.now().isoformat(), "unitsPerAUD": units_per_aud}


def build_day(date, **units_per_aud):
    return {"date": date, "unitsPerAUD": units_per_aud}


def refresh_with_history(feed, *days):
    feed.queue_response(build_snapshot(EUR="0.6"))
    feed.queue_response(days)
    refresh_rates()


@pytest.mark.parametrize("invalid_rate", [0, "n/a", None, float("nan"), "9" * 40])
def test_other_currencies_update_beside_an_invalid_rate(api, feed, invalid_rate):
    feed.queue_response(build_snapshot(JPY=invalid_rate, EUR=0.61))
    feed.queue_response([])

    refresh_rates()

    assert (get_quote_outcome(api, "JPY"), get_quote_outcome(api, "EUR")) == ("100", "0.61")


@pytest.mark.parametrize("invalid_rate", ["0", "-0.59", "NaN", "n/a", "9" * 40, "59", "1.69", "1"])
def test_history_omits_an_invalid_rate_or_a_jump(api, feed, invalid_rate):
    refresh_with_history(
        feed, build_day("2027-01-03", EUR="0.58"), build_day("2027-01-04", EUR=invalid_rate)
    )

    assert list_point_rates(get_history(api)) == ["0.58", "0.6"]


def test_history_keeps_the_valid_rates_of_a_date(api, feed):
    refresh_with_history(feed, build_day("2027-01-04", AUD="0", JPY="0", EUR="0.59"))

    assert list_point_rates(get_history(api)) == ["0.59", "0.6"]


@pytest.mark.parametrize("date", ["2027-01-05", "2027-01-06", "yesterday", None])
def test_history_omits_a_date_that_does_not_precede_the_current_rate(api, feed, date):
    refresh_with_history(feed, build_day("2027-01-04", EUR="0.59"), build_day(date, EUR="0.61"))

    assert list_point_rates(get_history(api)) == ["0.59", "0.6"]


def test_latest_rates_are_stored_when_the_history_request_fails(api, feed):
    feed.queue_response(build_snapshot(EUR="0.61"))
    feed.queue_response({}, status_code=503)

    with pytest.raises(PartnerUnavailableError):
        refresh_rates()

    assert get_quote_outcome(api, "EUR") == "0.61"


def test_stored_history_is_not_requested_again(rates, feed):
    refresh_with_history(feed, build_day("2027-01-04", EUR="0.59"))
    feed.queue_response(build_snapshot(EUR="0.6"))

    refresh_rates()

    assert [request.path for request in feed.requests].count("/rates/daily") == 1


def test_feed_that_hangs_leaves_the_rates_unchanged(api, feed, monkeypatch):
    monkeypatch.setattr(http_client._get_client(), "timeout", httpx.Timeout(0.05))
    feed.queue_response(build_snapshot(EUR="0.61"), delay_seconds=0.5)

    with pytest.raises(PartnerUnavailableError):
        refresh_rates()

    assert get_quote_outcome(api, "EUR") == "0.6"
