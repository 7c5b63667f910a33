"""Loads the purchases, splits and expenses behind a user's costs, in a fixed number of queries."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import UTC, date, timedelta
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Prefetch, Q, prefetch_related_objects
from django.db.models.functions import Coalesce

from curlew.core.lookups import InUuidArray
from curlew.groups.expenses import TIMESTAMP_BIT_COUNT
from curlew.groups.models import Expense, ExpenseShare, GroupMember, MemberState
from curlew.splits.models import BillSplit, ShareState, SplitShare
from curlew.trips.costs.purchase_rows import PurchaseRow, load_purchase_rows
from curlew.trips.date_range import MAX_DATE_DIFFERENCE, WRAP_UP_PERIOD, DateRange
from curlew.users.models import User


@dataclass(frozen=True)
class CostScope:
    """Selects records. It can select more than the caller needs, since it ignores time zones."""

    # Inclusive pairs of local dates.
    periods: Sequence[tuple[date, date]] = ()
    # Of purchases' transactions, splits and expenses.
    ids: Collection[UUID] = ()
    # Selects all expenses of the groups that are linked to these trips.
    trip_ids: Collection[UUID] = ()
    # Omits the purchases of `periods` that are not withdrawals.
    is_cash_only: bool = False

    def build_time_filter(self, field_name: str, extension: timedelta = timedelta()) -> Q:
        """Match an instant in any time zone's `periods`, or within `extension` after one."""
        condition = Q(pk__in=[])
        for first_date, last_date in self.periods:
            dates = DateRange(
                first_date - MAX_DATE_DIFFERENCE, last_date + extension + MAX_DATE_DIFFERENCE, UTC
            )
            condition |= Q(**{f"{field_name}__range": (dates.starts_at, dates.ends_at)})
        return condition

    def build_expense_date_filter(self, margin: timedelta = timedelta()) -> Q:
        # Expenses are indexed by `sort_key`, whose high bits are their date.
        condition = Q(pk__in=[])
        for first_date, last_date in self.periods:
            condition |= Q(
                sort_key__gte=(first_date - margin).toordinal() << TIMESTAMP_BIT_COUNT,
                sort_key__lt=((last_date + margin).toordinal() + 1) << TIMESTAMP_BIT_COUNT,
            )
        return condition


@dataclass(frozen=True)
class CostRecords:
    user: User
    # By transaction id. Includes the purchases of other users that `splits` and `expenses` share.
    purchases: dict[UUID, PurchaseRow]
    splits: list[BillSplit]
    expenses: list[Expense]
    # The user's member of each group, by group id.
    members: dict[UUID, GroupMember]

    def get_linked_trip_id(self, expense: Expense) -> UUID | None:
        member = self.members.get(expense.group_id) if expense.group_id else None
        return _get_linked_trip_id(member) if member else None


def _get_linked_trip_id(member: GroupMember) -> UUID | None:
    trip = member.trip_assignment.trip if hasattr(member, "trip_assignment") else None
    # A member who became a guest can be taken over by another user.
    return trip.id if trip and trip.user_id == member.user_id else None


def _load_members(user: User) -> dict[UUID, GroupMember]:
    # Costs start when the user first joins, and outlast the membership.
    members = user.group_members.exclude(state=MemberState.INVITED, is_rejoining=False)
    return {member.group_id: member for member in members.select_related("trip_assignment__trip")}


def _load_own_purchases(user: User, scope: CostScope) -> dict[UUID, PurchaseRow]:
    # A purchase has its transaction's user and `created_at`. Unless both tables have a condition,
    # the planner can join them by scanning all transactions.
    has_id = Q(transaction__in=scope.ids)
    condition = (
        Q(user=user, transaction__user=user)
        & (scope.build_time_filter("created_at") | has_id)
        & (scope.build_time_filter("transaction__created_at") | Q(transaction__pk__in=scope.ids))
    )
    return load_purchase_rows(condition & Q(is_cash=True) if scope.is_cash_only else condition)


def _load_expenses(
    user: User, scope: CostScope, members: Collection[GroupMember], purchase_ids: list[UUID]
) -> list[Expense]:
    expenses = Expense.objects.filter(deleted_at=None)
    own_shares = ExpenseShare.objects.filter(expense=OuterRef("id"), member__in=members)
    group_expenses = expenses.filter(
        Q(payer_member__in=members) | Exists(own_shares),
        group__in=[member.group_id for member in members],
    )
    linked_group_ids = [
        member.group_id for member in members if _get_linked_trip_id(member) in scope.trip_ids
    ]
    is_in_scope = scope.build_expense_date_filter(MAX_DATE_DIFFERENCE) | Q(id__in=scope.ids)
    # Each side of a UNION uses its own index.
    expense_ids = (
        expenses.filter(is_in_scope, author=user, group=None)
        .values("id")
        .union(
            group_expenses.filter(is_in_scope | Q(group__in=linked_group_ids)).values("id"),
            expenses.filter(InUuidArray(F("source_transaction"), purchase_ids)).values("id"),
        )
    )
    rows = list(Expense.objects.filter(id__in=expense_ids))
    prefetch_related_objects([expense for expense in rows if expense.group_id], "shares")
    return rows


def _load_splits(user: User, scope: CostScope, purchase_ids: list[UUID]) -> list[BillSplit]:
    is_in_periods = scope.build_time_filter("created_at", WRAP_UP_PERIOD)
    own_splits = user.splits.filter(
        (is_in_periods & Q(source_transaction=None)) | Q(id__in=scope.ids)
    )
    paid_shares = user.split_shares.filter(state=ShareState.PAID, is_owner=False).alias(
        billed_at=Coalesce("split__source_transaction__created_at", "split__created_at")
    )
    split_ids = own_splits.values("id").union(
        paid_shares.filter(scope.build_time_filter("billed_at", WRAP_UP_PERIOD)).values("split_id"),
        paid_shares.filter(split__in=scope.ids).values("split_id"),
        BillSplit.objects.filter(InUuidArray(F("source_transaction"), purchase_ids)).values("id"),
    )
    shares = SplitShare.objects.filter(state=ShareState.PAID, is_owner=False).select_related(
        "paid_transaction"
    )
    return list(
        BillSplit.objects.filter(id__in=split_ids).prefetch_related(Prefetch("shares", shares))
    )


def load_cost_records(user: User, scope: CostScope) -> CostRecords:
    """Load `scope`. Each split has only the shares that participants other than its owner paid."""
    members = _load_members(user)
    purchases = _load_own_purchases(user, scope)
    expenses = _load_expenses(user, scope, members.values(), list(purchases))
    # A linked group's expense, or one that is selected by id, can share a purchase of any date.
    purchases |= _load_missing_purchases(expenses, purchases)
    own_purchase_ids = [row.transaction_id for row in purchases.values() if row.user_id == user.id]
    splits = _load_splits(user, scope, own_purchase_ids)
    purchases |= _load_missing_purchases(splits, purchases)
    return CostRecords(user, purchases, splits, expenses, members)


def _load_missing_purchases(
    bills: Sequence[Expense | BillSplit], purchases: dict[UUID, PurchaseRow]
) -> dict[UUID, PurchaseRow]:
    source_ids = {bill.source_transaction_id for bill in bills if bill.source_transaction_id}
    missing_ids = source_ids - purchases.keys()
    return load_purchase_rows(Q(transaction__in=missing_ids)) if missing_ids else {}
