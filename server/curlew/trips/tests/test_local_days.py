import pytest

from curlew.trips.tests.helpers import (
    create_trip,
    get_nonzero_days,
    get_trip,
    report_time_zone,
)
from dev.testing.purchases import PurchaseSimulator

LAST_EVENINGS = [
    (["CA"], "Whistler", "2027-01-15T20:45-08:00"),
    (["US"], "Honolulu", "2027-01-15T20:45-10:00"),
    (["US"], "Lahaina", "2027-01-15T23:45-10:00"),
    (["ID"], "Ubud", "2027-01-15T20:45+08:00"),
    (["NZ", "TH"], "Bangkok", "2027-01-15T20:45+07:00"),
    (["NZ", "TH"], "Phuket", "2027-01-15T23:45+07:00"),
]


def settle_dinner(card, country, city, currency="AUD", **event_fields):
    merchant = {"name": "Dinner", "city": city, "country": country, "mcc": "5812"}
    PurchaseSimulator(card, currency, merchant=merchant, **event_fields).settle_amount("20")


@pytest.mark.parametrize(("countries", "city", "timestamp"), LAST_EVENINGS)
def test_purchase_on_the_last_evening_counts_on_that_day(
    api, card, clock, countries, city, timestamp
):
    trip = create_trip(api, countries=countries)
    clock.move_to(timestamp)

    settle_dinner(card, countries[-1], city)

    assert get_nonzero_days(api, trip) == {"2027-01-15": "20.00"}


@pytest.mark.parametrize(("countries", "city", "timestamp"), LAST_EVENINGS)
def test_trip_is_active_on_its_last_evening(api, clock, countries, city, timestamp):
    create_trip(api, countries=countries)
    clock.move_to(timestamp)

    trip = api.get("/api/v1/home", {"sections": "currentTrip"}).json()["currentTrip"]["trip"]

    assert (trip["state"], trip["dayNumber"]) == ("active", 14)


@pytest.mark.parametrize(
    ("country", "expected_time_zone"),
    [
        ("BR", "America/Sao_Paulo"),
        ("CA", "America/Vancouver"),
        ("ID", "Asia/Makassar"),
        ("RU", "Europe/Moscow"),
        ("US", "America/Los_Angeles"),
        ("XK", "Europe/Belgrade"),
    ],
)
def test_default_time_zone_is_the_most_visited_one(api, country, expected_time_zone):
    assert create_trip(api, countries=[country])["timeZone"] == expected_time_zone


def test_each_country_has_its_own_midnight(api, card, clock):
    trip = create_trip(api, countries=["NZ", "TH"])
    clock.move_to("2027-01-05T00:30+13:00")
    settle_dinner(card, "NZ", "Queenstown")
    clock.move_to("2027-01-10T23:30+07:00")
    settle_dinner(card, "TH", "Phuket")

    assert get_nonzero_days(api, trip) == {"2027-01-05": "20.00", "2027-01-10": "20.00"}


def test_online_purchase_follows_the_country_of_its_currency(api, card, clock):
    trip = create_trip(api, countries=["NZ", "TH"])
    clock.move_to("2027-01-10T23:30+07:00")

    settle_dinner(card, "SG", "Singapore", "THB", payment_channel="online")

    assert get_nonzero_days(api, trip) == {"2027-01-10": "20.00"}


def test_purchase_follows_the_zone_that_the_phone_was_in(api, card, clock):
    trip = create_trip(api, countries=["US"])
    report_time_zone(api, trip, "America/New_York")
    clock.move_to("2027-01-10T00:30-05:00")
    settle_dinner(card, "US", "Brooklyn")
    clock.move_to("2027-01-12T23:30-10:00")
    report_time_zone(api, trip, "Pacific/Honolulu")
    settle_dinner(card, "US", "Lahaina")

    assert get_nonzero_days(api, trip) == {"2027-01-10": "20.00", "2027-01-12": "20.00"}


def test_today_follows_the_phone(api, clock):
    trip = create_trip(api, countries=["NZ", "TH"])
    clock.move_to("2027-01-10T23:30+07:00")

    report_time_zone(api, trip, "Asia/Bangkok")

    assert get_trip(api, trip)["dayNumber"] == 9


@pytest.mark.parametrize(
    ("timestamp", "expected_hours"), [("2027-01-14T23:00+13:00", 1), ("2027-01-15T23:00+13:00", 7)]
)
def test_pace_lasts_until_the_local_day_ends(api, clock, timestamp, expected_hours):
    trip = create_trip(api, countries=["NZ", "TH"])
    clock.move_to(timestamp)

    seconds = get_trip(api, trip)["pace"]["secondsUntilDayEnds"]

    assert seconds == pytest.approx(expected_hours * 3600, abs=60)


def test_trip_ends_at_midnight_in_the_phone_zone(api, clock):
    trip = create_trip(api, countries=["US"])
    report_time_zone(api, trip, "America/New_York")

    clock.move_to("2027-01-16T00:00-05:00")

    assert get_trip(api, trip)["state"] == "ended"


def test_report_from_an_earlier_country_does_not_end_the_trip(api, clock):
    trip = create_trip(api, countries=["NZ", "TH"])
    report_time_zone(api, trip, "Pacific/Auckland")

    clock.move_to("2027-01-15T20:45+07:00")

    assert get_trip(api, trip)["state"] == "active"


@pytest.mark.parametrize("time_zone", ["Australia/Sydney", "Mars/Olympus"])
def test_zone_outside_the_destinations_has_no_effect(api, trip, time_zone):
    assert report_time_zone(api, trip, time_zone).status_code == 204
    assert get_trip(api, trip)["phoneTimeZone"] is None
