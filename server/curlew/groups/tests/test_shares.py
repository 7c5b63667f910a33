import pytest

from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    build_equal_shares,
    build_shares,
    edit_expense,
    get_balances,
    list_share_amounts,
    post_expense,
)


@pytest.mark.parametrize(
    ("amount", "currency", "expected_amounts"),
    [
        ("100", "AUD", ["33.34", "33.33", "33.33"]),
        ("1000", "JPY", ["334", "333", "333"]),
        ("100000", "IDR", ["33334", "33333", "33333"]),
        ("1", "KWD", ["0.334", "0.333", "0.333"]),
    ],
)
def test_equal_shares_differ_by_one_minor_unit(api, group, amount, currency, expected_amounts):
    expense = post_expense(api, group, amount=amount, currency=currency).json()

    assert list_share_amounts(expense) == expected_amounts


def test_payer_need_not_have_a_share(api, group):
    post_expense(api, group, shares=build_equal_shares(group, JACK, SAM))

    assert get_balances(api, group) == {MIA: "90.00", JACK: "-45.00", SAM: "-45.00"}


@pytest.mark.parametrize("weights", [[3, 2, 1], ["1.5", "1", "0.5"]])
def test_shares_follow_weights(api, group, weights):
    shares = build_shares(group, "weight", weights)

    expense = post_expense(api, group, mode="weights", shares=shares).json()

    assert list_share_amounts(expense) == ["45.00", "30.00", "15.00"]


def test_foreign_amounts_convert_to_aud_shares_that_sum_to_the_expense(api, group):
    shares = build_shares(group, "amount", ["1", "1", "8"])

    expense = post_expense(api, group, amount="10", currency="EUR", shares=shares).json()

    assert expense["amountAUD"] == "16.67"
    assert list_share_amounts(expense, "amountAUD") == ["1.67", "1.67", "13.33"]


def test_member_with_a_zero_amount_has_no_share(api, group):
    shares = build_shares(group, "amount", ["50", "0", "40"])

    assert list_share_amounts(post_expense(api, group, shares=shares).json()) == ["50.00", "40.00"]


def test_amounts_must_sum_to_the_expense(api, group):
    response = post_expense(api, group, shares=build_shares(group, "amount", ["30", "30", "20"]))

    assert response.json()["message"] == "Shares must equal total"


def test_new_total_needs_new_amounts(api, group):
    expense = post_expense(api, group, shares=build_shares(group, "amount", ["50", "40"])).json()

    assert edit_expense(api, expense, amount="100").json()["message"] == "Shares must equal total"


@pytest.mark.parametrize("field_name", ["amount", "weight"])
def test_equal_mode_does_not_ignore_entered_values(api, group, field_name):
    shares = build_shares(group, field_name, ["50", "40"])

    response = post_expense(api, group, mode="equal", shares=shares)

    assert list(response.json()["fieldErrors"]) == ["mode"]


def test_changing_the_mode_to_equal_keeps_the_members(api, group):
    expense = post_expense(api, group, shares=build_shares(group, "weight", [2, 1])).json()

    assert list_share_amounts(edit_expense(api, expense, mode="equal").json()) == ["45.00", "45.00"]


def test_repeated_member_is_rejected(api, group):
    response = post_expense(api, group, shares=build_equal_shares(group, JACK, JACK))

    assert list(response.json()["fieldErrors"]) == ["shares.1.memberId"]


def test_empty_shares_are_rejected(api, group):
    assert list(post_expense(api, group, shares=[]).json()["fieldErrors"]) == ["shares"]


def test_odd_cents_of_100_expenses_are_spread(api, group):
    for _ in range(100):
        post_expense(api, group, amount="10")

    assert get_balances(api, group) == {MIA: "666.66", JACK: "-333.33", SAM: "-333.33"}


def test_odd_cents_are_spread_when_only_every_third_expense_has_one(api, group):
    for amount in ["10", "9", "9"] * 3:
        post_expense(api, group, amount=amount)

    assert get_balances(api, group) == {MIA: "56.00", JACK: "-28.00", SAM: "-28.00"}


def test_editing_a_title_does_not_move_the_odd_cent(api, group):
    expense = post_expense(api, group, amount="10").json()

    assert edit_expense(api, expense, title="Lunch").json()["shares"] == expense["shares"]
