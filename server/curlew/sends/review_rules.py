"""Which bank payouts wait for an operator, because their money can be from a stolen card."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any

from django.db.models import QuerySet, Sum
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, format_app_money
from curlew.ledger.models import Transaction
from curlew.sends.models import NewCardPayment, PayoutState
from curlew.users.models import User

NEW_CARD_PERIOD = timedelta(days=1)
MAX_UNREVIEWED_TOTAL_AUD = Decimal(1000)
REVIEW_REASON = (
    "To stop card fraud, we check bank transfers that add up to more than "
    f"{format_app_money(MAX_UNREVIEWED_TOTAL_AUD, HOME_CURRENCY)} within a day of money arriving "
    "from a newly added card, directly or through someone else."
)


@dataclass(frozen=True)
class NewCardCredit:
    """A load from a new card, or a payment from a user who had such a credit."""

    created_at: datetime
    amount_aud: Decimal
    # The card or the sender, as text for an operator.
    source: str


def _list_new_card_loads(*, user: User, as_of: datetime) -> QuerySet[Any]:
    """Return the credited loads from cards first added in the NEW_CARD_PERIOD before `as_of`."""
    period_start = as_of - NEW_CARD_PERIOD
    # A card that is renewed, or removed and added again, keeps its fingerprint.
    old_fingerprints = user.funding_cards.filter(created_at__lte=period_start).values("fingerprint")
    return (
        user.loads.filter(created_at__range=(period_start, as_of), transaction__isnull=False)
        .exclude(funding_card__fingerprint__in=old_fingerprints)
        .select_related("funding_card")
    )


def _sum_credits(credits: list[NewCardCredit]) -> Decimal:
    return sum((credit.amount_aud for credit in credits), ZERO)


def list_new_card_credits(*, user: User, as_of: datetime) -> list[NewCardCredit]:
    """Return the credits of the NEW_CARD_PERIOD before `as_of`, oldest first.

    Payments count only if together they exceed MAX_UNREVIEWED_TOTAL_AUD, which their sender could
    have paid out anyway. So a share of a dinner delays no payout of its recipient.
    """
    payments = user.new_card_payments.filter(created_at__range=(as_of - NEW_CARD_PERIOD, as_of))
    credits = [
        NewCardCredit(payment.created_at, payment.amount_aud, payment.transaction.counterparty_name)
        for payment in payments.select_related("transaction")
    ]
    if _sum_credits(credits) <= MAX_UNREVIEWED_TOTAL_AUD:
        credits = []
    credits += [
        NewCardCredit(load.created_at, load.amount, str(load.funding_card))
        for load in _list_new_card_loads(user=user, as_of=as_of)
    ]
    return sorted(credits, key=lambda credit: credit.created_at)


def record_new_card_payment(*, sender: User, credit: Transaction, amount_aud: Decimal) -> None:
    """Record how much of the payment `credit`, worth `amount_aud`, can be from a new card."""
    if funded_aud := _sum_credits(list_new_card_credits(user=sender, as_of=timezone.now())):
        NewCardPayment.objects.create(
            user_id=credit.user_id, transaction=credit, amount_aud=min(amount_aud, funded_aud)
        )


def compute_review_threshold(*, user: User, balance_aud: Decimal) -> Decimal | None:
    """Return the largest payout from `balance_aud` that needs no review, or None for no limit."""
    credits = list_new_card_credits(user=user, as_of=timezone.now())
    if not credits:
        return None
    payouts = user.bank_payouts.filter(created_at__gte=credits[0].created_at)
    unreturned_payouts = payouts.exclude(state=PayoutState.RETURNED)
    paid_aud: Decimal = unreturned_payouts.aggregate(total=Sum("amount", default=ZERO))["total"]
    remaining_aud = max(MAX_UNREVIEWED_TOTAL_AUD - paid_aud, ZERO)

    credited_aud = _sum_credits(credits)
    if credited_aud > MAX_UNREVIEWED_TOTAL_AUD:
        return remaining_aud
    # Small loads fund only a payout that the user's other money cannot cover.
    return max(remaining_aud, balance_aud - credited_aud)


def get_review_reason(*, user: User, amount: Decimal, balance_aud: Decimal) -> str:
    """Return why a payout of `amount` from `balance_aud` needs a review, or "" if it does not."""
    threshold = compute_review_threshold(user=user, balance_aud=balance_aud)
    return REVIEW_REASON if threshold is not None and amount > threshold else ""
