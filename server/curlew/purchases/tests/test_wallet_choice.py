from decimal import Decimal

import pytest

from curlew.core.currencies import ISO_DECIMAL_PLACES
from curlew.purchases.tests.helpers import APPROVAL, build_decline, get_balance_and_hold
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import get_nonzero_balances


def test_wallet_of_the_purchase_currency_pays_if_it_covers_the_amount(paris_purchase, user):
    fund_wallet(user, "40", "EUR")

    paris_purchase.settle_amount("40")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_aud_pays_the_billing_amount_if_the_foreign_wallet_is_short(paris_purchase, user):
    fund_wallet(user, "39.99", "EUR")

    paris_purchase.settle_amount("40")

    assert get_nonzero_balances(user) == {"AUD": "134", "EUR": "39.99"}


def test_purchase_that_no_single_wallet_covers_is_declined(paris_purchase, user):
    fund_wallet(user, "100", "EUR")

    assert paris_purchase.send_event("authorization", "130") == build_decline("insufficient_funds")


def test_decline_records_the_aud_shortfall(paris_purchase, user):
    paris_purchase.send_event("authorization", "130")

    assert user.purchases.get().decline_shortfall_aud == Decimal("14.50")


def test_every_iso_currency_can_be_spent(card, user):
    for currency in ISO_DECIMAL_PLACES:
        PurchaseSimulator(card, currency).send_event("authorization", "1")

    assert get_balance_and_hold(user)[1] == len(ISO_DECIMAL_PLACES)


def test_local_amount_keeps_three_decimals(card):
    purchase = PurchaseSimulator(card, "KWD", "5")

    purchase.settle_amount("1.255")

    transaction = purchase.get_record().transaction
    assert (transaction.local_amount, transaction.amount) == (Decimal("1.255"), Decimal("-6.28"))


@pytest.mark.parametrize(("price", "expected_balance"), [("500.49", "500"), ("500.50", "499")])
def test_debit_rounds_half_up_to_the_decimals_of_the_wallet(card, user, price, expected_balance):
    fund_wallet(user, "1000", "IDR")

    PurchaseSimulator(card, "IDR", "0.0001").settle_amount(price)

    assert get_nonzero_balances(user)["IDR"] == expected_balance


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


def test_foreign_wallet_pays_while_aud_is_negative(purchase, paris_purchase, user):
    purchase.send_event("capture", "220")
    fund_wallet(user, "40", "EUR")

    assert paris_purchase.send_event("authorization", "40") == APPROVAL


def test_increment_that_a_foreign_wallet_cannot_cover_moves_the_hold_to_aud(paris_purchase, user):
    fund_wallet(user, "50", "EUR")
    paris_purchase.send_event("authorization", "50")

    paris_purchase.send_event("increment", "30")

    assert get_balance_and_hold(user, "EUR") == (50, 0)
    assert get_balance_and_hold(user, "AUD") == (68, 132)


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
