"""The daily send cap and the negative-AUD rule, which sends and share payments have in common."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from django.db.models import Sum

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.dates import get_start_of_today, get_start_of_tomorrow
from curlew.core.errors import CapExceededError, ThrottledError
from curlew.core.money import ZERO, format_app_money
from curlew.core.rate_limits import RateLimit
from curlew.ledger.models import TransactionState
from curlew.ledger.selectors import get_wallet
from curlew.sends.errors import NegativeAudBalanceError
from curlew.sends.models import (
    BANK_REFERENCE_CHARACTERS,
    MAX_BANK_REFERENCE_LENGTH,
    MAX_REFERENCE_LENGTH,
    SendCapEntry,
)
from curlew.sends.review_rules import REVIEW_REASON, compute_review_threshold
from curlew.users.guards import require_verified_account
from curlew.users.models import User

DAILY_SEND_CAP_AUD = Decimal(5000)
# A send below this amount costs its sender almost nothing, so it could be used as spam.
SMALL_SEND_THRESHOLD_AUD = Decimal(1)
# Both are counted per pair of sender and recipient.
SMALL_SEND_LIMIT = RateLimit("small_sends_per_recipient", 10, timedelta(days=1))
SEND_NOTIFICATION_LIMIT = RateLimit("send_notifications_per_recipient", 20, timedelta(days=1))


@dataclass(frozen=True)
class SendLimits:
    remaining_today_aud: Decimal
    resets_at: datetime
    # The magnitude of a negative AUD balance, or zero.
    shortfall_aud: Decimal
    review_threshold_aud: Decimal | None
    review_reason: str = REVIEW_REASON
    daily_cap_aud: Decimal = DAILY_SEND_CAP_AUD
    max_reference_length: int = MAX_REFERENCE_LENGTH
    max_bank_reference_length: int = MAX_BANK_REFERENCE_LENGTH
    bank_reference_characters: str = BANK_REFERENCE_CHARACTERS

    @property
    def is_aud_negative(self) -> bool:
        return self.shortfall_aud > 0


def compute_remaining_cap(user: User) -> Decimal:
    entries = SendCapEntry.objects.filter(user=user, created_at__gte=get_start_of_today())
    unreturned_entries = entries.exclude(transaction__state=TransactionState.REVERSED)
    sent_aud: Decimal = unreturned_entries.aggregate(total=Sum("amount_aud", default=ZERO))["total"]
    return max(DAILY_SEND_CAP_AUD - sent_aud, ZERO)


def get_aud_balance(user: User) -> Decimal:
    return get_wallet(user_id=user.id, currency=HOME_CURRENCY).balance


def get_send_limits(*, user: User) -> SendLimits:
    require_verified_account(user)
    balance_aud = get_aud_balance(user)
    return SendLimits(
        remaining_today_aud=compute_remaining_cap(user),
        resets_at=get_start_of_tomorrow(),
        shortfall_aud=max(-balance_aud, ZERO),
        review_threshold_aud=compute_review_threshold(user=user, balance_aud=balance_aud),
    )


def require_non_negative_aud(user: User) -> None:
    balance_aud = get_aud_balance(user)
    if balance_aud < 0:
        raise NegativeAudBalanceError(-balance_aud)


def require_remaining_cap(user: User, amount_aud: Decimal) -> None:
    """Raise unless `amount_aud` fits in today's cap. The caller locks `user`."""
    remaining_aud = compute_remaining_cap(user)
    if amount_aud > remaining_aud:
        cap_text = format_app_money(DAILY_SEND_CAP_AUD, HOME_CURRENCY)
        raise CapExceededError(
            f"That's over your daily limit of {cap_text}. "
            f"You have {format_app_money(remaining_aud, HOME_CURRENCY)} left to send today."
        )


def record_send_to_user(sender: User, recipient: User, amount_aud: Decimal) -> None:
    """Count a small send, or raise if `recipient` has had too many from `sender`."""
    is_small = amount_aud < SMALL_SEND_THRESHOLD_AUD
    if is_small and not SMALL_SEND_LIMIT.try_attempt((sender.id, recipient.id)):
        raise ThrottledError(
            "You've sent this person a lot of small amounts. Send at least "
            f"{format_app_money(SMALL_SEND_THRESHOLD_AUD, HOME_CURRENCY)}, or try again tomorrow."
        )
