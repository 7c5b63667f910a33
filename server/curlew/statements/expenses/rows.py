"""Adds a user's annotations and each purchase's state to the costs that `trips` defines."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models.functions import Coalesce

from curlew.core.batches import split_into_batches
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction, TransactionState
from curlew.statements.periods import Period
from curlew.trips.costs.items import CASH_CATEGORY, Cost, CostSource
from curlew.trips.costs.selectors import get_trip_costs, iterate_costs
from curlew.users.models import User

BATCH_SIZE = 1_000
SOURCE_LABELS = {
    CostSource.PURCHASE: "Card purchase",
    CostSource.SPLIT: "Split bill",
    CostSource.EXPENSE: "Expense",
    CostSource.CASH_COUNT: "Cash count",
}

# Keyword arguments of ExpenseRow, by the id of a transaction or an expense.
FieldsById = dict[UUID | None, dict[str, Any]]


@dataclass(frozen=True)
class ExpenseRow:
    cost: Cost
    note: str = ""
    is_work: bool = False
    receipt_count: int = 0
    state: str = TransactionState.SETTLED
    # Refunds and dispute credits of the user's own purchase. `cost` is already net of them.
    refunded_amount: Decimal = ZERO
    refunded_aud: Decimal = ZERO

    @property
    def is_withdrawal(self) -> bool:
        return self.cost.source == CostSource.PURCHASE and self.cost.category == CASH_CATEGORY

    @property
    def is_pending(self) -> bool:
        return self.state == TransactionState.PENDING

    @property
    def type_label(self) -> str:
        return "Cash withdrawal" if self.is_withdrawal else SOURCE_LABELS[self.cost.source]

    @property
    def status_label(self) -> str:
        """Empty unless the amounts can still change or differ from the receipt."""
        if self.cost.is_deposit:
            return "Deposit on hold"
        if self.is_pending:
            return "Pending"
        if self.refunded_amount:
            return "Partly refunded" if self.cost.price_aud else "Refunded"
        return ""


def _load_transaction_fields(costs: list[Cost]) -> FieldsById:
    ids = [cost.transaction_id for cost in costs if cost.transaction_id]
    rows: Iterable[Any] = Transaction.objects.filter(id__in=ids).values(
        "id",
        "note",
        "is_work",
        "receipt_count",
        "state",
        refunded_amount=Coalesce("purchase__credited_local_amount", ZERO),
        refunded_aud=Coalesce("purchase__credited_amount_aud", ZERO),
    )
    return {row.pop("id"): row for row in rows}


def _load_expense_fields(user: User, costs: list[Cost]) -> FieldsById:
    ids = [cost.expense_id for cost in costs if cost.expense_id]
    rows: Iterable[Any] = user.expense_annotations.filter(expense__in=ids).values(
        "expense_id", "note", "is_work", "receipt_count"
    )
    return {row.pop("expense_id"): row for row in rows}


def _list_costs(user: User, period: Period) -> Iterable[Cost]:
    if period.trip:
        return reversed(get_trip_costs(period.trip).costs)
    dates = period.dates
    return iterate_costs(user=user, first_date=dates.start_date, last_date=dates.end_date)


def iterate_expense_rows(*, user: User, period: Period, is_work_only: bool) -> Iterator[ExpenseRow]:
    """Yield the rows oldest first, without the purchases that were released or reversed."""
    for batch in split_into_batches(_list_costs(user, period), BATCH_SIZE):
        transaction_fields = _load_transaction_fields(batch)
        expense_fields = _load_expense_fields(user, batch)
        for cost in batch:
            fields = transaction_fields.get(cost.transaction_id) or expense_fields.get(
                cost.expense_id
            )
            row = ExpenseRow(cost, **fields or {})
            if row.state != TransactionState.REVERSED and (row.is_work or not is_work_only):
                yield row
