from datetime import date
from decimal import Decimal

import pytest

from curlew.trips.costs.selectors import get_trip_costs, iterate_costs
from curlew.trips.tests.helpers import (
    add_yen_expense,
    assign_trip,
    count_yen,
    list_costs,
    settle_tokyo_purchase,
    withdraw_yen,
)


def list_range_costs(user, first_date, last_date):
    first_date, last_date = date.fromisoformat(first_date), date.fromisoformat(last_date)
    return list(iterate_costs(user=user, first_date=first_date, last_date=last_date))


def test_cost_has_the_local_price_and_the_own_part(api, group, trip):
    expense = add_yen_expense(api, "9000", group)

    assert list_costs(api, trip) == [
        {
            "id": expense["id"],
            "source": "expense",
            "expenseId": expense["id"],
            "date": "2027-01-08",
            "title": "Dinner",
            "category": "food",
            "localAmount": "9000",
            "currency": "JPY",
            "priceAUD": "90.00",
            "costAUD": "30.00",
            "depositAUD": "0.00",
            "isShared": True,
            "isFlight": False,
        }
    ]


def test_cursor_leads_to_the_older_costs(api, card, trip):
    add_yen_expense(api, "1000", date="2027-01-03")
    settle_tokyo_purchase(card, "2000")
    add_yen_expense(api, "3000", date="2027-01-09")
    cursor = api.get(f"/api/v1/trips/{trip['id']}/costs", {"limit": 2}).json()["nextCursor"]

    assert [cost["costAUD"] for cost in list_costs(api, trip, cursor=cursor)] == ["10.00"]


def test_purchase_has_the_category_that_the_user_chose(api, user, card, trip):
    settle_tokyo_purchase(card, "2000")

    user.transactions.filter(kind="card_purchase").update(custom_category="drinks")

    assert list_costs(api, trip)[0]["category"] == "drinks"


def test_range_lists_each_cost_with_its_trip_oldest_first(api, user, card, trip):
    settle_tokyo_purchase(card, "2000")
    add_yen_expense(api, "1000", date="2026-08-01")

    costs = list_range_costs(user, "2026-07-01", "2027-06-30")

    assert [(cost.cost_aud, cost.trip and cost.trip.name) for cost in costs] == [
        (Decimal(10), None),
        (Decimal(20), "Japan"),
    ]


def test_range_has_a_booking_on_its_own_date_with_its_later_trip(api, user, card, clock, trip):
    clock.move_to("2026-08-01T12:00+10:00")
    assign_trip(api, settle_tokyo_purchase(card, "2000"), trip)

    [cost] = list_range_costs(user, "2026-08-01", "2026-08-01")

    assert cost.trip.name == "Japan"


def test_ranges_that_divide_a_trip_agree_with_it(api, user, card, clock, trip):
    withdraw_yen(card, "10000")
    add_yen_expense(api, "3000", date="2027-01-10")
    clock.move_to("2027-01-12T12:00+09:00")
    count_yen(api, trip, "1000")

    costs = [
        *list_range_costs(user, "2026-12-01", "2027-01-08"),
        *list_range_costs(user, "2027-01-09", "2027-01-11"),
        *list_range_costs(user, "2027-01-12", "2027-03-01"),
    ]

    assert costs[::-1] == get_trip_costs(user.trips.get()).costs


def list_amounts_aud(user, first_date, last_date):
    return [cost.cost_aud for cost in list_range_costs(user, first_date, last_date)]


@pytest.mark.parametrize(
    ("expense_date", "expected_amounts"), [("2027-02-08", [70, 30]), ("2027-02-09", [100, 30])]
)
def test_withdrawal_without_a_trip_covers_cash_expenses_for_31_days(
    api, user, card, expense_date, expected_amounts
):
    withdraw_yen(card, "10000")
    add_yen_expense(api, "3000", date=expense_date)

    assert list_amounts_aud(user, "2026-07-01", "2027-06-30") == expected_amounts


def test_withdrawal_without_a_trip_is_lowered_by_an_expense_after_the_range(api, user, card):
    withdraw_yen(card, "10000")
    add_yen_expense(api, "3000", date="2027-02-01")

    assert list_amounts_aud(user, "2027-01-01", "2027-01-31") == [70]


def test_cash_expense_uses_the_latest_withdrawal(api, user, card, clock):
    withdraw_yen(card, "10000")
    clock.move_to("2027-01-09T12:00+09:00")
    withdraw_yen(card, "5000")
    add_yen_expense(api, "3000", date="2027-01-10")

    assert list_amounts_aud(user, "2027-01-01", "2027-01-31") == [100, 20, 30]
