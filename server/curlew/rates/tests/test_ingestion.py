from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from curlew.rates.tests.helpers import (
    get_history,
    get_quote_outcome,
    get_rates_by_currency,
    list_point_rates,
    publish_rates,
)
from dev.testing.concurrency import run_concurrently

INVALID_RATES = ["0", "-100", "NaN", "sNaN", "Infinity", "n/a", "", None, True, [], "1e16", "1e-30"]


@pytest.mark.parametrize("invalid_rate", INVALID_RATES)
def test_only_the_invalid_rate_of_a_snapshot_is_rejected(api, invalid_rate):
    publish_rates(JPY=invalid_rate, EUR="0.61")

    assert (get_quote_outcome(api, "JPY"), get_quote_outcome(api, "EUR")) == ("100", "0.61")


def test_invalid_rate_does_not_keep_the_previous_rate_fresh(api, clock):
    clock.shift(timedelta(minutes=16))

    publish_rates(JPY="0")

    assert get_quote_outcome(api, "JPY") == "rates_unavailable"


def test_aud_entry_changes_no_rate(api):
    publish_rates(AUD="1.05", EUR="0.61")

    assert list_point_rates(get_history(api)) == ["0.61"]


def test_unknown_currency_is_ignored(api):
    publish_rates(BITCOIN="0.00001", EUR="0.61")

    assert get_quote_outcome(api, "EUR") == "0.61"


def test_repeated_future_snapshot_does_not_keep_rates_fresh(api, clock):
    next_year = timezone.now() + timedelta(days=365)
    publish_rates(next_year, EUR="0.61")
    clock.shift(timedelta(minutes=16))

    publish_rates(next_year, EUR="0.61")

    assert get_quote_outcome(api, "EUR") == "rates_unavailable"


@pytest.mark.parametrize("offset", [timedelta(seconds=50), timedelta(days=365)])
def test_future_snapshot_does_not_block_the_next_one(api, offset):
    publish_rates(timezone.now() + offset, EUR="0.61")

    publish_rates(EUR="0.62")

    assert get_quote_outcome(api, "EUR") == "0.62"


def test_snapshot_from_a_slightly_fast_clock_is_stored(api):
    publish_rates(timezone.now() + timedelta(seconds=50), EUR="0.61")

    assert get_quote_outcome(api, "EUR") == "0.61"


def test_older_snapshot_does_not_overwrite_a_newer_one(api):
    publish_rates(timezone.now() - timedelta(minutes=5), EUR="0.61")

    history = get_history(api)
    assert (history["currentRate"], list_point_rates(history)) == ("0.6", ["0.6"])


def test_older_snapshot_updates_a_currency_that_the_newer_one_omitted(api, clock):
    clock.shift(timedelta(minutes=10))
    publish_rates(EUR="0.62")

    publish_rates(timezone.now() - timedelta(minutes=1), EUR="0.61", JPY="101")

    assert (get_quote_outcome(api, "EUR"), get_quote_outcome(api, "JPY")) == ("0.62", "101")


@pytest.mark.django_db(transaction=True)
def test_newest_of_concurrent_snapshots_is_stored(api, clock):
    clock.shift(timedelta(minutes=10))
    now = timezone.now()

    run_concurrently(
        [partial(publish_rates, now - timedelta(seconds=age), JPY=108 - age) for age in range(8)]
    )

    assert get_rates_by_currency(api)["JPY"]["unitsPerAUD"] == "108"
