"""The user has AUD 100, and adds AUD 200 below AUD 50."""

import pytest

from curlew.loads.tests.low_balance.helpers import (
    get_rule,
    list_notification_bodies,
    run_workers,
    spend_and_run_workers,
)
from curlew.sends.tests.helpers import put_own_account, withdraw_wallets
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.purchases import PurchaseSimulator


@pytest.fixture(autouse=True)
def _set_own_account(api, auto_top_up):
    put_own_account(api)


def test_withdrawal_does_not_top_up(api, user):
    withdraw_wallets(api, "AUD")
    run_workers()

    assert get_balance(user) == 0


def test_declined_purchase_after_a_withdrawal_does_not_top_up(api, user, card):
    withdraw_wallets(api, "AUD")

    spend_and_run_workers(card, "10")

    assert get_balance(user) == 0


def test_larger_capture_after_a_withdrawal_does_not_top_up(api, user, card):
    purchase = PurchaseSimulator(card)
    purchase.send_event("authorization", "20")
    withdraw_wallets(api, "AUD")

    purchase.send_event("capture", "22")
    run_workers()

    assert get_balance(user) == -2


def test_one_notification_reports_the_pause(api, user):
    withdraw_wallets(api, "AUD")
    run_workers()

    [body] = list_notification_bodies(user, "Auto top-up is paused")
    assert body.startswith("You withdrew your money")
    assert list_notification_bodies(user, "balance is below") == []


def test_withdrawal_that_leaves_enough_aud_does_not_pause(api, user):
    fund_wallet(user, "40", "EUR")

    assert withdraw_wallets(api, "EUR").status_code == 201
    assert get_rule(api)["topUp"]["pauseMessage"] is None
