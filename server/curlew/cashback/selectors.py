from dataclasses import asdict, dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Q, QuerySet, Sum
from django.utils import timezone

from curlew.cashback.models import CashbackEntry, MonthlyCashbackTotal
from curlew.cashback.rules import CASHBACK_CATEGORIES, CASHBACK_RATE
from curlew.cashback.services import CASHBACK_PENDING_DAYS
from curlew.core.money import ZERO
from curlew.users.models import User


@dataclass(frozen=True)
class CashbackTotals:
    """Amounts net of refunds. `lifetime_aud` is `pending_aud` plus `paid_aud`."""

    lifetime_aud: Decimal
    pending_aud: Decimal
    paid_aud: Decimal
    this_month_aud: Decimal


def list_cashback_entries(*, user: User, state: str | None = None) -> QuerySet[CashbackEntry]:
    entries = CashbackEntry.objects.filter(user=user).select_related("transaction")
    return entries if state is None else entries.filter(state=state)


def compute_cashback_totals(*, user: User) -> CashbackTotals:
    current_month = timezone.localdate().replace(day=1)
    sums = MonthlyCashbackTotal.objects.filter(user=user).aggregate(
        earned=Sum("earned_aud", default=ZERO),
        paid=Sum("paid_aud", default=ZERO),
        earned_this_month=Sum("earned_aud", filter=Q(month=current_month), default=ZERO),
    )
    return CashbackTotals(
        lifetime_aud=sums["earned"],
        pending_aud=sums["earned"] - sums["paid"],
        paid_aud=sums["paid"],
        this_month_aud=sums["earned_this_month"],
    )


def get_cashback_summary(*, user: User) -> dict[str, Any]:
    return {
        **asdict(compute_cashback_totals(user=user)),
        "rate": CASHBACK_RATE,
        "pending_days": CASHBACK_PENDING_DAYS,
        "eligible_categories": CASHBACK_CATEGORIES,
    }
