"""Brings a purchase's postings, rows and cash back in line with its recorded events."""

from decimal import Decimal
from typing import Any

from django.utils import timezone

from curlew.cashback.services import set_purchase_cashback
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_down
from curlew.ledger.models import Wallet
from curlew.purchases.allocation import FundSource, find_paying_currency, get_allocation
from curlew.purchases.amounts import ZERO_AMOUNT, CardAmount, get_wallet_currency
from curlew.purchases.charges import update_charges
from curlew.purchases.credits import update_credits
from curlew.purchases.merchants import get_hold_lifetime
from curlew.purchases.messages import describe_charge_change, describe_credit_changes
from curlew.purchases.models import Purchase, PurchaseCredit
from curlew.purchases.notifications import send_messages
from curlew.purchases.records import PurchaseRecords, get_merchant_details
from curlew.purchases.replay import compute_totals
from curlew.purchases.totals import PurchaseTotals


def _choose_wallet(
    records: PurchaseRecords, totals: PurchaseTotals, approved_currency: str | None
) -> Wallet:
    if currency := find_paying_currency(records.purchase, totals) or approved_currency:
        return records.wallets[currency]
    if records.purchase is not None and not totals.charged:
        return records.wallets[records.purchase.transaction.currency]
    wallet = records.wallets[get_wallet_currency(totals.local_currency)]
    is_covered = totals.get_charged_amount(wallet.currency) <= wallet.balance
    return wallet if is_covered else records.wallets[HOME_CURRENCY]


def _compute_uncredited_aud(purchase: Purchase, price: CardAmount) -> Decimal:
    """Return the AUD of `price` after credits: the lower of the prorated and the billed rest."""
    uncredited = price.deduct_amount(purchase.credited_amount)
    if not uncredited:
        return ZERO
    prorated_aud = round_down(price.aud * uncredited.local / price.local, HOME_CURRENCY)
    return min(prorated_aud, uncredited.aud)


def _save_purchase(purchase: Purchase, totals: PurchaseTotals) -> None:
    if not totals.held:
        purchase.hold_release_at = None
    elif purchase.hold_release_at is None:
        purchase.hold_release_at = timezone.now() + get_hold_lifetime(purchase.mcc)
    purchase.net_spent_aud = _compute_uncredited_aud(purchase, totals.charged)
    purchase.save()


def _get_row_details(records: PurchaseRecords) -> dict[str, Any]:
    owner = records.purchase or PurchaseCredit.objects.filter(**records.lookups)[0]
    return get_merchant_details(owner.transaction)


def update_purchase(
    records: PurchaseRecords,
    *,
    approved_currency: str | None = None,
    event_amount: CardAmount = ZERO_AMOUNT,
    row_details: dict[str, Any] | None = None,
) -> bool:
    """Post the difference between `records.events` and the stored rows; return whether any.

    The keyword arguments describe the event that caused the update, if one did: the wallet that
    its approval chose, its amount, whose rate prices an AUD fallback, and the Transaction fields
    for the refund rows that it creates.
    """
    purchase, totals = records.purchase, compute_totals(records.events)
    row_details = row_details or _get_row_details(records)
    if purchase is None:
        credits = update_credits(records, totals, row_details)
        send_messages(records.user_id, describe_credit_changes(credits))
        return bool(credits)

    previous = get_allocation(purchase)
    source = FundSource(
        _choose_wallet(records, totals, approved_currency),
        is_approved_from_aud=approved_currency == HOME_CURRENCY,
        event_amount=event_amount if event_amount.local else totals.charged,
    )
    update_charges(purchase, totals, source)
    credits = update_credits(records, totals, row_details)
    _save_purchase(purchase, totals)
    if totals.captured or previous.debited_by_currency:
        set_purchase_cashback(
            transaction=purchase.transaction,
            eligible_amount_aud=_compute_uncredited_aud(purchase, totals.captured),
        )
    messages = [*describe_charge_change(purchase, previous), *describe_credit_changes(credits)]
    send_messages(records.user_id, messages)
    return bool(credits) or get_allocation(purchase) != previous
