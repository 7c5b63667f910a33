"""Reads what a user or an operator can see: balances, history, holds, cash back and the queue."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import NamedTuple
from uuid import UUID

from django.db import connection
from django.db.models import OuterRef, QuerySet, Sum

from curlew.cashback.models import CashbackEntry
from curlew.ledger.models import Account, Posting
from curlew.purchases.models import PurchaseCredit
from curlew.users.models import User
from tests.state_machine.amounts import ZERO, Amounts, sum_amounts

CREDIT_ROW_KINDS = ("refund", "dispute_credit")


class HistoryRow(NamedTuple):
    id: UUID
    parent_id: UUID | None
    kind: str
    state: str
    merchant_name: str
    currency: str
    amount: Decimal
    local_currency: str
    local_amount: Decimal | None

    @property
    def is_in_balance(self) -> bool:
        """A pending debit is already deducted, and a pending credit cannot be spent yet."""
        return self.state == "settled" or (self.state == "pending" and self.amount < 0)


class Hold(NamedTuple):
    merchant_name: str
    currency: str
    # Zero once the hold has ended.
    amount: Decimal


class AudRecord(NamedTuple):
    """A cash back entry, or a refund in the operators' queue."""

    id: UUID
    merchant_name: str
    state: str
    amount_aud: Decimal


def _sum_by_state(records: set[AudRecord], states: tuple[str, ...]) -> Decimal:
    return sum((record.amount_aud for record in records if record.state in states), ZERO)


@dataclass(frozen=True)
class Snapshot:
    balances: Amounts
    rows: set[HistoryRow]
    holds: set[Hold]
    cashback_entries: set[AudRecord]
    excess_refunds: set[AudRecord]

    def filter_by_merchant(self, name: str) -> "Snapshot":
        groups = [self.rows, self.holds, self.cashback_entries, self.excess_refunds]
        matches = [{item for item in group if item.merchant_name == name} for group in groups]
        return Snapshot(self.balances, *matches)

    def get_balance(self, currency: str) -> Decimal:
        return self.balances.get(currency, ZERO)

    def sum_rows(self, *kinds: str) -> Amounts:
        """Return what the history rows of `kinds`, or of every kind, add to the balances."""
        rows = [row for row in self.rows if row.kind in kinds or not kinds]
        return sum_amounts((row.currency, row.amount) for row in rows if row.is_in_balance)

    def sum_holds(self) -> Amounts:
        return sum_amounts((hold.currency, hold.amount) for hold in self.holds)

    def sum_cashback(self, *states: str) -> Decimal:
        return _sum_by_state(self.cashback_entries, states)

    def sum_excess_refunds(self, *states: str) -> Decimal:
        return _sum_by_state(self.excess_refunds, states)


class CompiledQuery:
    """A query that runs after every step. Compiling it takes longer than running it."""

    def __init__(self, rows: QuerySet) -> None:
        self._sql, self._params = rows.query.sql_with_params()

    def fetch_rows(self) -> list[tuple]:
        with connection.cursor() as cursor:
            cursor.execute(self._sql, self._params)
            return cursor.fetchall()


@cache
def _compile_snapshot_queries(user: User) -> list[CompiledQuery]:
    holds = Posting.objects.filter(wallet__user=user, account=Account.HELD)
    cashback_entries = CashbackEntry.objects.filter(user=user)
    credits = PurchaseCredit.objects.filter(
        user=user, authorization_ref=OuterRef("authorization_ref")
    )
    refunds = user.excess_refunds.annotate(
        merchant_name=credits.values("transaction__merchant_name")[:1]
    )
    queries = [
        user.wallets.values_list("currency", "balance"),
        user.transactions.values_list(*HistoryRow._fields),
        holds.values_list("transaction__merchant_name", "currency").annotate(Sum("amount")),
        cashback_entries.values_list("id", "transaction__merchant_name", "state", "amount_aud"),
        refunds.values_list("id", "merchant_name", "state", "amount_aud"),
    ]
    return [CompiledQuery(query) for query in queries]


def take_snapshot(user: User) -> Snapshot:
    results = [query.fetch_rows() for query in _compile_snapshot_queries(user)]
    balances, rows, holds, cashback_entries, excess_refunds = results
    return Snapshot(
        balances=sum_amounts(balances),
        rows=set(map(HistoryRow._make, rows)),
        holds=set(map(Hold._make, holds)),
        cashback_entries=set(map(AudRecord._make, cashback_entries)),
        excess_refunds=set(map(AudRecord._make, excess_refunds)),
    )
