"""Checks the ledger's invariants while the database is in use. It takes no row locks."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Case, F, OuterRef, QuerySet, Subquery, Sum, Value, When
from django.db.models.functions import Coalesce
from django.db.models.lookups import Exact

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.core.snapshots import read_one_snapshot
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


def _select_unbalanced_currencies() -> QuerySet[Any, Any]:
    totals = Posting.objects.values_list("currency").annotate(
        expected=Value(ZERO), total=Sum("amount")
    )
    return totals.exclude(total=ZERO)


def _select_posting_total(account: Account) -> QuerySet[Any, Any]:
    postings = Posting.objects.filter(
        wallet=OuterRef("id"), currency=OuterRef("currency"), account=account
    )
    return postings.values("wallet").annotate(total=Sum("amount")).values("total")


def _select_open_hold_total() -> QuerySet[Any, Any]:
    purchases = Purchase.objects.filter(user=OuterRef("user"), hold_release_at__isnull=False)
    held_amount = Case(
        When(transaction__wallet=OuterRef("id"), then="held_amount"),
        When(Exact(Value(HOME_CURRENCY), OuterRef("currency")), then="fallback_held_amount_aud"),
    )
    return purchases.values("user").annotate(total=Sum(held_amount)).values("total")


def _select_wallet_mismatches(
    field_name: str, expected_total: QuerySet[Any, Any]
) -> QuerySet[Any, Any]:
    wallets = Wallet.objects.annotate(expected=Coalesce(Subquery(expected_total), ZERO))
    return wallets.exclude(expected=F(field_name)).values_list("id", "expected", field_name)


def build_violation_queries() -> dict[str, QuerySet[Any, Any]]:
    """Return, by invariant, a query for the `(subject, expected, actual)` rows that violate it."""
    return {
        "currency_sums_to_zero": _select_unbalanced_currencies(),
        "balance_equals_postings": _select_wallet_mismatches(
            "balance", _select_posting_total(Account.AVAILABLE)
        ),
        "held_amount_equals_postings": _select_wallet_mismatches(
            "held_amount", _select_posting_total(Account.HELD)
        ),
        "held_amount_equals_open_authorizations": _select_wallet_mismatches(
            "held_amount", _select_open_hold_total()
        ),
    }


def find_ledger_violations() -> list[LedgerViolation]:
    """Return every violation in one snapshot, or as the caller's open transaction sees them."""
    with read_one_snapshot():
        return [
            LedgerViolation(invariant, str(subject), expected, actual)
            for invariant, rows in build_violation_queries().items()
            for subject, expected, actual in rows
        ]
