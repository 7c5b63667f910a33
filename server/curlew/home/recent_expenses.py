"""Selects the cash expenses that Home lists among the recent transactions."""

from datetime import date, timedelta

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, OuterRef, QuerySet, UUIDField
from django.utils import timezone

from curlew.groups.access import list_memberships
from curlew.groups.models import Expense, PaymentMethod
from curlew.groups.selectors import EXPENSE_ORDERING
from curlew.users.models import User

RECENT_ROW_COUNT = 5
# `Expense.date` is local to the phone, so it can differ from the server's date by this much.
TIME_ZONE_MARGIN = timedelta(days=1)


def _list_latest_ids(expenses: QuerySet[Expense]) -> QuerySet:
    cash_expenses = expenses.filter(
        payment_method=PaymentMethod.CASH,
        source_transaction=None,
        deleted_at=None,
        date__lte=timezone.localdate() + TIME_ZONE_MARGIN,
    )
    return cash_expenses.order_by(*EXPENSE_ORDERING).values("id")[:RECENT_ROW_COUNT]


def _get_earliest_visible_date(user: User) -> date:
    """Return the date before which RECENT_ROW_COUNT transactions are newer than any expense."""
    rows = user.transactions.filter(parent=None).order_by("-created_at")
    times = list(rows.values_list("created_at", flat=True)[:RECENT_ROW_COUNT])
    if len(times) < RECENT_ROW_COUNT:
        return date.min
    return timezone.localdate(times[-1]) - TIME_ZONE_MARGIN


def list_recent_expenses(*, user: User) -> QuerySet[Expense]:
    """Return the latest expenses that `user` paid in cash, personal or in a current group."""
    personal_ids = _list_latest_ids(user.expenses.filter(group=None))
    # A subquery for each membership reads at most RECENT_ROW_COUNT rows of that group's history.
    paid_ids = ArraySubquery(_list_latest_ids(Expense.objects.filter(payer_member=OuterRef("id"))))
    group_expense_ids = list_memberships(user=user).values(
        expense_id=Func(paid_ids, function="unnest", output_field=UUIDField())
    )
    expenses = Expense.objects.filter(
        id__in=personal_ids.union(group_expense_ids, all=True),
        date__gte=_get_earliest_visible_date(user),
    )
    return expenses.order_by(*EXPENSE_ORDERING).prefetch_related("shares")[:RECENT_ROW_COUNT]
