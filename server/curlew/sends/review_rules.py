"""Which bank payouts wait for an operator, because their money can be from a stolen card."""

from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any

from django.db.models import QuerySet, Sum
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, format_money
from curlew.sends.models import PayoutState
from curlew.users.models import User

NEW_CARD_PERIOD = timedelta(days=1)
MAX_UNREVIEWED_TOTAL_AUD = Decimal(1000)
REVIEW_REASON = (
    "To stop card fraud, we check bank transfers that add up to more than "
    f"{format_money(MAX_UNREVIEWED_TOTAL_AUD, HOME_CURRENCY)} within a day of adding the card "
    "that funded them."
)


def list_new_card_loads(*, user: User, as_of: datetime) -> QuerySet[Any]:
    """Return the credited loads from cards first added in the NEW_CARD_PERIOD before `as_of`."""
    period_start = as_of - NEW_CARD_PERIOD
    # A card that is renewed, or removed and added again, keeps its fingerprint.
    old_fingerprints = user.funding_cards.filter(created_at__lte=period_start).values("fingerprint")
    return (
        user.loads.filter(created_at__range=(period_start, as_of), transaction__isnull=False)
        .exclude(funding_card__fingerprint__in=old_fingerprints)
        .order_by("created_at")
    )


def compute_review_threshold(*, user: User, balance_aud: Decimal) -> Decimal | None:
    """Return the largest payout from `balance_aud` that needs no review, or None for no limit."""
    loads = list(list_new_card_loads(user=user, as_of=timezone.now()))
    if not loads:
        return None
    payouts = user.bank_payouts.filter(created_at__gte=loads[0].created_at)
    unreturned_payouts = payouts.exclude(state=PayoutState.RETURNED)
    paid_aud: Decimal = unreturned_payouts.aggregate(total=Sum("amount", default=ZERO))["total"]
    remaining_aud = max(MAX_UNREVIEWED_TOTAL_AUD - paid_aud, ZERO)

    loaded_aud: Decimal = sum((load.amount for load in loads), ZERO)
    if loaded_aud > MAX_UNREVIEWED_TOTAL_AUD:
        return remaining_aud
    # Small loads fund only a payout that the user's other money cannot cover.
    return max(remaining_aud, balance_aud - loaded_aud)


def get_review_reason(*, user: User, amount: Decimal, balance_aud: Decimal) -> str:
    """Return why a payout of `amount` from `balance_aud` needs a review, or "" if it does not."""
    threshold = compute_review_threshold(user=user, balance_aud=balance_aud)
    return REVIEW_REASON if threshold is not None and amount > threshold else ""
