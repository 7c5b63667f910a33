"""Card purchases as group expenses. An expense has a purchase's whole price, and follows it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.utils import timezone

from curlew.core.errors import InvalidFieldError
from curlew.groups.access import lock_group
from curlew.groups.models import (
    MAX_TITLE_LENGTH,
    ChangeKind,
    Expense,
    Group,
    PaymentMethod,
    RateSource,
)
from curlew.groups.notifications import publish_to_group
from curlew.groups.revisions import record_revision, take_snapshot
from curlew.groups.shares import get_stored_weights, save_shares
from curlew.ledger.models import MerchantCategory, Transaction, TransactionKind
from curlew.ledger.purchase_prices import PurchasePrice, get_purchase_price
from curlew.rates.rate_table import RATE_CONTEXT
from curlew.splits.selectors import list_active_purchase_shares
from curlew.splits.source_purchases import get_shareable_price
from curlew.users.models import User

SHAREABLE_PURCHASE_PERIOD = timedelta(days=14)
MAX_SHAREABLE_PURCHASE_COUNT = 30


@dataclass(frozen=True)
class ShareablePurchase:
    transaction_id: UUID
    title: str
    category: str
    amount: Decimal
    currency: str
    amount_aud: Decimal
    created_at: datetime


def _describe_purchase(transaction: Transaction) -> ShareablePurchase:
    price = get_purchase_price(transaction)
    return ShareablePurchase(
        transaction_id=transaction.id,
        title=transaction.merchant_display_name[:MAX_TITLE_LENGTH] or "Card purchase",
        category=transaction.category or MerchantCategory.OTHER,
        amount=price.local_amount,
        currency=price.local_currency,
        amount_aud=price.amount_aud,
        created_at=transaction.created_at,
    )


def list_shareable_purchases(*, user: User) -> list[ShareablePurchase]:
    """Return the user's recent purchases that are in no group or split, newest first."""
    transactions = user.transactions.filter(
        ~Exists(Expense.objects.filter(source_transaction=OuterRef("id"), deleted_at=None)),
        ~Exists(list_active_purchase_shares(transaction_id=OuterRef("id"))),
        kind=TransactionKind.CARD_PURCHASE,
        created_at__gte=timezone.now() - SHAREABLE_PURCHASE_PERIOD,
        purchase__is_cash=False,
        purchase__net_spent_aud__gt=0,
    )
    latest_transactions = transactions.select_related("purchase").order_by("-created_at", "-id")
    purchases = map(_describe_purchase, latest_transactions[:MAX_SHAREABLE_PURCHASE_COUNT])
    return [purchase for purchase in purchases if purchase.amount > 0]


def _set_price(expense: Expense, price: PurchasePrice) -> None:
    expense.amount, expense.currency = price.local_amount, price.local_currency
    expense.amount_aud = price.amount_aud
    if price.amount_aud:
        expense.units_per_aud = RATE_CONTEXT.divide(price.local_amount, price.amount_aud)


def attach_purchase(expense: Expense, transaction_id: UUID) -> None:
    """Give a new `expense` the price of a purchase by its author, whom the caller has locked."""
    price = get_shareable_price(owner=expense.author, transaction_id=transaction_id)
    if expense.group is None:
        raise InvalidFieldError("groupId", "Choose a group to share this purchase with.")
    if price.amount_aud == 0:
        raise InvalidFieldError("sourceTransactionId", "This purchase is too small to share.")
    expense.source_transaction_id = transaction_id
    expense.payment_method, expense.rate_source = PaymentMethod.CARD, RateSource.PURCHASE
    _set_price(expense, price)


def reprice_expense(price: PurchasePrice) -> None:
    """Give a shared purchase's expense its new `price`, shared in the same proportions."""
    expenses = Expense.objects.filter(source_transaction_id=price.transaction_id, deleted_at=None)
    group_id = expenses.values_list("group_id", flat=True).first()
    if group_id is None:
        return
    group = lock_group(group_id)
    # Another member can edit or delete the expense until the group is locked.
    expense = expenses.first()
    if expense is None:
        return
    expense.group = group
    before = take_snapshot(expense)
    _set_price(expense, price)
    expense.save()
    save_shares(expense, group, get_stored_weights(expense))
    record_revision(expense, before, ChangeKind.EXPENSE_REPRICED, actor=None)


def publish_shared_purchase(transaction_id: UUID) -> None:
    groups = Group.objects.filter(
        expenses__source_transaction=transaction_id, expenses__deleted_at=None
    )
    for group in groups:
        publish_to_group(group)
