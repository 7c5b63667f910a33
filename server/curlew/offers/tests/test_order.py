import pytest

from curlew.offers.listing import MIN_COMMON_MATCH_COUNT
from curlew.offers.tests.helpers import create_offer, list_ids_of_all_pages, list_titles

STUDENT_FARE = {"category": "flights", "is_flight": True, "audience": "student", "discount_pct": 15}


@pytest.mark.parametrize(
    "query",
    [
        {},
        {"countries": "JP"},
        {"category": "flights"},
        {"search": "flights"},
        {"category": "flights", "countries": "JP"},
    ],
)
def test_student_fare_leads_featured_offers_and_then_the_rest(student_api, query):
    for _ in range(10):
        create_offer(title="Bag", category="flights", discount_pct=50, country="JP")
    create_offer(title="Lounge", category="flights", is_featured=True)
    create_offer(title="Fare", **STUDENT_FARE)

    assert list_titles(student_api, **query)[:3] == ["Fare", "Lounge", "Bag"]


@pytest.mark.parametrize("query", [{}, {"countries": "JP"}, {"countries": "JP", "city": "Tokyo"}])
def test_flights_start_with_the_airfare_of_a_youth_card(youth_api, query):
    bag_ids = [create_offer(category="flights", city="Tokyo").id for _ in range(10)]
    fare = create_offer(category="flights", is_flight=True, audience="youth", discount_pct=8)

    offer_ids = list_ids_of_all_pages(youth_api, category="flights", **query)

    assert offer_ids == [fare.id, *sorted(bag_ids)]


@pytest.mark.parametrize("offer_count", [1, 2, 3, MIN_COMMON_MATCH_COUNT])
def test_pages_list_the_destination_then_online_offers_then_the_rest(student_api, offer_count):
    expected_ids = []
    for country in ("JP", "", "FR"):
        expected_ids += sorted(create_offer(country=country).id for _ in range(offer_count))

    assert list_ids_of_all_pages(student_api, countries="KR,JP") == expected_ids


def test_chosen_city_precedes_its_namesake_and_the_rest_of_its_country(student_api):
    create_offer(title="Scotland", city="Perth", country="GB")
    create_offer(title="Sydney", city="Sydney", country="AU")
    create_offer(title="Online")
    create_offer(title="Local", city="PERTH", country="AU")

    assert list_titles(student_api, city="Perth", countries="AU")[:2] == ["Local", "Online"]


def test_destination_orders_equally_good_matches(student_api):
    create_offer(title="Dorm in Japan", country="JP")
    create_offer(title="Hotel in France", country="FR")
    create_offer(title="Hotel in Japan", country="JP")

    titles = list_titles(student_api, search="hotel", countries="JP")

    assert titles == ["Hotel in Japan", "Hotel in France", "Dorm in Japan"]


@pytest.mark.parametrize(
    "query", [{"cursor": "cD0x"}, {"cursor": "0."}, {"countries": "Japan"}, {"countries": "JP,"}]
)
def test_invalid_parameter_is_rejected(student_api, query):
    response = student_api.get("/api/v1/offers", query)

    assert list(response.json()["fieldErrors"]) == list(query)
