from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from curlew.rates.services import store_daily_rates
from curlew.rates.tests.helpers import get_history, list_point_rates


def store_past_rates(days_ago, **units_per_aud):
    rate_date = timezone.localdate() - timedelta(days=days_ago)
    rates = {currency: Decimal(rate) for currency, rate in units_per_aud.items()}
    store_daily_rates(rates_by_date={rate_date: rates})


def test_points_run_from_the_oldest_rate_to_the_current_one(api):
    store_past_rates(1, EUR="0.59")
    store_past_rates(2, EUR="0.58")

    assert list_point_rates(get_history(api)) == ["0.58", "0.59", "0.6"]


def test_period_counts_today_as_one_of_its_days(api):
    store_past_rates(6, EUR="0.59")
    store_past_rates(7, EUR="0.58")

    assert list_point_rates(get_history(api, days=7)) == ["0.59", "0.6"]


def test_cross_rate_skips_a_date_that_one_currency_lacks(api):
    store_past_rates(2, EUR="0.5", JPY="100")
    store_past_rates(1, EUR="0.5")

    assert list_point_rates(get_history(api, "JPY", "EUR")) == ["0.005", "0.006"]


@pytest.mark.parametrize(
    ("past_rate", "expected_percent"), [("0.45", "20.0"), ("0.9", "-25.0"), ("0.60001", "0.0")]
)
def test_current_rate_is_compared_with_the_average(api, past_rate, expected_percent):
    store_past_rates(1, EUR=past_rate)
    store_past_rates(2, EUR=past_rate)

    assert get_history(api)["percentAboveAverage"] == expected_percent


def test_pair_with_one_day_of_history_has_no_average(api):
    history = get_history(api, "AUD", "FJD")

    assert list_point_rates(history) == [history["currentRate"]]
    assert (history["averageRate"], history["percentAboveAverage"]) == (None, None)


@pytest.mark.parametrize(
    "query", [{"toCurrency": "AUD"}, {"toCurrency": "KWD"}, {"days": 0}, {"days": 367}]
)
def test_invalid_query_names_its_parameter(api, query):
    assert get_history(api, **query)["fieldErrors"].keys() == query.keys()


def test_history_runs_a_fixed_number_of_queries(api, django_assert_num_queries):
    for days_ago in range(1, 6):
        store_past_rates(days_ago, EUR="0.59")

    with django_assert_num_queries(3):
        get_history(api)
