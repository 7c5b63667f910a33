import csv
from pathlib import Path

HOME_CURRENCY = "AUD"
HOME_COUNTRY = "AU"

WALLET_CURRENCIES = (
    "AUD", "USD", "EUR", "GBP", "NZD", "JPY", "SGD", "THB", "IDR", "CAD", "HKD",
    "CHF", "CNY", "KRW", "MYR", "PHP", "INR", "VND", "FJD", "AED", "ZAR",
)  # fmt: skip


def _read_iso_decimal_places() -> dict[str, int]:
    with (Path(__file__).parent / "data" / "currency_minor_units.csv").open() as file:
        return {row["currency_code"]: int(row["minor_unit_digits"]) for row in csv.DictReader(file)}


# The decimals of a merchant's price, for every currency that a card can pay in.
ISO_DECIMAL_PLACES = _read_iso_decimal_places()

# ISO 4217 gives IDR two decimals, but no coin below one rupiah circulates.
WALLET_DECIMAL_PLACES = {code: ISO_DECIMAL_PLACES[code] for code in WALLET_CURRENCIES} | {"IDR": 0}

# What the app writes before an amount. Any other currency has its code and a no-break space.
CURRENCY_SYMBOLS = {
    "AUD": "$", "USD": "US$", "EUR": "€", "GBP": "£", "NZD": "NZ$", "JPY": "¥", "SGD": "S$",
    "THB": "฿", "IDR": "Rp", "CAD": "C$", "HKD": "HK$", "CNY": "CN¥", "KRW": "₩", "MYR": "RM",
    "PHP": "₱", "INR": "₹", "VND": "₫", "FJD": "FJ$", "ZAR": "R",
}  # fmt: skip
