"""Rounding and formatting of amounts. Every amount is a Decimal."""

from decimal import ROUND_DOWN, ROUND_HALF_UP, ROUND_UP, Decimal

from curlew.core.currencies import (
    CURRENCY_SYMBOLS,
    HOME_CURRENCY,
    ISO_DECIMAL_PLACES,
    WALLET_CURRENCIES,
    WALLET_DECIMAL_PLACES,
)

ZERO = Decimal(0)


def get_minor_unit(currency: str) -> Decimal:
    """Return the smallest amount of a wallet in `currency`, such as 0.01."""
    return Decimal(1).scaleb(-WALLET_DECIMAL_PLACES[currency])


def get_wallet_currency(local_currency: str) -> str:
    """Return `local_currency` if it has a wallet, else AUD."""
    return local_currency if local_currency in WALLET_CURRENCIES else HOME_CURRENCY


def get_iso_minor_unit(local_currency: str) -> Decimal:
    """Return the smallest amount of a merchant's price in `local_currency`."""
    return Decimal(1).scaleb(-ISO_DECIMAL_PLACES[local_currency])


def round_down(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(get_minor_unit(currency), ROUND_DOWN)


def round_up(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(get_minor_unit(currency), ROUND_UP)


def round_half_up(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(get_minor_unit(currency), ROUND_HALF_UP)


def has_wallet_precision(amount: Decimal, currency: str) -> bool:
    """Return whether a wallet in `currency` exists and stores `amount` without rounding."""
    return currency in WALLET_DECIMAL_PLACES and amount == round_down(amount, currency)


def get_display_decimal_places(amount: Decimal, currency: str) -> int:
    if has_wallet_precision(amount, currency):
        return WALLET_DECIMAL_PLACES[currency]
    return ISO_DECIMAL_PLACES[currency]


def serialize_amount(amount: Decimal, currency: str) -> str:
    """Return `amount` as the API sends it, such as "1250.00"."""
    return f"{amount:z.{get_display_decimal_places(amount, currency)}f}"


def format_money(amount: Decimal, currency: str) -> str:
    """Return "AUD 1,250.00", for text that is read outside the app: mail, SMS, pages and PDFs."""
    return f"{currency} {amount:z,.{get_display_decimal_places(amount, currency)}f}"


def format_app_money(amount: Decimal, currency: str) -> str:
    """Return "$1,250.00" or "€40.00", as the app's `formatMoney` does, for text that it shows."""
    sign = "\N{MINUS SIGN}" if amount < 0 else ""
    symbol = CURRENCY_SYMBOLS.get(currency, f"{currency}\N{NO-BREAK SPACE}")
    return f"{sign}{symbol}{abs(amount):,.{get_display_decimal_places(amount, currency)}f}"
