"""Cells of the CSV files that users open in a spreadsheet. Write them with QUOTE_NONNUMERIC."""

from decimal import Decimal

from curlew.core.money import serialize_amount

# Excel reads a file as UTF-8 only if it starts with a byte order mark.
CSV_ENCODING = "utf-8-sig"
# Spreadsheets in East Asian locales also start a formula at the full-width forms of = + - @.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def build_amount_cell(amount: Decimal, currency: str) -> Decimal:
    """Return `amount` with the decimals of `currency`. The writer leaves a Decimal unquoted."""
    return Decimal(serialize_amount(amount, currency))
