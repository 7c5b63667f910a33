import pytest

from curlew.cashback.tests.helpers import (
    list_amounts_and_states,
    set_eligible_amount,
    settle_purchase,
)
from dev.testing.factories import get_balance


@pytest.mark.parametrize(
    ("billing_amount", "expected_amount"),
    [("66.00", "1.32"), ("14.50", "0.29"), ("99.99", "1.99"), ("0.50", "0.01")],
)
def test_cashback_is_2_percent_rounded_down(api, user, billing_amount, expected_amount):
    settle_purchase(user, billing_amount)

    assert list_amounts_and_states(api) == [(expected_amount, "pending")]


def test_cashback_below_one_cent_creates_no_entry(api, user):
    settle_purchase(user, "0.49")

    assert list_amounts_and_states(api) == []


@pytest.mark.parametrize("category", ["food", "drinks", "transport", "accommodation"])
def test_travel_category_abroad_earns_cashback(api, user, category):
    settle_purchase(user, "100", category=category)

    assert list_amounts_and_states(api) == [("2.00", "pending")]


@pytest.mark.parametrize(("country", "category"), [("AU", "food"), ("", "food"), ("FR", "other")])
def test_ineligible_merchant_creates_no_entry(api, user, country, category):
    settle_purchase(user, "100", country, category)

    assert list_amounts_and_states(api) == []


def test_pending_cashback_moves_no_money(user):
    set_eligible_amount(settle_purchase(user, "100"), "40")

    assert get_balance(user) == 0


@pytest.mark.parametrize(
    ("remaining_amount", "expected_entry"),
    [
        ("100", ("2.00", "pending")),
        ("40", ("0.80", "pending")),
        ("0", ("0.00", "reversed")),
        ("-10", ("0.00", "reversed")),
    ],
)
def test_entry_follows_the_unrefunded_amount(api, user, remaining_amount, expected_entry):
    set_eligible_amount(settle_purchase(user, "100"), remaining_amount)

    assert list_amounts_and_states(api) == [expected_entry]


def test_capture_after_a_full_refund_makes_the_entry_pending_again(api, user):
    purchase = settle_purchase(user, "100")
    set_eligible_amount(purchase, "0")

    set_eligible_amount(purchase, "50")

    assert list_amounts_and_states(api) == [("1.00", "pending")]
