"""Applies the difference between two versions of an expense to its group."""

from collections import defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from curlew.core.money import ZERO, format_app_money
from curlew.groups.balances import apply_balance_changes, compute_balance_changes
from curlew.groups.changes import FieldTexts, list_field_changes, record_change
from curlew.groups.models import ChangedField, ChangeKind, Expense, GroupChange, GroupMember
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change


@dataclass(frozen=True)
class ExpenseSnapshot:
    """What an expense adds to its group. The defaults are those of a new or deleted expense."""

    expense_count: int = 0
    amount_aud: Decimal = ZERO
    balance_changes: dict[UUID, Decimal] = field(default_factory=lambda: defaultdict(Decimal))
    texts: FieldTexts = field(default_factory=dict)


def take_snapshot(expense: Expense) -> ExpenseSnapshot:
    if expense.is_deleted:
        return ExpenseSnapshot()
    shares = expense.shares.select_related("member")
    texts = {
        ChangedField.TITLE: expense.title,
        ChangedField.AMOUNT: format_app_money(expense.amount, expense.currency),
        ChangedField.RATE: f"{round(expense.units_per_aud, 6).normalize():f}",
        ChangedField.CATEGORY: expense.get_category_display(),
        ChangedField.DATE: f"{expense.date:%-d %b %Y}",
        ChangedField.PAYER: expense.payer_member.name if expense.payer_member else "",
        ChangedField.PAYMENT_METHOD: expense.get_payment_method_display(),
        ChangedField.MODE: expense.get_mode_display(),
        ChangedField.SHARES: "; ".join(
            f"{share.member.name} {format_app_money(share.amount, expense.currency)}"
            for share in shares
        ),
    }
    return ExpenseSnapshot(1, expense.amount_aud, compute_balance_changes(expense, shares), texts)


def record_revision(
    expense: Expense, before: ExpenseSnapshot, kind: ChangeKind, actor: GroupMember | None
) -> None:
    """Version and log the saved `expense` if it differs from `before`. Its group is locked."""
    after = take_snapshot(expense)
    if after == before:
        return
    expense.version += 1
    expense.save(update_fields=["version"])
    group = expense.group
    if group is None:
        publish_account_change(user_id=expense.author_id, resources=[Resource.GROUPS])
        return

    group.expense_count += after.expense_count - before.expense_count
    group.total_aud += after.amount_aud - before.amount_aud
    differences = {
        member.id: after.balance_changes[member.id] - before.balance_changes[member.id]
        for member in group.all_members
    }
    change = GroupChange(
        group=group,
        kind=kind,
        actor=actor,
        subject_name=expense.title,
        expense=expense,
        amount_aud=expense.amount_aud,
        field_changes=list_field_changes(before.texts, after.texts),
    )
    record_change(change, notified_members=apply_balance_changes(group, differences))
