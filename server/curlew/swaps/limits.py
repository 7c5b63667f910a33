"""The daily cap on the swaps that a user requests, by a quote or by a rate target."""

from decimal import Decimal
from uuid import UUID

from django.db.models import Sum

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.dates import get_start_of_today
from curlew.core.errors import CapExceededError
from curlew.core.money import ZERO, format_app_money
from curlew.rates.rate_table import get_indicative_rates
from curlew.swaps.models import SwapCapEntry
from curlew.swaps.pricing import SwapTerms

DAILY_SWAP_CAP_AUD = Decimal(50_000)
OVER_CAP_MESSAGE = (
    f"That's over your daily swap limit of {format_app_money(DAILY_SWAP_CAP_AUD, HOME_CURRENCY)}."
)


def compute_cap_amount(terms: SwapTerms) -> Decimal:
    """Return the AUD side of `terms`, or else the AUD cost of the amount sold."""
    if terms.to_currency == HOME_CURRENCY:
        return terms.buy_amount
    rates = get_indicative_rates([terms.from_currency])
    return rates.compute_sell_amount(terms.sell_amount, HOME_CURRENCY, terms.from_currency)


def compute_remaining_swap_cap(user_id: UUID) -> Decimal:
    entries = SwapCapEntry.objects.filter(user_id=user_id, created_at__gte=get_start_of_today())
    swapped_aud: Decimal = entries.aggregate(total=Sum("amount_aud", default=ZERO))["total"]
    return DAILY_SWAP_CAP_AUD - swapped_aud


def require_remaining_cap(*, user_id: UUID, amount_aud: Decimal) -> None:
    """Raise unless `amount_aud` fits in today's cap. The caller has locked the user."""
    remaining_aud = compute_remaining_swap_cap(user_id)
    if amount_aud > remaining_aud:
        remaining_text = format_app_money(remaining_aud, HOME_CURRENCY)
        raise CapExceededError(
            f"{OVER_CAP_MESSAGE} You have {remaining_text} left until midnight in Sydney."
        )
