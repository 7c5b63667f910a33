"""How much of a purchase can be reported, in its local currency."""

from decimal import Decimal

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.errors import InvalidFieldError
from curlew.core.money import format_app_money, get_iso_minor_unit, get_minor_unit
from curlew.disputes.models import DisputeState
from curlew.purchases.models import Purchase


def compute_reportable_amount(purchase: Purchase) -> Decimal:
    """Return what is held or captured, less what is credited or was rejected."""
    return purchase.uncredited_price - purchase.rejected_local_amount


def is_disputable(purchase: Purchase) -> bool:
    return purchase.dispute_state != DisputeState.OPEN and compute_reportable_amount(purchase) > 0


def get_credit_unit(currency: str) -> Decimal:
    """Return the smallest amount of a price in `currency` that can be credited."""
    has_wallet = currency in WALLET_CURRENCIES
    return get_minor_unit(currency) if has_wallet else get_iso_minor_unit(currency)


def validate_partial_amount(amount: Decimal, max_amount: Decimal, currency: str) -> None:
    if amount > max_amount:
        raise InvalidFieldError(
            "amount", f"Enter {format_app_money(max_amount, currency)} or less."
        )
    if amount != max_amount and amount % get_credit_unit(currency):
        raise InvalidFieldError("amount", f"That has too many decimal places for {currency}.")
