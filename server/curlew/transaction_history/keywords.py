"""The words with which users name a kind, state, category, currency, country or destination.

The app's copy is assets/search-keywords.json, which `npm run generate:keywords` writes.
"""

from collections import defaultdict
from collections.abc import Iterator
from functools import cache

from babel.numbers import get_currency_name

from curlew.core.country_names import LOCALE, iterate_country_names
from curlew.core.currencies import ISO_DECIMAL_PLACES
from curlew.core.destination_names import DESTINATION_NAMES_BY_COUNTRY
from curlew.core.search import normalize_search_text, split_at_punctuation

MIN_PREFIX_LENGTH = 4

# For currencies, these add to their names in the Unicode CLDR.
WORDS_BY_KEY = {
    "kind:card_purchase": "card payment payments purchase purchases",
    "kind:cashback": "cash back cashback",
    "kind:dispute_credit": "dispute disputes credit",
    "kind:load": "load loads loaded top-up",
    "kind:receive": "receive received",
    "kind:refund": "refund refunds refunded",
    "kind:send": "send sent transfer transfers",
    "kind:split_payment": "split splits bill",
    "kind:swap": "swap swaps swapped exchange",
    "state:declined": "declined",
    "state:pending": "pending hold holds",
    "state:reversed": "reversed",
    "category:accommodation": "accommodation stay stays",
    "category:drinks": "drink drinks",
    "category:food": "food",
    "category:other": "other",
    "category:transport": "transport",
    "tag:cash": "cash atm withdrawal withdrawals",
    "tag:work": "work",
    "currency:AUD": "aussie",
    "currency:CNY": "renminbi rmb",
    "currency:EUR": "europe",
    "currency:GBP": "sterling quid",
    "currency:NZD": "kiwi",
}


def _iterate_names() -> Iterator[tuple[str, str]]:
    """Yield each key with a text that names it."""
    yield from WORDS_BY_KEY.items()
    # Only the pickers match these keys: a search for "tokyo" must not find a purchase in Osaka.
    for country, names_text in DESTINATION_NAMES_BY_COUNTRY.items():
        yield f"destination:{country}", names_text
    for country, name in iterate_country_names():
        yield f"country:{country}", name
    for currency in ISO_DECIMAL_PLACES:
        names = [get_currency_name(currency, count, LOCALE) for count in (1, 2)]
        yield f"currency:{currency}", " ".join([currency, *names])


@cache
def get_keys_by_keyword() -> dict[str, list[str]]:
    keys_by_keyword = defaultdict(set)
    for key, name in _iterate_names():
        for word in normalize_search_text(name).split():
            parts = split_at_punctuation(word)
            for keyword in [*parts, "".join(parts)]:
                if len(keyword) > 1:
                    keys_by_keyword[keyword].add(key)
    return {keyword: sorted(keys_by_keyword[keyword]) for keyword in sorted(keys_by_keyword)}


def list_keyword_keys(word: str) -> list[str]:
    """Return the keys of the keyword `word`, or else of the keywords that start with it."""
    keys_by_keyword = get_keys_by_keyword()
    if word in keys_by_keyword or len(word) < MIN_PREFIX_LENGTH:
        return keys_by_keyword.get(word, [])
    return [
        key for keyword, keys in keys_by_keyword.items() if keyword.startswith(word) for key in keys
    ]
