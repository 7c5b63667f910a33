import pytest

from curlew.offers.listing import MIN_COMMON_MATCH_COUNT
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


@pytest.mark.parametrize(("match_count", "read_count"), [(3, 1), (MIN_COMMON_MATCH_COUNT, 2)])
def test_search_runs_a_fixed_number_of_queries(
    student_api, django_assert_num_queries, match_count, read_count
):
    """Three queries authenticate, stem and sample. Rare tiers then share one read."""
    for _ in range(match_count):
        create_offer(**CAFE_OFFER)

    with django_assert_num_queries(3 + read_count):
        list_titles(student_api, search="cafe")


@pytest.mark.parametrize(
    ("title", "search"),
    [
        ("Boutique hotel", "hotels"),
        ("Reef diving", "dives"),
        ("Two cities pass", "city"),
        ("Running shoes", "runni"),
        ("Theatre seats", "the"),
        ("Ramen bowl", "a discount on the ramen"),
        ("Ramen bowl", "best ramen places nearby"),
    ],
)
def test_search_matches_other_forms_and_skips_stop_words(student_api, title, search):
    create_offer(title=title, category="tech")
    create_offer(title="Other", partner="Other", category="tech")

    assert list_titles(student_api, search=search) == [title]


@pytest.mark.parametrize(
    ("search", "category"),
    [("hotels", "stays"), ("restaurant", "food"), ("restau", "food"), ("trains", "transport")],
)
def test_synonym_finds_its_category(student_api, search, category):
    for value in ("stays", "food", "transport"):
        create_offer(title=value, partner="Kumo", category=value)

    assert list_titles(student_api, search=search) == [category]


@pytest.mark.parametrize(
    ("search", "country"),
    [("japan", "JP"), ("jap", "JP"), ("Bali", "ID"), ("the UK", "GB"), ("new zealand", "NZ")],
)
def test_country_name_finds_its_offers(student_api, search, country):
    for code in ("JP", "ID", "GB", "NZ", "NC"):
        create_offer(title=f"x{code}", country=code)

    assert list_titles(student_api, search=search) == [f"x{country}"]


def test_region_ranks_above_the_rest_of_its_country(student_api):
    create_offer(title="Hostel", city="Jakarta", is_featured=True)
    create_offer(title="Villa", city="Nusa Dua", country="ID")

    assert list_titles(student_api, search="bali") == ["Villa", "Hostel"]


def test_region_finds_its_cities(student_api):
    create_offer(title="Campsite", city="Hobart")
    create_offer(title="Hostel", city="Sydney")

    assert list_titles(student_api, search="tasmania") == ["Campsite"]


@pytest.mark.parametrize(
    ("search", "expected"),
    [("flights to tokyo", ["Fare"]), ("japan sim card", ["Data"]), ("japan", [])],
)
def test_online_airfares_and_tech_suit_any_destination(student_api, search, expected):
    create_offer(title="Fare", category="flights")
    create_offer(title="Data", category="tech")

    assert list_titles(student_api, search=search) == expected


def test_category_word_is_not_the_start_of_a_country(student_api):
    create_offer(title="Sauna", category="wellbeing")
    create_offer(title="Tapas", category="food", country="ES")

    assert list_titles(student_api, search="spa") == ["Sauna"]


def test_student_finds_the_offers_for_students(student_api):
    create_offer(title="Capsule", audience="student")
    create_offer(title="Dorm", audience="all")

    assert list_titles(student_api, search="student") == ["Capsule"]


def test_word_and_city_must_both_match(student_api):
    create_offer(title="Ramen bowl", city="Tokyo")
    create_offer(title="Ramen night", city="Sydney")
    create_offer(title="Sushi", city="Tokyo")

    assert list_titles(student_api, search="ramen in tokyo") == ["Ramen bowl"]


def test_city_is_found_without_its_space(student_api):
    create_offer(title="Pho", city="Hà Nội")

    assert list_titles(student_api, search="hanoi") == ["Pho"]


@pytest.mark.parametrize("search", ["category", "#category:stays", "audience", "is:online"])
def test_search_does_not_match_tags(student_api, search):
    create_offer()

    assert list_titles(student_api, search=search) == []


@pytest.mark.parametrize("match_count", [1, 2, 3, MIN_COMMON_MATCH_COUNT])
def test_pages_list_whole_word_matches_before_category_matches(student_api, match_count):
    word_match_ids = [create_offer(title="Hotel night").id for _ in range(match_count)]
    category_match_ids = [create_offer().id for _ in range(match_count)]

    offer_ids = list_ids_of_all_pages(student_api, search="hotels")

    assert offer_ids == sorted(word_match_ids) + sorted(category_match_ids)


def test_whole_word_ranks_above_a_prefix(student_api):
    create_offer(title="Tapas", city="Barcelona", is_featured=True)
    create_offer(title="Rooftop bar")

    assert list_titles(student_api, search="bar") == ["Rooftop bar", "Tapas"]


@pytest.mark.parametrize(("is_exclusive", "expected"), [("true", "Lounge"), ("false", "Dorm")])
def test_search_keeps_the_exclusive_filter(student_api, is_exclusive, expected):
    create_offer(title="Dorm")
    create_offer(title="Lounge", is_exclusive=True)

    assert list_titles(student_api, search="harbour", isExclusive=is_exclusive) == [expected]
