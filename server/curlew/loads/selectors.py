from django.db.models import QuerySet

from curlew.loads.models import FundingCard, Load, LoadState
from curlew.users.models import User


def list_funding_cards(*, user: User) -> QuerySet[FundingCard]:
    """Return the saved cards of `user`, most recently added or charged first."""
    return user.funding_cards.filter(removed_at=None).order_by("-last_used_at")


def list_pending_loads(*, user: User) -> QuerySet[Load]:
    return user.loads.filter(state=LoadState.PENDING)
