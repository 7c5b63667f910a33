"""Checks the ledger's invariants on a live database. It takes no row locks."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db import connection
from django.db.models import F, OuterRef, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.db.transaction import atomic

from curlew.core.money import ZERO
from curlew.ledger.models import Account, Posting, Wallet
from curlew.purchases.models import Purchase


@dataclass(frozen=True)
class LedgerViolation:
    invariant: str
    # A currency code or a wallet id.
    subject: str
    expected: Decimal
    actual: Decimal

    def __str__(self) -> str:
        return f"{self.invariant}: {self.subject} has {self.actual}, expected {self.expected}"


def _find_unbalanced_currencies() -> Iterator[LedgerViolation]:
    totals = Posting.objects.values_list("currency").annotate(total=Sum("amount"))
    for currency, total in totals.exclude(total=ZERO):
        yield LedgerViolation("currency_sums_to_zero", currency, expected=ZERO, actual=total)


def _select_posting_total(account: Account) -> QuerySet[Any, Any]:
    postings = Posting.objects.filter(
        wallet=OuterRef("id"), currency=OuterRef("currency"), account=account
    )
    return postings.values("wallet").annotate(total=Sum("amount")).values("total")


def _select_open_hold_total() -> QuerySet[Any, Any]:
    purchases = Purchase.objects.filter(
        user=OuterRef("user"), transaction__wallet=OuterRef("id"), hold_release_at__isnull=False
    )
    return purchases.values("user").annotate(total=Sum("held_amount")).values("total")


def _find_wallet_mismatches(
    invariant: str, field_name: str, expected_total: QuerySet[Any, Any]
) -> Iterator[LedgerViolation]:
    wallets = Wallet.objects.annotate(expected=Coalesce(Subquery(expected_total), ZERO))
    mismatches = wallets.exclude(expected=F(field_name)).values_list("id", "expected", field_name)
    for wallet_id, expected, actual in mismatches:
        yield LedgerViolation(invariant, str(wallet_id), expected, actual)


def find_ledger_violations() -> list[LedgerViolation]:
    """Return every violation in one snapshot, or as the caller's open transaction sees them."""
    is_own_transaction = not connection.in_atomic_block
    with atomic():
        if is_own_transaction:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        return [
            *_find_unbalanced_currencies(),
            *_find_wallet_mismatches(
                "balance_equals_postings", "balance", _select_posting_total(Account.AVAILABLE)
            ),
            *_find_wallet_mismatches(
                "held_amount_equals_postings", "held_amount", _select_posting_total(Account.HELD)
            ),
            *_find_wallet_mismatches(
                "held_amount_equals_open_authorizations", "held_amount", _select_open_hold_total()
            ),
        ]
