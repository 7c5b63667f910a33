from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, OuterRef, Q, QuerySet, Subquery, Sum
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.offers.countries import list_countries_by_prefix
from curlew.offers.errors import UpgradeRequiredError
from curlew.offers.listing import Destination, OfferFilters, rank_offers
from curlew.offers.models import (
    IS_STUDENT_FARE,
    Audience,
    Offer,
    OfferCity,
    OfferCount,
    OfferUse,
    SavedOffer,
)
from curlew.offers.proximity import Coordinates, filter_by_proximity
from curlew.offers.search import build_search_condition
from curlew.offers.words import build_city_key
from curlew.users.card_programs import get_current_program, is_youth_eligible
from curlew.users.guards import require_verified_identity
from curlew.users.models import CardProgram, User

# The app stores these offers with their codes.
MAX_SAVED_OFFER_COUNT = 50
MAX_LISTED_USED_OFFER_COUNT = 25

MAX_LISTED_CITY_COUNT = 20

YOUTH_CARD_AUDIENCES: list[str] = [Audience.ALL, Audience.YOUTH]


@dataclass(frozen=True)
class OfferCounts:
    student_count: int
    youth_count: int


@dataclass(frozen=True)
class MyOffers:
    saved: list[Offer]
    used: list[Offer]


def _list_student_audiences(user: User) -> list[str]:
    youth_audiences = [Audience.YOUTH] if is_youth_eligible(user) else []
    return [Audience.ALL, Audience.STUDENT, *youth_audiences]


def _list_audiences(user: User) -> list[str]:
    """Return the audiences that `user` is in today, or raise if their card has no offers."""
    require_verified_identity(user)
    program = get_current_program(user)
    if program == CardProgram.STANDARD:
        raise UpgradeRequiredError
    if program == CardProgram.STUDENT:
        return _list_student_audiences(user)
    return YOUTH_CARD_AUDIENCES


def _list_available_offers(user: User) -> QuerySet[Offer]:
    uses = OfferUse.objects.filter(user=user, offer=OuterRef("id"))
    return (
        Offer.objects.filter(
            audience__in=_list_audiences(user), expires_at__gte=timezone.localdate()
        )
        .annotate(used_at=Subquery(uses.values("created_at")))
        .defer("search_text", "search_vector")
    )


def _apply_column_filters(offers: QuerySet[Offer], filters: OfferFilters) -> QuerySet[Offer]:
    if filters.category is not None:
        offers = offers.filter(category=filters.category)
    if filters.is_exclusive is not None:
        offers = offers.filter(is_exclusive=filters.is_exclusive)
    return offers


def list_offer_segments(
    *, user: User, filters: OfferFilters, destination: Destination
) -> Iterable[QuerySet[Offer]]:
    """Return the offers that match `filters`, best first, for `listing.paginate_segments`."""
    return rank_offers(
        _apply_column_filters(_list_available_offers(user), filters),
        audiences=_list_audiences(user),
        filters=filters,
        destination=destination,
    )


def list_nearby_offers(*, user: User, filters: OfferFilters, near: Coordinates) -> QuerySet[Offer]:
    """Return the offers that match `filters`, each with a unique `distance_metres`."""
    offers = filter_by_proximity(_apply_column_filters(_list_available_offers(user), filters), near)
    return offers.filter(build_search_condition(filters.search)) if filters.search else offers


def get_offer(*, user: User, offer_id: UUID) -> Offer:
    return get_object_or_404(_list_available_offers(user), id=offer_id)


def find_flight_offer(*, user: User) -> Offer | None:
    """Return the student airfare discount that ends last, if `user` is a student."""
    return _list_available_offers(user).filter(IS_STUDENT_FARE).order_by("expires_at", "id").last()


def list_saved_offers(*, user: User) -> QuerySet[Offer]:
    """Return the available offers that `user` has saved, latest first."""
    saves = SavedOffer.objects.filter(user=user)
    return (
        _list_available_offers(user)
        .filter(id__in=saves.values("offer_id"))
        .alias(saved_at=Subquery(saves.filter(offer=OuterRef("id")).values("created_at")))
        .order_by("-saved_at", "id")
    )


def get_my_offers(*, user: User) -> MyOffers:
    used_offers = (
        _list_available_offers(user)
        .filter(id__in=OfferUse.objects.filter(user=user).values("offer_id"))
        .order_by(F("used_at").desc(), "id")
    )
    return MyOffers(
        saved=list(list_saved_offers(user=user)),
        used=list(used_offers[:MAX_LISTED_USED_OFFER_COUNT]),
    )


def count_offers(*, user: User) -> OfferCounts:
    """Return the number of offers that `user` would see today with each card."""

    def sum_counts(audiences: list[str]) -> Sum:
        return Sum("offer_count", filter=Q(audience__in=audiences), default=0)

    counts = OfferCount.objects.filter(expires_at__gte=timezone.localdate()).aggregate(
        student_count=sum_counts(_list_student_audiences(user)),
        youth_count=sum_counts(YOUTH_CARD_AUDIENCES),
    )
    return OfferCounts(**counts)


def list_cities(*, search: str) -> QuerySet[OfferCity]:
    """Return the cities with the most offers, of those that `search` names or locates."""
    cities = OfferCity.objects.filter(expires_at__gte=timezone.localdate())
    if key := build_city_key(search):
        countries = list_countries_by_prefix(search)
        cities = cities.filter(Q(key__startswith=key) | Q(country__in=countries))
    return cities.order_by("-offer_count", "key", "country")[:MAX_LISTED_CITY_COUNT]
