from unittest.mock import ANY

import pytest

from curlew.trips.tests.helpers import (
    TOKYO_HOTEL,
    create_trip,
    get_nonzero_days,
    get_trip,
    settle_tokyo_purchase,
    start_tokyo_purchase,
)
from dev.testing.factories import fund_wallet
from dev.testing.purchases import start_paris_purchase


def test_allowance_divides_the_rest_of_the_budget_among_the_remaining_days(api, card, trip):
    settle_tokyo_purchase(card, "104000")

    assert get_trip(api, trip)["dailyAllowance"] == {
        "amountAUD": "120.00",
        "localAmount": "12000",
        "localCurrency": "JPY",
        "rateFreshness": ANY,
    }


def test_allowance_says_that_its_rate_is_stale(api, clock, trip):
    clock.shift(3600)

    assert get_trip(api, trip)["dailyAllowance"]["rateFreshness"]["secondsUntilStale"] == 0


def test_allowance_of_an_upcoming_trip_covers_all_its_days_rounded_down(api, clock, trip):
    clock.move_to("2026-12-01T12:00+09:00")

    assert get_trip(api, trip)["dailyAllowance"]["amountAUD"] == "142.85"


def test_allowance_is_zero_when_over_budget(api, card, trip):
    settle_tokyo_purchase(card, "210000")

    detail = get_trip(api, trip)

    assert (detail["remainingAUD"], detail["dailyAllowance"]["amountAUD"]) == ("-100.00", "0.00")


@pytest.mark.parametrize("overrides", [{"budgetAUD": None}, {"endDate": "2027-01-07"}])
def test_allowance_needs_a_budget_and_a_remaining_day(api, overrides):
    assert create_trip(api, **overrides)["dailyAllowance"] is None


@pytest.mark.parametrize(
    ("country", "expected_currency"), [("KW", "KWD"), ("BT", "BTN"), ("AU", "AUD"), ("AQ", "AUD")]
)
def test_allowance_is_in_the_currency_of_the_country(api, country, expected_currency):
    allowance = create_trip(api, countries=[country])["dailyAllowance"]

    assert allowance["localCurrency"] == expected_currency


def test_local_currency_follows_the_latest_in_person_purchase(api, card):
    trip = create_trip(api, countries=["JP", "FR"])
    start_paris_purchase(card).settle_amount("40")
    settle_tokyo_purchase(card, "1000", payment_channel="online")

    assert get_trip(api, trip)["dailyAllowance"]["localCurrency"] == "EUR"


def test_hold_counts_as_spent(api, card, trip):
    start_tokyo_purchase(card).send_event("authorization", "5000")

    assert get_trip(api, trip)["spentAUD"] == "50.00"


def test_released_hold_does_not_count(api, card, trip):
    purchase = start_tokyo_purchase(card)
    purchase.send_event("authorization", "5000")
    purchase.send_event("reversal", "5000")

    detail = get_trip(api, trip)

    assert (detail["spentAUD"], detail["categories"]) == ("0.00", [])


def test_purchase_that_two_wallets_paid_counts_once(api, user, card, trip):
    fund_wallet(user, "5000", "JPY")
    purchase = start_tokyo_purchase(card)
    purchase.send_event("authorization", "5000")
    purchase.send_event("capture", "6000")

    assert get_trip(api, trip)["spentAUD"] == "60.00"


def test_refund_after_the_trip_reduces_the_day_of_its_purchase(api, card, clock, trip):
    purchase = settle_tokyo_purchase(card, "10000")
    clock.move_to("2027-01-25T12:00+09:00")

    purchase.send_event("refund", "2500")

    assert get_nonzero_days(api, trip) == {"2027-01-08": "75.00"}


def test_refund_with_no_reference_reduces_the_day_of_its_purchase(api, card, trip):
    settle_tokyo_purchase(card, "10000").send_unlinked_event("refund", "2500")

    assert get_nonzero_days(api, trip) == {"2027-01-08": "75.00"}


def test_cashback_is_net_of_refunds(api, card, trip):
    settle_tokyo_purchase(card, "10000").send_event("refund", "2500")

    assert get_trip(api, trip)["cashbackAUD"] == "1.50"


def test_daily_series_has_every_day_of_the_trip(trip):
    assert [day["date"] for day in trip["days"]] == [f"2027-01-{day:02}" for day in range(2, 16)]


def test_daily_series_splits_at_local_midnight(api, card, clock, trip):
    clock.move_to("2027-01-08T23:59+09:00")
    settle_tokyo_purchase(card, "1000")
    clock.move_to("2027-01-09T00:00+09:00")
    settle_tokyo_purchase(card, "2000")

    assert get_nonzero_days(api, trip) == {"2027-01-08": "10.00", "2027-01-09": "20.00"}


def test_categories_are_listed_largest_first(api, card, trip):
    settle_tokyo_purchase(card, "6000", merchant=TOKYO_HOTEL)
    settle_tokyo_purchase(card, "1000")
    settle_tokyo_purchase(card, "2000")

    assert get_trip(api, trip)["categories"] == [
        {"category": "accommodation", "spentAUD": "60.00", "purchaseCount": 1, "percent": 67},
        {"category": "food", "spentAUD": "30.00", "purchaseCount": 2, "percent": 33},
    ]


def test_atm_withdrawal_has_the_cash_category(api, card, trip):
    settle_tokyo_purchase(card, "10000", payment_channel="atm")

    assert get_trip(api, trip)["categories"][0]["category"] == "cash"


def test_detail_runs_a_fixed_number_of_queries(api, card, trip, django_assert_num_queries):
    for _ in range(3):
        settle_tokyo_purchase(card, "1000")

    with django_assert_num_queries(15):
        get_trip(api, trip)


def test_current_trip_runs_a_fixed_number_of_queries(api, card, trip, django_assert_num_queries):
    for _ in range(3):
        settle_tokyo_purchase(card, "1000")

    with django_assert_num_queries(15):
        api.get("/api/v1/trips/current")
