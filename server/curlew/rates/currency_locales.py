"""Names of countries and currencies, and the currency of each country, from Unicode CLDR."""

from collections import defaultdict
from datetime import date

from babel import Locale, numbers
from django.utils.text import capfirst

from curlew.core.currencies import ISO_DECIMAL_PLACES

LOCALE = Locale("en", "AU")

# CLDR also names numbered regions, and these reserved codes, which card networks do not use.
RESERVED_CODES = {
    "AC", "CP", "CQ", "DG", "EA", "EU", "EZ", "IC", "QO", "TA", "UN", "XA", "XB", "ZZ",
}  # fmt: skip

COUNTRY_NAMES: dict[str, str] = {
    code: name
    for code, name in LOCALE.territories.items()
    if code.isalpha() and code not in RESERVED_CODES
}


def get_currency_name(currency: str) -> str:
    """Return the name in sentence case, such as "Mexican peso", which is CLDR's singular form."""
    return str(capfirst(numbers.get_currency_name(currency, count=1, locale=LOCALE)))


def list_country_currencies(country: str, on_date: date) -> list[str]:
    """Return the legal tender of `country` on `on_date` that a card can pay in."""
    currencies = numbers.get_territory_currencies(country, on_date)
    spendable_currencies = [currency for currency in currencies if currency in ISO_DECIMAL_PLACES]
    # A national currency's code starts with the country's code, as BTN does for Bhutan.
    return sorted(spendable_currencies, key=lambda currency: not currency.startswith(country))


def group_countries_by_currency(on_date: date) -> dict[str, list[str]]:
    countries_by_currency = defaultdict(list)
    for country in sorted(COUNTRY_NAMES):
        for currency in list_country_currencies(country, on_date):
            countries_by_currency[currency].append(country)
    return dict(countries_by_currency)


def describe_currencies(on_date: date) -> dict[str, dict[str, object]]:
    """Return each spendable currency's name and countries, as assets/currencies.json has them."""
    countries_by_currency = group_countries_by_currency(on_date)
    return {
        currency: {
            "name": get_currency_name(currency),
            "countries": countries_by_currency.get(currency, []),
        }
        for currency in sorted(ISO_DECIMAL_PLACES)
    }
