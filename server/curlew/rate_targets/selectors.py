from django.db.models import QuerySet

from curlew.rate_targets.models import RateTarget, RateTargetState
from curlew.rates.errors import RatesUnavailableError
from curlew.rates.rate_table import get_tradable_rates
from curlew.users.models import User

LISTED_ENDED_TARGET_COUNT = 20


def list_active_targets(*, user: User) -> QuerySet[RateTarget]:
    return user.rate_targets.filter(ended_at=None).order_by("-created_at")


def list_recently_ended_targets(*, user: User) -> QuerySet[RateTarget]:
    ended_targets = user.rate_targets.exclude(ended_at=None).order_by("-ended_at")
    return ended_targets[:LISTED_ENDED_TARGET_COUNT]


def list_reached_targets() -> list[RateTarget]:
    """Return every user's active targets that a fresh rate meets, oldest first."""
    active_targets = RateTarget.objects.filter(state=RateTargetState.ACTIVE)
    currency_pairs = active_targets.values_list("from_currency", "to_currency").distinct()
    reached_targets: list[RateTarget] = []
    for from_currency, to_currency in currency_pairs:
        try:
            rates = get_tradable_rates([from_currency, to_currency])
        except RatesUnavailableError:
            continue
        reached_targets += active_targets.filter(
            from_currency=from_currency,
            to_currency=to_currency,
            target_rate__lte=rates.get_rate(from_currency, to_currency),
        )
    return sorted(reached_targets, key=lambda target: target.created_at)
