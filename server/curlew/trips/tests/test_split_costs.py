import pytest

from curlew.sends.tests.helpers import post_send
from curlew.splits.tests.helpers import (
    cancel_split,
    create_equal_split,
    decline_share,
    mark_share_paid,
    pay_share,
    repay_share,
)
from curlew.trips.tests.helpers import (
    assign_cost,
    create_trip,
    get_category_totals,
    get_nonzero_days,
    get_total,
    list_costs,
    settle_tokyo_purchase,
    split_yen_purchase,
)


@pytest.fixture
def get_totals(api, other_api, trip, other_trip):
    return lambda: (get_total(api, trip), get_total(other_api, other_trip))


@pytest.fixture
def dinner(card):
    return settle_tokyo_purchase(card, "12000")


@pytest.fixture
def split(api, other_user, other_trip, dinner):
    """The AUD 120 dinner, half of it requested from the other user."""
    return split_yen_purchase(api, dinner, "12000", other_user.mobile)


@pytest.fixture
def share(split):
    return split["shares"][1]


def test_requested_share_stays_with_the_owner(get_totals, share):
    assert get_totals() == ("120.00", "0.00")


def test_declined_share_stays_with_the_owner(other_api, get_totals, share):
    decline_share(other_api, share)

    assert get_totals() == ("120.00", "0.00")


def test_paid_share_moves_to_its_payer(other_api, get_totals, share):
    pay_share(other_api, share)

    assert get_totals() == ("60.00", "60.00")


def test_share_paid_in_cash_moves_to_its_payer(api, get_totals, share):
    mark_share_paid(api, share)

    assert get_totals() == ("60.00", "60.00")


def test_share_paid_after_the_trip_counts_on_the_day_of_the_purchase(
    other_api, clock, other_trip, share
):
    clock.move_to("2027-02-01T12:00+11:00")

    pay_share(other_api, share)

    assert get_nonzero_days(other_api, other_trip) == {"2027-01-08": "60.00"}


def test_paid_share_has_the_category_of_the_purchase(other_api, other_trip, share):
    pay_share(other_api, share)

    assert get_category_totals(other_api, other_trip) == {"food": "60.00"}


def test_payer_can_choose_the_category_of_their_share(other_api, other_user, other_trip, share):
    pay_share(other_api, share)

    other_user.transactions.filter(kind="split_payment").update(custom_category="drinks")

    assert get_category_totals(other_api, other_trip) == {"drinks": "60.00"}


def test_refund_lowers_both_trips_at_once(other_api, get_totals, dinner, share):
    pay_share(other_api, share)

    dinner.send_event("refund", "4000")

    assert get_totals() == ("40.00", "40.00")


def test_repayment_is_not_spending(api, other_api, get_totals, dinner, share):
    pay_share(other_api, share)
    dinner.send_event("refund", "4000")

    assert repay_share(api, share).status_code == 201
    assert get_totals() == ("40.00", "40.00")


def test_whole_refund_leaves_nothing_in_either_trip(other_api, get_totals, dinner, share):
    pay_share(other_api, share)

    dinner.send_event("refund", "12000")

    assert get_totals() == ("0.00", "0.00")


def test_owner_has_one_cost_for_a_split_purchase(api, other_api, trip, share):
    pay_share(other_api, share)

    costs = list_costs(api, trip)

    assert [(cost["source"], cost["priceAUD"], cost["costAUD"]) for cost in costs] == [
        ("purchase", "120.00", "60.00")
    ]


def test_payer_moves_only_their_own_share_out(other_api, get_totals, split, share):
    pay_share(other_api, share)

    assign_cost(other_api, split["id"], None)

    assert get_totals() == ("60.00", "0.00")


def test_share_moves_with_the_row_that_paid_it(other_api, other_user, get_totals, share):
    pay_share(other_api, share)
    payment = other_user.transactions.get(kind="split_payment")

    other_api.put(f"/api/v1/transactions/{payment.id}/trip", {"tripId": None})

    assert get_totals() == ("60.00", "0.00")


def test_unpaid_share_cannot_be_put_in_a_trip(other_api, other_trip, split):
    assert assign_cost(other_api, split["id"], other_trip).json()["code"] == "no_cost"


def test_split_with_no_purchase_counts_like_an_expense(api, other_api, other_user, get_totals):
    split = create_equal_split(api, "12000", [other_user.mobile], currency="JPY").json()

    pay_share(other_api, split["shares"][1])

    assert get_totals() == ("60.00", "60.00")


def test_split_in_aud_with_no_purchase_does_not_count_abroad(
    api, other_api, other_user, get_totals
):
    split = create_equal_split(api, "300", [other_user.mobile], title="Electricity").json()

    assert pay_share(other_api, split["shares"][1]).status_code == 201
    assert get_totals() == ("0.00", "0.00")


@pytest.mark.parametrize(("day", "expected_total"), [("22", "60.00"), ("23", "0.00")])
def test_split_in_the_local_currency_counts_for_a_week_after_the_trip(
    api, other_user, clock, get_totals, day, expected_total
):
    clock.move_to(f"2027-01-{day}T12:00+11:00")
    split = create_equal_split(api, "12000", [other_user.mobile], currency="JPY").json()

    mark_share_paid(api, split["shares"][1])

    assert get_totals() == (expected_total, expected_total)


def test_split_between_the_local_midnight_and_sydneys_counts(api, other_user, clock):
    trip = create_trip(api, countries=["NZ"])
    clock.move_to("2027-01-16T01:00+13:00")

    create_equal_split(api, "120", [other_user.mobile], currency="NZD")

    assert [cost["source"] for cost in list_costs(api, trip)] == ["split"]


def test_cancelled_split_with_no_purchase_costs_nothing(api, other_user, get_totals):
    cancel_split(api, create_equal_split(api, "12000", [other_user.mobile], currency="JPY").json())

    assert get_totals() == ("0.00", "0.00")


def test_send_is_not_spending(api, other_user, card, get_totals):
    assert post_send(api, "50", mobile=other_user.mobile).status_code == 201
    assert get_totals() == ("0.00", "0.00")
