from django.db.models import Count, Max, Q, QuerySet

from curlew.core.search import TRIGRAM_LENGTH, normalize_search_text
from curlew.ledger.models import Transaction


def _build_word_condition(word: str) -> Q:
    # The trigram index finds one or two characters only at the start of a word. In `search_text`
    # every non-ASCII character starts one.
    is_prefix = len(word) < TRIGRAM_LENGTH and (word.isascii() or not word[0].isascii())
    return Q(search_text__contains=f" {word}" if is_prefix else word)


def filter_by_search(transactions: QuerySet[Transaction], search: str) -> QuerySet[Transaction]:
    """Keep the rows whose merchant, city, counterparty or reference have each word of `search`."""
    words = normalize_search_text(search).split()
    if not words:
        return transactions
    matches = transactions.filter(*map(_build_word_condition, words))

    # For frequent words, PostgreSQL scans newest first until the page is full, which reads the
    # whole history if no recent row matches. The bound `newest_at` makes it start at a match.
    # Count makes this query use the trigram index; Max alone would run the same scan.
    summary = matches.aggregate(row_count=Count("*"), newest_at=Max("created_at"))
    if summary["row_count"] == 0:
        return matches.none()
    return matches.filter(created_at__lte=summary["newest_at"])
