from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from curlew.loads.models import OPEN_LOAD_STATES, FundingCard, Load
from curlew.users.models import User


def list_funding_cards(*, user: User) -> QuerySet[FundingCard]:
    """Return the saved cards of `user`: declined ones last, then by latest addition or charge."""
    return user.funding_cards.filter(removed_at=None).order_by("is_declined", "-last_used_at")


def list_pending_loads(*, user: User) -> QuerySet[Load]:
    """Return the loads that can still be credited, including those in review."""
    return user.loads.filter(state__in=OPEN_LOAD_STATES)


def list_challenged_loads(*, user: User) -> QuerySet[Load]:
    return user.loads.exclude(challenge_url="").order_by("created_at")


def get_load(*, user: User, load_id: UUID) -> Load:
    return get_object_or_404(user.loads, id=load_id)
