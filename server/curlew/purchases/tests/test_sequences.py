"""Event sequences under one reference, from a wallet that starts at 200.

A step is `(event type, amount, expected balance, expected hold)`.
"""

from decimal import Decimal

import pytest

from curlew.purchases.tests.helpers import APPROVAL, build_decline, get_balance_and_hold
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, create_card
from dev.testing.records import update_record

RATES_BY_CURRENCY = {"AUD": "1", "EUR": "1.65", "JPY": "0.01"}
STEPS_BY_CASE = {
    "increment after expiry": [
        ("authorization", 100, 100, 100),
        ("expiry", 100, 200, 0),
        ("increment", 50, 150, 50),
    ],
    "larger increment after expiry": [
        ("authorization", 100, 100, 100),
        ("expiry", 100, 200, 0),
        ("increment", 150, 50, 150),
    ],
    "reference reused after reversal": [
        ("authorization", 200, 0, 200),
        ("reversal", 200, 200, 0),
        ("authorization", 200, 0, 200),
    ],
    "reference reused after capture": [
        ("authorization", 50, 150, 50),
        ("capture", 50, 150, 0),
        ("authorization", 50, 100, 50),
    ],
    "increment after a reversal above the hold": [
        ("authorization", 50, 150, 50),
        ("reversal", 150, 200, 0),
        ("increment", 100, 100, 100),
    ],
    "ATM pays out too little": [("purchase", 103, 97, 0), ("capture_reversal", 40, 137, 0)],
    "reversal of a captured purchase": [("purchase", 103, 97, 0), ("reversal", 40, 137, 0)],
    "reversal of what a final capture released": [
        ("authorization", 50, 150, 50),
        ("capture", 45, 155, 0),
        ("reversal", 5, 155, 0),
    ],
    "refund reversed": [
        ("capture", 80, 120, 0),
        ("refund", 80, 200, 0),
        ("refund_reversal", 80, 120, 0),
    ],
    "refund announced": [
        ("capture", 80, 120, 0),
        ("refund_authorization", 40, 120, 0),
        ("refund", 40, 160, 0),
    ],
    "advice lowers the hold": [("authorization", 150, 50, 150), ("advice", 60, 140, 60)],
    "advice after its capture": [
        ("authorization", 1, 199, 1),
        ("capture", 60, 140, 0),
        ("advice", 60, 140, 0),
    ],
}


@pytest.fixture(params=RATES_BY_CURRENCY)
def currency(request):
    return request.param


@pytest.fixture
def card(user, currency):
    fund_wallet(user, "200", currency)
    return create_card(user)


@pytest.fixture
def purchase(card, currency):
    return PurchaseSimulator(card, currency, RATES_BY_CURRENCY[currency])


def check_steps(purchase, user, currency, steps):
    for event_type, amount, balance, hold in steps:
        assert purchase.send_event(event_type, str(amount)) == APPROVAL
        assert get_balance_and_hold(user, currency) == (balance, hold), event_type


@pytest.mark.parametrize("case", STEPS_BY_CASE)
def test_sequence_leaves_the_expected_amounts(purchase, user, currency, case):
    check_steps(purchase, user, currency, STEPS_BY_CASE[case])


def test_reused_reference_needs_funds_again(purchase):
    purchase.settle_amount("1")

    assert purchase.send_event("authorization", "5000") == build_decline("insufficient_funds")


def test_stand_in_advice_is_held_on_a_frozen_card(purchase, card, user, currency):
    update_record(card, state="frozen")

    check_steps(purchase, user, currency, [("advice", 60, 140, 60), ("capture", 60, 140, 0)])


@pytest.mark.parametrize(
    ("currency", "expected_balance_aud", "expected_hold_aud"),
    [("AUD", -30, 230), ("EUR", -49.5, 49.5)],
)
def test_fuel_advice_above_the_balance_overdraws_aud(
    purchase, user, expected_balance_aud, expected_hold_aud
):
    purchase.send_event("authorization", "1")

    purchase.send_event("advice", "230")
    assert get_balance_and_hold(user) == (expected_balance_aud, expected_hold_aud)

    purchase.send_event("capture", "230")
    assert get_balance_and_hold(user) == (expected_balance_aud, 0)


@pytest.mark.parametrize("direction", [1, -1], ids=["request first", "decline first"])
def test_issuer_decline_voids_its_request_in_either_order(purchase, user, currency, direction):
    events = [
        {"event_type": "authorization", "event_id": "request"},
        {"event_type": "decline", "request_id": "request", "decline_reason": "timeout"},
    ]

    for options in events[::direction]:
        purchase.send_event(amount="100", **options)

    assert get_balance_and_hold(user, currency) == (200, 0)
    assert user.purchases.get().transaction.decline_reason == "timeout"


def test_decline_of_an_increment_that_never_arrived_keeps_the_hold(purchase, user, currency):
    purchase.send_event("authorization", "100")

    purchase.send_event("decline", "50", request_id="unknown", decline_reason="timeout")

    assert get_balance_and_hold(user, currency) == (100, 100)


def test_partial_approval_holds_the_whole_balance(purchase, user, currency):
    response = purchase.send_event("authorization", "250", allows_partial_approval=True)

    assert Decimal(response["approvedAmount"]) == 200
    assert get_balance_and_hold(user, currency) == (0, 200)


def test_wrong_pin_is_listed_and_moves_nothing(purchase, user, currency):
    purchase.send_event("decline", "100", decline_reason="incorrect_pin")

    assert get_balance_and_hold(user, currency) == (200, 0)
    assert user.purchases.get().transaction.decline_reason == "incorrect_pin"
