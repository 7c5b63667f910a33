from decimal import Decimal

import pytest

from curlew.purchases.tests.helpers import build_decline
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import get_nonzero_balances, update_record


@pytest.fixture(autouse=True)
def _use_other_wallets(card, user):
    update_record(card, uses_other_wallets=True)
    fund_wallet(user, "10000", "JPY")


def get_decline_shortfall(user):
    return user.purchases.get(is_declined=True).decline_shortfall_aud


def test_only_the_shortfall_is_swapped(purchase, user):
    purchase.send_event("authorization", "230")

    assert get_nonzero_balances(user) == {"JPY": "7000"}


def test_increment_is_funded(purchase, user):
    purchase.send_event("authorization", "200")

    purchase.send_event("increment", "10")

    assert get_nonzero_balances(user) == {"JPY": "9000"}


def test_nothing_is_swapped_if_all_wallets_together_are_short(purchase, user):
    assert purchase.send_event("authorization", "300.01") == build_decline("insufficient_funds")
    assert get_nonzero_balances(user) == {"AUD": "200", "JPY": "10000"}


def test_decline_shortfall_uses_the_network_rate_if_that_needs_less(card, user):
    PurchaseSimulator(card, "EUR", "1.50").send_event("authorization", "1000")

    assert get_decline_shortfall(user) == Decimal(1300)
