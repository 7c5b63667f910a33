"""Keeps the shares of a card purchase within its price. Callers lock the cardholder."""

from decimal import Decimal
from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404

from curlew.core.errors import InvalidFieldError
from curlew.core.money import ZERO, format_app_money
from curlew.ledger.models import Transaction
from curlew.ledger.purchase_prices import PurchasePrice, get_purchase_price
from curlew.splits.errors import PurchaseAlreadySplitError
from curlew.splits.models import BillSplit, SplitState
from curlew.splits.notifications import notify_total_changed, publish_split_change
from curlew.splits.recalculation import get_current_amounts, recalculate_shares
from curlew.splits.selectors import find_active_split_id
from curlew.splits.services import select_splits_for_update
from curlew.users.models import User


def require_unshared_purchase(*, transaction_id: UUID, split_id: UUID | None = None) -> None:
    """Raise if the purchase is shared anywhere but in the split `split_id`."""
    if find_active_split_id(transaction_id=transaction_id) not in (None, split_id):
        raise PurchaseAlreadySplitError
    # `groups` is a higher layer. A flag stored here instead could disagree with its expenses.
    group_expense_filter = Q(expenses__isnull=False, expenses__deleted_at=None)
    if Transaction.objects.filter(group_expense_filter, id=transaction_id).exists():
        raise PurchaseAlreadySplitError("This purchase is already shared with a group.")


def get_shareable_price(*, owner: User, transaction_id: UUID) -> PurchasePrice:
    """Return the price of a purchase by `owner`, or raise if it is zero or already shared."""
    transaction = get_object_or_404(
        owner.transactions.select_related("purchase"), id=transaction_id
    )
    price = get_purchase_price(transaction) if hasattr(transaction, "purchase") else None
    if price is None or price.amount == 0:
        raise InvalidFieldError(
            "sourceTransactionId",
            "You can only split a card purchase that went through and wasn't refunded.",
        )
    require_unshared_purchase(transaction_id=transaction_id)
    return price


def validate_source_purchase(
    *, owner: User, transaction_id: UUID, total: Decimal, currency: str
) -> None:
    """Raise unless `owner` can split `total` of their purchase `transaction_id`."""
    price = get_shareable_price(owner=owner, transaction_id=transaction_id)
    max_total = price.find_amount(currency)
    if max_total is None:
        raise InvalidFieldError("currency", f"Split this purchase in {price.currency}.")
    if total > max_total:
        raise InvalidFieldError(
            "total",
            f"That's more than the purchase, which cost {format_app_money(max_total, currency)}.",
        )


def _compute_total(split: BillSplit, price: PurchasePrice) -> Decimal:
    max_total = price.find_amount(split.currency)
    if max_total is None:
        # The purchase has no price in the split's currency, so only a whole refund applies.
        return split.base_total if price.amount else ZERO
    return min(split.base_total, max_total)


def _describe_change(split: BillSplit, total: Decimal) -> str:
    if total == 0:
        return f"{split.title} was refunded or reversed"
    return f"{split.title} now costs {'less' if total < split.total else 'more'}"


def _set_total(split: BillSplit, total: Decimal) -> None:
    previous_amounts, title = get_current_amounts(split), _describe_change(split, total)
    is_increase = total > split.total
    split.total, split.refunded_amount = total, split.base_total - total
    if total == 0:
        split.state = SplitState.CANCELLED
    split.save()
    recalculate_shares(split, previous_amounts=previous_amounts, notification_title=title)
    if previous_amounts or is_increase:
        notify_total_changed(split, title=title)


def reprice_splits(price: PurchasePrice) -> None:
    """Make a purchase's splits follow its new `price`, up to the totals that they started with."""
    for split in select_splits_for_update().filter(source_transaction_id=price.transaction_id):
        total = _compute_total(split, price)
        if total != split.total:
            _set_total(split, total)
        else:
            # The AUD value of the paid shares follows the purchase's rate.
            publish_split_change(split)


def publish_purchase_splits(transaction_id: UUID) -> None:
    for split in BillSplit.objects.filter(source_transaction_id=transaction_id):
        publish_split_change(split)
