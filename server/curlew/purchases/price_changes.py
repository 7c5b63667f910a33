from curlew.groups.shared_purchases import reprice_expense
from curlew.ledger.purchase_prices import PurchasePrice
from curlew.splits.source_purchases import reprice_splits


def report_price_change(price: PurchasePrice) -> None:
    """Pass a purchase's new `price` to the apps that share it, under the cardholder's lock."""
    reprice_splits(price)
    reprice_expense(price)
