from datetime import datetime

from django.db.models import Count, Max, Q, QuerySet

from curlew.core.search import TRIGRAM_LENGTH, normalize_search_text
from curlew.ledger.models import Transaction

RECENT_ROW_COUNT = 1000


def _build_word_condition(word: str) -> Q:
    # The trigram index finds one or two characters only at the start of a word. In `search_text`
    # every non-ASCII character starts one.
    is_prefix = len(word) < TRIGRAM_LENGTH and (word.isascii() or not word[0].isascii())
    return Q(search_text__contains=f" {word}" if is_prefix else word)


def _find_timestamp(transactions: QuerySet[Transaction], offset: int = 0) -> datetime | None:
    """Return `created_at` of the row that is `offset` rows older than the newest."""
    timestamps = transactions.order_by("-created_at").values_list("created_at", flat=True)
    return timestamps[offset:].first()


def _skip_to_newest_match(
    transactions: QuerySet[Transaction], matches: QuerySet[Transaction]
) -> QuerySet[Transaction]:
    """Return `matches`, bounded by the time of the newest one if none is recent.

    For a word that is frequent in the whole table, PostgreSQL reads the user's rows newest first
    until the page is full. With no bound, a word from an old trip reads every row since.
    """
    recent_since = _find_timestamp(transactions, offset=RECENT_ROW_COUNT)
    if recent_since is None or _find_timestamp(matches.filter(created_at__gte=recent_since)):
        return matches

    # Count keeps PostgreSQL on the trigram index; Max alone becomes the same newest-first scan.
    summary = matches.aggregate(row_count=Count("*"), newest_at=Max("created_at"))
    if summary["row_count"] == 0:
        return matches.none()
    return matches.filter(created_at__lte=summary["newest_at"])


def filter_by_search(transactions: QuerySet[Transaction], search: str) -> QuerySet[Transaction]:
    """Keep the rows whose merchant, city, counterparty or reference have each word of `search`."""
    words = normalize_search_text(search).split()
    matches = transactions.filter(*(_build_word_condition(word) for word in words))
    return _skip_to_newest_match(transactions, matches) if words else matches
