import pytest

from curlew.splits.tests.helpers import create_equal_split, mark_share_paid
from curlew.trips.tests.helpers import (
    TOKYO_RESTAURANT,
    add_yen_expense,
    count_yen,
    get_category_totals,
    get_nonzero_days,
    get_trip,
    start_tokyo_purchase,
    withdraw_yen,
)
from dev.testing.purchases import PurchaseSimulator


def get_balances(api, trip):
    return {row["currency"]: row["amount"] for row in get_trip(api, trip)["cashBalances"]}


@pytest.fixture
def withdrawal(card):
    """JPY 10,000 for AUD 100."""
    return withdraw_yen(card, "10000")


def test_withdrawal_fills_the_balance(api, trip, withdrawal):
    assert get_balances(api, trip) == {"JPY": "10000"}


def test_active_trip_has_a_local_balance_to_count_before_any_withdrawal(api, trip):
    assert get_balances(api, trip) == {"JPY": "0"}


def test_ended_trip_with_no_cash_has_no_balance(api, clock, trip):
    clock.move_to("2027-01-18T12:00+11:00")

    assert get_balances(api, trip) == {}


def test_cash_expense_lowers_the_balance(api, trip, withdrawal):
    add_yen_expense(api, "6900")

    assert get_balances(api, trip) == {"JPY": "3100"}


def test_cash_expense_moves_value_to_its_category(api, trip, withdrawal):
    add_yen_expense(api, "6900")

    assert get_category_totals(api, trip) == {"food": "69.00", "cash": "31.00"}


def test_cash_expense_moves_value_to_its_day(api, trip, withdrawal):
    add_yen_expense(api, "6900", date="2027-01-09")

    assert get_nonzero_days(api, trip) == {"2027-01-08": "31.00", "2027-01-09": "69.00"}


def test_cash_expense_costs_what_its_cash_did(api, card, trip):
    start_tokyo_purchase(card, payment_channel="atm").send_event("purchase", "10000", rate="0.011")

    add_yen_expense(api, "10000")

    assert get_category_totals(api, trip) == {"food": "110.00"}


def test_expense_on_another_card_leaves_the_cash(api, trip, withdrawal):
    add_yen_expense(api, "2000", paymentMethod="card")

    assert get_category_totals(api, trip) == {"food": "20.00", "cash": "100.00"}


def test_cash_expense_with_no_withdrawal_counts(api, trip):
    add_yen_expense(api, "2000")

    assert get_category_totals(api, trip) == {"food": "20.00"}


def test_cash_expense_above_the_balance_counts_in_full(api, trip, withdrawal):
    add_yen_expense(api, "13000")

    assert get_category_totals(api, trip) == {"food": "130.00"}


def test_expense_before_the_withdrawal_leaves_the_cash(api, trip, withdrawal):
    add_yen_expense(api, "2000", date="2027-01-07")

    assert get_category_totals(api, trip) == {"food": "20.00", "cash": "100.00"}


def test_group_expense_takes_all_its_cash_and_costs_only_the_share(api, group, trip, withdrawal):
    add_yen_expense(api, "9000", group)

    assert get_category_totals(api, trip) == {"food": "30.00", "cash": "10.00"}


def test_cash_that_another_member_paid_leaves_the_balance(api, other_api, group, trip, withdrawal):
    add_yen_expense(other_api, "9000", group)

    assert get_balances(api, trip) == {"JPY": "10000"}


def test_share_paid_in_cash_lowers_the_balance(api, user, other_api, trip, withdrawal):
    split = create_equal_split(other_api, "6000", [user.mobile], currency="JPY").json()

    mark_share_paid(other_api, split["shares"][1])

    assert get_balances(api, trip) == {"JPY": "7000"}


def test_atm_fee_is_spent_and_is_not_cash(api, card, trip):
    withdraw_yen(card, "10220", operator_fee="220")

    add_yen_expense(api, "10000")

    assert get_category_totals(api, trip) == {"food": "100.00", "cash": "2.20"}


def test_withdrawal_billed_in_aud_fills_the_local_balance(api, card, trip):
    PurchaseSimulator(card, merchant=TOKYO_RESTAURANT, payment_channel="atm").settle_amount("100")

    assert get_balances(api, trip) == {"JPY": "10000"}


def test_count_sets_the_balance(api, trip, withdrawal):
    assert count_yen(api, trip, "2500").json()["cashBalances"] == [
        {"currency": "JPY", "amount": "2500", "decimalPlaces": 0}
    ]


def test_count_moves_missing_cash_to_its_category(api, trip, withdrawal):
    count_yen(api, trip, "2500", category="drinks")

    assert get_category_totals(api, trip) == {"drinks": "75.00", "cash": "25.00"}


def test_missing_cash_that_was_not_spent_leaves_the_total(api, trip, withdrawal):
    count_yen(api, trip, "2500", category=None)

    assert get_category_totals(api, trip) == {"cash": "25.00"}


def test_higher_count_corrects_an_earlier_one(api, trip, withdrawal):
    count_yen(api, trip, "250")

    count_yen(api, trip, "2500")

    assert get_category_totals(api, trip) == {"other": "75.00", "cash": "25.00"}


def test_cash_from_elsewhere_counts_only_when_it_is_spent(api, trip):
    count_yen(api, trip, "20000")

    count_yen(api, trip, "15000")

    assert get_category_totals(api, trip) == {"other": "50.00"}


def test_expense_entered_days_later_explains_missing_cash(api, clock, trip, withdrawal):
    count_yen(api, trip, "0")
    clock.move_to("2027-01-10T12:00+09:00")

    add_yen_expense(api, "4000", date="2027-01-08")

    assert get_category_totals(api, trip) == {"other": "60.00", "food": "40.00"}


def test_count_after_the_trip_is_dated_on_its_last_day(api, clock, trip, withdrawal):
    clock.move_to("2027-01-18T12:00+11:00")

    count_yen(api, trip, "0")

    assert get_nonzero_days(api, trip) == {"2027-01-15": "100.00"}


@pytest.mark.parametrize(
    "fields",
    [
        {"amount": "-5"},
        {"amount": "10.5"},
        {"amount": "999999999"},
        {"currency": "YEN"},
        {"category": "cash"},
    ],
)
def test_invalid_count_names_its_field(api, trip, fields):
    response = count_yen(api, trip, **{"amount": "100"} | fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()
