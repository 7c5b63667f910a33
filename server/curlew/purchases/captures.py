"""Debits a capture, which cannot be declined."""

from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.ledger.journal import build_system_posting, build_wallet_posting, post_entry
from curlew.ledger.models import Account, Posting, Transaction, TransactionKind, Wallet
from curlew.ledger.selectors import get_wallet
from curlew.notifications.services import publish_account_change
from curlew.purchases.events import EventContext
from curlew.purchases.holds import (
    apply_release,
    assign_wallet,
    build_hold_postings,
    compute_hold_change,
)
from curlew.purchases.models import Purchase
from curlew.purchases.notifications import notify_capture
from curlew.purchases.records import (
    adopt_earlier_refunds,
    build_purchase,
    create_related_transaction,
    save_purchase,
    update_cashback,
)
from curlew.purchases.totals import ZERO_AMOUNT, CardAmount, PurchaseTotals, compute_totals


def _choose_wallet(context: EventContext, totals: PurchaseTotals) -> Wallet:
    wallet = context.preferred_wallet
    is_covered = totals.charged.get_wallet_amount(wallet.currency) <= wallet.balance
    return wallet if is_covered else context.aud_wallet


def _keeps_wallet(context: EventContext, purchase: Purchase) -> bool:
    """Return whether the capture debits the wallet that `purchase` already has.

    A first capture chooses again if that wallet is now empty, or if the currency has changed,
    as when a hotel holds EUR and then charges in AUD.
    """
    if purchase.captured_local_amount > 0:
        return True
    funds = purchase.held_amount + context.wallets[purchase.transaction.currency].balance
    is_empty = funds == 0 and purchase.transaction.currency != HOME_CURRENCY
    return context.event.local_currency == context.local_currency and not is_empty


def _prepare_purchase(context: EventContext) -> tuple[Purchase, PurchaseTotals]:
    """Return the purchase that the capture debits, and its totals after the capture."""
    event, purchase = context.event, context.purchase
    if purchase is not None and _keeps_wallet(context, purchase):
        return purchase, compute_totals(context.purchase_events, context.local_currency)

    totals = compute_totals(context.purchase_events, event.local_currency)
    wallet = _choose_wallet(context, totals)
    purchase = purchase or build_purchase(context, wallet)
    purchase.is_dcc = event.is_dcc
    assign_wallet(purchase, wallet)
    adopt_earlier_refunds(purchase, totals)
    return purchase, totals


def _compute_debit(purchase: Purchase, totals: PurchaseTotals) -> Decimal:
    """Return the captured amount that is not yet debited, in the wallet's currency."""
    currency = purchase.transaction.currency
    debited = CardAmount(purchase.captured_local_amount, purchase.captured_amount_aud)
    # Rounding the totals, not each capture, keeps rounding errors from adding up.
    return totals.captured.get_wallet_amount(currency) - debited.get_wallet_amount(currency)


def _compute_shortfall(
    context: EventContext, purchase: Purchase, *, debit: Decimal, released_amount: Decimal
) -> CardAmount:
    """Return the part of `debit` that a foreign wallet lacks, priced at the capture's rate."""
    wallet = context.wallets[purchase.transaction.currency]
    if wallet.currency == HOME_CURRENCY:
        return ZERO_AMOUNT
    missing_amount = debit - released_amount - wallet.balance
    if missing_amount <= 0:
        return ZERO_AMOUNT
    return CardAmount(debit, context.event.billing_amount).compute_share(missing_amount)


def _build_debit_postings(transaction: Transaction, amount: Decimal) -> list[Posting]:
    return [
        build_wallet_posting(transaction.wallet, -amount, transaction),
        build_system_posting(Account.CARD_SETTLEMENT, amount, transaction.currency),
    ]


def _announce_capture(context: EventContext, purchase: Purchase, *, is_expected: bool) -> None:
    """Notify the user of an unexpected charge or an overdraft; the hold announced the rest."""
    aud_balance = get_wallet(user_id=purchase.user_id, currency=HOME_CURRENCY).balance
    if aud_balance < min(context.aud_wallet.balance, ZERO):
        notify_capture(purchase, overdraft_aud=-aud_balance)
    elif is_expected:
        publish_account_change(user_id=purchase.user_id)
    else:
        notify_capture(purchase)


def apply_capture(context: EventContext) -> None:
    if not context.event.amount:
        apply_release(context)
        return

    purchase, totals = _prepare_purchase(context)
    is_expected = (
        purchase.hold_release_at is not None and totals.captured.local <= totals.authorized.local
    )
    hold_change = compute_hold_change(purchase, totals)
    debit = _compute_debit(purchase, totals)
    shortfall = _compute_shortfall(context, purchase, debit=debit, released_amount=-hold_change)

    purchase.shortfall_amount += shortfall.local
    purchase.shortfall_amount_aud += shortfall.aud
    save_purchase(purchase, totals)

    postings = build_hold_postings(purchase, hold_change)
    postings += _build_debit_postings(purchase.transaction, debit - shortfall.local)
    if shortfall.aud > 0:
        shortfall_transaction = create_related_transaction(
            purchase,
            wallet=context.aud_wallet,
            kind=TransactionKind.CARD_PURCHASE,
            amount=shortfall,
            parent=purchase.transaction,
        )
        postings += _build_debit_postings(shortfall_transaction, shortfall.aud)
    post_entry(postings, allow_overdraft=True)

    update_cashback(purchase, totals)
    _announce_capture(context, purchase, is_expected=is_expected)
