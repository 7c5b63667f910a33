"""The user has AUD 100, and an alert below AUD 50."""

import pytest

from curlew.loads.tests.low_balance.helpers import (
    authorize_purchase,
    list_notification_bodies,
    put_alert,
    run_workers,
    spend_and_run_workers,
)
from curlew.sends.tests.helpers import post_bank_send
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.factories import fund_wallet
from dev.testing.records import update_record


@pytest.fixture(autouse=True)
def _set_alert(api, funded_aud_wallet):
    put_alert(api)


def list_alerts(user):
    return list_notification_bodies(user, "Your AUD balance is below")


def test_alert_gives_the_balance(user, card):
    spend_and_run_workers(card, "60")

    assert list_alerts(user) == ["It's now $40.00. Load money before your next payment."]


def test_balance_at_the_threshold_sends_no_alert(user, card):
    spend_and_run_workers(card, "50")

    assert list_alerts(user) == []


def test_further_purchases_send_no_alert(user, card):
    for amount in ["60", "10", "100"]:
        spend_and_run_workers(card, amount)

    assert len(list_alerts(user)) == 1


def test_purchase_before_the_worker_runs_keeps_the_alert(user, card):
    authorize_purchase(card, "60")
    spend_and_run_workers(card, "10")

    assert len(list_alerts(user)) == 1


def test_second_crossing_sends_a_second_alert(user, card):
    spend_and_run_workers(card, "60")
    fund_wallet(user, "10")

    spend_and_run_workers(card, "1")

    assert len(list_alerts(user)) == 2


def test_funding_swap_into_a_low_wallet_is_no_crossing(user, card):
    spend_and_run_workers(card, "60")
    fund_wallet(user, "500", "EUR")
    update_record(card, uses_other_wallets=True)

    spend_and_run_workers(card, "90")

    assert len(list_alerts(user)) == 1


def test_swap_sends_an_alert(api, user):
    confirm_swap(api, create_quote(api, "60"))
    run_workers()

    assert len(list_alerts(user)) == 1


def test_send_to_a_bank_sends_an_alert(api, user):
    post_bank_send(api, "60")
    run_workers()

    assert len(list_alerts(user)) == 1
