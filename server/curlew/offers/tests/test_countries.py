import pytest

from curlew.offers.countries import find_country
from curlew.offers.tests.helpers import create_offer, list_titles

TOKYO = {"city": "Tokyo", "latitude": 35.68, "longitude": 139.77}


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        ({"latitude": 36.7, "longitude": 137.86}, "JP"),
        ({"latitude": 46.02, "longitude": 7.75}, "CH"),
        ({"latitude": 45.93, "longitude": 7.63}, "IT"),
        ({"latitude": -16.8, "longitude": -179.95}, "FJ"),
        ({"city": "Perth", "latitude": 56.4, "longitude": -3.43}, "GB"),
        ({"city": "Hà Nội"}, "VN"),
        ({"city": "Valencia"}, ""),
        ({"latitude": 0, "longitude": 0}, ""),
    ],
)
def test_country_is_inferred_from_the_position_or_city(db, location, expected):
    assert create_offer(**location).inferred_country == expected


def test_given_country_overrides_the_inferred_one(student_api):
    create_offer(city="London", country="CA")

    assert list_titles(student_api, search="uk") == []


@pytest.mark.parametrize(
    ("text", "expected"), [("jp", "JP"), ("New Zealand", "NZ"), ("UK", "GB"), ("Zealand", None)]
)
def test_country_cell_takes_a_code_or_a_whole_name(text, expected):
    assert find_country(text) == expected
