"""Purchases with no hold, partial approvals and balance inquiries."""

import pytest

from curlew.purchases.models import IssuerEvent
from curlew.purchases.tests.helpers import APPROVAL, build_decline
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import update_record


def request_partial_approval(purchase, amount):
    return purchase.send_event("authorization", amount, allows_partial_approval=True)


def test_purchase_above_the_balance_is_declined(purchase):
    assert purchase.send_event("purchase", "200.01") == build_decline("insufficient_funds")


def test_partial_approval_from_aud_names_both_amounts(paris_purchase):
    expected_amounts = {"approvedAmount": "121.21", "approvedBillingAmount": "200.00"}

    assert request_partial_approval(paris_purchase, "150") == APPROVAL | expected_amounts


def test_partial_approval_stops_at_the_daily_limit(purchase, card):
    update_record(card, daily_limit_aud=30)

    assert request_partial_approval(purchase, "250")["approvedAmount"] == "30.00"


def test_request_that_is_covered_is_approved_whole(purchase):
    assert request_partial_approval(purchase, "200") == APPROVAL


def test_empty_wallet_approves_no_part(purchase, card):
    PurchaseSimulator(card).settle_amount("200")

    assert request_partial_approval(purchase, "10") == build_decline("insufficient_funds")


def test_frozen_card_approves_no_part(purchase, card):
    update_record(card, state="frozen")

    assert request_partial_approval(purchase, "250") == build_decline("card_frozen")


@pytest.mark.parametrize(
    ("currency", "expected_amount", "expected_currency"),
    [
        ("AUD", "200.00", "AUD"),
        ("EUR", "500.00", "EUR"),
        ("JPY", "20000", "JPY"),
        ("MXN", "200.00", "AUD"),
    ],
)
def test_inquiry_reports_the_largest_payment(
    card, user, currency, expected_amount, expected_currency
):
    fund_wallet(user, "500", "EUR")

    response = PurchaseSimulator(card, currency).send_event("balance_inquiry", "0")

    assert response["availableAmount"] == expected_amount
    assert response["availableCurrency"] == expected_currency


def test_inquiry_on_a_frozen_card_reports_no_amount(purchase, card):
    update_record(card, state="frozen")

    assert purchase.send_event("balance_inquiry", "0") == build_decline("card_frozen")


@pytest.mark.parametrize("event_type", ["authorization", "balance_inquiry"])
def test_repeated_request_gets_its_first_amounts(purchase, user, event_type):
    event = purchase.build_event(event_type, "250", allows_partial_approval=True)
    first_response = deliver_issuer_webhook(CARD_EVENTS_PATH, event)
    fund_wallet(user, "100")

    assert deliver_issuer_webhook(CARD_EVENTS_PATH, event).data == first_response.data


@pytest.mark.parametrize(
    ("event_types", "expected_reason"),
    [
        (["authorization"], ""),
        (["balance_inquiry"], "card_check"),
        (["expiry"], "no_purchase"),
        (["authorization", "authorization"], "totals_unchanged"),
    ],
)
def test_event_records_why_it_had_no_effect(purchase, event_types, expected_reason):
    for event_type in event_types:
        purchase.send_event(event_type, "50")

    event = IssuerEvent.objects.get(issuer_ref=purchase.last_event_id)
    assert event.no_effect_reason == expected_reason
