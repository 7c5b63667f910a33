from datetime import timedelta

import pytest

from curlew.groups.tests.helpers import edit_expense, post_expense
from dev.testing.factories import set_rates


@pytest.fixture
def yen_expense(api, group):
    """JPY 9,000 at 100 per AUD."""
    return post_expense(api, group, amount="9000", currency="JPY").json()


@pytest.mark.parametrize("currency", ["JPY", "TRY"])
def test_expense_that_arrives_late_has_the_rate_of_its_date(api, clock, currency):
    set_rates(**{currency: "20"})
    clock.shift(timedelta(days=2))
    set_rates(**{currency: "25"})

    expense = post_expense(api, amount="100", currency=currency, date="2027-01-05").json()

    assert expense["amountAUD"] == "5.00"


@pytest.mark.parametrize(("date", "expected_rate"), [("2026-06-01", "100"), ("2027-06-01", "110")])
def test_date_outside_the_stored_rates_has_the_nearest(api, clock, date, expected_rate):
    clock.shift(timedelta(days=1))
    set_rates(JPY="110")

    assert post_expense(api, currency="JPY", date=date).json()["unitsPerAUD"] == expected_rate


def test_large_rate_converts_exactly(api):
    set_rates(IDR="12645.29133538")

    assert post_expense(api, amount="1000000", currency="IDR").json()["amountAUD"] == "79.08"


def test_edit_after_rates_have_moved_keeps_the_rate(api, yen_expense, clock):
    clock.shift(timedelta(days=1))
    set_rates(JPY="110")

    expense = edit_expense(api, yen_expense, amount="6000", date="2027-01-06").json()

    assert (expense["unitsPerAUD"], expense["amountAUD"]) == ("100", "60.00")


def test_new_currency_gets_its_own_rate(api, yen_expense):
    expense = edit_expense(api, yen_expense, amount="60", currency="EUR").json()

    assert expense["amountAUD"] == "100.00"


def test_author_sets_the_rate_of_a_new_expense(api):
    expense = post_expense(api, amount="9000", currency="JPY", unitsPerAUD="90").json()

    assert (expense["rateSource"], expense["amountAUD"]) == ("custom", "100.00")


def test_author_overrides_the_rate_later(api, yen_expense):
    assert edit_expense(api, yen_expense, unitsPerAUD="90").json()["amountAUD"] == "100.00"


def test_other_member_cannot_override_the_rate(other_api, yen_expense):
    response = edit_expense(other_api, yen_expense, unitsPerAUD="90")

    assert list(response.json()["fieldErrors"]) == ["unitsPerAUD"]


@pytest.mark.parametrize(
    ("currency", "rate"), [("JPY", "0"), ("JPY", "0.00000000000000000001"), ("AUD", "2")]
)
def test_invalid_rate_is_rejected(api, currency, rate):
    assert post_expense(api, currency=currency, unitsPerAUD=rate).status_code == 400
