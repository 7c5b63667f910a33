import pytest

from curlew.trips.tests.helpers import (
    assign_trip,
    create_trip,
    get_trip,
    settle_tokyo_purchase,
    start_tokyo_purchase,
)
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PARIS_RESTAURANT, create_card


def get_membership(api, transaction_id):
    return api.get(f"/api/v1/transactions/{transaction_id}/trip").json()


def get_trip_name(api, purchase):
    trip = get_membership(api, purchase.get_record().transaction_id)["trip"]
    return trip["name"] if trip else None


@pytest.mark.parametrize(
    ("timestamp", "expected_name", "expected_total"),
    [
        ("2027-01-01T23:59+09:00", None, "0.00"),
        ("2027-01-02T00:00+09:00", "Japan", "10.00"),
        ("2027-01-15T23:59+09:00", "Japan", "10.00"),
        ("2027-01-16T00:00+09:00", None, "0.00"),
    ],
)
def test_purchase_joins_by_its_local_date(
    api, card, clock, trip, timestamp, expected_name, expected_total
):
    clock.move_to(timestamp)

    purchase = settle_tokyo_purchase(card, "1000")

    assert get_trip_name(api, purchase) == expected_name
    assert get_trip(api, trip)["spentAUD"] == expected_total


def test_purchase_in_another_country_does_not_join(api, card, trip):
    purchase = settle_tokyo_purchase(card, "1000", merchant=PARIS_RESTAURANT)

    assert (get_trip_name(api, purchase), get_trip(api, trip)["spentAUD"]) == (None, "0.00")


def test_purchase_of_another_user_does_not_join(api, other_user, trip):
    fund_wallet(other_user, "100")

    settle_tokyo_purchase(create_card(other_user), "1000")

    assert get_trip(api, trip)["spentAUD"] == "0.00"


def test_new_trip_includes_earlier_purchases(api, card):
    settle_tokyo_purchase(card, "1000")

    assert create_trip(api)["spentAUD"] == "10.00"


def test_purchase_can_be_moved_out(api, card, trip):
    purchase = settle_tokyo_purchase(card, "1000")

    assign_trip(api, purchase, None)

    assert (get_trip_name(api, purchase), get_trip(api, trip)["spentAUD"]) == (None, "0.00")


def test_purchase_moved_out_and_in_again_counts_once(api, card, trip):
    purchase = settle_tokyo_purchase(card, "1000")

    assign_trip(api, purchase, None)
    assign_trip(api, purchase, trip)

    assert get_trip(api, trip)["spentAUD"] == "10.00"


def test_prepaid_booking_can_be_moved_in(api, card, clock, trip):
    clock.move_to("2026-11-20T12:00+11:00")

    assign_trip(api, settle_tokyo_purchase(card, "50000"), trip)

    detail = get_trip(api, trip)
    assert (detail["spentAUD"], detail["spentOutsideDatesAUD"]) == ("500.00", "500.00")


def test_purchase_moved_to_another_trip_leaves_the_first(api, card, trip):
    korea_trip = create_trip(api, countries=["KR"])

    assign_trip(api, settle_tokyo_purchase(card, "1000"), korea_trip)

    assert get_trip(api, trip)["spentAUD"] == "0.00"
    assert get_trip(api, korea_trip)["spentAUD"] == "10.00"


def test_deleting_a_trip_returns_its_purchases_to_their_matching_trip(api, card, trip):
    korea_trip = create_trip(api, countries=["KR"])
    purchase = settle_tokyo_purchase(card, "1000")
    assign_trip(api, purchase, korea_trip)

    api.delete(f"/api/v1/trips/{korea_trip['id']}")

    assert get_trip_name(api, purchase) == "Japan"


def test_refund_is_in_the_trip_of_its_purchase(api, user, card, trip):
    settle_tokyo_purchase(card, "1000").send_event("refund", "500")

    refund = user.transactions.get(kind="refund")

    assert get_membership(api, refund.id)["trip"]["id"] == trip["id"]


def test_declined_purchase_is_in_no_trip(api, user, card, trip):
    start_tokyo_purchase(card).send_event("authorization", "9000000")

    decline = user.transactions.get(state="declined")

    assert get_membership(api, decline.id) == {"trip": None, "isAssignable": False}


def test_load_cannot_be_moved_into_a_trip(api, user, card, trip):
    load = user.transactions.get(kind="load")

    response = api.put(f"/api/v1/transactions/{load.id}/trip", {"tripId": trip["id"]})

    assert response.json()["code"] == "not_a_purchase"
