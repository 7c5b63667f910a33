"""Moves money between a wallet's balance and its held amount."""

from decimal import Decimal

from curlew.core.money import ZERO
from curlew.ledger.journal import build_hold_posting, build_wallet_posting, post_entry
from curlew.ledger.models import Posting, Wallet
from curlew.notifications.services import publish_account_change
from curlew.purchases.events import EventContext
from curlew.purchases.models import Purchase
from curlew.purchases.notifications import notify_hold_released
from curlew.purchases.records import save_purchase
from curlew.purchases.totals import PurchaseTotals, compute_totals


def compute_hold_change(purchase: Purchase, totals: PurchaseTotals) -> Decimal:
    """Return what `totals` holds minus what `purchase` holds now, in the wallet's currency."""
    return totals.held.get_wallet_amount(purchase.transaction.currency) - purchase.held_amount


def build_hold_postings(purchase: Purchase, hold_change: Decimal) -> list[Posting]:
    transaction = purchase.transaction
    return [
        build_wallet_posting(transaction.wallet, -hold_change, transaction),
        build_hold_posting(transaction.wallet, hold_change, transaction),
    ]


def update_hold(purchase: Purchase, totals: PurchaseTotals) -> Decimal:
    """Save `totals` to `purchase`, post the change in its hold, and return that change."""
    hold_change = compute_hold_change(purchase, totals)
    save_purchase(purchase, totals)
    post_entry(build_hold_postings(purchase, hold_change))
    return hold_change


def assign_wallet(purchase: Purchase, wallet: Wallet) -> None:
    """Make `wallet` pay for an uncaptured `purchase`, and release its hold in any other wallet."""
    transaction = purchase.transaction
    if transaction.wallet_id == wallet.id:
        return
    post_entry(build_hold_postings(purchase, -purchase.held_amount))
    purchase.held_amount = ZERO
    transaction.wallet = wallet
    transaction.currency = wallet.currency


def release_hold(purchase: Purchase, totals: PurchaseTotals) -> None:
    released_amount = -update_hold(purchase, totals)
    if released_amount > 0:
        notify_hold_released(purchase, released_amount)
    else:
        publish_account_change(user_id=purchase.user_id)


def apply_release(context: EventContext) -> None:
    """Apply a reversal or an expiry. With no purchase yet, it applies when one is created."""
    if context.purchase is not None:
        totals = compute_totals(context.purchase_events, context.local_currency)
        release_hold(context.purchase, totals)
