"""Converts a search to tsquery expressions over `Offer.search_vector`."""

from collections.abc import Iterable, Mapping
from typing import NamedTuple

from django.db import connection
from django.db.models import BooleanField, F, Func, Q, Value

from curlew.offers.countries import get_countries_by_word
from curlew.offers.geocoding import get_countries_by_city_key
from curlew.offers.models import Audience, OfferCategory
from curlew.offers.regions import CITIES_BY_REGION, list_region_city_keys
from curlew.offers.words import split_words

# A shorter word would be the start of too many keywords.
MIN_KEYWORD_PREFIX_LENGTH = 3
# These describe every offer, so they are ignored like PostgreSQL's English stop words.
STOP_STEMS = {
    "best",
    "card",
    "cheap",
    "cheapest",
    "code",
    "coupon",
    "deal",
    "discount",
    "good",
    "near",
    "nearbi",
    "offer",
    "place",
    "promo",
    "voucher",
}

# An online offer in these categories, such as an airfare or an eSIM, suits any destination.
WORLDWIDE_CATEGORIES = [OfferCategory.FLIGHTS, OfferCategory.TECH]

KEYWORDS_BY_CATEGORY: dict[str, str] = {
    OfferCategory.STAYS: "accommodation hotel hostel motel lodging resort room",
    OfferCategory.FOOD: "restaurant cafe dining eat meal breakfast lunch dinner takeaway drink",
    OfferCategory.TOURS: "activity activities attraction excursion experience sightseeing things",
    OfferCategory.TRANSPORT: "transportation train rail bus buses ferry ferries taxi car rental",
    OfferCategory.FLIGHTS: "airfare airline airport fly flying plane",
    OfferCategory.ENTERTAINMENT: "cinema movie concert event museum nightlife show theatre",
    OfferCategory.SHOPPING: "store retail clothes clothing fashion",
    OfferCategory.TECH: "technology electronics gadget laptop phone sim software",
    OfferCategory.WELLBEING: "wellness health fitness gym spa massage",
}
KEYWORDS_BY_AUDIENCE: dict[str, str] = {
    Audience.STUDENT: "student uni university college",
    Audience.YOUTH: "youth young",
}


class Word(NamedTuple):
    text: str
    # None for one of PostgreSQL's stop words.
    stem: str | None


class SearchQueries(NamedTuple):
    # Each word is a whole word of the offer, in any form, or names its region or country.
    exact: str
    # A word can also start a word of the offer, or name its category or audience.
    broad: str


def quote_lexeme(lexeme: str) -> str:
    """`lexeme` has no quote or backslash: it is a choice, or comes from `split_words`."""
    return f"'{lexeme}'"


def build_tag(name: str, value: str) -> str:
    """No word starts with "#", so no prefix matches a tag."""
    return quote_lexeme(f"#{name}:{value}")


def join_all(tsqueries: Iterable[str]) -> str:
    return f"({' & '.join(tsqueries)})"


def join_any(tsqueries: Iterable[str]) -> str:
    return f"({' | '.join(tsqueries)})"


def _list_significant_words(search: str) -> list[Word]:
    """Omit stop words, unless `search` has no others: "the" can be the start of "theatre"."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT word, (ts_lexize('english_stem', word))[1] FROM unnest(%s::text[]) AS word",
            [list(dict.fromkeys(split_words(search)))],
        )
        words = [Word(*row) for row in cursor.fetchall()]
    return [word for word in words if word.stem and word.stem not in STOP_STEMS] or words


def _is_keyword_match(word: Word, keyword: str) -> bool:
    return keyword in (word.text, word.stem, word.text.removesuffix("s")) or (
        len(word.text) >= MIN_KEYWORD_PREFIX_LENGTH and keyword.startswith(word.text)
    )


def _list_keyword_tags(word: Word, name: str, keywords_by_value: Mapping[str, str]) -> list[str]:
    return [
        build_tag(name, value)
        for value, keywords in keywords_by_value.items()
        if any(_is_keyword_match(word, keyword) for keyword in keywords.split())
    ]


def _build_exact_query(word: Word) -> str:
    city_tags = [build_tag("city", key) for key in list_region_city_keys(word.text)]
    country_tags = [
        build_tag("country", code) for code in get_countries_by_word().get(word.text, ())
    ]
    # The rest of a region's country is only a broad match.
    return join_any([quote_lexeme(word.stem or word.text), *(city_tags or country_tags)])


def _is_location(word: Word) -> bool:
    return (
        word.text in get_countries_by_word()
        or word.text in get_countries_by_city_key()
        or word.text in CITIES_BY_REGION
    )


def _build_worldwide_query() -> str:
    categories = join_any(build_tag("category", category) for category in WORLDWIDE_CATEGORIES)
    return join_all([build_tag("is", "online"), categories])


def _build_broad_query(word: Word) -> str:
    category_tags = _list_keyword_tags(word, "category", KEYWORDS_BY_CATEGORY)
    country_tags = [
        build_tag("country", country)
        for keyword, countries in get_countries_by_word().items()
        if _is_keyword_match(word, keyword)
        for country in countries
    ]
    return join_any(
        [
            f"{quote_lexeme(word.text)}:*",
            _build_exact_query(word),
            # "spa" names a category, and not the start of "Spain".
            *(category_tags or country_tags),
            *_list_keyword_tags(word, "audience", KEYWORDS_BY_AUDIENCE),
        ]
    )


def parse_search(search: str) -> SearchQueries | None:
    """Return None if `search` has no word, and so matches nothing."""
    words = _list_significant_words(search)
    if not words:
        return None
    broad = join_all(map(_build_broad_query, words))
    subject_words = [word for word in words if not _is_location(word)]
    if 0 < len(subject_words) < len(words):
        worldwide = join_all([_build_worldwide_query(), *map(_build_broad_query, subject_words)])
        broad = join_any([broad, worldwide])
    return SearchQueries(exact=join_all(map(_build_exact_query, words)), broad=broad)


def build_row_condition(tsquery: str) -> Q:
    """Test each row for `tsquery`. Unlike the operator `@@`, its function uses no index."""
    query = Func(Value(tsquery), template="%(expressions)s::tsquery")
    return Q(Func(F("search_vector"), query, function="ts_match_vq", output_field=BooleanField()))


def build_index_condition(tsquery: str) -> Q:
    """Look `tsquery` up in the GIN index. The planner takes any subquery's matches to be few."""
    query = Func(Value(tsquery), template="(SELECT %(expressions)s::tsquery)")
    return Q(
        Func(F("search_vector"), query, function="", arg_joiner=" @@ ", output_field=BooleanField())
    )


def build_search_condition(search: str) -> Q:
    """Match the offers that `search` finds, with no index and no ranking."""
    queries = parse_search(search)
    return build_row_condition(queries.broad) if queries else Q(id__in=[])
