import pytest

from curlew.trips.tests.helpers import create_trip, get_total
from dev.testing.purchases import PurchaseSimulator

UBER = {"name": "UBER *TRIP", "city": "Amsterdam", "country": "NL", "mcc": "4121"}


def settle_purchase(card, currency, payment_channel="online", **merchant):
    """Pay AUD 20, by default for a ride that is billed from the Netherlands."""
    purchase = PurchaseSimulator(
        card, currency, payment_channel=payment_channel, merchant=UBER | merchant
    )
    purchase.settle_amount("20")


@pytest.fixture
def france_trip(api):
    return create_trip(api, countries=["FR"])


def test_online_purchase_in_the_trip_currency_counts(api, card, france_trip):
    settle_purchase(card, "EUR")

    assert get_total(api, france_trip) == "20.00"


def test_online_purchase_in_another_currency_does_not_count(api, card, france_trip):
    settle_purchase(card, "AUD")

    assert get_total(api, france_trip) == "0.00"


def test_online_purchase_after_the_trip_does_not_count(api, card, clock, france_trip):
    clock.move_to("2027-01-16T00:30+01:00")

    settle_purchase(card, "EUR")

    assert get_total(api, france_trip) == "0.00"


def test_in_person_purchase_in_another_country_does_not_count(api, card, france_trip):
    settle_purchase(card, "EUR", "in_store")

    assert get_total(api, france_trip) == "0.00"


@pytest.mark.parametrize("country", ["FR", "NL"])
def test_subscription_in_the_trip_currency_does_not_count(api, card, france_trip, country):
    settle_purchase(card, "EUR", name="NETFLIX.COM", country=country, mcc="4899")

    assert get_total(api, france_trip) == "0.00"


@pytest.mark.parametrize(
    ("payment_channel", "country", "mcc", "expected_total"),
    [
        ("online", "NL", "4121", "20.00"),
        ("online", "AU", "4900", "0.00"),
        ("online", "US", "5942", "0.00"),
        ("in_store", "AU", "5942", "20.00"),
    ],
)
def test_domestic_trip_counts_only_travel_among_online_purchases(
    api, card, payment_channel, country, mcc, expected_total
):
    trip = create_trip(api, countries=["AU"])

    settle_purchase(card, "AUD", payment_channel, country=country, mcc=mcc)

    assert get_total(api, trip) == expected_total


def test_purchase_joins_the_later_of_two_trips_with_its_currency(api, card, france_trip):
    italy_trip = create_trip(api, countries=["IT"], startDate="2027-01-07")

    settle_purchase(card, "EUR")

    assert (get_total(api, france_trip), get_total(api, italy_trip)) == ("0.00", "20.00")


def test_country_outranks_currency(api, card, france_trip):
    italy_trip = create_trip(api, countries=["IT"], startDate="2027-01-07")

    settle_purchase(card, "EUR", country="FR")

    assert (get_total(api, france_trip), get_total(api, italy_trip)) == ("20.00", "0.00")
