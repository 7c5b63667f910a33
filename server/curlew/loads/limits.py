from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Sum

from curlew.core.dates import get_start_of_today
from curlew.core.money import ZERO
from curlew.loads.models import LoadState
from curlew.users.models import User

MIN_LOAD_AMOUNT = Decimal(10)
MAX_LOAD_AMOUNT = Decimal(10_000)
DAILY_LOAD_CAP = Decimal(10_000)
LOAD_FEE = ZERO


@dataclass(frozen=True)
class LoadLimits:
    remaining_today: Decimal
    min_amount: Decimal = MIN_LOAD_AMOUNT
    max_amount: Decimal = MAX_LOAD_AMOUNT
    daily_cap: Decimal = DAILY_LOAD_CAP
    fee: Decimal = LOAD_FEE


def get_load_limits(*, user: User) -> LoadLimits:
    """Pending loads count toward the daily cap, because each can still settle."""
    todays_loads = user.loads.filter(created_at__gte=get_start_of_today())
    counted_loads = todays_loads.exclude(state=LoadState.DECLINED)
    loaded_amount = counted_loads.aggregate(total=Sum("amount", default=ZERO))["total"]
    return LoadLimits(remaining_today=max(DAILY_LOAD_CAP - loaded_amount, ZERO))
