from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.account_closure.tests.helpers import close_account
from curlew.core.errors import InvalidStateError
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.rate_targets.tests.helpers import create_target
from curlew.rates.jumps import accept_jump
from curlew.rates.tests.helpers import (
    get_history,
    get_quote_outcome,
    get_rates_by_currency,
    list_open_jumps,
    list_point_rates,
    publish_rates,
)
from curlew.swaps.tests.helpers import create_quote
from dev.testing.factories import fund_wallet, set_rates
from dev.testing.operators import fetch_record_page, run_operator_action
from dev.testing.purchases import is_purchase_approved
from dev.testing.records import get_nonzero_balances, update_record

# 100 times too high, inverted, 1, and just over 10% each way, from 100.
JPY_JUMPS = ["10000", "0.01", "1", "110.01", "89.99"]


def accept_open_jump():
    [jump] = list_open_jumps()
    run_operator_action(jump, "accept")


@pytest.mark.parametrize("rate", ["110", "90"])
def test_change_of_10_percent_is_traded(api, rate):
    publish_rates(JPY=rate)

    assert get_quote_outcome(api, "JPY") == rate


@pytest.mark.parametrize("rate", JPY_JUMPS)
def test_jump_stops_quotes_at_both_the_old_and_the_new_rate(api, rate):
    publish_rates(JPY=rate)

    assert create_quote(api, "10", to_currency="JPY") == {
        "code": "rates_unavailable",
        "message": "JPY swaps are paused while we check an unusual rate. Your card still works.",
    }


@pytest.mark.parametrize("rate", ["1", "1.0204"])
def test_rate_near_parity_is_not_traded_as_1_or_inverted(api, rate):
    set_rates(CAD="0.98")

    publish_rates(CAD=rate)

    assert get_quote_outcome(api, "CAD") == "rates_unavailable"


def test_rate_near_parity_that_stays_inverted_is_not_traded_after_it_moves(api):
    set_rates(CAD="0.98")
    publish_rates(CAD="1.0204")

    publish_rates(CAD="1.025")

    assert get_quote_outcome(api, "CAD") == "rates_unavailable"


def test_rate_can_cross_parity_in_small_steps(api):
    set_rates(CAD="0.9995")

    publish_rates(CAD="1.0005")
    publish_rates(CAD="1")

    assert get_quote_outcome(api, "CAD") == "1"


def test_other_currencies_trade_during_a_jump(api):
    publish_rates(JPY="10000", EUR="0.61")

    assert get_quote_outcome(api, "EUR") == "0.61"


def test_jump_triggers_no_rate_target(api, user):
    fund_wallet(user, "10000")
    create_target(api, toCurrency="JPY", targetRate="105", sellAmount="10000")

    publish_rates(JPY="10000")

    assert user.rate_targets.get().state == "active"


def test_jump_funds_no_purchase(card, user):
    update_record(card, uses_other_wallets=True)
    fund_wallet(user, "5000", "JPY")

    publish_rates(JPY="0.01")

    assert not is_purchase_approved(card)


def test_jump_converts_nothing_in_a_closure(api, user):
    fund_wallet(user, "5000", "JPY")
    publish_rates(JPY="0.01")

    assert close_account(api).json()["code"] == "rates_unavailable"
    assert get_nonzero_balances(user) == {"JPY": "5000"}


def test_jump_is_not_charted(api):
    publish_rates(JPY="10000")

    assert list_point_rates(get_history(api, to_currency="JPY")) == ["100"]


def test_previous_rate_is_listed_as_stale_during_a_jump(api):
    publish_rates(JPY="10000")

    rate = get_rates_by_currency(api)["JPY"]
    assert (rate["unitsPerAUD"], rate["isStale"]) == ("100", True)


def test_operator_is_alerted_once_while_the_feed_stays_wrong(rates, mailoutbox, settings):
    for rate in ["10000", "10001", "0.01"]:
        publish_rates(JPY=rate)

    deliver_overdue_messages()

    assert [email.to for email in mailoutbox] == [[settings.SUPPORT_EMAIL]]


def test_one_alert_lists_every_jump_of_a_snapshot(rates, mailoutbox):
    publish_rates(JPY="10000", EUR="0.3")

    deliver_overdue_messages()

    [email] = mailoutbox
    assert email.body.splitlines()[:2] == [
        "JPY 100 to 10,000 per AUD (+9,900.0%)",
        "EUR 0.6 to 0.3 per AUD (-50.0%)",
    ]


@pytest.mark.parametrize("rate", JPY_JUMPS)
def test_jump_clears_when_the_feed_recovers(api, rate):
    publish_rates(JPY=rate)

    publish_rates(JPY="100.03")

    assert (get_quote_outcome(api, "JPY"), list_open_jumps()) == ("100.03", [])


def test_snapshot_from_before_a_jump_does_not_clear_it(api, clock):
    clock.shift(timedelta(minutes=5))
    publish_rates(JPY="120")

    publish_rates(timezone.now() - timedelta(minutes=1), JPY="100")

    assert get_quote_outcome(api, "JPY") == "rates_unavailable"


@pytest.mark.parametrize("interval", [timedelta(minutes=1), timedelta(days=1), timedelta(days=6)])
def test_second_step_of_9_percent_is_a_jump(api, clock, interval):
    publish_rates(JPY="109")
    clock.shift(interval)

    publish_rates(JPY="118.81")

    assert get_quote_outcome(api, "JPY") == "rates_unavailable"


def test_rate_from_over_a_week_ago_does_not_limit_a_step(api, clock):
    publish_rates(JPY="109")
    clock.shift(timedelta(days=7))

    publish_rates(JPY="111")

    assert get_quote_outcome(api, "JPY") == "111"


def test_jump_page_shows_the_change(rates):
    publish_rates(JPY="120")

    assert "JPY 100 to 120 per AUD (+20.0%)" in fetch_record_page(list_open_jumps()[0])


def test_jump_page_shows_the_opening_rate_that_small_steps_left(rates):
    publish_rates(JPY="109")
    publish_rates(JPY="111")

    assert "2027-01-05: 100" in fetch_record_page(list_open_jumps()[0])


def test_accepted_jump_trades_at_the_latest_rate_of_the_feed(api):
    publish_rates(JPY="120")
    publish_rates(JPY="120.5")

    accept_open_jump()

    assert get_quote_outcome(api, "JPY") == "120.5"


def test_rates_after_an_accepted_jump_are_compared_with_it(api):
    publish_rates(JPY="120")
    accept_open_jump()

    publish_rates(JPY="125")

    assert get_quote_outcome(api, "JPY") == "125"


def test_accepted_jump_is_stale_if_the_feed_has_stopped(api, clock):
    publish_rates(JPY="120")
    clock.shift(timedelta(minutes=16))

    accept_open_jump()

    assert get_quote_outcome(api, "JPY") == "rates_unavailable"


@pytest.mark.parametrize("next_rate", ["100", "10000"])
def test_jump_that_the_feed_has_left_cannot_be_accepted(rates, next_rate):
    publish_rates(JPY="120")
    [reviewed_jump] = list_open_jumps()
    publish_rates(JPY=next_rate)

    with pytest.raises(InvalidStateError):
        accept_jump(jump=reviewed_jump)
