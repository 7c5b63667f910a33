from curlew.splits.tests.helpers import create_equal_split, split_purchase
from curlew.trips.tests.helpers import (
    TOKYO_HOTEL,
    TOKYO_RESTAURANT,
    assign_cost,
    create_trip,
    settle_tokyo_purchase,
    start_tokyo_purchase,
)
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, create_card, start_paris_purchase


def get_wrap_up(api, trip):
    return api.get(f"/api/v1/trips/{trip['id']}/wrap-up").json()


def split_dinner(api, participant, **overrides):
    """Split JPY 9,000 equally between the signed-in user and `participant`."""
    return create_equal_split(api, "9000", [participant.mobile], currency="JPY", **overrides).json()


def test_settled_trip_has_nothing_to_wrap_up(api, card, trip):
    settle_tokyo_purchase(card, "1000")

    assert get_wrap_up(api, trip) == {
        "openHolds": [],
        "splitsToCollect": [],
        "splitsToPay": [],
        "groupBalances": [],
        "leftoverWallets": [],
        "leftoverAUD": "0.00",
    }


def test_only_holds_of_the_trip_are_listed(api, card, trip):
    start_tokyo_purchase(card, merchant=TOKYO_HOTEL).send_event("authorization", "20000")
    start_paris_purchase(card).send_event("authorization", "40")

    [hold] = get_wrap_up(api, trip)["openHolds"]

    assert (hold["merchantName"], hold["amount"]) == ("Hotel Niwa", "200.00")


def test_own_split_is_listed_with_its_amount_and_debtors(api, other_user, trip):
    split = split_dinner(api, other_user)

    assert get_wrap_up(api, trip)["splitsToCollect"] == [
        {
            "splitId": split["id"],
            "title": "Dinner",
            "currency": "JPY",
            "amount": "4500",
            "names": ["Jack O."],
        }
    ]


def test_requested_share_is_listed_to_pay(api, user, other_api, trip):
    split = split_dinner(other_api, user)

    assert get_wrap_up(api, trip)["splitsToPay"] == [
        {
            "splitId": split["id"],
            "title": "Dinner",
            "currency": "JPY",
            "amount": "4500",
            "names": ["Jack O."],
        }
    ]


def test_bill_from_home_during_the_trip_is_omitted(api, user, other_api, trip):
    create_equal_split(other_api, "300", [user.mobile], title="Electricity")

    assert get_wrap_up(api, trip)["splitsToPay"] == []


def test_bill_in_aud_is_listed_once_the_user_moves_it_to_the_trip(api, other_user, trip):
    split = create_equal_split(api, "300", [other_user.mobile], title="Rail pass").json()

    assign_cost(api, split["id"], trip)

    assert [row["title"] for row in get_wrap_up(api, trip)["splitsToCollect"]] == ["Rail pass"]


def test_share_of_a_purchase_in_another_country_is_omitted(api, user, other_api, other_user, trip):
    fund_wallet(other_user, "100")
    purchase = start_paris_purchase(create_card(other_user))
    purchase.settle_amount("40")
    response = split_purchase(other_api, purchase, "40", [user.mobile], currency="EUR")

    assert response.status_code == 201
    assert get_wrap_up(api, trip)["splitsToPay"] == []


def test_split_in_the_local_currency_just_after_the_trip_is_listed(api, other_user, clock, trip):
    clock.move_to("2027-01-17T12:00+11:00")
    split_dinner(api, other_user)

    assert len(get_wrap_up(api, trip)["splitsToCollect"]) == 1


def test_split_of_the_next_trip_is_omitted(api, other_user, clock, trip):
    create_trip(api, startDate="2027-01-16", endDate="2027-01-20")
    clock.move_to("2027-01-17T12:00+11:00")
    split_dinner(api, other_user)

    assert get_wrap_up(api, trip)["splitsToCollect"] == []


def test_cancelled_split_is_omitted(api, other_user, trip):
    api.post(f"/api/v1/splits/{split_dinner(api, other_user)['id']}/cancel")

    assert get_wrap_up(api, trip)["splitsToCollect"] == []


def test_much_later_split_counts_only_if_it_is_for_a_trip_purchase(
    api, other_user, card, clock, trip
):
    transaction_id = settle_tokyo_purchase(card, "9000").get_record().transaction_id
    clock.move_to("2027-02-10T12:00+11:00")
    split_dinner(api, other_user, title="Ramen", sourceTransactionId=str(transaction_id))
    split_dinner(api, other_user, title="Rent")

    assert [split["title"] for split in get_wrap_up(api, trip)["splitsToCollect"]] == ["Ramen"]


def test_leftover_is_the_destination_wallet_and_not_an_unrelated_one(api, user, trip):
    fund_wallet(user, "8640", "JPY")
    fund_wallet(user, "100", "EUR")

    wrap_up = get_wrap_up(api, trip)

    assert [wallet["currency"] for wallet in wrap_up["leftoverWallets"]] == ["JPY"]
    assert wrap_up["leftoverAUD"] == "86.40"


def test_leftover_includes_a_wallet_that_paid_for_a_trip_purchase(api, user, card, trip):
    fund_wallet(user, "100", "USD")

    PurchaseSimulator(card, "USD", "1.5", merchant=TOKYO_RESTAURANT).settle_amount("30")

    [wallet] = get_wrap_up(api, trip)["leftoverWallets"]
    assert (wallet["currency"], wallet["balance"]) == ("USD", "70.00")


def test_wrap_up_runs_a_fixed_number_of_queries(
    api, user, other_api, other_user, card, trip, django_assert_num_queries
):
    for _ in range(3):
        start_tokyo_purchase(card).send_event("authorization", "1000")
        split_dinner(api, other_user)
        split_dinner(other_api, user)

    with django_assert_num_queries(24):
        get_wrap_up(api, trip)
