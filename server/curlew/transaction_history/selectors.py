from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from curlew.cards.selectors import list_history_card_ids
from curlew.disputes.selectors import list_disputable_purchases
from curlew.groups.models import Expense
from curlew.ledger.models import Transaction
from curlew.splits.selectors import find_active_split_id
from curlew.transaction_history.search import filter_by_search
from curlew.users.models import User


@dataclass(frozen=True)
class TransactionFilters:
    wallet_id: UUID | None = None
    card_id: UUID | None = None
    is_disputable: bool = False
    kind: str | None = None
    state: str | None = None
    category: str | None = None
    created_from: datetime | None = None
    created_before: datetime | None = None
    search: str = ""


def join_row_details(transactions: QuerySet[Transaction]) -> QuerySet[Transaction]:
    """Join what TransactionSerializer reads, so that a page is one query."""
    return transactions.select_related("cashback_entry", "purchase")


def list_transactions(*, user: User, filters: TransactionFilters) -> QuerySet[Transaction]:
    transactions = user.transactions.all()
    if filters.wallet_id is None:
        transactions = transactions.filter(parent__isnull=True)
    else:
        wallet = get_object_or_404(user.wallets, id=filters.wallet_id)
        # Only this list has child rows, whose deposit is on the parent's purchase.
        transactions = transactions.filter(wallet=wallet).select_related("parent__purchase")
    if filters.card_id is not None:
        card = get_object_or_404(user.cards, id=filters.card_id)
        transactions = transactions.filter(card_id__in=list_history_card_ids(card=card))
    if filters.is_disputable:
        transactions = transactions.filter(purchase__in=list_disputable_purchases(user=user))

    lookups = {
        "kind": filters.kind,
        "state": filters.state,
        "category": filters.category,
        "created_at__gte": filters.created_from,
        "created_at__lt": filters.created_before,
    }
    transactions = transactions.filter(**{name: value for name, value in lookups.items() if value})
    return join_row_details(filter_by_search(transactions, filters.search))


def get_transaction(*, user: User, transaction_id: UUID) -> Transaction:
    """Return the transaction with `expense_id`, that of the group expense which shares it."""
    expenses = Expense.objects.filter(source_transaction=OuterRef("id"), deleted_at=None)
    transactions = join_row_details(user.transactions.all()).select_related(
        "bank_payout",
        "funding_swap__purchase",
        "paid_share",
        "purchase_credit__purchase",
        "received_share",
    )
    transactions = transactions.annotate(expense_id=Subquery(expenses.values("id")))
    return get_object_or_404(transactions, id=transaction_id)


def find_split_id(transaction: Transaction) -> UUID | None:
    """Return the split that `transaction` paid a share of, or the one that shares it."""
    if hasattr(transaction, "paid_share"):
        return transaction.paid_share.split_id
    if hasattr(transaction, "received_share"):
        return transaction.received_share.split_id
    return find_active_split_id(transaction_id=transaction.id)
