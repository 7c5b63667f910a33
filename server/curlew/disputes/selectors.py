from curlew.purchases.models import Purchase


def has_dispute(purchase: Purchase) -> bool:
    return hasattr(purchase, "dispute")


def is_disputable(purchase: Purchase) -> bool:
    """Return whether `purchase` has no dispute and has captured money that is not credited."""
    has_uncredited_capture = purchase.captured_local_amount > purchase.credited_local_amount
    return has_uncredited_capture and not has_dispute(purchase)
