"""Amounts in several currencies. This module imports none of the server's money code."""

from collections.abc import Iterable
from decimal import Decimal

ZERO = Decimal(0)
CENT = Decimal("0.01")
WALLET_UNITS = {"AUD": CENT, "EUR": CENT, "JPY": Decimal(1), "IDR": Decimal(1)}
# The most that rounding to WALLET_UNITS can change the value of one action.
ROUNDING_TOLERANCE_AUD = Decimal("0.05")

# Both are keyed by currency code. `Amounts` omits zeros, and `Rates` are units per AUD.
Amounts = dict[str, Decimal]
Rates = dict[str, Decimal]


def sum_amounts(entries: Iterable[tuple[str, Decimal]]) -> Amounts:
    totals: Amounts = {}
    for currency, amount in entries:
        totals[currency] = totals.get(currency, ZERO) + amount
    return {currency: total for currency, total in totals.items() if total}


def add_amounts(first: Amounts, second: Amounts) -> Amounts:
    return sum_amounts([*first.items(), *second.items()])


def subtract_amounts(first: Amounts, second: Amounts) -> Amounts:
    return add_amounts(first, {currency: -amount for currency, amount in second.items()})


def select_positive(amounts: Amounts) -> Amounts:
    return {currency: amount for currency, amount in amounts.items() if amount > 0}


def convert_to_aud(amounts: Amounts, rates: Rates) -> Decimal:
    return sum((amount / rates[currency] for currency, amount in amounts.items()), ZERO)
