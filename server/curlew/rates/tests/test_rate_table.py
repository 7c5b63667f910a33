from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.money import get_minor_unit
from curlew.rates.models import DailyRate
from curlew.rates.rate_table import RateTable, get_tradable_rates
from curlew.rates.tasks import refresh_rates
from dev.fakes.rate_feed import read_sample_rates

SAMPLE_RATES = RateTable(read_sample_rates())
currencies = st.sampled_from(WALLET_CURRENCIES)
minor_unit_counts = st.integers(1, 10**10)


@given(minor_unit_counts, currencies, currencies)
def test_round_trip_never_gains(minor_unit_count, first_currency, second_currency):
    amount = minor_unit_count * get_minor_unit(first_currency)

    bought_amount = SAMPLE_RATES.compute_buy_amount(amount, first_currency, second_currency)

    assert SAMPLE_RATES.compute_buy_amount(bought_amount, second_currency, first_currency) <= amount


@given(minor_unit_counts, currencies, currencies)
def test_sell_amount_covers_the_buy_amount(minor_unit_count, from_currency, to_currency):
    buy_amount = minor_unit_count * get_minor_unit(to_currency)

    sell_amount = SAMPLE_RATES.compute_sell_amount(buy_amount, from_currency, to_currency)

    assert SAMPLE_RATES.compute_buy_amount(sell_amount, from_currency, to_currency) >= buy_amount


def test_small_rate_keeps_at_least_10_significant_digits():
    assert len(SAMPLE_RATES.get_rate("VND", "GBP").as_tuple().digits) >= 10


def test_refresh_stores_the_latest_rates(db):
    refresh_rates()

    assert get_tradable_rates().units_per_aud["AED"] == Decimal("2.57765031")


def test_first_refresh_stores_the_history(db):
    refresh_rates()

    assert DailyRate.objects.filter(currency="EUR").count() > 60
