"""Properties of any sequence of payments, checked through the API."""

from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from curlew.groups.tests.helpers import build_shares, share_latest_purchase
from curlew.splits.tests.helpers import mark_share_paid, mark_share_repaid, pay_share
from curlew.trips.tests.helpers import (
    add_yen_expense,
    count_yen,
    get_trip,
    list_costs,
    split_yen_purchase,
    start_tokyo_purchase,
)
from dev.testing.purchases import PurchaseSimulator
from tests.fuzzing.isolation import roll_back_on_exit

# Each example rolls its changes back, so the fixtures can be shared.
DATABASE_SETTINGS = settings(
    max_examples=15,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
YEN_AMOUNTS = st.integers(100, 30_000).map(str)
RATES = st.decimals("0.009", "0.012", places=6).map(str)
REFUND_PERCENTS = st.lists(st.integers(1, 50), max_size=2)
CASH_STEPS = st.lists(
    st.tuples(st.sampled_from(["withdraw", "spend", "count"]), YEN_AMOUNTS, RATES), max_size=8
)


def get_spent(api, trip):
    return Decimal(get_trip(api, trip)["spentAUD"])


def pay_yen(card, amount, rate, **event_fields) -> PurchaseSimulator:
    purchase = start_tokyo_purchase(card, **event_fields)
    purchase.rate = rate
    purchase.send_event("purchase", amount)
    return purchase


def refund_percent(purchase, amount, percent):
    purchase.send_event("refund", str(int(amount) * percent // 100))


@pytest.fixture
def get_combined_total(api, other_api, trip, other_trip):
    return lambda: get_spent(api, trip) + get_spent(other_api, other_trip)


@DATABASE_SETTINGS
@given(YEN_AMOUNTS, RATES, REFUND_PERCENTS, st.booleans(), st.booleans())
def test_costs_of_a_split_sum_to_its_price(
    api, other_api, other_user, card, get_combined_total, amount, rate, percents, is_cash, is_repaid
):
    with roll_back_on_exit():
        purchase = pay_yen(card, amount, rate)
        share = split_yen_purchase(api, purchase, amount, other_user.mobile)["shares"][1]
        mark_share_paid(api, share) if is_cash else pay_share(other_api, share)
        for percent in percents:
            refund_percent(purchase, amount, percent)
            if is_repaid:
                mark_share_repaid(api, share)

        assert get_combined_total() == purchase.get_record().net_spent_aud


@DATABASE_SETTINGS
@given(YEN_AMOUNTS, RATES, REFUND_PERCENTS, st.integers(0, 7), st.integers(1, 7))
def test_costs_of_a_group_purchase_sum_to_its_price(
    api, card, group, get_combined_total, amount, rate, percents, own_weight, other_weight
):
    with roll_back_on_exit():
        purchase = pay_yen(card, amount, rate)
        shares = build_shares(group, "weight", [own_weight, other_weight])
        assert share_latest_purchase(api, group, mode="weights", shares=shares).status_code == 201
        for percent in percents:
            refund_percent(purchase, amount, percent)

        assert get_combined_total() == purchase.get_record().net_spent_aud


@DATABASE_SETTINGS
@given(CASH_STEPS)
def test_withdrawn_cash_moves_between_categories_without_changing_the_total(api, card, trip, steps):
    with roll_back_on_exit():
        withdrawn_aud, balance = Decimal(0), 0
        for action, amount, rate in steps:
            if action == "withdraw":
                withdrawal = pay_yen(card, amount, rate, payment_channel="atm")
                withdrawn_aud += withdrawal.get_record().net_spent_aud
                balance += int(amount)
            elif used_amount := min(int(amount), balance):
                balance -= used_amount
                if action == "spend":
                    add_yen_expense(api, str(used_amount))
                else:
                    count_yen(api, trip, str(balance))

        assert get_spent(api, trip) == withdrawn_aud


@DATABASE_SETTINGS
@given(CASH_STEPS)
def test_days_categories_and_list_sum_to_the_total(api, card, group, trip, steps):
    with roll_back_on_exit():
        for action, amount, rate in steps:
            if action == "withdraw":
                pay_yen(card, amount, rate, payment_channel="atm")
            elif action == "spend":
                add_yen_expense(api, amount, group)
            else:
                count_yen(api, trip, amount)
        detail = get_trip(api, trip)

        assert {
            sum(Decimal(day["spentAUD"]) for day in detail["days"]),
            sum(Decimal(category["spentAUD"]) for category in detail["categories"]),
            sum(Decimal(cost["costAUD"]) for cost in list_costs(api, trip)),
        } == {Decimal(detail["spentAUD"])}
