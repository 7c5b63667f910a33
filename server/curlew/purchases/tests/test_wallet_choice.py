from decimal import Decimal

import pytest

from curlew.core.currencies import ISO_DECIMAL_PLACES
from curlew.purchases.tests.helpers import get_balance_and_hold
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import get_nonzero_balances


def test_aud_pays_the_billing_amount_if_the_foreign_wallet_is_short(paris_purchase, user):
    fund_wallet(user, "39.99", "EUR")

    paris_purchase.settle_amount("40")

    assert get_nonzero_balances(user) == {"AUD": "134", "EUR": "39.99"}


def test_every_iso_currency_can_be_spent(card, user):
    for currency in ISO_DECIMAL_PLACES:
        PurchaseSimulator(card, currency).send_event("authorization", "1")

    assert get_balance_and_hold(user)[1] == len(ISO_DECIMAL_PLACES)


def test_local_amount_keeps_three_decimals(card):
    purchase = PurchaseSimulator(card, "KWD", "5")

    purchase.settle_amount("1.255")

    transaction = purchase.get_record().transaction
    assert (transaction.local_amount, transaction.amount) == (Decimal("1.255"), Decimal("-6.28"))


def test_aud_pays_the_billing_amount_of_the_capture(paris_purchase, user):
    paris_purchase.send_event("authorization", "40")

    paris_purchase.send_event("capture", "40", rate="1.60", is_final=False)

    assert get_balance_and_hold(user) == (136, 0)


def test_capture_shortfall_is_taken_from_aud_at_the_rate_of_the_capture(paris_purchase, user):
    fund_wallet(user, "45", "EUR")
    paris_purchase.send_event("authorization", "40")

    paris_purchase.send_event("capture", "50", rate="1.70")

    assert get_nonzero_balances(user) == {"AUD": "191.5"}


def test_capture_that_no_wallet_covers_overdraws_aud(paris_purchase, user):
    fund_wallet(user, "10", "EUR")

    paris_purchase.send_event("capture", "200")

    assert get_nonzero_balances(user) == {"AUD": "-130", "EUR": "10"}


@pytest.fixture
def raised_hold(paris_purchase, user):
    """A hold of EUR 300 and an increment of EUR 50, with EUR 320 in the wallet."""
    fund_wallet(user, "320", "EUR")
    paris_purchase.send_event("authorization", "300")
    paris_purchase.send_event("increment", "50", rate="1.70")
    return paris_purchase


def test_increment_that_a_foreign_wallet_cannot_cover_is_held_from_aud(raised_hold, user):
    assert get_balance_and_hold(user, "EUR") == (20, 300)
    assert get_balance_and_hold(user, "AUD") == (115, 85)


def test_capture_of_a_hold_from_two_wallets_takes_the_foreign_currency_first(raised_hold, user):
    raised_hold.send_event("capture", "350")

    assert get_balance_and_hold(user, "EUR") == (0, 0)
    assert get_balance_and_hold(user, "AUD") == (Decimal("150.50"), 0)


def test_reversal_of_a_hold_from_two_wallets_releases_aud_first(raised_hold, user):
    raised_hold.send_event("reversal", "60")

    assert get_balance_and_hold(user, "EUR") == (30, 290)
    assert get_balance_and_hold(user, "AUD") == (200, 0)


def test_increment_that_neither_wallet_covers_records_only_its_own_shortfall(raised_hold, user):
    raised_hold.send_event("increment", "100")

    assert user.purchases.get(is_declined=True).decline_shortfall_aud == 50


@pytest.mark.parametrize("event_type", ["increment", "capture"])
def test_extra_charge_in_aud_leaves_the_euros_that_have_paid(paris_purchase, user, event_type):
    fund_wallet(user, "320", "EUR")
    paris_purchase.settle_amount("300")

    paris_purchase.send_event(event_type, "10", local_currency="AUD", rate="1")

    assert get_nonzero_balances(user) == {"AUD": "190", "EUR": "20"}


def test_increment_needs_only_its_own_amount_if_aud_has_paid_the_rest(paris_purchase, user):
    fund_wallet(user, "100", "EUR")
    paris_purchase.send_event("authorization", "100")
    paris_purchase.send_event("capture", "165", local_currency="AUD", rate="1", is_final=False)

    assert paris_purchase.send_event("increment", "10")["approved"]


def test_tiny_foreign_charge_sets_no_rate_for_a_large_one_in_aud(card, user):
    fund_wallet(user, "100000", "IDR")
    purchase = PurchaseSimulator(card, "IDR", "0.0001")
    purchase.send_event("capture", "1", is_final=False)

    purchase.send_event("capture", "150", local_currency="AUD", rate="1")

    assert get_nonzero_balances(user) == {"AUD": "50", "IDR": "100000"}


def test_capture_in_aud_of_a_hold_in_eur_debits_aud(paris_purchase, user):
    fund_wallet(user, "50", "EUR")
    paris_purchase.send_event("authorization", "50")

    paris_purchase.send_event("capture", "88", local_currency="AUD", rate="1")

    assert get_nonzero_balances(user) == {"AUD": "112", "EUR": "50"}


def test_early_reversal_does_not_change_which_wallet_pays(paris_purchase, user):
    fund_wallet(user, "30", "EUR")
    paris_purchase.send_event("reversal", "20")

    paris_purchase.send_event("authorization", "40")

    assert get_nonzero_balances(user) == {"AUD": "167", "EUR": "30"}


def test_late_capture_moves_to_aud_if_the_foreign_wallet_is_empty(paris_purchase, card, user):
    fund_wallet(user, "40", "EUR")
    paris_purchase.send_event("authorization", "40")
    paris_purchase.send_event("expiry", "40")
    PurchaseSimulator(card, "EUR").settle_amount("40")

    paris_purchase.send_event("capture", "40")

    transaction = paris_purchase.get_record().transaction
    assert (transaction.amount, transaction.currency) == (-66, "AUD")
