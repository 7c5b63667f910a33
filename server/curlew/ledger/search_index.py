"""Builds what a Transaction stores for search: text to match in part, and keys to match whole.

After a change here, existing rows need a data migration.
"""

from collections.abc import Iterable
from decimal import Decimal

from curlew.core.search import (
    list_non_ascii_fragments,
    normalize_search_text,
    split_at_punctuation,
)


def build_search_text(display_name: str, other_texts: Iterable[str]) -> str:
    """Return the words of the texts, each after a space.

    "7-Eleven" is stored as "7", "eleven" and "7eleven", and the `display_name` "Uber Eats" also
    as "ubereats".
    """
    words = ["".join(split_at_punctuation(normalize_search_text(display_name).replace(" ", "")))]
    for word in normalize_search_text(" ".join([display_name, *other_texts])).split():
        parts = split_at_punctuation(word)
        words += [*parts, "".join(parts)]
    words += list_non_ascii_fragments(" ".join(words))
    return "".join(f" {word}" for word in dict.fromkeys(words) if word)


def build_exact_amount_key(amount: Decimal) -> str:
    return f"amount:{abs(amount).normalize():f}"


def build_whole_amount_key(amount: Decimal) -> str:
    """Return the key with which "49" finds 49.90."""
    return f"whole:{int(abs(amount))}"


def build_search_keys(
    *,
    amounts: Iterable[Decimal | None],
    currencies: Iterable[str],
    kind: str,
    state: str,
    category: str,
    country: str,
    is_cash: bool,
    is_work: bool,
) -> list[str]:
    """Return keys such as "amount:49.9", "category:food" and "country:FR"."""
    known_amounts = [amount for amount in amounts if amount is not None]
    named_values = [
        *(("currency", currency) for currency in currencies),
        ("kind", kind),
        ("state", state),
        ("category", category),
        ("country", country),
        ("tag", "cash" if is_cash else ""),
        ("tag", "work" if is_work else ""),
    ]
    return sorted(
        {
            *map(build_exact_amount_key, known_amounts),
            *map(build_whole_amount_key, known_amounts),
            *(f"{name}:{value}" for name, value in named_values if value),
        }
    )
