from django.db.models import Count, Max, Q, QuerySet

from curlew.core.search import TRIGRAM_LENGTH, normalize_search_text
from curlew.ledger.models import Transaction

RECENT_ROW_COUNT = 1000


def _build_word_condition(word: str) -> Q:
    # The trigram index finds one or two characters only at the start of a word. In `search_text`
    # every non-ASCII character starts one.
    is_prefix = len(word) < TRIGRAM_LENGTH and (word.isascii() or not word[0].isascii())
    return Q(search_text__contains=f" {word}" if is_prefix else word)


def _skip_to_newest_match(
    transactions: QuerySet[Transaction], condition: Q
) -> QuerySet[Transaction]:
    """Return the rows that meet `condition`, bounded by the newest one's time if none is recent.

    For a word that is frequent in the whole table, PostgreSQL reads the user's rows newest first
    until the page is full. With no bound, a word from an old trip reads every row since.
    """
    matches = transactions.filter(condition)
    recent = transactions.order_by("-created_at")[: RECENT_ROW_COUNT + 1].aggregate(
        row_count=Count("id"), match_count=Count("id", filter=condition)
    )
    if recent["row_count"] <= RECENT_ROW_COUNT or recent["match_count"] > 0:
        return matches

    # Count keeps PostgreSQL on the trigram index; Max alone becomes the same newest-first scan.
    summary = matches.aggregate(row_count=Count("*"), newest_at=Max("created_at"))
    if summary["row_count"] == 0:
        return matches.none()
    return matches.filter(created_at__lte=summary["newest_at"])


def filter_by_search(transactions: QuerySet[Transaction], search: str) -> QuerySet[Transaction]:
    """Keep the rows whose merchant, city, counterparty or reference have each word of `search`."""
    words = normalize_search_text(search).split()
    if not words:
        return transactions
    return _skip_to_newest_match(transactions, Q(*map(_build_word_condition, words)))
