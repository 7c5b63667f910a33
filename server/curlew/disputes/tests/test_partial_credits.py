"""A part of a purchase is credited once, whatever the merchant does before or after."""

import pytest

from curlew.core.errors import ApiError
from curlew.purchases.tests.helpers import list_cashback
from curlew.statements.tests.helpers import read_csv_rows
from dev.testing.disputes import create_dispute, uphold_amount
from dev.testing.factories import fund_wallet
from dev.testing.purchases import start_paris_purchase
from dev.testing.records import get_nonzero_balances

REPAYMENT_TYPES = ["refund", "capture_reversal", "reversal"]


@pytest.fixture
def two_wallet_purchase(card, user):
    """A purchase of EUR 50, which took EUR 40 and AUD 16.50."""
    fund_wallet(user, "40", "EUR")
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "50")
    return purchase


def list_rows(api, **filters):
    return api.get("/api/v1/transactions", filters).json()["results"]


def test_upholding_credits_only_the_reported_amount(purchase, user):
    uphold_amount(create_dispute(purchase, "10"))

    assert get_nonzero_balances(user) == {"AUD": "150.5"}


def test_part_of_the_reported_amount_can_be_upheld(purchase, user):
    uphold_amount(create_dispute(purchase), "10")

    assert get_nonzero_balances(user) == {"AUD": "150.5"}


def test_more_than_the_reported_amount_cannot_be_upheld(purchase):
    with pytest.raises(ApiError, match=r"€10\.00 or less"):
        uphold_amount(create_dispute(purchase, "10"), "10.01")


def test_partial_credit_lowers_the_cashback(purchase, user):
    uphold_amount(create_dispute(purchase, "10"))

    assert list_cashback(user) == [("0.99", "pending")]


def test_partial_credit_repays_aud_first(two_wallet_purchase, user):
    uphold_amount(create_dispute(two_wallet_purchase, "15"))

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "5"}


@pytest.mark.parametrize("event_type", REPAYMENT_TYPES)
def test_repayment_before_the_decision_lowers_the_credit(purchase, user, event_type):
    dispute = create_dispute(purchase, "10")
    purchase.send_event(event_type, "4")

    uphold_amount(dispute)

    assert get_nonzero_balances(user) == {"AUD": "150.5"}


@pytest.mark.parametrize("event_type", REPAYMENT_TYPES)
def test_repayment_of_a_credited_part_credits_nothing(purchase, user, event_type):
    uphold_amount(create_dispute(purchase, "10"))

    purchase.send_event(event_type, "10")

    assert get_nonzero_balances(user) == {"AUD": "150.5"}


@pytest.mark.parametrize("event_type", REPAYMENT_TYPES)
def test_repayment_above_a_credited_part_credits_the_rest(two_wallet_purchase, user, event_type):
    uphold_amount(create_dispute(two_wallet_purchase, "15"))

    two_wallet_purchase.send_event(event_type, "20")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "10"}


def test_refund_before_the_report_does_not_lower_the_credit(purchase, user):
    purchase.send_event("refund", "10")

    uphold_amount(create_dispute(purchase, "10"))

    assert get_nonzero_balances(user) == {"AUD": "167"}


@pytest.mark.parametrize(("amount", "balance"), [("15", "167"), ("20", "167"), ("30", "183.5")])
@pytest.mark.parametrize("event_type", ["refund", "capture_reversal"])
def test_repayment_counts_once_against_two_credits(purchase, user, event_type, amount, balance):
    uphold_amount(create_dispute(purchase, "10"))
    uphold_amount(create_dispute(purchase, "10"))

    purchase.send_event(event_type, amount)

    assert get_nonzero_balances(user) == {"AUD": balance}


@pytest.mark.parametrize("event_type", REPAYMENT_TYPES)
def test_rest_can_be_upheld_after_a_credit_was_repaid(purchase, user, event_type):
    uphold_amount(create_dispute(purchase, "10"))
    purchase.send_event(event_type, "10")

    uphold_amount(create_dispute(purchase))

    assert get_nonzero_balances(user) == {"AUD": "200"}


@pytest.mark.parametrize(("kind", "expected"), [("dispute_credit", True), ("refund", False)])
def test_credit_is_listed_apart_from_refunds(api, purchase, kind, expected):
    purchase.send_event("refund", "5")
    uphold_amount(create_dispute(purchase, "10"))

    assert [row["isDisputeCredit"] for row in list_rows(api, kind=kind)] == [expected]


def test_credit_has_a_kind_that_version_0_1_0_can_render(api, purchase):
    uphold_amount(create_dispute(purchase, "10"))

    assert list_rows(api)[0]["kind"] == "refund"


def test_purchase_separates_the_credit_from_refunds(api, purchase):
    purchase.send_event("refund", "5")
    uphold_amount(create_dispute(purchase, "10"))

    detail = api.get(f"/api/v1/transactions/{purchase.get_record().transaction_id}").json()

    amounts = detail["purchase"]["refundedAmount"], detail["purchase"]["disputeCreditAmount"]
    assert amounts == ("15.00", "10.00")


def test_statement_names_the_credit_and_its_reversal(api, purchase):
    uphold_amount(create_dispute(purchase, "10"))
    purchase.send_event("capture_reversal", "10")

    labels = [row["Type"] for row in read_csv_rows(api)[-4:-1]]

    assert labels == ["Dispute credit", "Charge reversed", "Dispute credit reversed"]


def test_user_is_told_why_a_credit_is_taken_back(purchase, user):
    uphold_amount(create_dispute(purchase, "10"))

    purchase.send_event("capture_reversal", "10")

    assert user.notifications.latest("created_at").title == "Dispute credit reversed: Chez Margot"
