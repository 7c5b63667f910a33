import pytest

from curlew.loads.models import LowBalanceRule, PauseReason
from curlew.loads.tests.helpers import create_funding_card
from curlew.loads.tests.low_balance.helpers import put_top_up
from curlew.trips.tests.helpers import (
    TOKYO_HOTEL,
    add_yen_expense,
    assign_trip,
    count_yen,
    create_trip,
    get_trip,
    settle_tokyo_purchase,
    start_tokyo_purchase,
    withdraw_yen,
)
from dev.testing.factories import fund_wallet
from dev.testing.purchases import create_card

DAY_6 = "2027-01-07T12:00+09:00"
DAY_7 = "2027-01-08T12:00+09:00"


def get_pace(api, trip):
    return get_trip(api, trip)["pace"]


def get_today_budget(api, trip):
    return get_pace(api, trip)["todayBudget"]


def get_remaining_today(api, trip):
    return get_today_budget(api, trip)["remaining"]["amountAUD"]


@pytest.fixture
def spend_yesterday(card, clock):
    def spend(amount):
        clock.move_to(DAY_6)
        settle_tokyo_purchase(card, amount)
        clock.move_to(DAY_7)

    return spend


def test_remaining_is_the_allowance_less_the_spending_of_today(api, card, spend_yesterday, trip):
    spend_yesterday("104000")
    settle_tokyo_purchase(card, "4220")

    budget = get_today_budget(api, trip)

    assert (budget["allowanceAUD"], budget["remaining"]["localAmount"]) == ("120.00", "7780")


def test_overspent_day_is_negative_and_lowers_the_later_days(api, card, trip):
    settle_tokyo_purchase(card, "32000")

    budget = get_today_budget(api, trip)

    assert (budget["remaining"]["amountAUD"], budget["laterAllowanceAUD"]) == ("-70.00", "240.00")


def test_last_day_has_no_later_allowance(api):
    trip = create_trip(api, endDate="2027-01-08")

    assert get_today_budget(api, trip)["laterAllowanceAUD"] is None


def test_trip_without_a_budget_has_only_the_spending_of_today(api, card, spend_yesterday):
    trip = create_trip(api, budgetAUD=None)
    spend_yesterday("5000")
    settle_tokyo_purchase(card, "720")

    pace = get_pace(api, trip)

    assert (pace["todayBudget"], pace["spentToday"]["localAmount"]) == (None, "720")


@pytest.mark.parametrize("dates", [{"startDate": "2027-01-09"}, {"endDate": "2027-01-07"}])
def test_only_an_active_trip_has_a_pace(api, dates):
    assert create_trip(api, **dates)["pace"] is None


class TestBudgetAboveTheBalance:
    """The budget allows AUD 55 a day for nine days, and the account holds AUD 46."""

    @pytest.fixture
    def trip(self, api, user):
        fund_wallet(user, "46")
        return create_trip(api, endDate="2027-01-16", budgetAUD="495")

    def test_remaining_today_stops_at_the_balance(self, api, trip):
        assert get_remaining_today(api, trip) == "46.00"

    def test_budget_is_marked_with_what_the_balance_covers(self, api, trip):
        pace = get_pace(api, trip)

        assert (pace["todayBudget"]["isAffordable"], pace["affordableDailyAUD"]) == (False, "5.11")

    def test_daily_allowance_stops_at_what_the_balance_covers(self, api, trip):
        assert get_trip(api, trip)["dailyAllowance"]["amountAUD"] == "5.11"

    def test_foreign_wallets_and_counted_cash_make_it_affordable(self, api, user, trip):
        fund_wallet(user, "40000", "JPY")
        count_yen(api, trip, "4900")

        assert get_today_budget(api, trip)["isAffordable"]


@pytest.mark.parametrize(
    ("balance", "expected_date"),
    [("99.99", "2027-01-08"), ("100", "2027-01-09"), ("799.99", "2027-01-15"), ("800", None)],
)
def test_money_runs_out_on_the_first_day_that_it_cannot_pay(
    api, user, trip, balance, expected_date
):
    fund_wallet(user, balance)
    add_yen_expense(api, "60000", date="2027-01-07")

    assert get_pace(api, trip)["runsOutOn"] == expected_date


