from datetime import datetime, timedelta
from decimal import Decimal
from functools import partial
from unittest.mock import patch

import pytest
from django.utils import timezone

from curlew.cashback.tasks import pay_due_cashback
from curlew.cashback.tests.helpers import (
    list_amounts_and_states,
    set_eligible_amount,
    settle_purchase,
)
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance, set_rates

PURCHASED_AT = datetime.fromisoformat("2027-01-08T20:12:00+11:00")
LAST_PENDING_MINUTE = datetime.fromisoformat("2027-02-06T23:59:00+11:00")
DUE_AT = datetime.fromisoformat("2027-02-07T00:00:00+11:00")


def list_posted_amounts(user):
    transactions = user.transactions.filter(kind="cashback").order_by("created_at")
    return [str(transaction.amount) for transaction in transactions]


@pytest.fixture
def due_purchase(user, clock):
    """A purchase of AUD 100 whose cash back of AUD 2 is due."""
    clock.move_to(PURCHASED_AT)
    purchase = settle_purchase(user, "100")
    clock.move_to(DUE_AT)
    return purchase


@pytest.fixture
def paid_purchase(due_purchase):
    pay_due_cashback()
    return due_purchase


def test_nothing_is_paid_before_the_30th_day_in_sydney(user, due_purchase, clock):
    clock.move_to(LAST_PENDING_MINUTE)

    pay_due_cashback()

    assert get_balance(user) == 0


def test_due_cashback_is_paid_to_the_aud_wallet(user, due_purchase):
    pay_due_cashback()

    assert get_balance(user) == 2


def test_payout_marks_the_entry_paid(api, paid_purchase):
    assert list_amounts_and_states(api) == [("2.00", "paid")]


def test_second_run_pays_nothing(user, paid_purchase):
    pay_due_cashback()

    assert list_posted_amounts(user) == ["2.00"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_pay_once(user, due_purchase):
    run_concurrently([pay_due_cashback] * 6)

    assert list_posted_amounts(user) == ["2.00"]


@pytest.mark.django_db(transaction=True)
def test_refund_concurrent_with_the_payout_leaves_the_recalculated_amount(user, due_purchase):
    run_concurrently([pay_due_cashback, partial(set_eligible_amount, due_purchase, "40")])

    assert get_balance(user) == Decimal("0.80")


def test_each_user_is_paid_their_own_cashback(user, other_user, clock):
    clock.move_to(PURCHASED_AT)
    settle_purchase(user, "100")
    settle_purchase(other_user, "50")
    clock.move_to(DUE_AT)

    pay_due_cashback()

    assert (get_balance(user), get_balance(other_user)) == (2, 1)


def test_one_notification_covers_all_due_entries(user, clock):
    clock.move_to(PURCHASED_AT)
    settle_purchase(user, "100")
    settle_purchase(user, "66")
    clock.move_to(DUE_AT)

    pay_due_cashback()

    assert user.notifications.get().body == "We've added $3.32 to your AUD wallet."


def test_closed_account_is_still_paid(user, due_purchase):
    user.closed_at = timezone.now()
    user.save()

    pay_due_cashback()

    assert get_balance(user) == 2


def test_reversed_entry_is_not_paid(user, due_purchase):
    set_eligible_amount(due_purchase, "0")

    pay_due_cashback()

    assert list_posted_amounts(user) == []


def test_refund_after_payout_debits_the_difference_once(user, paid_purchase):
    set_eligible_amount(paid_purchase, "40")
    set_eligible_amount(paid_purchase, "40")

    assert list_posted_amounts(user) == ["2.00", "-1.20"]


def test_capture_after_payout_credits_the_difference(user, paid_purchase):
    set_eligible_amount(paid_purchase, "150")

    assert list_posted_amounts(user) == ["2.00", "1.00"]


def test_entry_restored_after_payout_and_reversal_is_not_paid_twice(user, paid_purchase):
    set_eligible_amount(paid_purchase, "0")
    set_eligible_amount(paid_purchase, "100")

    pay_due_cashback()

    assert get_balance(user) == 2


def test_reversal_of_spent_cashback_overdraws_the_aud_wallet(api, user, paid_purchase):
    set_rates()
    confirm_swap(api, create_quote(api, "2"))

    set_eligible_amount(paid_purchase, "0")

    assert get_balance(user) == -2


def test_failure_for_one_user_does_not_block_the_other(user, other_user, clock):
    settle_purchase(user, "100")
    settle_purchase(other_user, "100")
    clock.shift(timedelta(days=31))

    with patch("curlew.cashback.services.notify_user", side_effect=[RuntimeError, None]):
        pay_due_cashback()

    assert {get_balance(user), get_balance(other_user)} == {0, 2}
