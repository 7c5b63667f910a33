from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Count, Sum

from curlew.core.dates import get_start_of_today
from curlew.core.money import ZERO
from curlew.loads.models import LoadState
from curlew.loads.selectors import list_pending_loads
from curlew.users.models import User

MIN_LOAD_AMOUNT = Decimal(10)
MAX_LOAD_AMOUNT = Decimal(10_000)
DAILY_LOAD_CAP = Decimal(10_000)
LOAD_FEE = ZERO


@dataclass(frozen=True)
class LoadLimits:
    remaining_today: Decimal
    pending_count: int
    pending_amount: Decimal
    min_amount: Decimal = MIN_LOAD_AMOUNT
    max_amount: Decimal = MAX_LOAD_AMOUNT
    daily_cap: Decimal = DAILY_LOAD_CAP
    fee: Decimal = LOAD_FEE


def get_remaining_daily_amount(*, user: User) -> Decimal:
    """Pending loads count toward DAILY_LOAD_CAP, because each can still settle."""
    todays_loads = user.loads.filter(created_at__gte=get_start_of_today())
    counted_loads = todays_loads.exclude(state=LoadState.DECLINED)
    loaded_amount: Decimal = counted_loads.aggregate(total=Sum("amount", default=ZERO))["total"]
    return max(DAILY_LOAD_CAP - loaded_amount, ZERO)


def get_load_limits(*, user: User) -> LoadLimits:
    pending_totals = list_pending_loads(user=user).aggregate(
        pending_count=Count("id"), pending_amount=Sum("amount", default=ZERO)
    )
    return LoadLimits(remaining_today=get_remaining_daily_amount(user=user), **pending_totals)
