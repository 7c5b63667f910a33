import pytest

from curlew.groups.tests.helpers import post_expense
from curlew.splits.tests.helpers import pay_share, split_purchase
from curlew.trips.tests.helpers import (
    add_yen_expense,
    assign_cost,
    create_trip,
    get_total,
)
from dev.testing.purchases import PurchaseSimulator


@pytest.fixture(autouse=True)
def _move_to_before_the_trip(_move_to_day_7_of_the_trip, clock):
    clock.move_to("2026-11-03T12:00+11:00")


def settle_booking(card, mcc="4511", amount="1240"):
    merchant = {"name": "Southerly Air", "city": "Sydney", "country": "AU", "mcc": mcc}
    purchase = PurchaseSimulator(card, merchant=merchant, payment_channel="online")
    purchase.settle_amount(amount)
    return purchase


def list_bookings(api, trip):
    return api.get(f"/api/v1/trips/{trip['id']}/bookings").json()


def list_booking_costs(api, trip):
    return [booking["costAUD"] for booking in list_bookings(api, trip)]


def dismiss_first_booking(api, trip):
    body = {"costId": list_bookings(api, trip)[0]["id"]}
    api.post(f"/api/v1/trips/{trip['id']}/bookings/dismiss", body)


@pytest.mark.parametrize("mcc", ["3012", "4511", "4722", "7011", "7512", "4112", "4411"])
def test_earlier_flight_stay_or_transport_is_suggested(api, card, trip, mcc):
    settle_booking(card, mcc)

    assert list_booking_costs(api, trip) == ["1240.00"]


@pytest.mark.parametrize(("mcc", "amount"), [("5812", "200"), ("4121", "80"), ("4112", "4.50")])
def test_everyday_purchase_is_not_suggested(api, card, trip, mcc, amount):
    settle_booking(card, mcc, amount)

    assert list_bookings(api, trip) == []


def test_airline_booking_is_marked_as_a_flight(api, card, trip):
    settle_booking(card)

    assert list_bookings(api, trip)[0]["isFlight"] is True


def test_refunded_booking_is_not_suggested(api, card, trip):
    settle_booking(card).send_event("refund", "1240")

    assert list_bookings(api, trip) == []


def test_booking_that_an_earlier_trip_counts_is_not_suggested(api, card, trip):
    create_trip(api, countries=["AU"], startDate="2026-11-01", endDate="2026-11-05")

    settle_booking(card)

    assert list_bookings(api, trip) == []


def test_stay_booked_in_aud_during_the_trip_is_suggested(api, card, clock, trip):
    clock.move_to("2027-01-08T12:00+09:00")

    settle_booking(card, "7011")

    assert list_booking_costs(api, trip) == ["1240.00"]


def test_earlier_stay_on_another_card_is_suggested(api, trip):
    add_yen_expense(api, "42000", date="2026-11-01", category="accommodation")

    assert list_booking_costs(api, trip) == ["420.00"]


def test_stay_in_aud_of_an_unlinked_group_during_the_trip_is_suggested(api, group, trip):
    post_expense(api, group, category="accommodation")

    assert list_booking_costs(api, trip) == ["30.00"]


def test_paid_share_of_a_booking_is_suggested(api, other_api, other_user, card, other_trip):
    split = split_purchase(api, settle_booking(card, amount="400"), "400", [other_user.mobile])

    pay_share(other_api, split.json()["shares"][1])

    assert list_booking_costs(other_api, other_trip) == ["200.00"]


def test_added_booking_counts_and_is_no_longer_suggested(api, card, trip):
    settle_booking(card)

    assign_cost(api, list_bookings(api, trip)[0]["id"], trip)

    assert (get_total(api, trip), list_bookings(api, trip)) == ("1240.00", [])


def test_dismissed_booking_is_no_longer_suggested(api, card, trip):
    settle_booking(card)

    dismiss_first_booking(api, trip)

    assert list_bookings(api, trip) == []


def test_dismissed_booking_is_still_suggested_for_another_trip(api, card, trip):
    later_trip = create_trip(api, startDate="2027-03-01", endDate="2027-03-10")
    settle_booking(card)

    dismiss_first_booking(api, trip)

    assert list_booking_costs(api, later_trip) == ["1240.00"]
