from django.db.models import Q, QuerySet

from curlew.core.search import normalize_search_text
from curlew.ledger.models import Transaction

TRIGRAM_LENGTH = 3


def _build_word_condition(word: str) -> Q:
    # The trigram index finds one or two letters only at the start of a word. Scripts with no
    # spaces, such as Japanese, have to match anywhere.
    is_prefix = len(word) < TRIGRAM_LENGTH and word.isascii()
    return Q(search_text__contains=f" {word}" if is_prefix else word)


def filter_by_search(transactions: QuerySet[Transaction], search: str) -> QuerySet[Transaction]:
    """Keep the rows whose merchant, city, counterparty or reference have each word of `search`."""
    words = normalize_search_text(search).split()
    return transactions.filter(*(_build_word_condition(word) for word in words))
