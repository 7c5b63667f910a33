from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.offers.errors import UpgradeRequiredError
from curlew.offers.models import Audience, Offer, OfferUse
from curlew.offers.proximity import Coordinates, filter_by_proximity
from curlew.offers.search import build_search_condition, filter_by_search
from curlew.users.card_programs import get_current_program
from curlew.users.guards import require_verified_identity
from curlew.users.models import CardProgram, User

STUDENT_FLIGHT_DISCOUNT_PCT = 15

AUDIENCES_BY_PROGRAM = {
    CardProgram.STUDENT: [Audience.STUDENT, Audience.ALL],
    CardProgram.YOUTH: [Audience.YOUTH, Audience.ALL],
}


def _list_available_offers(user: User) -> QuerySet[Offer]:
    """Return the unexpired offers for the card program of `user`, or raise if it has none."""
    require_verified_identity(user)
    audiences = AUDIENCES_BY_PROGRAM.get(get_current_program(user))
    if audiences is None:
        raise UpgradeRequiredError
    return Offer.objects.filter(audience__in=audiences, expires_at__gte=timezone.localdate())


def _annotate_used_at(offers: QuerySet[Offer], user: User) -> QuerySet[Offer]:
    uses = OfferUse.objects.filter(user=user, offer=OuterRef("id"))
    return offers.annotate(used_at=Subquery(uses.values("created_at")))


def list_offers(
    *,
    user: User,
    search: str = "",
    category: str | None = None,
    is_exclusive: bool | None = None,
    near: Coordinates | None = None,
) -> QuerySet[Offer]:
    """Return offers with a unique `sort_key`: the distance if `near` is given, else the id.

    The id is a hash, so ordering by it interleaves the offers of all partners.
    """
    offers: QuerySet[Offer] = _list_available_offers(user).annotate(sort_key=F("id"))
    if category is not None:
        offers = offers.filter(category=category)
    if is_exclusive is not None:
        offers = offers.filter(is_exclusive=is_exclusive)
    if near is not None:
        offers = filter_by_proximity(offers, near)
        if search:
            offers = offers.filter(build_search_condition(search))
    elif search:
        offers = filter_by_search(offers, search)
    return _annotate_used_at(offers, user)


def get_offer(*, user: User, offer_id: UUID) -> Offer:
    return get_object_or_404(_annotate_used_at(_list_available_offers(user), user), id=offer_id)


def find_flight_offer(*, user: User) -> Offer | None:
    """Return the student airfare discount that ends last, if `user` is a student."""
    offers = _list_available_offers(user).filter(
        is_flight=True, audience=Audience.STUDENT, discount_pct=STUDENT_FLIGHT_DISCOUNT_PCT
    )
    return _annotate_used_at(offers, user).order_by("expires_at", "id").last()
