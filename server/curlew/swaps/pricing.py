"""Prices an exchange from the amount on either side."""

from dataclasses import dataclass
from decimal import Decimal

from curlew.rates.rate_table import RateTable


@dataclass(frozen=True)
class SwapTerms:
    from_currency: str
    to_currency: str
    rate: Decimal
    sell_amount: Decimal
    buy_amount: Decimal


def price_sell_amount(
    rates: RateTable, *, from_currency: str, to_currency: str, sell_amount: Decimal
) -> SwapTerms:
    buy_amount = rates.compute_buy_amount(sell_amount, from_currency, to_currency)
    rate = rates.get_rate(from_currency, to_currency)
    return SwapTerms(from_currency, to_currency, rate, sell_amount, buy_amount)


def price_buy_amount(
    rates: RateTable, *, from_currency: str, to_currency: str, buy_amount: Decimal
) -> SwapTerms:
    sell_amount = rates.compute_sell_amount(buy_amount, from_currency, to_currency)
    rate = rates.get_rate(from_currency, to_currency)
    return SwapTerms(from_currency, to_currency, rate, sell_amount, buy_amount)
