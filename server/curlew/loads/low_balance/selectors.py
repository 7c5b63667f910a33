from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet, Sum

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.dates import get_start_of_today
from curlew.core.money import ZERO, format_app_money
from curlew.loads.limits import find_exceeded_cap_name
from curlew.loads.models import Load, LoadState, LowBalanceRule, TopUpConsent
from curlew.users.models import User


@dataclass(frozen=True)
class TopUpStatus:
    consent: TopUpConsent
    pause_reason: str
    total_today: Decimal
    is_pending: bool
    exceeded_cap_name: str | None


@dataclass(frozen=True)
class RuleStatus:
    # None if the user has no rule.
    threshold: Decimal | None = None
    top_up: TopUpStatus | None = None


def find_rule(*, user_id: UUID) -> LowBalanceRule | None:
    rules = LowBalanceRule.objects.select_related("consent__funding_card")
    return rules.filter(user_id=user_id).first()


def has_active_consent(*, user_id: UUID) -> bool:
    rule = find_rule(user_id=user_id)
    return rule is not None and rule.active_consent is not None


def _list_top_ups(user: User) -> QuerySet[Load]:
    return user.loads.filter(consent_id__isnull=False)


def has_pending_top_up(*, user: User) -> bool:
    return _list_top_ups(user).filter(state=LoadState.PENDING).exists()


def _sum_top_ups_today(user: User) -> Decimal:
    """A pending top-up counts, because it can still settle."""
    loads = _list_top_ups(user).filter(created_at__gte=get_start_of_today())
    totals = loads.exclude(state=LoadState.DECLINED).aggregate(total=Sum("amount", default=ZERO))
    return Decimal(totals["total"])


def find_blocking_cap_name(*, user: User, consent: TopUpConsent) -> str | None:
    """Return the cap that another top-up would exceed today, as messages name it."""
    if _sum_top_ups_today(user) + consent.amount > consent.daily_max:
        return f"your {format_app_money(consent.daily_max, HOME_CURRENCY)} daily maximum"
    return find_exceeded_cap_name(user, consent.amount)


def get_rule_status(*, user: User) -> RuleStatus:
    rule = find_rule(user_id=user.id)
    if rule is None:
        return RuleStatus()
    if rule.consent is None:
        return RuleStatus(rule.threshold)
    top_up = TopUpStatus(
        consent=rule.consent,
        pause_reason=rule.pause_reason,
        total_today=_sum_top_ups_today(user),
        is_pending=has_pending_top_up(user=user),
        exceeded_cap_name=find_blocking_cap_name(user=user, consent=rule.consent),
    )
    return RuleStatus(rule.threshold, top_up)
