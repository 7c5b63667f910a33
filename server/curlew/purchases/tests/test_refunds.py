from decimal import Decimal

import pytest

from curlew.purchases.tests.helpers import list_rows
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.purchases import PurchaseSimulator, create_card
from dev.testing.records import get_nonzero_balances, update_record


@pytest.fixture
def two_wallet_purchase(paris_purchase, user):
    """A purchase of EUR 50 that took EUR 40 and AUD 16.50."""
    fund_wallet(user, "40", "EUR")
    paris_purchase.send_event("authorization", "40")
    paris_purchase.send_event("capture", "50")
    return paris_purchase


def test_refund_credits_the_local_amount_to_the_foreign_wallet_that_paid(paris_purchase, user):
    fund_wallet(user, "40", "EUR")
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "15", rate="1.50")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "15"}


def test_refund_credits_the_billing_amount_if_aud_paid(paris_purchase, user):
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "40", rate="1.60")

    assert get_nonzero_balances(user) == {"AUD": "198"}


def test_refund_of_an_unknown_purchase_credits_the_wallet_of_its_currency(paris_purchase, user):
    paris_purchase.send_event("refund", "40")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "40"}


def test_refund_of_an_unknown_purchase_with_no_such_wallet_credits_aud(card, user):
    PurchaseSimulator(card, "MXN", "0.08").send_event("refund", "100")

    assert get_nonzero_balances(user) == {"AUD": "208"}


def test_refund_repays_the_aud_fallback_first(two_wallet_purchase, user):
    two_wallet_purchase.send_event("refund", "12", rate="1.50")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "2"}


def test_partial_refunds_return_exactly_what_each_wallet_paid(two_wallet_purchase, user):
    for amount in ["3.33", "3.33", "3.33", "40.01"]:
        two_wallet_purchase.send_event("refund", amount)

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "40"}


def test_rounded_partial_refunds_do_not_exceed_the_debit(card, user):
    fund_wallet(user, "1001", "IDR")
    purchase = PurchaseSimulator(card, "IDR", "0.0001")
    purchase.settle_amount("1001")

    purchase.send_event("refund", "500.50")
    purchase.send_event("refund", "500.50")

    assert get_nonzero_balances(user)["IDR"] == "1001"


def test_refund_in_aud_of_a_eur_purchase_converts_at_the_purchase_rate(paris_purchase, user):
    fund_wallet(user, "40", "EUR")
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "33", local_currency="AUD", rate="1")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "20"}


def test_refund_to_a_replacement_card_credits_the_wallet_that_paid(paris_purchase, card, user):
    paris_purchase.settle_amount("40")
    update_record(card, state="cancelled")

    paris_purchase.send_event("refund", "40", card_ref=create_card(user).issuer_ref)

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_before_its_capture_is_credited(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("refund", "50")
    purchase.send_event("capture", "50")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_lowers_the_net_spend(paris_purchase):
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "10")

    assert paris_purchase.get_record().net_spent_aud == Decimal("49.50")


def test_net_spend_is_the_price_less_a_refund_at_the_same_rate(paris_purchase):
    paris_purchase.settle_amount("40")

    # AUD 16.533 is billed as 16.53, and the other EUR 29.98 are worth AUD 49.467.
    paris_purchase.send_event("refund", "10.02")

    assert paris_purchase.get_record().net_spent_aud == Decimal("49.47")


def test_capture_reversal_repays_the_aud_fallback_first(two_wallet_purchase, user):
    two_wallet_purchase.send_event("capture_reversal", "12")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "2"}


def test_announced_refund_is_listed_as_pending(purchase, user):
    purchase.settle_amount("80")

    purchase.send_event("refund_authorization", "40")

    assert list_rows(user, "refund") == [("pending", 40, "AUD")]


def test_announced_refund_arrives_in_its_pending_row(purchase, user):
    purchase.settle_amount("80")
    purchase.send_event("refund_authorization", "40")

    purchase.send_event("refund", "40")

    assert list_rows(user, "refund") == [("settled", 40, "AUD")]


def test_announced_refund_waits_for_an_operator_in_its_pending_row(purchase, user):
    purchase.send_event("refund_authorization", "600")

    purchase.send_event("refund", "600")

    assert list_rows(user, "refund") == [("pending", 600, "AUD")]


def test_stray_expiry_does_not_change_the_currency_of_a_refund(paris_purchase, user):
    paris_purchase.send_event("expiry", "100")

    paris_purchase.send_event("refund", "100", local_currency="AUD", rate="1")

    assert get_nonzero_balances(user) == {"AUD": "300"}


def test_announcement_of_zero_cancels_the_pending_refund(purchase, user):
    purchase.settle_amount("80")
    purchase.send_event("refund_authorization", "40")

    purchase.send_event("refund_authorization", "0")

    assert list_rows(user, "refund") == [("reversed", 40, "AUD")]


def test_reversal_of_a_spent_foreign_refund_is_taken_from_aud(paris_purchase, card, user):
    fund_wallet(user, "40", "EUR")
    paris_purchase.settle_amount("40")
    paris_purchase.send_event("refund", "40")
    PurchaseSimulator(card, "EUR").settle_amount("30")

    paris_purchase.send_event("refund_reversal", "40")

    assert get_nonzero_balances(user) == {"AUD": "150.5"}


def test_reversal_of_an_unknown_refund_is_debited(purchase, user):
    purchase.send_event("refund_reversal", "230")

    assert get_nonzero_balances(user) == {"AUD": "-30"}


def test_refund_is_limited_to_the_separately_rounded_capture_and_hold(user, card):
    fund_wallet(user, "100", "USD")
    purchase = PurchaseSimulator(card, "USD", "1.5")
    purchase.send_event("authorization", "20.008")
    purchase.send_event("capture", "10.004", is_final=False)

    purchase.send_event("refund", "20.008")

    assert get_balance(user, "USD") == 100
