from functools import partial

import pytest
from django.db.models import Sum

from curlew.core.errors import InvalidStateError
from curlew.disputes.decisions import reject_dispute
from curlew.ledger.models import Account, Posting
from curlew.purchases.models import ExcessRefund
from curlew.purchases.tests.helpers import list_cashback
from dev.testing.concurrency import run_concurrently
from dev.testing.disputes import create_dispute, uphold_amount
from dev.testing.factories import fund_wallet
from dev.testing.operators import (
    run_operator_action,
)
from dev.testing.purchases import start_paris_purchase
from dev.testing.records import get_nonzero_balances


def test_upheld_dispute_credits_the_wallet_that_paid(dispute, user):
    run_operator_action(dispute, "uphold", amount="40")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_rejected_dispute_credits_nothing(dispute, user):
    run_operator_action(dispute, "reject")

    assert (user.disputes.get().state, get_nonzero_balances(user)) == ("rejected", {"AUD": "134"})


def test_rejection_tells_the_user_why(dispute, user):
    run_operator_action(dispute, "reject", "We checked the receipt.")

    assert user.notifications.latest("created_at").body.endswith("We checked the receipt.")


def test_upheld_dispute_reverses_the_cashback(dispute, user):
    uphold_amount(dispute)

    assert list_cashback(user) == [("0.00", "reversed")]


def test_upheld_dispute_repays_both_wallets_that_paid(card, user):
    fund_wallet(user, "40", "EUR")
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "50")

    uphold_amount(create_dispute(purchase))

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "40"}


def test_resolved_dispute_cannot_be_resolved_again(dispute):
    reject_dispute(dispute=dispute, resolution_note="The receipt matches.")

    with pytest.raises(InvalidStateError):
        uphold_amount(dispute)


def test_refund_before_the_dispute_is_upheld_credits_once(dispute, purchase, user):
    purchase.send_event("refund", "15")

    uphold_amount(dispute)

    assert get_nonzero_balances(user) == {"AUD": "200"}


@pytest.mark.parametrize("refund_amount", ["15", "40"])
def test_refund_after_the_dispute_is_upheld_credits_once(dispute, purchase, user, refund_amount):
    uphold_amount(dispute)

    purchase.send_event("refund", refund_amount)

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_later_refund_repays_the_disputes_account(dispute, purchase):
    uphold_amount(dispute)

    purchase.send_event("refund", "40")

    postings = Posting.objects.filter(account=Account.DISPUTES)
    assert postings.aggregate(total=Sum("amount")) == {"total": 0}
    assert not ExcessRefund.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_refund_concurrent_with_the_decision_credits_once(dispute, purchase, user):
    run_concurrently(
        [partial(uphold_amount, dispute), partial(purchase.send_event, "refund", "30")]
    )

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_reversed_refund_leaves_an_upheld_dispute_credited(dispute, purchase, user):
    uphold_amount(dispute)
    purchase.send_event("refund", "40")

    purchase.send_event("refund_reversal", "40")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_capture_reversal_after_an_upheld_dispute_credits_nothing_more(dispute, purchase, user):
    uphold_amount(dispute)

    purchase.send_event("capture_reversal", "40")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_that_repaid_a_dispute_does_not_pay_for_a_later_charge(dispute, purchase, user):
    uphold_amount(dispute)
    purchase.send_event("refund", "40")

    purchase.settle_amount("40")

    assert get_nonzero_balances(user) == {"AUD": "134"}


@pytest.mark.parametrize("reversal_type", ["capture_reversal", "reversal"])
def test_reversal_that_repaid_a_dispute_does_not_pay_for_a_later_charge(
    dispute, purchase, user, reversal_type
):
    uphold_amount(dispute)
    purchase.send_event(reversal_type, "40")

    purchase.send_event("capture", "20")

    assert get_nonzero_balances(user) == {"AUD": "167"}


def test_credit_of_a_reversed_capture_does_not_pay_for_an_open_hold(dispute, purchase, user):
    uphold_amount(dispute)
    purchase.send_event("authorization", "20")

    purchase.send_event("capture_reversal", "40")

    assert get_nonzero_balances(user) == {"AUD": "167"}


def test_reversal_of_a_later_capture_leaves_an_upheld_dispute_credited(dispute, purchase, user):
    uphold_amount(dispute)
    purchase.send_event("capture", "20")

    purchase.send_event("capture_reversal", "20")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_refund_repays_a_dispute_that_followed_an_operator_credit(purchase, user):
    purchase.send_event("refund", "60")
    run_operator_action(ExcessRefund.objects.get(), "credit")
    purchase.send_event("capture", "40")
    uphold_amount(create_dispute(purchase))

    purchase.send_event("refund", "20")

    assert get_nonzero_balances(user) == {"AUD": "200"}
