"""Which purchases earn cash back, and how much."""

from decimal import Decimal

from django.db import models

from curlew.core.currencies import HOME_COUNTRY, HOME_CURRENCY
from curlew.core.money import round_down
from curlew.ledger.models import MerchantCategory, Transaction

CASHBACK_RATE = Decimal("0.02")
CASHBACK_CATEGORIES = (
    MerchantCategory.FOOD,
    MerchantCategory.DRINKS,
    MerchantCategory.TRANSPORT,
    MerchantCategory.ACCOMMODATION,
)


class NoCashbackReason(models.TextChoices):
    DECLINED = "declined"
    NOT_CHARGED = "not_charged"
    CASH_WITHDRAWAL = "cash_withdrawal"
    IN_AUSTRALIA = "in_australia"
    UNKNOWN_COUNTRY = "unknown_country"
    CATEGORY = "category"
    TOO_SMALL = "too_small"
    REFUNDED = "refunded"
    # It earns cash back once the merchant captures it.
    PENDING = "pending"


def find_merchant_exclusion(transaction: Transaction) -> NoCashbackReason | None:
    """Return why the merchant earns no cash back, if so. The user's own category has no effect."""
    if transaction.merchant_country == HOME_COUNTRY:
        return NoCashbackReason.IN_AUSTRALIA
    if transaction.merchant_country == "":
        return NoCashbackReason.UNKNOWN_COUNTRY
    if transaction.merchant_category not in CASHBACK_CATEGORIES:
        return NoCashbackReason.CATEGORY
    return None


def compute_cashback(billing_amount_aud: Decimal) -> Decimal:
    return round_down(billing_amount_aud * CASHBACK_RATE, HOME_CURRENCY)
