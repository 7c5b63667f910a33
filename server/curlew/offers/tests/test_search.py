import pytest

from curlew.offers.search import MIN_COMMON_MATCH_COUNT
from curlew.offers.tests.helpers import create_offer, list_ids_of_all_pages, list_titles

CAFE_OFFER = {
    "partner": "Café L'Été",
    "title": "2-for-1 smørrebrød, 20% off phở",
    "category": "food",
    "city": "Đà Nẵng 岘港",
}


@pytest.fixture(params=[3, MIN_COMMON_MATCH_COUNT], ids=["rare", "common"])
def cafe_offer_ids(request, db):
    """Enough matching offers for each search strategy, beside one that does not match."""
    create_offer()
    return sorted(create_offer(**CAFE_OFFER).id for _ in range(request.param))


@pytest.mark.parametrize("search", ["cafe", "CAFÉ", "smorrebrod", "pho", "da nang", "岘港"])
def test_search_ignores_case_and_accents(student_api, cafe_offer_ids, search):
    assert list_ids_of_all_pages(student_api, search=search) == cafe_offer_ids


@pytest.mark.parametrize("search", ["c", "caf", "smor caf", "foo"])
def test_search_matches_prefixes_in_any_order(student_api, cafe_offer_ids, search):
    assert list_ids_of_all_pages(student_api, search=search) == cafe_offer_ids


@pytest.mark.parametrize("search", ["l’ete", "lete", "ete", "2-for-1", "cafe & (20%):*!\\"])
def test_search_ignores_punctuation(student_api, cafe_offer_ids, search):
    assert list_ids_of_all_pages(student_api, search=search) == cafe_offer_ids


@pytest.mark.parametrize("search", ["afe", "cafe dorm", "%"])
def test_every_word_must_start_a_word_of_the_offer(student_api, cafe_offer_ids, search):
    assert list_titles(student_api, search=search) == []


def test_search_keeps_the_category_filter(student_api, cafe_offer_ids):
    assert list_titles(student_api, search="cafe", category="stays") == []


def test_blank_search_lists_every_offer(student_api):
    create_offer(title="Dorm")

    assert list_titles(student_api, search=" ") == ["Dorm"]


def test_search_runs_two_queries_after_authentication(
    student_api, cafe_offer_ids, django_assert_num_queries
):
    with django_assert_num_queries(3):
        list_titles(student_api, search="cafe")
