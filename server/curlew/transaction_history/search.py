"""Transaction search. The app repeats it offline; both run shared_cases/transaction_search.json."""

import re
from decimal import Decimal

from django.db.models import Count, Max, Min, Q, QuerySet

from curlew.core.pagination import DEFAULT_PAGE_SIZE
from curlew.core.search import TRIGRAM_LENGTH, normalize_search_text, split_at_punctuation
from curlew.ledger.models import Transaction
from curlew.ledger.search_index import build_exact_amount_key, build_whole_amount_key
from curlew.transaction_history.keywords import list_keyword_keys

# Shorter words match only the start of a word, so that "yen" does not find "Nguyen".
MIN_INNER_MATCH_LENGTH = 4
# The letters are what remains of a symbol or a code, as in "US$12" and "Rp150,000".
AMOUNT_PATTERN = re.compile(r"[a-z]{0,3}([0-9]+(?:\.[0-9]+)*)")
SAMPLE_ROW_COUNT = 1000
MAX_RARE_MATCH_COUNT = 200


def _list_amount_keys(word: str) -> list[str]:
    """Read `word` with its last separator as the decimal point, and as a thousands separator."""
    match = AMOUNT_PATTERN.fullmatch(word)
    if match is None:
        return []
    groups = match[1].split(".")
    keys = []
    if len(groups) > 1:
        keys.append(build_exact_amount_key(Decimal(f"{''.join(groups[:-1])}.{groups[-1]}")))
    if len(groups) == 1 or len(groups[-1]) == 3:
        keys.append(build_whole_amount_key(Decimal("".join(groups))))
    return keys


def _build_text_condition(word: str) -> Q:
    if word.isascii():
        is_prefix = len(word) < MIN_INNER_MATCH_LENGTH or word[0].isdigit()
    else:
        # The trigram index finds one or two characters only at the start of a word. In
        # `search_text` every non-ASCII character starts one.
        is_prefix = len(word) < TRIGRAM_LENGTH and not word[0].isascii()
    return Q(search_text__contains=f" {word}" if is_prefix else word)


def _build_word_condition(parts: list[str]) -> Q:
    """Match a word, which punctuation divides into `parts`, as text, an amount or a keyword."""
    word = "".join(parts)
    condition = _build_text_condition(word)
    if len(parts) > 1:
        condition |= Q(*map(_build_text_condition, parts))
    if keys := _list_amount_keys(word) + list_keyword_keys(word):
        condition |= Q(search_keys__overlap=keys)
    return condition


def _is_frequent(transactions: QuerySet[Transaction], condition: Q) -> bool:
    """Return whether the newest `transactions` have more than a page that matches `condition`."""
    sample = transactions.order_by("-created_at", "-id")[:SAMPLE_ROW_COUNT]
    row_count: int = sample.aggregate(row_count=Count("id", filter=condition))["row_count"]
    return row_count > DEFAULT_PAGE_SIZE


def filter_by_search(transactions: QuerySet[Transaction], search: str) -> QuerySet[Transaction]:
    """Keep the rows that match each word of `search`."""
    words = filter(None, map(split_at_punctuation, normalize_search_text(search).split()))
    condition = Q(*map(_build_word_condition, words))
    matches = transactions.filter(condition)
    if not condition or _is_frequent(transactions, condition):
        return matches

    # For frequent words, PostgreSQL scans newest first until the page is full, which reads the
    # whole history if few recent rows match. The bounds make it start and end at a match.
    # Count makes this query use the search indexes; Min and Max alone would run the same scan.
    summary = matches.aggregate(
        row_count=Count("*"), oldest_at=Min("created_at"), newest_at=Max("created_at")
    )
    if summary["row_count"] == 0:
        return matches.none()
    if summary["row_count"] <= MAX_RARE_MATCH_COUNT:
        # PostgreSQL overestimates a rare key's rows, and would scan everything within the bounds.
        return transactions.filter(id__in=list(matches.values_list("id", flat=True)))
    return matches.filter(created_at__range=(summary["oldest_at"], summary["newest_at"]))
