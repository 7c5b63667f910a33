"""The issuer's own declines, and what a declined purchase says about a retry."""

from datetime import timedelta

import pytest

from curlew.purchases.tasks import release_expired_holds
from curlew.purchases.tests.helpers import build_decline, get_balance_and_hold, list_rows
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import update_record


def decline_last_request(purchase, amount, **options):
    options = {"request_id": purchase.last_event_id, "decline_reason": "timeout"} | options
    purchase.send_event("decline", amount, **options)


@pytest.fixture
def fetch_retry(api, user):
    def fetch():
        transaction = user.transactions.get(state="declined")
        return api.get(f"/api/v1/transactions/{transaction.id}").json()["purchase"]["retry"]

    return fetch


def test_issuer_decline_of_an_increment_releases_only_the_increment(purchase, user):
    purchase.send_event("authorization", "100")
    purchase.send_event("increment", "50")

    decline_last_request(purchase, "50")

    assert list_rows(user, "card_purchase") == [("pending", -100, "AUD"), ("declined", -50, "AUD")]


def test_issuer_decline_of_a_purchase_returns_its_debit(purchase, user):
    purchase.send_event("purchase", "100")

    decline_last_request(purchase, "100")

    assert get_balance_and_hold(user) == (200, 0)


def test_issuer_decline_finds_its_request_with_no_reference(purchase, user):
    purchase.send_event("authorization", "100")

    decline_last_request(purchase, "100", authorization_ref="")

    assert get_balance_and_hold(user) == (200, 0)


def test_refund_of_a_voided_request_counts_as_unmatched(purchase, user):
    purchase.send_event("authorization", "100", event_id="request")
    purchase.send_event("refund", "100")

    decline_last_request(purchase, "100", request_id="request")

    assert get_balance_and_hold(user) == (300, 0)


def test_refund_of_a_voided_request_names_its_merchant_after_a_hold_timeout(purchase, user, clock):
    purchase.send_event("authorization", "100")
    clock.shift(timedelta(days=10))
    release_expired_holds()
    decline_last_request(purchase, "100")

    purchase.send_event("refund", "100")

    assert user.transactions.get(kind="refund").merchant_name == "Brunswick Books"


def test_issuer_decline_does_not_void_a_capture(purchase, user):
    purchase.send_event("capture", "100")

    decline_last_request(purchase, "100")

    assert get_balance_and_hold(user) == (100, 0)


def test_request_after_its_decline_gets_the_reason_of_the_issuer(purchase):
    purchase.send_event("decline", "100", request_id="late", decline_reason="timeout")

    assert purchase.send_event("authorization", "100", event_id="late") == build_decline("timeout")


def test_request_that_both_sides_decline_is_listed_once(purchase, user):
    purchase.send_event("authorization", "250")

    decline_last_request(purchase, "250")

    assert user.purchases.get().transaction.decline_reason == "insufficient_funds"


def test_unknown_reason_is_listed_as_other(purchase, user):
    purchase.send_event("decline", "100", decline_reason="velocity_exceeded")

    assert user.purchases.get().transaction.decline_reason == "other"


def test_retry_is_clear_after_a_sufficient_load(purchase, user, fetch_retry):
    purchase.send_event("authorization", "250")

    fund_wallet(user, "50")

    assert fetch_retry()["blocker"] is None


@pytest.mark.parametrize("card_state", ["frozen", "cancelled"])
def test_retry_reports_the_current_card_state(purchase, card, user, fetch_retry, card_state):
    purchase.send_event("authorization", "250")
    fund_wallet(user, "50")

    update_record(card, state=card_state)

    assert fetch_retry()["blocker"] == f"card_{card_state}"


def test_retry_after_unfreezing_reports_the_current_shortfall(paris_purchase, card, fetch_retry):
    update_record(card, state="frozen")
    paris_purchase.send_event("authorization", "130")

    update_record(card, state="active")

    assert fetch_retry()["shortfallAUD"] == "14.50"


@pytest.mark.parametrize(("limit", "expected_blocker"), [(99, "daily_limit_exceeded"), (100, None)])
def test_retry_follows_a_raised_daily_limit(purchase, card, fetch_retry, limit, expected_blocker):
    update_record(card, daily_limit_aud=50)
    purchase.send_event("authorization", "100")

    update_record(card, daily_limit_aud=limit)

    assert fetch_retry()["blocker"] == expected_blocker


@pytest.mark.parametrize(("yen_balance", "is_offered"), [("5000", True), ("4999", False)])
def test_retry_offers_other_wallets_only_if_they_would_pay(
    purchase, user, fetch_retry, yen_balance, is_offered
):
    fund_wallet(user, yen_balance, "JPY")

    purchase.send_event("authorization", "250")

    assert fetch_retry()["canUseOtherWallets"] is is_offered


def test_retry_names_a_debt(purchase, card, fetch_retry):
    PurchaseSimulator(card).send_event("capture", "230")

    purchase.send_event("authorization", "10")

    assert fetch_retry()["debtAUD"] == "30.00"


def test_retry_never_claims_that_a_reason_of_the_issuer_is_resolved(purchase, fetch_retry):
    purchase.send_event("decline", "100", decline_reason="pin_blocked")

    assert fetch_retry()["blocker"] == "pin_blocked"
