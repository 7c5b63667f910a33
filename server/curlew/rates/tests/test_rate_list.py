from datetime import datetime, timedelta
from unittest.mock import ANY

from django.utils import timezone

from curlew.rates.rate_table import MAX_RATE_AGE
from curlew.rates.tests.helpers import get_rates_by_currency
from dev.testing.api import create_api_client


def test_list_covers_about_150_currencies(api):
    assert len(get_rates_by_currency(api)) >= 150


def test_rate_has_what_an_offline_price_check_needs(api):
    rate = get_rates_by_currency(api)["JPY"]

    assert rate == {
        "currency": "JPY",
        "name": "Japanese yen",
        "countries": ["JP"],
        "unitsPerAUD": "100",
        "publishedAt": ANY,
        "isStale": False,
        "rateFreshness": {"ageSeconds": ANY, "secondsUntilStale": ANY, "isMarketClosed": False},
        "decimalPlaces": 0,
        "walletDecimalPlaces": 0,
    }


def test_currency_with_no_wallet_has_only_price_decimals(api):
    rate = get_rates_by_currency(api)["KWD"]

    assert (rate["decimalPlaces"], rate["walletDecimalPlaces"]) == (3, None)


def test_stale_rate_is_listed_with_its_publication_time(api, clock):
    clock.shift(timedelta(days=2))

    published_at = datetime.fromisoformat(get_rates_by_currency(api)["EUR"]["publishedAt"])

    assert timezone.now() - published_at > timedelta(days=1)


def test_rate_too_old_for_a_swap_is_marked_as_stale(user, clock):
    clock.shift(2 * MAX_RATE_AGE)

    assert get_rates_by_currency(create_api_client(user))["JPY"]["isStale"]


def test_list_runs_a_fixed_number_of_queries(api, django_assert_num_queries):
    with django_assert_num_queries(2):
        get_rates_by_currency(api)
