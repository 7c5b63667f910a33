from curlew.cashback.rules import NoCashbackReason, compute_cashback, find_merchant_exclusion
from curlew.ledger.models import TransactionState
from curlew.purchases.models import Purchase


def _find_amount_reason(purchase: Purchase) -> NoCashbackReason | None:
    if compute_cashback(purchase.charged_amount_aud) == 0:
        return NoCashbackReason.TOO_SMALL
    if compute_cashback(purchase.net_spent_aud) == 0:
        return NoCashbackReason.REFUNDED
    is_pending = purchase.transaction.state == TransactionState.PENDING
    return NoCashbackReason.PENDING if is_pending else None


def find_no_cashback_reason(purchase: Purchase) -> NoCashbackReason | None:
    """Return why `purchase` earns nothing, or None if it has cash back."""
    transaction = purchase.transaction
    if hasattr(transaction, "cashback_entry") and transaction.cashback_entry.amount_aud > 0:
        return None
    if transaction.state == TransactionState.DECLINED:
        return NoCashbackReason.DECLINED
    if transaction.state == TransactionState.REVERSED:
        return NoCashbackReason.NOT_CHARGED
    if purchase.is_cash:
        return NoCashbackReason.CASH_WITHDRAWAL
    return find_merchant_exclusion(transaction) or _find_amount_reason(purchase)
