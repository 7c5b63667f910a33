from decimal import Decimal

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from curlew.purchases.services import credit_disputed_purchase
from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from curlew.splits.tests.helpers import (
    add_participant,
    get_split,
    list_share_values,
    mark_share_paid,
    mark_share_repaid,
    pay_share,
    repay_share,
    split_purchase,
)
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.one_time_codes import list_sms_texts
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase


@pytest.fixture
def split(api, other_user, purchase):
    return split_purchase(api, purchase, "90", [other_user.mobile, UNREGISTERED_MOBILE]).json()


@pytest.fixture
def underpaid_share(api, purchase, paid_share):
    """A share of AUD 30, of which AUD 10 was repaid for a refund that was then reversed."""
    refund_purchase(purchase, "30")
    repay_share(api, paid_share)
    purchase.send_event("refund_reversal", "30")
    return paid_share


def refund_purchase(purchase, amount):
    purchase.send_event("capture", "90")
    purchase.send_event("refund", amount)


def list_amounts(api, split):
    return list_share_values(get_split(api, split), "amount")


def get_latest_split_message(user):
    return user.notifications.filter(category="splits").latest("created_at").body


def test_partial_refund_lowers_the_open_requests(api, purchase, split):
    refund_purchase(purchase, "30")

    assert list_amounts(api, split) == ["20.00", "20.00", "20.00"]


def test_owner_takes_the_odd_cents_of_a_refund(api, purchase, split):
    refund_purchase(purchase, "10")

    assert list_amounts(api, split) == ["26.68", "26.66", "26.66"]


def test_whole_refund_cancels_the_open_requests(api, purchase, split):
    refund_purchase(purchase, "90")

    assert list_share_values(get_split(api, split), "state") == ["paid", "cancelled", "cancelled"]


def test_reversal_cancels_the_split(api, purchase, split):
    purchase.send_event("reversal", "90")

    assert get_split(api, split)["state"] == "cancelled"


def test_upheld_dispute_cancels_the_split(api, purchase, split):
    purchase.send_event("capture", "90")

    credit_disputed_purchase(purchase=purchase.get_record(), local_amount=Decimal(90))

    assert get_split(api, split)["state"] == "cancelled"


@pytest.mark.parametrize(("captured_amount", "expected_share"), [("60", "20.00"), ("99", "30.00")])
def test_capture_lowers_requests_but_never_raises_them(
    api, purchase, split, captured_amount, expected_share
):
    purchase.send_event("capture", captured_amount)

    assert list_amounts(api, split) == [expected_share] * 3


def test_capture_at_another_rate_leaves_a_foreign_split_unchanged(api, card, funded_aud_wallet):
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    split = split_purchase(api, purchase, "40", [UNREGISTERED_MOBILE], currency="EUR").json()

    purchase.send_event("capture", "40", rate="1.6")

    assert list_amounts(api, split) == ["20.00", "20.00"]


def test_reversed_refund_restores_the_requests_exactly(api, purchase, split):
    refund_purchase(purchase, "89.90")

    purchase.send_event("refund_reversal", "89.90")

    assert list_amounts(api, split) == ["30.00", "30.00", "30.00"]


def test_owner_is_told_when_a_whole_refund_is_reversed(user, purchase, split):
    refund_purchase(purchase, "90")

    purchase.send_event("refund_reversal", "90")

    assert get_latest_split_message(user).endswith("No one is being asked for $60.00.")


def test_person_added_after_a_refund_shares_the_lower_total(api, purchase, split):
    refund_purchase(purchase, "30")

    add_participant(api, split, "+61491570313")

    assert list_amounts(api, split) == ["15.00"] * 4


def test_no_one_can_be_added_after_a_whole_refund(api, purchase, split):
    refund_purchase(purchase, "90")

    assert add_participant(api, split, "+61491570313").json()["code"] == "no_amount_left"


def test_participant_is_told_their_new_share(other_user, purchase, split):
    refund_purchase(purchase, "30")

    assert get_latest_split_message(other_user) == "Your share is now $20.00."


def test_invitee_is_told_their_new_share(purchase, split):
    refund_purchase(purchase, "30")

    assert "Your share is AUD 20.00." in list_sms_texts(UNREGISTERED_MOBILE)[1]


def test_payment_of_an_outdated_amount_is_rejected(other_api, other_user, purchase, share):
    fund_wallet(other_user, "30")
    refund_purchase(purchase, "30")

    assert pay_share(other_api, share, expectedAmount="30").json()["code"] == "share_amount_changed"


def test_owner_is_prompted_to_repay(user, purchase, paid_share):
    refund_purchase(purchase, "30")

    assert get_latest_split_message(user).endswith("Pay back $10.00 to those who already paid.")


@pytest.mark.parametrize(("refunded_amount", "expected_balance"), [("30", 10), ("90", 30)])
def test_repayment_sends_the_participant_their_part_of_the_refund(
    api, other_user, purchase, paid_share, refunded_amount, expected_balance
):
    refund_purchase(purchase, refunded_amount)

    repay_share(api, paid_share)

    assert get_balance(other_user) == expected_balance


def test_refund_is_repaid_once(api, purchase, paid_share):
    refund_purchase(purchase, "30")
    repay_share(api, paid_share)

    assert repay_share(api, paid_share).json()["code"] == "no_repayment_due"


def test_second_refund_makes_only_its_own_part_due(api, purchase, split, paid_share):
    refund_purchase(purchase, "30")
    repay_share(api, paid_share)

    purchase.send_event("refund", "15")

    assert get_split(api, split)["repaymentDue"] == "5.00"


def test_reversed_refund_leaves_no_repayment_due(api, purchase, split, paid_share):
    refund_purchase(purchase, "30")

    purchase.send_event("refund_reversal", "30")

    assert get_split(api, split)["repaymentDue"] == "0.00"


def test_participant_is_told_what_a_reversed_refund_leaves_unpaid(other_user, underpaid_share):
    assert "send Mia T. the $10.00 that's left" in get_latest_split_message(other_user)


def test_owner_is_told_what_a_reversed_refund_leaves_unpaid(user, underpaid_share):
    assert "already paid that $10.00 is left" in get_latest_split_message(user)


def test_invitee_who_paid_in_cash_cannot_be_sent_a_repayment(api, purchase, invited_share):
    mark_share_paid(api, invited_share)
    refund_purchase(purchase, "30")

    assert repay_share(api, invited_share).json()["code"] == "recipient_unavailable"


def test_repayment_outside_curlew_can_be_recorded(api, purchase, invited_share):
    mark_share_paid(api, invited_share)
    refund_purchase(purchase, "30")

    share = mark_share_repaid(api, invited_share).json()["shares"][2]

    assert (share["repaidAmount"], share["repaymentDue"]) == ("10.00", "0.00")


def test_first_authorization_reads_no_split(card, funded_aud_wallet):
    with CaptureQueriesContext(connection) as queries:
        PurchaseSimulator(card).send_event("authorization", "10")

    assert [query["sql"] for query in queries if "splits_" in query["sql"]] == []
