from datetime import timedelta
from decimal import Decimal

import pytest

from curlew.purchases.tests.helpers import build_decline
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase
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


def test_nothing_is_swapped_if_aud_covers_the_purchase(paris_purchase, user):
    fund_wallet(user, "10", "EUR")

    paris_purchase.send_event("authorization", "40")

    assert get_nonzero_balances(user) == {"AUD": "134", "EUR": "10", "JPY": "10000"}


def test_aud_is_sold_first_and_then_the_largest_wallet(paris_purchase, user):
    fund_wallet(user, "50", "EUR")
    fund_wallet(user, "7", "USD")

    paris_purchase.send_event("authorization", "200")

    assert get_nonzero_balances(user) == {"JPY": "5000", "USD": "7"}


def test_currency_with_no_wallet_is_funded_through_aud(card, user):
    PurchaseSimulator(card, "MXN", "0.08").send_event("authorization", "3000")

    assert get_nonzero_balances(user) == {"JPY": "6000"}


def test_increment_is_funded(purchase, user):
    purchase.send_event("authorization", "200")

    purchase.send_event("increment", "10")

    assert get_nonzero_balances(user) == {"JPY": "9000"}


def test_nothing_is_swapped_if_all_wallets_together_are_short(purchase, user):
    assert purchase.send_event("authorization", "300.01") == build_decline("insufficient_funds")
    assert get_nonzero_balances(user) == {"AUD": "200", "JPY": "10000"}


def test_nothing_is_swapped_at_stale_rates(purchase, clock):
    clock.shift(timedelta(hours=1))

    assert purchase.send_event("authorization", "230") == build_decline("insufficient_funds")


def test_nothing_is_swapped_with_the_control_off(purchase, card):
    update_record(card, uses_other_wallets=False)

    assert purchase.send_event("authorization", "230") == build_decline("insufficient_funds")


def test_decline_shortfall_counts_every_wallet(purchase, user):
    purchase.send_event("authorization", "340")

    assert get_decline_shortfall(user) == Decimal(40)


@pytest.mark.parametrize(("difference", "is_approved"), [("0", True), ("-0.01", False)])
@pytest.mark.parametrize("captured_aud", ["0.07", "220"], ids=["in credit", "overdrawn"])
def test_decline_shortfall_is_the_smallest_sufficient_load(
    card, user, captured_aud, difference, is_approved
):
    PurchaseSimulator(card).send_event("capture", captured_aud)
    fund_wallet(user, "12.34", "EUR")
    start_paris_purchase(card).send_event("authorization", "333.33")

    fund_wallet(user, str(get_decline_shortfall(user) + Decimal(difference)))

    response = start_paris_purchase(card).send_event("authorization", "333.33")
    assert response["approved"] is is_approved


def test_decline_shortfall_uses_the_network_rate_if_that_needs_less(card, user):
    PurchaseSimulator(card, "EUR", "1.50").send_event("authorization", "1000")

    assert get_decline_shortfall(user) == Decimal(1300)


def test_decline_shortfall_counts_only_aud_at_stale_rates(purchase, user, clock):
    clock.shift(timedelta(hours=1))

    purchase.send_event("authorization", "340")

    assert get_decline_shortfall(user) == Decimal(140)
