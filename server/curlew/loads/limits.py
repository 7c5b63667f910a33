from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from django.db.models import Count, Sum
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.dates import get_start_of_day
from curlew.core.errors import CapExceededError
from curlew.core.money import ZERO, format_app_money
from curlew.loads.models import Load, LoadState
from curlew.loads.selectors import list_pending_loads
from curlew.users.guards import RESTRICTION_CAP_AUD, get_reset_restriction_start
from curlew.users.models import User

MIN_LOAD_AMOUNT = Decimal(10)
MAX_LOAD_AMOUNT = Decimal(10_000)
DAILY_LOAD_CAP = Decimal(10_000)
LOAD_FEE = ZERO
# The highest daily maximum that a user can choose for automatic top-ups.
MAX_TOP_UP_TOTAL = Decimal(5_000)

DAILY_MESSAGE = "That's over your daily limit. You have {remainder} left today."
RESTRICTION_MESSAGE = (
    "Loads are limited for 24 hours after a password reset. You have {remainder} left until then."
)
CAP_NAMES_BY_MESSAGE = {
    DAILY_MESSAGE: "your daily load limit",
    RESTRICTION_MESSAGE: "the load limit for the 24 hours after a password reset",
}


@dataclass(frozen=True)
class LoadLimits:
    remaining_today: Decimal
    pending_count: int
    pending_amount: Decimal
    min_amount: Decimal = MIN_LOAD_AMOUNT
    max_amount: Decimal = MAX_LOAD_AMOUNT
    daily_cap: Decimal = DAILY_LOAD_CAP
    fee: Decimal = LOAD_FEE


def _compute_remainder(user: User, cap: Decimal, start_time: datetime) -> Decimal:
    """Pending loads count toward `cap`, because each can still settle."""
    loads = user.loads.filter(created_at__gte=start_time).exclude(state=LoadState.DECLINED)
    loaded_amount: Decimal = loads.aggregate(total=Sum("amount", default=ZERO))["total"]
    return max(cap - loaded_amount, ZERO)


def _find_lowest_remainder(user: User, first_day: date | None = None) -> tuple[Decimal, str]:
    """Return what `user` can still load, and the message of the cap that sets that amount.

    The daily cap counts the loads since `first_day`, which defaults to today.
    """
    day_start = get_start_of_day(first_day or timezone.localdate())
    remainders = [(_compute_remainder(user, DAILY_LOAD_CAP, day_start), DAILY_MESSAGE)]
    if start_time := get_reset_restriction_start(user):
        remainder = _compute_remainder(user, RESTRICTION_CAP_AUD, start_time)
        remainders.append((remainder, RESTRICTION_MESSAGE))
    return min(remainders)


def require_remaining_cap(user: User, amount: Decimal) -> None:
    """Raise unless `amount` fits in every load cap. The caller locks `user`."""
    remainder, message = _find_lowest_remainder(user)
    if amount > remainder:
        raise CapExceededError(message.format(remainder=format_app_money(remainder, HOME_CURRENCY)))


def find_exceeded_cap_name(user: User, amount: Decimal) -> str | None:
    """Return the load cap that `amount` would exceed, as messages name it."""
    remainder, message = _find_lowest_remainder(user)
    return CAP_NAMES_BY_MESSAGE[message] if amount > remainder else None


def is_late_charge_within_caps(user: User, declined_load: Load) -> bool:
    """A load counts toward the day of its creation, so today's cap alone would not limit these."""
    remainder, _ = _find_lowest_remainder(user, timezone.localdate(declined_load.created_at))
    return declined_load.amount <= remainder


def get_load_limits(*, user: User) -> LoadLimits:
    unchallenged_loads = list_pending_loads(user=user).filter(challenge_url="")
    pending_totals = unchallenged_loads.aggregate(
        pending_count=Count("id"), pending_amount=Sum("amount", default=ZERO)
    )
    remainder, _ = _find_lowest_remainder(user)
    return LoadLimits(remaining_today=remainder, **pending_totals)
