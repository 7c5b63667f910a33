"""Orders and pages the catalogue.

A list is a sequence of tiers, each a tsquery, and a tier is in `sort_key` order. Unlike a score,
a tier can be paged without reading all of its matches.
"""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from operator import attrgetter
from typing import NamedTuple

from django.db.models import Case, Count, Q, QuerySet, Value, When
from django.utils import timezone

from curlew.core.pagination import Page
from curlew.offers.models import Offer, OfferCategory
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


@dataclass(frozen=True)
class TierNode:
    """A tier, or a group whose `children` partition its matches, best first."""

    tsquery: str
    children: Sequence["TierNode"] = ()

    @property
    def tiers(self) -> list[str]:
        return [tier for child in self.children for tier in child.tiers] or [self.tsquery]


def _list_destination_tiers(destination: Destination) -> list[str]:
    """Return the tiers of featured or local offers, offers without a location, and the rest."""
    if not destination.countries and not destination.city:
        return []
    conditions = [build_tag("city", build_city_key(destination.city))] if destination.city else []
    if destination.countries:
        conditions.append(join_any(build_tag("country", code) for code in destination.countries))
    first_tier = join_any([build_tag("is", "featured"), join_all(conditions)])
    is_online = build_tag("is", "online")
    return [first_tier, f"{is_online} & !{first_tier}", f"!{is_online} & !{first_tier}"]


def _list_order_tiers(category: str | None, destination: Destination) -> list[str]:
    """Return the tiers of equally good matches. In Flights, airfares precede bags and lounges."""
    destination_tiers = _list_destination_tiers(destination)
    if category != OfferCategory.FLIGHTS:
        return destination_tiers
    first_tier = join_any([build_tag("is", "featured"), build_tag("is", "airfare")])
    other_tiers = [f"{tier} & !{first_tier}" for tier in destination_tiers] or [f"!{first_tier}"]
    return [first_tier, *other_tiers]


def _build_filter_query(audiences: Sequence[str], filters: OfferFilters) -> str:
    """Repeat the column filters as tags, so that the GIN index returns no row that they reject."""
    conditions = [join_any(build_tag("audience", audience) for audience in audiences)]
    if filters.category is not None:
        conditions.append(build_tag("category", filters.category))
    if filters.is_exclusive is not None:
        conditions.append(("" if filters.is_exclusive else "!") + build_tag("is", "exclusive"))
    return join_all(conditions)


def _count_in_sample(tsqueries: list[str]) -> dict[str, int]:
    is_unexpired = Q(expires_at__gte=timezone.localdate())
    # Ids are hashes, so the first rows by id are a random sample.
    counts = Offer.objects.order_by("id")[:SAMPLE_SIZE].aggregate(
        **{
            f"count_{index}": Count("id", filter=is_unexpired & build_row_condition(tsquery))
            for index, tsquery in enumerate(tsqueries)
        }
    )
    return dict(zip(tsqueries, counts.values(), strict=True))


def _select_by_scan(offers: QuerySet[Offer], tier_index: int) -> QuerySet[Offer]:
    return offers.annotate(tier_index=Value(tier_index)).order_by("sort_key")


def _select_by_index(
    offers: QuerySet[Offer], tsquery: str, tiers_by_index: dict[int, str]
) -> QuerySet[Offer]:
    """Select the matches of `tsquery`, each of which is in one of the tiers."""
    tier_index = Case(
        *(When(build_row_condition(tier), then=index) for index, tier in tiers_by_index.items())
    )
    # Ordering by an expression also stops the planner from scanning the index of `sort_key`.
    return (
        offers.filter(build_index_condition(tsquery))
        .annotate(tier_index=tier_index)
        .order_by(tier_index, "sort_key")
    )


def _select_segments(
    offers: QuerySet[Offer], node: TierNode, match_counts: dict[str, int]
) -> Iterator[QuerySet[Offer]]:
    """Scan in order for each tier that is common in a sample, and use the GIN index otherwise.

    Neither strategy scales alone: the index sorts every match, and the scan reads every row if
    nothing matches. PostgreSQL cannot choose, because it assumes that two common words co-occur.
    `match_counts` has every tier of the list, in order.
    """
    all_tiers = list(match_counts)
    if sum(match_counts[tier] for tier in node.tiers) < MIN_COMMON_MATCH_COUNT:
        tiers_by_index = {all_tiers.index(tier): tier for tier in node.tiers}
        yield _select_by_index(offers, node.tsquery, tiers_by_index)
    elif node.children:
        for child in node.children:
            yield from _select_segments(offers, child, match_counts)
    else:
        matches = offers.filter(build_row_condition(node.tsquery))
        yield _select_by_scan(matches, all_tiers.index(node.tsquery))


def rank_offers(
    offers: QuerySet[Offer],
    *,
    audiences: Sequence[str],
    filters: OfferFilters,
    destination: Destination,
) -> Iterable[QuerySet[Offer]]:
    """Order `offers` by how well they match the search, and then by where they are.

    Return consecutive segments of the list. Each offer has its `tier_index`.
    """
    order_tiers = _list_order_tiers(filters.category, destination)
    # Each column filter has an ordered index, but the pair has none.
    has_both_filters = filters.category is not None and filters.is_exclusive is not None
    if not (filters.search or order_tiers or has_both_filters):
        return [_select_by_scan(offers, 0)]

    def build_node(*tsqueries: str) -> TierNode:
        children = [TierNode(join_all([*tsqueries, tier])) for tier in order_tiers]
        return TierNode(join_all(tsqueries), children)

    filter_query = _build_filter_query(audiences, filters)
    if not filters.search:
        root = build_node(filter_query)
    elif queries := parse_search(filters.search):
        exact_node = build_node(filter_query, queries.exact)
        broad_node = build_node(filter_query, queries.broad, f"!{queries.exact}")
        root = TierNode(join_all([filter_query, queries.broad]), [exact_node, broad_node])
    else:
        return []
    return _select_segments(offers, root, _count_in_sample(root.tiers))


def paginate_segments(
    segments: Iterable[QuerySet[Offer]], cursor: Cursor, page_size: int
) -> Page[Offer]:
    is_after_cursor = Q(tier_index__gt=cursor.tier_index) | Q(
        tier_index=cursor.tier_index, sort_key__gt=cursor.sort_key
    )
    offers: list[Offer] = []
    for segment in segments:
        # One extra row shows whether there is another page.
        offers += segment.filter(is_after_cursor)[: page_size + 1 - len(offers)]
        if len(offers) > page_size:
            next_cursor = Cursor(*attrgetter("tier_index", "sort_key")(offers[page_size - 1]))
            return Page(results=offers[:page_size], next_cursor=str(next_cursor))
    return Page(results=offers, next_cursor=None)
