from datetime import timedelta

from curlew.rates.tests.helpers import get_history, publish_rates
from dev.testing.factories import fund_wallet


def get_total_freshness(api):
    return api.get("/api/v1/wallets/total").json()["rateFreshness"]


def get_age_hours(freshness):
    return freshness["ageSeconds"] // 3600


def publish_only_eur_after_3_hours(clock):
    clock.shift(timedelta(hours=3))
    publish_rates(EUR="0.6")


def test_each_foreign_balance_has_the_age_of_its_own_rate(api, user, clock):
    for currency in ["AUD", "EUR", "JPY"]:
        fund_wallet(user, "100", currency)
    publish_only_eur_after_3_hours(clock)

    wallets = [wallet for wallet in api.get("/api/v1/wallets").json() if wallet["rateFreshness"]]

    ages = {wallet["currency"]: get_age_hours(wallet["rateFreshness"]) for wallet in wallets}
    assert ages == {"EUR": 0, "JPY": 3}


def test_total_has_the_age_of_its_oldest_rate(api, user, clock):
    fund_wallet(user, "100", "EUR")
    fund_wallet(user, "100", "JPY")
    publish_only_eur_after_3_hours(clock)

    assert get_age_hours(get_total_freshness(api)) == 3


def test_total_of_only_aud_has_no_rate_age(api, user):
    fund_wallet(user, "100")

    assert get_total_freshness(api) is None


def test_cross_rate_is_stale_if_either_rate_is(api, clock):
    publish_only_eur_after_3_hours(clock)

    assert get_history(api, "EUR", "JPY")["rateFreshness"]["secondsUntilStale"] == 0
