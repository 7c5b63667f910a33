from datetime import datetime, timedelta

import pytest

from curlew.rates.tests.helpers import get_history, get_quote_outcome, publish_rates
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.factories import fund_wallet, get_balance

FRIDAY_CLOSE = datetime.fromisoformat("2027-01-08T17:00-05:00")
WEEKEND_DURATION = timedelta(hours=48)


@pytest.fixture(autouse=True)
def _close_market(rates, clock):
    clock.move_to(FRIDAY_CLOSE)
    publish_closing_rate()
    clock.shift(WEEKEND_DURATION)


def publish_closing_rate(rate="0.61"):
    publish_rates(FRIDAY_CLOSE, is_market_closed=True, EUR=rate)


def test_swaps_work_through_the_weekend(api, user):
    fund_wallet(user, "100")
    publish_closing_rate()

    confirm_swap(api, create_quote(api, "100"))

    assert get_balance(user, "EUR") == 61


def test_closing_rate_is_reported_with_its_age(api):
    publish_closing_rate()

    assert get_history(api)["rateFreshness"] == {
        "ageSeconds": pytest.approx(WEEKEND_DURATION.total_seconds(), abs=30),
        "secondsUntilStale": pytest.approx(15 * 60, abs=30),
        "isMarketClosed": True,
    }


def test_closing_rate_goes_stale_when_the_feed_stops_responding(api, clock):
    publish_closing_rate()

    clock.shift(timedelta(minutes=16))

    assert get_quote_outcome(api, "EUR") == "rates_unavailable"


def test_closing_rate_is_stale_once_the_market_opens(api):
    publish_closing_rate()

    publish_rates(FRIDAY_CLOSE, EUR="0.61")

    assert get_quote_outcome(api, "EUR") == "rates_unavailable"


def test_invalid_value_does_not_confirm_a_closing_rate(api):
    publish_closing_rate("0")

    assert get_quote_outcome(api, "EUR") == "rates_unavailable"


def test_replayed_close_does_not_keep_a_later_rate_fresh(api, clock):
    publish_rates(EUR="0.62")
    clock.shift(timedelta(minutes=16))

    publish_closing_rate()

    assert get_quote_outcome(api, "EUR") == "rates_unavailable"


def test_closing_rate_is_stale_after_5_days(api, clock):
    clock.move_to(FRIDAY_CLOSE + timedelta(days=5, minutes=1))

    publish_closing_rate()

    assert get_quote_outcome(api, "EUR") == "rates_unavailable"
