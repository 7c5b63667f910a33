from itertools import permutations

import pytest
from django.db.models import Sum

from curlew.ledger.models import Posting
from curlew.purchases.models import ExcessRefund
from curlew.purchases.services import decide_excess_refund
from curlew.purchases.tests.helpers import get_balance_and_hold, list_open_excess_refunds, list_rows
from dev.testing.factories import fund_wallet
from dev.testing.operators import fetch_listed_records, fetch_record_page, run_operator_action
from dev.testing.records import get_nonzero_balances


@pytest.fixture
def excess_refund(purchase):
    purchase.settle_amount("50")
    purchase.send_event("refund", "60")
    return ExcessRefund.objects.get()


@pytest.mark.parametrize("refund_amount", [400, 5000])
@pytest.mark.parametrize(
    "event_types", list(permutations(["authorization", "refund", "capture"])), ids="-".join
)
def test_excess_waits_for_an_operator_in_every_order(purchase, user, event_types, refund_amount):
    for event_type in event_types:
        purchase.send_event(event_type, str(refund_amount if event_type == "refund" else 50))

    assert get_balance_and_hold(user) == (200, 0)
    assert list_open_excess_refunds(user) == [refund_amount - 50]


def test_excess_of_a_foreign_wallet_purchase_waits_in_aud(paris_purchase, user):
    fund_wallet(user, "40", "EUR")
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "50")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "40"}
    assert list_open_excess_refunds(user) == [16.5]


def test_refund_billed_above_the_debit_waits_for_an_operator(paris_purchase, user):
    paris_purchase.settle_amount("40")

    paris_purchase.send_event("refund", "40", rate="1.70")

    assert get_nonzero_balances(user) == {"AUD": "200"}
    assert list_open_excess_refunds(user) == [2]


def test_refund_of_a_hold_that_is_then_released_waits_for_an_operator(purchase, user):
    purchase.send_event("authorization", "50")
    purchase.send_event("refund", "50")

    purchase.send_event("reversal", "50")

    assert get_balance_and_hold(user) == (200, 0)
    assert list_open_excess_refunds(user) == [50]


def test_capture_reversal_above_the_price_waits_for_an_operator(purchase, user):
    purchase.settle_amount("50")

    purchase.send_event("capture_reversal", "80")

    assert get_balance_and_hold(user) == (200, 0)
    assert list_open_excess_refunds(user) == [30]


def test_excess_is_listed_as_pending(excess_refund, user):
    assert list_rows(user, "refund") == [("pending", 10, "AUD"), ("settled", 50, "AUD")]


def test_operator_credits_an_excess_refund_once(excess_refund, user):
    run_operator_action(excess_refund, "credit")
    run_operator_action(excess_refund, "credit")

    assert get_nonzero_balances(user) == {"AUD": "210"}


def test_returned_excess_refund_credits_nothing(excess_refund, user):
    run_operator_action(excess_refund, "mark-returned")

    assert ExcessRefund.objects.get().state == "returned"
    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_issuer_report_of_a_return_is_not_debited_again(excess_refund, purchase, user):
    run_operator_action(excess_refund, "mark-returned")

    purchase.send_event("refund_reversal", "10")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_reversal_takes_back_what_an_operator_credited(excess_refund, purchase, user):
    run_operator_action(excess_refund, "credit")

    purchase.send_event("refund_reversal", "60")

    assert get_nonzero_balances(user) == {"AUD": "150"}


@pytest.mark.parametrize(("state", "expected_balance"), [("credited", 750), ("returned", 150)])
def test_late_capture_does_not_credit_a_decided_refund(purchase, user, state, expected_balance):
    purchase.send_event("refund", "600")
    decide_excess_refund(excess_refund=ExcessRefund.objects.get(), state=state)

    purchase.send_event("capture", "50")

    assert get_balance_and_hold(user) == (expected_balance, 0)


def test_operator_cannot_credit_an_amount_that_has_since_changed(excess_refund, purchase, user):
    purchase.send_event("refund", "5000")

    run_operator_action(excess_refund, "credit")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_suspense_balance_equals_the_open_excess(excess_refund, purchase):
    purchase.send_event("refund_reversal", "4")

    suspense_postings = Posting.objects.filter(account="suspense")
    assert suspense_postings.aggregate(total=Sum("amount"))["total"] == 6


def test_back_office_lists_an_open_excess_refund(excess_refund):
    assert fetch_listed_records(ExcessRefund) == [excess_refund]


def test_back_office_names_the_merchant_of_an_excess_refund(excess_refund):
    assert "Brunswick Books" in fetch_record_page(excess_refund)


def test_back_office_shows_the_events_of_a_purchase(excess_refund):
    assert "Refund AUD 60.00" in fetch_record_page(excess_refund.purchase)
