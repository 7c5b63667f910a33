from datetime import date, timedelta

import pytest
from django.utils import timezone

from curlew.offers.summaries import rebuild_summaries
from curlew.offers.tests.csv_files import build_csv
from curlew.offers.tests.helpers import create_offer, list_offers


def get_counts(api):
    return api.get("/api/v1/offers/counts").json()


def list_city_names(api, **query):
    return [city["name"] for city in api.get("/api/v1/offers/cities", query).json()]


@pytest.fixture
def catalogue(db):
    for audience in ("all", "student", "student", "youth", "youth", "youth"):
        create_offer(audience=audience)
    create_offer(expires_at=date(2020, 1, 1))
    rebuild_summaries()


@pytest.fixture
def cities(db):
    for city in ("Kyoto", "Tokyo", "Tokyo", "Tokyo", "TOKYO", "Zürich", "Zürich"):
        create_offer(city=city)
    create_offer(city="Rome", expires_at=date(2020, 1, 1))
    rebuild_summaries()


def test_count_is_the_length_of_the_list(student_api, catalogue):
    assert get_counts(student_api)["studentCount"] == len(list_offers(student_api)) == 3


def test_student_count_of_a_young_user_includes_youth_offers(youth_api, catalogue):
    assert get_counts(youth_api) == {"studentCount": 6, "youthCount": 4}


def test_count_falls_at_expiry_without_an_import(api, clock):
    create_offer(expires_at=timezone.localdate())
    create_offer()
    rebuild_summaries()

    clock.shift(timedelta(days=1))

    assert get_counts(api)["studentCount"] == 1


def test_count_follows_an_import_and_a_withdrawal(student_api, import_csv):
    counts = []

    for last_day in ("2099-01-01", "2020-01-01"):
        import_csv(build_csv({"expires_at": last_day}))
        counts.append(get_counts(student_api)["studentCount"])

    assert counts == [1, 0]


def test_cities_with_the_most_offers_are_first(student_api, cities):
    assert list_city_names(student_api) == ["Tokyo", "Zürich", "Kyoto"]


@pytest.mark.parametrize(("search", "expected"), [("zur", ["Zürich"]), ("jap", ["Tokyo", "Kyoto"])])
def test_city_is_found_by_its_name_or_country(student_api, cities, search, expected):
    assert list_city_names(student_api, search=search) == expected
