"""Brings a purchase's postings, rows and cash back in line with its recorded events."""

from collections.abc import Iterable
from decimal import Decimal
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.utils import timezone

from curlew.cashback.services import set_purchase_cashback
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, get_wallet_currency
from curlew.ledger.purchase_prices import get_purchase_price
from curlew.purchases.allocation import IncreaseSource, find_paying_currency, get_allocation
from curlew.purchases.amounts import CardAmount
from curlew.purchases.charges import update_charges
from curlew.purchases.credits import update_credits
from curlew.purchases.events import (
    CHARGE_TYPES,
    HOLD_TYPES,
    MATCHED_TYPES,
    list_charges,
    list_effective_events,
)
from curlew.purchases.merchants import get_hold_lifetime, is_deposit_mcc
from curlew.purchases.messages import describe_charge_change, describe_credit_changes
from curlew.purchases.models import IssuerEvent, Purchase
from curlew.purchases.notifications import send_messages
from curlew.purchases.price_changes import report_deposit_change, report_price_change
from curlew.purchases.records import (
    PurchaseRecords,
    build_purchase,
    get_merchant_details,
    lock_records,
)
from curlew.purchases.replay import compute_totals, convert_event_amount
from curlew.purchases.totals import PurchaseTotals


def _choose_wallet_currency(records: PurchaseRecords, totals: PurchaseTotals) -> str:
    """Return the wallet for a charge that needed no approval."""
    currency = get_wallet_currency(totals.local_currency)
    is_covered = totals.get_charged_amount(currency) <= records.wallets[currency].balance
    return currency if is_covered else HOME_CURRENCY


def _choose_source(
    records: PurchaseRecords,
    purchase: Purchase,
    totals: PurchaseTotals,
    cause: IssuerEvent | None,
    chosen_currency: str | None,
) -> IncreaseSource:
    event_amount = totals.charged
    if cause is not None and cause.type in CHARGE_TYPES:
        events = list_effective_events(records.events)
        amount = convert_event_amount(cause, events, totals.local_currency)
        event_amount = amount if amount.local else event_amount
        if cause.local_currency != totals.local_currency:
            chosen_currency = HOME_CURRENCY

    currency = find_paying_currency(purchase, totals) or chosen_currency
    if currency is None and totals.charged:
        currency = _choose_wallet_currency(records, totals)
    wallet = records.wallets[currency or purchase.transaction.currency]
    return IncreaseSource(wallet, chosen_currency == HOME_CURRENCY, event_amount)


def _compute_uncredited_aud(purchase: Purchase, price: CardAmount) -> Decimal:
    """Return the AUD of `price` after credits: the lower of the prorated and the billed rest."""
    uncredited = price.subtract_or_zero(purchase.credited_amount)
    if not uncredited:
        return ZERO
    return min(price.prorate_amount(uncredited.local).aud, uncredited.aud)


def _update_dates(purchase: Purchase, totals: PurchaseTotals, cause: IssuerEvent | None) -> None:
    """Date `purchase` by its earliest charge. Each hold event restarts the hold's lifetime."""
    if cause is not None and cause.type in CHARGE_TYPES:
        started_at = min(purchase.created_at, cause.listed_at)
        purchase.created_at = purchase.transaction.created_at = started_at
    if not totals.held:
        purchase.hold_release_at = None
    elif purchase.hold_release_at is None or (cause is not None and cause.type in HOLD_TYPES):
        purchase.hold_release_at = timezone.now() + get_hold_lifetime(purchase.mcc)


def _get_credit_details(records: PurchaseRecords, cause: IssuerEvent | None) -> dict[str, Any]:
    """Return the Transaction fields of new refund rows."""
    if records.purchase is None:
        details = get_merchant_details(max(records.events, key=attrgetter("created_at")))
    else:
        details = get_merchant_details(records.purchase.transaction)
        details["custom_category"] = records.purchase.transaction.custom_category
    if cause is not None and cause.type in MATCHED_TYPES:
        details["created_at"] = cause.listed_at
    return details


def update_purchase(
    records: PurchaseRecords,
    *,
    cause: IssuerEvent | None = None,
    approved_currency: str | None = None,
) -> bool:
    """Post the difference between `records.events` and the stored rows; return whether any.

    `cause` is the event that has just arrived, if one has, and `approved_currency` the wallet
    that its approval chose.
    """
    events = list_effective_events(records.events)
    totals = compute_totals(events)
    if records.purchase is None and totals.is_purchase:
        records.purchase = build_purchase((list_charges(events) or events)[0], records)
    purchase, credit_details = records.purchase, _get_credit_details(records, cause)
    if purchase is None:
        credits = update_credits(records, totals, credit_details)
        send_messages(records.user_id, describe_credit_changes(credits))
        return bool(credits)

    previous = get_allocation(purchase)
    previous_price = None if purchase._state.adding else get_purchase_price(purchase.transaction)
    previous_held_aud = purchase.held_amount_aud
    _update_dates(purchase, totals, cause)
    source = _choose_source(records, purchase, totals, cause, approved_currency)
    update_charges(purchase, totals, source)
    credits = update_credits(records, totals, credit_details)
    purchase.limit_rejected_amount()
    purchase.net_spent_aud = _compute_uncredited_aud(purchase, totals.charged)
    purchase.save()
    if previous_price and (price := get_purchase_price(purchase.transaction)) != previous_price:
        report_price_change(price)
    elif (
        previous_price
        and is_deposit_mcc(purchase.mcc)
        and purchase.held_amount_aud != previous_held_aud
    ):
        report_deposit_change(purchase.transaction_id)
    if totals.captured or previous.debited_by_currency:
        set_purchase_cashback(
            transaction=purchase.transaction,
            eligible_amount_aud=_compute_uncredited_aud(purchase, totals.captured),
        )
    messages = [*describe_charge_change(purchase, previous), *describe_credit_changes(credits)]
    send_messages(records.user_id, messages)
    return bool(credits) or get_allocation(purchase) != previous


def update_references(user_id: UUID, authorization_refs: Iterable[str]) -> None:
    """Update the user's `authorization_refs`, which have gained or lost a matched event."""
    for authorization_ref in sorted(authorization_refs):
        records = lock_records(user_id, authorization_ref)
        if records.events or records.purchase:
            update_purchase(records)
