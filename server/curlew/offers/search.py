"""Word-prefix search of offers."""

import re

from django.contrib.postgres.search import SearchQuery
from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Coalesce

from curlew.core.search import normalize_search_text
from curlew.offers.models import SEARCH_VECTOR, Offer

WORD_PATTERN = re.compile(r"[^\W_]+")

# Near this fraction of matches, both strategies read as many rows in a catalogue of 150,000.
SAMPLE_SIZE = 1000
MIN_COMMON_MATCH_COUNT = 8


def _split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(normalize_search_text(text).replace("'", ""))


def build_search_text(text: str) -> str:
    """Convert "L'Été Café" to " lete cafe l ete": distinct words, each after a space."""
    words = [*_split_words(text), *WORD_PATTERN.findall(normalize_search_text(text))]
    return "".join(f" {word}" for word in dict.fromkeys(words))


def build_search_condition(search: str) -> Q:
    """Match, with no index, offers in which each word of `search` starts a word."""
    prefixes = _split_words(search)
    if not prefixes:
        return Q(id__in=[])
    return Q(*(Q(search_text__contains=f" {prefix}") for prefix in prefixes))


def filter_by_search(offers: QuerySet[Offer], search: str) -> QuerySet[Offer]:
    """Scan in id order if `search` is common in a sample, and otherwise use the GIN index.

    Neither strategy scales alone: the index sorts every match, and the scan reads every row if
    nothing matches. PostgreSQL cannot choose, because it assumes that two common words co-occur.
    """
    prefixes = _split_words(search)
    condition = build_search_condition(search)
    # Ids are hashes, so the first rows by id are a random sample.
    sample = offers.order_by("id")[:SAMPLE_SIZE].aggregate(count=Count("id", filter=condition))
    if not prefixes or sample["count"] >= MIN_COMMON_MATCH_COUNT:
        return offers.filter(condition)

    tsquery = " & ".join(f"{prefix}:*" for prefix in prefixes)
    matches = offers.alias(search_vector=SEARCH_VECTOR).filter(
        search_vector=SearchQuery(tsquery, config="simple", search_type="raw")
    )
    # COALESCE keeps the id order, but stops the planner from scanning the primary key for it.
    return matches.annotate(sort_key=Coalesce("id", "id"))
