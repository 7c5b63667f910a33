"""Creates a purchase's rows, and keeps them equal to its totals."""

from decimal import Decimal
from typing import Any

from django.utils import timezone

from curlew.cashback.services import set_purchase_cashback
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_down
from curlew.ledger.models import Transaction, TransactionKind, TransactionState, Wallet
from curlew.ledger.services import create_transaction
from curlew.purchases.events import EventContext
from curlew.purchases.merchants import get_hold_lifetime
from curlew.purchases.models import Purchase
from curlew.purchases.totals import ZERO_AMOUNT, CardAmount, PurchaseTotals


def build_event_details(context: EventContext) -> dict[str, Any]:
    """Return the Transaction fields that describe the event's card, merchant and price."""
    event = context.event
    return {
        "card_id": context.card.id,
        "local_amount": event.local_amount,
        "local_currency": event.local_currency,
        "rate": event.amount.compute_rate(event.local_currency),
        "merchant_name": event.merchant.name,
        "merchant_category": event.merchant_category,
        "merchant_city": event.merchant.city,
        "merchant_country": event.merchant.country,
    }


def get_merchant_details(purchase: Purchase) -> dict[str, Any]:
    """Return the Transaction fields that the rows of a refund or a shortfall repeat."""
    transaction = purchase.transaction
    return {
        "card_id": transaction.card_id,
        "merchant_name": transaction.merchant_name,
        "merchant_category": transaction.merchant_category,
        "merchant_city": transaction.merchant_city,
        "merchant_country": transaction.merchant_country,
    }


def build_purchase(context: EventContext, wallet: Wallet) -> Purchase:
    """Return an unsaved purchase and its unsaved transaction, so that each is written once."""
    event = context.event
    transaction = Transaction(
        user_id=wallet.user_id,
        wallet=wallet,
        currency=wallet.currency,
        kind=TransactionKind.CARD_PURCHASE,
        amount=-event.amount.get_wallet_amount(wallet.currency),
        **build_event_details(context),
    )
    return Purchase(
        transaction=transaction,
        created_at=transaction.created_at,
        user_id=wallet.user_id,
        card=context.card,
        authorization_ref=event.authorization_ref,
        payment_channel=event.payment_channel,
        mcc=event.merchant.mcc,
        is_cash=event.is_cash,
        is_dcc=event.is_dcc,
    )


def create_related_transaction(
    purchase: Purchase,
    *,
    wallet: Wallet,
    kind: TransactionKind,
    amount: CardAmount,
    parent: Transaction | None,
) -> Transaction:
    """Add a row with the merchant of `purchase`: a credit if `kind` is REFUND, else a debit."""
    wallet_amount = amount.get_wallet_amount(wallet.currency)
    return create_transaction(
        wallet=wallet,
        kind=kind,
        amount=wallet_amount if kind == TransactionKind.REFUND else -wallet_amount,
        local_amount=amount.local,
        local_currency=purchase.transaction.local_currency,
        rate=amount.compute_rate(purchase.transaction.local_currency),
        parent=parent,
        **get_merchant_details(purchase),
    )


def compute_uncredited_amount(purchase: Purchase, totals: PurchaseTotals) -> CardAmount:
    """Return the captured amount that no refund or dispute credit has returned."""
    credited = CardAmount(purchase.credited_local_amount, purchase.credited_amount_aud)
    # `refunded` is the larger one if part of a refund went to an operator as an ExcessRefund.
    return totals.captured.deduct_amount(max(credited, totals.refunded))


def _compute_retained_aud(purchase: Purchase, totals: PurchaseTotals) -> Decimal:
    """Return the captured AUD for the share of the local amount that is not credited."""
    uncredited_local = compute_uncredited_amount(purchase, totals).local
    if uncredited_local == 0:
        return ZERO
    return round_down(totals.captured.aud * uncredited_local / totals.captured.local, HOME_CURRENCY)


def _derive_state(totals: PurchaseTotals) -> TransactionState:
    if totals.held:
        return TransactionState.PENDING
    return TransactionState.SETTLED if totals.captured else TransactionState.REVERSED


def _save_transaction(purchase: Purchase, totals: PurchaseTotals) -> None:
    transaction = purchase.transaction
    # A reversed purchase still shows what was authorized.
    parts = [totals.captured, totals.held] if totals.charged else [totals.authorized]
    # Each part rounds on its own, as its postings do.
    wallet_amount = sum(part.get_wallet_amount(transaction.currency) for part in parts)
    price = sum(parts, ZERO_AMOUNT)

    transaction.state = _derive_state(totals)
    transaction.amount = purchase.shortfall_amount - wallet_amount
    transaction.local_amount = price.local
    transaction.local_currency = totals.local_currency
    transaction.rate = price.compute_rate(totals.local_currency)
    transaction.save()


def save_purchase(purchase: Purchase, totals: PurchaseTotals) -> None:
    """Write `totals` to `purchase` and its transaction. The caller posts the difference."""
    _save_transaction(purchase, totals)
    purchase.held_amount = totals.held.get_wallet_amount(purchase.transaction.currency)
    purchase.held_amount_aud = totals.held.aud
    if not totals.held:
        purchase.hold_release_at = None
    elif purchase.hold_release_at is None:
        # A capture in another currency revalues the earlier events, which can reopen the hold.
        purchase.hold_release_at = timezone.now() + get_hold_lifetime(purchase.mcc)
    purchase.captured_local_amount = totals.captured.local
    purchase.captured_amount_aud = totals.captured.aud
    purchase.net_spent_aud = totals.held.aud + _compute_retained_aud(purchase, totals)
    purchase.save()


def adopt_earlier_refunds(purchase: Purchase, totals: PurchaseTotals) -> None:
    """Count the refunds that arrived before any capture, which were credited in full."""
    purchase.credited_local_amount = totals.refunded.local
    purchase.credited_amount_aud = totals.refunded.aud


def update_cashback(purchase: Purchase, totals: PurchaseTotals) -> None:
    set_purchase_cashback(
        transaction=purchase.transaction,
        eligible_amount_aud=_compute_retained_aud(purchase, totals),
    )
