"""Orders and pages the catalogue.

A list is a sequence of tiers, each a tsquery, and a tier is in `sort_key` order. Unlike a score,
a tier can be paged without reading all of its matches.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import product
from typing import NamedTuple

from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Coalesce
from django.utils import timezone

from curlew.core.pagination import Page
from curlew.offers.models import Offer
from curlew.offers.search import (
    build_index_condition,
    build_row_condition,
    build_tag,
    join_all,
    join_any,
    parse_search,
)
from curlew.offers.words import build_city_key

# Near this fraction of matches, both strategies read as many rows in a catalogue of 150,000.
SAMPLE_SIZE = 1000
MIN_COMMON_MATCH_COUNT = 8


@dataclass(frozen=True)
class OfferFilters:
    search: str = ""
    category: str | None = None
    is_exclusive: bool | None = None


@dataclass(frozen=True)
class Destination:
    countries: list[str] = field(default_factory=list)
    city: str = ""


class Cursor(NamedTuple):
    """The last offer of the previous page."""

    tier_index: int = 0
    sort_key: str = ""

    def __str__(self) -> str:
        return f"{self.tier_index}.{self.sort_key}"


def _list_search_tiers(search: str) -> list[str]:
    queries = parse_search(search)
    return [queries.exact, f"{queries.broad} & !{queries.exact}"] if queries else []


def _list_destination_tiers(destination: Destination) -> list[str]:
    """Return the tiers of featured or local offers, offers without a location, and the rest."""
    conditions = [build_tag("city", build_city_key(destination.city))] if destination.city else []
    if destination.countries:
        conditions.append(join_any(build_tag("country", code) for code in destination.countries))
    first_tier = join_any([build_tag("is", "featured"), join_all(conditions)])
    is_online = build_tag("is", "online")
    return [first_tier, f"{is_online} & !{first_tier}", f"!{is_online} & !{first_tier}"]


def _build_filter_query(audiences: Sequence[str], filters: OfferFilters) -> str:
    """Repeat the column filters as tags, so that the GIN index returns no row that they reject."""
    conditions = [join_any(build_tag("audience", audience) for audience in audiences)]
    if filters.category is not None:
        conditions.append(build_tag("category", filters.category))
    if filters.is_exclusive is not None:
        conditions.append(("" if filters.is_exclusive else "!") + build_tag("is", "exclusive"))
    return join_all(conditions)


def _select_matches(offers: QuerySet[Offer], tsqueries: list[str]) -> list[QuerySet[Offer]]:
    """Scan in order for each tsquery that is common in a sample, and use the GIN index otherwise.

    Neither strategy scales alone: the index sorts every match, and the scan reads every row if
    nothing matches. PostgreSQL cannot choose, because it assumes that two common words co-occur.
    """
    conditions = [build_row_condition(tsquery) for tsquery in tsqueries]
    is_unexpired = Q(expires_at__gte=timezone.localdate())
    # Ids are hashes, so the first rows by id are a random sample.
    match_counts = Offer.objects.order_by("id")[:SAMPLE_SIZE].aggregate(
        **{
            f"count_{index}": Count("id", filter=is_unexpired & condition)
            for index, condition in enumerate(conditions)
        }
    )
    return [
        offers.filter(condition).order_by("sort_key")
        if match_count >= MIN_COMMON_MATCH_COUNT
        # COALESCE keeps the order, but stops the planner from scanning the index of `sort_key`.
        else offers.filter(build_index_condition(tsquery)).order_by(
            Coalesce("sort_key", "sort_key")
        )
        for tsquery, condition, match_count in zip(
            tsqueries, conditions, match_counts.values(), strict=True
        )
    ]


def split_into_tiers(
    offers: QuerySet[Offer],
    *,
    audiences: Sequence[str],
    filters: OfferFilters,
    destination: Destination,
) -> list[QuerySet[Offer]]:
    """Split `offers` by how well they match the search, and then by where they are."""
    dimensions = []
    if filters.search:
        dimensions.append(_list_search_tiers(filters.search))
    if destination.countries or destination.city:
        dimensions.append(_list_destination_tiers(destination))
    if not dimensions:
        return [offers.order_by("sort_key")]
    filter_query = _build_filter_query(audiences, filters)
    return _select_matches(
        offers, [join_all([filter_query, *tier]) for tier in product(*dimensions)]
    )


def paginate_tiers(tiers: list[QuerySet[Offer]], cursor: Cursor, page_size: int) -> Page[Offer]:
    # One extra row shows whether there is another page.
    rows: list[tuple[int, Offer]] = []
    for tier_index, tier in enumerate(tiers[cursor.tier_index :], start=cursor.tier_index):
        if tier_index == cursor.tier_index and cursor.sort_key:
            tier = tier.filter(sort_key__gt=cursor.sort_key)
        rows += [(tier_index, offer) for offer in tier[: page_size + 1 - len(rows)]]
        if len(rows) > page_size:
            last_index, last_offer = rows[page_size - 1]
            return Page(
                results=[offer for _, offer in rows[:page_size]],
                next_cursor=str(Cursor(last_index, last_offer.sort_key)),
            )
    return Page(results=[offer for _, offer in rows], next_cursor=None)
