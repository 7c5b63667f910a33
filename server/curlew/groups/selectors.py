import datetime
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Q, QuerySet, Sum, prefetch_related_objects
from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from curlew.core.money import ZERO
from curlew.core.pagination import Page, paginate_queryset
from curlew.groups.access import get_membership, list_memberships
from curlew.groups.models import Expense, Group, GroupChange, GroupMember, GroupPayment, MemberState
from curlew.groups.shared_purchases import ShareablePurchase
from curlew.groups.suggestions import SuggestedPayment, suggest_payments
from curlew.rates.rate_table import get_indicative_rates
from curlew.splits.selectors import OutstandingTotal, get_split_summary
from curlew.users.models import User

EXPENSE_ORDERING = ("-sort_key", "-id")
MAX_LISTED_INVITATION_COUNT = 20


@dataclass(frozen=True)
class DayTotal:
    date: datetime.date
    total_aud: Decimal


@dataclass(frozen=True)
class ExpensePage(Page[Expense]):
    days: list[DayTotal]


@dataclass(frozen=True)
class GroupSummary:
    """A group as its member `viewer` sees it."""

    viewer: GroupMember

    @property
    def group(self) -> Group:
        return self.viewer.group

    @property
    def suggested_payments(self) -> list[SuggestedPayment]:
        return suggest_payments(self.group.current_members)


@dataclass(frozen=True)
class GroupDetail(GroupSummary):
    expenses: ExpensePage
    shareable_purchases: list[ShareablePurchase]


@dataclass(frozen=True)
class GroupOverview:
    groups: list[GroupSummary]
    invitations: list[GroupMember]
    owed_to_me_aud: Decimal
    owed_by_me_aud: Decimal

    @property
    def net_aud(self) -> Decimal:
        return self.owed_to_me_aud - self.owed_by_me_aud


def _sum_in_aud(totals: list[OutstandingTotal]) -> Decimal:
    rates = get_indicative_rates(total.currency for total in totals)
    return sum((rates.convert_to_aud(total.amount, total.currency) for total in totals), ZERO)


def get_overview(*, user: User) -> GroupOverview:
    memberships = list(list_memberships(user=user).order_by("-group__updated_at"))
    invitees = user.group_members.filter(state=MemberState.INVITED).select_related("group")
    invitations = list(invitees.order_by("-group__updated_at")[:MAX_LISTED_INVITATION_COUNT])
    prefetch_related_objects([*memberships, *invitations], "group__members__user")
    balances = [member.balance_aud for member in memberships]
    credit_aud = sum(balance for balance in balances if balance > 0)
    debt_aud = sum(-balance for balance in balances if balance < 0)
    splits = get_split_summary(user=user)
    return GroupOverview(
        groups=[GroupSummary(member) for member in memberships],
        invitations=invitations,
        owed_to_me_aud=credit_aud + _sum_in_aud(splits.owed_to_me),
        owed_by_me_aud=debt_aud + _sum_in_aud(splits.owed_by_me),
    )


def list_unsettled_memberships(*, user: User) -> QuerySet[GroupMember]:
    return list_memberships(user=user).exclude(balance_aud=0).order_by("group__name")


def list_visible_expenses(*, user: User) -> QuerySet[Expense]:
    """Return the user's personal expenses and those of their groups, deleted ones included."""
    group_ids = list_memberships(user=user).values("group_id")
    return Expense.objects.filter(Q(group=None, author=user) | Q(group__in=group_ids))


def get_expense(*, user: User, expense_id: UUID) -> Expense:
    return get_object_or_404(list_visible_expenses(user=user), id=expense_id)


def list_group_expenses(group: Group) -> QuerySet[Expense]:
    return group.expenses.filter(deleted_at=None).prefetch_related("shares")


def list_expenses(*, user: User, group_id: UUID | None) -> QuerySet[Expense]:
    """Return a group's expenses, or the user's personal ones if `group_id` is None."""
    if group_id is None:
        return user.expenses.filter(group=None, deleted_at=None).prefetch_related("shares")
    return list_group_expenses(get_membership(user=user, group_id=group_id).group)


def paginate_expenses(request: Request, expenses: QuerySet[Expense]) -> ExpensePage:
    page = paginate_queryset(request, expenses, EXPENSE_ORDERING)
    dated_expenses = expenses.filter(date__in={expense.date for expense in page.results})
    totals = dated_expenses.values_list("date").annotate(Sum("amount_aud")).order_by("-date")
    days = [DayTotal(date, total_aud) for date, total_aud in totals]
    return ExpensePage(page.results, page.next_cursor, days)


def list_payments(group: Group) -> QuerySet[GroupPayment]:
    return group.payments.select_related("from_member", "to_member")


def list_changes(group: Group, expense_id: UUID | None) -> QuerySet[GroupChange]:
    changes = group.changes.select_related("actor", "payment__from_member", "payment__to_member")
    if expense_id is None:
        return changes
    return changes.filter(expense=get_object_or_404(group.expenses, id=expense_id))
