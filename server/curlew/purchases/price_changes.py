from uuid import UUID

from curlew.groups.shared_purchases import publish_shared_purchase, reprice_expense
from curlew.ledger.purchase_prices import PurchasePrice
from curlew.splits.source_purchases import publish_purchase_splits, reprice_splits


def report_price_change(price: PurchasePrice) -> None:
    """Pass a purchase's new `price` to the apps that share it, under the cardholder's lock."""
    reprice_splits(price)
    reprice_expense(price)


def report_deposit_change(transaction_id: UUID) -> None:
    """Publish to those who share a purchase, whose trips count only a charged deposit."""
    publish_purchase_splits(transaction_id)
    publish_shared_purchase(transaction_id)
