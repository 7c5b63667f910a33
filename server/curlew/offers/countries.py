"""Finds countries by the names that partners and users write."""

from collections import defaultdict
from functools import cache

from curlew.core.country_names import iterate_country_names
from curlew.offers.words import split_words
from curlew.rates.currency_locales import COUNTRY_NAMES


def _list_names() -> list[tuple[str, list[str]]]:
    return [
        (country, split_words(name))
        for country, name in iterate_country_names()
        if country in COUNTRY_NAMES
    ]


@cache
def _get_countries_by_name() -> dict[str, str]:
    return {" ".join(words): country for country, words in _list_names()}


@cache
def get_countries_by_word() -> dict[str, set[str]]:
    countries_by_word = defaultdict(set)
    for country, words in _list_names():
        for word in words:
            countries_by_word[word].add(country)
    return dict(countries_by_word)


def find_country(text: str) -> str | None:
    """Return the code of the country whose code or whole name is `text`."""
    if text.upper() in COUNTRY_NAMES:
        return text.upper()
    return _get_countries_by_name().get(" ".join(split_words(text)))


def list_countries_by_prefix(text: str) -> list[str]:
    """Return the codes of the countries with a name that starts with `text`."""
    prefix = " ".join(split_words(text))
    return [
        country for name, country in _get_countries_by_name().items() if name.startswith(prefix)
    ]
