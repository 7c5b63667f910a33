"""What a guest's link shows: only the expenses and payments that involve the guest."""

from dataclasses import dataclass
from decimal import Decimal

from django.core.paginator import Page, Paginator
from django.db.models import Q

from curlew.groups.balances import compute_balance_changes
from curlew.groups.models import Expense, GroupMember, GroupPayment
from curlew.groups.selectors import EXPENSE_ORDERING, list_group_expenses, list_payments
from curlew.groups.suggestions import SuggestedPayment, suggest_payments

GUEST_PAGE_SIZE = 50


@dataclass(frozen=True)
class GuestStatement:
    guest: GroupMember
    suggested_payments: list[SuggestedPayment]
    # The latest GUEST_PAGE_SIZE.
    payments: list[GroupPayment]
    expense_page: Page

    @property
    def expense_rows(self) -> list[tuple[Expense, Decimal]]:
        """Each expense of the page, with the AUD that it adds to the guest's balance."""
        return [
            (expense, compute_balance_changes(expense, expense.shares.all())[self.guest.id])
            for expense in self.expense_page
        ]


def find_guest_statement(*, link_token: str, page_number: str | None) -> GuestStatement | None:
    guest = GroupMember.objects.exclude(link_token="").filter(link_token=link_token).first()
    if guest is None:
        return None
    group = guest.group
    expenses = list_group_expenses(group).filter(
        Q(payer_member=guest) | Q(id__in=guest.shares.values("expense_id"))
    )
    payments = list_payments(group).filter(
        Q(from_member=guest) | Q(to_member=guest), rejected_at=None
    )
    paginator = Paginator(
        expenses.select_related("payer_member").order_by(*EXPENSE_ORDERING), GUEST_PAGE_SIZE
    )
    return GuestStatement(
        guest=guest,
        suggested_payments=[
            payment
            for payment in suggest_payments(group.current_members)
            if guest in (payment.from_member, payment.to_member)
        ],
        payments=list(payments.order_by("-created_at")[:GUEST_PAGE_SIZE]),
        expense_page=paginator.get_page(page_number),
    )
