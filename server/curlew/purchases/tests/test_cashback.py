from datetime import timedelta

import pytest

from curlew.cashback.tasks import pay_due_cashback
from curlew.purchases.tests.helpers import list_cashback
from dev.testing.purchases import PARIS_RESTAURANT, PurchaseSimulator, start_paris_purchase
from dev.testing.records import get_nonzero_balances


def test_settled_restaurant_purchase_abroad_earns_pending_cashback(paris_purchase, user):
    paris_purchase.settle_amount("40")

    assert list_cashback(user) == [("1.32", "pending")]


def test_hold_earns_no_cashback(paris_purchase, user):
    paris_purchase.send_event("authorization", "40")

    assert list_cashback(user) == []


def test_merchant_abroad_that_charges_in_aud_earns_cashback(card, user):
    PurchaseSimulator(card, merchant=PARIS_RESTAURANT).settle_amount("14.50")

    assert list_cashback(user) == [("0.29", "pending")]


@pytest.mark.parametrize("merchant_fields", [{"country": "AU"}, {"mcc": "5942"}, {"mcc": "6011"}])
def test_ineligible_merchant_earns_no_cashback(card, user, merchant_fields):
    start_paris_purchase(card, merchant=PARIS_RESTAURANT | merchant_fields).settle_amount("40")

    assert list_cashback(user) == []


def test_atm_with_an_eligible_category_code_earns_no_cashback(card, user):
    start_paris_purchase(card, payment_channel="atm").settle_amount("40")

    assert list_cashback(user) == []


def test_partial_refund_keeps_cashback_on_the_remaining_local_amount(paris_purchase, user):
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "10", rate="1.50")

    assert list_cashback(user) == [("0.99", "pending")]


def test_cashback_stays_within_2_percent_after_a_refund_at_a_higher_rate(paris_purchase, user):
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "10", rate="2")

    assert list_cashback(user) == [("0.92", "pending")]


def test_capture_reversal_lowers_the_cashback(paris_purchase, user):
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("capture_reversal", "10")

    assert list_cashback(user) == [("0.99", "pending")]


def test_refund_reversal_restores_the_cashback(paris_purchase, user):
    paris_purchase.settle_amount("40")
    paris_purchase.send_event("refund", "40")

    paris_purchase.send_event("refund_reversal", "40")

    assert list_cashback(user) == [("1.32", "pending")]


def test_full_refund_at_a_lower_rate_reverses_all_cashback(paris_purchase, user):
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "40", rate="1.50")

    assert list_cashback(user) == [("0.00", "reversed")]


def test_purchase_refunded_before_its_capture_earns_no_cashback(paris_purchase, user):
    paris_purchase.send_event("refund", "40")

    paris_purchase.settle_amount("40")

    assert list_cashback(user) == []


def test_refund_after_payout_debits_the_cashback(paris_purchase, user, clock):
    paris_purchase.settle_amount("40")
    clock.shift(timedelta(days=31))
    pay_due_cashback()

    paris_purchase.send_event("refund", "40")

    assert get_nonzero_balances(user) == {"AUD": "200"}
    assert user.transactions.filter(kind="cashback").count() == 2
