from functools import partial

import pytest

from curlew.trips.tests.helpers import JAPAN_TRIP, create_trip, get_trip, settle_tokyo_purchase
from dev.testing.concurrency import run_concurrently
from dev.testing.purchases import start_paris_purchase


def list_trips(api):
    return api.get("/api/v1/trips").json()["results"]


def get_current_trip(api):
    return api.get("/api/v1/trips/current").json()["trip"]


@pytest.mark.parametrize(
    ("overrides", "expected_name"),
    [
        ({"countries": ["JP", "JP"]}, "Japan"),
        ({"countries": ["JP", "VN"]}, "Japan and Vietnam"),
        ({"countries": ["JP", "VN", "TH"]}, "Japan and 2 more"),
        ({"customName": "Ski week"}, "Ski week"),
    ],
)
def test_name_defaults_to_the_countries(api, overrides, expected_name):
    assert create_trip(api, **overrides)["name"] == expected_name


@pytest.mark.parametrize(
    ("overrides", "expected_time_zone"),
    [
        ({"countries": ["JP", "FR"]}, "Asia/Tokyo"),
        ({"countries": ["AU"]}, "Australia/Sydney"),
        ({"countries": ["US"], "timeZone": "Pacific/Honolulu"}, "Pacific/Honolulu"),
        ({"countries": ["VN"], "timeZone": "Asia/Saigon"}, "Asia/Saigon"),
    ],
)
def test_time_zone_defaults_to_that_of_the_first_country(api, overrides, expected_time_zone):
    assert create_trip(api, **overrides)["timeZone"] == expected_time_zone


@pytest.mark.parametrize(
    "overrides",
    [
        {"countries": []},
        {"countries": ["EU"]},
        {"startDate": "0001-01-01"},
        {"endDate": "2027-01-01"},
        {"endDate": "2028-01-03"},
        {"endDate": "9999-12-31"},
        {"budgetAUD": "0"},
        {"budgetAUD": "10.001"},
        {"timeZone": "Asia"},
        {"customName": "x" * 61},
    ],
)
def test_invalid_trip_names_its_field(api, overrides):
    assert create_trip(api, **overrides)["fieldErrors"].keys() == overrides.keys()


def test_trip_in_the_same_country_on_an_overlapping_day_is_rejected(api, trip):
    error = create_trip(api, countries=["KR", "JP"], startDate="2027-01-15", endDate="2027-01-20")

    assert error["code"] == "trip_overlap"


def test_trip_in_the_same_country_can_start_the_next_day(api, trip):
    assert "id" in create_trip(api, startDate="2027-01-16", endDate="2027-01-20")


def test_trip_that_starts_the_next_day_in_an_earlier_time_zone_is_accepted(api, trip):
    dates = {"startDate": "2027-01-16", "endDate": "2027-01-20"}

    assert "id" in create_trip(api, countries=["NZ", "JP"], **dates)


def test_trip_in_another_country_can_overlap(api, trip):
    assert "id" in create_trip(api, countries=["KR"])


@pytest.mark.django_db(transaction=True)
def test_concurrent_identical_requests_create_one_trip(api, user):
    run_concurrently([partial(create_trip, api)] * 4)

    assert user.trips.count() == 1


def test_update_can_remove_the_budget(api, trip):
    api.put(f"/api/v1/trips/{trip['id']}", JAPAN_TRIP | {"budgetAUD": None})

    assert get_trip(api, trip)["budgetAUD"] is None


def test_deleted_trip_is_not_listed(api, trip):
    api.delete(f"/api/v1/trips/{trip['id']}")

    assert list_trips(api) == []


def test_list_has_each_total_with_the_latest_trip_first(api, card, trip):
    create_trip(api, countries=["FR"], endDate="2027-01-20")
    create_trip(api, countries=["FJ"], endDate="2027-01-25")
    settle_tokyo_purchase(card, "1000")
    start_paris_purchase(card).settle_amount("40")

    totals = [(trip["name"], trip["spentAUD"]) for trip in list_trips(api)]

    assert totals == [("Fiji", "0.00"), ("France", "66.00"), ("Japan", "10.00")]


def test_list_runs_a_fixed_number_of_queries(api, django_assert_num_queries):
    for country in ["JP", "KR", "TH", "VN"]:
        create_trip(api, countries=[country])

    with django_assert_num_queries(10):
        list_trips(api)


@pytest.mark.parametrize(
    ("timestamp", "expected_state", "expected_day_number"),
    [
        ("2027-01-01T23:59+09:00", "upcoming", None),
        ("2027-01-02T00:00+09:00", "active", 1),
        ("2027-01-15T23:59+09:00", "active", 14),
        ("2027-01-16T00:00+09:00", "ended", None),
    ],
)
def test_days_follow_the_trip_time_zone(
    api, clock, trip, timestamp, expected_state, expected_day_number
):
    clock.move_to(timestamp)

    detail = get_trip(api, trip)

    assert (detail["state"], detail["dayNumber"]) == (expected_state, expected_day_number)


def test_current_trip_is_the_active_one_that_started_last(api, trip):
    create_trip(api, countries=["KR"], startDate="2027-01-05")
    create_trip(api, countries=["TW"], startDate="2027-01-06", endDate="2027-01-07")

    assert get_current_trip(api)["name"] == "South Korea"


def test_trip_stays_current_during_its_wrap_up_period(api, clock, trip):
    clock.move_to("2027-01-22T23:00+09:00")

    assert get_current_trip(api)["state"] == "ended"


@pytest.mark.parametrize("timestamp", ["2027-01-01T23:59+09:00", "2027-01-23T00:01+09:00"])
def test_upcoming_or_long_ended_trip_is_not_current(api, clock, trip, timestamp):
    clock.move_to(timestamp)

    assert get_current_trip(api) is None


def test_options_give_each_country_its_currency_and_time_zones(api):
    destinations = api.get("/api/v1/trips/options").json()["destinations"]

    assert {
        "country": "NZ",
        "name": "New Zealand",
        "currency": "NZD",
        "timeZones": ["Pacific/Auckland", "Pacific/Chatham"],
        "defaultTimeZone": "Pacific/Auckland",
    } in destinations


def test_destination_list_runs_a_fixed_number_of_queries(api, django_assert_num_queries):
    with django_assert_num_queries(1):
        api.get("/api/v1/trips/options")
