"""Text that statements and expense exports share."""

from collections.abc import Iterable
from datetime import date
from decimal import Context, Decimal

from django.utils import dateformat

from curlew.core.money import format_money

CSV_RATE_CONTEXT = Context(prec=10)
PDF_RATE_CONTEXT = Context(prec=5)


def format_amount(amount: Decimal, currency: str) -> str:
    number_text = format_money(amount, currency).removeprefix(f"{currency} ")
    return number_text.replace("-", "\N{MINUS SIGN}")


def format_date(value: date) -> str:
    return dateformat.format(value, "j M Y")


def format_rate(rate: Decimal) -> str:
    return f"{rate.normalize(PDF_RATE_CONTEXT):,f}"


def build_rate_cell(rate: Decimal) -> Decimal:
    # `normalize` alone turns 100 into 1E+2.
    return Decimal(f"{rate.normalize(CSV_RATE_CONTEXT):f}")


def join_details(details: Iterable[str]) -> str:
    """Join `details` without the empty and the repeated ones."""
    return " · ".join(dict.fromkeys(filter(None, details)))
