"""The names by which users search for a country."""

from collections.abc import Iterator

from babel import Locale

LOCALE = Locale("en", "AU")

# These add to the names in the Unicode CLDR.
OTHER_NAMES_BY_COUNTRY = {
    "AE": ["uae", "dubai"],
    "CZ": ["czech republic"],
    "GB": ["uk", "britain", "england", "scotland", "wales"],
    "ID": ["bali"],
    "MO": ["macau"],
    "NL": ["holland"],
    "NZ": ["nz"],
    "PG": ["png"],
    "SZ": ["swaziland"],
    "TR": ["turkey"],
    "US": ["us", "usa", "america"],
}


def iterate_country_names() -> Iterator[tuple[str, str]]:
    """Yield each country's code with each of its names."""
    for country, name in LOCALE.territories.items():
        # The other codes are those of continents and regions.
        if country.isalpha():
            yield country, name
    for country, names in OTHER_NAMES_BY_COUNTRY.items():
        for name in names:
            yield country, name