class TestAutoTopUp:
    """The budget allows AUD 175 a day, a day costs AUD 100, and the account holds AUD 150."""

    @pytest.fixture(autouse=True)
    def _spend_and_fund(self, api, user):
        fund_wallet(user, "150")
        add_yen_expense(api, "60000", date="2027-01-07")

    def test_money_lasts_if_the_top_ups_cover_a_day(self, api, trip):
        put_top_up(api, create_funding_card(api))

        assert get_pace(api, trip)["runsOutOn"] is None

    def test_budget_is_affordable_if_the_top_ups_cover_it(self, api, trip):
        put_top_up(api, create_funding_card(api))

        budget = get_today_budget(api, trip)
        assert (budget["isAffordable"], budget["remaining"]["amountAUD"]) == (True, "175.00")

    def test_only_whole_top_ups_within_the_daily_maximum_count(self, api, trip):
        put_top_up(api, create_funding_card(api), amount="50", dailyMax="99")

        pace = get_pace(api, trip)
        assert (pace["runsOutOn"], pace["affordableDailyAUD"]) == ("2027-01-11", "68.75")

    def test_paused_top_up_does_not_count(self, api, trip):
        put_top_up(api, create_funding_card(api))
        LowBalanceRule.objects.update(pause_reason=PauseReason.DECLINED)

        assert get_pace(api, trip)["runsOutOn"] == "2027-01-09"


def test_trip_with_no_spending_predicts_nothing(api, trip):
    assert get_pace(api, trip)["runsOutOn"] is None


@pytest.mark.parametrize(("amount", "expected_average"), [("100", "100.00"), ("24000", "120.00")])
def test_today_can_only_raise_the_average(
    api, card, spend_yesterday, trip, amount, expected_average
):
    spend_yesterday("60000")
    settle_tokyo_purchase(card, amount)

    assert get_pace(api, trip)["dailyAverageAUD"] == expected_average


def test_booking_lowers_the_budget_and_not_the_average(api, card, clock, trip):
    clock.move_to("2026-12-01T12:00+09:00")
    assign_trip(api, settle_tokyo_purchase(card, "60000"), trip)
    clock.move_to(DAY_7)

    detail = get_trip(api, trip)

    assert (detail["dailyBudgetAUD"], detail["pace"]["dailyAverageAUD"]) == ("100.00", "0.00")


def test_expense_entered_before_the_trip_is_a_booking(api, clock, trip):
    clock.move_to("2026-12-01T12:00+09:00")
    add_yen_expense(api, "60000")
    clock.move_to(DAY_7)

    assert get_pace(api, trip)["dailyAverageAUD"] == "0.00"


def test_deposit_changes_neither_today_nor_the_average(api, card, trip):
    start_tokyo_purchase(card, merchant=TOKYO_HOTEL).send_event("authorization", "67500")

    assert get_remaining_today(api, trip) == "250.00"
    assert get_pace(api, trip)["dailyAverageAUD"] == "0.00"


def test_stay_is_spread_over_the_trip(api, card, trip):
    settle_tokyo_purchase(card, "56000", merchant=TOKYO_HOTEL)

    assert get_remaining_today(api, trip) == "180.00"
    assert get_pace(api, trip)["dailyAverageAUD"] == "40.00"


def test_withdrawal_lowers_the_allowance_of_all_remaining_days(api, card, trip):
    withdraw_yen(card, "40000")

    assert get_remaining_today(api, trip) == "200.00"


def test_cash_that_is_never_counted_is_not_available(api, user, trip):
    fund_wallet(user, "500")
    withdraw_yen(create_card(user), "40000")

    assert get_pace(api, trip)["availableAUD"] == "100.00"


def test_cash_expense_counts_today_and_the_rest_of_the_cash_does_not(api, card, trip):
    withdraw_yen(card, "40000")
    add_yen_expense(api, "7000")

    pace = get_pace(api, trip)

    assert pace["todayBudget"]["remaining"]["amountAUD"] == "180.00"
    assert (pace["cashAUD"], pace["dailyAverageAUD"]) == ("330.00", "10.00")


def test_cost_per_day_of_an_ended_trip_divides_its_total(api, card, clock, trip):
    settle_tokyo_purchase(card, "348600")
    clock.move_to("2027-01-17T12:00+09:00")

    assert get_trip(api, trip)["costPerDayAUD"] == "249.00"
