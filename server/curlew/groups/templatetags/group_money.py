from decimal import Decimal

from django import template

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money

register = template.Library()


@register.filter
def format_aud(amount: Decimal) -> str:
    """Return the magnitude of `amount`, such as "AUD 12.50". A guest can be in any country."""
    return format_money(abs(amount), HOME_CURRENCY)
