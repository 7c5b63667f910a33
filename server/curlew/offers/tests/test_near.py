import pytest

from curlew.offers.tests.helpers import (
    create_offer,
    list_ids_of_all_pages,
    list_offers,
    list_titles,
)

SYDNEY = "-33.87,151.21"
BONDI = {"latitude": -33.89, "longitude": 151.27}
PARRAMATTA = {"latitude": -33.815, "longitude": 151.0}


def test_nearest_offer_is_first(student_api):
    create_offer(title="Parramatta", **PARRAMATTA)
    create_offer(title="Bondi", **BONDI)

    assert list_titles(student_api, near=SYDNEY) == ["Bondi", "Parramatta"]


def test_offer_carries_its_distance(student_api):
    create_offer(**BONDI)

    (offer,) = list_offers(student_api, near=SYDNEY)

    assert offer["distanceMetres"] == pytest.approx(5970, abs=10)


def test_distance_is_null_without_a_location(student_api):
    create_offer(**BONDI)

    assert list_offers(student_api)[0]["distanceMetres"] is None


def test_distant_and_online_offers_are_excluded(student_api):
    create_offer(title="Gosford", latitude=-33.42, longitude=151.34)
    create_offer(title="Online")

    assert list_titles(student_api, near=SYDNEY) == []


def test_offer_across_the_180th_meridian_is_near(student_api):
    create_offer(title="Taveuni", latitude=-16.8, longitude=-179.95)

    assert list_titles(student_api, near="-16.8,179.95") == ["Taveuni"]


def test_pages_contain_each_offer_of_one_venue_once(student_api):
    offer_ids = [create_offer(**BONDI).id for _ in range(9)]

    assert sorted(list_ids_of_all_pages(student_api, near=SYDNEY)) == sorted(offer_ids)


def test_search_filters_nearby_offers(student_api):
    create_offer(title="Surf lesson", **BONDI)
    create_offer(title="Gelato", **BONDI)

    assert list_titles(student_api, near=SYDNEY, search="surf") == ["Surf lesson"]


@pytest.mark.parametrize("near", ["Sydney", "-33.87", "91,0", "0,181", "nan,0", "1,2,3"])
def test_invalid_location_is_rejected(student_api, near):
    response = student_api.get("/api/v1/offers", {"near": near})

    assert list(response.json()["fieldErrors"]) == ["near"]


def test_response_to_a_location_is_not_cacheable(student_api):
    assert student_api.get("/api/v1/offers", {"near": SYDNEY})["Cache-Control"] == "no-store"
