from datetime import timedelta

from django.utils import timezone

from curlew.rate_targets.tests.helpers import create_target, list_targets
from curlew.rates.tasks import refresh_rates
from curlew.rates.tests.helpers import get_history, get_quote_outcome, publish_rates
from dev.fakes.rate_feed import JUMP_DURATION, MARKET_CLOSE_DURATION


def is_market_closed(api):
    return get_history(api)["rateFreshness"]["isMarketClosed"]


def test_response_names_the_stored_currencies(anonymous_api, rates):
    body = {"unitsPerAUD": {"EUR": "0.61", "JPY": "10000", "USD": "0"}}

    assert anonymous_api.post("/dev/rates", body).json() == {"storedCurrencies": ["EUR"]}


def test_body_without_rates_is_rejected(anonymous_api):
    assert list(anonymous_api.post("/dev/rates", {}).json()["fieldErrors"]) == ["unitsPerAUD"]


def test_posted_rate_triggers_a_target(api, user):
    create_target(api, targetRate="0.62")

    publish_rates(EUR="0.62")

    assert user.rate_targets.get().state == "notified"


def test_reaching_a_target_ends_it(anonymous_api, api, user):
    create_target(api)

    anonymous_api.post(f"/dev/users/{user.id}/rate-targets/reach")

    assert [target["state"] for target in list_targets(api)["recentlyEnded"]] == ["notified"]


def test_refresh_keeps_a_posted_rate_fresh(api, clock):
    publish_rates(EUR="0.61")
    clock.shift(timedelta(hours=2))

    refresh_rates()

    assert get_quote_outcome(api, "EUR") == "0.61"


def test_refresh_does_not_deliver_a_rejected_snapshot(api):
    publish_rates(timezone.now() - timedelta(minutes=5), EUR="0.61")

    refresh_rates()

    assert get_quote_outcome(api, "EUR") == "0.6"


def test_refresh_keeps_a_posted_jump_open(api):
    publish_rates(JPY="10000")

    refresh_rates()

    assert get_quote_outcome(api, "JPY") == "rates_unavailable"


def test_fake_feed_recovers_from_a_posted_jump(api, clock):
    publish_rates(JPY="10000")
    clock.shift(JUMP_DURATION)

    refresh_rates()

    assert get_quote_outcome(api, "JPY") == "100"


def test_refresh_keeps_the_market_closed(api):
    publish_rates(is_market_closed=True, JPY="100")

    refresh_rates()

    assert is_market_closed(api)


def test_fake_feed_reopens_the_market(api, clock):
    publish_rates(is_market_closed=True, EUR="0.6")
    clock.shift(MARKET_CLOSE_DURATION)

    refresh_rates()

    assert not is_market_closed(api)
