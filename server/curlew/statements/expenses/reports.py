from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from operator import itemgetter

from django.db.models import Q

from curlew.annotations.models import ReceiptFile
from curlew.core.money import ZERO
from curlew.statements.expenses.rows import ExpenseRow
from curlew.statements.periods import Period
from curlew.users.models import User


@dataclass(frozen=True)
class ExpenseReport:
    user: User
    period: Period
    is_work_only: bool
    rows: list[ExpenseRow]

    @property
    def row_count(self) -> int:
        return len(self.rows)

    @property
    def total_aud(self) -> Decimal:
        return sum((row.cost.cost_aud for row in self.rows), ZERO)

    @property
    def pending_aud(self) -> Decimal:
        # Of a deposit, `cost_aud` has only the part that has been charged.
        rows = (row for row in self.rows if row.is_pending and not row.cost.is_deposit)
        return sum((row.cost.cost_aud for row in rows), ZERO)

    @property
    def deposit_aud(self) -> Decimal:
        return sum((row.cost.deposit_aud for row in self.rows), ZERO)

    @property
    def category_totals(self) -> list[tuple[str, Decimal]]:
        """Each category with any cost, largest first."""
        totals: dict[str, Decimal] = defaultdict(Decimal)
        for row in self.rows:
            if row.cost.cost_aud:
                totals[row.cost.category] += row.cost.cost_aud
        return sorted(totals.items(), key=itemgetter(1), reverse=True)


@dataclass(frozen=True)
class RowReceipt:
    row: ExpenseRow
    # Both start at 1.
    row_number: int
    receipt_number: int
    file: ReceiptFile


def list_receipts(report: ExpenseReport) -> list[RowReceipt]:
    """Return the user's own receipts, in the order of their rows."""
    costs = [row.cost for row in report.rows if row.receipt_count]
    files = report.user.receipt_files.filter(
        Q(transaction__in=[cost.transaction_id for cost in costs if cost.transaction_id])
        | Q(expense__in=[cost.expense_id for cost in costs if cost.expense_id])
    )
    files_by_subject = defaultdict(list)
    for file in files.defer("thumbnail"):
        files_by_subject[file.transaction_id, file.expense_id].append(file)
    return [
        RowReceipt(row, row_number, receipt_number, file)
        for row_number, row in enumerate(report.rows, 1)
        for receipt_number, file in enumerate(
            files_by_subject[row.cost.transaction_id, row.cost.expense_id], 1
        )
    ]
