"""A group's expenses and payments as CSV. Each member's column sums to their balance."""

import csv
import io
from collections import defaultdict
from collections.abc import Mapping
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import slugify

from curlew.core.csv_cells import CSV_ENCODING, build_amount_cell, escape_formula
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.core.rate_limits import RateLimit
from curlew.core.snapshots import read_one_snapshot
from curlew.groups.access import get_membership
from curlew.groups.models import Expense, ExpenseShare, Group, GroupPayment
from curlew.groups.selectors import list_payments
from curlew.users.models import User

COLUMNS = [
    "Date", "Type", "Title", "Category", "Paid by", "Paid to", "Method", "Amount", "Currency",
    "Units per AUD", "Amount (AUD)",
]  # fmt: skip
EXPORT_LIMIT = RateLimit("group_export", 30, timedelta(hours=1))
ZERO_CELL = build_amount_cell(ZERO, HOME_CURRENCY)

# Keyed by a name in COLUMNS or by a member's id, since two members can have one name.
Row = dict[str | UUID, str | Decimal]


def _load_balance_changes(expenses: QuerySet[Expense]) -> dict[UUID, dict[UUID, Decimal]]:
    """Return, by expense id and member id, the AUD that each expense adds to a balance.

    Shares are read as tuples, because a full group has 100,000.
    """
    changes: dict[UUID, dict[UUID, Decimal]] = {
        expense.id: defaultdict(Decimal, {expense.payer_member_id: expense.amount_aud})
        for expense in expenses
        if expense.payer_member_id is not None
    }
    shares = ExpenseShare.objects.filter(expense__in=expenses).order_by()
    share_rows = shares.values_list("expense_id", "member_id", "amount_aud")
    for expense_id, member_id, amount_aud in share_rows.iterator():
        changes[expense_id][member_id] -= amount_aud
    return changes


def _build_member_cells(group: Group, amounts_aud: Mapping[UUID, Decimal]) -> Row:
    return {member.id: amounts_aud.get(member.id, ZERO_CELL) for member in group.all_members}


def _build_expense_row(
    group: Group, expense: Expense, balance_changes: Mapping[UUID, Decimal]
) -> Row:
    return {
        "Date": expense.date.isoformat(),
        "Type": "Expense",
        "Title": escape_formula(expense.title),
        "Category": expense.get_category_display(),
        "Paid by": escape_formula(str(expense.payer_member)),
        "Method": expense.get_payment_method_display(),
        "Amount": build_amount_cell(expense.amount, expense.currency),
        "Currency": expense.currency,
        "Units per AUD": Decimal(f"{expense.units_per_aud.normalize():f}"),
        "Amount (AUD)": expense.amount_aud,
        **_build_member_cells(group, balance_changes),
    }


def _build_payment_row(group: Group, payment: GroupPayment) -> Row:
    amount_aud = payment.amount_aud
    balance_changes = {payment.from_member_id: amount_aud, payment.to_member_id: -amount_aud}
    return {
        "Date": timezone.localdate(payment.created_at).isoformat(),
        "Type": "Payment",
        "Paid by": escape_formula(payment.from_member.name),
        "Paid to": escape_formula(payment.to_member.name),
        "Method": "Curlew" if payment.is_from_wallet else "Another way",
        "Amount": amount_aud,
        "Currency": HOME_CURRENCY,
        "Amount (AUD)": amount_aud,
        **_build_member_cells(group, balance_changes),
    }


def _render_csv(group: Group) -> bytes:
    expenses = group.expenses.filter(deleted_at=None).select_related("payer_member")
    expenses = expenses.order_by("sort_key")
    changes = _load_balance_changes(expenses)
    payments = list_payments(group).filter(rejected_at=None).order_by("created_at")
    balances = {member.id: member.balance_aud for member in group.all_members}
    header: Row = {name: name for name in COLUMNS}
    header |= {member.id: escape_formula(member.name) for member in group.all_members}

    output = io.StringIO()
    writer = csv.DictWriter(output, list(header), quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(header)
    writer.writerows(
        _build_expense_row(group, expense, changes[expense.id]) for expense in expenses
    )
    writer.writerows(_build_payment_row(group, payment) for payment in payments)
    writer.writerow({"Type": "Balance", **_build_member_cells(group, balances)})
    return output.getvalue().encode(CSV_ENCODING)


def build_export_file_name(group: Group) -> str:
    return f"curlew-{slugify(group.name) or 'group'}.csv"


def export_group(*, user: User, group_id: UUID) -> tuple[str, bytes]:
    """Return the file's name and content."""
    EXPORT_LIMIT.record_attempt(user.id)
    with read_one_snapshot():
        group = get_membership(user=user, group_id=group_id).group
        return build_export_file_name(group), _render_csv(group)
