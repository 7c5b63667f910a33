from datetime import timedelta

import pytest

from curlew.purchases.tests.helpers import build_decline, get_balances, update_card
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator


@pytest.fixture(autouse=True)
def _use_other_wallets(card, user):
    update_card(card, uses_other_wallets=True)
    fund_wallet(user, "10000", "JPY")


def test_only_the_shortfall_is_swapped(purchase, user):
    purchase.send_event("authorization", "230")

    assert get_balances(user) == {"JPY": "7000"}


def test_nothing_is_swapped_if_aud_covers_the_purchase(paris_purchase, user):
    fund_wallet(user, "10", "EUR")

    paris_purchase.send_event("authorization", "40")

    assert get_balances(user) == {"AUD": "134", "EUR": "10", "JPY": "10000"}


def test_aud_is_sold_first_and_then_the_largest_wallet(paris_purchase, user):
    fund_wallet(user, "50", "EUR")
    fund_wallet(user, "7", "USD")

    paris_purchase.send_event("authorization", "200")

    assert get_balances(user) == {"JPY": "5000", "USD": "7"}


def test_currency_with_no_wallet_is_funded_through_aud(card, user):
    PurchaseSimulator(card, "MXN", "0.08").send_event("authorization", "3000")

    assert get_balances(user) == {"JPY": "6000"}


def test_increment_is_funded(purchase, user):
    purchase.send_event("authorization", "200")

    purchase.send_event("increment", "10")

    assert get_balances(user) == {"JPY": "9000"}


def test_nothing_is_swapped_if_all_wallets_together_are_short(purchase, user):
    assert purchase.send_event("authorization", "300.01") == build_decline("insufficient_funds")
    assert get_balances(user) == {"AUD": "200", "JPY": "10000"}


def test_nothing_is_swapped_at_stale_rates(purchase, clock):
    clock.shift(timedelta(hours=1))

    assert purchase.send_event("authorization", "230") == build_decline("insufficient_funds")


def test_nothing_is_swapped_with_the_control_off(purchase, card):
    update_card(card, uses_other_wallets=False)

    assert purchase.send_event("authorization", "230") == build_decline("insufficient_funds")
