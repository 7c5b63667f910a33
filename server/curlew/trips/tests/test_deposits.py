import pytest

from curlew.groups.tests.helpers import share_latest_purchase
from curlew.trips.tests.helpers import TOKYO_HOTEL, get_trip, start_tokyo_purchase


def get_spent_and_deposit(api, trip):
    detail = get_trip(api, trip)
    return detail["spentAUD"], detail["depositAUD"]


def hold_deposit(card, mcc="7011"):
    purchase = start_tokyo_purchase(card, merchant=TOKYO_HOTEL | {"mcc": mcc})
    purchase.send_event("authorization", "67500")
    return purchase


@pytest.mark.parametrize("mcc", ["7011", "3501", "7512", "4411"])
def test_hold_for_a_stay_or_vehicle_is_not_spent(api, card, trip, mcc):
    hold_deposit(card, mcc)

    assert get_spent_and_deposit(api, trip) == ("0.00", "675.00")


def test_final_charge_replaces_the_deposit(api, card, trip):
    hold_deposit(card).send_event("capture", "42000", is_final=True)

    assert get_spent_and_deposit(api, trip) == ("420.00", "0.00")


def test_partial_charge_leaves_the_rest_as_a_deposit(api, card, trip):
    hold_deposit(card).send_event("capture", "20000", is_final=False)

    assert get_spent_and_deposit(api, trip) == ("200.00", "475.00")


def test_released_deposit_is_gone(api, card, trip):
    hold_deposit(card).send_event("reversal", "67500")

    assert get_spent_and_deposit(api, trip) == ("0.00", "0.00")


def test_share_of_a_deposit_is_a_deposit(api, other_api, card, group, other_trip):
    hold_deposit(card)

    share_latest_purchase(api, group)

    assert get_spent_and_deposit(other_api, other_trip) == ("0.00", "225.00")
