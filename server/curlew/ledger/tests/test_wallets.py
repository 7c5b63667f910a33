from datetime import timedelta

from curlew.core.currencies import WALLET_CURRENCIES
from dev.testing.factories import fund_wallet


def fetch_wallets_by_currency(api):
    return {wallet["currency"]: wallet for wallet in api.get("/api/v1/wallets").json()}


def test_user_has_21_wallets_in_the_configured_order(api):
    currencies = list(fetch_wallets_by_currency(api))

    assert currencies == list(WALLET_CURRENCIES)
    assert len(currencies) == 21


def test_total_adds_every_wallet_in_aud(api, user):
    fund_wallet(user, "10.50")
    fund_wallet(user, "60", "EUR")
    fund_wallet(user, "1000", "JPY")

    assert api.get("/api/v1/wallets/total").json()["totalAUD"] == "120.50"


def test_stale_rates_still_value_a_wallet(api, user, clock):
    fund_wallet(user, "60", "EUR")
    clock.shift(timedelta(days=2))

    assert fetch_wallets_by_currency(api)["EUR"]["balanceAUD"] == "100.00"


def test_list_runs_a_fixed_number_of_queries(api, user, django_assert_num_queries):
    for currency in ["EUR", "JPY", "USD"]:
        fund_wallet(user, "100", currency)

    with django_assert_num_queries(3):
        fetch_wallets_by_currency(api)
